from marshmallow import fields

from navo.pagination import PageSchema
from navo.payments.models import Category
from navo.payments.schemas import DestinationSchema, TransactionSchema
from navo.schedules.models import Frequency, RunProblem, ScheduleMode, ScheduleStatus
from navo.schemas import AmountField, ApiSchema, LocalizedTextField, TextField


class PayeeSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    destination = fields.Nested(DestinationSchema, required=True)
    category = fields.Enum(Category, by_value=True, required=True)
    counterparty = LocalizedTextField(required=True)
    account_number = fields.String(required=True, allow_none=True)


class TemplateSchema(PayeeSchema):
    provider_id = fields.String(attribute="destination.provider_id", dump_only=True)
    field_values = fields.Dict(
        fields.String(), fields.String(), attribute="destination.field_values", dump_only=True
    )
    amount = AmountField(required=True, allow_none=True)


class TemplateRequestSchema(ApiSchema):
    name = TextField(40, required=True)
    destination = fields.Nested(DestinationSchema, required=True)
    amount = AmountField(required=True, allow_none=True)


class ScheduleTermsSchema(ApiSchema):
    frequency = fields.Enum(Frequency, by_value=True, required=True)
    next_run = fields.Date(required=True)
    mode = fields.Enum(ScheduleMode, by_value=True, required=True)
    amount = AmountField(
        required=True, metadata={"description": "The amount, or the largest full bill to pay."}
    )


class ScheduleRequestSchema(ScheduleTermsSchema):
    template_id = fields.UUID(required=True)


class ScheduleSchema(PayeeSchema, ScheduleTermsSchema):
    template_id = fields.UUID(required=True, allow_none=True)
    status = fields.Enum(ScheduleStatus, by_value=True, required=True)
    problem = fields.Enum(
        RunProblem, by_value=True, required=True, allow_none=True, metadata={"nullable": True}
    )
    first_shortfall_on = fields.Date(required=True, allow_none=True)


class ScheduleRunSchema(ApiSchema):
    id = fields.UUID(required=True)
    due_on = fields.Date(required=True)
    problem = fields.Enum(
        RunProblem, by_value=True, required=True, allow_none=True, metadata={"nullable": True}
    )
    transaction = fields.Nested(TransactionSchema, required=True, allow_none=True)


class ScheduleRunPageSchema(PageSchema):
    items = fields.List(fields.Nested(ScheduleRunSchema), required=True)


class AutoTopUpRequestSchema(ApiSchema):
    threshold = AmountField(required=True)
    amount = AmountField(required=True)


class AutoTopUpSchema(AutoTopUpRequestSchema):
    msisdn = fields.String(required=True, attribute="line.msisdn")
    label = fields.String(required=True, allow_none=True, attribute="line.label")
    is_primary = fields.Boolean(required=True, attribute="line.is_primary")


class ScheduleEventSchema(ApiSchema):
    """Payload of the socket event `schedule:updated`."""

    id = fields.UUID(required=True)
