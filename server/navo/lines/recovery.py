"""Gives an account that lost its number back to its owner, under their new number."""

import uuid

from sqlalchemy import select

from navo.accounts.models import Account
from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.ledger.models import Wallet
from navo.ledger.service import get_wallet
from navo.lines.holders import detach_line, fetch_holder, require_holder
from navo.lines.models import Line
from navo.lines.service import add_line, find_primary_line


def recover_account(previous_subscriber_id: str, msisdn: str) -> uuid.UUID:
    subscriber = require_holder(msisdn)
    previous_msisdn = db.session.scalar(
        select(Line.msisdn).filter_by(subscriber_id=previous_subscriber_id, is_primary=True)
    )
    if previous_msisdn:
        # No request has noticed the change of holder yet; this detaches the line if there is one.
        fetch_holder(previous_msisdn)
    account = db.session.scalar(
        select(Account)
        .filter_by(detached_subscriber_id=previous_subscriber_id)
        .join(Wallet)
        # A subscriber can also have closed accounts, which are empty.
        .order_by((Wallet.balance + Wallet.cashback_balance).desc(), Account.created_at.desc())
    )
    if account is None:
        raise NotFoundError
    if current_line := find_primary_line(msisdn):
        wallet = get_wallet(current_line.account_id)
        if wallet.balance or wallet.cashback_balance:
            message = f"msisdn has an account whose wallet or cashback is not empty: {msisdn}"
            raise ApiError(409, "account_not_empty", message)
        detach_line(current_line)
    account.detached_subscriber_id = None
    add_line(account.id, subscriber, is_primary=True)
    db.session.commit()
    return account.id
