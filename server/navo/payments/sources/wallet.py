from navo.ledger.models import LedgerAccount
from navo.ledger.service import get_wallet
from navo.payments.contracts import QuoteRequest, SourceTerms, SourceType


def resolve_terms(request: QuoteRequest) -> SourceTerms:
    return SourceTerms({"type": "wallet"}, get_wallet(request.account_id).balance)


SOURCE = SourceType(
    ledger_account=LedgerAccount.WALLET,
    destination_types=frozenset(
        {"provider", "merchant", "fine", "card", "recipient_wallet", "phone_balance"}
    ),
    resolve_terms=resolve_terms,
)
