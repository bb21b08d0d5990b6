"""The phone balance of any of the operator's numbers."""

from flask_babel import gettext

from navo.gateways import billing
from navo.ledger.models import LedgerAccount
from navo.ledger.service import get_wallet
from navo.lines.holders import require_holder
from navo.lines.service import get_primary_line
from navo.lines.snapshots import expire_snapshots
from navo.localization import render_in_all_languages
from navo.money import DEFAULT_MIN_AMOUNT, MINOR_UNIT
from navo.payments.contracts import DestinationTerms, DestinationType, QuoteRequest, require_field
from navo.payments.models import Category, Transaction, TransactionKind


def resolve_terms(request: QuoteRequest) -> DestinationTerms:
    msisdn = require_field(request.destination, "msisdn")
    subscriber = require_holder(msisdn)
    is_own_line = msisdn == get_primary_line(request.account_id).msisdn
    # Any remainder can leave the wallet this way, so that the account can be closed.
    is_remainder = is_own_line and request.amount == get_wallet(request.account_id).balance
    return DestinationTerms(
        destination={"type": "phone_balance", "msisdn": msisdn, "subscriber_id": subscriber.id},
        kind=TransactionKind.TOPUP_OUT,
        category=Category.MOBILE,
        counterparty=render_in_all_languages(lambda: gettext("Phone top-up")),
        account_number=msisdn,
        is_spending=not is_own_line,
        min_amount=MINOR_UNIT if is_remainder else DEFAULT_MIN_AMOUNT,
    )


def credit_phone_balance(transaction: Transaction, reference: str) -> None:
    billing.credit_balance(transaction.destination["subscriber_id"], transaction.amount, reference)
    expire_snapshots(transaction.destination["subscriber_id"])


DESTINATION = DestinationType(
    ledger_account=LedgerAccount.BILLING, resolve_terms=resolve_terms, credit=credit_phone_balance
)
