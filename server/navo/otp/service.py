"""One-time codes. The row lock on a challenge makes its limits hold under concurrency."""

import hashlib
import hmac
import math
import secrets
from collections.abc import Callable
from datetime import timedelta

from flask_babel import gettext, ngettext
from sqlalchemy.dialects.postgresql import insert

from navo.database import db
from navo.errors import ApiError
from navo.gateways.client import GatewayError
from navo.market import get_current_time
from navo.otp.attempts import raise_if_locked, record_failure
from navo.otp.models import OtpChallenge, OtpPurpose
from navo.settings import get_settings

OTP_LENGTH = 6
OTP_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=60)


def send_otp(
    recipient: str, purpose: OtpPurpose, deliver_code: Callable[[str], None], subject: str = ""
) -> OtpChallenge:
    """Replace the recipient's code, commit, and pass the new code to `deliver_code`.

    The code verifies only with the same `subject`, such as the id of a quote.
    """
    now = get_current_time()
    db.session.execute(
        insert(OtpChallenge)
        .values(recipient=recipient, purpose=purpose, expires_at=now, resend_at=now - OTP_LIFETIME)
        .on_conflict_do_nothing()
    )
    challenge = db.session.get_one(
        OtpChallenge, (recipient, purpose), with_for_update=True, populate_existing=True
    )
    raise_if_locked(challenge, "otp_locked")
    raise_if_resent_too_soon(challenge)

    code = f"{secrets.randbelow(10**OTP_LENGTH):0{OTP_LENGTH}d}"
    challenge.code_hash = hash_code(challenge, subject, code)
    challenge.expires_at = now + OTP_LIFETIME
    challenge.resend_at = now + RESEND_INTERVAL
    db.session.commit()
    try:
        deliver_code(code)
    except GatewayError:
        challenge.resend_at = now
        db.session.commit()
        raise
    return challenge


def consume_otp(recipient: str, purpose: OtpPurpose, code: str, subject: str = "") -> None:
    """Consume a correct code in the caller's transaction; commit a wrong attempt and raise."""
    challenge = db.session.get(
        OtpChallenge, (recipient, purpose), with_for_update=True, populate_existing=True
    )
    if challenge:
        raise_if_locked(challenge, "otp_locked")
    if not challenge or not challenge.code_hash or challenge.expires_at <= get_current_time():
        raise ApiError(422, "otp_expired", gettext("That code has expired. Request a new one."))
    if not hmac.compare_digest(challenge.code_hash, hash_code(challenge, subject, code)):
        attempts_left = record_failure(challenge, "otp_locked")
        message = ngettext(
            "That code didn't match. %(num)d attempt left.",
            "That code didn't match. %(num)d attempts left.",
            attempts_left,
        )
        raise ApiError(422, "otp_invalid", message, {"attemptsLeft": attempts_left})
    challenge.code_hash = None
    challenge.failure_count = 0


def raise_if_resent_too_soon(challenge: OtpChallenge) -> None:
    remaining_seconds = (challenge.resend_at - get_current_time()).total_seconds()
    if remaining_seconds > 0:
        message = gettext(
            "You can request a new code in %(seconds)d s.", seconds=math.ceil(remaining_seconds)
        )
        details = {
            "resendAt": challenge.resend_at.isoformat(),
            "isCodeUsable": challenge.code_hash is not None,
        }
        raise ApiError(429, "otp_resend_too_soon", message, details)


def hash_code(challenge: OtpChallenge, subject: str, code: str) -> str:
    message = f"{challenge.recipient}:{challenge.purpose}:{subject}:{code}"
    return hmac.new(
        get_settings().secret_key.encode(), message.encode(), hashlib.sha256
    ).hexdigest()
