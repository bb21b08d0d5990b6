from datetime import timedelta

from sqlalchemy import func, select

from dev.simulator.money import MoneyState
from dev.simulator.state import get_state
from navo.database import db
from navo.ledger.models import LedgerAccount, LedgerEntry
from navo.payments.tasks import reconcile_pending_transactions
from navo.security.ledger_verification import find_mismatches

EXTERNAL_LEDGER_ACCOUNTS = [
    LedgerAccount.BILLING,
    LedgerAccount.BILLERS,
    LedgerAccount.CARD_PROCESSOR,
]


def sum_entries(**filters):
    statement = select(func.coalesce(func.sum(LedgerEntry.amount), 0)).filter_by(**filters)
    return db.session.scalar(statement)


def assert_ledger_consistent():
    assert find_mismatches() == []


def assert_ledger_matches_simulator(app):
    with app.app_context():
        assert sum_entries(ledger_account=LedgerAccount.CLEARING) == 0
        for account in EXTERNAL_LEDGER_ACCOUNTS:
            assert sum_entries(ledger_account=account) == get_state(MoneyState).totals[account]


def run_reconciliation(clock, delay=timedelta(minutes=11)):
    clock.shift(delay)
    reconcile_pending_transactions.delay()
