import uuid

from navo.accounts.authentication import (
    create_user_blueprint,
    get_account_key,
    get_current_account,
    get_current_session,
)
from navo.accounts.models import Account
from navo.database import JsonObject
from navo.extensions import limiter
from navo.otp.models import OtpChallenge
from navo.otp.schemas import OtpChallengeSchema
from navo.pin.service import require_pin_confirmation
from navo.profile import mail, service
from navo.profile.schemas import (
    DeviceListSchema,
    EmailAddressSchema,
    EmailConfirmationSchema,
    ProfileChangeSchema,
    ProfileSchema,
)

blueprint = create_user_blueprint("profile")


@blueprint.get("/profile")
@blueprint.response(200, ProfileSchema)
def get_profile() -> Account:
    return get_current_account()


@blueprint.patch("/profile")
@blueprint.arguments(ProfileChangeSchema, as_kwargs=True)
@blueprint.response(200, ProfileSchema)
def update_profile(name: str | None = None, language: str | None = None) -> Account:
    return service.update_profile(get_current_account(), name, language)


@blueprint.post("/profile/email/otp")
@limiter.limit("10/hour", key_func=get_account_key)
@blueprint.arguments(EmailAddressSchema, as_kwargs=True)
@blueprint.response(200, OtpChallengeSchema)
def request_email_otp(email: str) -> OtpChallenge:
    return mail.send_email_otp(get_current_account(), email)


@blueprint.put("/profile/email")
@blueprint.arguments(EmailConfirmationSchema, as_kwargs=True)
@blueprint.response(200, ProfileSchema)
def confirm_email(email: str, otp: str) -> Account:
    return mail.confirm_email(get_current_account(), email, otp)


@blueprint.delete("/profile/email")
@blueprint.response(200, ProfileSchema)
def remove_email() -> Account:
    return mail.remove_email(get_current_account())


@blueprint.post("/payments/<uuid:transaction_id>/receipt-email")
@limiter.limit("30/hour", key_func=get_account_key)
@blueprint.response(200, EmailAddressSchema)
def send_receipt_email(transaction_id: uuid.UUID) -> Account:
    mail.send_receipt(get_current_account(), transaction_id)
    return get_current_account()


@blueprint.get("/devices")
@blueprint.response(200, DeviceListSchema)
def list_devices() -> JsonObject:
    return {"items": service.list_devices(get_current_session())}


@blueprint.delete("/devices/<uuid:device_id>")
@blueprint.response(204)
def sign_out_device(device_id: uuid.UUID) -> None:
    require_pin_confirmation(get_current_session())
    service.sign_out_device(get_current_account().id, device_id)


@blueprint.post("/devices/sign-out-others")
@blueprint.response(204)
def sign_out_other_devices() -> None:
    require_pin_confirmation(get_current_session())
    service.sign_out_other_devices(get_current_session())
