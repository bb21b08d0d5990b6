"""Calendar months in the operator's time zone."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from navo.market import TIME_ZONE, get_current_time


@dataclass(frozen=True)
class Period:
    start: datetime
    end: datetime


def get_month_containing(time: datetime) -> Period:
    start = datetime(time.year, time.month, 1, tzinfo=TIME_ZONE)
    return Period(start, (start + timedelta(days=32)).replace(day=1))


def parse_month(month: str | None) -> Period:
    if month is None:
        return get_month_containing(get_current_time().astimezone(TIME_ZONE))
    return get_month_containing(datetime.strptime(month, "%Y-%m").replace(tzinfo=TIME_ZONE))


def get_comparison_period(month: Period) -> Period:
    """Return the month before, cut to the part of `month` that has passed."""
    previous_month = get_month_containing(month.start - timedelta(days=1))
    now = get_current_time()
    if now >= month.end:
        return previous_month
    cutoff = previous_month.start + (now - month.start)
    return Period(previous_month.start, min(cutoff, previous_month.end))
