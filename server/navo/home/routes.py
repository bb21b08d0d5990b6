from navo.accounts.authentication import create_user_blueprint, get_current_session
from navo.database import JsonObject
from navo.home.schemas import HomeQuerySchema, HomeSchema
from navo.home.summary import load_summary
from navo.lines.snapshots import load_line_state

blueprint = create_user_blueprint("home")


@blueprint.get("/home")
@blueprint.arguments(HomeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, HomeSchema)
def get_home(msisdn: str | None = None) -> JsonObject:
    """Return everything that Home shows."""
    summary = load_summary(get_current_session(), msisdn)
    state = load_line_state(summary.line)
    return {
        "line": state,
        "packages": state.packages,
        "wallet": summary.wallet,
        "points": {
            "balance": summary.points_balance,
            "earned_this_month": summary.points_earned_this_month,
        },
        "unread_notification_count": summary.unread_notification_count,
        "upcoming_schedules": summary.upcoming_schedules,
        "unread_message_count": summary.unread_message_count,
        "missed_call_count": summary.missed_call_count,
    }
