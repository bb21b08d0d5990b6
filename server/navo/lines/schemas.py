from marshmallow import fields, validate

from navo.schemas import AmountField, ApiSchema


class TariffFeeSchema(ApiSchema):
    amount = AmountField(required=True)
    due_on = fields.Date(required=True)


class PackageSchema(ApiSchema):
    id = fields.String(required=True)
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
    items = fields.List(
        fields.Nested(PackageSchema), required=True, attribute="subscriber.packages"
    )
    updated_at = fields.DateTime(required=True, attribute="line.snapshot_at")
    is_stale = fields.Boolean(required=True)
