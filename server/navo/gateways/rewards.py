"""Billing's catalogue of packages that points can buy, and their delivery."""

from typing import Literal

from pydantic import PositiveInt

from navo.database import LocalizedText
from navo.gateways.billing import call_billing
from navo.gateways.payload import GatewayPayload


class Reward(GatewayPayload):
    id: str
    name: LocalizedText
    type: Literal["data", "voice", "sms"]
    cost_points: PositiveInt
    validity_days: int
    available: bool


def fetch_rewards() -> list[Reward]:
    return [Reward.model_validate(item) for item in call_billing("GET", "/rewards")["rewards"]]


def deliver_reward(subscriber_id: str, reward_id: str, reference: str) -> None:
    body = {"reference": reference, "rewardId": reward_id}
    call_billing("POST", f"/subscribers/{subscriber_id}/rewards", json=body)
