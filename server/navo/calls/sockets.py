"""Signalling of internet calls."""

import uuid

from navo.accounts.authentication import get_current_session
from navo.accounts.sockets import emit_to_session, handle_socket_event
from navo.calls.dialing import start_call
from navo.calls.events import build_session_view
from navo.calls.models import Call, CallStatus, EndReason
from navo.calls.schemas import (
    CallEndSchema,
    CallGrantSchema,
    CallReferenceSchema,
    CallSchema,
    CallSignalSchema,
    CallStartSchema,
    CallSyncSchema,
)
from navo.calls.service import accept_call, end_call, get_peer_session_id, sync_call
from navo.calls.tasks import push_incoming_call
from navo.calls.turn import create_ice_server
from navo.database import JsonObject


def dump_grant(call: Call) -> JsonObject:
    ice_servers = [] if call.status == CallStatus.ENDED else [create_ice_server(call)]
    view = build_session_view(call, get_current_session())
    grant: JsonObject = CallGrantSchema().dump({"call": view, "ice_servers": ice_servers})
    return grant


@handle_socket_event("call:start", CallStartSchema)
def handle_start(call_id: uuid.UUID, msisdn: str) -> JsonObject:
    call = start_call(get_current_session(), call_id, msisdn)
    if call.status == CallStatus.RINGING:
        push_incoming_call.delay(str(call.id))
    return dump_grant(call)


@handle_socket_event("call:accept", CallReferenceSchema)
def handle_accept(call_id: uuid.UUID) -> JsonObject:
    return dump_grant(accept_call(get_current_session(), call_id))


@handle_socket_event("call:end", CallEndSchema)
def handle_end(call_id: uuid.UUID, reason: EndReason) -> None:
    end_call(get_current_session(), call_id, reason)


@handle_socket_event("call:signal", CallSignalSchema)
def relay_signal(call_id: uuid.UUID, **signal: object) -> None:
    peer_session_id = get_peer_session_id(get_current_session(), call_id)
    payload = CallSignalSchema().dump({"call_id": call_id, **signal})
    emit_to_session(peer_session_id, "call:signal", payload)


@handle_socket_event("call:sync", CallSyncSchema)
def handle_sync(call_id: uuid.UUID | None) -> JsonObject | None:
    session = get_current_session()
    call = sync_call(session, call_id)
    return CallSchema().dump(build_session_view(call, session)) if call else None
