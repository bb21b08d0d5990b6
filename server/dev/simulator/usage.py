"""The billing contract: usage records, generated from the subscriber id and the hour."""

import random
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from flask import Blueprint, request

from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.state import get_state
from dev.simulator.subscribers import (
    DEMO_MSISDN,
    LINKED_LINE_LABELS,
    NO_PACKAGES_MSISDN,
    get_subscriber,
    get_subscriber_by_id,
)
from navo.database import JsonObject
from navo.market import TIME_ZONE, get_current_time

HOUR = timedelta(hours=1)
DAYTIME_HOURS = range(8, 23)
ROAMING_NUMBER = "+79161234567"
PARTIES = [DEMO_MSISDN, *LINKED_LINE_LABELS, "+992935550144", "+992918204466", ROAMING_NUMBER]

gateway_blueprint = create_gateway_blueprint("billing", "billing_usage", "/billing")
control_blueprint = Blueprint("usage", __name__)
BLUEPRINTS = [gateway_blueprint, control_blueprint]


@dataclass
class UsageState:
    """Records that replace the generated ones."""

    records_by_subscriber_id: dict[str, list[JsonObject]] = field(default_factory=dict)


def generate_record(msisdn: str, record_type: str, time: datetime) -> JsonObject:
    generator = random.Random(f"{msisdn}:{record_type}:{time.timestamp()}")
    party = generator.choice([party for party in PARTIES if party != msisdn])
    direction = "out" if record_type == "data" else generator.choice(["out", "out", "in"])
    volumes = {"call": generator.randint(8, 420), "sms": 1, "data": generator.randint(900, 140_000)}
    is_charged = record_type != "data" and direction == "out" and party == ROAMING_NUMBER
    return {
        "id": f"{record_type}-{int(time.timestamp())}",
        "at": time.isoformat(),
        "type": record_type,
        "direction": direction,
        "destination": "internet" if record_type == "data" else party,
        "volume": volumes[record_type],
        "charge": f"{0.5 + volumes[record_type] // 60 * 1.2:.2f}" if is_charged else "0.00",
    }


def generate_records(msisdn: str, start: datetime, end: datetime) -> list[JsonObject]:
    records = []
    hour = start.astimezone(UTC).replace(minute=0, second=0, microsecond=0)
    while hour <= end and msisdn != NO_PACKAGES_MSISDN:
        generator = random.Random(f"{msisdn}:{hour.timestamp()}")
        if hour.astimezone(TIME_ZONE).hour in DAYTIME_HOURS:
            for record_type, probability in [("data", 0.9), ("call", 0.4), ("sms", 0.15)]:
                time = hour + timedelta(seconds=generator.randrange(3600))
                if generator.random() < probability:
                    records.append(generate_record(msisdn, record_type, time))
        hour += HOUR
    return records


def set_usage_records(msisdn: str, records: list[JsonObject]) -> None:
    get_state(UsageState).records_by_subscriber_id[get_subscriber(msisdn).id] = records


@gateway_blueprint.get("/subscribers/<subscriber_id>/usage")
def list_usage_records(subscriber_id: str) -> JsonObject:
    msisdn = get_subscriber_by_id(subscriber_id).msisdn
    start, end = (datetime.fromisoformat(request.args[name]) for name in ("from", "to"))
    records = get_state(UsageState).records_by_subscriber_id.get(subscriber_id)
    if records is None:
        records = generate_records(msisdn, start, end)
    return {
        "records": [row for row in records if start <= datetime.fromisoformat(row["at"]) <= end]
    }


@control_blueprint.put("/subscribers/<msisdn>/usage")
def replace_usage_records(msisdn: str) -> tuple[str, int]:
    """Take `{recordCount}` and spread that many records over the last 70 hours."""
    record_count, now = request.get_json()["recordCount"], get_current_time()
    records = [
        generate_record(
            msisdn, ("call", "sms", "data")[index % 3], now - HOUR * 70 * index / record_count
        )
        for index in range(record_count)
    ]
    set_usage_records(msisdn, records)
    return "", 204
