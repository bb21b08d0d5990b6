"""A new session's PIN, the SIM-change restriction and the PIN reset."""

from datetime import timedelta

import pytest

from dev.simulator.subscribers import get_subscriber
from navo.lines.holders import fetch_holder
from tests.support.cards import PIN
from tests.support.notifications import list_notification_types
from tests.support.schedules import request_schedule
from tests.support.security import (
    change_sim,
    get_error_code,
    sign_in_after_sim_change,
    sign_in_again,
)
from tests.support.users import create_quote, create_wrong_otp, read_otp, submit_quote

NEW_PIN = "915274"


@pytest.fixture
def owner(funded_user):
    funded_user.post("/pin", {"pin": PIN})
    return funded_user


def is_pin_accepted(user, pin):
    return user.post("/pin/verify", {"pin": pin}).status_code == 204


def start_reset(user):
    user.post("/pin/reset/otp")
    response = user.post("/pin/reset", {"otp": read_otp(user.msisdn), "newPin": NEW_PIN})
    assert response.status_code == 200, response.json


def test_new_session_pays_only_after_the_pin(owner):
    new_session = sign_in_again(owner)
    quote = create_quote(new_session, "10")
    assert get_error_code(submit_quote(new_session, quote)) == "pin_confirmation_required"

    new_session.post("/pin/verify", {"pin": PIN})

    assert submit_quote(new_session, quote).json["status"] == "success"


def test_session_that_created_the_pin_is_not_asked_again(owner):
    assert submit_quote(owner, create_quote(owner, "10")).json["status"] == "success"


def test_wrong_pin_does_not_allow_a_schedule(owner):
    new_session = sign_in_again(owner)
    new_session.post("/pin/verify", {"pin": "000000"})

    assert get_error_code(request_schedule(new_session)) == "pin_confirmation_required"


def test_new_session_cannot_save_an_automatic_top_up(owner):
    body = {"threshold": "5", "amount": "10"}

    response = sign_in_again(owner).send("PUT", f"/lines/{owner.msisdn}/auto-top-up", json=body)

    assert get_error_code(response) == "pin_confirmation_required"


def test_new_session_cannot_sign_out_the_other_devices(owner):
    response = sign_in_again(owner).post("/devices/sign-out-others")

    assert get_error_code(response) == "pin_confirmation_required"


def test_new_session_cannot_sign_out_the_owners_device(owner):
    device_id = owner.get("/devices").json["items"][0]["id"]

    response = sign_in_again(owner).send("DELETE", f"/devices/{device_id}")

    assert get_error_code(response) == "pin_confirmation_required"


def test_new_session_cannot_exchange_points(owner):
    path = f"/lines/{owner.msisdn}/points/exchanges"
    body = {"rewardId": "data-1gb", "costPoints": 500}

    response = sign_in_again(owner).post(path, body, headers={"Idempotency-Key": "key"})

    assert get_error_code(response) == "pin_confirmation_required"


def test_sim_change_restricts_only_later_sessions(owner):
    new_session = sign_in_after_sim_change(owner)

    assert get_error_code(new_session.get("/home")) == "session_restricted"
    assert owner.get("/home").status_code == 200


def test_restricted_session_sees_its_packages(owner):
    restriction = sign_in_after_sim_change(owner).get("/restriction").json

    assert (restriction["hasPin"], len(restriction["packages"])) == (True, 3)


def test_existing_pin_ends_the_restriction(owner):
    new_session = sign_in_after_sim_change(owner)

    new_session.post("/pin/verify", {"pin": PIN})

    assert new_session.get("/home").status_code == 200


def test_restriction_ends_after_24_hours(clock, user):
    new_session = sign_in_after_sim_change(user)
    clock.shift(timedelta(hours=23, minutes=59))
    assert get_error_code(new_session.get("/home")) == "session_restricted"

    clock.shift(timedelta(minutes=2))

    assert new_session.get("/home").status_code == 200


def test_sim_change_that_billing_reports_late_restricts_the_session(app, user, monkeypatch):
    change_sim(user.msisdn)
    with monkeypatch.context() as patch:
        patch.setattr(get_subscriber(user.msisdn), "sim_changed_at", None)
        new_session = sign_in_again(user)

    with app.app_context():
        fetch_holder(user.msisdn)

    assert get_error_code(new_session.get("/home")) == "session_restricted"


def test_line_with_a_new_sim_cannot_be_linked(user, other_user):
    change_sim(user.msisdn)

    assert get_error_code(other_user.post("/lines/otp", {"msisdn": user.msisdn})) == "sim_changed"


def test_reset_replaces_the_pin_after_24_hours(clock, owner):
    start_reset(owner)
    assert (is_pin_accepted(owner, NEW_PIN), is_pin_accepted(owner, PIN)) == (False, True)

    clock.shift(timedelta(hours=24, seconds=1))

    assert (is_pin_accepted(owner, NEW_PIN), is_pin_accepted(owner, PIN)) == (True, False)


def test_another_device_is_told_and_can_cancel_the_reset(clock, owner):
    start_reset(sign_in_again(owner))
    assert "pin_reset" in list_notification_types(owner)

    owner.send("DELETE", "/pin/reset")

    clock.shift(timedelta(hours=25))
    assert is_pin_accepted(owner, PIN)


def test_changing_the_pin_cancels_the_reset(owner):
    start_reset(owner)

    owner.send("PUT", "/pin", json={"currentPin": PIN, "newPin": "730164"})

    assert owner.get("/pin/reset").json["effectiveAt"] is None


def test_wrong_code_starts_no_reset(owner):
    owner.post("/pin/reset/otp")

    owner.post("/pin/reset", {"otp": create_wrong_otp(owner.msisdn), "newPin": NEW_PIN})

    assert owner.get("/pin/reset").json["effectiveAt"] is None
