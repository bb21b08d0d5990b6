"""`flask ledger verify`, and its daily run.

Each check is one statement and so reads one snapshot: payments in progress cause no mismatch.
"""

from datetime import timedelta

import click
import structlog
from sqlalchemy import func, select

from navo.database import db
from navo.jobs import celery, schedule_task
from navo.ledger.models import LedgerAccount, LedgerEntry, Wallet
from navo.ledger.service import BALANCE_COLUMNS
from navo.market import get_current_time
from navo.metrics import define_state_gauge
from navo.openapi import create_public_blueprint
from navo.payments.models import Transaction
from navo.security.models import LedgerVerification

VERIFICATION_INTERVAL = timedelta(days=1)
MAX_LOGGED_MISMATCHES = 100
ENTRY_SUM = func.sum(LedgerEntry.amount)

blueprint = create_public_blueprint("ledger")
logger = structlog.get_logger()


def find_unbalanced_transactions() -> list[str]:
    sums = select(LedgerEntry.transaction_id, ENTRY_SUM).group_by(LedgerEntry.transaction_id)
    return [
        f"entries do not sum to 0: transaction_id={transaction_id} sum={total}"
        for transaction_id, total in db.session.execute(sums.having(ENTRY_SUM != 0))
    ]


def find_wrong_balances(ledger_account: LedgerAccount) -> list[str]:
    balance, entry_sum = BALANCE_COLUMNS[ledger_account], func.coalesce(ENTRY_SUM, 0)
    is_own_entry = (LedgerEntry.wallet_id == Wallet.id) & (
        LedgerEntry.ledger_account == ledger_account
    )
    rows = db.session.execute(
        select(Wallet.id, balance, entry_sum)
        .outerjoin(LedgerEntry, is_own_entry)
        .group_by(Wallet.id)
        .having(balance != entry_sum)
    )
    return [
        f"{ledger_account} differs from its entries: wallet_id={id_} balance={amount} sum={total}"
        for id_, amount, total in rows
    ]


def find_clearing_remainders() -> list[str]:
    rows = db.session.execute(
        select(Transaction.id, ENTRY_SUM)
        .join(LedgerEntry, LedgerEntry.transaction_id == Transaction.id)
        .where(Transaction.step.is_(None), LedgerEntry.ledger_account == LedgerAccount.CLEARING)
        .group_by(Transaction.id)
        .having(ENTRY_SUM != 0)
    )
    return [
        f"settled transaction has money in clearing: transaction_id={transaction_id} sum={total}"
        for transaction_id, total in rows
    ]


def find_mismatches() -> list[str]:
    return [
        *find_unbalanced_transactions(),
        *find_wrong_balances(LedgerAccount.WALLET),
        *find_wrong_balances(LedgerAccount.CASHBACK),
        *find_clearing_remainders(),
    ]


def verify_ledger() -> list[str]:
    """Run the checks, log and return the mismatches, and store their count for the metric."""
    mismatches = find_mismatches()
    for mismatch in mismatches[:MAX_LOGGED_MISMATCHES]:
        logger.error("ledger_mismatch", description=mismatch)
    db.session.add(LedgerVerification(mismatch_count=len(mismatches)))
    db.session.commit()
    return mismatches


def find_latest_verification() -> LedgerVerification | None:
    statement = select(LedgerVerification).order_by(LedgerVerification.created_at.desc())
    return db.session.scalar(statement.limit(1))


@define_state_gauge("navo_ledger_mismatches", "Mismatches that the last ledger check found.")
def get_mismatch_count() -> float:
    latest = find_latest_verification()
    return latest.mismatch_count if latest else 0


@define_state_gauge("navo_ledger_verified_timestamp_seconds", "When the ledger was last checked.")
def get_verification_timestamp() -> float:
    latest = find_latest_verification()
    return latest.created_at.timestamp() if latest else 0


@blueprint.cli.command("verify")  # type: ignore[untyped-decorator]  # flask-smorest is untyped
def run_verify_command() -> None:
    """Check the ledger's invariants. Exit with status 1 on a mismatch."""
    mismatches = verify_ledger()
    click.echo("\n".join([*mismatches, f"mismatch_count={len(mismatches)}"]))
    raise SystemExit(1 if mismatches else 0)


@celery.task
def verify_ledger_if_due() -> None:
    """The last run is read from PostgreSQL, so a restart of the scheduler skips no day."""
    latest = find_latest_verification()
    if latest is None or get_current_time() - latest.created_at >= VERIFICATION_INTERVAL:
        verify_ledger()


schedule_task(verify_ledger_if_due, timedelta(minutes=10))
