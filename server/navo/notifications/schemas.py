from marshmallow import fields

from navo.pagination import PageSchema
from navo.schemas import ApiSchema, LocalizedTextField, TextField


class PushTokenSchema(ApiSchema):
    token = TextField(1024, required=True)


class NotificationSchema(ApiSchema):
    id = fields.UUID(required=True)
    type = fields.String(required=True)
    title = LocalizedTextField(required=True)
    body = LocalizedTextField(required=True)
    route = fields.String(required=True)
    created_at = fields.DateTime(required=True)
    read_at = fields.DateTime(required=True, allow_none=True)


class NotificationPageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)


class NotificationReadRequestSchema(ApiSchema):
    notification_id = fields.UUID(metadata={"description": "Defaults to every notification."})
