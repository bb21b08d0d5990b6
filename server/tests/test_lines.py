import time
from datetime import timedelta

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.sms import list_sms
from dev.simulator.subscribers import get_subscriber, reassign_number
from tests.support.concurrency import run_concurrently
from tests.support.lines import link_line, list_msisdns, request_link_otp
from tests.support.notifications import list_notification_types
from tests.support.users import (
    create_wrong_otp,
    fund_wallet,
    get_wallet_balance,
    send_operator_request,
    sign_in,
)

MSISDNS = [f"+99293555100{index}" for index in range(6)]
LINKED_MSISDN = MSISDNS[0]


def request_line_routes(user, msisdn):
    exchange = {"rewardId": "sms-200", "costPoints": 250}
    return [
        user.get("/home", msisdn=msisdn),
        user.get("/usage", msisdn=msisdn),
        user.get(f"/lines/{msisdn}/packages"),
        user.get(f"/lines/{msisdn}/forecast"),
        user.get(f"/lines/{msisdn}/points/entries"),
        user.post(f"/lines/{msisdn}/points/exchanges", exchange, headers={"Idempotency-Key": "k"}),
        user.send("PATCH", f"/lines/{msisdn}", json={"label": "Name"}),
        user.send("DELETE", f"/lines/{msisdn}"),
    ]


def assert_line_not_found(user, msisdn):
    assert {response.status_code for response in request_line_routes(user, msisdn)} == {404}


def recover_account(app, previous_subscriber_id, msisdn):
    body = {"previousSubscriberId": previous_subscriber_id, "msisdn": msisdn}
    return send_operator_request(app, "POST", "/operator/account-recoveries", body)


def test_linked_line_is_listed_with_its_label_and_current_balance(clock, user):
    link_line(user, LINKED_MSISDN, label=" Зарина ")
    get_subscriber(LINKED_MSISDN).balance -= 488
    clock.shift(timedelta(seconds=11))

    line = user.get("/lines").json["items"][1]

    assert (line["label"], line["phoneBalance"], line["isStale"]) == ("Зарина", "12.00", False)


def test_link_sms_names_the_requester_and_what_it_grants(user):
    request_link_otp(user, LINKED_MSISDN)

    assert "+992 93 555 0101 see this line's balances" in list_sms(LINKED_MSISDN)[0]["text"]


def test_wrong_code_links_nothing(user):
    request_link_otp(user, LINKED_MSISDN)

    response = user.post(
        "/lines", {"msisdn": LINKED_MSISDN, "otp": create_wrong_otp(LINKED_MSISDN)}
    )

    assert (response.json["code"], list_msisdns(user)) == ("otp_invalid", [user.msisdn])


def test_code_works_only_for_the_account_that_requested_it(user, other_user):
    otp = request_link_otp(user, LINKED_MSISDN)

    response = other_user.post("/lines", {"msisdn": LINKED_MSISDN, "otp": otp})

    assert response.json["code"] == "otp_invalid"


def test_own_number_is_refused_before_a_code_is_sent(user):
    assert user.post("/lines/otp", {"msisdn": user.msisdn}).json["code"] == "line_already_linked"


def test_concurrent_links_stop_at_five_lines(user):
    bodies = [{"msisdn": msisdn, "otp": request_link_otp(user, msisdn)} for msisdn in MSISDNS]

    responses = run_concurrently(lambda body: user.post("/lines", body), bodies)

    assert [response.json.get("code") for response in responses].count("line_limit_reached") == 2
    assert len(list_msisdns(user)) == 5


def test_concurrent_links_of_one_number_add_it_once(user):
    body = {"msisdn": LINKED_MSISDN, "otp": request_link_otp(user, LINKED_MSISDN)}

    responses = run_concurrently(lambda _: user.post("/lines", body), range(4))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(("label", "expected_label"), [("Work", "Work"), ("  ", None)])
def test_rename_sets_or_clears_the_label(user, label, expected_label):
    link_line(user, LINKED_MSISDN, label="Old")

    user.send("PATCH", f"/lines/{LINKED_MSISDN}", json={"label": label})

    assert user.get("/home", msisdn=LINKED_MSISDN).json["line"]["label"] == expected_label


