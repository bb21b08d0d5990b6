"""Authentication of the app's requests."""

import uuid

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

SELECT_SESSION = select(Session).filter_by(id=bindparam("session_id"))


def load_session(access_token: str) -> Session:
    try:
        claims = decode_token(access_token)
    except (PyJWTError, JWTExtendedException):
        raise UnauthorizedError from None
    session = db.session.scalar(SELECT_SESSION, {"session_id": uuid.UUID(claims["sub"])})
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
