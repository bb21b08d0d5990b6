"""The operator's billing system: subscribers, packages and phone balances."""

from datetime import date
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


def debit_balance(subscriber_id: str, amount: Decimal, reference: str) -> None:
    body = {"reference": reference, "amount": str(amount)}
    call_billing("POST", f"/subscribers/{subscriber_id}/debits", json=body)


def credit_balance(subscriber_id: str, amount: Decimal, reference: str) -> None:
    body = {"reference": reference, "amount": str(amount)}
    call_billing("POST", f"/subscribers/{subscriber_id}/credits", json=body)
