"""The bill aggregator's register of traffic fines."""

from datetime import date
from decimal import Decimal
from typing import Literal

from navo.database import LocalizedText
from navo.gateways.billers import call_billers
from navo.gateways.payload import GatewayPayload


class Fine(GatewayPayload):
    decree_no: str
    plate: str
    violation: LocalizedText
    issued_at: date
    amount: Decimal
    fee: Decimal
    status: Literal["unpaid", "paid"]


def fetch_fines(key: Literal["plate", "licence", "decreeNo"], value: str) -> list[Fine]:
    items = call_billers("POST", "/fines/searches", json={key: value})["items"]
    return [Fine.model_validate(item) for item in items]


def pay_fine(decree_no: str, amount: Decimal, reference: str) -> None:
    body = {"reference": reference, "decreeNo": decree_no, "amount": str(amount)}
    call_billers("POST", "/fines/payments", json=body)
