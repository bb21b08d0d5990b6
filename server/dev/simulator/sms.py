"""Kannel's `sendsms` interface, and the inbox that shows what it accepted."""

from dataclasses import dataclass, field

from flask import Blueprint, request

from dev.simulator.faults import create_gateway_blueprint
from dev.simulator.state import get_state
from navo.database import JsonObject
from navo.market import get_current_time
from navo.msisdn import parse_msisdn

gateway_blueprint = create_gateway_blueprint("sms", "kannel", "/cgi-bin")
inbox_blueprint = Blueprint("sms", __name__)


@dataclass
class SmsState:
    messages: list[JsonObject] = field(default_factory=list)


def list_sms(msisdn: str | None) -> list[JsonObject]:
    messages = reversed(get_state(SmsState).messages)
    return [message for message in messages if msisdn in (None, message["msisdn"])]


@gateway_blueprint.get("/sendsms")
def accept_sms() -> tuple[str, int]:
    get_state(SmsState).messages.append(
        {
            "msisdn": request.args["to"],
            "text": request.args["text"],
            "sentAt": get_current_time().isoformat(),
        }
    )
    return "0: Accepted for delivery", 202


@inbox_blueprint.get("/sms")
def get_sms() -> list[JsonObject]:
    msisdn = request.args.get("msisdn")
    return list_sms(parse_msisdn(msisdn) or msisdn if msisdn else None)
