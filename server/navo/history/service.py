import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from flask_babel import gettext
from sqlalchemy import ColumnElement, func, select

from navo.database import db
from navo.errors import ApiError
from navo.history.periods import Period
from navo.history.search import search_transactions
from navo.pagination import Cursor, Page, fetch_page
from navo.payments.models import Category, Transaction, TransactionKind, TransactionStatus

MAX_STATEMENT_ROWS = 5000


@dataclass(frozen=True)
class CategoryTotal:
    category: Category
    total: Decimal


def build_period_condition(period: Period) -> ColumnElement[bool]:
    return (Transaction.created_at >= period.start) & (Transaction.created_at < period.end)


def list_transactions(
    account_id: uuid.UUID,
    month: Period,
    category: Category | None,
    search: str | None,
    cursor: Cursor | None,
) -> Page[Transaction]:
    statement = select(Transaction).where(Transaction.account_id == account_id)
    if category:
        statement = statement.where(Transaction.category == category)
    if search:
        return search_transactions(statement, search, cursor)
    return fetch_page(statement.where(build_period_condition(month)), cursor)


def sum_spending(account_id: uuid.UUID, period: Period) -> list[CategoryTotal]:
    """Total the successful spending of each category, fees included, largest first."""
    total = func.sum(Transaction.amount + Transaction.fee)
    rows = db.session.execute(
        select(Transaction.category, total)
        .where(
            Transaction.account_id == account_id,
            build_period_condition(period),
            Transaction.status == TransactionStatus.SUCCESS,
            Transaction.is_spending,
        )
        .group_by(Transaction.category)
        .order_by(total.desc(), Transaction.category)
    )
    return [CategoryTotal(*row) for row in rows]


def list_statement_transactions(account_id: uuid.UUID, month: Period) -> Sequence[Transaction]:
    transactions = db.session.scalars(
        select(Transaction)
        .where(Transaction.account_id == account_id, build_period_condition(month))
        .order_by(Transaction.created_at, Transaction.id)
        .limit(MAX_STATEMENT_ROWS + 1)
    ).all()
    if len(transactions) > MAX_STATEMENT_ROWS:
        message = gettext("This month has too many operations for one file. Ask support for it.")
        raise ApiError(422, "statement_too_large", message)
    return transactions


def list_cashback_transactions(account_id: uuid.UUID, cursor: Cursor | None) -> Page[Transaction]:
    """List the payments that earned cashback, refunded ones too, and the moves to the wallet."""
    statement = select(Transaction).where(
        Transaction.account_id == account_id,
        Transaction.status.in_([TransactionStatus.SUCCESS, TransactionStatus.REVERSED]),
        (Transaction.cashback > 0) | (Transaction.kind == TransactionKind.CASHBACK),
    )
    return fetch_page(statement, cursor)
