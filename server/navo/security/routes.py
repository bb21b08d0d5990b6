from navo.accounts.authentication import (
    create_user_blueprint,
    get_current_account,
    get_current_session,
)
from navo.accounts.restrictions import get_restriction_end
from navo.database import JsonObject
from navo.ledger.service import get_wallet
from navo.lines.service import get_primary_line
from navo.lines.snapshots import load_line_state
from navo.pin.service import has_pin, require_pin_confirmation
from navo.security import closure
from navo.security.schemas import ClosureStatusSchema, RestrictionSchema

blueprint = create_user_blueprint("security")


@blueprint.get("/restriction")
@blueprint.response(200, RestrictionSchema)
def get_restriction() -> JsonObject:
    """Return all that a session sees of the account while a SIM change restricts it."""
    session = get_current_session()
    state = load_line_state(get_primary_line(session.account_id))
    return {
        "restricted_until": get_restriction_end(session),
        "has_pin": has_pin(session.account_id),
        "msisdn": state.line.msisdn,
        "packages": state.packages,
    }


@blueprint.get("/account/closure")
@blueprint.response(200, ClosureStatusSchema)
def get_closure_status() -> JsonObject:
    """Return what prevents the account's closure."""
    wallet = get_wallet(get_current_account().id)
    return {
        "balance": wallet.balance,
        "cashback_balance": wallet.cashback_balance,
        "has_pending_transactions": closure.has_unsettled_transactions(wallet.id),
    }


@blueprint.delete("/account")
@blueprint.response(204)
def close_account() -> None:
    require_pin_confirmation(get_current_session())
    closure.close_account(get_current_account())
