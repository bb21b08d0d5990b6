"""What runs before and after every route."""

import re

from flask import Response, request
from flask_babel import gettext

from navo.errors import ApiError, InvalidRequestError
from navo.openapi import create_public_blueprint
from navo.settings import VERSION_PATTERN, get_settings

MAX_JSON_DEPTH = 16

blueprint = create_public_blueprint("request_checks")


def parse_version(version: str) -> list[int]:
    return [int(part) for part in version.split(".")]


def check_app_version() -> None:
    """Only the app sends `X-App-Version`, so other clients pass."""
    settings = get_settings()
    version = request.headers.get("X-App-Version", "")
    if not re.fullmatch(VERSION_PATTERN, version):
        return
    if parse_version(version) < parse_version(settings.min_app_version):
        details = {"android": settings.android_store_url, "ios": settings.ios_store_url}
        raise ApiError(426, "update_required", gettext("Update Navo to continue."), details)


def is_deeper_than(value: object, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(is_deeper_than(child, max_depth - 1) for child in children)


def check_json_body() -> None:
    """Refuse what the schemas' parser fails on: deep nesting, and integers of over 4,300 digits."""
    if not request.is_json or not request.get_data():
        return
    try:
        is_too_deep = is_deeper_than(request.get_json(), MAX_JSON_DEPTH)
    except RecursionError:
        is_too_deep = True
    if is_too_deep:
        raise InvalidRequestError({"json": [f"nested deeper than {MAX_JSON_DEPTH} levels"]})


def forbid_caching(response: Response) -> Response:
    """The HTTP clients of Android and iOS would store the body on disk, also past sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


blueprint.before_app_request(check_app_version)
blueprint.before_app_request(check_json_body)
blueprint.after_app_request(forbid_caching)
