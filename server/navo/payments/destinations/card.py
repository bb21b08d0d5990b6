"""A bank card, domestic or foreign."""

from decimal import Decimal

from flask_babel import gettext

from navo.cards.models import Card
from navo.cards.service import get_card
from navo.database import JsonObject, release_connection
from navo.errors import ApiError
from navo.gateways import cards as processor
from navo.gateways.client import GatewayRefusedError
from navo.ledger.models import LedgerAccount
from navo.localization import render_in_all_languages
from navo.money import ZERO, calculate_fee, convert_amount
from navo.payments.contracts import (
    TRANSFER_QUOTE_LIFETIME,
    DestinationTerms,
    DestinationType,
    QuoteRequest,
    require_field,
)
from navo.payments.models import Category, Transaction, TransactionKind

DOMESTIC_FEE_PERCENT = Decimal("1")
FOREIGN_FEE_PERCENT = Decimal("1.5")


def build_conversion(card: Card, amount: Decimal) -> JsonObject:
    release_connection()
    try:
        exchange_rate = processor.fetch_exchange_rate(card.currency)
    except GatewayRefusedError:
        message = gettext(
            "There's no exchange rate for %(currency)s right now. Try again later.",
            currency=card.currency,
        )
        raise ApiError(422, "rate_unavailable", message) from None
    return {
        "rate_id": exchange_rate.id,
        "rate": f"{exchange_rate.rate:f}",
        "currency": card.currency,
        "country": card.issuer_country,
        "country_name": card.country_name,
        "amount": str(convert_amount(amount, exchange_rate.rate, card.currency)),
    }


def resolve_terms(request: QuoteRequest) -> DestinationTerms:
    card = get_card(request.account_id, require_field(request.destination, "card_token"))
    if request.source["type"] == "card":
        source_card = get_card(request.account_id, request.source["card_token"])
        if source_card.fingerprint == card.fingerprint:
            message = gettext("This is the card that you're paying from. Choose another one.")
            raise ApiError(422, "self_transfer", message)
    destination: JsonObject = {
        "type": "card",
        "card_token": card.token,
        "card_name": f"{card.scheme} {card.masked_pan}",
        "fingerprint": card.fingerprint,
    }
    if card.is_foreign:
        destination["conversion"] = build_conversion(card, request.amount)
    fee_percent = FOREIGN_FEE_PERCENT if card.is_foreign else DOMESTIC_FEE_PERCENT
    return DestinationTerms(
        destination=destination,
        kind=TransactionKind.FOREIGN_TRANSFER if card.is_foreign else TransactionKind.CARD_TRANSFER,
        category=Category.TRANSFERS,
        counterparty=render_in_all_languages(
            lambda: gettext("Card %(number)s", number=card.masked_pan)
        ),
        fee=calculate_fee(request.amount, ZERO, fee_percent),
        requires_pin=True,
        quote_lifetime=TRANSFER_QUOTE_LIFETIME,
    )


def credit_card(transaction: Transaction, reference: str) -> None:
    destination = transaction.destination
    rate_id = destination.get("conversion", {}).get("rate_id")
    processor.pay_out(destination["card_token"], transaction.amount, rate_id, reference)


DESTINATION = DestinationType(
    ledger_account=LedgerAccount.CARD_PROCESSOR, resolve_terms=resolve_terms, credit=credit_card
)
