"""A forgotten PIN is replaced after a delay, in which any signed-in device can cancel."""

import uuid
from datetime import datetime, timedelta

from flask_babel import gettext

from navo.database import db
from navo.gateways.sms import send_sms
from navo.lines.service import get_primary_line
from navo.market import get_current_time
from navo.notifications.service import add_notification
from navo.otp.models import OtpChallenge, OtpPurpose
from navo.otp.service import consume_otp, send_otp
from navo.pin.models import WalletPin
from navo.pin.service import clear_reset, hash_pin, lock_pin

RESET_DELAY = timedelta(hours=24)


def get_reset_time(account_id: uuid.UUID) -> datetime | None:
    """Return when the pending reset takes effect, or None if there is none."""
    wallet_pin = db.session.get(WalletPin, account_id)
    reset_at = wallet_pin.reset_at if wallet_pin else None
    return reset_at if reset_at and reset_at > get_current_time() else None


def send_reset_otp(account_id: uuid.UUID) -> OtpChallenge:
    lock_pin(account_id)
    msisdn = get_primary_line(account_id).msisdn

    def deliver_code(code: str) -> None:
        text = gettext("%(code)s resets your Navo wallet PIN. Never share it.", code=code)
        send_sms(msisdn, text)

    return send_otp(msisdn, OtpPurpose.PIN_RESET, deliver_code, str(account_id))


def start_reset(account_id: uuid.UUID, otp: str, new_pin: str) -> None:
    wallet_pin = lock_pin(account_id)
    consume_otp(get_primary_line(account_id).msisdn, OtpPurpose.PIN_RESET, otp, str(account_id))
    wallet_pin.reset_pin_hash = hash_pin(new_pin)
    wallet_pin.reset_at = get_current_time() + RESET_DELAY
    add_notification(
        account_id,
        "pin_reset",
        render_title=lambda: gettext("Wallet PIN reset requested"),
        render_body=lambda: gettext("Your PIN changes in 24 hours. If it wasn't you, cancel now."),
        route="/pin-reset",
    )
    db.session.commit()


def cancel_reset(account_id: uuid.UUID) -> None:
    wallet_pin = lock_pin(account_id)
    if wallet_pin.reset_at:
        clear_reset(wallet_pin)
        add_notification(
            account_id,
            "pin_reset",
            render_title=lambda: gettext("Wallet PIN reset cancelled"),
            render_body=lambda: gettext("Your PIN stays the same."),
            route="/devices",
        )
    db.session.commit()
