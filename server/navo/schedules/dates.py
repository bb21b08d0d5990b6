"""The dates and times of runs, in the operator's time zone."""

import calendar
from datetime import date, datetime, time, timedelta

from navo.market import TIME_ZONE
from navo.schedules.models import Frequency, Schedule

RUN_TIME = time(9)


def get_run_time(day: date) -> datetime:
    return datetime.combine(day, RUN_TIME, TIME_ZONE)


def get_following_date(day: date, frequency: Frequency, anchor_day: int) -> date:
    if frequency == Frequency.WEEKLY:
        return day + timedelta(weeks=1)
    next_month = day.replace(day=1) + timedelta(days=32)
    _, day_count = calendar.monthrange(next_month.year, next_month.month)
    return next_month.replace(day=min(anchor_day, day_count))


def set_next_run(schedule: Schedule, next_run: date) -> None:
    """Start a new run, whose first step is the reminder on the day before."""
    schedule.next_run = next_run
    schedule.due_at = get_run_time(next_run - timedelta(days=1))
    schedule.problem = None
    schedule.first_shortfall_on = None
    schedule.pay_now_expires_at = None


def skip_to_date_after(schedule: Schedule, day: date) -> None:
    """Move to the first run date after `day`. The dates in between are never paid."""
    next_run = schedule.next_run
    while next_run <= day:
        next_run = get_following_date(next_run, schedule.frequency, schedule.anchor_day)
    set_next_run(schedule, next_run)
