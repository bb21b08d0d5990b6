"""The billing contract: subscribers and phone balances."""

from decimal import Decimal

from flask import Blueprint, request

from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.money import Refusal, apply_once, get_request_amount, record_movement
from dev.simulator.subscribers import (
    get_renewal_time,
    get_subscriber,
    get_subscriber_by_id,
    reassign_number,
)
from navo.database import JsonObject
from navo.market import get_current_time

gateway_blueprint = create_gateway_blueprint("billing", "billing", "/billing")
control_blueprint = Blueprint("subscribers", __name__, url_prefix="/subscribers")


@gateway_blueprint.get("/subscribers")
def describe_subscriber() -> JsonObject:
    subscriber = get_subscriber(request.args["msisdn"])
    fee = subscriber.profile.monthly_fee
    return {
        "id": subscriber.id,
        "msisdn": subscriber.msisdn,
        "tariffName": subscriber.profile.tariff_name,
        "balance": subscriber.balance,
        "nextFee": fee and {"amount": fee, "dueOn": get_renewal_time().date().isoformat()},
        "simChangedAt": subscriber.sim_changed_at and subscriber.sim_changed_at.isoformat(),
        "packages": subscriber.packages,
    }


def change_balance(subscriber_id: str, amount: Decimal) -> None:
    subscriber = get_subscriber_by_id(subscriber_id)
    if amount < 0 and subscriber.balance + amount < 0:
        raise Refusal("insufficient_funds")
    subscriber.balance += amount
    record_movement("billing", amount)


@gateway_blueprint.post("/subscribers/<subscriber_id>/debits")
def debit_balance(subscriber_id: str) -> JsonObject:
    return apply_once(lambda: change_balance(subscriber_id, -get_request_amount()))


@gateway_blueprint.post("/subscribers/<subscriber_id>/credits")
def credit_balance(subscriber_id: str) -> JsonObject:
    return apply_once(lambda: change_balance(subscriber_id, get_request_amount()))


@control_blueprint.put("/<msisdn>/balance")
def set_balance(msisdn: str) -> tuple[str, int]:
    get_subscriber(msisdn).balance = get_request_amount()
    return "", 204


@control_blueprint.post("/<msisdn>/sim-change")
def change_sim(msisdn: str) -> tuple[str, int]:
    get_subscriber(msisdn).sim_changed_at = get_current_time()
    return "", 204


@control_blueprint.post("/<msisdn>/reassignment")
def change_holder(msisdn: str) -> tuple[str, int]:
    reassign_number(msisdn)
    return "", 204
