"""The aggregator's merchant registry, and sample QR codes."""

import secrets

import segno
from flask import Blueprint, request

from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.money import Refusal, apply_once, record_delivery
from navo.database import JsonObject
from navo.merchants.emv import calculate_crc

NETWORK_ID = "tj.navo.pay"
CLOSED_MERCHANT_ID = "closed"
# Name, address and cashback percent.
MERCHANTS = {
    "market": ("Sabzavot Market", "Rudaki Avenue 84, Dushanbe", "2"),
    "teahouse": ("Chinor Teahouse", "Ismoili Somoni Avenue 12, Dushanbe", "1"),
    CLOSED_MERCHANT_ID: ("Old Bookshop", "Ayni Street 3, Dushanbe", "0"),
}

gateway_blueprint = create_gateway_blueprint("billers", "merchants", "/billers/merchants")
control_blueprint = Blueprint("qr_codes", __name__)
BLUEPRINTS = [gateway_blueprint, control_blueprint]


def encode_data_objects(values: dict[str, str]) -> str:
    return "".join(f"{tag}{len(value):02d}{value}" for tag, value in values.items())


def append_crc(text: str) -> str:
    return f"{text}6304{calculate_crc(text + '6304')}"


def encode_account(merchant_id: str) -> str:
    return encode_data_objects({"00": NETWORK_ID, "01": merchant_id})


def build_payload(merchant_id: str = "market", tags: dict[str, str] | None = None) -> str:
    """Build a static code; `tags` adds or replaces data objects."""
    values = {"00": "01", "01": "11", "26": encode_account(merchant_id), "52": "5411"}
    values |= {"53": "972", "58": "TJ", "59": "SHOP", "60": "DUSHANBE", **(tags or {})}
    return append_crc(encode_data_objects(values))


def build_dynamic_payload(amount: str, merchant_id: str = "market") -> str:
    bill_number = encode_data_objects({"01": secrets.token_hex(6)})
    return build_payload(merchant_id, {"01": "12", "54": amount, "62": bill_number})


@control_blueprint.get("/qr-codes")
def list_samples() -> dict[str, JsonObject]:
    """Each call issues a new dynamic code. `matrix` holds the rows of modules, 1 for dark."""
    payloads = {
        "static": build_payload(),
        "dynamic": build_dynamic_payload("36.50"),
        "tip": build_payload("teahouse", {"55": "01"}),
        "service charge": build_payload("teahouse", {"55": "03", "57": "10"}),
        "refused": build_payload(CLOSED_MERCHANT_ID),
        "damaged": build_payload().replace("DUSHANBE", "DUSHANBF"),
        "foreign": build_payload(tags={"53": "398"}),
        "link": "https://example.com/menu",
    }
    samples = {}
    for name, payload in payloads.items():
        symbol = segno.make_qr(payload)
        samples[name] = {
            "payload": payload,
            "image": symbol.png_data_uri(scale=6),
            "matrix": [list(row) for row in symbol.matrix],
        }
    return samples


@gateway_blueprint.post("/lookups")
def look_up_merchant() -> JsonObject:
    accounts = request.get_json()["accounts"].values()
    for merchant_id, (name, address, cashback_percent) in MERCHANTS.items():
        if encode_account(merchant_id) in accounts:
            return {
                "id": merchant_id,
                "name": name,
                "address": address,
                "feePercent": "0",
                "cashbackPercent": cashback_percent,
            }
    raise Refusal("merchant_not_found")


@gateway_blueprint.post("/<merchant_id>/payments")
def accept_payment(merchant_id: str) -> JsonObject:
    def credit_merchant() -> None:
        if merchant_id == CLOSED_MERCHANT_ID:
            raise Refusal("account_closed")
        record_delivery("billers", MERCHANTS[merchant_id][0])

    return apply_once(credit_merchant)
