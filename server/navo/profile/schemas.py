import re
from typing import Any

from flask_babel import gettext
from marshmallow import fields, validate

from navo.errors import ApiError
from navo.market import LANGUAGES
from navo.schemas import ApiSchema, SixDigitCodeField, TextField

MAX_NAME_LENGTH = 60
MAX_EMAIL_LENGTH = 254
EMAIL_PATTERN = re.compile(r"[a-z0-9_'+.-]+@([a-z0-9-]+\.)+[a-z0-9-]{2,}")


class EmailField(TextField):
    """An ASCII address, loaded in lower case."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        email = super()._deserialize(*args, **kwargs).lower()
        if not EMAIL_PATTERN.fullmatch(email):
            message = gettext("Enter an email address like name@example.com.")
            raise ApiError(422, "email_invalid", message)
        return email


class ProfileSchema(ApiSchema):
    id = fields.UUID(required=True)
    created_at = fields.DateTime(required=True)
    name = fields.String(required=True, allow_none=True)
    email = fields.String(required=True, allow_none=True)
    language = fields.String(required=True)


class ProfileChangeSchema(ApiSchema):
    name = TextField(MAX_NAME_LENGTH, min_length=0, metadata={"description": "Empty clears it."})
    language = fields.String(validate=validate.OneOf(LANGUAGES))


class EmailAddressSchema(ApiSchema):
    email = EmailField(MAX_EMAIL_LENGTH, required=True)


class EmailConfirmationSchema(EmailAddressSchema):
    otp = SixDigitCodeField(required=True)


class DeviceSchema(ApiSchema):
    id = fields.UUID(required=True)
    account_id = fields.UUID(required=True)
    name = fields.String(required=True)
    platform = fields.String(required=True)
    last_seen = fields.DateTime(required=True)
    is_current = fields.Boolean(required=True)


class DeviceListSchema(ApiSchema):
    items = fields.List(fields.Nested(DeviceSchema), required=True)
