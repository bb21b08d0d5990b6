"""Each list route runs a fixed number of statements, whatever its number of rows."""

import uuid
from datetime import timedelta

import pytest
from sqlalchemy import event

from dev.simulator.cards import PROFILES
from dev.simulator.subscribers import get_subscriber
from navo.database import db
from navo.market import get_current_time
from tests.support.cards import add_card, confirm_quote
from tests.support.chat import list_waiting_threads, send_message
from tests.support.lines import link_line
from tests.support.schedules import create_schedule, run_scheduler
from tests.support.users import (
    build_provider_destination,
    create_quote,
    make_payment,
    send_operator_request,
    sign_in,
)

MSISDN = "+992935550101"


def build_msisdn(index):
    return f"+99293555030{index}"


def add_payment(user, index):
    make_payment(user, "10", destination=build_provider_destination(f"1042778{index}"))


def add_schedule(user, index):
    return create_schedule(user, build_provider_destination(f"1042778{index}"), amount="10")


def add_transfer(user, index):
    sign_in(user.app, build_msisdn(index))
    destination = {"type": "recipient_wallet", "msisdn": build_msisdn(index)}
    confirm_quote(user, create_quote(user, "10", destination=destination))


def add_line(user, index):
    link_line(user, build_msisdn(index))


def add_top_up(user, index):
    add_line(user, index)
    body = {"threshold": "5", "amount": "10"}
    user.send("PUT", f"/lines/{build_msisdn(index)}/auto-top-up", json=body)


def add_grant(user, index):
    link_line(sign_in(user.app, build_msisdn(index)), MSISDN)


def add_device(user, index):
    sign_in(user.app, MSISDN, id=f"other-{index}")


def add_points(user, index):
    body = {"eventId": str(index), "points": 5, "reason": {"en": "Bonus"}}
    body["subscriberId"] = get_subscriber(MSISDN).id
    send_operator_request(user.app, "POST", "/operator/points", body)


def add_call(user, index):
    call = {"id": str(uuid.uuid4()), "number": build_msisdn(index)}
    call["startedAt"] = (get_current_time() - timedelta(hours=1)).isoformat()
    user.post("/calls/cellular", {"calls": [call]})


def add_blocked_caller(user, index):
    user.post("/calls/blocked", {"msisdn": build_msisdn(index)})


def add_vehicle(user, index):
    user.post("/vehicles", {"number": f"123{index}AB01"})


def add_saved_card(user, index):
    add_card(user, PROFILES[["milli", "visa"][index]].number)


def record_statements(app, send_request):
    """Return the response and statements of a second request, whose caches the first has filled."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    send_request()
    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    response = send_request()
    event.remove(engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200, response.json
    return response, statements


def assert_statement_count(app, send_request, add_row, expected_count):
    sizes = []
    for index in range(2):
        add_row(index)
        response, statements = record_statements(app, send_request)
        assert len(statements) == expected_count, statements
        sizes.append(len(response.data))
    assert sizes[1] > sizes[0], "add_row must add a row to the response"


@pytest.mark.parametrize(
    ("path", "add_row", "expected_count"),
    [
        ("/auto-top-ups", add_top_up, 2),
        ("/calls?type=cellular", add_call, 5),
        ("/calls/blocked", add_blocked_caller, 2),
        ("/cards", add_saved_card, 2),
        ("/devices", add_device, 2),
        ("/history", add_payment, 4),
        ("/history?search=1042", add_payment, 4),
        ("/history/cashback", add_payment, 2),
        ("/history/statement", add_payment, 3),
        ("/home", add_schedule, 2),
        ("/line-grants", add_grant, 3),
        ("/lines", add_line, 3),
        (f"/lines/{MSISDN}/points/entries", add_points, 3),
        ("/notifications", add_points, 2),
        ("/recipients/recent", add_transfer, 2),
        ("/schedules", add_schedule, 2),
        ("/templates", add_schedule, 2),
        ("/vehicles", add_vehicle, 2),
    ],
)
def test_list_route(app, clock, funded_user, path, add_row, expected_count):
    clock.move_to(get_current_time(), tick=False)
    assert_statement_count(
        app,
        lambda: funded_user.send("GET", path),
        lambda index: add_row(funded_user, index),
        expected_count,
    )


def test_schedule_runs(app, clock, funded_user):
    path = f"/schedules/{add_schedule(funded_user, 0)['id']}/runs"
    assert_statement_count(
        app, lambda: funded_user.get(path), lambda _: run_scheduler(clock, day_offset=7), 3
    )


def test_providers(app, user):
    assert len(record_statements(app, lambda: user.get("/providers"))[1]) == 2


def test_waiting_threads(app, connect_socket):
    def add_thread(index):
        user = sign_in(app, build_msisdn(index))
        send_message(connect_socket(user.access_token), user, "Hello")

    assert_statement_count(
        app, lambda: send_operator_request(app, "GET", "/operator/chat/threads"), add_thread, 2
    )


def test_thread_messages(app, user, connect_socket):
    socket = connect_socket(user.access_token)
    send_message(socket, user, "Hello")
    path = f"/operator/chat/threads/{list_waiting_threads(app)[0]['id']}/messages"
    assert_statement_count(
        app,
        lambda: send_operator_request(app, "GET", path),
        lambda _: send_message(socket, user, "Hello"),
        4,
    )
