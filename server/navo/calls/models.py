import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import CreationTime, Model, UuidPrimaryKey


class CallStatus(enum.StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    ENDED = "ended"


class EndReason(enum.StrEnum):
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    DECLINED = "declined"
    BUSY = "busy"
    NO_ANSWER = "no_answer"
    SIMULTANEOUS = "simultaneous"
    UNAVAILABLE = "unavailable"
    CONNECTION_LOST = "connection_lost"
    # Never stored: it is how the callee's other devices see an answered call.
    ANSWERED_ELSEWHERE = "answered_elsewhere"


class CallType(enum.StrEnum):
    CELLULAR = "cellular"
    INTERNET = "internet"


class CallDirection(enum.StrEnum):
    IN = "in"
    OUT = "out"
    MISSED = "missed"


IS_OPEN = text("status != 'ended'")


class Call(Model):
    """An internet call. The session ids are not foreign keys: revocation deletes a session."""

    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "caller_account_id", "created_at"),
        Index("ix_calls_open_caller", "caller_account_id", postgresql_where=IS_OPEN),
        Index("ix_calls_open_callee", "callee_account_id", postgresql_where=IS_OPEN),
    )

    id: Mapped[UuidPrimaryKey]
    caller_account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    caller_msisdn: Mapped[str]
    caller_session_id: Mapped[uuid.UUID]
    # Null when nobody is rung: the number is unavailable, or its account blocks the caller.
    callee_account_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("accounts.id"))
    callee_msisdn: Mapped[str]
    callee_session_id: Mapped[uuid.UUID | None]
    status: Mapped[CallStatus]
    end_reason: Mapped[EndReason | None]
    created_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    # The last time at which every device in the call had a socket.
    connected_at: Mapped[CreationTime]


class CallLog(Model):
    """One row of an account's Recents. `created_at` is when the call started."""

    __tablename__ = "call_logs"
    __table_args__ = (
        Index(None, "account_id", "created_at", "id"),
        Index(None, "account_id", "type", "created_at", "id"),
        Index("ix_call_logs_unseen", "account_id", postgresql_where=text("is_unseen")),
    )

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    number: Mapped[str]
    type: Mapped[CallType]
    direction: Mapped[CallDirection]
    # Null for a cellular call that billing has not reported.
    duration_seconds: Mapped[int | None]
    is_unseen: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class BlockedCaller(Model):
    __tablename__ = "blocked_callers"

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    msisdn: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
