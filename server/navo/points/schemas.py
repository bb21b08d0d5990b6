from marshmallow import fields, validate

from navo.pagination import PageQuerySchema, PageSchema
from navo.points.models import EntryKind, ExchangeStatus
from navo.schemas import ApiSchema, LocalizedTextField, TextField

POINTS_RANGE = validate.Range(1, 1_000_000)


class PointsSchema(ApiSchema):
    balance = fields.Integer(required=True)
    earned_this_month = fields.Integer(required=True)


class RewardSchema(ApiSchema):
    id = fields.String(required=True)
    name = LocalizedTextField(required=True)
    type = fields.String(required=True, validate=validate.OneOf(["data", "voice", "sms"]))
    cost_points = fields.Integer(required=True)
    validity_days = fields.Integer(required=True)
    available = fields.Boolean(required=True)


class RewardListSchema(ApiSchema):
    items = fields.List(fields.Nested(RewardSchema), required=True)


class PointsEntryQuerySchema(PageQuerySchema):
    kind = fields.String(validate=validate.OneOf(["earned", "spent"]))


class PointsEntrySchema(ApiSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(EntryKind, by_value=fields.String, required=True)
    delta = fields.Integer(required=True)
    reason = LocalizedTextField(required=True)
    is_pending = fields.Boolean(required=True)
    created_at = fields.DateTime(required=True)


class PointsEntryPageSchema(PageSchema):
    items = fields.List(fields.Nested(PointsEntrySchema), required=True)


class ExchangeHeaderSchema(ApiSchema):
    idempotency_key = TextField(100, required=True, data_key="Idempotency-Key")


class ExchangeRequestSchema(ApiSchema):
    reward_id = TextField(64, required=True)
    cost_points = fields.Integer(required=True, strict=True, validate=POINTS_RANGE)


class PointsExchangeSchema(ApiSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(ExchangeStatus, by_value=fields.String, required=True)


class PointsReasonSchema(ApiSchema):
    en = TextField(200, required=True)
    ru = TextField(200)
    tg = TextField(200)


class PointsCreditSchema(ApiSchema):
    event_id = TextField(100, required=True)
    subscriber_id = TextField(100, required=True)
    points = fields.Integer(required=True, strict=True, validate=POINTS_RANGE)
    reason = fields.Nested(PointsReasonSchema, required=True)


class PointsCreditResultSchema(ApiSchema):
    balance = fields.Integer(required=True)
    is_duplicate = fields.Boolean(required=True)
