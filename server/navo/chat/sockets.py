from typing import Any

from navo.accounts.authentication import get_current_account, get_current_session
from navo.accounts.sockets import emit_to_account, emit_to_session, handle_socket_event
from navo.chat import threads
from navo.chat.messages import MessageDraft, post_message
from navo.chat.models import Sender
from navo.chat.schemas import (
    ChatMessageSchema,
    MessageRequestSchema,
    ThreadHistoryRequestSchema,
    ThreadHistorySchema,
    ThreadReadRequestSchema,
)
from navo.database import JsonObject
from navo.lines.service import get_line


@handle_socket_event("message:send", MessageRequestSchema)
def send_message(msisdn: str, **draft_fields: Any) -> None:
    thread = threads.open_thread(get_line(get_current_account().id, msisdn))
    message = post_message(thread, Sender.USER, MessageDraft(**draft_fields))
    emit_to_session(get_current_session().id, "message:ack", ChatMessageSchema().dump(message))


@handle_socket_event("thread:history", ThreadHistoryRequestSchema)
def get_thread_history(msisdn: str, before: int | None = None) -> JsonObject:
    thread = threads.find_thread(get_line(get_current_account().id, msisdn))
    messages = threads.list_messages(thread, before) if thread else []
    history: JsonObject = ThreadHistorySchema().dump({"messages": messages})
    return history


@handle_socket_event("thread:read", ThreadReadRequestSchema)
def read_thread(msisdn: str, sequence: int) -> None:
    thread = threads.find_thread(get_line(get_current_account().id, msisdn))
    if thread and thread.unread_count:
        threads.mark_thread_read(thread, sequence)
        emit_to_account(thread.account_id, "thread:read", {"msisdn": msisdn})
