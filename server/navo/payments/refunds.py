"""Reverses a successful transaction when its destination reports a refund."""

import uuid

from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.ledger.models import Wallet
from navo.ledger.service import post_entries
from navo.market import get_current_time
from navo.money import ZERO
from navo.payments.destinations import DESTINATION_TYPES
from navo.payments.models import Step, Transaction, TransactionStatus
from navo.payments.postings import build_reversal_postings
from navo.payments.steps import run_steps
from navo.payments.submission import FIRST_RECONCILIATION_DELAY


def reverse_transaction(transaction_id: uuid.UUID) -> Transaction:
    """Return the amount and fee to the source. A repeated call changes nothing."""
    transaction = db.session.get(
        Transaction, transaction_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if transaction is None:
        raise NotFoundError
    if transaction.status == TransactionStatus.REVERSED:
        db.session.commit()
        return transaction
    raise_if_not_refundable(transaction)

    wallet = db.session.get_one(
        Wallet, transaction.account_id, with_for_update={"key_share": True}, populate_existing=True
    )
    transaction.withheld_cashback = max(transaction.cashback - wallet.cashback_balance, ZERO)
    transaction.status = TransactionStatus.REVERSED
    transaction.step = Step.REFUND_SOURCE
    transaction.next_attempt_at = get_current_time() + FIRST_RECONCILIATION_DELAY
    post_entries(transaction.id, build_reversal_postings(transaction))
    db.session.commit()
    run_steps(transaction, should_notify=True)
    return transaction


def raise_if_not_refundable(transaction: Transaction) -> None:
    if transaction.status == TransactionStatus.PENDING:
        raise ApiError(409, "transaction_pending", "transaction is pending; send the refund again")
    destination_type = transaction.destination["type"]
    is_external = DESTINATION_TYPES[destination_type].credit is not None
    if transaction.status != TransactionStatus.SUCCESS or not is_external:
        message = f"cannot refund: status={transaction.status} destination={destination_type}"
        raise ApiError(422, "not_refundable", message)
