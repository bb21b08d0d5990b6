from marshmallow import fields, validate

from navo.schemas import AmountField, ApiSchema, LocalizedTextField, TextField


class VehicleSchema(ApiSchema):
    number = TextField(32, required=True, metadata={"description": "A plate or licence number."})


class FineSchema(ApiSchema):
    decree_no = fields.String(required=True)
    plate = fields.String(required=True)
    violation = LocalizedTextField(required=True)
    issued_at = fields.Date(required=True)
    amount = AmountField(required=True)
    status = fields.String(required=True, validate=validate.OneOf(["unpaid", "pending"]))


class FineSearchSchema(ApiSchema):
    number = fields.String(required=True)
    fines = fields.List(fields.Nested(FineSchema), required=True)
