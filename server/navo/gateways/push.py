"""Push through Gorush, the relay to APNs and FCM that the operator hosts."""

from dataclasses import dataclass
from datetime import timedelta

from navo.database import JsonObject
from navo.gateways.client import GatewayUnavailableError, send_request
from navo.market import get_current_time
from navo.settings import get_settings

GORUSH_IOS = 1
GORUSH_ANDROID = 2
MAX_MESSAGES_PER_REQUEST = 100
# Gorush passes on the error text of APNs and FCM.
INVALID_TOKEN_ERRORS = (
    "BadDeviceToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)


@dataclass(frozen=True)
class PushMessage:
    token: str
    platform: str
    title: str
    body: str
    data: dict[str, str]
    # How long APNs and FCM keep the message for a device that is offline.
    lifetime: timedelta


def build_notification(message: PushMessage) -> JsonObject:
    notification = {
        "tokens": [message.token],
        "title": message.title,
        "message": message.body,
        "priority": "high",
        "sound": "default",
    }
    if message.platform == "ios":
        return notification | {
            "platform": GORUSH_IOS,
            "topic": get_settings().push_ios_topic,
            "expiration": int((get_current_time() + message.lifetime).timestamp()),
            # expo-notifications reads an iOS message's data from this key only.
            "data": {"body": message.data},
        }
    return notification | {
        "platform": GORUSH_ANDROID,
        "android": {"priority": "high", "ttl": f"{int(message.lifetime.total_seconds())}s"},
        "data": message.data,
    }


def send_push_messages(messages: list[PushMessage]) -> set[str]:
    """Send the messages and return the tokens that APNs or FCM reported as invalid."""
    invalid_tokens: set[str] = set()
    for start_index in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
        batch = messages[start_index : start_index + MAX_MESSAGES_PER_REQUEST]
        body = {"notifications": [build_notification(message) for message in batch]}
        response = send_request("push", "POST", f"{get_settings().push_url}/api/push", json=body)
        try:
            failures = response.json()["logs"] or []
        except (ValueError, KeyError):
            raise GatewayUnavailableError("push") from None
        invalid_tokens.update(
            failure["token"]
            for failure in failures
            if any(text in failure["error"] for text in INVALID_TOKEN_ERRORS)
        )
    return invalid_tokens
