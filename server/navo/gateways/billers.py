"""The bill aggregator: its provider catalogue, account lookup and payments."""

from decimal import Decimal
from typing import Any, Literal

from navo.database import JsonObject, LocalizedText
from navo.gateways.client import GatewayRefusedError, request_json
from navo.gateways.payload import GatewayPayload
from navo.money import DEFAULT_MAX_AMOUNT, DEFAULT_MIN_AMOUNT
from navo.settings import get_settings


class CatalogueField(GatewayPayload):
    key: str
    label: LocalizedText
    regex: str
    input_type: Literal["digits", "text", "phone"]
    example: str


class CatalogueProvider(GatewayPayload):
    id: str
    name: LocalizedText
    category: Literal["mobile", "internet", "phone", "utilities", "fines", "other"]
    fields: list[CatalogueField]
    fixed_fee: Decimal
    fee_percent: Decimal
    cashback_percent: Decimal
    min_amount: Decimal = DEFAULT_MIN_AMOUNT
    max_amount: Decimal = DEFAULT_MAX_AMOUNT


class ProviderAccount(GatewayPayload):
    holder_name: str | None
    amount_due: Decimal | None


def call_billers(method: str, path: str, **options: Any) -> JsonObject:
    settings = get_settings()
    url = settings.billers_url + path
    return request_json("billers", method, url, settings.billers_token, **options)


def fetch_providers() -> list[CatalogueProvider]:
    return [
        CatalogueProvider.model_validate(item)
        for item in call_billers("GET", "/providers")["items"]
    ]


def fetch_provider_account(
    provider_id: str, field_values: dict[str, str]
) -> ProviderAccount | None:
    """Return None if the provider has no account with `field_values`."""
    try:
        body = call_billers(
            "POST", f"/providers/{provider_id}/lookups", json={"fieldValues": field_values}
        )
    except GatewayRefusedError as error:
        if error.reason == "account_not_found":
            return None
        raise
    return ProviderAccount.model_validate(body)


def pay_provider(
    provider_id: str, field_values: dict[str, str], amount: Decimal, reference: str
) -> None:
    body = {"reference": reference, "fieldValues": field_values, "amount": str(amount)}
    call_billers("POST", f"/providers/{provider_id}/payments", json=body)
