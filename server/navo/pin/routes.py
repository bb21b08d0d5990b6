from navo.accounts.authentication import (
    create_user_blueprint,
    get_account_key,
    get_current_account,
    get_current_session,
)
from navo.database import JsonObject, db
from navo.extensions import limiter
from navo.otp.models import OtpChallenge
from navo.otp.schemas import OtpChallengeSchema
from navo.pin import reset, service
from navo.pin.schemas import (
    PinChangeSchema,
    PinRequestSchema,
    PinResetRequestSchema,
    PinResetSchema,
    PinStatusSchema,
)

blueprint = create_user_blueprint("pin")
# Each of these requests computes a slow hash.
hashing_limit = limiter.shared_limit("20/minute", scope="pin", key_func=get_account_key)


@blueprint.get("/pin")
@blueprint.response(200, PinStatusSchema)
def get_pin_status() -> JsonObject:
    return {"is_set": service.has_pin(get_current_account().id)}


@blueprint.post("/pin")
@hashing_limit
@blueprint.arguments(PinRequestSchema, as_kwargs=True)
@blueprint.response(204)
def create_pin(pin: str) -> None:
    service.create_pin(get_current_account().id, pin)
    get_current_session().is_pin_confirmed = True
    db.session.commit()


@blueprint.post("/pin/verify")
@hashing_limit
@blueprint.arguments(PinRequestSchema, as_kwargs=True)
@blueprint.response(204)
def verify_pin(pin: str) -> None:
    service.verify_pin(get_current_session(), pin)
    db.session.commit()


@blueprint.put("/pin")
@hashing_limit
@blueprint.arguments(PinChangeSchema, as_kwargs=True)
@blueprint.response(204)
def change_pin(current_pin: str, new_pin: str) -> None:
    service.change_pin(get_current_session(), current_pin, new_pin)


@blueprint.get("/pin/reset")
@blueprint.response(200, PinResetSchema)
def get_pin_reset() -> JsonObject:
    return {"effective_at": reset.get_reset_time(get_current_account().id)}


@blueprint.post("/pin/reset/otp")
@limiter.limit("10/hour", key_func=get_account_key)
@blueprint.response(200, OtpChallengeSchema)
def request_pin_reset_otp() -> OtpChallenge:
    return reset.send_reset_otp(get_current_account().id)


@blueprint.post("/pin/reset")
@hashing_limit
@blueprint.arguments(PinResetRequestSchema, as_kwargs=True)
@blueprint.response(200, PinResetSchema)
def start_pin_reset(otp: str, new_pin: str) -> JsonObject:
    """Replace the PIN with `newPin` in 24 hours, and tell every device."""
    account_id = get_current_account().id
    reset.start_reset(account_id, otp, new_pin)
    return {"effective_at": reset.get_reset_time(account_id)}


@blueprint.delete("/pin/reset")
@blueprint.response(204)
def cancel_pin_reset() -> None:
    reset.cancel_reset(get_current_account().id)
