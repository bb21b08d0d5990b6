"""A traffic fine, which is paid in full and at most once."""

from flask_babel import gettext

from navo.database import release_connection
from navo.errors import ApiError, NotFoundError
from navo.gateways.fines import fetch_fines, pay_fine
from navo.ledger.models import LedgerAccount
from navo.localization import render_in_all_languages
from navo.payments.contracts import (
    AlreadyPaidError,
    DestinationTerms,
    DestinationType,
    QuoteRequest,
    require_field,
)
from navo.payments.models import Category, Transaction, TransactionKind


def build_exclusion_key(decree_no: str) -> str:
    return f"fine:{decree_no}"


def resolve_terms(request: QuoteRequest) -> DestinationTerms:
    release_connection()
    fines = fetch_fines("decreeNo", require_field(request.destination, "decree_no"))
    if not fines:
        raise NotFoundError
    fine = fines[0]
    if fine.status == "paid":
        raise AlreadyPaidError
    if request.amount != fine.amount:
        raise ApiError(422, "amount_fixed", gettext("This amount can't be changed."))
    return DestinationTerms(
        destination={"type": "fine", "decree_no": fine.decree_no, "plate": fine.plate},
        kind=TransactionKind.FINE,
        category=Category.FINES,
        counterparty=render_in_all_languages(lambda: gettext("Traffic fine")),
        account_number=fine.decree_no,
        fee=fine.fee,
        min_amount=fine.amount,
        max_amount=fine.amount,
        exclusion_key=build_exclusion_key(fine.decree_no),
    )


def credit_fine(transaction: Transaction, reference: str) -> None:
    pay_fine(transaction.destination["decree_no"], transaction.amount, reference)


DESTINATION = DestinationType(
    ledger_account=LedgerAccount.BILLERS, resolve_terms=resolve_terms, credit=credit_fine
)
