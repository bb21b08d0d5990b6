from typing import Any

from marshmallow import fields, validate

from navo.providers.models import ProviderCategory
from navo.schemas import AmountField, ApiSchema, LocalizedTextField, TextField


def create_field_values_field(**options: Any) -> fields.Dict:
    return fields.Dict(TextField(64), TextField(100), validate=validate.Length(max=10), **options)


class ProviderFieldSchema(ApiSchema):
    key = fields.String(required=True)
    label = LocalizedTextField(required=True)
    regex = fields.String(required=True)
    input_type = fields.String(required=True, validate=validate.OneOf(["digits", "text", "phone"]))
    example = fields.String(required=True)


class ProviderSchema(ApiSchema):
    id = fields.String(required=True)
    name = LocalizedTextField(required=True)
    category = fields.Enum(ProviderCategory, by_value=True, required=True)
    # Schema reserves the attribute `fields`.
    input_fields = fields.List(
        fields.Nested(ProviderFieldSchema), required=True, attribute="fields", data_key="fields"
    )
    cashback_percent = AmountField(required=True)
    min_amount = AmountField(required=True)
    max_amount = AmountField(required=True)


class AccountLookupRequestSchema(ApiSchema):
    field_values = create_field_values_field(required=True)


class ProviderAccountSchema(ApiSchema):
    holder_name = fields.String(required=True, allow_none=True)
    amount_due = AmountField(required=True, allow_none=True)
