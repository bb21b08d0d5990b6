"""Sessions and their tokens."""

import uuid
from dataclasses import dataclass
from datetime import timedelta

from flask_jwt_extended import create_access_token
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from navo.accounts.models import Device, Session
from navo.database import db
from navo.errors import UnauthorizedError
from navo.extensions import socketio
from navo.market import get_current_time
from navo.settings import get_settings

SESSION_IDLE_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class DeviceDescription:
    id: str
    platform: str
    name: str


@dataclass(frozen=True)
class Tokens:
    account_id: uuid.UUID
    access_token: str
    refresh_token: str


def create_session(account_id: uuid.UUID, description: DeviceDescription) -> Session:
    now = get_current_time()
    values = {"platform": description.platform, "name": description.name, "last_seen": now}
    device = db.session.scalars(
        insert(Device)
        .values(account_id=account_id, installation_id=description.id, **values)
        .on_conflict_do_update(index_elements=["account_id", "installation_id"], set_=values)
        .returning(Device)
    ).one()
    session = Session(account_id=account_id, device=device, expires_at=now + SESSION_IDLE_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return session


def create_refresh_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt="refresh-token")


def issue_tokens(session: Session) -> Tokens:
    refresh_payload = [str(session.id), session.used_refresh_generation + 1]
    return Tokens(
        account_id=session.account_id,
        access_token=create_access_token(identity=str(session.id)),
        refresh_token=create_refresh_serializer().dumps(refresh_payload),
    )


def refresh_tokens(refresh_token: str) -> Tokens:
    """Rotate `refresh_token`. It returns the same successor until that successor is used."""
    try:
        session_id, generation = create_refresh_serializer().loads(refresh_token)
    except BadData:
        raise UnauthorizedError from None
    now = get_current_time()
    session = db.session.scalar(
        select(Session)
        .where(Session.id == session_id, Session.expires_at > now)
        .with_for_update(of=Session, key_share=True)
    )
    if session is None:
        raise UnauthorizedError
    if generation < session.used_refresh_generation:
        # Two parties hold tokens of this session, and either one may have stolen them.
        revoke_sessions(Session.id == session.id)
        raise UnauthorizedError
    session.used_refresh_generation = generation
    session.expires_at = now + SESSION_IDLE_LIFETIME
    session.device.last_seen = now
    db.session.commit()
    return issue_tokens(session)


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """End the matching sessions with their push tokens and sockets, and commit."""
    revoked_rows = db.session.execute(
        delete(Session).where(*conditions).returning(Session.id, Session.socket_id)
    ).all()
    db.session.execute(
        update(Device)
        .where(Device.push_session_id.in_([row.id for row in revoked_rows]))
        .values(push_token=None, push_session_id=None)
    )
    db.session.commit()
    for row in revoked_rows:
        if row.socket_id:
            disconnect_socket(row.socket_id)


def disconnect_socket(socket_id: str) -> None:
    """Disconnect the socket on whichever API process holds it."""
    socketio.server.disconnect(socket_id, namespace="/")  # type: ignore[attr-defined]  # missing from the stubs
