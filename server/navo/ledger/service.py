"""The only code that changes a balance."""

import uuid
from dataclasses import dataclass
from decimal import Decimal

from flask_babel import gettext
from sqlalchemy import bindparam, insert, update

from navo.database import db
from navo.errors import ApiError
from navo.ledger.models import LedgerAccount, LedgerEntry, Wallet

# A write through a model is copied and keyed again at each execution; one through a table is not.
WALLETS = db.metadata.tables[Wallet.__tablename__]
ENTRIES = db.metadata.tables[LedgerEntry.__tablename__]
BALANCE_COLUMNS = {
    LedgerAccount.WALLET: WALLETS.c.balance,
    LedgerAccount.CASHBACK: WALLETS.c.cashback_balance,
}

# Building a statement takes longer than running it, so those of every payment are built once.
CHANGE_BALANCE = {
    ledger_account: update(WALLETS)
    .where(WALLETS.c.id == bindparam("wallet_id"), balance + bindparam("amount") >= 0)
    .values({balance: balance + bindparam("amount")})
    .returning(WALLETS.c.id)
    for ledger_account, balance in BALANCE_COLUMNS.items()
}
# With RETURNING, SQLAlchemy sends all rows in one statement.
INSERT_ENTRIES = insert(ENTRIES).returning(ENTRIES.c.id)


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
        INSERT_ENTRIES,
        [{"transaction_id": transaction_id, **vars(posting)} for posting in postings],
    )


def change_balance(posting: Posting) -> None:
    parameters = {"wallet_id": posting.wallet_id, "amount": posting.amount}
    if db.session.scalar(CHANGE_BALANCE[posting.ledger_account], parameters) is None:
        raise InsufficientFundsError
