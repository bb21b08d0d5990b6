"""What each device is told about a call. Every function here runs after the commit."""

from navo.accounts.models import Session
from navo.accounts.sockets import emit_to_account, emit_to_session
from navo.calls.models import Call, CallStatus, EndReason
from navo.calls.schemas import CallSchema
from navo.database import JsonObject

UPDATE_EVENT = "call:updated"
ANSWERED_ELSEWHERE = {"status": CallStatus.ENDED, "end_reason": EndReason.ANSWERED_ELSEWHERE}


def build_call_view(call: Call, *, is_incoming: bool) -> JsonObject:
    return {
        "id": call.id,
        "peer_msisdn": call.caller_msisdn if is_incoming else call.callee_msisdn,
        "is_incoming": is_incoming,
        "status": call.status,
        "end_reason": call.end_reason,
    }


def build_session_view(call: Call, session: Session) -> JsonObject:
    is_incoming = session.id != call.caller_session_id
    view = build_call_view(call, is_incoming=is_incoming)
    if is_incoming and call.callee_session_id not in (None, session.id):
        return view | ANSWERED_ELSEWHERE
    return view


def emit_to_caller(call: Call) -> None:
    view = build_call_view(call, is_incoming=False)
    emit_to_session(call.caller_session_id, UPDATE_EVENT, CallSchema().dump(view))


def emit_to_callee(call: Call) -> None:
    if call.callee_account_id:
        view = build_call_view(call, is_incoming=True)
        emit_to_account(call.callee_account_id, UPDATE_EVENT, CallSchema().dump(view))


def emit_answered_elsewhere(call: Call, session: Session) -> None:
    payload = CallSchema().dump(build_call_view(call, is_incoming=True) | ANSWERED_ELSEWHERE)
    emit_to_account(session.account_id, UPDATE_EVENT, payload, skip_socket_id=session.socket_id)
