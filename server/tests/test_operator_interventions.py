from datetime import timedelta

import pytest

from dev.simulator.faults import set_fault
from tests.support.security import get_error_code
from tests.support.users import (
    create_quote,
    get_wallet_balance,
    send_operator_request,
    submit_quote,
)


@pytest.fixture
def pending_id(clock, funded_user):
    quote = create_quote(funded_user, "40")
    set_fault("billers", "server_error")
    return submit_quote(funded_user, quote).json["id"]


def resolve_transaction(app, transaction_id, was_applied):
    body = {"step": "credit_destination", "wasApplied": was_applied}
    path = f"/operator/transactions/{transaction_id}/resolution"
    return send_operator_request(app, "POST", path, body)


def test_revocation_ends_only_that_accounts_sessions(app, user, other_user):
    send_operator_request(app, "POST", "/operator/session-revocations", {"msisdn": user.msisdn})

    assert (user.get("/home").status_code, other_user.get("/home").status_code) == (401, 200)


def test_transaction_cannot_be_resolved_within_24_hours(app, pending_id):
    assert get_error_code(resolve_transaction(app, pending_id, True)) == "not_overdue"


def test_overdue_transaction_is_listed(app, clock, pending_id):
    clock.shift(timedelta(hours=25))

    [overdue] = send_operator_request(app, "GET", "/operator/overdue-transactions").json

    assert (overdue["id"], overdue["step"]) == (pending_id, "credit_destination")


def test_applied_step_completes_the_transaction_once(app, clock, pending_id):
    clock.shift(timedelta(hours=25))

    assert resolve_transaction(app, pending_id, True).json["status"] == "success"
    assert get_error_code(resolve_transaction(app, pending_id, False)) == "step_changed"


def test_unapplied_step_returns_the_money(app, clock, funded_user, pending_id):
    clock.shift(timedelta(hours=25))

    assert resolve_transaction(app, pending_id, False).json["status"] == "failed"
    assert get_wallet_balance(funded_user) == "100.00"
