"""Tells the user's devices that a transaction changed."""

from flask_babel import gettext

from navo.accounts.sockets import emit_to_account
from navo.localization import localize_text
from navo.money import format_money
from navo.notifications.service import add_notification
from navo.payments.models import Transaction, TransactionStatus


def emit_transaction_update(transaction: Transaction) -> None:
    payload = {"id": str(transaction.id), "status": transaction.status}
    emit_to_account(transaction.account_id, "transaction:updated", payload)


def describe_result(status: TransactionStatus) -> str:
    titles: dict[TransactionStatus, str] = {
        TransactionStatus.SUCCESS: gettext("Payment completed"),
        TransactionStatus.FAILED: gettext("Payment failed"),
        TransactionStatus.REVERSED: gettext("Payment refunded"),
    }
    return titles[status]


def add_result_notification(transaction: Transaction) -> None:
    notification_types = {
        TransactionStatus.SUCCESS: "payment_succeeded",
        TransactionStatus.FAILED: "payment_failed",
        TransactionStatus.REVERSED: "payment_refunded",
    }
    add_notification(
        transaction.account_id,
        notification_types[transaction.status],
        render_title=lambda: describe_result(transaction.status),
        render_body=lambda: (
            f"{localize_text(transaction.counterparty)} · {format_money(transaction.refund_amount)}"
        ),
        route=f"/transactions/{transaction.id}",
    )
