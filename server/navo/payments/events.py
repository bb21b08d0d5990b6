"""Tells the user's devices that a transaction changed."""

from flask_babel import gettext

from navo.accounts.sockets import emit_to_account
from navo.localization import localize
from navo.money import format_money
from navo.notifications.service import add_notification
from navo.payments.models import Transaction, TransactionStatus


def emit_transaction_update(transaction: Transaction) -> None:
    payload = {"id": str(transaction.id), "status": transaction.status}
    emit_to_account(transaction.account_id, "transaction:updated", payload)


def add_result_notification(transaction: Transaction) -> None:
    is_successful = transaction.status == TransactionStatus.SUCCESS
    add_notification(
        transaction.account_id,
        "payment_succeeded" if is_successful else "payment_failed",
        render_title=lambda: (
            gettext("Payment completed") if is_successful else gettext("Payment failed")
        ),
        render_body=lambda: (
            f"{localize(transaction.counterparty)} · {format_money(transaction.total)}"
        ),
        route=f"/transactions/{transaction.id}",
    )
