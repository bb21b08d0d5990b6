from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.users import sign_in


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_home(client, access_token):
    return client.get("/home", headers={"Authorization": f"Bearer {access_token}"})


@pytest.mark.parametrize("access_token", ["", "undecodable", "a.b.c"])
def test_invalid_access_token_is_unauthorized(client, access_token):
    assert get_home(client, access_token).status_code == 401


def test_access_token_expires_after_fifteen_minutes(client, clock, user):
    clock.shift(timedelta(minutes=16))

    assert get_home(client, user.access_token).status_code == 401


def test_access_token_that_was_accepted_before_still_expires(client, clock, user):
    assert get_home(client, user.access_token).status_code == 200

    clock.shift(timedelta(minutes=16))

    assert get_home(client, user.access_token).status_code == 401


def test_refresh_returns_the_same_successor_until_it_is_used(client, user):
    lost_response = refresh_session(client, user.refresh_token)

    retry_response = refresh_session(client, user.refresh_token)

    assert retry_response.json["refreshToken"] == lost_response.json["refreshToken"]
    assert retry_response.json["refreshToken"] != user.refresh_token


def test_superseded_refresh_token_revokes_the_session(client, user):
    superseded_token = user.refresh_token
    user.refresh()
    user.refresh()

    assert refresh_session(client, superseded_token).status_code == 401
    assert user.get("/home").status_code == 401


def test_idle_session_expires_after_ninety_days(client, clock, user):
    clock.shift(timedelta(days=91))

    assert refresh_session(client, user.refresh_token).status_code == 401


def test_sign_out_revokes_only_its_own_session(app, user):
    second_device = sign_in(app, user.msisdn, id="installation-2")

    user.post("/auth/sign-out")

    assert user.get("/home").status_code == 401
    assert second_device.get("/home").status_code == 200


def test_socket_refuses_an_invalid_token(connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket("undecodable")


def test_sign_out_disconnects_the_socket(connect_socket, user):
    socket = connect_socket(user.access_token)

    user.post("/auth/sign-out")

    assert socket.wait_for_disconnect()
