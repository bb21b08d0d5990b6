"""An operator settles a step whose gateway has not answered for over 24 hours."""

import uuid
from collections.abc import Sequence

import structlog
from sqlalchemy import select

from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.market import get_current_time
from navo.payments.models import Step, Transaction
from navo.payments.steps import complete_step, run_steps
from navo.payments.tasks import OVERDUE_AGE

MAX_LISTED_TRANSACTIONS = 100

logger = structlog.get_logger()


def list_overdue_transactions() -> Sequence[Transaction]:
    return db.session.scalars(
        select(Transaction)
        .where(Transaction.next_attempt_at.is_not(None))
        .where(Transaction.created_at < get_current_time() - OVERDUE_AGE)
        .order_by(Transaction.created_at)
        .limit(MAX_LISTED_TRANSACTIONS)
    ).all()


def resolve_step(transaction_id: uuid.UUID, step: Step, *, was_applied: bool) -> Transaction:
    """Record the outcome of `step` as if its gateway had answered, and run the next steps."""
    transaction = db.session.get(
        Transaction, transaction_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if transaction is None:
        raise NotFoundError
    if transaction.step != step:
        message = f"transaction is not at step={step}: current step={transaction.step}"
        raise ApiError(409, "step_changed", message)
    if get_current_time() - transaction.created_at < OVERDUE_AGE:
        raise ApiError(409, "not_overdue", "transaction has been pending for less than 24 hours")
    complete_step(transaction, None if was_applied else "resolved_by_operator", should_notify=True)
    logger.warning(
        "transaction_resolved", transaction_id=str(transaction_id), step=step, applied=was_applied
    )
    run_steps(transaction, should_notify=True)
    return transaction
