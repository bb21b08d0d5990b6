"""An internet call after its start. Every change holds the lock of the call's row."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from flask_babel import gettext
from sqlalchemy import or_, select

from navo.accounts.models import Session
from navo.calls.events import emit_answered_elsewhere, emit_to_callee, emit_to_caller
from navo.calls.logs import log_internet_call
from navo.calls.models import IS_OPEN, Call, CallStatus, EndReason
from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.market import get_current_time

RING_TIMEOUT = timedelta(seconds=45)


def lock_open_calls(account_ids: list[uuid.UUID]) -> Sequence[Call]:
    has_party = or_(
        Call.caller_account_id.in_(account_ids), Call.callee_account_id.in_(account_ids)
    )
    statement = select(Call).where(IS_OPEN, has_party).order_by(Call.id)
    return db.session.scalars(statement.with_for_update()).all()


def find_visible_call(session: Session, call_id: uuid.UUID) -> Call | None:
    """Lock and return the call if `session` is the calling device, or any of the callee's."""
    is_visible = or_(
        Call.caller_session_id == session.id, Call.callee_account_id == session.account_id
    )
    return db.session.scalar(select(Call).where(Call.id == call_id, is_visible).with_for_update())


def has_ring_expired(call: Call) -> bool:
    return (
        call.status == CallStatus.RINGING and get_current_time() >= call.created_at + RING_TIMEOUT
    )


def finish_call(call: Call, reason: EndReason) -> None:
    """End the call in the caller's database transaction; `emit_update` follows the commit."""
    call.status = CallStatus.ENDED
    call.end_reason = reason
    log_internet_call(call)


def emit_update(call: Call) -> None:
    emit_to_caller(call)
    emit_to_callee(call)


def accept_call(session: Session, call_id: uuid.UUID) -> Call:
    call = find_visible_call(session, call_id)
    if call is None or call.callee_account_id != session.account_id:
        raise NotFoundError
    if call.status != CallStatus.RINGING or has_ring_expired(call):
        raise ApiError(409, "call_ended", gettext("This call has ended."))
    call.status = CallStatus.ACTIVE
    call.callee_session_id = session.id
    call.answered_at = get_current_time()
    db.session.commit()
    emit_to_caller(call)
    emit_answered_elsewhere(call, session)
    return call


def end_call(session: Session, call_id: uuid.UUID, reason: EndReason) -> None:
    call = find_visible_call(session, call_id)
    if call is None:
        raise NotFoundError
    if call.status == CallStatus.ENDED:
        return
    is_caller = session.id == call.caller_session_id
    if call.status == CallStatus.ACTIVE:
        if not is_caller and session.id != call.callee_session_id:
            raise NotFoundError
    elif not is_caller:
        reason = EndReason.DECLINED
    elif reason == EndReason.COMPLETED:
        reason = EndReason.CANCELLED
    finish_call(call, reason)
    db.session.commit()
    emit_update(call)


def get_peer_session_id(session: Session, call_id: uuid.UUID) -> uuid.UUID:
    """Return the other device of an active call that `session` takes part in."""
    call = db.session.get(Call, call_id)
    if call and call.status == CallStatus.ACTIVE and call.callee_session_id:
        if session.id == call.caller_session_id:
            return call.callee_session_id
        if session.id == call.callee_session_id:
            return call.caller_session_id
    raise NotFoundError


def sync_call(session: Session, call_id: uuid.UUID | None) -> Call | None:
    """Return the call that a device shows after it connects. `call_id` is the one it has.

    A call of this session that the device no longer has, as after a relaunch, is ended.
    """
    ringing_call = None
    for call in lock_open_calls([session.account_id]):
        if call.id != call_id and session.id in (call.caller_session_id, call.callee_session_id):
            finish_call(call, EndReason.CONNECTION_LOST)
            db.session.commit()
            emit_update(call)
        elif call.status == CallStatus.RINGING and call.callee_account_id == session.account_id:
            ringing_call = None if has_ring_expired(call) else call
    return find_visible_call(session, call_id) if call_id else ringing_call
