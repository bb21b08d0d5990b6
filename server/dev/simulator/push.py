"""Gorush's push API in its synchronous mode, and the inbox that shows what it accepted."""

from dataclasses import dataclass, field

from flask import Blueprint, request

from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.state import get_state
from navo.database import JsonObject
from navo.gateways.push import GORUSH_IOS
from navo.market import get_current_time

INVALID_TOKEN_PREFIX = "invalid"

gateway_blueprint = create_gateway_blueprint("push", "gorush", "/gorush")
inbox_blueprint = Blueprint("push", __name__)
BLUEPRINTS = [gateway_blueprint, inbox_blueprint]


@dataclass
class PushState:
    messages: list[JsonObject] = field(default_factory=list)


def list_push_messages(token: str | None = None) -> list[JsonObject]:
    messages = reversed(get_state(PushState).messages)
    return [message for message in messages if token in (None, message["token"])]


@gateway_blueprint.post("/api/push")
def accept_push() -> JsonObject:
    notifications = request.get_json()["notifications"]
    failures = []
    for notification in notifications:
        is_ios = notification["platform"] == GORUSH_IOS
        for token in notification["tokens"]:
            if token.startswith(INVALID_TOKEN_PREFIX):
                error = "Unregistered" if is_ios else "Requested entity was not found."
                failures.append({"type": "failed-push", "token": token, "error": error})
                continue
            get_state(PushState).messages.append(
                {
                    "token": token,
                    "title": notification["title"],
                    "body": notification["message"],
                    "data": notification["data"]["body"] if is_ios else notification["data"],
                    "sentAt": get_current_time().isoformat(),
                }
            )
    return {"success": "ok", "counts": len(notifications), "logs": failures}


@inbox_blueprint.get("/push")
def get_push_messages() -> list[JsonObject]:
    return list_push_messages(request.args.get("token"))
