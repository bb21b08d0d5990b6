import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import CreationTime, LocalizedText, Model, UuidPrimaryKey


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "account_id", "created_at", "id"),
        Index("ix_notifications_unsent", "created_at", postgresql_where=text("sent_at IS NULL")),
        Index("ix_notifications_unread", "account_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    type: Mapped[str]
    title: Mapped[LocalizedText]
    body: Mapped[LocalizedText]
    # The app route that a tap opens, such as /transactions/<id>.
    route: Mapped[str]
    # The session that caused the notification, which neither receives nor sees it.
    excluded_session_id: Mapped[uuid.UUID | None]
    created_at: Mapped[CreationTime]
    next_attempt_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
