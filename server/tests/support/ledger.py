from datetime import timedelta

from sqlalchemy import func, select

from dev.simulator.money import MoneyState
from dev.simulator.state import get_state
from navo.database import db
from navo.ledger.models import LedgerAccount, LedgerEntry, Wallet
from navo.payments.tasks import reconcile_pending_transactions

EXTERNAL_LEDGER_ACCOUNTS = [
    LedgerAccount.BILLING,
    LedgerAccount.BILLERS,
    LedgerAccount.CARD_PROCESSOR,
]


def sum_entries(**filters):
    statement = select(func.coalesce(func.sum(LedgerEntry.amount), 0)).filter_by(**filters)
    return db.session.scalar(statement)


def assert_ledger_consistent():
    unbalanced_ids = db.session.scalars(
        select(LedgerEntry.transaction_id)
        .group_by(LedgerEntry.transaction_id)
        .having(func.sum(LedgerEntry.amount) != 0)
    ).all()
    assert unbalanced_ids == []
    for wallet in db.session.scalars(select(Wallet)).all():
        assert wallet.balance == sum_entries(wallet_id=wallet.id, ledger_account="wallet")
        assert wallet.cashback_balance == sum_entries(
            wallet_id=wallet.id, ledger_account="cashback"
        )


def assert_ledger_matches_simulator(app):
    with app.app_context():
        assert sum_entries(ledger_account=LedgerAccount.CLEARING) == 0
        for account in EXTERNAL_LEDGER_ACCOUNTS:
            assert sum_entries(ledger_account=account) == get_state(MoneyState).totals[account]


def run_reconciliation(clock, delay=timedelta(minutes=11)):
    clock.shift(delay)
    reconcile_pending_transactions.delay()
