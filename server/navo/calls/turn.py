"""Credentials for the operator's coturn, in its `use-auth-secret` scheme."""

import base64
import hmac
from datetime import timedelta

from navo.calls.models import Call
from navo.database import JsonObject
from navo.settings import get_settings

# An ICE restart allocates again, so the credentials last as long as the longest call.
MAX_CALL_DURATION = timedelta(hours=4)


def create_ice_server(call: Call) -> JsonObject:
    settings = get_settings()
    username = f"{int((call.created_at + MAX_CALL_DURATION).timestamp())}:{call.id}"
    digest = hmac.digest(settings.turn_secret.encode(), username.encode(), "sha1")
    return {
        "urls": [url.strip() for url in settings.turn_urls.split(",")],
        "username": username,
        "credential": base64.b64encode(digest).decode(),
    }
