from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.simulator.cards import PROFILES
from dev.simulator.subscribers import reassign_number
from navo.accounts.models import Account
from navo.database import db
from navo.notifications.models import Notification
from tests.support.cards import (
    CARD_NUMBER,
    PIN,
    confirm_quote,
    create_card_destination,
    create_card_source,
)
from tests.support.concurrency import run_concurrently
from tests.support.users import (
    WALLET,
    create_quote,
    fund_wallet,
    get_wallet_balance,
    request_quote,
    submit_quote,
)


def build_wallet_destination(recipient):
    return {"type": "recipient_wallet", "msisdn": recipient.msisdn}


def send_to_wallet(sender, recipient, amount="30"):
    quote = create_quote(sender, amount, WALLET, build_wallet_destination(recipient))
    return confirm_quote(sender, quote).json


def look_up_recipient(user, msisdn):
    return user.post("/recipients/lookup", {"msisdn": msisdn})


def test_domestic_quote_has_a_fee_and_requires_the_pin(user):
    quote = create_quote(user, "200", WALLET, create_card_destination(user))

    assert (quote["fee"], quote["total"], quote["requiresPin"]) == ("2.00", "202.00", True)


@pytest.mark.parametrize(
    ("profile", "expected"),
    [
        ("kz", ("Kazakhstan", "KZT", "4847.87")),
        ("jp", ("Japan", "JPY", "1431")),
        ("kw", ("Kuwait", "KWD", "2.825")),
    ],
)
def test_foreign_quote_converts_to_the_decimals_of_the_currency(user, profile, expected):
    destination = create_card_destination(user, PROFILES[profile].number)

    conversion = create_quote(user, "100.37", WALLET, destination)["destination"]["conversion"]

    assert (conversion["countryName"], conversion["currency"], conversion["amount"]) == expected


def test_foreign_card_without_a_rate_has_no_quote(user):
    destination = create_card_destination(user, PROFILES["tr"].number)

    assert request_quote(user, "10", WALLET, destination).json["code"] == "rate_unavailable"


def test_transfer_quote_expires_after_60_seconds(clock, funded_user):
    quote = create_quote(funded_user, "10", WALLET, create_card_destination(funded_user))

    clock.shift(timedelta(seconds=61))

    assert confirm_quote(funded_user, quote).json["code"] == "quote_expired"


def test_card_token_must_match_the_quote(user):
    quote = create_quote(user, "10", create_card_source(user), create_card_destination(user))

    response = submit_quote(user, quote, path="/transfers", pin=PIN, cardToken="tok_other")

    assert response.json["code"] == "card_token_mismatch"


def test_repeated_transfer_request_sends_once(funded_user):
    funded_user.post("/pin", {"pin": PIN})
    quote = create_quote(funded_user, "10", WALLET, create_card_destination(funded_user))

    responses = run_concurrently(
        lambda _: submit_quote(funded_user, quote, "key-1", "/transfers", pin=PIN), range(5)
    )

    assert len({response.json["id"] for response in responses}) == 1
    assert get_wallet_balance(funded_user) == "89.90"


def test_transfer_to_the_source_card_is_refused(user):
    destination = create_card_destination(user, CARD_NUMBER)

    response = request_quote(user, "10", create_card_source(user), destination)

    assert response.json["code"] == "self_transfer"


def test_transfer_to_the_own_number_is_refused(user):
    response = request_quote(user, "10", WALLET, build_wallet_destination(user))

    assert response.json["code"] == "self_transfer"


def test_lookup_masks_the_name(app, user, other_user):
    with app.app_context():
        db.session.get_one(Account, other_user.account_id).name = "Madina Karimova"
        db.session.commit()

    assert look_up_recipient(user, "93 555 0202").json["name"] == "M. Karimova"


def test_number_with_a_new_holder_has_no_wallet(user, other_user):
    reassign_number(other_user.msisdn)

    assert look_up_recipient(user, other_user.msisdn).json["code"] == "recipient_not_found"


def test_lookups_and_wallet_quotes_share_a_rate_limit(user, other_user):
    for _ in range(30):
        look_up_recipient(user, other_user.msisdn)

    assert look_up_recipient(user, other_user.msisdn).status_code == 429
    assert request_quote(user, "5", WALLET, build_wallet_destination(other_user)).status_code == 429
    assert request_quote(user, "5").status_code == 200


def test_recipient_gets_the_money_an_event_and_a_notification(
    app, funded_user, other_user, connect_socket
):
    socket = connect_socket(other_user.access_token)

    send_to_wallet(funded_user, other_user)

    event = socket.wait_for_event("transaction:updated")
    [item] = other_user.get("/history").json["items"]
    assert (item["id"], item["direction"], item["amount"]) == (event["id"], "in", "30.00")
    assert get_wallet_balance(other_user) == "30.00"
    with app.app_context():
        routes = select(Notification.route).filter_by(account_id=other_user.account_id)
        assert f"/transactions/{item['id']}" in db.session.scalars(routes).all()


def test_opposite_transfers_do_not_deadlock(funded_user, other_user):
    fund_wallet(other_user, "100")
    pairs = [(funded_user, other_user), (other_user, funded_user)] * 3

    transactions = run_concurrently(lambda pair: send_to_wallet(*pair, "10"), pairs)

    assert {transaction["status"] for transaction in transactions} == {"success"}
    assert get_wallet_balance(funded_user) == "100.00"


def test_recent_recipients_are_distinct_and_newest_first(funded_user, other_user):
    for _ in range(2):
        destination = create_card_destination(funded_user)
        confirm_quote(funded_user, create_quote(funded_user, "5", WALLET, destination))
        send_to_wallet(funded_user, other_user, "5")

    recipients = funded_user.get("/recipients/recent").json

    assert [item["counterparty"] for item in recipients] == ["Navo wallet", "Card •••• 4242"]
