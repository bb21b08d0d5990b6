from navo.ledger.models import LedgerAccount
from navo.ledger.service import get_wallet
from navo.payments.contracts import QuoteRequest, SourceTerms, SourceType


def resolve_terms(request: QuoteRequest) -> SourceTerms:
    return SourceTerms({"type": "cashback"}, get_wallet(request.account_id).cashback_balance)


SOURCE = SourceType(
    ledger_account=LedgerAccount.CASHBACK,
    destination_types=frozenset({"wallet"}),
    resolve_terms=resolve_terms,
)
