"""An account at a provider."""

from navo.gateways import billers
from navo.ledger.models import LedgerAccount
from navo.money import calculate_cashback, calculate_fee
from navo.payments.contracts import DestinationTerms, DestinationType, QuoteRequest, require_field
from navo.payments.models import Category, Transaction, TransactionKind
from navo.providers.service import get_provider, look_up_account, normalize_field_values


def resolve_terms(request: QuoteRequest) -> DestinationTerms:
    provider = get_provider(require_field(request.destination, "provider_id"))
    field_values = normalize_field_values(
        provider, require_field(request.destination, "field_values")
    )
    return DestinationTerms(
        destination={"type": "provider", "provider_id": provider.id, "field_values": field_values},
        kind=TransactionKind.PAYMENT,
        category=Category(provider.category),
        counterparty=provider.name,
        account_number=field_values[provider.fields[0]["key"]],
        holder_name=look_up_account(provider, field_values).holder_name,
        fee=calculate_fee(request.amount, provider.fixed_fee, provider.fee_percent),
        cashback=calculate_cashback(request.amount, provider.cashback_percent),
        min_amount=provider.min_amount,
        max_amount=provider.max_amount,
    )


def credit_provider(transaction: Transaction, reference: str) -> None:
    destination = transaction.destination
    billers.pay_provider(
        destination["provider_id"], destination["field_values"], transaction.amount, reference
    )


DESTINATION = DestinationType(
    ledger_account=LedgerAccount.BILLERS, resolve_terms=resolve_terms, credit=credit_provider
)
