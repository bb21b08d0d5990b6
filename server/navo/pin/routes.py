from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.database import JsonObject, db
from navo.extensions import limiter
from navo.pin import service
from navo.pin.schemas import PinChangeSchema, PinRequestSchema, PinStatusSchema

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


@blueprint.post("/pin/verify")
@hashing_limit
@blueprint.arguments(PinRequestSchema, as_kwargs=True)
@blueprint.response(204)
def verify_pin(pin: str) -> None:
    service.verify_pin(get_current_account().id, pin)
    db.session.commit()


@blueprint.put("/pin")
@hashing_limit
@blueprint.arguments(PinChangeSchema, as_kwargs=True)
@blueprint.response(204)
def change_pin(current_pin: str, new_pin: str) -> None:
    service.change_pin(get_current_account().id, current_pin, new_pin)
