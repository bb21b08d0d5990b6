from datetime import timedelta

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.push import list_push_messages
from navo.accounts.models import Device
from navo.database import db
from navo.localization import get_language
from navo.notifications.push import push_to_account
from navo.notifications.service import add_notification
from navo.notifications.tasks import send_notifications
from tests.support.concurrency import run_concurrently
from tests.support.notifications import register_push_token
from tests.support.users import sign_in

CONTENT = {
    "render_title": lambda: f"Title in {get_language()}",
    "render_body": lambda: "Body",
    "route": "/points",
}


def add_notifications(user, count=1):
    with user.app.app_context():
        for _ in range(count):
            add_notification(user.account_id, "test", **CONTENT)
        db.session.commit()


def list_inbox(user):
    return user.get("/notifications").json["items"]


@pytest.mark.parametrize("platform", ["android", "ios"])
def test_notification_is_pushed_with_its_route(app, platform):
    user = sign_in(app, "+992935550101", platform=platform)
    token = register_push_token(user)
    add_notifications(user)

    send_notifications.delay()

    assert [message["data"]["route"] for message in list_push_messages(token)] == ["/points"]


def test_push_uses_the_language_of_the_account(user):
    token = register_push_token(user)
    user.send("PATCH", "/profile", json={"language": "tg"})
    add_notifications(user)

    send_notifications.delay()

    assert list_push_messages(token)[0]["title"] == "Title in tg"


def test_concurrent_workers_push_each_notification_once(user):
    token = register_push_token(user)
    add_notifications(user, count=250)

    run_concurrently(lambda _: send_notifications(), range(4))

    assert len(list_push_messages(token)) == 250


def test_push_is_retried_after_a_gateway_outage(clock, user):
    token = register_push_token(user)
    add_notifications(user)
    set_fault("push", "server_error")
    send_notifications.delay()
    set_fault("push", "none")
    clock.shift(timedelta(seconds=31))

    send_notifications.delay()

    assert len(list_push_messages(token)) == 1


def test_socket_event_is_emitted_while_the_push_gateway_is_down(connect_socket, user):
    register_push_token(user)
    socket = connect_socket(user.access_token)
    set_fault("push", "server_error")
    add_notifications(user)

    send_notifications.delay()

    assert socket.wait_for_event("notification:new") == {"id": list_inbox(user)[0]["id"]}


def test_invalid_token_is_dropped(app, user):
    register_push_token(user, "invalid-token")
    add_notifications(user)

    send_notifications.delay()

    with app.app_context():
        assert db.session.query(Device.push_token).scalar() is None


def test_push_token_ends_with_its_session(user):
    token = register_push_token(user)
    user.post("/auth/sign-out")
    add_notifications(user)

    send_notifications.delay()

    assert list_push_messages(token) == []


def test_push_token_belongs_to_the_last_account_that_registered_it(user, other_user):
    token = register_push_token(user)
    register_push_token(other_user, token)
    add_notifications(user)

    send_notifications.delay()

    assert list_push_messages(token) == []


def test_immediate_push_leaves_no_inbox_row(app, user):
    token = register_push_token(user)

    with app.app_context():
        assert push_to_account(user.account_id, "test", **CONTENT)

    assert (len(list_push_messages(token)), list_inbox(user)) == (1, [])


def test_inbox_holds_only_the_notifications_of_its_account(user, other_user):
    add_notifications(user)

    assert (len(list_inbox(user)), list_inbox(other_user)) == (1, [])


@pytest.mark.parametrize(("is_single", "expected_unread_count"), [(True, 1), (False, 0)])
def test_reading_lowers_the_unread_count(user, is_single, expected_unread_count):
    add_notifications(user, count=2)

    body = {"notificationId": list_inbox(user)[0]["id"]} if is_single else {}
    user.post("/notifications/read", body)

    assert user.get("/home").json["unreadNotificationCount"] == expected_unread_count


def test_another_account_cannot_mark_a_notification_read(user, other_user):
    add_notifications(user)

    other_user.post("/notifications/read", {"notificationId": list_inbox(user)[0]["id"]})

    assert list_inbox(user)[0]["readAt"] is None
