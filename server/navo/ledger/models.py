import enum
import uuid
from decimal import Decimal

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import CreationTime, Model
from navo.money import ZERO


class LedgerAccount(enum.StrEnum):
    # User ledger accounts: each entry names a wallet and changes one of its balances.
    WALLET = "wallet"
    CASHBACK = "cashback"
    # System ledger accounts have no balance row, which every payment would contend for.
    CLEARING = "clearing"
    FEES = "fees"
    CASHBACK_EXPENSE = "cashback_expense"
    BILLING = "billing"
    BILLERS = "billers"
    CARD_PROCESSOR = "card_processor"


class Wallet(Model):
    """An account's balances. Its id is the id of the account."""

    __tablename__ = "wallets"
    __table_args__ = (
        CheckConstraint("balance >= 0", name="balance"),
        CheckConstraint("cashback_balance >= 0", name="cashback_balance"),
    )

    id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    balance: Mapped[Decimal] = mapped_column(default=ZERO)
    cashback_balance: Mapped[Decimal] = mapped_column(default=ZERO)


class LedgerEntry(Model):
    """A credit (positive) or debit (negative). A trigger rejects updates and deletes."""

    __tablename__ = "ledger_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    transaction_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("transactions.id"), index=True)
    ledger_account: Mapped[LedgerAccount]
    wallet_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("wallets.id"))
    amount: Mapped[Decimal]
    created_at: Mapped[CreationTime]
