import uuid
from decimal import Decimal

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.database import JsonObject
from navo.extensions import limiter
from navo.fines.schemas import FineSearchSchema, VehicleSchema
from navo.fines.service import normalize_number
from navo.otp.models import OtpChallenge
from navo.otp.schemas import OtpChallengeSchema
from navo.payments import quotes, submission
from navo.payments.authorization import authorize_quote, send_payment_otp
from navo.payments.contracts import QuoteRequest
from navo.payments.models import Quote, Transaction
from navo.payments.payable_fines import list_payable_fines
from navo.payments.schemas import (
    IdempotencyHeaderSchema,
    PaymentRequestSchema,
    QuoteCancellationSchema,
    QuoteRequestSchema,
    QuoteSchema,
    TransactionSchema,
)
from navo.payments.transfer_routes import recipient_lookup_limit

blueprint = create_user_blueprint("payments")


@blueprint.post("/quotes")
@limiter.limit("300/minute", key_func=get_account_key)
@recipient_lookup_limit
@blueprint.arguments(QuoteRequestSchema, as_kwargs=True)
@blueprint.response(200, QuoteSchema)
def create_quote(source: JsonObject, destination: JsonObject, amount: Decimal) -> Quote:
    return quotes.create_quote(QuoteRequest(get_current_account().id, source, destination, amount))


@blueprint.post("/quotes/<uuid:quote_id>/cancel")
@blueprint.response(200, QuoteCancellationSchema)
def cancel_quote(quote_id: uuid.UUID) -> JsonObject:
    """Return the quote's transaction, or void the quote and return null."""
    return {"transaction": quotes.cancel_quote(get_current_account().id, quote_id)}


@blueprint.post("/quotes/<uuid:quote_id>/otp")
@blueprint.response(200, OtpChallengeSchema)
def request_payment_otp(quote_id: uuid.UUID) -> OtpChallenge:
    """Send the one-time code that confirms this quote and no other."""
    quote = quotes.lock_quote(get_current_account().id, quote_id)
    return send_payment_otp(quotes.require_open_quote(quote))


@blueprint.post("/payments")
@blueprint.arguments(IdempotencyHeaderSchema, location="headers", as_kwargs=True)
@blueprint.arguments(PaymentRequestSchema, as_kwargs=True)
@blueprint.response(200, TransactionSchema)
def submit_payment(
    idempotency_key: str, quote_id: uuid.UUID, otp: str | None = None, pin: str | None = None
) -> Transaction:
    return submission.submit_quote(
        get_current_account().id,
        quote_id,
        idempotency_key,
        authorize_quote=lambda quote: authorize_quote(quote, otp, pin),
    )


@blueprint.get("/payments/<uuid:transaction_id>")
@blueprint.response(200, TransactionSchema)
def get_transaction(transaction_id: uuid.UUID) -> Transaction:
    return submission.get_transaction(get_current_account().id, transaction_id)


@blueprint.get("/fines")
@limiter.limit("30/minute", key_func=get_account_key)
@blueprint.arguments(VehicleSchema, location="query", as_kwargs=True)
@blueprint.response(200, FineSearchSchema)
def search_fines(number: str) -> JsonObject:
    number = normalize_number(number)
    return {"number": number, "fines": list_payable_fines(number)}
