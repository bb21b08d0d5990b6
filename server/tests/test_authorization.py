"""Walks the route table and the socket events, so that a new one is covered when it is added."""

import uuid
from collections import defaultdict
from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import delete

from dev.simulator.operator_client import build_signature_header
from navo.accounts import sockets as account_sockets
from navo.accounts.models import Session
from navo.accounts.restrictions import ALLOWED_ENDPOINTS
from navo.database import db
from navo.extensions import socketio
from navo.market import get_operator_date
from tests.support.calls import start_call
from tests.support.resources import create_resources
from tests.support.security import get_error_code, sign_in_after_sim_change
from tests.support.users import WALLET, build_provider_destination, sign_in

PUBLIC_ENDPOINTS = {
    "auth.request_otp",
    "auth.verify_otp",
    "auth.refresh_session",
    "health.get_health",
    "health.get_readiness",
}
# Their path parameter is a catalogue entry, or a key within the caller's own list.
UNOWNED_ENDPOINTS = {
    "calls.unblock_caller",
    "fines.remove_vehicle",
    "providers.look_up_provider_account",
}
# Valid bodies, so that a request gets past validation to the lookup of its resource.
BODIES = {
    "cards.confirm_card": {"otp": "123456", "shouldSave": True},
    "lines.rename_line": {"label": "Mine"},
    "points.exchange_points": {"rewardId": "data-1gb", "costPoints": 100},
    "schedules.save_auto_top_up": {"threshold": "5", "amount": "10"},
    "schedules.update_schedule": {"frequency": "weekly", "mode": "fixed", "amount": "10"},
    "templates.update_template": {
        "name": "Mine",
        "destination": build_provider_destination(),
        "amount": None,
    },
}
IDEMPOTENCY_HEADER = {"Idempotency-Key": "key-1"}


def list_requests(app, path_values=None, *, is_operator=False):
    """Return the method and path of each route that is not public, by endpoint."""
    sample_values = defaultdict(uuid.uuid4, msisdn="+992935550101", number="1", provider_id="a")
    values = path_values or sample_values
    urls = app.url_map.bind("localhost")
    return {
        rule.endpoint: (method, urls.build(rule.endpoint, {k: values[k] for k in rule.arguments}))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint not in PUBLIC_ENDPOINTS
        and rule.rule.startswith("/operator/") == is_operator
    }


def list_unexpected_answers(client, requests, expected_code, headers):
    codes = {
        endpoint: get_error_code(client.open(path, method=method, headers=headers))
        for endpoint, (method, path) in requests.items()
    }
    assert codes, "the route table is empty"
    return {endpoint: code for endpoint, code in codes.items() if code != expected_code}


def build_bearer_header(user):
    return {"Authorization": f"Bearer {user.access_token}"}


def list_events():
    return sorted(socketio.server.handlers["/"].keys() - {"connect", "disconnect"})


def test_routes_refuse_a_request_without_a_token(app, client):
    assert list_unexpected_answers(client, list_requests(app), "unauthorized", {}) == {}


def test_routes_refuse_a_revoked_token(app, client, user):
    user.post("/auth/sign-out")
    headers = build_bearer_header(user)

    assert list_unexpected_answers(client, list_requests(app), "unauthorized", headers) == {}


def test_restricted_session_reaches_only_the_allowed_routes(app, client, user):
    headers = build_bearer_header(sign_in_after_sim_change(user))
    requests = {
        key: item for key, item in list_requests(app).items() if key != "session.end_session"
    }

    answers = list_unexpected_answers(client, requests, "session_restricted", headers)

    assert answers.keys() | {"session.end_session"} == ALLOWED_ENDPOINTS


def test_paths_hide_another_accounts_resources(app, funded_user, other_user, connect_socket):
    requests = list_requests(app, create_resources(funded_user, connect_socket))
    next_run = {"nextRun": str(get_operator_date() + timedelta(days=2))}
    codes = {}
    for rule in app.url_map.iter_rules():
        if rule.arguments and rule.endpoint in requests.keys() - UNOWNED_ENDPOINTS:
            body = BODIES.get(rule.endpoint, {})
            body = {**body, **next_run} if "frequency" in body else body
            response = other_user.send(*requests[rule.endpoint], IDEMPOTENCY_HEADER, json=body)
            codes[rule.endpoint] = get_error_code(response)

    assert {endpoint: code for endpoint, code in codes.items() if code != "not_found"} == {}
    assert len(codes) > 20


