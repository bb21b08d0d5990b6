"""Turns a quote into a transaction, once."""

import uuid
from collections.abc import Callable
from datetime import timedelta

from flask_babel import gettext
from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.ledger.service import post_entries
from navo.market import get_current_time
from navo.payments.contracts import AlreadyPaidError
from navo.payments.limits import raise_if_over_daily_limit, raise_if_wallet_unreachable
from navo.payments.models import OperationTerms, Quote, Step, Transaction, TransactionStatus
from navo.payments.postings import build_debit_postings
from navo.payments.quotes import lock_quote, require_open_quote
from navo.payments.sources import SOURCE_TYPES
from navo.payments.steps import run_steps

# Longer than the submitting request runs, so that reconciliation rarely overlaps with it.
FIRST_RECONCILIATION_DELAY = timedelta(seconds=10)

SELECT_PREVIOUS_TRANSACTIONS = select(Transaction).where(
    Transaction.account_id == bindparam("account_id"),
    (Transaction.quote_id == bindparam("quote_id"))
    | (Transaction.idempotency_key == bindparam("idempotency_key")),
)


class IdempotencyKeyReusedError(ApiError):
    def __init__(self) -> None:
        message = gettext("This request was already used for another payment.")
        super().__init__(409, "idempotency_key_reused", message)


def submit_quote(
    account_id: uuid.UUID,
    quote_id: uuid.UUID,
    idempotency_key: str,
    authorize_quote: Callable[[Quote], None],
) -> Transaction:
    """Start the quote's transaction and run its steps, or return the one that it already has."""
    quote = lock_quote(account_id, quote_id)
    transaction = find_previous_transaction(account_id, quote_id, idempotency_key)
    if transaction:
        db.session.commit()
        return transaction
    quote = require_open_quote(quote)
    authorize_quote(quote)
    transaction = start_transaction(quote, idempotency_key)
    db.session.commit()
    run_steps(transaction)
    return transaction


def find_previous_transaction(
    account_id: uuid.UUID, quote_id: uuid.UUID, idempotency_key: str
) -> Transaction | None:
    parameters = {
        "account_id": account_id,
        "quote_id": quote_id,
        "idempotency_key": idempotency_key,
    }
    transactions = db.session.scalars(SELECT_PREVIOUS_TRANSACTIONS, parameters).all()
    if any(transaction.quote_id != quote_id for transaction in transactions):
        raise IdempotencyKeyReusedError
    return transactions[0] if transactions else None


def start_transaction(quote: Quote, idempotency_key: str) -> Transaction:
    """Add the pending transaction and reserve an internal source's money, without committing."""
    raise_if_wallet_unreachable(quote)
    raise_if_over_daily_limit(quote)
    is_source_external = SOURCE_TYPES[quote.source["type"]].gateway is not None
    transaction = Transaction(
        **{name: getattr(quote, name) for name in OperationTerms.__annotations__},
        quote_id=quote.id,
        idempotency_key=idempotency_key,
        status=TransactionStatus.PENDING,
        step=Step.DEBIT_SOURCE if is_source_external else Step.CREDIT_DESTINATION,
        next_attempt_at=get_current_time() + FIRST_RECONCILIATION_DELAY,
    )
    insert_transaction(transaction)
    if not is_source_external:
        post_entries(transaction.id, build_debit_postings(transaction))
    return transaction


def insert_transaction(transaction: Transaction) -> None:
    db.session.add(transaction)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        if not isinstance(error.orig, UniqueViolation):
            raise
        if error.orig.diag.constraint_name == "uq_transactions_exclusion_key":
            raise AlreadyPaidError from None
        raise IdempotencyKeyReusedError from None


def get_transaction(account_id: uuid.UUID, transaction_id: uuid.UUID) -> Transaction:
    transaction = db.session.scalar(
        select(Transaction).filter_by(id=transaction_id, account_id=account_id)
    )
    if transaction is None:
        raise NotFoundError
    return transaction
