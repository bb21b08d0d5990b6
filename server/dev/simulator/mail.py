"""The mail inbox. `python -m dev.simulator.mail` runs the SMTP server that feeds it."""

import signal
from dataclasses import dataclass, field
from email import message_from_bytes, policy

import requests
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, request

from dev.settings import SMTP_PORT, get_simulator_url
from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.state import get_state
from navo.database import JsonObject
from navo.market import get_current_time

gateway_blueprint = create_gateway_blueprint("mail", "smtp", "/smtp")
inbox_blueprint = Blueprint("mail", __name__)
BLUEPRINTS = [gateway_blueprint, inbox_blueprint]


@dataclass
class MailState:
    messages: list[JsonObject] = field(default_factory=list)


def list_mail(email: str | None) -> list[JsonObject]:
    messages = reversed(get_state(MailState).messages)
    return [message for message in messages if email in (None, message["to"])]


@gateway_blueprint.post("/messages")
def accept_mail() -> tuple[str, int]:
    message = {**request.get_json(), "sentAt": get_current_time().isoformat()}
    get_state(MailState).messages.append(message)
    return "", 204


@inbox_blueprint.get("/mail")
def get_mail() -> list[JsonObject]:
    return list_mail(request.args.get("to"))


@dataclass
class SmtpHandler:
    simulator_url: str

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd names the hook
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = {
            "to": envelope.rcpt_tos[0],
            "subject": message["Subject"],
            "text": message.get_content(),
        }
        response = requests.post(f"{self.simulator_url}/smtp/messages", json=body, timeout=60)
        return "250 Accepted" if response.ok else "451 Try again later"


def start_smtp_server(simulator_url: str, port: int) -> Controller:
    controller = Controller(SmtpHandler(simulator_url), hostname="127.0.0.1", port=port)
    controller.start()
    return controller


if __name__ == "__main__":
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    start_smtp_server(get_simulator_url(), SMTP_PORT)
    signal.pause()
