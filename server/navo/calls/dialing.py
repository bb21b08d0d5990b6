"""The start of an internet call: who can be rung, and who is busy."""

import uuid
from datetime import timedelta

from flask_babel import gettext
from sqlalchemy import exists, func, select

from navo.accounts.models import Account, Session
from navo.calls.events import emit_to_callee
from navo.calls.logs import has_called_number
from navo.calls.models import BlockedCaller, Call, CallStatus, EndReason
from navo.calls.service import emit_update, finish_call, lock_open_calls
from navo.contacts.service import is_account_discoverable
from navo.database import db
from navo.errors import ApiError, InvalidRequestError
from navo.lines.service import find_primary_line, get_primary_line
from navo.market import get_current_time

MAX_HOURLY_CALL_COUNT = 60


def start_call(session: Session, call_id: uuid.UUID, msisdn: str) -> Call:
    """Create the call. It is returned ringing, or already ended with the reason."""
    call = Call(
        id=call_id,
        caller_account_id=session.account_id,
        caller_msisdn=get_primary_line(session.account_id).msisdn,
        caller_session_id=session.id,
        callee_msisdn=msisdn,
        status=CallStatus.RINGING,
    )
    callee_id = find_callee_id(call)
    # A blocked caller hears ringing until the timeout, and so cannot detect the block.
    if callee_id and not is_caller_blocked(callee_id, call.caller_msisdn):
        call.callee_account_id = callee_id
    account_ids = [value for value in (call.caller_account_id, call.callee_account_id) if value]
    lock_accounts(account_ids)
    check_new_call(call)
    open_calls = lock_open_calls(account_ids)
    reverse_call = next((other for other in open_calls if is_reverse_call(call, other)), None)
    if not reverse_call and any(is_party(session.account_id, other) for other in open_calls):
        raise ApiError(409, "call_in_progress", gettext("You're already on a call."))

    db.session.add(call)
    db.session.flush()
    if reverse_call:
        finish_call(reverse_call, EndReason.SIMULTANEOUS)
        finish_call(call, EndReason.SIMULTANEOUS)
    elif callee_id is None:
        finish_call(call, EndReason.UNAVAILABLE)
    elif open_calls:
        finish_call(call, EndReason.BUSY)
    db.session.commit()

    if reverse_call:
        emit_update(reverse_call)
    emit_to_callee(call)
    return call


def find_callee_id(call: Call) -> uuid.UUID | None:
    """An account that is not discoverable takes calls only from numbers that it has called."""
    line = find_primary_line(call.callee_msisdn)
    if line is None or line.account_id == call.caller_account_id:
        return None
    account_id = line.account_id
    if is_account_discoverable(account_id) or has_called_number(account_id, call.caller_msisdn):
        return account_id
    return None


def is_caller_blocked(account_id: uuid.UUID, msisdn: str) -> bool:
    return db.session.get(BlockedCaller, (account_id, msisdn)) is not None


def lock_accounts(account_ids: list[uuid.UUID]) -> None:
    """Serialize the starts that involve an account, so that it has at most one open call."""
    statement = select(Account.id).where(Account.id.in_(account_ids)).order_by(Account.id)
    db.session.execute(statement.with_for_update(key_share=True))


def check_new_call(call: Call) -> None:
    if db.session.scalar(select(exists().where(Call.id == call.id))):
        raise InvalidRequestError({"callId": ["callId must be new"]})
    recent_count = db.session.execute(
        select(func.count()).where(
            Call.caller_account_id == call.caller_account_id,
            Call.created_at > get_current_time() - timedelta(hours=1),
        )
    ).scalar_one()
    if recent_count >= MAX_HOURLY_CALL_COUNT:
        message = gettext("Too many requests. Wait a little and try again.")
        raise ApiError(429, "rate_limited", message)


def is_party(account_id: uuid.UUID, call: Call) -> bool:
    return account_id in (call.caller_account_id, call.callee_account_id)


def is_reverse_call(call: Call, other: Call) -> bool:
    return (
        other.status == CallStatus.RINGING
        and other.caller_account_id == call.callee_account_id
        and other.callee_account_id == call.caller_account_id
    )
