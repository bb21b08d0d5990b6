"""The operator's billing system: subscribers, packages, usage and phone balances."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any, Literal

from pydantic import AwareDatetime

from navo.database import JsonObject
from navo.gateways.client import GatewayRefusedError, request_json
from navo.gateways.payload import GatewayPayload
from navo.settings import get_settings


class Package(GatewayPayload):
    id: str
    type: Literal["data", "voice", "sms"]
    unit: str
    # Both are None for an unlimited package.
    total: int | None
    remaining: int | None
    expires_at: AwareDatetime


class TariffFee(GatewayPayload):
    amount: Decimal
    due_on: date


class Subscriber(GatewayPayload):
    id: str
    msisdn: str
    tariff_name: str
    balance: Decimal
    next_fee: TariffFee | None
    sim_changed_at: AwareDatetime | None
    packages: list[Package]


class UsageRecord(GatewayPayload):
    id: str
    at: AwareDatetime
    type: Literal["call", "sms", "data"]
    direction: Literal["in", "out"]
    # The other party's number, also of an incoming record; the access point of a data session.
    destination: str
    # A call's duration in seconds (0 if it was not answered), a count of SMS, or kilobytes.
    volume: int
    charge: Decimal


def call_billing(method: str, path: str, **options: Any) -> JsonObject:
    settings = get_settings()
    url = settings.billing_url + path
    return request_json("billing", method, url, settings.billing_token, **options)


def fetch_subscriber(msisdn: str) -> Subscriber | None:
    """Return the current holder of `msisdn`, or None if the number has none."""
    try:
        return Subscriber.model_validate(
            call_billing("GET", "/subscribers", params={"msisdn": msisdn})
        )
    except GatewayRefusedError as error:
        if error.reason == "subscriber_not_found":
            return None
        raise


def fetch_usage_records(subscriber_id: str, start: datetime, end: datetime) -> list[UsageRecord]:
    parameters = {"from": start.isoformat(), "to": end.isoformat()}
    body = call_billing("GET", f"/subscribers/{subscriber_id}/usage", params=parameters)
    return [UsageRecord.model_validate(record) for record in body["records"]]


def debit_balance(subscriber_id: str, amount: Decimal, reference: str) -> None:
    body = {"reference": reference, "amount": str(amount)}
    call_billing("POST", f"/subscribers/{subscriber_id}/debits", json=body)


def credit_balance(subscriber_id: str, amount: Decimal, reference: str) -> None:
    body = {"reference": reference, "amount": str(amount)}
    call_billing("POST", f"/subscribers/{subscriber_id}/credits", json=body)
