from datetime import UTC

from marshmallow import fields, validate

from navo.schemas import AmountField, ApiSchema, MsisdnField

VOLUME_DESCRIPTION = {"description": "Seconds of a call, a count of SMS, or kilobytes of data."}


class UsageQuerySchema(ApiSchema):
    msisdn = MsisdnField(metadata={"description": "Defaults to the primary line."})
    start = fields.AwareDateTime(
        data_key="from", default_timezone=UTC, metadata={"description": "Defaults to 72 h ago."}
    )
    end = fields.AwareDateTime(
        data_key="to", default_timezone=UTC, metadata={"description": "Defaults to now."}
    )


class UsageRecordSchema(ApiSchema):
    id = fields.String(required=True)
    msisdn = fields.String(required=True)
    at = fields.DateTime(required=True)
    type = fields.String(required=True, validate=validate.OneOf(["call", "sms", "data"]))
    direction = fields.String(required=True, validate=validate.OneOf(["in", "out"]))
    destination = fields.String(required=True)
    volume = fields.Integer(required=True, metadata=VOLUME_DESCRIPTION)
    charge = AmountField(required=True)


class UsageTotalsSchema(ApiSchema):
    call_seconds = fields.Integer(required=True)
    sms_count = fields.Integer(required=True)
    data_kilobytes = fields.Integer(required=True)
    charge = AmountField(required=True)


class UsageSchema(ApiSchema):
    msisdn = fields.String(required=True)
    start = fields.DateTime(required=True, data_key="from")
    end = fields.DateTime(required=True, data_key="to")
    totals = fields.Nested(UsageTotalsSchema, required=True)
    items = fields.List(fields.Nested(UsageRecordSchema), required=True)


class PackageForecastSchema(ApiSchema):
    type = fields.String(required=True, validate=validate.OneOf(["data", "voice", "sms"]))
    daily_usage = fields.Float(required=True, metadata={"description": "In the package's unit."})
    runs_out_at = fields.DateTime(
        required=True, allow_none=True, metadata={"description": "Null if it lasts until expiry."}
    )


class ForecastSchema(ApiSchema):
    items = fields.List(fields.Nested(PackageForecastSchema), required=True)
