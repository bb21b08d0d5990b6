from marshmallow import fields, validate

from navo.schemas import AmountField, ApiSchema, MsisdnField, SixDigitCodeField, TextField

MAX_LABEL_LENGTH = 30


class TariffFeeSchema(ApiSchema):
    amount = AmountField(required=True)
    due_on = fields.Date(required=True)


class PackageSchema(ApiSchema):
    id = fields.String(required=True)
    msisdn = fields.String(required=True)
    type = fields.String(required=True, validate=validate.OneOf(["data", "voice", "sms"]))
    total = fields.Integer(required=True, allow_none=True)
    remaining = fields.Integer(required=True, allow_none=True)
    unit = fields.String(required=True)
    expires_at = fields.DateTime(required=True)


class LineSchema(ApiSchema):
    """Dumps a LineState."""

    msisdn = fields.String(required=True, attribute="line.msisdn")
    account_id = fields.UUID(required=True, attribute="line.account_id")
    label = fields.String(required=True, allow_none=True, attribute="line.label")
    is_primary = fields.Boolean(required=True, attribute="line.is_primary")
    tariff_name = fields.String(required=True, attribute="subscriber.tariff_name")
    phone_balance = AmountField(required=True, attribute="subscriber.balance")
    next_fee = fields.Nested(
        TariffFeeSchema, required=True, allow_none=True, attribute="subscriber.next_fee"
    )
    updated_at = fields.DateTime(required=True, attribute="line.snapshot_at")
    is_stale = fields.Boolean(required=True)


class PackageListSchema(ApiSchema):
    """Dumps a LineState."""

    msisdn = fields.String(required=True, attribute="line.msisdn")
    items = fields.List(fields.Nested(PackageSchema), required=True, attribute="packages")
    updated_at = fields.DateTime(required=True, attribute="line.snapshot_at")
    is_stale = fields.Boolean(required=True)


class LineListSchema(ApiSchema):
    items = fields.List(fields.Nested(LineSchema), required=True)
    max_count = fields.Integer(required=True)


class LinkOtpRequestSchema(ApiSchema):
    msisdn = MsisdnField(required=True)


class LinkRequestSchema(LinkOtpRequestSchema):
    otp = SixDigitCodeField(required=True)
    label = TextField(MAX_LABEL_LENGTH, min_length=0)


class LineLabelSchema(ApiSchema):
    label = TextField(MAX_LABEL_LENGTH, min_length=0, required=True)


class LineGrantSchema(ApiSchema):
    id = fields.UUID(required=True)
    msisdn = fields.String(required=True)
    name = fields.String(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class LineGrantListSchema(ApiSchema):
    items = fields.List(fields.Nested(LineGrantSchema), required=True)


class AccountRecoveryRequestSchema(ApiSchema):
    previous_subscriber_id = TextField(100, required=True)
    msisdn = MsisdnField(required=True)


class AccountRecoverySchema(ApiSchema):
    account_id = fields.UUID(required=True)
