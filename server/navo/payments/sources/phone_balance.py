from flask_babel import gettext

from navo.errors import ApiError
from navo.gateways import billing
from navo.ledger.models import LedgerAccount
from navo.lines.service import get_primary_line
from navo.lines.snapshots import expire_snapshots, refresh_snapshot
from navo.money import ZERO
from navo.payments.contracts import QuoteRequest, SourceGateway, SourceTerms, SourceType
from navo.payments.models import Transaction


def resolve_terms(request: QuoteRequest) -> SourceTerms:
    line = get_primary_line(request.account_id)
    if request.source.get("msisdn", line.msisdn) != line.msisdn:
        message = gettext("Money can be moved only from your primary line.")
        raise ApiError(422, "line_not_primary", message)
    subscriber = refresh_snapshot(line)
    source = {"type": "phone_balance", "msisdn": line.msisdn, "subscriber_id": subscriber.id}
    return SourceTerms(source, max(subscriber.balance, ZERO))


def debit_phone_balance(transaction: Transaction, reference: str) -> None:
    billing.debit_balance(transaction.source["subscriber_id"], transaction.total, reference)
    expire_snapshots(transaction.source["subscriber_id"])


def refund_phone_balance(transaction: Transaction, reference: str) -> None:
    billing.credit_balance(transaction.source["subscriber_id"], transaction.total, reference)
    expire_snapshots(transaction.source["subscriber_id"])


SOURCE = SourceType(
    ledger_account=LedgerAccount.BILLING,
    destination_types=frozenset({"wallet"}),
    resolve_terms=resolve_terms,
    gateway=SourceGateway(debit=debit_phone_balance, refund=refund_phone_balance),
)
