from marshmallow import fields

from navo.schemas import ApiSchema, SixDigitCodeField


class PinStatusSchema(ApiSchema):
    is_set = fields.Boolean(required=True)


class PinRequestSchema(ApiSchema):
    pin = SixDigitCodeField(required=True)


class PinChangeSchema(ApiSchema):
    current_pin = SixDigitCodeField(required=True)
    new_pin = SixDigitCodeField(required=True)


class PinResetRequestSchema(ApiSchema):
    otp = SixDigitCodeField(required=True)
    new_pin = SixDigitCodeField(required=True)


class PinResetSchema(ApiSchema):
    effective_at = fields.DateTime(required=True, allow_none=True)
