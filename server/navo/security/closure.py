"""Closes an account: erases its personal data and keeps its financial records."""

import uuid

from flask_babel import gettext
from sqlalchemy import delete, exists, select

from navo.accounts.models import Account, Session
from navo.accounts.sessions import disconnect_socket
from navo.calls.models import Call
from navo.database import db
from navo.errors import ApiError
from navo.ledger.service import get_wallet
from navo.lines.models import Line
from navo.lines.service import get_primary_line
from navo.otp.models import OtpChallenge
from navo.payments.models import Quote, Transaction

# Every other table with an `account_id` column is erased, so a new one needs no change here.
RETAINED_TABLES = frozenset({"transactions", "points_exchanges"})


def has_unsettled_transactions(account_id: uuid.UUID) -> bool:
    is_incoming = Transaction.destination["wallet_id"].astext == str(account_id)
    condition = exists().where(
        Transaction.next_attempt_at.is_not(None),
        (Transaction.account_id == account_id) | is_incoming,
    )
    return bool(db.session.scalar(select(condition)))


def raise_if_not_closable(account_id: uuid.UUID) -> None:
    # In this order, a transaction that settles between the two reads shows in the balance.
    if has_unsettled_transactions(account_id):
        message = gettext("A payment is still in progress. Try again when it has finished.")
        raise ApiError(409, "transactions_pending", message)
    wallet = get_wallet(account_id)
    if wallet.balance or wallet.cashback_balance:
        message = gettext("Spend or transfer your wallet and cashback balance first.")
        raise ApiError(409, "account_not_empty", message)


def erase_personal_data(account: Account, line: Line) -> None:
    # Quotes come first: a payment locks its quote before any other row.
    db.session.execute(delete(Quote).filter_by(account_id=account.id))
    for table in reversed(db.metadata.sorted_tables):
        if "account_id" in table.c and table.name not in RETAINED_TABLES:
            db.session.execute(delete(table).where(table.c.account_id == account.id))
    is_party = (Call.caller_account_id == account.id) | (Call.callee_account_id == account.id)
    db.session.execute(delete(Call).where(is_party))
    db.session.execute(delete(Line).filter_by(subscriber_id=line.subscriber_id))
    recipients = [line.msisdn, account.email]
    db.session.execute(delete(OtpChallenge).where(OtpChallenge.recipient.in_(recipients)))
    account.name = account.email = None
    # Lets the operator return a refund that arrives after the closure.
    account.detached_subscriber_id = line.subscriber_id


def close_account(account: Account) -> None:
    raise_if_not_closable(account.id)
    socket_ids = db.session.scalars(select(Session.socket_id).filter_by(account_id=account.id))
    open_socket_ids = [socket_id for socket_id in socket_ids if socket_id]
    erase_personal_data(account, get_primary_line(account.id))
    # The deletes waited for every payment that was starting. A refusal here rolls them back.
    raise_if_not_closable(account.id)
    db.session.commit()
    for socket_id in open_socket_ids:
        disconnect_socket(socket_id)
