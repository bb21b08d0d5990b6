"""Signs requests to Navo's /operator routes, as the operator's systems do."""

import time
import uuid
from typing import Any

import requests

from dev.settings import OPERATOR_SECRET, get_api_url
from navo.operator.authentication import calculate_signature


def build_signature_header(method: str, target: str, body: bytes) -> dict[str, str]:
    timestamp, nonce = str(int(time.time())), uuid.uuid4().hex
    signature = calculate_signature(OPERATOR_SECRET, timestamp, nonce, method, target, body)
    return {"X-Signature": f"{timestamp}.{nonce}.{signature}"}


def call_operator_api(method: str, path: str, **options: Any) -> requests.Response:
    prepared = requests.Request(method, get_api_url() + path, **options).prepare()
    body = prepared.body if isinstance(prepared.body, bytes) else b""
    prepared.headers.update(build_signature_header(method, prepared.path_url, body))
    with requests.Session() as session:
        return session.send(prepared, timeout=10)
