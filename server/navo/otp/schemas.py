from marshmallow import fields

from navo.schemas import ApiSchema


class OtpChallengeSchema(ApiSchema):
    resend_at = fields.DateTime(required=True)
    expires_at = fields.DateTime(required=True)
