"""What a session may do when it began shortly after a SIM change. Everything else is denied."""

import uuid
from datetime import datetime, timedelta

from flask_babel import gettext
from sqlalchemy import update

from navo.accounts.models import Session
from navo.database import db
from navo.errors import ApiError
from navo.market import get_current_time

RESTRICTION_DURATION = timedelta(hours=24)
ALLOWED_ENDPOINTS = frozenset(
    {
        "calls.add_cellular_calls",
        "chat.get_chat_photo",
        "chat.upload_chat_photo",
        "contacts.match_contacts",
        "pin.verify_pin",
        "security.get_restriction",
        "session.end_session",
    }
)
ALLOWED_EVENTS = frozenset(
    {
        *("call:start", "call:accept", "call:end", "call:signal", "call:sync"),
        *("message:send", "thread:history", "thread:read"),
    }
)


def is_recent_sim_change(sim_changed_at: datetime | None) -> bool:
    return sim_changed_at is not None and sim_changed_at + RESTRICTION_DURATION > get_current_time()


def restrict_sessions(account_id: uuid.UUID, sim_changed_at: datetime | None) -> None:
    """Restrict the sessions that began after a recent SIM change, without committing."""
    if sim_changed_at is None or not is_recent_sim_change(sim_changed_at):
        return
    db.session.execute(
        update(Session)
        .where(Session.account_id == account_id, Session.created_at >= sim_changed_at)
        .values(restricted_until=sim_changed_at + RESTRICTION_DURATION)
    )


def get_restriction_end(session: Session) -> datetime | None:
    if session.is_pin_confirmed or session.restricted_until is None:
        return None
    return session.restricted_until if session.restricted_until > get_current_time() else None


def raise_if_restricted(session: Session) -> None:
    if restriction_end := get_restriction_end(session):
        message = gettext("This is paused for 24 hours after a SIM change, to protect your money.")
        details = {"restrictedUntil": restriction_end.isoformat()}
        raise ApiError(403, "session_restricted", message, details)
