from marshmallow import fields

from navo.lines.schemas import PackageSchema
from navo.schemas import AmountField, ApiSchema, MsisdnField


class RestrictionSchema(ApiSchema):
    restricted_until = fields.DateTime(required=True, allow_none=True)
    has_pin = fields.Boolean(required=True)
    msisdn = fields.String(required=True)
    packages = fields.List(fields.Nested(PackageSchema), required=True)


class ClosureStatusSchema(ApiSchema):
    balance = AmountField(required=True)
    cashback_balance = AmountField(required=True)
    has_pending_transactions = fields.Boolean(required=True)


class SessionRevocationRequestSchema(ApiSchema):
    msisdn = MsisdnField(required=True)


class SessionRevocationSchema(ApiSchema):
    account_id = fields.UUID(required=True)
