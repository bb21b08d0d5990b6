import pytest

from dev.simulator.merchants import build_dynamic_payload, build_payload
from dev.simulator.sms import list_sms
from tests.support.cards import confirm_quote
from tests.support.users import (
    WALLET,
    create_quote,
    fund_wallet,
    read_otp,
    request_quote,
    submit_quote,
)


def look_up_merchant(user, payload):
    return user.post("/merchants/lookup", {"payload": payload}).json


def build_destination(payload, **fields):
    return {"type": "merchant", "payload": payload, **fields}


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({}, (None, False)),
        ({"54": "12.5"}, ("12.50", False)),
        ({"01": "12"}, (None, False)),
        ({"01": "12", "54": "12.5"}, ("12.50", True)),
    ],
)
def test_amount_is_fixed_only_in_a_dynamic_code_that_has_one(user, tags, expected):
    bill = look_up_merchant(user, build_payload(tags=tags))

    assert (bill["amount"], bill["isAmountFixed"]) == expected


def test_name_comes_from_the_registry(user):
    bill = look_up_merchant(user, build_payload(tags={"59": "ANOTHER NAME"}))

    assert bill["merchant"]["name"] == "Sabzavot Market"


@pytest.mark.parametrize(
    ("payload", "expected_code", "expected_text"),
    [
        (build_payload()[:-6], "qr_invalid", "damaged"),
        (build_payload(tags={"54": "1.009"}), "qr_invalid", "damaged"),
        ("https://example.com/pay", "qr_invalid", "isn't a payment code"),
        (build_payload(tags={"53": "398"}), "qr_currency_unsupported", "another currency"),
        (build_payload("unknown"), "merchant_not_found", "doesn't accept"),
    ],
)
def test_unpayable_code_gets_its_own_message(user, payload, expected_code, expected_text):
    error = look_up_merchant(user, payload)

    assert error["code"] == expected_code
    assert expected_text in error["message"]


def test_fixed_amount_cannot_be_changed(user):
    response = request_quote(user, "1", WALLET, build_destination(build_dynamic_payload("36.50")))

    assert response.json["code"] == "amount_fixed"


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({}, "40.00"),
        ({"55": "01"}, "43.00"),
        ({"55": "02", "56": "1.5"}, "41.50"),
        ({"55": "03", "57": "10"}, "44.00"),
    ],
)
def test_code_decides_the_tip_or_service_charge(user, tags, expected):
    destination = build_destination(build_payload(tags=tags), tip="3")

    assert create_quote(user, "40", WALLET, destination)["total"] == expected


def test_sms_names_the_amount_and_the_merchant(user):
    quote = create_quote(user, "40", WALLET, build_destination(build_payload()))

    user.post(f"/quotes/{quote['id']}/otp")

    assert "40.00 TJS to Sabzavot Market" in list_sms(user.msisdn)[0]["text"]


def test_otp_confirms_only_its_own_quote(funded_user):
    destination = build_destination(build_payload())
    first_quote = create_quote(funded_user, "5", WALLET, destination)
    second_quote = create_quote(funded_user, "90", WALLET, destination)
    funded_user.post(f"/quotes/{first_quote['id']}/otp")

    response = submit_quote(funded_user, second_quote, otp=read_otp(funded_user.msisdn))

    assert response.json["code"] == "otp_invalid"


def test_dynamic_code_is_paid_once_whatever_the_case_of_its_crc(funded_user, other_user):
    fund_wallet(other_user, "100")
    payload = build_dynamic_payload("36.50")
    lower_case_payload = payload[:-4] + payload[-4:].lower()
    first_quote = create_quote(funded_user, "36.50", WALLET, build_destination(payload))
    second_quote = create_quote(other_user, "36.50", WALLET, build_destination(lower_case_payload))

    assert confirm_quote(funded_user, first_quote).json["status"] == "success"
    assert confirm_quote(other_user, second_quote).json["code"] == "already_paid"
