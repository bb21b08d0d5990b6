"""Signed requests from the operator's console and webhooks; see docs/integrations.md."""

import hashlib
import hmac
import re

from flask import request
from sqlalchemy.dialects.postgresql import insert

from navo.database import db
from navo.errors import ApiError
from navo.market import get_current_time
from navo.openapi import Blueprint
from navo.operator.models import OperatorNonce
from navo.settings import get_settings

MAX_CLOCK_SKEW_SECONDS = 300
MAX_OPERATOR_BODY_BYTES = 10 * 1024 * 1024
SIGNATURE_HEADER_PATTERN = re.compile(r"([0-9]{1,12})\.([A-Za-z0-9-]{16,64})\.([0-9a-f]{64})")


def calculate_signature(
    secret: str, timestamp: str, nonce: str, method: str, target: str, body: bytes
) -> str:
    """`target` is the path, followed by `?` and the query string if there is one."""
    message = f"{timestamp}\n{nonce}\n{method}\n{target}\n".encode() + body
    return hmac.new(secret.encode(), message, hashlib.sha256).hexdigest()


def authenticate_operator() -> None:
    match = SIGNATURE_HEADER_PATTERN.fullmatch(request.headers.get("X-Signature", ""))
    if match is None:
        raise ApiError(401, "signature_invalid", "X-Signature must be timestamp.nonce.signature")
    timestamp, nonce, signature = match.groups()
    request.max_content_length = MAX_OPERATOR_BODY_BYTES
    expected_signature = calculate_signature(
        get_settings().operator_secret,
        timestamp,
        nonce,
        request.method,
        request.full_path.removesuffix("?"),
        request.get_data(),
    )
    if not hmac.compare_digest(signature, expected_signature):
        raise ApiError(401, "signature_invalid", "signature does not match the request")
    if abs(get_current_time().timestamp() - int(timestamp)) > MAX_CLOCK_SKEW_SECONDS:
        raise ApiError(401, "signature_expired", f"timestamp is outside the window: {timestamp}")
    stored_nonce = db.session.scalar(
        insert(OperatorNonce)
        .values(nonce=nonce)
        .on_conflict_do_nothing()
        .returning(OperatorNonce.nonce)
    )
    db.session.commit()
    if stored_nonce is None:
        raise ApiError(401, "signature_replayed", f"nonce was already used: {nonce}")


def create_operator_blueprint(name: str) -> Blueprint:
    """Create a blueprint under /operator whose routes all require a signature."""
    blueprint = Blueprint(f"operator_{name}", security=[{"operatorSignature": []}])
    blueprint.url_prefix = "/operator"
    blueprint.before_request(authenticate_operator)
    return blueprint
