from navo.accounts.authentication import create_user_blueprint, get_current_session
from navo.accounts.models import Session
from navo.accounts.sessions import DeviceDescription, Tokens, refresh_tokens, revoke_sessions
from navo.auth.schemas import (
    OtpRequestSchema,
    RefreshRequestSchema,
    TokensSchema,
    VerifyRequestSchema,
)
from navo.auth.service import send_sign_in_otp, sign_in
from navo.extensions import limiter
from navo.openapi import create_public_blueprint
from navo.otp.models import OtpChallenge
from navo.otp.schemas import OtpChallengeSchema

# Loose, because subscribers share addresses behind the operator's NAT. The limits that
# protect a number are in navo.otp.
IP_RATE_LIMIT = "1200/minute"

blueprint = create_public_blueprint("auth")
session_blueprint = create_user_blueprint("session")


@blueprint.post("/auth/otp")
@limiter.limit(IP_RATE_LIMIT)
@blueprint.arguments(OtpRequestSchema, as_kwargs=True)
@blueprint.response(200, OtpChallengeSchema)
def request_otp(msisdn: str) -> OtpChallenge:
    return send_sign_in_otp(msisdn)


@blueprint.post("/auth/verify")
@limiter.limit(IP_RATE_LIMIT)
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, TokensSchema)
def verify_otp(msisdn: str, otp: str, device: DeviceDescription) -> Tokens:
    return sign_in(msisdn, otp, device)


@blueprint.post("/auth/refresh")
@blueprint.arguments(RefreshRequestSchema, as_kwargs=True)
@blueprint.response(200, TokensSchema)
def refresh_session(refresh_token: str) -> Tokens:
    return refresh_tokens(refresh_token)


@session_blueprint.post("/auth/sign-out")
@session_blueprint.response(204)
def end_session() -> None:
    revoke_sessions(Session.id == get_current_session().id)
