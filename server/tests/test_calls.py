import base64
import hmac
import time

import pytest
from sqlalchemy import select

from dev.simulator.push import list_push_messages
from navo.accounts.models import Session
from navo.calls import dialing
from navo.calls.tasks import expire_calls
from navo.database import db
from navo.notifications.models import Notification
from tests.support.calls import (
    accept_call,
    dial_user,
    end_call,
    list_directions,
    list_logs,
    send_offer,
    start_call,
    wait_for_end_reason,
)
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.notifications import register_push_token
from tests.support.users import sign_in


@pytest.fixture
def caller(user, connect_socket):
    return connect_socket(user.access_token)


@pytest.fixture
def callee(other_user, connect_socket):
    return connect_socket(other_user.access_token)


@pytest.fixture
def second_device(app, other_user, connect_socket):
    return connect_socket(sign_in(app, other_user.msisdn, id="installation-2").access_token)


@pytest.fixture
def third_party(app, connect_socket):
    return connect_socket(sign_in(app, "+992935550303").access_token)


@pytest.fixture
def active_call(caller, callee, other_user):
    call = start_call(caller, other_user)
    accept_call(callee, call)
    return call


def run_expiry(app):
    with app.app_context():
        expire_calls()


def get_socket_id(app, user):
    with app.app_context():
        return db.session.scalar(select(Session.socket_id).filter_by(account_id=user.account_id))


def test_call_rings_every_device_of_callee(caller, callee, second_device, user, other_user):
    start_call(caller, other_user)

    for device in (callee, second_device):
        call = device.wait_for_event("call:updated", status="ringing", isIncoming=True)
        assert call["peerMsisdn"] == user.msisdn


def test_call_is_pushed_to_closed_app(caller, other_user):
    token = register_push_token(other_user)

    start_call(caller, other_user)

    assert [push["title"] for push in list_push_messages(token)] == ["Incoming internet call"]


def test_only_one_device_can_accept(caller, callee, second_device, other_user):
    call = start_call(caller, other_user)
    devices = [callee, second_device]

    results = run_concurrently(lambda device: accept_call(device, call), devices)

    [loser] = [device for device, result in zip(devices, results, strict=True) if "error" in result]
    assert wait_for_end_reason(loser, call) == "answered_elsewhere"
    assert end_call(loser, call)["error"]["code"] == "not_found"


def test_signal_reaches_peer(active_call, caller, callee):
    send_offer(caller, active_call)

    assert callee.wait_for_event("call:signal")["data"] == '{"sdp":"v=0"}'


@pytest.mark.parametrize("act", [accept_call, end_call, send_offer])
@pytest.mark.parametrize("is_answered", [False, True])
def test_third_user_cannot_act_on_call(caller, callee, third_party, other_user, act, is_answered):
    call = start_call(caller, other_user)
    if is_answered:
        accept_call(callee, call)

    assert act(third_party, call)["error"]["code"] == "not_found"
    assert caller.call("call:sync", {"callId": call["id"]})["data"]["status"] != "ended"


def test_third_user_cannot_read_call(active_call, third_party):
    assert third_party.call("call:sync", {"callId": active_call["id"]}) == {"data": None}


def test_caller_cannot_accept_own_call(caller, other_user):
    assert accept_call(caller, start_call(caller, other_user))["error"]["code"] == "not_found"


def test_hang_up_logs_duration_for_both(clock, active_call, caller, callee, user, other_user):
    clock.shift(20)

    end_call(callee, active_call)

    assert wait_for_end_reason(caller, active_call) == "completed"
    assert (list_directions(user), list_directions(other_user)) == (["out"], ["in"])
    assert 20 <= list_logs(user)[0]["durationSec"] < 25


def test_declined_call_is_not_missed(caller, callee, other_user):
    call = start_call(caller, other_user)

    end_call(callee, call)

    assert wait_for_end_reason(caller, call) == "declined"
    assert list_directions(other_user) == ["in"]


