"""Fault switches, and the blueprint factory that applies them to a gateway."""

import socket
import time
from dataclasses import dataclass, field

from flask import Blueprint, Response, abort, request

from dev.simulator.money import Refusal, apply_once
from dev.simulator.state import get_state
from navo.database import JsonObject

FAULT_MODES = ["none", "delay", "server_error", "client_error", "drop_response"]

blueprint = Blueprint("faults", __name__)
gateway_names: list[str] = []


@dataclass(frozen=True)
class Fault:
    mode: str = "none"
    delay_ms: int = 0
    # The fault applies only to paths that end with this text.
    path_suffix: str = ""


@dataclass
class FaultState:
    faults: dict[str, Fault] = field(default_factory=dict)


def set_fault(gateway: str, mode: str, delay_ms: int = 0, path_suffix: str = "") -> None:
    get_state(FaultState).faults[gateway] = Fault(mode, delay_ms, path_suffix)


def get_request_fault(gateway: str) -> Fault:
    fault = get_state(FaultState).faults.get(gateway, Fault())
    return fault if request.path.endswith(fault.path_suffix) else Fault()


def refuse_request() -> None:
    raise Refusal("refused")


def create_gateway_blueprint(gateway: str, name: str, url_prefix: str) -> Blueprint:
    """Create a blueprint whose routes obey the fault switch of `gateway`."""
    if gateway not in gateway_names:
        gateway_names.append(gateway)
    gateway_blueprint = Blueprint(name, __name__, url_prefix=url_prefix)

    @gateway_blueprint.before_request
    def apply_fault() -> JsonObject | None:
        fault = get_request_fault(gateway)
        if fault.mode == "delay":
            time.sleep(fault.delay_ms / 1000)
        elif fault.mode == "server_error":
            abort(500)
        elif fault.mode == "client_error":
            if "reference" in (request.get_json(silent=True) or {}):
                return apply_once(refuse_request)
            refuse_request()
        return None

    @gateway_blueprint.after_request
    def drop_response(response: Response) -> Response:
        if get_request_fault(gateway).mode == "drop_response":
            environ = request.environ
            (environ.get("gunicorn.socket") or environ["werkzeug.socket"]).shutdown(
                socket.SHUT_RDWR
            )
        return response

    return gateway_blueprint


@blueprint.put("/faults/<gateway>")
def put_fault(gateway: str) -> tuple[str, int]:
    body = request.get_json()
    if gateway not in gateway_names or body["mode"] not in FAULT_MODES:
        abort(400, f"gateway must be in {gateway_names} and mode in {FAULT_MODES}")
    set_fault(gateway, body["mode"], body.get("delayMs", 0), body.get("pathSuffix", ""))
    return "", 204


@blueprint.app_context_processor
def add_faults_to_page() -> JsonObject:
    faults = get_state(FaultState).faults
    return {
        "faults": {name: faults.get(name, Fault()) for name in gateway_names},
        "fault_modes": FAULT_MODES,
    }
