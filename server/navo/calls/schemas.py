from datetime import UTC, datetime

from marshmallow import Schema, fields, validate

from navo.calls.models import CallDirection, CallStatus, CallType, EndReason
from navo.pagination import PageQuerySchema, PageSchema
from navo.schemas import ApiSchema, MsisdnField, TextField

MAX_CELLULAR_CALL_COUNT = 50
CLIENT_END_REASONS = [EndReason.COMPLETED, EndReason.NO_ANSWER, EndReason.CONNECTION_LOST]


class CallLogSchema(ApiSchema):
    id = fields.UUID(required=True)
    number = fields.String(required=True)
    type = fields.Enum(CallType, by_value=fields.String, required=True)
    direction = fields.Enum(CallDirection, by_value=fields.String, required=True)
    started_at = fields.DateTime(attribute="created_at", required=True)
    duration_seconds = fields.Integer(required=True, allow_none=True, data_key="durationSec")


class CallLogQuerySchema(PageQuerySchema):
    type = fields.Enum(CallType, by_value=fields.String)
    direction = fields.Enum(CallDirection, by_value=fields.String)


class CallLogPageSchema(PageSchema):
    items = fields.List(fields.Nested(CallLogSchema), required=True)


class CellularCallSchema(ApiSchema):
    id = fields.UUID(required=True)
    number = fields.String(required=True, validate=validate.Regexp(r"^\+?[0-9]{1,32}$"))
    started_at = fields.AwareDateTime(
        required=True, validate=validate.Range(min=datetime(2000, 1, 1, tzinfo=UTC))
    )


class CellularCallBatchSchema(ApiSchema):
    calls = fields.List(
        fields.Nested(CellularCallSchema),
        required=True,
        validate=validate.Length(1, MAX_CELLULAR_CALL_COUNT),
    )


class BlockedCallerSchema(ApiSchema):
    msisdn = MsisdnField(required=True)


class CallSchema(ApiSchema):
    """An internet call as one party sees it: the payload of `call:updated`."""

    id = fields.UUID(required=True)
    peer_msisdn = fields.String(required=True)
    is_incoming = fields.Boolean(required=True)
    status = fields.Enum(CallStatus, by_value=fields.String, required=True)
    end_reason = fields.Enum(EndReason, by_value=fields.String, required=True, allow_none=True)


class IceServerSchema(ApiSchema):
    urls = fields.List(fields.String(), required=True)
    username = fields.String(required=True)
    credential = fields.String(required=True)


class CallGrantSchema(ApiSchema):
    """The acknowledgement of `call:start` and `call:accept`."""

    call = fields.Nested(CallSchema, required=True)
    ice_servers = fields.List(fields.Nested(IceServerSchema), required=True)


class CallReferenceSchema(ApiSchema):
    call_id = fields.UUID(required=True)


class CallStartSchema(CallReferenceSchema):
    msisdn = MsisdnField(required=True)


class CallEndSchema(CallReferenceSchema):
    reason = fields.Enum(
        EndReason,
        by_value=fields.String,
        required=True,
        validate=validate.OneOf(CLIENT_END_REASONS),
    )


class CallSyncSchema(ApiSchema):
    call_id = fields.UUID(required=True, allow_none=True)


class CallSignalSchema(CallReferenceSchema):
    """Relayed to the peer. `data` is JSON for a description or a candidate, or the pressed key."""

    type = fields.String(
        required=True, validate=validate.OneOf(["offer", "answer", "candidate", "restart", "key"])
    )
    revision = fields.Integer(required=True, strict=True, validate=validate.Range(0, 100_000))
    data = TextField(max_length=20_000, min_length=0, required=True)


SOCKET_SCHEMAS: list[type[Schema]] = [CallSchema, CallGrantSchema, CallSignalSchema]
