from marshmallow import fields, post_load, validate

from navo.accounts.sessions import DeviceDescription
from navo.schemas import ApiSchema, MsisdnField, SixDigitCodeField, TextField


class OtpRequestSchema(ApiSchema):
    msisdn = MsisdnField(required=True)


class DeviceDescriptionSchema(ApiSchema):
    id = TextField(64, required=True)
    platform = fields.String(required=True, validate=validate.OneOf(["android", "ios", "web"]))
    name = TextField(100, required=True)

    @post_load
    def create_description(self, data: dict[str, str], **_kwargs: object) -> DeviceDescription:
        return DeviceDescription(**data)


class VerifyRequestSchema(OtpRequestSchema):
    otp = SixDigitCodeField(required=True)
    device = fields.Nested(DeviceDescriptionSchema, required=True)


class RefreshRequestSchema(ApiSchema):
    refresh_token = TextField(500, required=True)


class TokensSchema(ApiSchema):
    account_id = fields.UUID(required=True)
    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)
