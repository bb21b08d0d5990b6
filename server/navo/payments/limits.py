"""The checks that every transaction passes when it starts, whoever starts it."""

import uuid
from datetime import datetime, time
from decimal import Decimal

from flask_babel import gettext
from sqlalchemy import bindparam, func, select

from navo.database import db
from navo.errors import ApiError
from navo.ledger.models import Wallet
from navo.lines.models import Line
from navo.market import TIME_ZONE, get_operator_date
from navo.money import ZERO, format_money
from navo.payments.models import Direction, Quote, Transaction
from navo.payments.quotes import IS_LIVE
from navo.settings import get_settings

LOCK_WALLET = (
    select(Wallet.id).filter_by(id=bindparam("account_id")).with_for_update(key_share=True)
)
SUM_OUTGOING = select(func.coalesce(func.sum(Transaction.amount + Transaction.fee), ZERO)).where(
    Transaction.account_id == bindparam("account_id"),
    Transaction.created_at >= bindparam("day_start"),
    Transaction.direction == Direction.OUT,
    IS_LIVE,
)


class DailyLimitError(ApiError):
    def __init__(self, remaining_amount: Decimal) -> None:
        message = gettext(
            "This is over your daily limit. You can send %(amount)s more today.",
            amount=format_money(remaining_amount),
        )
        details = {"remainingAmount": f"{remaining_amount:.2f}"}
        super().__init__(422, "daily_limit_exceeded", message, details)


def sum_outgoing_today(account_id: uuid.UUID) -> Decimal:
    day_start = datetime.combine(get_operator_date(), time.min, TIME_ZONE)
    parameters = {"account_id": account_id, "day_start": day_start}
    return db.session.scalars(SUM_OUTGOING, parameters).one()


def raise_if_over_daily_limit(quote: Quote) -> None:
    if quote.direction != Direction.OUT:
        return
    # The lock lasts until the new transaction is committed, so concurrent requests count it.
    db.session.execute(LOCK_WALLET, {"account_id": quote.account_id})
    remaining_amount = get_settings().daily_outgoing_limit - sum_outgoing_today(quote.account_id)
    if quote.total > remaining_amount:
        raise DailyLimitError(max(remaining_amount, ZERO))


def raise_if_wallet_unreachable(quote: Quote) -> None:
    """Refuse a wallet whose account was closed, or lost its number, after the quote was made."""
    wallet_id = quote.destination.get("wallet_id")
    if wallet_id is None:
        return
    # Closing deletes this row, so it waits for the new transaction and then sees it.
    line_id = db.session.scalar(
        select(Line.id)
        .where(Line.account_id == uuid.UUID(wallet_id), Line.is_primary)
        .with_for_update(read=True, key_share=True)
    )
    if line_id is None:
        message = gettext("This number has no Navo wallet yet. You can top up its phone instead.")
        raise ApiError(422, "recipient_not_found", message)
