"""A line's calls, SMS and data sessions. Billing holds them, and Navo stores none."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from flask_babel import gettext

from navo.database import JsonObject, release_connection
from navo.errors import ApiError
from navo.gateways import billing
from navo.gateways.client import GatewayRefusedError
from navo.lines.models import Line
from navo.lines.snapshots import refresh_snapshot
from navo.market import get_current_time
from navo.money import ZERO

USAGE_WINDOW = timedelta(hours=72)
# A start that was valid when the app sent it is clamped, not refused.
REQUEST_DELAY_TOLERANCE = timedelta(minutes=2)


@dataclass(frozen=True)
class UsageTotals:
    call_seconds: int
    sms_count: int
    data_kilobytes: int
    charge: Decimal


@dataclass(frozen=True)
class Usage:
    msisdn: str
    start: datetime
    end: datetime
    records: list[billing.UsageRecord]

    @property
    def items(self) -> list[JsonObject]:
        return [dict(record, msisdn=self.msisdn) for record in self.records]

    @property
    def totals(self) -> UsageTotals:
        def sum_volume(record_type: str) -> int:
            return sum(record.volume for record in self.records if record.type == record_type)

        charge = sum((record.charge for record in self.records), ZERO)
        return UsageTotals(sum_volume("call"), sum_volume("sms"), sum_volume("data"), charge)


def resolve_range(start: datetime | None, end: datetime | None) -> tuple[datetime, datetime]:
    now = get_current_time()
    earliest = now - USAGE_WINDOW
    if start and start < earliest - REQUEST_DELAY_TOLERANCE:
        message = gettext("Usage detail is available for the last 3 days only.")
        raise ApiError(422, "usage_range_too_old", message, {"earliest": earliest.isoformat()})
    start, end = max(start or earliest, earliest), min(end or now, now)
    if start > end:
        raise ApiError(422, "usage_range_invalid", gettext("The period must start before it ends."))
    return start, end


def fetch_usage(line: Line, start: datetime | None = None, end: datetime | None = None) -> Usage:
    """Return the records of the range, newest first. The default range is the last 72 hours."""
    start, end = resolve_range(start, end)
    release_connection()
    try:
        records = billing.fetch_usage_records(line.subscriber_id, start, end)
    except GatewayRefusedError:
        # Detaches the line and raises if the refusal means that the number has a new holder.
        refresh_snapshot(line)
        raise
    return Usage(line.msisdn, start, end, sorted(records, key=lambda item: item.at, reverse=True))
