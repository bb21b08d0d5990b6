from marshmallow import fields

from navo.schemas import AmountField, ApiSchema, TextField

# The capacity of the largest QR code, so that any scanned text gets a specific answer.
MAX_PAYLOAD_LENGTH = 7089


class MerchantLookupRequestSchema(ApiSchema):
    payload = TextField(MAX_PAYLOAD_LENGTH, required=True)


class MerchantSchema(ApiSchema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    address = fields.String(required=True)


class MerchantBillSchema(ApiSchema):
    merchant = fields.Nested(MerchantSchema, required=True)
    amount = AmountField(required=True, allow_none=True)
    is_amount_fixed = fields.Boolean(required=True)
    is_tip_requested = fields.Boolean(required=True, attribute="code.is_tip_requested")
