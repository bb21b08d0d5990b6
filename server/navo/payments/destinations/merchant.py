"""The merchant of a QR code. Every term comes from the code and the aggregator's registry."""

from flask_babel import gettext

from navo.errors import ApiError
from navo.gateways.merchants import pay_merchant
from navo.ledger.models import LedgerAccount
from navo.market import LANGUAGES
from navo.merchants.service import look_up_bill
from navo.money import ZERO, calculate_cashback, calculate_fee
from navo.payments.contracts import DestinationTerms, DestinationType, QuoteRequest, require_field
from navo.payments.models import Category, Transaction, TransactionKind


def resolve_terms(request: QuoteRequest) -> DestinationTerms:
    payload = require_field(request.destination, "payload")
    bill = look_up_bill(payload)
    merchant, code = bill.merchant, bill.code
    if bill.is_amount_fixed and request.amount != bill.amount:
        raise ApiError(422, "amount_fixed", gettext("This amount can't be changed."))
    if code.is_tip_requested:
        surcharge = request.destination.get("tip", ZERO)
    else:
        surcharge = calculate_fee(request.amount, code.fixed_surcharge, code.surcharge_percent)
    return DestinationTerms(
        destination={
            "type": "merchant",
            "merchant_id": merchant.id,
            "payload": payload,
            "is_static": code.is_static,
            "surcharge": str(surcharge),
        },
        kind=TransactionKind.QR,
        category=Category.SHOPPING,
        counterparty=dict.fromkeys(LANGUAGES, merchant.name),
        surcharge=surcharge,
        fee=calculate_fee(request.amount, ZERO, merchant.fee_percent),
        cashback=calculate_cashback(request.amount, merchant.cashback_percent),
        exclusion_key=None if code.is_static else f"qr:{code.digest}",
        requires_otp=True,
    )


def credit_merchant(transaction: Transaction, reference: str) -> None:
    destination = transaction.destination
    pay_merchant(destination["merchant_id"], destination["payload"], transaction.amount, reference)


DESTINATION = DestinationType(
    ledger_account=LedgerAccount.BILLERS, resolve_terms=resolve_terms, credit=credit_merchant
)
