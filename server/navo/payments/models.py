import enum
import uuid
from datetime import datetime
from decimal import Decimal

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import CreationTime, JsonObject, LocalizedText, Model, UuidPrimaryKey
from navo.market import CURRENCY, TIME_ZONE
from navo.money import ZERO
from navo.payments.search_text import SEARCH_TEXT_SQL


class TransactionKind(enum.StrEnum):
    PAYMENT = "payment"
    QR = "qr"
    TOPUP_IN = "topup_in"
    TOPUP_OUT = "topup_out"
    CARD_TRANSFER = "card_transfer"
    FOREIGN_TRANSFER = "foreign_transfer"
    WALLET_TRANSFER = "wallet_transfer"
    CASHBACK = "cashback"
    FINE = "fine"


class Category(enum.StrEnum):
    MOBILE = "mobile"
    INTERNET = "internet"
    PHONE = "phone"
    UTILITIES = "utilities"
    FINES = "fines"
    OTHER = "other"
    SHOPPING = "shopping"
    TRANSFERS = "transfers"


class Direction(enum.StrEnum):
    IN = "in"
    OUT = "out"


class TransactionStatus(enum.StrEnum):
    PENDING = "pending"
    SUCCESS = "success"
    FAILED = "failed"
    REVERSED = "reversed"


class Step(enum.StrEnum):
    DEBIT_SOURCE = "debit_source"
    CREDIT_DESTINATION = "credit_destination"
    REFUND_SOURCE = "refund_source"


class OperationTerms:
    """The columns that a transaction copies from its quote."""

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    # Each holds `type` and the fields that its module in sources/ or destinations/ defines.
    source: Mapped[JsonObject]
    destination: Mapped[JsonObject]
    kind: Mapped[TransactionKind]
    category: Mapped[Category]
    direction: Mapped[Direction]
    # False for incoming money and for moves between the user's own balances.
    is_spending: Mapped[bool]
    counterparty: Mapped[LocalizedText]
    # The account, phone or masked card number that is shown beside the counterparty.
    account_number: Mapped[str | None]
    holder_name: Mapped[str | None]
    amount: Mapped[Decimal]
    fee: Mapped[Decimal]
    cashback: Mapped[Decimal]
    # At most one pending or successful transaction has a given key, across all accounts.
    exclusion_key: Mapped[str | None]

    @property
    def total(self) -> Decimal:
        return self.amount + self.fee

    @property
    def currency(self) -> str:
        return CURRENCY


class Quote(OperationTerms, Model):
    __tablename__ = "quotes"

    id: Mapped[UuidPrimaryKey]
    requires_otp: Mapped[bool]
    requires_pin: Mapped[bool]
    # How much the source lacked, and when an equal payment was last made, at quote time.
    shortfall: Mapped[Decimal]
    duplicate_paid_at: Mapped[datetime | None]
    is_void: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Transaction(OperationTerms, Model):
    __tablename__ = "transactions"
    __table_args__ = (
        UniqueConstraint("account_id", "idempotency_key"),
        Index(
            "ix_transactions_history",
            *("account_id", "created_at", "id"),
            postgresql_include=["search_text", "amount", "fee"],
        ),
        Index(None, "account_id", "category", "created_at", "id"),
        Index(
            "ix_transactions_spending",
            "account_id",
            "created_at",
            postgresql_include=["category", "amount", "fee"],
            postgresql_where=text("status = 'success' AND is_spending"),
        ),
        Index(
            "ix_transactions_unsettled",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
        Index(
            "uq_transactions_exclusion_key",
            "exclusion_key",
            unique=True,
            postgresql_where=text("exclusion_key IS NOT NULL AND status IN ('pending', 'success')"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    serial_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # Both are None for money that another account sent.
    quote_id: Mapped[uuid.UUID | None] = mapped_column(unique=True)
    idempotency_key: Mapped[str | None]
    template_id: Mapped[uuid.UUID | None]
    status: Mapped[TransactionStatus]
    # Both are None once the transaction is settled. A reversed one has them until it is refunded.
    step: Mapped[Step | None]
    next_attempt_at: Mapped[datetime | None]
    failure_code: Mapped[str | None]
    # The part of a reversed transaction's cashback that its refund pays back.
    withheld_cashback: Mapped[Decimal] = mapped_column(default=ZERO, server_default="0")
    wallet_balance_after: Mapped[Decimal | None]
    search_text: Mapped[str] = mapped_column(
        Computed(SEARCH_TEXT_SQL, persisted=True), deferred=True
    )
    created_at: Mapped[CreationTime]

    @property
    def receipt_no(self) -> str | None:
        if self.status not in (TransactionStatus.SUCCESS, TransactionStatus.REVERSED):
            return None
        digits = f"{self.serial_number:08d}"
        return f"{self.created_at.astimezone(TIME_ZONE):%y%m}-{digits[:-4]}-{digits[-4:]}"

    @property
    def refund_amount(self) -> Decimal:
        return self.total - self.withheld_cashback

    def build_reference(self, step: Step) -> str:
        """Return the reference of `step`'s gateway call."""
        return f"{self.id}:{step}"

    @property
    def provider_id(self) -> str | None:
        return self.destination.get("provider_id")
