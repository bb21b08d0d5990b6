"""The billing contract: rewards. Also the control that credits points, as the operator does."""

import uuid
from datetime import timedelta

from flask import Blueprint, request

from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.money import Refusal, apply_once
from dev.simulator.operator_client import call_operator_api
from dev.simulator.subscribers import UNITS, get_subscriber, get_subscriber_by_id
from navo.database import JsonObject
from navo.market import get_current_time
from navo.msisdn import parse_msisdn

VALIDITY_DAYS = 30
BONUS_REASON = {"en": "Top-up bonus", "ru": "Бонус за пополнение", "tg": "Бонус барои пуркунӣ"}

gateway_blueprint = create_gateway_blueprint("billing", "billing_rewards", "/billing")
control_blueprint = Blueprint("points", __name__)
BLUEPRINTS = [gateway_blueprint, control_blueprint]


def build_reward(package_type: str, amount: int, cost: int, *names: str) -> JsonObject:
    return {
        "id": f"{package_type}-{amount}",
        "name": dict(zip(("en", "ru", "tg"), names, strict=True)),
        "type": package_type,
        "amount": amount,
        "costPoints": cost,
        "validityDays": VALIDITY_DAYS,
        "available": True,
    }


REWARDS = [
    build_reward("data", 1024, 500, "1,024 MB", "1 024 МБ", "1 024 МБ"),
    build_reward("voice", 100, 400, "100 minutes", "100 минут", "100 дақиқа"),
    build_reward("sms", 200, 250, "200 SMS", "200 SMS", "200 SMS"),
    build_reward("data", 10240, 3000, "10,240 MB", "10 240 МБ", "10 240 МБ"),
    build_reward("voice", 300, 1000, "300 minutes", "300 минут", "300 дақиқа"),
    build_reward("sms", 1000, 900, "1,000 SMS", "1 000 SMS", "1 000 SMS") | {"available": False},
]


@gateway_blueprint.get("/rewards")
def list_rewards() -> JsonObject:
    return {"rewards": REWARDS}


def add_package(subscriber_id: str, reward_id: str) -> None:
    packages = get_subscriber_by_id(subscriber_id).packages
    reward = next((item for item in REWARDS if item["id"] == reward_id), None)
    if reward is None or not reward["available"]:
        raise Refusal("reward_unavailable")
    packages.append(
        {
            "id": f"package-{len(packages)}",
            "type": reward["type"],
            "unit": UNITS[reward["type"]],
            "total": reward["amount"],
            "remaining": reward["amount"],
            "expiresAt": (get_current_time() + timedelta(days=VALIDITY_DAYS)).isoformat(),
        }
    )


@gateway_blueprint.post("/subscribers/<subscriber_id>/rewards")
def deliver_reward(subscriber_id: str) -> JsonObject:
    return apply_once(lambda: add_package(subscriber_id, request.get_json()["rewardId"]))


@control_blueprint.post("/subscribers/<msisdn>/points")
def credit_points(msisdn: str) -> tuple[JsonObject, int]:
    """Take `{points}` and send the operator's signed webhook."""
    body = {
        "eventId": str(uuid.uuid4()),
        "subscriberId": get_subscriber(parse_msisdn(msisdn) or msisdn).id,
        "points": request.get_json()["points"],
        "reason": BONUS_REASON,
    }
    response = call_operator_api("POST", "/operator/points", json=body)
    return response.json(), response.status_code