def test_bodies_and_queries_hide_another_accounts_resources(
    funded_user, other_user, connect_socket
):
    resources = create_resources(funded_user, connect_socket)
    card = {"type": "card", "cardToken": funded_user.get("/cards").json[0]["token"]}
    terms = {**BODIES["schedules.update_schedule"], "nextRun": str(get_operator_date())}
    quote = {"quoteId": resources["quote_id"]}

    responses = [
        other_user.post("/payments", quote, headers=IDEMPOTENCY_HEADER),
        other_user.post("/transfers", quote, headers=IDEMPOTENCY_HEADER),
        other_user.post("/quotes", {"source": card, "destination": WALLET, "amount": "10"}),
        other_user.post("/schedules", {**terms, "templateId": resources["template_id"]}),
        other_user.get("/home", msisdn=funded_user.msisdn),
        other_user.get("/usage", msisdn=funded_user.msisdn),
    ]

    assert [get_error_code(response) for response in responses] == ["not_found"] * len(responses)


def test_operator_routes_refuse_a_users_token(app, client, user):
    requests = list_requests(app, is_operator=True)
    headers = build_bearer_header(user)

    assert list_unexpected_answers(client, requests, "signature_invalid", headers) == {}


def test_operator_routes_refuse_the_signature_of_another_request(app, client):
    requests = list_requests(app, is_operator=True)
    headers = build_signature_header("GET", "/operator/other", b"")

    assert list_unexpected_answers(client, requests, "signature_invalid", headers) == {}


def test_operator_routes_refuse_a_replay(app, client):
    codes = set()
    for method, path in list_requests(app, is_operator=True).values():
        headers = build_signature_header(method, path, b"")
        assert client.open(path, method=method, headers=headers).status_code != 401
        codes.add(get_error_code(client.open(path, method=method, headers=headers)))

    assert codes == {"signature_replayed"}


def test_operator_routes_refuse_a_signature_older_than_five_minutes(client, clock):
    headers = build_signature_header("GET", "/operator/chat/threads", b"")
    clock.shift(301)

    response = client.get("/operator/chat/threads", headers=headers)

    assert get_error_code(response) == "signature_expired"


def test_socket_refuses_a_missing_or_revoked_token(user, connect_socket):
    user.post("/auth/sign-out")

    for token in (None, user.access_token):
        with pytest.raises(SocketConnectionError):
            connect_socket(token)


def test_events_refuse_a_revoked_session_whose_socket_stayed_open(app, user, connect_socket):
    socket = connect_socket(user.access_token)
    with app.app_context():
        db.session.execute(delete(Session))
        db.session.commit()

    assert {socket.call(event)["error"]["code"] for event in list_events()} == {"unauthorized"}


def test_restriction_denies_events_that_are_not_listed(user, connect_socket, monkeypatch):
    monkeypatch.setattr(account_sockets, "ALLOWED_EVENTS", frozenset())
    socket = connect_socket(sign_in_after_sim_change(user).access_token)

    codes = {socket.call(event)["error"]["code"] for event in list_events()}

    assert codes == {"session_restricted"}


def test_events_hide_another_accounts_resources(app, user, other_user, connect_socket):
    connect_socket(other_user.access_token)
    call = {"callId": start_call(connect_socket(user.access_token), other_user)["id"]}
    thread = {"msisdn": user.msisdn}
    payloads = {
        "call:accept": call,
        "call:end": {**call, "reason": "completed"},
        "call:signal": {**call, "type": "offer", "revision": 1, "data": "{}"},
        "call:start": {**call, "msisdn": other_user.msisdn},
        "call:sync": call,
        "message:send": {**thread, "clientId": "client-1", "text": "Hello"},
        "thread:history": thread,
        "thread:read": {**thread, "sequence": 1},
    }
    socket = connect_socket(sign_in(app, "+992935550303").access_token)

    answers = {event: socket.call(event, payloads[event]) for event in list_events()}

    assert answers.pop("call:sync") == {"data": None}
    assert answers.pop("call:start")["error"]["code"] == "validation_failed"
    assert {answer["error"]["code"] for answer in answers.values()} == {"not_found"}
