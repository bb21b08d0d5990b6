"""The account's name and language, and the devices that are signed in to it."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select

from navo.accounts.models import Account, Device, Session
from navo.accounts.sessions import revoke_sessions
from navo.database import db
from navo.errors import NotFoundError
from navo.market import get_current_time


@dataclass(frozen=True)
class SignedInDevice:
    """One per session: a client that repeats another's installation id still gets its own row."""

    id: uuid.UUID
    account_id: uuid.UUID
    name: str
    platform: str
    last_seen: datetime
    is_current: bool


def update_profile(account: Account, name: str | None, language: str | None) -> Account:
    if name is not None:
        account.name = " ".join(name.split()) or None
    if language is not None:
        account.language = language
    db.session.commit()
    return account


def list_devices(current_session: Session) -> list[SignedInDevice]:
    is_current = Session.id == current_session.id
    rows = db.session.execute(
        select(
            Session.id,
            Session.account_id,
            Device.name,
            Device.platform,
            Device.last_seen,
            is_current,
        )
        .join(Session.device)
        .where(Session.account_id == current_session.account_id)
        .where(Session.expires_at > get_current_time())
        .order_by(is_current.desc(), Device.last_seen.desc())
    )
    return [SignedInDevice(*row) for row in rows]


def sign_out_device(account_id: uuid.UUID, session_id: uuid.UUID) -> None:
    if not db.session.scalar(select(Session.id).filter_by(id=session_id, account_id=account_id)):
        raise NotFoundError
    revoke_sessions(Session.id == session_id)


def sign_out_other_devices(session: Session) -> None:
    revoke_sessions(Session.account_id == session.account_id, Session.id != session.id)
