"""Routes that make the API delay, fail or refuse, and that move stored times."""

import time
import uuid

from flask import Blueprint, abort, request

from navo.database import JsonObject, db
from navo.errors import ApiError
from navo.market import get_current_time
from navo.payments.models import Quote

blueprint = Blueprint("dev", __name__, url_prefix="/dev")
faults_by_path_prefix: dict[str, JsonObject] = {}


@blueprint.before_app_request
def apply_route_fault() -> None:
    if request.method == "OPTIONS" or request.blueprint == blueprint.name:
        return
    for path_prefix, fault in faults_by_path_prefix.items():
        if not request.path.startswith(path_prefix):
            continue
        if fault["mode"] == "delay":
            time.sleep(fault["delayMs"] / 1000)
        elif fault["mode"] == "server_error":
            abort(500)
        elif fault["mode"] == "client_error":
            raise ApiError(422, "refused", "The server refused this request.")


@blueprint.put("/faults")
def set_route_fault() -> tuple[str, int]:
    """Take `{path, mode, delayMs}`; `mode` is none, delay, server_error or client_error."""
    fault = request.get_json()
    faults_by_path_prefix[fault["path"]] = fault
    return "", 204


@blueprint.post("/quotes/<uuid:quote_id>/expire")
def expire_quote(quote_id: uuid.UUID) -> tuple[str, int]:
    db.get_or_404(Quote, quote_id).expires_at = get_current_time()
    db.session.commit()
    return "", 204
