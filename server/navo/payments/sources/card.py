from navo.cards.service import get_chargeable_card
from navo.gateways import cards as processor
from navo.ledger.models import LedgerAccount
from navo.payments.contracts import (
    QuoteRequest,
    SourceGateway,
    SourceTerms,
    SourceType,
    require_field,
)
from navo.payments.models import Step, Transaction
from navo.payments.sources import wallet


def resolve_terms(request: QuoteRequest) -> SourceTerms:
    card = get_chargeable_card(request.account_id, require_field(request.source, "card_token"))
    card_name = f"{card.scheme} {card.masked_pan}"
    return SourceTerms({"type": "card", "card_token": card.token, "card_name": card_name}, None)


def charge_card(transaction: Transaction, reference: str) -> None:
    processor.charge_card(transaction.source["card_token"], transaction.total, reference)


def refund_card(transaction: Transaction, reference: str) -> None:
    charge_reference = transaction.build_reference(Step.DEBIT_SOURCE)
    processor.refund_charge(charge_reference, transaction.refund_amount, reference)


SOURCE = SourceType(
    ledger_account=LedgerAccount.CARD_PROCESSOR,
    destination_types=wallet.SOURCE.destination_types | {"wallet"},
    resolve_terms=resolve_terms,
    gateway=SourceGateway(debit=charge_card, refund=refund_card),
)
