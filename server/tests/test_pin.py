from datetime import timedelta

import pytest

from tests.support.cards import PIN, create_card_destination
from tests.support.concurrency import run_concurrently
from tests.support.users import WALLET, create_quote, submit_quote

WRONG_PIN = "000001"


@pytest.fixture
def pin_user(funded_user):
    funded_user.post("/pin", {"pin": PIN})
    return funded_user


def verify_pin(user, pin):
    return user.post("/pin/verify", {"pin": pin})


def create_transfer_quote(user):
    return create_quote(user, "10", WALLET, create_card_destination(user))


def test_first_transfer_asks_to_create_a_pin(funded_user):
    response = submit_quote(funded_user, create_transfer_quote(funded_user), pin=PIN)

    assert response.json["code"] == "pin_not_set"
    assert funded_user.get("/pin").json == {"isSet": False}


@pytest.mark.parametrize("path", ["/payments", "/transfers"])
def test_transfer_without_the_pin_is_refused(pin_user, path):
    response = submit_quote(pin_user, create_transfer_quote(pin_user), path=path)

    assert response.json["code"] == "pin_required"


def test_wrong_pin_consumes_neither_key_nor_quote(pin_user):
    quote = create_transfer_quote(pin_user)
    refusal = submit_quote(pin_user, quote, "key-1", "/transfers", pin=WRONG_PIN)

    response = submit_quote(pin_user, quote, "key-1", "/transfers", pin=PIN)

    assert (refusal.status_code, refusal.json["details"]) == (422, {"attemptsLeft": 4})
    assert response.json["status"] == "success"


def test_create_cannot_replace_a_pin(pin_user):
    assert pin_user.post("/pin", {"pin": WRONG_PIN}).status_code == 409
    assert verify_pin(pin_user, PIN).status_code == 204


def test_five_wrong_pins_lock_for_15_minutes(clock, pin_user):
    responses = run_concurrently(lambda _: verify_pin(pin_user, WRONG_PIN), range(8))

    assert sorted(response.status_code for response in responses) == [422] * 4 + [429] * 4
    assert verify_pin(pin_user, PIN).json["code"] == "pin_locked"
    clock.shift(timedelta(minutes=15, seconds=1))
    assert verify_pin(pin_user, PIN).status_code == 204


@pytest.mark.parametrize(("current_pin", "valid_pin"), [(PIN, "915274"), (WRONG_PIN, PIN)])
def test_change_requires_the_current_pin(pin_user, current_pin, valid_pin):
    pin_user.send("PUT", "/pin", json={"currentPin": current_pin, "newPin": "915274"})

    assert verify_pin(pin_user, valid_pin).status_code == 204
