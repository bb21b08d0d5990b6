from flask_smorest.fields import Upload
from marshmallow import Schema, fields, validate

from navo.chat.models import Sender
from navo.payments.schemas import TransactionSchema
from navo.schemas import ApiSchema, MsisdnField, TextField

SEQUENCE_RANGE = validate.Range(min=0, max=2**31 - 1)


class ThreadReferenceSchema(ApiSchema):
    """Payload of `thread:typing`, and the base of the app's requests."""

    msisdn = MsisdnField(required=True)


class MessageDraftSchema(ApiSchema):
    client_id = TextField(64, required=True)
    # The service applies the real limit, with a message that names it.
    text = TextField(64 * 1024, min_length=0)
    image_url = TextField(100)


class MessageRequestSchema(ThreadReferenceSchema, MessageDraftSchema):
    """Payload of `message:send`."""

    transaction_id = fields.UUID()


class ChatMessageSchema(ApiSchema):
    """Payload of `message:ack` and `message:new`."""

    id = fields.UUID(required=True)
    thread_id = fields.UUID(required=True)
    msisdn = fields.String(required=True, attribute="thread.msisdn")
    sequence = fields.Integer(required=True)
    client_id = fields.String(required=True)
    sender = fields.Enum(Sender, by_value=True, required=True, data_key="from")
    text = fields.String(required=True, allow_none=True)
    image_url = fields.String(attribute="photo.url")
    image_width = fields.Integer(attribute="photo.width")
    image_height = fields.Integer(attribute="photo.height")
    transaction = fields.Nested(TransactionSchema, required=True, allow_none=True)
    sent_at = fields.DateTime(required=True)


class MessagePageQuerySchema(ApiSchema):
    before = fields.Integer(validate=SEQUENCE_RANGE)


class ThreadHistoryRequestSchema(ThreadReferenceSchema, MessagePageQuerySchema):
    """Payload of `thread:history`, which is acknowledged with a ThreadHistory."""


class ThreadHistorySchema(ApiSchema):
    messages = fields.List(fields.Nested(ChatMessageSchema), required=True)


class ThreadReadRequestSchema(ThreadReferenceSchema):
    """Payload of `thread:read`."""

    sequence = fields.Integer(required=True, validate=SEQUENCE_RANGE)


class PhotoFileSchema(ApiSchema):
    file = Upload(required=True)


class UploadedPhotoSchema(ApiSchema):
    url = fields.String(required=True)


class WaitingThreadSchema(ApiSchema):
    id = fields.UUID(required=True)
    account_id = fields.UUID(required=True)
    msisdn = fields.String(required=True)
    waiting_since = fields.DateTime(required=True)


SOCKET_SCHEMAS: list[type[Schema]] = [
    MessageRequestSchema,
    ThreadHistoryRequestSchema,
    ThreadReadRequestSchema,
    ThreadReferenceSchema,
]
