from marshmallow import fields, validate

from navo.payments.destinations import DESTINATION_TYPES
from navo.payments.failures import describe_failure
from navo.payments.models import (
    Category,
    Direction,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from navo.payments.sources import SOURCE_TYPES
from navo.providers.schemas import create_field_values_field
from navo.schemas import (
    AmountField,
    ApiSchema,
    LocalizedTextField,
    MsisdnField,
    SixDigitCodeField,
    TextField,
)


class SourceSchema(ApiSchema):
    type = fields.String(required=True, validate=validate.OneOf(list(SOURCE_TYPES)))
    msisdn = MsisdnField()


class DestinationSchema(ApiSchema):
    type = fields.String(required=True, validate=validate.OneOf(list(DESTINATION_TYPES)))
    provider_id = TextField(64)
    field_values = create_field_values_field()
    msisdn = MsisdnField()


class QuoteRequestSchema(ApiSchema):
    source = fields.Nested(SourceSchema, required=True)
    destination = fields.Nested(DestinationSchema, required=True)
    amount = AmountField(required=True)


class OperationTermsSchema(ApiSchema):
    id = fields.UUID(required=True)
    source = fields.Nested(SourceSchema, required=True)
    destination = fields.Nested(DestinationSchema, required=True)
    kind = fields.Enum(TransactionKind, by_value=True, required=True)
    category = fields.Enum(Category, by_value=True, required=True)
    direction = fields.Enum(Direction, by_value=True, required=True)
    counterparty = LocalizedTextField(required=True)
    account_number = fields.String(required=True, allow_none=True)
    holder_name = fields.String(required=True, allow_none=True)
    amount = AmountField(required=True)
    fee = AmountField(required=True)
    total = AmountField(required=True)
    cashback = AmountField(required=True)
    currency = fields.String(required=True)


class QuoteSchema(OperationTermsSchema):
    expires_at = fields.DateTime(required=True)
    requires_otp = fields.Boolean(required=True)
    requires_pin = fields.Boolean(required=True)
    shortfall = AmountField(required=True)
    duplicate_paid_at = fields.DateTime(required=True, allow_none=True)


class TransactionSchema(OperationTermsSchema):
    wallet_id = fields.UUID(required=True, attribute="account_id")
    provider_id = fields.String(required=True, allow_none=True)
    template_id = fields.UUID(required=True, allow_none=True)
    status = fields.Enum(TransactionStatus, by_value=True, required=True)
    failure_reason = fields.Method(
        "get_failure_reason", required=True, allow_none=True, metadata={"type": "string"}
    )
    receipt_no = fields.String(required=True, allow_none=True)
    wallet_balance_after = AmountField(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)

    def get_failure_reason(self, transaction: Transaction) -> str | None:
        if transaction.status != TransactionStatus.FAILED or transaction.failure_code is None:
            return None
        return describe_failure(transaction.failure_code)


class TransactionEventSchema(ApiSchema):
    """Payload of the socket event `transaction:updated`."""

    id = fields.UUID(required=True)
    status = fields.Enum(TransactionStatus, by_value=True, required=True)


class IdempotencyHeaderSchema(ApiSchema):
    idempotency_key = TextField(100, required=True, data_key="Idempotency-Key")


class PaymentRequestSchema(ApiSchema):
    quote_id = fields.UUID(required=True)
    otp = SixDigitCodeField()


class QuoteCancellationSchema(ApiSchema):
    transaction = fields.Nested(TransactionSchema, required=True, allow_none=True)
