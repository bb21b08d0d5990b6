"""The aggregator's provider contract.

An account number that ends in 0000 does not exist; one that ends in 9999 refuses payments.
"""

from dataclasses import dataclass, field
from decimal import Decimal

from flask import request

from dev.simulator.catalogue import PROVIDERS
from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.money import Refusal, apply_once, get_request_amount, record_delivery
from dev.simulator.state import get_state
from navo.database import JsonObject

INITIAL_BILLS = {"utilities": Decimal(40), "internet": Decimal(150), "phone": Decimal(18)}

gateway_blueprint = create_gateway_blueprint("billers", "providers", "/billers/providers")


@dataclass
class ProviderState:
    # Keyed by provider id and account number.
    amounts_due: dict[tuple[str, str], Decimal] = field(default_factory=dict)


def get_account_number(provider_id: str) -> str:
    first_key = PROVIDERS[provider_id]["fields"][0]["key"]
    account_number: str = request.get_json()["fieldValues"][first_key]
    if account_number.endswith("0000"):
        raise Refusal("account_not_found")
    return account_number


def get_amount_due(provider_id: str, account_number: str) -> Decimal | None:
    initial_bill = INITIAL_BILLS.get(PROVIDERS[provider_id]["category"])
    return get_state(ProviderState).amounts_due.get((provider_id, account_number), initial_bill)


def set_amount_due(provider_id: str, account_number: str, amount: Decimal) -> None:
    get_state(ProviderState).amounts_due[provider_id, account_number] = amount


@gateway_blueprint.get("")
def list_providers() -> JsonObject:
    return {"items": list(PROVIDERS.values())}


@gateway_blueprint.post("/<provider_id>/lookups")
def look_up_account(provider_id: str) -> JsonObject:
    is_mobile = PROVIDERS[provider_id]["category"] == "mobile"
    return {
        "holderName": None if is_mobile else "Farid Rahimov",
        "amountDue": get_amount_due(provider_id, get_account_number(provider_id)),
    }


@gateway_blueprint.post("/<provider_id>/payments")
def accept_payment(provider_id: str) -> JsonObject:
    def credit_account() -> None:
        account_number, amount = get_account_number(provider_id), get_request_amount()
        if account_number.endswith("9999"):
            raise Refusal("account_closed")
        amount_due = get_amount_due(provider_id, account_number)
        if amount_due is not None:
            set_amount_due(provider_id, account_number, max(amount_due - amount, Decimal(0)))
        record_delivery("billers", f"{provider_id} {account_number}")

    return apply_once(credit_account)
