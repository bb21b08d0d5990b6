from decimal import Decimal

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.money import MoneyState, record_movement
from dev.simulator.refunds import refund_delivery
from dev.simulator.state import get_state
from tests.support.cards import build_fine_destination, create_card_source
from tests.support.concurrency import run_concurrently
from tests.support.ledger import assert_ledger_matches_simulator, run_reconciliation
from tests.support.users import (
    PHONE_BALANCE,
    WALLET,
    get_transaction_status,
    get_wallet_balance,
    make_payment,
    send_operator_request,
)


def build_body(transaction):
    return {"reference": f"{transaction['id']}:credit_destination"}


def send_webhook(app, transaction):
    return send_operator_request(app, "POST", "/operator/refunds", build_body(transaction))


def refund_transaction(app, transaction):
    refund_delivery(build_body(transaction)["reference"])
    return send_webhook(app, transaction)


def get_balances(user):
    wallet = user.get("/home").json["wallet"]
    return wallet["balance"], wallet["cashbackBalance"]


def test_refund_returns_amount_and_fee_and_takes_back_cashback_once(app, funded_user):
    transaction = make_payment(funded_user, "40")

    responses = run_concurrently(lambda _: refund_transaction(app, transaction), range(5))

    assert {response.json["status"] for response in responses} == {"reversed"}
    assert get_balances(funded_user) == ("100.00", "0.00")
    assert_ledger_matches_simulator(app)


def test_spent_cashback_comes_out_of_the_refund(app, funded_user):
    transaction = make_payment(funded_user, "40")
    make_payment(funded_user, "0.30", {"type": "cashback"}, WALLET)

    refund_transaction(app, transaction)

    assert get_balances(funded_user) == ("100.00", "0.00")
    assert funded_user.get(f"/payments/{transaction['id']}").json["withheldCashback"] == "0.30"
    assert_ledger_matches_simulator(app)


@pytest.mark.parametrize("mode", ["none", "drop_response", "server_error"])
def test_refund_reaches_the_card_once(app, clock, user, mode):
    transaction = make_payment(user, "40", create_card_source(user))
    set_fault("cards", mode)
    refund_transaction(app, transaction)
    set_fault("cards", "none")

    run_reconciliation(clock)

    assert get_transaction_status(user, transaction) == "reversed"
    assert get_state(MoneyState).totals["card_processor"] == 0
    assert_ledger_matches_simulator(app)


def test_refund_that_the_card_refuses_credits_the_wallet(app, user):
    transaction = make_payment(user, "40", create_card_source(user))
    set_fault("cards", "client_error")

    assert refund_transaction(app, transaction).json["status"] == "reversed"
    assert get_wallet_balance(user) == "41.00"


def test_refunded_phone_top_up_returns_to_the_wallet(app, funded_user):
    destination = {**PHONE_BALANCE, "msisdn": funded_user.msisdn}
    transaction = make_payment(funded_user, "30", WALLET, destination)
    record_movement("billing", Decimal(-30))

    assert send_webhook(app, transaction).json["status"] == "reversed"
    assert get_wallet_balance(funded_user) == "100.00"
    assert_ledger_matches_simulator(app)


def test_refunded_fine_can_be_paid_again(app, funded_user):
    refund_transaction(app, make_payment(funded_user, "75", WALLET, build_fine_destination()))

    assert make_payment(funded_user, "75", WALLET, build_fine_destination())["status"] == "success"


def test_refund_of_a_pending_transaction_must_be_sent_again(app, funded_user):
    set_fault("billers", "drop_response", path_suffix="/payments")

    assert send_webhook(app, make_payment(funded_user, "40")).json["code"] == "transaction_pending"


def test_move_to_the_wallet_is_not_refundable(app, user):
    transaction = make_payment(user, "40", PHONE_BALANCE, WALLET)

    assert send_webhook(app, transaction).json["code"] == "not_refundable"


def test_unsigned_webhook_is_rejected(client, funded_user):
    transaction = make_payment(funded_user, "40")

    assert client.post("/operator/refunds", json=build_body(transaction)).status_code == 401
    assert get_transaction_status(funded_user, transaction) == "success"
