"""The worker's side of a schedule.

Gateways are called without a lock. Every change is then made under the schedule's row lock, and
only if `due_at` still has the value that the task was given. Each change moves `due_at`, so of two
workers, or of a task and its redelivery, one acts.
"""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime, timedelta

from sqlalchemy import bindparam, exists, func, select

from navo.accounts.sockets import emit_to_account
from navo.database import db
from navo.errors import ApiError
from navo.gateways.client import GatewayError
from navo.ledger.service import InsufficientFundsError
from navo.lines.models import Line
from navo.market import get_current_time, get_operator_date
from navo.payments.limits import DailyLimitError
from navo.payments.models import Quote, Transaction, TransactionStatus
from navo.payments.quotes import IS_LIVE
from navo.payments.steps import run_steps
from navo.payments.submission import start_transaction
from navo.schedules import outcomes
from navo.schedules.dates import get_run_time
from navo.schedules.models import Schedule, ScheduleMode, ScheduleRun, ScheduleStatus
from navo.schedules.pricing import quote_run

OUTAGE_RETRY_DELAY = timedelta(minutes=10)
PENDING_CHECK_INTERVAL = timedelta(minutes=1)
PAY_NOW_CHECK_INTERVAL = timedelta(seconds=2)

LOCK_SCHEDULE = (
    select(Schedule.id)
    .filter_by(id=bindparam("schedule_id"), due_at=bindparam("due_at"))
    .with_for_update()
)
SELECT_PRIMARY_LINE = select(Line.id).where(
    Line.account_id == bindparam("account_id"), Line.is_primary
)
SELECT_LIVE_TRANSACTION = select(Transaction).where(
    Transaction.exclusion_key == bindparam("run_key"), IS_LIVE
)
SELECT_UNRECORDED_TRANSACTION = (
    select(Transaction)
    .join(ScheduleRun)
    .filter_by(schedule_id=bindparam("schedule_id"), due_on=bindparam("due_on"), problem=None)
)


class ScheduleChangedError(Exception):
    """The user or another worker changed the schedule since it was read."""


@contextmanager
def change_schedule(schedule: Schedule) -> Iterator[None]:
    locked_id = db.session.scalar(
        LOCK_SCHEDULE, {"schedule_id": schedule.id, "due_at": schedule.due_at}
    )
    if locked_id is None:
        db.session.rollback()
        raise ScheduleChangedError(f"due_at changed: schedule_id={schedule.id}")
    yield
    db.session.commit()


def postpone_schedule(schedule: Schedule, delay: timedelta) -> None:
    schedule.due_at = get_current_time() + delay


def process_schedule(schedule_id: uuid.UUID, due_at: datetime) -> None:
    schedule = db.session.get(Schedule, schedule_id, populate_existing=True)
    if schedule is None or schedule.due_at != due_at:
        return
    previous_state = (schedule.status, schedule.next_run, schedule.problem)
    with suppress(ScheduleChangedError):
        advance_schedule(schedule)
        if (schedule.status, schedule.next_run, schedule.problem) != previous_state:
            emit_to_account(schedule.account_id, "schedule:updated", {"id": str(schedule.id)})


def advance_schedule(schedule: Schedule) -> None:
    if transaction := find_run_transaction(schedule):
        follow_transaction(schedule, transaction)
    elif schedule.status == ScheduleStatus.FAILED:
        wait_for_pay_now(schedule)
    elif not has_primary_line(schedule.account_id):
        with change_schedule(schedule):
            schedule.status, schedule.due_at = ScheduleStatus.PAUSED, None
    elif get_current_time() < get_run_time(schedule.next_run):
        send_reminder(schedule)
    else:
        attempt_run(schedule)


def has_primary_line(account_id: uuid.UUID) -> bool:
    """False once the account's number has passed to a new holder."""
    return db.session.scalar(SELECT_PRIMARY_LINE, {"account_id": account_id}) is not None


