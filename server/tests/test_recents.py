import uuid
from datetime import timedelta

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.usage import set_usage_records
from navo.market import get_current_time
from tests.support.calls import end_call, list_logs, start_call

NUMBER = "+992907654321"


@pytest.fixture(autouse=True)
def empty_usage(user):
    set_usage_records(user.msisdn, [])


def format_past_time(seconds):
    return (get_current_time() - timedelta(seconds=seconds)).isoformat()


def build_record(direction, volume, age_seconds):
    return {
        "id": f"call-{age_seconds}",
        "at": format_past_time(age_seconds),
        "type": "call",
        "direction": direction,
        "destination": NUMBER,
        "volume": volume,
        "charge": "0.00",
    }


def build_dialed_call(age_seconds):
    return {"id": str(uuid.uuid4()), "number": NUMBER, "startedAt": format_past_time(age_seconds)}


def test_repeated_upload_logs_call_once(user):
    body = {"calls": [build_dialed_call(60)]}

    user.post("/calls/cellular", body)
    user.post("/calls/cellular", body)

    assert [log["durationSec"] for log in list_logs(user, "cellular")] == [None]


def test_duration_goes_to_last_call_dialed_before_record(user):
    user.post("/calls/cellular", {"calls": [build_dialed_call(620), build_dialed_call(650)]})
    set_usage_records(user.msisdn, [build_record("out", 95, 600), build_record("out", 7, 9000)])

    assert [log["durationSec"] for log in list_logs(user, "cellular")] == [95, None]


def test_incoming_records_are_imported_once(user):
    set_usage_records(user.msisdn, [build_record("in", 40, 60), build_record("in", 0, 120)])
    user.get("/calls")

    assert [log["direction"] for log in list_logs(user, "cellular")] == ["in", "missed"]


def test_recents_filter_by_direction(user):
    set_usage_records(user.msisdn, [build_record("in", 40, 60), build_record("in", 0, 120)])

    assert len(user.get("/calls", direction="missed").json["items"]) == 1


def test_recents_load_while_billing_is_down(user):
    user.post("/calls/cellular", {"calls": [build_dialed_call(60)]})
    set_fault("billing", "server_error")

    assert len(list_logs(user, "cellular")) == 1


def test_missed_call_counts_until_seen(user, other_user, connect_socket):
    caller = connect_socket(other_user.access_token)
    end_call(caller, start_call(caller, user))
    assert user.get("/home").json["missedCallCount"] == 1

    user.post("/calls/seen")

    assert user.get("/home").json["missedCallCount"] == 0
