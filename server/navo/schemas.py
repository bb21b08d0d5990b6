"""The base schema and the fields that every feature shares."""

import re
from decimal import Decimal
from typing import Any

from flask_babel import gettext
from marshmallow import Schema, fields, validate

from navo.database import LocalizedText
from navo.errors import ApiError
from navo.localization import localize_text
from navo.msisdn import parse_msisdn

AMOUNT_PATTERN = re.compile(r"[0-9]{1,9}(\.[0-9]{1,2})?")
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class ApiSchema(Schema):
    """Snake case in Python, camel case in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class AmountField(fields.Field[Decimal]):
    """A decimal string. Input must be positive, with at most 2 decimals."""

    def _serialize(self, value: Decimal | str | None, *_args: Any, **_kwargs: Any) -> str | None:
        return None if value is None else f"{Decimal(value):.2f}"

    def _deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> Decimal:
        if not isinstance(value, str) or not AMOUNT_PATTERN.fullmatch(value) or not Decimal(value):
            message = gettext("Enter an amount above 0, with at most 2 decimals.")
            raise ApiError(422, "amount_invalid", message)
        return Decimal(value)


class TextField(fields.String):
    """Text of bounded length that PostgreSQL can store. Use it for every input string."""

    def __init__(self, max_length: int, min_length: int = 1, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(min_length, max_length), **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise self.make_error("invalid")
        return text.strip()


class MsisdnField(fields.String):
    """A national number in any common spelling, loaded in E.164 form."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        msisdn = parse_msisdn(super()._deserialize(*args, **kwargs))
        if msisdn is None:
            message = gettext("Enter a Tajikistan number: 9 digits after +992.")
            raise ApiError(422, "msisdn_invalid", message)
        return msisdn


class SixDigitCodeField(fields.String):
    """A one-time code or a PIN; spaces are ignored."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        code = "".join(super()._deserialize(*args, **kwargs).split())
        if not re.fullmatch(r"[0-9]{6}", code):
            raise ApiError(422, "code_incomplete", gettext("Enter all 6 digits."))
        return code


class LocalizedTextField(fields.Field[LocalizedText]):
    """Text stored in every language, dumped in the language of the request."""

    def _serialize(self, value: LocalizedText | None, *_args: Any, **_kwargs: Any) -> str | None:
        return None if value is None else localize_text(value)


class ErrorBodySchema(ApiSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)
