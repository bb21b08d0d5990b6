"""Everything that Home reads from PostgreSQL, in one statement."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time
from typing import Any

from sqlalchemy import DateTime, bindparam, func, select

from navo.accounts.models import Session
from navo.calls.models import CallLog
from navo.chat.models import ChatThread
from navo.database import db, release_connection
from navo.errors import NotFoundError, UnauthorizedError
from navo.ledger.models import Wallet
from navo.lines.models import Line
from navo.market import TIME_ZONE, get_operator_date
from navo.notifications.models import Notification
from navo.notifications.service import build_inbox_condition
from navo.points.models import EntryKind, PointsBalance, PointsEntry
from navo.schedules.models import Schedule, ScheduleStatus

UPCOMING_COUNT = 3

POINTS_BALANCE = select(PointsBalance.balance).filter_by(subscriber_id=Line.subscriber_id)
POINTS_EARNED = select(func.sum(PointsEntry.delta)).where(
    PointsEntry.subscriber_id == Line.subscriber_id,
    PointsEntry.kind == EntryKind.EARNED,
    # As a subquery its value is hidden from PostgreSQL, which then plans the statement only once.
    PointsEntry.created_at
    >= select(bindparam("month_start", type_=DateTime(True))).scalar_subquery(),
)
UNREAD_NOTIFICATIONS = select(func.count()).where(
    build_inbox_condition(Session), Notification.read_at.is_(None)
)
UNREAD_MESSAGES = select(ChatThread.unread_count).filter_by(
    account_id=Line.account_id, subscriber_id=Line.subscriber_id
)
MISSED_CALLS = select(func.count()).where(CallLog.account_id == Line.account_id, CallLog.is_unseen)
COUNTS = [POINTS_BALANCE, POINTS_EARNED, UNREAD_NOTIFICATIONS, UNREAD_MESSAGES, MISSED_CALLS]

# One row for each upcoming schedule. A failed schedule's date has passed, so it comes first.
SELECT_SUMMARY = (
    select(Schedule, Line, Wallet, *(func.coalesce(count.scalar_subquery(), 0) for count in COUNTS))
    .select_from(Session)
    .join(Line, Line.account_id == Session.account_id)
    .join(Wallet, Wallet.id == Session.account_id)
    .outerjoin(
        Schedule,
        (Schedule.account_id == Session.account_id) & (Schedule.status != ScheduleStatus.PAUSED),
    )
    .where(Session.id == bindparam("session_id"))
    .order_by(Schedule.next_run, Schedule.id)
    .limit(UPCOMING_COUNT)
)
SELECT_FOR_PRIMARY_LINE = SELECT_SUMMARY.where(Line.is_primary)
SELECT_FOR_MSISDN = SELECT_SUMMARY.where(Line.msisdn == bindparam("msisdn"))


@dataclass(frozen=True)
class HomeSummary:
    upcoming_schedules: list[Schedule]
    line: Line
    wallet: Wallet
    # In the order of COUNTS.
    points_balance: int
    points_earned_this_month: int
    unread_notification_count: int
    unread_message_count: int
    missed_call_count: int


def load_summary(session: Session, msisdn: str | None) -> HomeSummary:
    """Read the summary for the account's line `msisdn`, or for its primary line."""
    month_start = datetime.combine(get_operator_date().replace(day=1), time.min, TIME_ZONE)
    rows = db.session.execute(
        SELECT_FOR_MSISDN if msisdn else SELECT_FOR_PRIMARY_LINE,
        {"session_id": session.id, "msisdn": msisdn, "month_start": month_start},
    ).all()
    # psycopg discards its prepared statements at a rollback, which would end this request.
    release_connection()
    if not rows:
        raise NotFoundError if msisdn else UnauthorizedError
    schedules = [row.Schedule for row in rows if row.Schedule]
    values: Sequence[Any] = rows[0]
    return HomeSummary(schedules, *values[1:])
