"""The account's email address, and the receipts that are sent to it."""

import uuid

from flask_babel import gettext

from navo.accounts.models import Account
from navo.database import db, release_connection
from navo.errors import ApiError
from navo.gateways.mail import send_mail
from navo.localization import localize_text
from navo.market import TIME_ZONE
from navo.money import format_money
from navo.otp.models import OtpChallenge, OtpPurpose
from navo.otp.service import consume_otp, send_otp
from navo.payments.models import Transaction, TransactionStatus
from navo.payments.submission import get_transaction


def send_email_otp(account: Account, email: str) -> OtpChallenge:
    def deliver_code(code: str) -> None:
        text = gettext(
            "%(code)s confirms this address in Navo. If you didn't ask for it, ignore this email.",
            code=code,
        )
        send_mail(email, gettext("Your Navo code"), text)

    return send_otp(email, OtpPurpose.EMAIL, deliver_code, str(account.id))


def confirm_email(account: Account, email: str, otp: str) -> Account:
    consume_otp(email, OtpPurpose.EMAIL, otp, str(account.id))
    account.email = email
    db.session.commit()
    return account


def remove_email(account: Account) -> Account:
    account.email = None
    db.session.commit()
    return account


def render_receipt(transaction: Transaction) -> str:
    is_refunded = transaction.status == TransactionStatus.REVERSED
    rows = [
        (gettext("Status"), gettext("Refunded") if is_refunded else gettext("Completed")),
        (gettext("Date"), f"{transaction.created_at.astimezone(TIME_ZONE):%d.%m.%Y %H:%M}"),
        (gettext("Operation"), localize_text(transaction.counterparty)),
        (gettext("Number"), transaction.account_number),
        (gettext("Amount"), format_money(transaction.amount)),
        (gettext("Fee"), format_money(transaction.fee)),
        (gettext("Total"), format_money(transaction.total)),
    ]
    return "\n".join(f"{label}: {value}" for label, value in rows if value)


def send_receipt(account: Account, transaction_id: uuid.UUID) -> None:
    transaction = get_transaction(account.id, transaction_id)
    if transaction.receipt_no is None:
        message = gettext("Only a completed operation has a receipt.")
        raise ApiError(409, "receipt_unavailable", message)
    if account.email is None:
        raise ApiError(409, "email_missing", gettext("Add your email address first."))
    subject = gettext("Navo receipt %(number)s", number=transaction.receipt_no)
    release_connection()
    send_mail(account.email, subject, f"{subject}\n\n{render_receipt(transaction)}")
