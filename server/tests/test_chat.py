import os
import socket as socket_module
import subprocess
import sys
from datetime import timedelta

import pytest
import requests

from navo.chat.tasks import notify_unread_replies
from tests.support.chat import list_texts, list_waiting_threads, post_reply, send_message
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.schedules import list_notification_bodies
from tests.support.sockets import SocketClient
from tests.support.users import make_payment, send_operator_request, sign_in


@pytest.fixture
def socket(connect_socket, user):
    return connect_socket(user.access_token)


@pytest.fixture
def second_api_url(settings):
    """Another API process on the same PostgreSQL and Redis."""
    environment = {
        name.upper(): str(value)
        for name, value in settings.model_dump().items()
        if value is not None
    }
    with socket_module.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "gunicorn", "--worker-class=gevent", "--no-control-socket"]
        process = subprocess.Popen(
            [*command, "--graceful-timeout=1", f"--bind=fd://{listener.fileno()}", "navo.wsgi:app"],
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        requests.get(f"{url}/ready", timeout=60)
        yield url
        process.terminate()
        process.wait()


def test_message_is_acknowledged_with_its_client_id(socket, user):
    send_message(socket, user, "Hello", clientId="client-1")

    assert socket.wait_for_event("message:ack")["clientId"] == "client-1"


def test_retry_with_one_client_id_stores_one_message(socket, user):
    for _ in range(2):
        send_message(socket, user, "Hello", clientId="client-1")

    assert (list_texts(socket, user), len(socket.list_payloads("message:ack"))) == (["Hello"], 2)


def test_concurrent_replies_get_sequences_without_gaps(app, socket, user):
    send_message(socket, user, "Hello")
    thread_id = list_waiting_threads(app)[0]["id"]

    replies = run_concurrently(lambda index: post_reply(app, thread_id, str(index)), range(8))

    assert sorted(reply.json["sequence"] for reply in replies) == list(range(2, 10))


def test_other_device_sees_the_message_live(app, connect_socket, socket, user):
    other_socket = connect_socket(sign_in(app, user.msisdn, id="installation-2").access_token)

    send_message(socket, user, "<b>Салом</b>")

    assert other_socket.wait_for_event("message:new")["text"] == "<b>Салом</b>"


def test_history_pages_backwards(app, socket, user):
    send_message(socket, user, "first")
    thread_id = list_waiting_threads(app)[0]["id"]
    for index in range(40):
        post_reply(app, thread_id, str(index))

    assert (len(list_texts(socket, user)), list_texts(socket, user, before=2)) == (40, ["first"])


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("  ", "message_empty"), ("x" * 2001, "message_too_long"), (5, "validation_failed")],
    ids=["empty", "too long", "not text"],
)
def test_bad_message_is_refused_and_the_socket_stays_usable(socket, user, text, expected_code):
    assert send_message(socket, user, text)["error"]["code"] == expected_code
    assert "error" not in send_message(socket, user, "Hello")


@pytest.mark.parametrize("payload", [None, "text", [1], {"msisdn": {}}])
def test_malformed_event_is_refused(socket, payload):
    assert socket.call("message:send", payload)["error"]["code"] == "validation_failed"


def test_flood_is_refused(socket, user):
    acknowledgements = [send_message(socket, user, "Hello") for _ in range(31)]

    assert ["error" in item for item in acknowledgements] == [False] * 30 + [True]


def test_message_carries_its_transaction(socket, funded_user):
    transaction = make_payment(funded_user, "40")

    send_message(socket, funded_user, "", transactionId=transaction["id"])

    assert socket.wait_for_event("message:ack")["transaction"] == transaction


def test_transaction_of_another_account_cannot_be_attached(connect_socket, funded_user, other_user):
    other_socket = connect_socket(other_user.access_token)

    result = send_message(
        other_socket, other_user, "", transactionId=make_payment(funded_user, "40")["id"]
    )

    assert result["error"]["code"] == "not_found"


def test_thread_of_an_unlinked_line_is_not_found(socket, other_user):
    assert (
        socket.call("thread:history", {"msisdn": other_user.msisdn})["error"]["code"] == "not_found"
    )


def test_reply_ends_the_wait(app, socket, user):
    send_message(socket, user, "Hello")

    post_reply(app, list_waiting_threads(app)[0]["id"], "Hi")

    assert list_waiting_threads(app) == []


def test_typing_reaches_the_user(app, socket, user):
    send_message(socket, user, "Hello")

    send_operator_request(
        app, "POST", f"/operator/chat/threads/{list_waiting_threads(app)[0]['id']}/typing"
    )

    assert socket.wait_for_event("thread:typing") == {"msisdn": user.msisdn}


@pytest.mark.parametrize(("read_sequence", "expected_count"), [(1, 1), (2, 0)])
def test_only_an_unread_reply_notifies(app, clock, socket, user, read_sequence, expected_count):
    send_message(socket, user, "Hello")
    post_reply(app, list_waiting_threads(app)[0]["id"], "Hi")
    socket.call("thread:read", {"msisdn": user.msisdn, "sequence": read_sequence})
    clock.shift(timedelta(seconds=5))

    notify_unread_replies.delay()

    assert len(list_notification_bodies(app, "chat_reply")) == expected_count


def test_reply_through_one_process_reaches_a_socket_on_another(app, second_api_url, user):
    socket = SocketClient(second_api_url, user.access_token)
    send_message(socket, user, "Hello")

    post_reply(app, list_waiting_threads(app)[0]["id"], "Hi")

    wait_until(lambda: len(socket.list_payloads("message:new")) == 2)
    socket.close()
    assert socket.list_payloads("message:new")[1]["text"] == "Hi"
