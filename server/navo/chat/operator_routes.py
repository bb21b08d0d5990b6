"""The API of the operator's support console."""

import uuid
from collections.abc import Sequence

from flask import Response
from werkzeug.datastructures import FileStorage

from navo.accounts.sockets import emit_to_account
from navo.chat import threads
from navo.chat.messages import MessageDraft, post_message
from navo.chat.models import ChatMessage, ChatPhoto, ChatThread, Sender
from navo.chat.photos import send_photo, store_photo
from navo.chat.routes import JPEG_SCHEMA
from navo.chat.schemas import (
    ChatMessageSchema,
    MessageDraftSchema,
    MessagePageQuerySchema,
    PhotoFileSchema,
    ThreadHistorySchema,
    UploadedPhotoSchema,
    WaitingThreadSchema,
)
from navo.database import JsonObject
from navo.operator.authentication import create_operator_blueprint

blueprint = create_operator_blueprint("chat")


@blueprint.get("/chat/threads")
@blueprint.response(200, WaitingThreadSchema(many=True))
def list_waiting_threads() -> Sequence[ChatThread]:
    """List the threads whose last message is the user's, longest wait first."""
    return threads.list_waiting_threads()


@blueprint.get("/chat/threads/<uuid:thread_id>/messages")
@blueprint.arguments(MessagePageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ThreadHistorySchema)
def list_thread_messages(thread_id: uuid.UUID, before: int | None = None) -> JsonObject:
    return {"messages": threads.list_messages(threads.get_thread(thread_id), before)}


@blueprint.post("/chat/threads/<uuid:thread_id>/messages")
@blueprint.arguments(MessageDraftSchema)
@blueprint.response(200, ChatMessageSchema)
def post_agent_reply(draft_fields: JsonObject, thread_id: uuid.UUID) -> ChatMessage:
    return post_message(threads.get_thread(thread_id), Sender.AGENT, MessageDraft(**draft_fields))


@blueprint.post("/chat/threads/<uuid:thread_id>/photos")
@blueprint.arguments(PhotoFileSchema, location="files", as_kwargs=True)
@blueprint.response(200, UploadedPhotoSchema)
def upload_agent_photo(thread_id: uuid.UUID, file: FileStorage) -> ChatPhoto:
    return store_photo(threads.get_thread(thread_id), file)


@blueprint.post("/chat/threads/<uuid:thread_id>/typing")
@blueprint.response(204)
def signal_agent_typing(thread_id: uuid.UUID) -> None:
    thread = threads.get_thread(thread_id)
    emit_to_account(thread.account_id, "thread:typing", {"msisdn": thread.msisdn})


@blueprint.get("/chat/photos/<uuid:photo_id>")
@blueprint.response(200, JPEG_SCHEMA, content_type="image/jpeg")
def get_thread_photo(photo_id: uuid.UUID) -> Response:
    return send_photo(photo_id, account_id=None)
