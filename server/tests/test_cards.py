import logging
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.simulator.cards import PROFILES
from dev.simulator.faults import set_fault
from navo.database import db
from navo.market import get_operator_date
from tests.support.cards import (
    CARD_NUMBER,
    RECIPIENT_CARD_NUMBER,
    SECURITY_CODE,
    add_card,
    build_card_endpoint,
    confirm_quote,
    create_card_destination,
    create_card_source,
    request_card_token,
)
from tests.support.users import create_quote, create_wrong_otp, make_payment, request_quote


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        ("4242 4242 4242 4242", "•••• 4242"),
        ("5555-5555-5555-4444", "•••• 4444"),
        ("6205500000000000004", "•••• 0004"),
    ],
)
def test_confirmed_card_is_listed_masked(user, number, expected):
    add_card(user, number)

    assert [card["maskedPan"] for card in user.get("/cards").json] == [expected]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"number": "4242 4242 4242 4241"}, "card_number_invalid"),
        ({"number": "0000 0000 0000 0000"}, "card_number_invalid"),
        ({"number": PROFILES["kz"].number}, "card_foreign"),
        ({"expYear": 2020}, "card_expired"),
        ({"securityCode": "000"}, "card_refused"),
        ({"holder": CARD_NUMBER}, "card_holder_invalid"),
    ],
)
def test_unusable_card_is_refused_with_its_cause(user, overrides, expected_code):
    assert request_card_token(user, **overrides).json["code"] == expected_code


def test_wrong_issuer_code_leaves_the_card_unusable(user):
    card = request_card_token(user).json
    user.post(f"/cards/{card['id']}/otp")
    body = {"otp": create_wrong_otp(user.msisdn), "shouldSave": True}

    assert user.post(f"/cards/{card['id']}/confirm", body).json["code"] == "card_code_invalid"
    assert request_quote(user, "10", build_card_endpoint(card)).json["code"] == "card_not_confirmed"


def test_recipient_token_cannot_be_charged(user):
    response = request_quote(user, "10", create_card_destination(user))

    assert response.json["code"] == "card_not_confirmed"


def test_adding_a_card_again_replaces_it(user):
    add_card(user, expMonth=1)
    add_card(user, expMonth=2)

    assert [card["expMonth"] for card in user.get("/cards").json] == [2]


def test_unsaved_card_pays_only_for_a_short_time(clock, user):
    source = build_card_endpoint(add_card(user, should_save=False))
    assert user.get("/cards").json == []
    assert make_payment(user, "10", source)["status"] == "success"

    clock.shift(timedelta(minutes=31))

    assert request_quote(user, "10", source).json["code"] == "card_not_confirmed"


def test_card_expires_after_its_last_month(clock, user):
    today = get_operator_date()
    card = add_card(user, expMonth=today.month, expYear=today.year)
    assert not card["isExpired"]

    clock.shift(timedelta(days=32))

    assert user.get("/cards").json[0]["isExpired"]
    assert request_quote(user, "10", build_card_endpoint(card)).json["code"] == "card_expired"


def test_removed_card_cannot_pay(user):
    card = add_card(user)

    user.send("DELETE", f"/cards/{card['id']}")

    assert user.get("/cards").json == []
    assert request_quote(user, "10", build_card_endpoint(card)).status_code == 404


def test_card_of_another_account_is_not_found(user, other_user):
    card = add_card(user)

    assert request_quote(other_user, "10", build_card_endpoint(card)).status_code == 404
    assert other_user.send("DELETE", f"/cards/{card['id']}").status_code == 404


def test_card_number_and_security_code_are_never_stored_or_logged(app, settings, caplog, user):
    caplog.set_level(logging.DEBUG)
    quote = create_quote(user, "50", create_card_source(user), create_card_destination(user))
    assert confirm_quote(user, quote).json["status"] == "success"
    set_fault("cards", "server_error")
    assert request_card_token(user).status_code == 503

    with app.app_context():
        rows = [db.session.execute(select(table)).all() for table in db.metadata.sorted_tables]
    redis = app.extensions["redis"]
    entries = [(key, redis.dump(key)) for key in redis.scan_iter(f"*{settings.redis_namespace}*")]
    recorded_text = f"{[[tuple(row) for row in table] for table in rows]} {entries} {caplog.text}"

    assert entries
    assert "•••• 4417" in recorded_text
    assert CARD_NUMBER not in recorded_text
    assert RECIPIENT_CARD_NUMBER not in recorded_text
    assert not re.search(f"['\"]{SECURITY_CODE}['\"]", recorded_text)