def test_primary_line_cannot_be_removed(user):
    assert user.send("DELETE", f"/lines/{user.msisdn}").json["code"] == "line_is_primary"


def test_no_route_serves_the_line_of_another_account(user, other_user):
    assert_line_not_found(user, other_user.msisdn)


def test_no_route_serves_a_removed_line(user):
    link_line(user, LINKED_MSISDN)

    user.send("DELETE", f"/lines/{LINKED_MSISDN}")

    assert_line_not_found(user, LINKED_MSISDN)


def test_link_is_one_way(user, other_user):
    link_line(user, other_user.msisdn)

    assert_line_not_found(other_user, user.msisdn)


def test_holder_is_notified_and_sees_who_linked_the_line(user, other_user):
    link_line(user, other_user.msisdn)

    grants = other_user.get("/line-grants").json["items"]

    assert [grant["msisdn"] for grant in grants] == [user.msisdn]
    assert list_notification_types(other_user) == ["line_linked"]


def test_revoked_link_loses_every_route(user, other_user):
    link_line(user, other_user.msisdn)
    grant = other_user.get("/line-grants").json["items"][0]

    other_user.send("DELETE", f"/line-grants/{grant['id']}")

    assert_line_not_found(user, other_user.msisdn)
    assert list_notification_types(user) == ["line_revoked"]


def test_only_the_holder_can_revoke_a_link(app, user, other_user):
    link_line(user, other_user.msisdn)
    grant = other_user.get("/line-grants").json["items"][0]

    response = sign_in(app, MSISDNS[1]).send("DELETE", f"/line-grants/{grant['id']}")

    assert response.status_code == 404


def test_lines_show_their_snapshots_while_billing_is_down(clock, user):
    link_line(user, LINKED_MSISDN)
    clock.shift(timedelta(minutes=5))
    set_fault("billing", "server_error")

    lines = user.get("/lines").json["items"]

    assert [(line["phoneBalance"], line["isStale"]) for line in lines] == [("500.00", True)] * 2


def test_lines_are_fetched_from_billing_concurrently(clock, user):
    for msisdn in MSISDNS[:4]:
        link_line(user, msisdn)
    clock.shift(timedelta(minutes=5))
    set_fault("billing", "delay", delay_ms=1000)
    start_time = time.monotonic()

    assert len(list_msisdns(user)) == 5
    assert time.monotonic() - start_time < 5


def test_reassigned_number_leaves_the_list(clock, user):
    link_line(user, LINKED_MSISDN)
    reassign_number(LINKED_MSISDN)
    clock.shift(timedelta(seconds=11))

    assert list_msisdns(user) == [user.msisdn]


def test_old_link_gets_no_usage_of_the_new_holder(user):
    link_line(user, LINKED_MSISDN)

    reassign_number(LINKED_MSISDN)

    assert user.get("/usage", msisdn=LINKED_MSISDN).status_code == 404


def test_new_holder_inherits_no_links(app, user):
    link_line(user, LINKED_MSISDN)
    reassign_number(LINKED_MSISDN)

    assert sign_in(app, LINKED_MSISDN).get("/line-grants").json["items"] == []


@pytest.mark.parametrize("has_empty_account", [False, True])
def test_operator_moves_a_detached_account_to_a_new_number(app, funded_user, has_empty_account):
    subscriber_id = get_subscriber(funded_user.msisdn).id
    reassign_number(funded_user.msisdn)
    if has_empty_account:
        sign_in(app, MSISDNS[1])

    recover_account(app, subscriber_id, MSISDNS[1])

    assert get_wallet_balance(sign_in(app, MSISDNS[1])) == "100.00"


def test_recovery_refuses_a_number_whose_account_holds_money(app, user, other_user):
    subscriber_id = get_subscriber(user.msisdn).id
    reassign_number(user.msisdn)
    fund_wallet(other_user, "5")

    assert recover_account(app, subscriber_id, other_user.msisdn).status_code == 409


def test_recovery_refuses_an_account_that_still_has_its_number(app, user):
    assert recover_account(app, get_subscriber(user.msisdn).id, MSISDNS[1]).status_code == 404
