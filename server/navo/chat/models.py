import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from navo.database import CreationTime, Model, UuidPrimaryKey
from navo.payments.models import Transaction


class Sender(enum.StrEnum):
    USER = "user"
    AGENT = "agent"


class ChatThread(Model):
    """One account's conversation about one line. A number's new holder starts another."""

    __tablename__ = "chat_threads"
    __table_args__ = (UniqueConstraint("account_id", "subscriber_id"),)

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    subscriber_id: Mapped[str]
    msisdn: Mapped[str]
    last_sequence: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)
    # When the oldest message that no agent has answered arrived.
    waiting_since: Mapped[datetime | None] = mapped_column(index=True)
    # When a reply that is still unread becomes a notification.
    notify_at: Mapped[datetime | None] = mapped_column(index=True)


class ChatPhoto(Model):
    __tablename__ = "chat_photos"

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("chat_threads.id", ondelete="CASCADE"), index=True
    )
    file_name: Mapped[str]
    jpeg: Mapped[bytes] = mapped_column(deferred=True)
    width: Mapped[int]
    height: Mapped[int]
    # None once a message uses the photo.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def url(self) -> str:
        return f"/chat/photos/{self.id}"


class ChatMessage(Model):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("thread_id", "sender", "client_id"),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("chat_threads.id", ondelete="CASCADE"))
    # Counts the thread's messages from 1, without gaps.
    sequence: Mapped[int]
    sender: Mapped[Sender]
    client_id: Mapped[str]
    text: Mapped[str | None]
    photo_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("chat_photos.id"), index=True)
    transaction_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("transactions.id"))
    sent_at: Mapped[CreationTime]

    thread: Mapped[ChatThread] = relationship()
    photo: Mapped[ChatPhoto | None] = relationship(lazy="joined")
    transaction: Mapped[Transaction | None] = relationship(lazy="joined")
