from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import delete
from sqlalchemy.exc import ProgrammingError

from dev.simulator.subscribers import get_subscriber
from navo.database import db
from navo.ledger.models import LedgerEntry
from tests.support.concurrency import run_concurrently
from tests.support.ledger import assert_ledger_matches_simulator
from tests.support.users import (
    PHONE_BALANCE,
    WALLET,
    build_provider_destination,
    create_quote,
    get_wallet_balance,
    make_payment,
    request_quote,
    submit_quote,
)


def test_payment_debits_amount_and_fee(app, funded_user):
    transaction = make_payment(funded_user, "40")

    assert (transaction["status"], transaction["walletBalanceAfter"]) == ("success", "59.00")
    assert get_wallet_balance(funded_user) == "59.00"
    assert_ledger_matches_simulator(app)


def test_payment_credits_cashback_to_its_own_balance(funded_user):
    make_payment(funded_user, "40")

    assert funded_user.get("/home").json["wallet"]["cashbackBalance"] == "0.40"


def test_payment_appears_in_history(funded_user):
    transaction = make_payment(funded_user, "40")

    assert funded_user.get("/history").json["items"][0] == transaction


def test_payment_emits_a_socket_event(connect_socket, funded_user):
    socket = connect_socket(funded_user.access_token)

    transaction = make_payment(funded_user, "40")

    expected_payload = {"id": transaction["id"], "status": "success"}
    assert socket.wait_for_event("transaction:updated") == expected_payload


def test_top_up_credits_the_phone_balance(app, funded_user):
    make_payment(funded_user, "30", WALLET, {**PHONE_BALANCE, "msisdn": funded_user.msisdn})

    home = funded_user.get("/home").json
    assert (home["line"]["phoneBalance"], home["wallet"]["balance"]) == ("430.00", "70.00")
    assert_ledger_matches_simulator(app)


def test_top_up_below_the_minimum_is_refused_while_the_wallet_holds_more(funded_user):
    destination = {**PHONE_BALANCE, "msisdn": funded_user.msisdn}

    response = request_quote(funded_user, "0.40", WALLET, destination)

    assert response.json["code"] == "amount_below_minimum"


def test_phone_balance_never_goes_below_zero(user):
    transaction = make_payment(user, "500.01", PHONE_BALANCE, WALLET)

    assert transaction["status"] == "failed"
    assert (get_subscriber(user.msisdn).balance, get_wallet_balance(user)) == (500, "0.00")


def test_short_funds_are_refused_without_a_transaction(funded_user):
    response = submit_quote(funded_user, create_quote(funded_user, "100"))

    assert response.json["code"] == "insufficient_funds"
    assert len(funded_user.get("/history").json["items"]) == 1


def test_receipt_of_a_refused_payment_shows_the_restored_balance(funded_user):
    transaction = make_payment(funded_user, "40", WALLET, build_provider_destination("10429999"))

    assert (transaction["status"], transaction["walletBalanceAfter"]) == ("failed", "100.00")


def test_refusal_returns_the_money(app, funded_user):
    transaction = make_payment(funded_user, "40", WALLET, build_provider_destination("10429999"))

    assert transaction["failureReason"] == "The account is closed. Your money was returned."
    assert get_wallet_balance(funded_user) == "100.00"
    assert_ledger_matches_simulator(app)


def test_200_concurrent_payments_against_funds_for_10_pay_10(app, funded_user):
    quotes = [create_quote(funded_user, "9") for _ in range(200)]

    responses = run_concurrently(lambda quote: submit_quote(funded_user, quote), quotes)

    outcomes = Counter(
        response.json.get("status") or response.json["code"] for response in responses
    )
    assert outcomes == {"success": 10, "insufficient_funds": 190}
    assert get_wallet_balance(funded_user) == "0.00"
    assert_ledger_matches_simulator(app)


def test_50_concurrent_requests_with_one_key_pay_once(app, funded_user):
    quote = create_quote(funded_user, "9")

    responses = run_concurrently(lambda _: submit_quote(funded_user, quote, "key"), range(50))

    assert len({response.json["id"] for response in responses}) == 1
    assert get_wallet_balance(funded_user) == "90.00"
    assert_ledger_matches_simulator(app)


def test_key_with_another_quote_is_a_conflict(funded_user):
    submit_quote(funded_user, create_quote(funded_user, "9"), "key")

    response = submit_quote(funded_user, create_quote(funded_user, "9"), "key")

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_used_quote_returns_its_transaction_after_expiry(clock, funded_user):
    quote = create_quote(funded_user, "9")
    transaction = submit_quote(funded_user, quote).json
    clock.shift(timedelta(minutes=6))

    assert submit_quote(funded_user, quote).json["id"] == transaction["id"]


def test_expired_quote_is_refused(clock, funded_user):
    quote = create_quote(funded_user, "9")
    clock.shift(timedelta(minutes=5, seconds=1))

    assert submit_quote(funded_user, quote).json["code"] == "quote_expired"


def test_cancel_returns_the_transaction_of_a_used_quote(funded_user):
    quote = create_quote(funded_user, "9")
    transaction = submit_quote(funded_user, quote).json

    assert funded_user.post(f"/quotes/{quote['id']}/cancel").json == {"transaction": transaction}


def test_cancelled_quote_cannot_be_paid(funded_user):
    quote = create_quote(funded_user, "9")
    assert funded_user.post(f"/quotes/{quote['id']}/cancel").json == {"transaction": None}

    assert submit_quote(funded_user, quote).status_code == 409


def test_quote_of_another_account_is_not_found(funded_user, other_user):
    assert submit_quote(other_user, create_quote(funded_user, "9")).status_code == 404


def test_transaction_of_another_account_is_not_found(funded_user, other_user):
    assert other_user.get(f"/payments/{make_payment(funded_user, '9')['id']}").status_code == 404


def test_ledger_entries_cannot_be_deleted(app, funded_user):
    with app.app_context(), pytest.raises(ProgrammingError, match="append-only"):
        db.session.execute(delete(LedgerEntry))
