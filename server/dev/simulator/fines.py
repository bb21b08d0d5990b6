"""The aggregator's register of traffic fines.

Every plate has the fines in VIOLATIONS, except one that starts with 0000. The register refuses
payment of the third. Every licence has the fines of DEMO_PLATE.
"""

from dataclasses import dataclass, field
from datetime import timedelta

from flask import request

from dev.simulator.catalogue import build_text
from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.money import Delivery, Refusal, apply_once, record_delivery
from dev.simulator.state import get_state
from navo.database import JsonObject
from navo.market import get_operator_date

DEMO_PLATE = "1234AB01"
REFUSED_SUFFIX = "-03"
# Description, amount and age in days.
VIOLATIONS = [
    ("Speeding|Превышение скорости|Суръати баланд", "75.00", 4),
    ("Running a red light|Проезд на красный свет|Гузаштан аз чароғи сурх", "150.00", 19),
    ("Illegal parking|Неправильная парковка|Таваққуфи нодуруст", "40.00", 33),
    ("Overweight vehicle|Превышение массы|Вазни зиёдатӣ", "12000.00", 58),
]

gateway_blueprint = create_gateway_blueprint("billers", "fines", "/billers/fines")
BLUEPRINTS = [gateway_blueprint]


@dataclass
class FineState:
    deliveries_by_decree_no: dict[str, Delivery] = field(default_factory=dict)


def is_paid(decree_no: str) -> bool:
    delivery = get_state(FineState).deliveries_by_decree_no.get(decree_no)
    return delivery is not None and not delivery.is_refunded


def list_fines(plate: str) -> list[JsonObject]:
    if plate.startswith("0000"):
        return []
    fines = []
    for index, (description, amount, age_days) in enumerate(VIOLATIONS):
        decree_no = f"TF-{plate}-{index + 1:02d}"
        fines.append(
            {
                "decreeNo": decree_no,
                "plate": plate,
                "violation": build_text(description),
                "issuedAt": (get_operator_date() - timedelta(age_days)).isoformat(),
                "amount": amount,
                "fee": "1.00",
                "status": "paid" if is_paid(decree_no) else "unpaid",
            }
        )
    return fines


@gateway_blueprint.post("/searches")
def search_fines() -> JsonObject:
    body = request.get_json()
    if decree_no := body.get("decreeNo"):
        fines = list_fines(decree_no.removeprefix("TF-").partition("-")[0])
        return {"items": [fine for fine in fines if fine["decreeNo"] == decree_no]}
    return {"items": list_fines(body.get("plate", DEMO_PLATE))}


@gateway_blueprint.post("/payments")
def accept_payment() -> JsonObject:
    def settle_fine() -> None:
        decree_no = request.get_json()["decreeNo"]
        if is_paid(decree_no):
            raise Refusal("already_paid")
        if decree_no.endswith(REFUSED_SUFFIX):
            raise Refusal("fine_under_appeal")
        delivery = record_delivery("billers", f"fine {decree_no}")
        get_state(FineState).deliveries_by_decree_no[decree_no] = delivery

    return apply_once(settle_fine)
