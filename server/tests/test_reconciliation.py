from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import select

from dev.simulator.faults import set_fault
from navo.database import db
from navo.notifications.models import Notification
from navo.payments.tasks import reconcile_transaction
from tests.support.concurrency import run_concurrently
from tests.support.ledger import assert_ledger_matches_simulator, run_reconciliation
from tests.support.users import (
    PHONE_BALANCE,
    WALLET,
    create_quote,
    get_transaction_status,
    get_wallet_balance,
    submit_quote,
)


def pay_during_fault(user, gateway, mode, source=WALLET, destination=None):
    quote = create_quote(user, "40", source, destination)
    set_fault(gateway, mode)
    return submit_quote(user, quote).json


@pytest.mark.parametrize("mode", ["drop_response", "server_error"])
def test_unknown_biller_outcome_settles_by_reconciliation(app, clock, funded_user, mode):
    transaction = pay_during_fault(funded_user, "billers", mode)
    assert transaction["status"] == "pending"
    set_fault("billers", "none")

    run_reconciliation(clock)

    assert get_transaction_status(funded_user, transaction) == "success"
    assert get_wallet_balance(funded_user) == "59.00"
    assert_ledger_matches_simulator(app)


def test_lost_billing_response_debits_the_phone_balance_once(app, clock, user):
    pay_during_fault(user, "billing", "drop_response", PHONE_BALANCE, WALLET)
    set_fault("billing", "none")

    run_reconciliation(clock)

    home = user.get("/home").json
    assert (home["line"]["phoneBalance"], home["wallet"]["balance"]) == ("460.00", "40.00")
    assert_ledger_matches_simulator(app)


def test_crash_before_the_biller_call_settles_by_reconciliation(app, clock, funded_user):
    quote = create_quote(funded_user, "40")
    with patch("navo.gateways.billers.pay_provider", side_effect=RuntimeError("crash")):
        assert submit_quote(funded_user, quote).status_code == 500

    run_reconciliation(clock)

    assert submit_quote(funded_user, quote).json["status"] == "success"
    assert_ledger_matches_simulator(app)


def test_refusal_during_reconciliation_returns_the_money(app, clock, funded_user):
    transaction = pay_during_fault(funded_user, "billers", "server_error")
    set_fault("billers", "client_error")

    run_reconciliation(clock)

    assert get_transaction_status(funded_user, transaction) == "failed"
    assert get_wallet_balance(funded_user) == "100.00"
    assert_ledger_matches_simulator(app)


def test_outage_of_over_a_day_alerts_and_stays_pending(caplog, clock, funded_user):
    transaction = pay_during_fault(funded_user, "billers", "server_error")

    run_reconciliation(clock, timedelta(hours=25))

    assert get_transaction_status(funded_user, transaction) == "pending"
    assert "transaction_overdue" in caplog.text


def test_concurrent_reconciliation_refunds_once(funded_user):
    transaction = pay_during_fault(funded_user, "billers", "server_error")
    set_fault("billers", "client_error")

    run_concurrently(lambda _: reconcile_transaction(transaction["id"]), range(10))

    assert get_wallet_balance(funded_user) == "100.00"


def test_reconciled_payment_notifies_the_user(app, clock, funded_user):
    transaction = pay_during_fault(funded_user, "billers", "server_error")
    set_fault("billers", "none")

    run_reconciliation(clock)

    with app.app_context():
        routes = db.session.scalars(select(Notification.route)).all()
    assert routes == [f"/transactions/{transaction['id']}"]


def test_client_error_outside_the_contract_is_not_a_refusal(funded_user, monkeypatch, settings):
    quote = create_quote(funded_user, "40")
    monkeypatch.setattr(settings, "billers_url", f"{settings.billers_url}/misrouted")

    assert submit_quote(funded_user, quote).json["status"] == "pending"
