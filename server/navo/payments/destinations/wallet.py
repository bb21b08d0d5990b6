"""The paying account's own wallet."""

from flask_babel import gettext

from navo.ledger.models import LedgerAccount
from navo.localization import render_in_all_languages
from navo.money import DEFAULT_MIN_AMOUNT, MINOR_UNIT
from navo.payments.contracts import DestinationTerms, DestinationType, QuoteRequest
from navo.payments.models import Category, Direction, TransactionKind


def describe_source(source_type: str) -> str:
    descriptions: dict[str, str] = {
        "phone_balance": gettext("From phone balance"),
        "cashback": gettext("From cashback"),
        "card": gettext("From card"),
    }
    return descriptions[source_type]


def resolve_terms(request: QuoteRequest) -> DestinationTerms:
    is_cashback = request.source["type"] == "cashback"
    return DestinationTerms(
        destination={"type": "wallet", "wallet_id": str(request.account_id)},
        kind=TransactionKind.CASHBACK if is_cashback else TransactionKind.TOPUP_IN,
        category=Category.TRANSFERS,
        counterparty=render_in_all_languages(lambda: describe_source(request.source["type"])),
        direction=Direction.IN,
        is_spending=False,
        min_amount=MINOR_UNIT if is_cashback else DEFAULT_MIN_AMOUNT,
    )


DESTINATION = DestinationType(ledger_account=LedgerAccount.WALLET, resolve_terms=resolve_terms)
