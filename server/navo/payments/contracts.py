"""What a module in sources/ or destinations/ provides to the pipeline."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Any

from flask_babel import gettext

from navo.database import JsonObject, LocalizedText
from navo.errors import ApiError, InvalidRequestError
from navo.ledger.models import LedgerAccount
from navo.money import DEFAULT_MAX_AMOUNT, DEFAULT_MIN_AMOUNT, ZERO
from navo.payments.models import Category, Direction, Transaction, TransactionKind
from navo.schemas import convert_to_camel_case

# Moves money in an external system under the given reference, or raises a GatewayError.
GatewayCall = Callable[[Transaction, str], None]

TRANSFER_QUOTE_LIFETIME = timedelta(seconds=60)


class AlreadyPaidError(ApiError):
    def __init__(self) -> None:
        message = gettext("This is already paid, or its payment is in progress.")
        super().__init__(409, "already_paid", message)


@dataclass(frozen=True)
class QuoteRequest:
    account_id: uuid.UUID
    source: JsonObject
    destination: JsonObject
    amount: Decimal


@dataclass(frozen=True)
class SourceTerms:
    source: JsonObject
    # None when only the external system knows the balance.
    available_amount: Decimal | None


@dataclass(frozen=True)
class DestinationTerms:
    destination: JsonObject
    kind: TransactionKind
    category: Category
    counterparty: LocalizedText
    account_number: str | None = None
    holder_name: str | None = None
    direction: Direction = Direction.OUT
    is_spending: bool = True
    # Added to the requested amount and delivered with it, such as a tip.
    surcharge: Decimal = ZERO
    fee: Decimal = ZERO
    cashback: Decimal = ZERO
    min_amount: Decimal = DEFAULT_MIN_AMOUNT
    max_amount: Decimal = DEFAULT_MAX_AMOUNT
    exclusion_key: str | None = None
    requires_otp: bool = False
    requires_pin: bool = False
    quote_lifetime: timedelta = timedelta(minutes=5)


@dataclass(frozen=True)
class SourceGateway:
    debit: GatewayCall
    refund: GatewayCall


@dataclass(frozen=True)
class SourceType:
    ledger_account: LedgerAccount
    destination_types: frozenset[str]
    resolve_terms: Callable[[QuoteRequest], SourceTerms]
    # None for a balance in the ledger.
    gateway: SourceGateway | None = None


@dataclass(frozen=True)
class DestinationType:
    ledger_account: LedgerAccount
    resolve_terms: Callable[[QuoteRequest], DestinationTerms]
    # None for a balance in the ledger, whose wallet is `destination["wallet_id"]`.
    credit: GatewayCall | None = None
    # Runs inside the database transaction that marks the transaction successful, and returns
    # the transaction that it added to the receiving account.
    record_success: Callable[[Transaction], Transaction] | None = None


def require_field(endpoint: JsonObject, name: str) -> Any:
    """Return a field that the type of a source or destination requires."""
    if name not in endpoint:
        reason = f"required when type is {endpoint['type']}"
        raise InvalidRequestError({convert_to_camel_case(name): [reason]})
    return endpoint[name]
