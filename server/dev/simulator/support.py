"""A stand-in for the operator's support console, which uses Navo's operator API."""

import time
import uuid
from dataclasses import dataclass

from flask import Blueprint, Response, request

from dev.simulator.operator_client import call_operator_api
from dev.simulator.state import get_state
from navo.database import JsonObject

TYPING_SECONDS = 1
MANUAL_MODE_SECONDS = 120

blueprint = Blueprint("support", __name__, url_prefix="/support")


@dataclass
class SupportState:
    # Automatic replies pause until this time while someone replies from the page.
    manual_until: float = 0


def list_messages(thread_id: str) -> list[JsonObject]:
    response = call_operator_api("GET", f"/operator/chat/threads/{thread_id}/messages")
    messages: list[JsonObject] = response.json()["messages"]
    return messages


def post_reply(thread_id: str, **content: str) -> Response:
    body = {"clientId": uuid.uuid4().hex, **content}
    response = call_operator_api("POST", f"/operator/chat/threads/{thread_id}/messages", json=body)
    return Response(response.content, response.status_code, content_type="application/json")


def compose_reply(message: JsonObject) -> str:
    if message["transaction"]:
        return "Thanks, I can see the payment. I'm checking it with the provider now."
    if message.get("imageUrl"):
        return "Thanks for the photo. I'm looking at it now."
    return "Thanks for your message. I'm checking your line and will be right back."


@blueprint.get("/threads")
def list_threads() -> list[JsonObject]:
    threads = call_operator_api("GET", "/operator/chat/threads").json()
    return [{**thread, "messages": list_messages(thread["id"])[-5:]} for thread in threads]


@blueprint.put("/manual-mode")
def set_manual_mode() -> tuple[str, int]:
    duration = MANUAL_MODE_SECONDS if request.get_json()["isOn"] else 0
    get_state(SupportState).manual_until = time.time() + duration
    return "", 204


@blueprint.post("/threads/<thread_id>/typing")
def signal_typing(thread_id: str) -> tuple[str, int]:
    call_operator_api("POST", f"/operator/chat/threads/{thread_id}/typing")
    return "", 204


@blueprint.post("/threads/<thread_id>/replies")
def send_manual_reply(thread_id: str) -> Response:
    content = {"text": request.form.get("text", "")}
    if file := request.files.get("file"):
        files = {"file": (file.filename, file.stream)}
        upload = call_operator_api(
            "POST", f"/operator/chat/threads/{thread_id}/photos", files=files
        )
        if not upload.ok:
            return Response(upload.content, upload.status_code, content_type="application/json")
        content["imageUrl"] = upload.json()["url"]
    return post_reply(thread_id, **content)


@blueprint.get("/chat/photos/<photo_id>")
def get_photo(photo_id: str) -> Response:
    response = call_operator_api("GET", f"/operator/chat/photos/{photo_id}")
    return Response(response.content, response.status_code, content_type="image/jpeg")


@blueprint.post("/automatic-replies")
def send_automatic_replies() -> tuple[str, int]:
    if time.time() >= get_state(SupportState).manual_until:
        for thread in list_threads():
            signal_typing(thread["id"])
            time.sleep(TYPING_SECONDS)
            message = thread["messages"][-1]
            post_reply(thread["id"], clientId=message["id"], text=compose_reply(message))
    return "", 204
