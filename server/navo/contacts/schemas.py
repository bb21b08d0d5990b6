from marshmallow import fields, validate

from navo.schemas import ApiSchema

MAX_HASH_COUNT = 500


class ContactHashesSchema(ApiSchema):
    hashes = fields.List(
        fields.String(validate=validate.Regexp(r"^[0-9a-f]{64}$")),
        required=True,
        validate=validate.Length(max=MAX_HASH_COUNT),
        metadata={"description": "SHA-256 of numbers in E.164 form, in lower-case hexadecimal."},
    )


class DiscoverabilitySchema(ApiSchema):
    is_discoverable = fields.Boolean(required=True)
