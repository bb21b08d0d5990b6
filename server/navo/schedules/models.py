import enum
import uuid
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from navo.database import CreationTime, JsonObject, LocalizedText, Model, UuidPrimaryKey
from navo.lines.models import Line
from navo.payments.models import Category, Transaction


class Frequency(enum.StrEnum):
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class ScheduleMode(enum.StrEnum):
    FIXED = "fixed"
    FULL_BILL = "full_bill"


class ScheduleStatus(enum.StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    FAILED = "failed"


class RunProblem(enum.StrEnum):
    """Why a run was not paid."""

    NOTHING_DUE = "nothing_due"
    ABOVE_MAXIMUM = "above_maximum"
    SHORT_FUNDS = "short_funds"
    DAILY_LIMIT = "daily_limit"
    DECLINED = "declined"


class Payee:
    """The columns that a schedule copies from its template."""

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    name: Mapped[str]
    destination: Mapped[JsonObject]
    category: Mapped[Category]
    counterparty: Mapped[LocalizedText]
    account_number: Mapped[str | None]


class Template(Payee, Model):
    __tablename__ = "templates"

    id: Mapped[UuidPrimaryKey]
    amount: Mapped[Decimal | None]
    created_at: Mapped[CreationTime]


class Schedule(Payee, Model):
    __tablename__ = "schedules"

    id: Mapped[UuidPrimaryKey]
    template_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("templates.id", ondelete="SET NULL"), index=True
    )
    frequency: Mapped[Frequency]
    # The day of the month that a monthly schedule returns to after a shorter month.
    anchor_day: Mapped[int]
    next_run: Mapped[date]
    mode: Mapped[ScheduleMode]
    # The amount to pay, or the largest full bill to pay.
    amount: Mapped[Decimal]
    status: Mapped[ScheduleStatus]
    # When the worker next looks at the schedule: a reminder, a run, a retry or a pending result.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    # The state of the run for `next_run`.
    problem: Mapped[RunProblem | None]
    first_shortfall_on: Mapped[date | None]
    pay_now_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @property
    def run_key(self) -> str:
        """The exclusion key that lets the run for `next_run` be paid at most once."""
        return f"schedule:{self.id}:{self.next_run}"


class ScheduleRun(Model):
    __tablename__ = "schedule_runs"
    __table_args__ = (UniqueConstraint("schedule_id", "due_on"),)

    id: Mapped[UuidPrimaryKey]
    schedule_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("schedules.id", ondelete="CASCADE"))
    due_on: Mapped[date]
    problem: Mapped[RunProblem | None]
    transaction_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("transactions.id"))
    created_at: Mapped[CreationTime]

    transaction: Mapped[Transaction | None] = relationship(lazy="joined")


class AutoTopUp(Model):
    """Tops up a line below a threshold. It ends with the line's link to the account."""

    __tablename__ = "auto_top_ups"

    line_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("lines.id", ondelete="CASCADE"), primary_key=True
    )
    threshold: Mapped[Decimal]
    amount: Mapped[Decimal]
    last_run_on: Mapped[date | None]
    due_at: Mapped[datetime] = mapped_column(index=True)

    line: Mapped[Line] = relationship(lazy="joined", innerjoin=True)
