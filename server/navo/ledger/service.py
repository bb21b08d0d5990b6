"""The only code that changes a balance."""

import uuid
from dataclasses import asdict, dataclass
from decimal import Decimal

from flask_babel import gettext
from sqlalchemy import insert, update

from navo.database import db
from navo.errors import ApiError
from navo.ledger.models import LedgerAccount, LedgerEntry, Wallet

BALANCE_COLUMNS = {
    LedgerAccount.WALLET: Wallet.balance,
    LedgerAccount.CASHBACK: Wallet.cashback_balance,
}


class InsufficientFundsError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "insufficient_funds", gettext("Not enough money, fee included."))


@dataclass(frozen=True)
class Posting:
    ledger_account: LedgerAccount
    amount: Decimal
    wallet_id: uuid.UUID | None = None


def create_wallet(account_id: uuid.UUID) -> None:
    db.session.add(Wallet(id=account_id))


def get_wallet(account_id: uuid.UUID) -> Wallet:
    return db.session.get_one(Wallet, account_id, populate_existing=True)


def post_entries(transaction_id: uuid.UUID, postings: list[Posting]) -> None:
    """Write balanced entries and apply them to user balances, in the caller's transaction.

    Raises InsufficientFundsError if a balance would fall below zero; the caller must roll back.
    """
    total = sum(posting.amount for posting in postings)
    if total != 0:
        raise ValueError(
            f"ledger entries must sum to 0: transaction_id={transaction_id} sum={total}"
        )
    postings = [posting for posting in postings if posting.amount]
    user_postings = [posting for posting in postings if posting.ledger_account in BALANCE_COLUMNS]
    # Locking wallets in id order keeps two opposite transfers from deadlocking.
    for posting in sorted(user_postings, key=lambda posting: str(posting.wallet_id)):
        change_balance(posting)
    db.session.execute(
        insert(LedgerEntry).execution_options(render_nulls=True),
        [{"transaction_id": transaction_id, **asdict(posting)} for posting in postings],
    )


def change_balance(posting: Posting) -> None:
    balance = BALANCE_COLUMNS[posting.ledger_account]
    changed_wallet_id = db.session.scalar(
        update(Wallet)
        .where(Wallet.id == posting.wallet_id, balance + posting.amount >= 0)
        .values({balance: balance + posting.amount})
        .returning(Wallet.id)
        .execution_options(synchronize_session=False)
    )
    if changed_wallet_id is None:
        raise InsufficientFundsError
