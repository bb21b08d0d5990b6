"""Authentication of the app's requests."""

import time
import uuid
from functools import lru_cache

from flask import g, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select

from navo.accounts.models import Account, Session
from navo.accounts.restrictions import ALLOWED_ENDPOINTS, raise_if_restricted
from navo.database import db
from navo.errors import UnauthorizedError
from navo.openapi import Blueprint

MAX_CACHED_TOKEN_COUNT = 10_000
SELECT_SESSION = select(Session).filter_by(id=bindparam("session_id"))


@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def verify_access_token(access_token: str) -> tuple[uuid.UUID, float]:
    """Return the session id and the expiry timestamp, which the caller must check again."""
    try:
        claims = decode_token(access_token)
    except (PyJWTError, JWTExtendedException):
        raise UnauthorizedError from None
    return uuid.UUID(claims["sub"]), claims["exp"]


def load_session(access_token: str) -> Session:
    session_id, expiry_timestamp = verify_access_token(access_token)
    if expiry_timestamp <= time.time():
        raise UnauthorizedError
    session = db.session.scalar(SELECT_SESSION, {"session_id": session_id})
    if session is None:
        raise UnauthorizedError
    return session


def authenticate_request() -> None:
    if request.method == "OPTIONS":
        return
    g.session = load_session(request.headers.get("Authorization", "").removeprefix("Bearer "))
    if request.endpoint not in ALLOWED_ENDPOINTS:
        raise_if_restricted(g.session)


def create_user_blueprint(name: str) -> Blueprint:
    """Create a blueprint whose routes all require an access token."""
    blueprint = Blueprint(name, security=[{"accessToken": []}])
    blueprint.before_request(authenticate_request)
    return blueprint


def get_current_session() -> Session:
    session: Session = g.session
    return session


def get_current_account() -> Account:
    return get_current_session().account


def get_account_key() -> str:
    """Key a rate limit by account: subscribers share IP addresses behind the operator's NAT."""
    return str(get_current_session().account_id)
