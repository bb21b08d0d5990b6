"""The bill aggregator's merchant registry and QR payments."""

from decimal import Decimal

from navo.gateways.billers import call_billers
from navo.gateways.client import GatewayRefusedError
from navo.gateways.payload import GatewayPayload


class Merchant(GatewayPayload):
    id: str
    name: str
    address: str
    fee_percent: Decimal
    cashback_percent: Decimal


def fetch_merchant(accounts: dict[str, str]) -> Merchant | None:
    """`accounts` maps the merchant account tags of a QR code to their values."""
    try:
        body = call_billers("POST", "/merchants/lookups", json={"accounts": accounts})
    except GatewayRefusedError as error:
        if error.reason == "merchant_not_found":
            return None
        raise
    return Merchant.model_validate(body)


def pay_merchant(merchant_id: str, payload: str, amount: Decimal, reference: str) -> None:
    body = {"reference": reference, "payload": payload, "amount": str(amount)}
    call_billers("POST", f"/merchants/{merchant_id}/payments", json=body)
