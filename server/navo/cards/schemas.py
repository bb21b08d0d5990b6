from marshmallow import fields, validate

from navo.schemas import ApiSchema, LocalizedTextField, SixDigitCodeField, TextField


class CardCredentialsSchema(ApiSchema):
    exp_month = fields.Integer(required=True, validate=validate.Range(1, 12))
    exp_year = fields.Integer(required=True, validate=validate.Range(2000, 2099))
    security_code = fields.String(required=True, validate=validate.Regexp(r"^[0-9]{3,4}$"))
    holder = TextField(64, required=True)


class CardTokenRequestSchema(ApiSchema):
    number = TextField(40, required=True)
    credentials = fields.Nested(
        CardCredentialsSchema, metadata={"description": "Omitted for a recipient's card."}
    )


class CardConfirmationSchema(ApiSchema):
    otp = SixDigitCodeField(required=True)
    should_save = fields.Boolean(required=True)


class CardSchema(ApiSchema):
    id = fields.UUID(required=True)
    token = fields.String(required=True)
    masked_pan = fields.String(required=True)
    scheme = fields.String(required=True)
    issuer_name = fields.String(required=True)
    issuer_country = fields.String(required=True)
    country_name = LocalizedTextField(required=True)
    currency = fields.String(required=True)
    holder = fields.String(required=True, allow_none=True)
    exp_month = fields.Integer(required=True, allow_none=True)
    exp_year = fields.Integer(required=True, allow_none=True)
    is_foreign = fields.Boolean(required=True)
    is_expired = fields.Boolean(required=True)
