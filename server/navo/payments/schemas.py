from marshmallow import fields, validate

from navo.merchants.schemas import MAX_PAYLOAD_LENGTH
from navo.payments.destinations import DESTINATION_TYPES
from navo.payments.failures import describe_failure
from navo.payments.models import (
    Category,
    Direction,
    Step,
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

MAX_TOKEN_LENGTH = 200


class SourceSchema(ApiSchema):
    type = fields.String(required=True, validate=validate.OneOf(list(SOURCE_TYPES)))
    msisdn = MsisdnField()
    card_token = TextField(MAX_TOKEN_LENGTH)
    card_name = fields.String(dump_only=True)


class ConversionSchema(ApiSchema):
    """What a foreign card receives. `amount` has as many decimals as `currency`."""

    country = fields.String(required=True)
    country_name = LocalizedTextField(required=True)
    currency = fields.String(required=True)
    rate = fields.String(required=True)
    amount = fields.String(required=True)


class DestinationSchema(ApiSchema):
    type = fields.String(required=True, validate=validate.OneOf(list(DESTINATION_TYPES)))
    provider_id = TextField(64)
    field_values = create_field_values_field()
    msisdn = MsisdnField()
    card_token = TextField(MAX_TOKEN_LENGTH)
    card_name = fields.String(dump_only=True)
    conversion = fields.Nested(ConversionSchema, dump_only=True)
    decree_no = TextField(64)
    plate = fields.String(dump_only=True)
    payload = TextField(MAX_PAYLOAD_LENGTH)
    tip = AmountField()
    is_static = fields.Boolean(dump_only=True)
    surcharge = AmountField(
        dump_only=True, metadata={"description": "The tip or service charge within `amount`."}
    )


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
    withheld_cashback = AmountField(required=True)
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
    pin = SixDigitCodeField()


class TransferRequestSchema(ApiSchema):
    quote_id = fields.UUID(required=True)
    card_token = TextField(MAX_TOKEN_LENGTH)
    pin = SixDigitCodeField()


class RecipientLookupRequestSchema(ApiSchema):
    msisdn = MsisdnField(required=True)


class RecipientSchema(ApiSchema):
    msisdn = fields.String(required=True)
    name = fields.String(required=True, allow_none=True)


class RecentRecipientSchema(ApiSchema):
    id = fields.UUID(required=True)
    counterparty = LocalizedTextField(required=True)
    destination = fields.Nested(DestinationSchema, required=True)


class RefundRequestSchema(ApiSchema):
    reference = fields.String(
        required=True,
        validate=validate.Regexp(r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}:credit_destination$"),
    )


class QuoteCancellationSchema(ApiSchema):
    transaction = fields.Nested(TransactionSchema, required=True, allow_none=True)


class RefundSchema(ApiSchema):
    transaction_id = fields.UUID(required=True, attribute="id")
    status = fields.Enum(TransactionStatus, by_value=True, required=True)


class UnsettledTransactionSchema(ApiSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(TransactionStatus, by_value=True, required=True)
    step = fields.String(required=True, allow_none=True)
    kind = fields.Enum(TransactionKind, by_value=True, required=True)
    total = AmountField(required=True)
    created_at = fields.DateTime(required=True)


class ResolutionRequestSchema(ApiSchema):
    step = fields.Enum(Step, by_value=True, required=True)
    was_applied = fields.Boolean(required=True, truthy={True}, falsy={False})
