"""The HTTP call that every gateway makes, and its two kinds of failure."""

from typing import Any

import requests
import structlog
from flask_babel import gettext
from requests.adapters import HTTPAdapter

from navo.database import JsonObject
from navo.errors import ApiError
from navo.metrics import GATEWAY_ERRORS
from navo.settings import get_settings

MAX_IDLE_CONNECTIONS = 200
REFUSAL_STATUS = 422

logger = structlog.get_logger()
http_session = requests.Session()
http_session.trust_env = False
http_session.mount("http://", HTTPAdapter(pool_maxsize=MAX_IDLE_CONNECTIONS))
http_session.mount("https://", HTTPAdapter(pool_maxsize=MAX_IDLE_CONNECTIONS))


class GatewayError(ApiError):
    """A failed gateway call. A route that does not catch it answers 503."""

    def __init__(self, gateway: str) -> None:
        message = gettext("This service isn't answering right now. Try again in a few minutes.")
        super().__init__(503, f"{gateway}_unavailable", message)


class GatewayUnavailableError(GatewayError):
    """The outcome is unknown: the external system may have applied the request."""


class GatewayRefusedError(GatewayError):
    """The external system did not apply the request, and never will under its reference."""

    def __init__(self, gateway: str, reason: str) -> None:
        super().__init__(gateway)
        self.reason = reason


def send_request(gateway: str, method: str, url: str, **options: Any) -> requests.Response:
    """Return a response with status 2xx or 422; any other result is an unknown outcome."""
    try:
        response = http_session.request(
            method, url, timeout=get_settings().gateway_timeout_seconds, **options
        )
        if response.status_code != REFUSAL_STATUS:
            response.raise_for_status()
    except requests.RequestException as error:
        # The exception text holds the URL, whose query can hold a password or a one-time code.
        logger.warning("gateway_unavailable", gateway=gateway, error=type(error).__name__)
        GATEWAY_ERRORS.labels(gateway, type(error).__name__).inc()
        raise GatewayUnavailableError(gateway) from None
    return response


def request_json(gateway: str, method: str, url: str, token: str, **options: Any) -> JsonObject:
    """Call a system that follows docs/integrations.md, where only 422 with a code is a refusal."""
    headers = {"Authorization": f"Bearer {token}"}
    response = send_request(gateway, method, url, headers=headers, **options)
    try:
        body: JsonObject = response.json()
        if response.status_code == REFUSAL_STATUS:
            raise GatewayRefusedError(gateway, body["code"])
    except (ValueError, KeyError):
        logger.warning("gateway_response_invalid", gateway=gateway, status=response.status_code)
        GATEWAY_ERRORS.labels(gateway, "InvalidResponse").inc()
        raise GatewayUnavailableError(gateway) from None
    return body
