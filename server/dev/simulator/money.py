"""The rule that every money call shares: the first outcome per reference is kept."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from decimal import Decimal

from flask import Blueprint, request

from dev.simulator.state import get_state, lock
from navo.database import JsonObject

blueprint = Blueprint("money", __name__)


class Refusal(Exception):  # noqa: N818 - a refusal is an outcome of the contract, not an error
    def __init__(self, code: str) -> None:
        self.code = code


@dataclass
class Delivery:
    reference: str
    system: str
    recipient: str
    amount: Decimal
    is_refunded: bool = False


@dataclass
class MoneyState:
    deliveries: dict[str, Delivery] = field(default_factory=dict)
    refusal_codes_by_reference: dict[str, str | None] = field(default_factory=dict)
    # Net amount that each system received, under the name of its ledger account in Navo.
    totals: dict[str, Decimal] = field(default_factory=lambda: defaultdict(Decimal))


def apply_once(apply_request: Callable[[], None]) -> JsonObject:
    """Run `apply_request` unless the request's reference has an outcome; answer with that one."""
    reference = request.get_json()["reference"]
    outcomes = get_state(MoneyState).refusal_codes_by_reference
    with lock:
        if reference not in outcomes:
            try:
                apply_request()
                outcomes[reference] = None
            except Refusal as refusal:
                outcomes[reference] = refusal.code
    if refusal_code := outcomes[reference]:
        raise Refusal(refusal_code)
    return {"reference": reference}


def get_request_amount() -> Decimal:
    return Decimal(request.get_json()["amount"])


def record_movement(system: str, amount: Decimal) -> None:
    get_state(MoneyState).totals[system] += amount


def record_delivery(system: str, recipient: str) -> Delivery:
    """Record the request's payment to `recipient`, so that it can be refunded."""
    delivery = Delivery(request.get_json()["reference"], system, recipient, get_request_amount())
    get_state(MoneyState).deliveries[delivery.reference] = delivery
    record_movement(system, delivery.amount)
    return delivery


@blueprint.app_errorhandler(Refusal)
def render_refusal(refusal: Refusal) -> tuple[JsonObject, int]:
    return {"code": refusal.code}, 422


@blueprint.get("/ledger")
def get_totals() -> JsonObject:
    return dict(get_state(MoneyState).totals)
