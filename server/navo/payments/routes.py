import uuid
from decimal import Decimal

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.database import JsonObject
from navo.extensions import limiter
from navo.payments import quotes, submission
from navo.payments.authorization import authorize_quote
from navo.payments.contracts import QuoteRequest
from navo.payments.models import Quote, Transaction
from navo.payments.schemas import (
    IdempotencyHeaderSchema,
    PaymentRequestSchema,
    QuoteCancellationSchema,
    QuoteRequestSchema,
    QuoteSchema,
    TransactionSchema,
)

blueprint = create_user_blueprint("payments")


@blueprint.post("/quotes")
@limiter.limit("300/minute", key_func=get_account_key)
@blueprint.arguments(QuoteRequestSchema, as_kwargs=True)
@blueprint.response(200, QuoteSchema)
def create_quote(source: JsonObject, destination: JsonObject, amount: Decimal) -> Quote:
    return quotes.create_quote(QuoteRequest(get_current_account().id, source, destination, amount))


@blueprint.post("/quotes/<uuid:quote_id>/cancel")
@blueprint.response(200, QuoteCancellationSchema)
def cancel_quote(quote_id: uuid.UUID) -> JsonObject:
    """Return the quote's transaction, or void the quote and return null."""
    return {"transaction": quotes.cancel_quote(get_current_account().id, quote_id)}


@blueprint.post("/payments")
@blueprint.arguments(IdempotencyHeaderSchema, location="headers", as_kwargs=True)
@blueprint.arguments(PaymentRequestSchema, as_kwargs=True)
@blueprint.response(200, TransactionSchema)
def submit_payment(
    idempotency_key: str, quote_id: uuid.UUID, otp: str | None = None
) -> Transaction:
    return submission.submit_quote(
        get_current_account().id,
        quote_id,
        idempotency_key,
        authorize_quote=lambda quote: authorize_quote(quote, otp),
    )


@blueprint.get("/payments/<uuid:transaction_id>")
@blueprint.response(200, TransactionSchema)
def get_transaction(transaction_id: uuid.UUID) -> Transaction:
    return submission.get_transaction(get_current_account().id, transaction_id)
