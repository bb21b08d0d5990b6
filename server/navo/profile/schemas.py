from marshmallow import fields, validate

from navo.market import LANGUAGES
from navo.schemas import ApiSchema, TextField

MAX_NAME_LENGTH = 60


class ProfileSchema(ApiSchema):
    name = fields.String(required=True, allow_none=True)
    email = fields.String(required=True, allow_none=True)
    language = fields.String(required=True)


class ProfileChangeSchema(ApiSchema):
    name = TextField(MAX_NAME_LENGTH, min_length=0, metadata={"description": "Empty clears it."})
    language = fields.String(validate=validate.OneOf(LANGUAGES))
