"""Who a transfer can go to."""

import uuid

from flask_babel import gettext
from sqlalchemy import select

from navo.accounts.models import Account
from navo.database import db
from navo.errors import ApiError
from navo.lines.holders import require_holder
from navo.lines.service import find_primary_line
from navo.payments.models import Category, Direction, Transaction, TransactionStatus

RECENT_RECIPIENT_COUNT = 8
SCANNED_TRANSFER_COUNT = 100


def get_recipient(sender_id: uuid.UUID, msisdn: str) -> Account:
    require_holder(msisdn)
    line = find_primary_line(msisdn)
    if line is None:
        message = gettext("This number has no Navo wallet yet. You can top up its phone instead.")
        raise ApiError(422, "recipient_not_found", message)
    if line.account_id == sender_id:
        message = gettext("This is your own number. Enter the recipient's.")
        raise ApiError(422, "self_transfer", message)
    return db.session.get_one(Account, line.account_id)


def list_latest_transfers(account_id: uuid.UUID) -> list[Transaction]:
    """Return the newest successful transfer to each recent recipient."""
    transfers = db.session.scalars(
        select(Transaction)
        .filter_by(
            account_id=account_id,
            category=Category.TRANSFERS,
            direction=Direction.OUT,
            status=TransactionStatus.SUCCESS,
        )
        .order_by(Transaction.created_at.desc())
        .limit(SCANNED_TRANSFER_COUNT)
    )
    transfers_by_recipient: dict[str | None, Transaction] = {}
    for transfer in transfers:
        recipient_key = transfer.destination.get("fingerprint", transfer.account_number)
        transfers_by_recipient.setdefault(recipient_key, transfer)
    return list(transfers_by_recipient.values())[:RECENT_RECIPIENT_COUNT]
