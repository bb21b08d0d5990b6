"""Finds what is due and queues one task for each, so that a failing one holds up no other."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import select

from navo.database import db
from navo.jobs import BULK_QUEUE, celery, count_queued_tasks, schedule_task
from navo.market import get_current_time
from navo.schedules.models import AutoTopUp, Schedule
from navo.schedules.runs import process_schedule
from navo.schedules.top_ups import BALANCE_CHECK_INTERVAL, check_line_balance

MAX_QUEUED_TASKS = 2000
# A schedule whose task was lost or crashed is queued again after this time.
LEASE_DURATION = timedelta(minutes=30)


def get_batch_size() -> int:
    """Queue work only as fast as the workers take it, so that no lease ends in the queue."""
    return max(MAX_QUEUED_TASKS - count_queued_tasks(BULK_QUEUE), 0)


@celery.task
def dispatch_due_schedules() -> None:
    now = get_current_time()
    schedules = db.session.scalars(
        select(Schedule)
        .where(Schedule.due_at <= now)
        .order_by(Schedule.due_at)
        .limit(get_batch_size())
        .with_for_update(skip_locked=True)
    ).all()
    lease_end = now + LEASE_DURATION
    schedule_ids = [str(schedule.id) for schedule in schedules]
    for schedule in schedules:
        schedule.due_at = lease_end
    db.session.commit()
    for schedule_id in schedule_ids:
        run_schedule.delay(schedule_id, lease_end.isoformat())


@celery.task
def run_schedule(schedule_id: str, due_at: str) -> None:
    process_schedule(uuid.UUID(schedule_id), datetime.fromisoformat(due_at))


@celery.task
def dispatch_balance_checks() -> None:
    now = get_current_time()
    top_ups = db.session.scalars(
        select(AutoTopUp)
        .where(AutoTopUp.due_at <= now)
        .order_by(AutoTopUp.due_at)
        .limit(get_batch_size())
        .with_for_update(of=AutoTopUp, skip_locked=True)
    ).all()
    line_ids = [str(top_up.line_id) for top_up in top_ups]
    for top_up in top_ups:
        top_up.due_at = now + BALANCE_CHECK_INTERVAL
    db.session.commit()
    for line_id in line_ids:
        run_balance_check.delay(line_id)


@celery.task
def run_balance_check(line_id: str) -> None:
    check_line_balance(uuid.UUID(line_id))


schedule_task(dispatch_due_schedules, timedelta(seconds=2))
schedule_task(dispatch_balance_checks, timedelta(seconds=10))
