from dev.simulator.cards import PROFILES
from navo.market import get_operator_date
from tests.support.users import read_otp, submit_quote

PIN = "480215"
CARD_NUMBER = PROFILES["milli"].number
RECIPIENT_CARD_NUMBER = PROFILES["visa"].number
SECURITY_CODE = "7391"


def request_card_token(user, number=CARD_NUMBER, **overrides):
    credentials = {
        "expMonth": 8,
        "expYear": get_operator_date().year + 1,
        "securityCode": SECURITY_CODE,
        "holder": "Farid Rahimov",
        **overrides,
    }
    return user.post("/card-tokens", {"number": number, "credentials": credentials})


def add_card(user, number=CARD_NUMBER, should_save=True, **overrides):
    card_id = request_card_token(user, number, **overrides).json["id"]
    user.post(f"/cards/{card_id}/otp")
    body = {"otp": read_otp(user.msisdn), "shouldSave": should_save}
    response = user.post(f"/cards/{card_id}/confirm", body)
    assert response.status_code == 200, response.json
    return response.json


def build_card_endpoint(card):
    return {"type": "card", "cardToken": card["token"]}


def create_card_source(user, number=CARD_NUMBER):
    return build_card_endpoint(add_card(user, number))


def create_card_destination(user, number=RECIPIENT_CARD_NUMBER):
    return build_card_endpoint(user.post("/card-tokens", {"number": number}).json)


def build_fine_destination(index=1):
    return {"type": "fine", "decreeNo": f"TF-1234AB01-{index:02d}"}


def confirm_quote(user, quote):
    """Submit `quote` with the one-time code or PIN that it requires."""
    if quote["requiresPin"]:
        user.post("/pin", {"pin": PIN})
        card_token = {key: value for key, value in quote["source"].items() if key == "cardToken"}
        return submit_quote(user, quote, path="/transfers", pin=PIN, **card_token)
    if quote["requiresOtp"]:
        user.post(f"/quotes/{quote['id']}/otp")
        return submit_quote(user, quote, otp=read_otp(user.msisdn))
    return submit_quote(user, quote)
