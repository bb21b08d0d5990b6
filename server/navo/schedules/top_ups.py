"""Automatic top-ups of a line whose balance falls below a threshold."""

import uuid
from collections.abc import Callable, Sequence
from datetime import timedelta
from decimal import Decimal

from flask_babel import gettext
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from navo.database import JsonObject, db
from navo.errors import ApiError
from navo.ledger.service import InsufficientFundsError
from navo.lines.models import Line
from navo.lines.snapshots import refresh_snapshot
from navo.market import get_current_time, get_operator_date
from navo.msisdn import format_msisdn
from navo.notifications.service import add_notification
from navo.payments.contracts import QuoteRequest
from navo.payments.limits import DailyLimitError
from navo.payments.models import Quote
from navo.payments.quotes import create_quote
from navo.payments.steps import run_steps
from navo.payments.submission import start_transaction
from navo.schedules.models import AutoTopUp
from navo.schedules.templates import WALLET_SOURCE, resolve_destination

BALANCE_CHECK_INTERVAL = timedelta(minutes=10)


def build_destination(line: Line) -> JsonObject:
    return {"type": "phone_balance", "msisdn": line.msisdn}


def list_auto_top_ups(account_id: uuid.UUID) -> Sequence[AutoTopUp]:
    return db.session.scalars(
        select(AutoTopUp).join(Line).where(Line.account_id == account_id).order_by(Line.created_at)
    ).all()


def save_auto_top_up(line: Line, threshold: Decimal, amount: Decimal) -> None:
    resolve_destination(line.account_id, build_destination(line), amount)
    values = {"threshold": threshold, "amount": amount, "due_at": get_current_time()}
    db.session.execute(
        insert(AutoTopUp)
        .values(line_id=line.id, **values)
        .on_conflict_do_update(index_elements=["line_id"], set_=values)
    )
    db.session.commit()


def delete_auto_top_up(line: Line) -> None:
    db.session.execute(delete(AutoTopUp).filter_by(line_id=line.id))
    db.session.commit()


def check_line_balance(line_id: uuid.UUID) -> None:
    top_up = db.session.get(AutoTopUp, line_id, populate_existing=True)
    if top_up is None or top_up.last_run_on == get_operator_date():
        return
    line = top_up.line
    try:
        if refresh_snapshot(line).balance >= top_up.threshold:
            return
        request = QuoteRequest(
            line.account_id, WALLET_SOURCE, build_destination(line), top_up.amount
        )
        quote = create_quote(request)
    except ApiError:
        # Billing is down and the next check asks again, or the line was just detached.
        return
    if claim_daily_run(line_id):
        pay_top_up(line, quote)


def claim_daily_run(line_id: uuid.UUID) -> bool:
    """Use up today's run, in the database transaction that starts its payment."""
    today = get_operator_date()
    claimed_id = db.session.scalar(
        update(AutoTopUp)
        .where(AutoTopUp.line_id == line_id, AutoTopUp.last_run_on.is_distinct_from(today))
        .values(last_run_on=today)
        .returning(AutoTopUp.line_id)
    )
    return claimed_id is not None


def pay_top_up(line: Line, quote: Quote) -> None:
    try:
        with db.session.begin_nested():
            transaction = start_transaction(quote, idempotency_key=str(quote.id))
    except InsufficientFundsError:
        report_failure(
            line, lambda: gettext("Automatic top-up failed: not enough money in the wallet.")
        )
    except DailyLimitError:
        report_failure(
            line, lambda: gettext("Automatic top-up failed: it is over your daily limit.")
        )
    else:
        db.session.commit()
        run_steps(transaction, should_notify=True)


def report_failure(line: Line, render_body: Callable[[], str]) -> None:
    add_notification(
        line.account_id,
        "auto_top_up_failed",
        render_title=lambda: line.label or format_msisdn(line.msisdn),
        render_body=render_body,
        route="/schedules",
    )
    db.session.commit()
