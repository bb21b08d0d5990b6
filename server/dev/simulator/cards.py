"""The card processor and the issuers behind it.

A token names its card's profile, so it stays valid when the simulator restarts.
"""

import hashlib
import secrets
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from flask import request

from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.money import (
    MoneyState,
    Refusal,
    apply_once,
    get_request_amount,
    record_delivery,
    record_movement,
)
from dev.simulator.sms import SmsState
from dev.simulator.state import get_state
from navo.database import JsonObject
from navo.market import get_current_time

MAX_CODE_ATTEMPTS = 5
WRONG_SECURITY_CODE = "000"
RATES = {"KZT": "48.30", "JPY": "14.2537", "KWD": "0.02815"}


@dataclass(frozen=True)
class CardProfile:
    number: str
    description: str
    country: str = "TJ"
    currency: str = "TJS"
    charge_refusal: str | None = None
    payout_refusal: str | None = None


PROFILES = {
    "milli": CardProfile("9762000000084417", "Korti Milli; any other valid number is domestic too"),
    "visa": CardProfile("4242424242424242", "A domestic Visa"),
    "empty": CardProfile("4000000000009995", "Has no money", charge_refusal="insufficient_funds"),
    "blocked": CardProfile(
        "4000000000000002",
        "Declines charges and transfers",
        charge_refusal="card_declined",
        payout_refusal="payout_declined",
    ),
    "kz": CardProfile("4000056655665556", "Kazakhstan, KZT", "KZ", "KZT"),
    "jp": CardProfile("3530111333300000", "Japan, JPY: no decimals", "JP", "JPY"),
    "kw": CardProfile("5200828282828210", "Kuwait, KWD: 3 decimals", "KW", "KWD"),
    "tr": CardProfile("5105105105105100", "Turkey, TRY: no exchange rate", "TR", "TRY"),
}
SCHEMES_BY_FIRST_DIGIT = {"3": "JCB", "4": "Visa", "5": "Mastercard", "6": "UnionPay"}

gateway_blueprint = create_gateway_blueprint("cards", "cards", "/cards")
BLUEPRINTS = [gateway_blueprint]


@dataclass
class Challenge:
    code: str
    expires_at: datetime
    attempt_count: int = 0


@dataclass
class CardState:
    challenges_by_token: dict[str, Challenge] = field(default_factory=dict)


def get_request_profile() -> CardProfile:
    return PROFILES[request.get_json()["token"].split("_")[1]]


@gateway_blueprint.post("/tokens")
def create_token() -> JsonObject:
    body = request.get_json()
    number = body["number"]
    if body.get("credentials", {}).get("securityCode") == WRONG_SECURITY_CODE:
        raise Refusal("card_refused")
    name = next((name for name, profile in PROFILES.items() if profile.number == number), "milli")
    profile = PROFILES[name]
    return {
        "token": f"tok_{name}_{secrets.token_hex(12)}",
        "fingerprint": hashlib.sha256(number.encode()).hexdigest()[:24],
        "scheme": SCHEMES_BY_FIRST_DIGIT.get(number[0], "Korti Milli"),
        "issuerName": "Zarafshon Bank" if profile.country == "TJ" else "Silk Road Bank",
        "issuerCountry": profile.country,
        "currency": profile.currency,
    }


@gateway_blueprint.post("/challenges")
def send_code() -> JsonObject:
    body, now = request.get_json(), get_current_time()
    challenge = Challenge(f"{secrets.randbelow(10**6):06d}", now + timedelta(minutes=5))
    get_state(CardState).challenges_by_token[body["token"]] = challenge
    text = f"Zarafshon Bank: {challenge.code} confirms your card in Navo."
    message = {"msisdn": body["msisdn"], "text": text, "sentAt": now.isoformat()}
    get_state(SmsState).messages.append(message)
    return {
        "resendAt": (now + timedelta(minutes=1)).isoformat(),
        "expiresAt": challenge.expires_at.isoformat(),
    }


@gateway_blueprint.post("/verifications")
def verify_code() -> JsonObject:
    body = request.get_json()
    challenge = get_state(CardState).challenges_by_token.get(body["token"])
    if (
        challenge is None
        or challenge.expires_at <= get_current_time()
        or challenge.attempt_count >= MAX_CODE_ATTEMPTS
    ):
        raise Refusal("code_expired")
    challenge.attempt_count += 1
    if challenge.code != body["code"]:
        raise Refusal("code_invalid")
    return {}


@gateway_blueprint.post("/rates")
def create_rate() -> JsonObject:
    currency = request.get_json()["currency"]
    if currency not in RATES:
        raise Refusal("rate_unavailable")
    return {"id": f"rate_{secrets.token_hex(8)}", "rate": RATES[currency]}


@gateway_blueprint.post("/charges")
def accept_charge() -> JsonObject:
    def charge_card() -> None:
        if refusal_code := get_request_profile().charge_refusal:
            raise Refusal(refusal_code)
        record_movement("card_processor", -get_request_amount())

    return apply_once(charge_card)


@gateway_blueprint.post("/refunds")
def accept_refund() -> JsonObject:
    def refund_card() -> None:
        outcomes = get_state(MoneyState).refusal_codes_by_reference
        if outcomes.get(request.get_json()["chargeReference"], "unknown") is not None:
            raise Refusal("charge_not_found")
        record_movement("card_processor", get_request_amount())

    return apply_once(refund_card)


@gateway_blueprint.post("/payouts")
def accept_payout() -> JsonObject:
    def credit_card() -> None:
        profile = get_request_profile()
        if profile.payout_refusal:
            raise Refusal(profile.payout_refusal)
        if profile.country != "TJ" and not request.get_json()["rateId"]:
            raise Refusal("rate_unavailable")
        record_delivery("card_processor", f"card in {profile.country}")

    return apply_once(credit_card)


@gateway_blueprint.app_context_processor
def add_cards_to_page() -> JsonObject:
    return {"card_profiles": PROFILES.values()}
