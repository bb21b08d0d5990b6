"""Refunds of delivered payments, reported through Navo's webhook."""

from flask import Blueprint, request

from dev.simulator.money import Delivery, MoneyState, record_movement
from dev.simulator.operator_client import call_operator_api
from dev.simulator.state import get_state, lock

blueprint = Blueprint("refunds", __name__)
BLUEPRINTS = [blueprint]


def refund_delivery(reference: str) -> None:
    delivery = get_state(MoneyState).deliveries[reference]
    with lock:
        if not delivery.is_refunded:
            delivery.is_refunded = True
            record_movement(delivery.system, -delivery.amount)


@blueprint.get("/deliveries")
def list_deliveries() -> list[Delivery]:
    return list(reversed(get_state(MoneyState).deliveries.values()))


@blueprint.post("/refunds")
def report_refund() -> tuple[str, int]:
    reference = request.get_json()["reference"]
    refund_delivery(reference)
    response = call_operator_api("POST", "/operator/refunds", json={"reference": reference})
    return response.text, response.status_code
