from marshmallow import fields

from navo.ledger.schemas import WalletSchema
from navo.lines.schemas import LineSchema, PackageSchema
from navo.points.schemas import PointsSchema
from navo.schedules.schemas import ScheduleSchema
from navo.schemas import ApiSchema, MsisdnField


class HomeQuerySchema(ApiSchema):
    msisdn = MsisdnField(metadata={"description": "Defaults to the primary line."})


class HomeSchema(ApiSchema):
    line = fields.Nested(LineSchema, required=True)
    packages = fields.List(fields.Nested(PackageSchema), required=True)
    wallet = fields.Nested(WalletSchema, required=True)
    points = fields.Nested(PointsSchema, required=True)
    upcoming_schedules = fields.List(fields.Nested(ScheduleSchema), required=True)
    unread_message_count = fields.Integer(required=True)
    unread_notification_count = fields.Integer(required=True)
    missed_call_count = fields.Integer(required=True)