def test_cancelled_call_notifies_callee(app, caller, other_user):
    end_call(caller, start_call(caller, other_user))

    assert list_directions(other_user) == ["missed"]
    with app.app_context():
        statement = select(Notification.account_id).filter_by(type="missed_call")
        assert db.session.scalars(statement).all() == [other_user.account_id]


def test_callee_in_call_is_busy(active_call, third_party, other_user):
    assert start_call(third_party, other_user)["endReason"] == "busy"


def test_caller_in_call_cannot_start_another(active_call, caller, other_user):
    assert dial_user(caller, other_user)["error"]["code"] == "call_in_progress"


def test_simultaneous_calls_both_end(caller, callee, user, other_user):
    pairs = [(caller, other_user), (callee, user)]

    first, second = run_concurrently(lambda pair: start_call(*pair), pairs)

    for socket, call in ((caller, first), (callee, second)):
        assert (call["endReason"] or wait_for_end_reason(socket, call)) == "simultaneous"


def test_unanswered_call_ends_after_45_seconds(app, clock, caller, callee, other_user):
    call = start_call(caller, other_user)
    clock.shift(45)

    run_expiry(app)

    assert wait_for_end_reason(caller, call) == wait_for_end_reason(callee, call) == "no_answer"


def test_call_ends_when_peer_stays_disconnected(
    app, clock, active_call, caller, callee, other_user
):
    callee.close()
    wait_until(lambda: get_socket_id(app, other_user) is None)
    clock.shift(30)

    run_expiry(app)

    assert wait_for_end_reason(caller, active_call) == "connection_lost"


def test_connected_call_does_not_expire(app, clock, active_call, caller):
    clock.shift(31)

    run_expiry(app)

    assert send_offer(caller, active_call) == {"data": None}


def test_sync_returns_ringing_call_to_launched_app(caller, other_user, connect_socket):
    call = start_call(caller, other_user)

    result = connect_socket(other_user.access_token).call("call:sync", {"callId": None})

    assert (result["data"]["id"], result["data"]["isIncoming"]) == (call["id"], True)


def test_sync_ends_call_that_device_no_longer_has(active_call, caller, callee):
    callee.call("call:sync", {"callId": None})

    assert wait_for_end_reason(caller, active_call) == "connection_lost"


def test_blocked_caller_rings_nobody(caller, callee, user, other_user):
    other_user.post("/calls/blocked", {"msisdn": user.msisdn})

    call = start_call(caller, other_user)

    assert call["status"] == "ringing"
    assert accept_call(callee, call)["error"]["code"] == "not_found"
    end_call(caller, call)
    assert list_logs(other_user) == []


def test_unblock_removes_number(user, other_user):
    user.post("/calls/blocked", {"msisdn": other_user.msisdn})

    user.send("DELETE", f"/calls/blocked/{other_user.msisdn}")

    assert user.get("/calls/blocked").json == []


def test_hidden_account_takes_only_return_calls(caller, callee, user, other_user):
    other_user.send("PUT", "/contacts/discoverability", json={"isDiscoverable": False})
    assert start_call(caller, other_user)["endReason"] == "unavailable"

    end_call(callee, start_call(callee, user))

    assert start_call(caller, other_user)["status"] == "ringing"


def test_start_is_rate_limited(monkeypatch, caller, other_user):
    monkeypatch.setattr(dialing, "MAX_HOURLY_CALL_COUNT", 1)
    end_call(caller, start_call(caller, other_user))

    assert dial_user(caller, other_user)["error"]["code"] == "rate_limited"


def test_turn_credential_is_signed_and_expires(settings, caller, other_user):
    [server] = dial_user(caller, other_user)["data"]["iceServers"]

    digest = hmac.digest(settings.turn_secret.encode(), server["username"].encode(), "sha1")
    assert base64.b64decode(server["credential"]) == digest
    assert int(server["username"].split(":")[0]) == pytest.approx(time.time() + 4 * 3600, abs=60)
