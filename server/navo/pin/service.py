"""The wallet PIN. The row lock makes its attempt limit hold under concurrency."""

import hmac
import uuid
from functools import partial

from flask_babel import gettext, ngettext
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash, generate_password_hash

from navo.accounts.models import Session
from navo.database import db
from navo.errors import ApiError
from navo.market import get_current_time
from navo.otp.attempts import raise_if_locked, record_failure
from navo.pin.models import WalletPin
from navo.settings import get_settings
from navo.threads import run_in_thread

SELECT_PIN_OWNER = select(WalletPin.account_id).filter_by(account_id=bindparam("account_id"))


def apply_pepper(pin: str) -> str:
    """A million PINs can be enumerated, so a hash must be useless without the secret key."""
    return hmac.digest(get_settings().secret_key.encode(), f"pin:{pin}".encode(), "sha256").hex()


def hash_pin(pin: str) -> str:
    return run_in_thread(partial(generate_password_hash, apply_pepper(pin), method="scrypt"))


def has_pin(account_id: uuid.UUID) -> bool:
    return db.session.scalar(SELECT_PIN_OWNER, {"account_id": account_id}) is not None


def create_pin(account_id: uuid.UUID, pin: str) -> None:
    created_id = db.session.scalar(
        insert(WalletPin)
        .values(account_id=account_id, pin_hash=hash_pin(pin))
        .on_conflict_do_nothing()
        .returning(WalletPin.account_id)
    )
    db.session.commit()
    if created_id is None:
        raise ApiError(409, "pin_already_set", gettext("You already have a wallet PIN."))


def clear_reset(wallet_pin: WalletPin) -> None:
    wallet_pin.reset_pin_hash = wallet_pin.reset_at = None


def lock_pin(account_id: uuid.UUID) -> WalletPin:
    """Lock the account's PIN, and apply its reset if the delay is over."""
    wallet_pin = db.session.get(WalletPin, account_id, with_for_update=True, populate_existing=True)
    if wallet_pin is None:
        raise ApiError(422, "pin_not_set", gettext("Create a wallet PIN first."))
    is_reset_due = wallet_pin.reset_at is not None and wallet_pin.reset_at <= get_current_time()
    if is_reset_due and wallet_pin.reset_pin_hash:
        wallet_pin.pin_hash = wallet_pin.reset_pin_hash
        wallet_pin.failure_count, wallet_pin.locked_until = 0, None
        clear_reset(wallet_pin)
    return wallet_pin


def verify_pin(session: Session, pin: str | None) -> WalletPin:
    """Accept a correct PIN in the caller's transaction; commit a wrong attempt and raise."""
    wallet_pin = lock_pin(session.account_id)
    if pin is None:
        raise ApiError(422, "pin_required", gettext("Enter your wallet PIN."))
    raise_if_locked(wallet_pin, "pin_locked")
    if not run_in_thread(partial(check_password_hash, wallet_pin.pin_hash, apply_pepper(pin))):
        attempts_left = record_failure(wallet_pin, "pin_locked")
        message = ngettext(
            "Wrong PIN. %(num)d attempt left.", "Wrong PIN. %(num)d attempts left.", attempts_left
        )
        raise ApiError(422, "pin_invalid", message, {"attemptsLeft": attempts_left})
    wallet_pin.failure_count = 0
    session.is_pin_confirmed = True
    return wallet_pin


def require_pin_confirmation(session: Session) -> None:
    """Refuse a session that has never entered the account's PIN, if there is one."""
    if not session.is_pin_confirmed and has_pin(session.account_id):
        message = gettext("Enter your wallet PIN to use this device.")
        raise ApiError(403, "pin_confirmation_required", message)


def change_pin(session: Session, current_pin: str, new_pin: str) -> None:
    wallet_pin = verify_pin(session, current_pin)
    wallet_pin.pin_hash = hash_pin(new_pin)
    clear_reset(wallet_pin)
    db.session.commit()
