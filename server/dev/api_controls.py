"""Routes that make the API delay, fail or refuse, and that move stored times."""

import time
import uuid
from datetime import timedelta

from flask import Blueprint, abort, request

from navo.database import JsonObject, db
from navo.errors import ApiError
from navo.market import get_current_time, get_operator_date
from navo.otp.models import OtpChallenge, OtpPurpose
from navo.payments.models import Quote
from navo.schedules.models import Schedule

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


@blueprint.post("/otp/<msisdn>/allow-resend")
def allow_sign_in_otp_resend(msisdn: str) -> tuple[str, int]:
    db.get_or_404(OtpChallenge, (msisdn, OtpPurpose.SIGN_IN)).resend_at = get_current_time()
    db.session.commit()
    return "", 204


@blueprint.post("/schedules/<uuid:schedule_id>/advance")
def advance_schedule(schedule_id: uuid.UUID) -> tuple[str, int]:
    """Make the schedule's next attempt, a run or its 24-hour retry, due now."""
    schedule = db.get_or_404(Schedule, schedule_id)
    schedule.next_run = min(schedule.next_run, get_operator_date() - timedelta(days=1))
    schedule.due_at = get_current_time()
    db.session.commit()
    return "", 204