def find_run_transaction(schedule: Schedule) -> Transaction | None:
    """Return the run's live transaction, or else its last one whose outcome is not recorded."""
    parameters = {
        "run_key": schedule.run_key,
        "schedule_id": schedule.id,
        "due_on": schedule.next_run,
    }
    live_transaction = db.session.scalar(SELECT_LIVE_TRANSACTION, parameters)
    return live_transaction or db.session.scalar(SELECT_UNRECORDED_TRANSACTION, parameters)


def follow_transaction(schedule: Schedule, transaction: Transaction) -> None:
    with change_schedule(schedule):
        if transaction.status == TransactionStatus.PENDING:
            postpone_schedule(schedule, PENDING_CHECK_INTERVAL)
        elif transaction.status == TransactionStatus.FAILED:
            outcomes.record_decline(schedule, transaction)
        else:
            outcomes.record_payment(schedule, transaction)


def wait_for_pay_now(schedule: Schedule) -> None:
    with change_schedule(schedule):
        expires_at = schedule.pay_now_expires_at
        if expires_at and get_current_time() < expires_at + PENDING_CHECK_INTERVAL:
            postpone_schedule(schedule, PAY_NOW_CHECK_INTERVAL)
        else:
            schedule.due_at = None


def send_reminder(schedule: Schedule) -> None:
    quote = None
    # The run itself retries an outage and reports a refusal.
    with suppress(ApiError):
        if schedule.next_run > get_operator_date():
            quote = quote_run(schedule)
    with change_schedule(schedule):
        outcomes.record_reminder(schedule, quote)


def attempt_run(schedule: Schedule) -> None:
    started_at = get_current_time()
    was_bill_being_paid = is_bill_being_paid(schedule, started_at)
    try:
        quote = quote_run(schedule)
    except ApiError as error:
        with change_schedule(schedule):
            if isinstance(error, GatewayError):
                postpone_schedule(schedule, OUTAGE_RETRY_DELAY)
            else:
                outcomes.record_decline(schedule)
        return

    transaction = None
    with change_schedule(schedule):
        # The bill that was just read is out of date if another payment overlapped the lookup.
        if was_bill_being_paid or is_bill_being_paid(schedule, started_at):
            postpone_schedule(schedule, PENDING_CHECK_INTERVAL)
        elif quote is None:
            outcomes.record_nothing_due(schedule)
        elif quote.amount > schedule.amount:
            outcomes.record_bill_above_maximum(schedule, quote)
        else:
            transaction = start_run_transaction(schedule, quote)
    if transaction:
        run_steps(transaction)
        follow_transaction(schedule, transaction)


def is_bill_being_paid(schedule: Schedule, since: datetime) -> bool:
    """Tell whether a full bill has a pending payment, or one that this account made `since`."""
    if schedule.mode != ScheduleMode.FULL_BILL:
        return False
    # Two schedules of one bill take turns from here to their commit.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(schedule.account_number))))
    # Every pending transaction has `next_attempt_at`, whose index avoids a scan of the table.
    is_unsettled = Transaction.next_attempt_at.is_not(None)
    is_pending = is_unsettled & (Transaction.status == TransactionStatus.PENDING)
    is_recent = (Transaction.account_id == schedule.account_id) & (Transaction.created_at >= since)
    has_destination = Transaction.destination == schedule.destination
    return bool(db.session.scalar(select(exists().where(is_pending | is_recent, has_destination))))


def start_run_transaction(schedule: Schedule, quote: Quote) -> Transaction | None:
    try:
        with db.session.begin_nested():
            transaction = start_transaction(quote, idempotency_key=str(quote.id))
    except InsufficientFundsError:
        outcomes.record_short_funds(schedule)
        return None
    except DailyLimitError:
        outcomes.record_daily_limit(schedule)
        return None
    transaction.template_id = schedule.template_id
    outcomes.record_run(schedule, None, transaction)
    postpone_schedule(schedule, PENDING_CHECK_INTERVAL)
    return transaction
