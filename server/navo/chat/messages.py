"""Stores a message once, in the thread's order, and then delivers it."""

import uuid
from dataclasses import dataclass
from datetime import timedelta

from flask_babel import gettext
from sqlalchemy import select

from navo.accounts.sockets import emit_to_account
from navo.chat.models import ChatMessage, ChatThread, Sender
from navo.chat.photos import attach_photo
from navo.chat.schemas import ChatMessageSchema
from navo.database import db
from navo.errors import ApiError
from navo.market import get_current_time
from navo.payments.submission import get_transaction

MAX_TEXT_LENGTH = 2000
MAX_MESSAGES_PER_MINUTE = 30
# An open chat marks a reply read within this time, which cancels its notification.
NOTIFICATION_DELAY = timedelta(seconds=4)


@dataclass(frozen=True)
class MessageDraft:
    client_id: str
    text: str = ""
    image_url: str | None = None
    transaction_id: uuid.UUID | None = None


def post_message(thread: ChatThread, sender: Sender, draft: MessageDraft) -> ChatMessage:
    """Store and deliver `draft`, or return the message that already has its client id."""
    db.session.refresh(thread, with_for_update=True)
    stored_message = db.session.scalar(
        select(ChatMessage).filter_by(thread_id=thread.id, sender=sender, client_id=draft.client_id)
    )
    if stored_message:
        db.session.commit()
        return stored_message
    check_content(draft)
    if sender == Sender.USER:
        check_message_rate(thread)

    photo = attach_photo(thread, draft.image_url) if draft.image_url else None
    transaction_id = draft.transaction_id
    transaction = get_transaction(thread.account_id, transaction_id) if transaction_id else None
    record_arrival(thread, sender)
    message = ChatMessage(
        thread=thread,
        sequence=thread.last_sequence,
        sender=sender,
        client_id=draft.client_id,
        text=draft.text or None,
        photo=photo,
        transaction=transaction,
    )
    db.session.add(message)
    db.session.commit()
    emit_to_account(thread.account_id, "message:new", ChatMessageSchema().dump(message))
    return message


def check_content(draft: MessageDraft) -> None:
    if not (draft.text or draft.image_url or draft.transaction_id):
        raise ApiError(422, "message_empty", gettext("Write a message or add a photo."))
    if len(draft.text) > MAX_TEXT_LENGTH:
        message = gettext("A message can have up to %(count)d characters.", count=MAX_TEXT_LENGTH)
        raise ApiError(422, "message_too_long", message)


def check_message_rate(thread: ChatThread) -> None:
    window_start = db.session.scalar(
        select(ChatMessage.sent_at)
        .filter_by(thread_id=thread.id, sender=Sender.USER)
        .order_by(ChatMessage.sequence.desc())
        .offset(MAX_MESSAGES_PER_MINUTE - 1)
        .limit(1)
    )
    if window_start and get_current_time() - window_start < timedelta(minutes=1):
        message = gettext("You're sending messages too fast. Wait a minute and retry.")
        raise ApiError(429, "rate_limited", message)


def record_arrival(thread: ChatThread, sender: Sender) -> None:
    now = get_current_time()
    thread.last_sequence += 1
    if sender == Sender.USER:
        thread.waiting_since = thread.waiting_since or now
    else:
        thread.waiting_since = None
        thread.unread_count += 1
        thread.notify_at = thread.notify_at or now + NOTIFICATION_DELAY
