"""The one error format of the API: `{code, message, details}`."""

from flask import Flask
from flask_babel import gettext
from werkzeug.exceptions import HTTPException

from navo.database import JsonObject


class ApiError(Exception):
    """A refusal. The app branches on `code` and shows `message`, which is translated."""

    def __init__(
        self, status: int, code: str, message: str, details: JsonObject | None = None
    ) -> None:
        super().__init__(f"status={status} code={code}")
        self.status = status
        self.body: JsonObject = {"code": code, "message": message, "details": details or {}}


class NotFoundError(ApiError):
    """A resource that does not exist or belongs to another account."""

    def __init__(self) -> None:
        super().__init__(404, "not_found", gettext("We couldn't find that."))


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", gettext("Please sign in again."))


class InvalidRequestError(ApiError):
    """A request that does not match its schema; `fields` maps field names to reasons."""

    def __init__(self, fields: object) -> None:
        message = gettext("Some details aren't valid. Check them and try again.")
        super().__init__(422, "validation_failed", message, {"fields": fields})


def convert_http_exception(error: HTTPException) -> ApiError:
    status = error.code or 500
    match status:
        case 400 | 422:
            return InvalidRequestError(getattr(error, "data", {}).get("messages", {}))
        case 404:
            return NotFoundError()
        case 413:
            return ApiError(status, "too_large", gettext("That's too large to send."))
        case 429:
            message = gettext("Too many requests. Wait a little and try again.")
            return ApiError(status, "rate_limited", message)
        case _:
            code = error.name.lower().replace(" ", "_")
            return ApiError(status, code, gettext("Something went wrong. Please try again."))


def register_error_handlers(app: Flask) -> None:
    @app.errorhandler(ApiError)
    def render_api_error(error: ApiError) -> tuple[JsonObject, int]:
        return error.body, error.status

    @app.errorhandler(HTTPException)
    def render_http_exception(error: HTTPException) -> tuple[JsonObject, int]:
        return render_api_error(convert_http_exception(error))
