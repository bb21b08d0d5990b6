import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import CreationTime, JsonObject, Model, UuidPrimaryKey


class Line(Model):
    """A number on an account: its primary line, or a line whose holder granted access."""

    __tablename__ = "lines"
    __table_args__ = (
        UniqueConstraint("account_id", "msisdn"),
        Index(
            "uq_lines_primary_msisdn", "msisdn", unique=True, postgresql_where=text("is_primary")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    msisdn: Mapped[str] = mapped_column(index=True)
    subscriber_id: Mapped[str] = mapped_column(index=True)
    label: Mapped[str | None]
    is_primary: Mapped[bool]
    # Billing's last answer about the subscriber.
    snapshot: Mapped[JsonObject]
    snapshot_at: Mapped[datetime]
    snapshot_expires_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
