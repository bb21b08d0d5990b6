from navo.accounts.authentication import (
    create_user_blueprint,
    get_current_account,
    get_current_session,
)
from navo.calls.logs import count_unseen_missed_calls
from navo.chat.threads import count_unread_messages
from navo.database import JsonObject
from navo.home.schemas import HomeQuerySchema, HomeSchema
from navo.ledger.service import get_wallet
from navo.lines.service import get_line, get_primary_line
from navo.lines.snapshots import load_line_state
from navo.notifications.service import count_unread_notifications
from navo.points.service import get_points_balance, sum_points_earned_this_month
from navo.schedules.service import list_upcoming_schedules

blueprint = create_user_blueprint("home")


@blueprint.get("/home")
@blueprint.arguments(HomeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, HomeSchema)
def get_home(msisdn: str | None = None) -> JsonObject:
    """Return everything that Home shows."""
    account = get_current_account()
    line = get_line(account.id, msisdn) if msisdn else get_primary_line(account.id)
    state = load_line_state(line)
    return {
        "line": state,
        "packages": state.subscriber.packages,
        "wallet": get_wallet(account.id),
        "points": {
            "balance": get_points_balance(line.subscriber_id),
            "earned_this_month": sum_points_earned_this_month(line.subscriber_id),
        },
        "unread_notification_count": count_unread_notifications(get_current_session()),
        "upcoming_schedules": list_upcoming_schedules(account.id),
        "unread_message_count": count_unread_messages(line),
        "missed_call_count": count_unseen_missed_calls(account.id),
    }
