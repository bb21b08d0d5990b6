import uuid
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from navo.chat.models import ChatMessage, ChatThread, Sender
from navo.database import db
from navo.errors import NotFoundError
from navo.lines.models import Line

PAGE_SIZE = 40
MAX_WAITING_THREADS = 100


def find_thread(line: Line) -> ChatThread | None:
    return db.session.scalar(
        select(ChatThread).filter_by(account_id=line.account_id, subscriber_id=line.subscriber_id)
    )


def open_thread(line: Line) -> ChatThread:
    """Return the line's thread, which is created at its first use."""
    return db.session.scalars(
        insert(ChatThread)
        .values(account_id=line.account_id, subscriber_id=line.subscriber_id, msisdn=line.msisdn)
        .on_conflict_do_update(
            index_elements=["account_id", "subscriber_id"], set_={"msisdn": line.msisdn}
        )
        .returning(ChatThread)
    ).one()


def get_thread(thread_id: uuid.UUID) -> ChatThread:
    thread = db.session.get(ChatThread, thread_id)
    if thread is None:
        raise NotFoundError
    return thread


def list_waiting_threads() -> Sequence[ChatThread]:
    return db.session.scalars(
        select(ChatThread)
        .where(ChatThread.waiting_since.is_not(None))
        .order_by(ChatThread.waiting_since)
        .limit(MAX_WAITING_THREADS)
    ).all()


def list_messages(thread: ChatThread, before: int | None) -> list[ChatMessage]:
    """Return the page of messages before sequence `before`, or the newest, oldest first."""
    statement = select(ChatMessage).filter_by(thread_id=thread.id)
    if before is not None:
        statement = statement.where(ChatMessage.sequence < before)
    messages = db.session.scalars(statement.order_by(ChatMessage.sequence.desc()).limit(PAGE_SIZE))
    return list(reversed(messages.all()))


def mark_thread_read(thread: ChatThread, sequence: int) -> None:
    db.session.refresh(thread, with_for_update=True)
    later_reply_count = db.session.scalars(
        select(func.count()).where(
            ChatMessage.thread_id == thread.id,
            ChatMessage.sequence > sequence,
            ChatMessage.sender == Sender.AGENT,
        )
    ).one()
    thread.unread_count = min(thread.unread_count, later_reply_count)
    if thread.unread_count == 0:
        thread.notify_at = None
    db.session.commit()
