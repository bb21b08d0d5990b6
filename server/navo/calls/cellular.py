"""Cellular calls in Recents: those that the app started, and what billing knows."""

import uuid
from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from navo.calls.models import CallDirection, CallLog, CallType
from navo.database import JsonObject, db
from navo.gateways.billing import UsageRecord
from navo.gateways.client import GatewayError
from navo.lines.service import get_primary_line
from navo.market import get_current_time
from navo.msisdn import parse_msisdn
from navo.usage.service import USAGE_WINDOW, fetch_usage

# The user confirms in the system dialer, so billing's record starts later than the app's.
MAX_DIAL_DELAY = timedelta(minutes=3)
CLOCK_TOLERANCE = timedelta(seconds=10)

logger = structlog.get_logger()


def insert_cellular_logs(account_id: uuid.UUID, rows: list[JsonObject]) -> None:
    """A row whose id exists changes nothing."""
    if rows:
        values = [{"account_id": account_id, "type": CallType.CELLULAR, **row} for row in rows]
        db.session.execute(insert(CallLog).on_conflict_do_nothing(), values)


def log_dialed_calls(account_id: uuid.UUID, calls: list[JsonObject]) -> None:
    rows = [
        {
            "id": call["id"],
            "number": call["number"],
            "direction": CallDirection.OUT,
            "created_at": min(call["started_at"], get_current_time()),
        }
        for call in calls
    ]
    insert_cellular_logs(account_id, rows)
    db.session.commit()


def get_record_number(record: UsageRecord) -> str:
    return parse_msisdn(record.destination) or record.destination


def apply_durations(account_id: uuid.UUID, outgoing_records: list[UsageRecord]) -> None:
    """Give each record's duration to the last call to its number that was dialed before it."""
    logs = db.session.scalars(
        select(CallLog)
        .filter_by(account_id=account_id, type=CallType.CELLULAR, direction=CallDirection.OUT)
        .where(CallLog.created_at > get_current_time() - USAGE_WINDOW - MAX_DIAL_DELAY)
        .order_by(CallLog.created_at.desc())
    ).all()
    for record in outgoing_records if logs else []:
        number = get_record_number(record)
        for log in logs:
            delay = record.at - log.created_at
            if log.number == number and -CLOCK_TOLERANCE <= delay <= MAX_DIAL_DELAY:
                log.duration_seconds = record.volume
                break


def import_usage_calls(account_id: uuid.UUID) -> None:
    """Add the primary line's incoming calls and outgoing durations, if billing answers."""
    try:
        usage = fetch_usage(get_primary_line(account_id))
    except GatewayError:
        logger.warning("call_import_skipped", account_id=str(account_id))
        return
    records = [record for record in usage.records if record.type == "call"]
    rows = [
        {
            "id": uuid.uuid5(account_id, record.id),
            "number": get_record_number(record),
            "direction": CallDirection.IN if record.volume else CallDirection.MISSED,
            "duration_seconds": record.volume,
            "created_at": record.at,
        }
        for record in records
        if record.direction == "in"
    ]
    insert_cellular_logs(account_id, rows)
    apply_durations(account_id, [record for record in records if record.direction == "out"])
    db.session.commit()
