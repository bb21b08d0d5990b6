"""Quotes: the server's price for one operation."""

import uuid
from collections.abc import Iterable
from datetime import datetime, timedelta
from decimal import Decimal

from flask_babel import gettext
from sqlalchemy import bindparam, func, select, text

from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.market import get_current_time
from navo.money import ZERO, format_money
from navo.payments.contracts import AlreadyPaidError, DestinationTerms, QuoteRequest
from navo.payments.destinations import DESTINATION_TYPES
from navo.payments.models import Quote, Transaction, TransactionStatus
from navo.payments.sources import SOURCE_TYPES

DUPLICATE_WARNING_PERIOD = timedelta(minutes=10)
# A literal, so that a prepared statement can use the partial index of `exclusion_key`.
IS_LIVE = text("status IN ('pending', 'success')")

LOCK_QUOTE = (
    select(Quote)
    .filter_by(id=bindparam("quote_id"), account_id=bindparam("account_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def create_quote(request: QuoteRequest) -> Quote:
    """Price `request` and commit the quote, also when the source cannot cover it."""
    quote = build_quote(request)
    store_quote(quote)
    return quote


def build_quote(request: QuoteRequest) -> Quote:
    """Price `request` without storing the quote."""
    source_type = SOURCE_TYPES[request.source["type"]]
    if request.destination["type"] not in source_type.destination_types:
        message = gettext("This balance can't be used for that payment.")
        raise ApiError(422, "source_not_allowed", message)
    source_terms = source_type.resolve_terms(request)
    terms = DESTINATION_TYPES[request.destination["type"]].resolve_terms(request)
    amount = request.amount + terms.surcharge
    raise_if_outside_limits(amount, terms)
    if terms.exclusion_key and find_exclusion_statuses([terms.exclusion_key]):
        raise AlreadyPaidError

    quote = Quote(
        id=uuid.uuid4(),
        account_id=request.account_id,
        source=source_terms.source,
        destination=terms.destination,
        kind=terms.kind,
        category=terms.category,
        direction=terms.direction,
        is_spending=terms.is_spending,
        counterparty=terms.counterparty,
        account_number=terms.account_number,
        holder_name=terms.holder_name,
        amount=amount,
        fee=terms.fee,
        cashback=terms.cashback,
        exclusion_key=terms.exclusion_key,
        requires_otp=terms.requires_otp,
        requires_pin=terms.requires_pin,
        expires_at=get_current_time() + terms.quote_lifetime,
    )
    available_amount = source_terms.available_amount
    quote.shortfall = (
        ZERO if available_amount is None else max(quote.total - available_amount, ZERO)
    )
    return quote


def store_quote(quote: Quote) -> None:
    quote.duplicate_paid_at = find_duplicate_time(quote)
    db.session.add(quote)
    db.session.commit()


def raise_if_outside_limits(amount: Decimal, terms: DestinationTerms) -> None:
    if amount < terms.min_amount:
        message = gettext("The minimum is %(amount)s.", amount=format_money(terms.min_amount))
        raise ApiError(422, "amount_below_minimum", message)
    if amount > terms.max_amount:
        message = gettext("The maximum is %(amount)s.", amount=format_money(terms.max_amount))
        raise ApiError(422, "amount_above_maximum", message)


def find_exclusion_statuses(exclusion_keys: Iterable[str]) -> dict[str, TransactionStatus]:
    """Return the status for each key that has a pending or successful transaction."""
    rows = db.session.execute(
        select(Transaction.exclusion_key, Transaction.status).where(
            Transaction.exclusion_key.in_(exclusion_keys),
            IS_LIVE,
        )
    )
    return {row.exclusion_key: row.status for row in rows}


def find_duplicate_time(quote: Quote) -> datetime | None:
    """Return when the same amount last went to the same destination, if that was recently."""
    return db.session.scalar(
        select(func.max(Transaction.created_at)).where(
            Transaction.account_id == quote.account_id,
            Transaction.created_at > get_current_time() - DUPLICATE_WARNING_PERIOD,
            Transaction.status.in_([TransactionStatus.PENDING, TransactionStatus.SUCCESS]),
            Transaction.amount == quote.amount,
            Transaction.kind == quote.kind,
            Transaction.counterparty == quote.counterparty,
            Transaction.account_number.is_not_distinct_from(quote.account_number),
        )
    )


def lock_quote(account_id: uuid.UUID, quote_id: uuid.UUID) -> Quote | None:
    return db.session.scalar(LOCK_QUOTE, {"quote_id": quote_id, "account_id": account_id})


def find_quote_transaction(account_id: uuid.UUID, quote_id: uuid.UUID) -> Transaction | None:
    return db.session.scalar(
        select(Transaction).filter_by(account_id=account_id, quote_id=quote_id)
    )


def require_open_quote(quote: Quote | None) -> Quote:
    if quote is None:
        raise NotFoundError
    if quote.is_void or quote.expires_at <= get_current_time():
        message = gettext("This price has expired. Check the new one and confirm again.")
        raise ApiError(409, "quote_expired", message)
    return quote


def cancel_quote(account_id: uuid.UUID, quote_id: uuid.UUID) -> Transaction | None:
    """Return the quote's transaction, or void the quote so that it can never have one."""
    quote = lock_quote(account_id, quote_id)
    transaction = find_quote_transaction(account_id, quote_id)
    if transaction is None:
        if quote is None:
            raise NotFoundError
        quote.is_void = True
    db.session.commit()
    return transaction
