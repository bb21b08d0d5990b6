from datetime import timedelta

import pytest
from sqlalchemy import func, insert, select, update

from navo.database import db
from navo.ledger.models import LedgerEntry, Wallet
from navo.payments.models import Transaction
from navo.security.ledger_verification import (
    find_mismatches,
    get_mismatch_count,
    verify_ledger_if_due,
)
from navo.security.models import LedgerVerification


def change_balance(app, amount):
    with app.app_context():
        db.session.execute(update(Wallet).values(balance=Wallet.balance + amount))
        db.session.commit()


@pytest.fixture
def wrong_balance(app, funded_user):
    change_balance(app, 1)
    yield
    change_balance(app, -1)


def test_command_passes_on_a_consistent_ledger(app, funded_user):
    result = app.test_cli_runner().invoke(args=["ledger", "verify"])

    assert (result.exit_code, result.stdout) == (0, "mismatch_count=0\n")


def test_command_fails_on_a_wrong_balance_and_sets_the_metric(app, wrong_balance):
    result = app.test_cli_runner().invoke(args=["ledger", "verify"])

    assert result.exit_code == 1
    assert "balance=101.00 sum=100.00" in result.stdout
    with app.app_context():
        assert get_mismatch_count() == 1


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [({"fees": 1}, "do not sum to 0"), ({"clearing": 1, "fees": -1}, "money in clearing")],
)
def test_extra_entries_are_found(app, funded_user, amounts, expected):
    with app.app_context():
        transaction_id = db.session.scalar(select(Transaction.id))
        for ledger_account, amount in amounts.items():
            values = {"ledger_account": ledger_account, "amount": amount}
            db.session.execute(insert(LedgerEntry).values(transaction_id=transaction_id, **values))

        [mismatch] = find_mismatches()

    assert expected in mismatch


def test_task_verifies_once_a_day(app, clock):
    for _ in range(3):
        verify_ledger_if_due.delay()
        clock.shift(timedelta(hours=13))

    with app.app_context():
        assert db.session.scalar(select(func.count(LedgerVerification.id))) == 2
