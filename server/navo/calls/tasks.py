import uuid
from datetime import timedelta

from flask_babel import gettext
from sqlalchemy import select

from navo.accounts.models import Session
from navo.calls.logs import RECENTS_ROUTE
from navo.calls.models import IS_OPEN, Call, CallStatus, EndReason
from navo.calls.service import RING_TIMEOUT, emit_update, finish_call, has_ring_expired
from navo.calls.turn import MAX_CALL_DURATION
from navo.database import db
from navo.jobs import celery, schedule_task
from navo.market import get_current_time
from navo.msisdn import format_msisdn
from navo.notifications.push import push_to_account

RECONNECT_TIMEOUT = timedelta(seconds=30)


@celery.task
def push_incoming_call(call_id: str) -> None:
    """A tap opens the app, whose socket then learns of the call if it still rings."""
    call = db.session.get_one(Call, uuid.UUID(call_id))
    if call.status == CallStatus.RINGING and call.callee_account_id:
        push_to_account(
            call.callee_account_id,
            "incoming_call",
            render_title=lambda: gettext("Incoming internet call"),
            render_body=lambda: format_msisdn(call.caller_msisdn),
            route=RECENTS_ROUTE,
            lifetime=RING_TIMEOUT,
        )


def get_expiry_reason(call: Call) -> EndReason | None:
    now = get_current_time()
    if has_ring_expired(call):
        return EndReason.NO_ANSWER
    if now >= call.connected_at + RECONNECT_TIMEOUT:
        return EndReason.CONNECTION_LOST
    if now >= call.created_at + MAX_CALL_DURATION:
        return EndReason.COMPLETED
    return None


@celery.task
def expire_calls() -> None:
    """End the calls that nobody answered, and those with a device that lost its socket."""
    calls = db.session.scalars(select(Call).where(IS_OPEN).with_for_update(skip_locked=True)).all()
    session_ids = {
        call.id: {call.caller_session_id, call.callee_session_id} - {None} for call in calls
    }
    connected_ids = set(
        db.session.scalars(
            select(Session.id).where(
                Session.id.in_(set().union(*session_ids.values())), Session.socket_id.is_not(None)
            )
        )
    )
    expired_calls = []
    for call in calls:
        if session_ids[call.id] <= connected_ids:
            call.connected_at = get_current_time()
        if reason := get_expiry_reason(call):
            finish_call(call, reason)
            expired_calls.append(call)
    db.session.commit()
    for call in expired_calls:
        emit_update(call)


schedule_task(expire_calls, timedelta(seconds=5))
