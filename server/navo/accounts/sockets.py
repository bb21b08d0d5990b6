"""The app's one socket: authentication, rooms, and the wrapper of every event handler."""

import uuid
from collections.abc import Callable

import flask
from flask import g, request
from flask_babel import force_locale
from flask_socketio import join_room
from marshmallow import Schema, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import update

from navo.accounts.authentication import load_session
from navo.accounts.models import Session
from navo.accounts.restrictions import ALLOWED_EVENTS, raise_if_restricted
from navo.accounts.sessions import disconnect_socket
from navo.database import JsonObject, db
from navo.errors import ApiError, InvalidRequestError, UnauthorizedError
from navo.extensions import socketio
from navo.market import get_current_time

EventHandler = Callable[..., JsonObject | None]


def emit_to_account(
    account_id: uuid.UUID, event: str, payload: JsonObject, skip_socket_id: str | None = None
) -> None:
    """Send to every connected device of the account. Call it after the commit."""
    socketio.emit(event, payload, to=f"account:{account_id}", skip_sid=skip_socket_id)


def emit_to_session(session_id: uuid.UUID, event: str, payload: JsonObject) -> None:
    socketio.emit(event, payload, to=f"session:{session_id}")


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid`
    return socket_id


@socketio.on("connect")
def connect_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = load_session(str(token))
    except UnauthorizedError:
        raise SocketRefusedError("unauthorized") from None
    flask.session["session_id"] = session.id
    previous_socket_id = session.socket_id
    session.socket_id = get_socket_id()
    session.device.last_seen = get_current_time()
    db.session.commit()
    join_room(f"account:{session.account_id}")
    join_room(f"session:{session.id}")
    # Revocation disconnects `socket_id` only, so a session must not keep a second socket.
    if previous_socket_id:
        disconnect_socket(previous_socket_id)


@socketio.on("disconnect")
def forget_socket(_reason: str) -> None:
    # Its own connection: revocation runs this handler inside the revoking request.
    with db.engine.begin() as connection:
        connection.execute(
            update(Session)
            .where(Session.id == flask.session.get("session_id"))
            .where(Session.socket_id == get_socket_id())
            .values(socket_id=None)
        )


def handle_socket_event(event: str, schema: type[Schema]) -> Callable[[EventHandler], EventHandler]:
    """Register a handler that takes the loaded fields of `schema` as keyword arguments.

    The acknowledgement is `{data}` with the handler's result, or `{error}` for an ApiError.
    """

    def register_handler(handler: EventHandler) -> EventHandler:
        def dispatch_event(payload: JsonObject | None = None, *_extra: object) -> JsonObject:
            g.session = db.session.get(Session, flask.session["session_id"])
            if g.session is None:
                return {"error": UnauthorizedError().body}
            with force_locale(g.session.account.language):
                try:
                    if event not in ALLOWED_EVENTS:
                        raise_if_restricted(g.session)
                    return {"data": handler(**schema().load(payload or {}))}
                except ValidationError as error:
                    return {"error": InvalidRequestError(error.messages).body}
                except ApiError as error:
                    return {"error": error.body}

        socketio.on_event(event, dispatch_event)
        return handler

    return register_handler
