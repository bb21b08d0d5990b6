"""Reconciliation: repeats the stored step of each unsettled transaction."""

import uuid
from datetime import timedelta

import structlog
from sqlalchemy import func, select

from navo.database import db
from navo.jobs import celery, schedule_task
from navo.market import get_current_time
from navo.metrics import define_state_gauge
from navo.payments.models import Transaction
from navo.payments.steps import run_steps

BATCH_SIZE = 1000
MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=10)
OVERDUE_AGE = timedelta(hours=24)

logger = structlog.get_logger()


@celery.task
def reconcile_pending_transactions() -> None:
    now = get_current_time()
    transactions = db.session.scalars(
        select(Transaction)
        .where(Transaction.next_attempt_at <= now)
        .order_by(Transaction.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for transaction in transactions:
        age = now - transaction.created_at
        transaction.next_attempt_at = now + min(max(age / 10, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
        if age > OVERDUE_AGE:
            logger.error("transaction_overdue", transaction_id=str(transaction.id))
    db.session.commit()
    for transaction in transactions:
        reconcile_transaction.delay(str(transaction.id))


@celery.task
def reconcile_transaction(transaction_id: str) -> None:
    transaction = db.session.get_one(Transaction, uuid.UUID(transaction_id), populate_existing=True)
    run_steps(transaction, should_notify=True)


@define_state_gauge(
    "navo_oldest_pending_transaction_age_seconds", "Age of the oldest unsettled transaction."
)
def get_oldest_pending_age() -> float:
    created_at = db.session.scalar(
        select(func.min(Transaction.created_at)).where(Transaction.next_attempt_at.is_not(None))
    )
    return (get_current_time() - created_at).total_seconds() if created_at else 0


schedule_task(reconcile_pending_transactions, timedelta(seconds=5))
