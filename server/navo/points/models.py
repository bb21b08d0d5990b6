"""Points belong to billing's subscriber, so a number's next holder starts with none."""

import enum
import uuid
from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from navo.database import CreationTime, LocalizedText, Model, UuidPrimaryKey


class ExchangeStatus(enum.StrEnum):
    PENDING = "pending"
    SUCCESS = "success"
    FAILED = "failed"


class EntryKind(enum.StrEnum):
    EARNED = "earned"
    SPENT = "spent"
    RETURNED = "returned"


class PointsBalance(Model):
    __tablename__ = "points_balances"
    __table_args__ = (CheckConstraint("balance >= 0", name="balance_not_negative"),)

    subscriber_id: Mapped[str] = mapped_column(primary_key=True)
    balance: Mapped[int] = mapped_column(BigInteger)


class PointsExchange(Model):
    __tablename__ = "points_exchanges"
    __table_args__ = (
        UniqueConstraint("account_id", "idempotency_key"),
        Index(
            "ix_points_exchanges_pending",
            "next_attempt_at",
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    idempotency_key: Mapped[str]
    subscriber_id: Mapped[str]
    msisdn: Mapped[str]
    reward_id: Mapped[str]
    reward_name: Mapped[LocalizedText]
    cost_points: Mapped[int]
    status: Mapped[ExchangeStatus]
    next_attempt_at: Mapped[datetime]
    created_at: Mapped[CreationTime]


class PointsEntry(Model):
    __tablename__ = "points_entries"
    __table_args__ = (Index(None, "subscriber_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    subscriber_id: Mapped[str]
    kind: Mapped[EntryKind]
    delta: Mapped[int]
    reason: Mapped[LocalizedText]
    # The operator's id of the event that earned the points.
    event_id: Mapped[str | None] = mapped_column(unique=True)
    exchange_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("points_exchanges.id"))
    created_at: Mapped[CreationTime]

    exchange: Mapped[PointsExchange | None] = relationship(lazy="joined")

    @property
    def is_pending(self) -> bool:
        return self.exchange is not None and self.exchange.status == ExchangeStatus.PENDING
