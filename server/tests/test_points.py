import uuid
from datetime import timedelta

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.subscribers import get_subscriber, reassign_number
from navo.points.tasks import reconcile_pending_exchanges
from tests.support.concurrency import run_concurrently
from tests.support.lines import link_line
from tests.support.notifications import list_notification_types
from tests.support.users import send_operator_request, sign_in

REWARD = {"rewardId": "data-1024", "costPoints": 500}


def credit_points(user, points, event_id=None):
    body = {
        "eventId": event_id or str(uuid.uuid4()),
        "subscriberId": get_subscriber(user.msisdn).id,
        "points": points,
        "reason": {"en": "Bonus"},
    }
    return send_operator_request(user.app, "POST", "/operator/points", body)


def exchange_points(user, key=None, **body):
    headers = {"Idempotency-Key": key or str(uuid.uuid4())}
    return user.post(f"/lines/{user.msisdn}/points/exchanges", REWARD | body, headers=headers)


def get_balance(user, **query):
    return user.get("/home", **query).json["points"]["balance"]


def get_entry_page(user, **query):
    return user.get(f"/lines/{user.msisdn}/points/entries", **query).json


def count_reward_packages(user):
    return [package["total"] for package in user.get("/home").json["packages"]].count(1024)


def fail_delivery(user, mode):
    set_fault("billing", mode, path_suffix=f"{get_subscriber(user.msisdn).id}/rewards")


def run_reconciliation(clock):
    clock.shift(timedelta(minutes=1))
    reconcile_pending_exchanges.delay()


@pytest.fixture
def user_with_points(user):
    """A user with 1,200 points."""
    credit_points(user, 1200)
    return user


def test_webhook_credits_once_per_event_id(user):
    responses = run_concurrently(lambda _: credit_points(user, 100, "event-1"), range(4))

    assert [response.json["isDuplicate"] for response in responses].count(False) == 1
    assert get_balance(user) == 100


def test_webhook_refuses_an_event_id_with_other_content(user):
    credit_points(user, 100, "event-1")

    assert credit_points(user, 200, "event-1").status_code == 409


@pytest.mark.parametrize("points", [0, -5, 1.5, "10", 10**12])
def test_webhook_refuses_invalid_points(user, points):
    assert credit_points(user, points).status_code == 422


def test_webhook_requires_a_signature(client):
    assert client.post("/operator/points", json={}).status_code == 401


def test_exchange_debits_points_and_adds_the_package(user_with_points):
    assert exchange_points(user_with_points).json["status"] == "success"
    assert (get_balance(user_with_points), count_reward_packages(user_with_points)) == (700, 1)


def test_concurrent_retries_debit_once(user_with_points):
    responses = run_concurrently(lambda _: exchange_points(user_with_points, "key-1"), range(5))

    assert len({response.json["id"] for response in responses}) == 1
    assert (get_balance(user_with_points), count_reward_packages(user_with_points)) == (700, 1)


def test_concurrent_exchanges_never_go_below_zero(user_with_points):
    responses = run_concurrently(lambda _: exchange_points(user_with_points), range(5))

    assert [response.json.get("code") for response in responses].count("insufficient_points") == 3
    assert (get_balance(user_with_points), count_reward_packages(user_with_points)) == (200, 2)


def test_key_is_bound_to_its_reward(user_with_points):
    exchange_points(user_with_points, "key-1")

    assert (
        exchange_points(user_with_points, "key-1", rewardId="sms-200", costPoints=250).status_code
        == 409
    )


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"rewardId": "unknown"}, "reward_unavailable"),
        ({"rewardId": "sms-1000", "costPoints": 900}, "reward_unavailable"),
        ({"costPoints": 400}, "reward_price_changed"),
        ({"rewardId": "data-10240", "costPoints": 3000}, "insufficient_points"),
    ],
)
def test_refused_exchange_debits_nothing(user_with_points, body, expected_code):
    assert exchange_points(user_with_points, **body).json["code"] == expected_code
    assert get_balance(user_with_points) == 1200


def test_points_return_when_billing_refuses(user_with_points):
    fail_delivery(user_with_points, "client_error")

    assert exchange_points(user_with_points).json["status"] == "failed"
    assert [entry["delta"] for entry in get_entry_page(user_with_points)["items"]] == [
        500,
        -500,
        1200,
    ]
    assert get_balance(user_with_points) == 1200


@pytest.mark.parametrize("mode", ["server_error", "drop_response"])
def test_unanswered_exchange_is_reconciled_once(clock, user_with_points, mode):
    fail_delivery(user_with_points, mode)
    assert exchange_points(user_with_points).json["status"] == "pending"
    assert get_entry_page(user_with_points)["items"][0]["isPending"]
    set_fault("billing", "none")

    run_reconciliation(clock)
    run_reconciliation(clock)

    assert (get_balance(user_with_points), count_reward_packages(user_with_points)) == (700, 1)
    assert list_notification_types(user_with_points).count("reward_delivered") == 1


def test_points_return_when_billing_refuses_during_reconciliation(clock, user_with_points):
    fail_delivery(user_with_points, "server_error")
    exchange_points(user_with_points)
    fail_delivery(user_with_points, "client_error")

    run_reconciliation(clock)

    assert (get_balance(user_with_points), list_notification_types(user_with_points)[0]) == (
        1200,
        "reward_failed",
    )


@pytest.mark.parametrize(("kind", "expected_deltas"), [("earned", [1200]), ("spent", [-500])])
def test_history_filters_by_kind(user_with_points, kind, expected_deltas):
    exchange_points(user_with_points)

    entries = get_entry_page(user_with_points, kind=kind)["items"]

    assert [entry["delta"] for entry in entries] == expected_deltas


def test_history_pages_hold_every_entry_once(user):
    for points in range(1, 36):
        credit_points(user, points)

    first_page = get_entry_page(user)
    second_page = get_entry_page(user, cursor=first_page["nextCursor"])

    deltas = [entry["delta"] for entry in first_page["items"] + second_page["items"]]
    assert deltas == list(range(35, 0, -1))


def test_earned_this_month_leaves_out_earlier_months(clock, user_with_points):
    clock.shift(timedelta(days=32))
    credit_points(user_with_points, 80)

    assert user_with_points.get("/home").json["points"] == {"balance": 1280, "earnedThisMonth": 80}


def test_linked_line_has_its_own_points(user_with_points, other_user):
    link_line(other_user, user_with_points.msisdn)

    assert (get_balance(other_user), get_balance(other_user, msisdn=user_with_points.msisdn)) == (
        0,
        1200,
    )


def test_new_holder_of_a_number_has_no_points_of_the_old_one(app, user_with_points):
    reassign_number(user_with_points.msisdn)

    new_holder = sign_in(app, user_with_points.msisdn)

    assert (get_balance(new_holder), get_entry_page(new_holder)["items"]) == (0, [])
