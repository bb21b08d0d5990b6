from datetime import datetime, timedelta

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.subscribers import get_subscriber
from dev.simulator.usage import set_usage_records
from navo.market import get_current_time
from tests.support.lines import link_line

GIGABYTE_IN_KILOBYTES = 1024 * 1024


def format_past_time(**age):
    return (get_current_time() - timedelta(**age)).isoformat()


def build_record(record_type, volume, age_hours=1, charge="0.00"):
    return {
        "id": f"{record_type}-{age_hours}",
        "at": format_past_time(hours=age_hours),
        "type": record_type,
        "direction": "out",
        "destination": "+992935550144",
        "volume": volume,
        "charge": charge,
    }


def build_data_package(remaining, days_to_expiry):
    return {
        "id": f"data-{days_to_expiry}",
        "type": "data",
        "unit": "MB",
        "total": remaining,
        "remaining": remaining,
        "expiresAt": format_past_time(days=-days_to_expiry),
    }


def test_usage_lists_the_last_72_hours_newest_first(user):
    set_usage_records(user.msisdn, [build_record("sms", 1, hours) for hours in (71, 73, 2)])

    assert [record["id"] for record in user.get("/usage").json["items"]] == ["sms-2", "sms-71"]


def test_usage_totals_add_up_each_type(user):
    records = [
        build_record("call", 61, 1, "1.20"),
        build_record("call", 30, 2, "0.15"),
        build_record("sms", 1),
        build_record("data", 2048),
    ]
    set_usage_records(user.msisdn, records)

    totals = user.get("/usage").json["totals"]

    assert totals == {"callSeconds": 91, "smsCount": 1, "dataKilobytes": 2048, "charge": "1.35"}


def test_usage_belongs_to_the_requested_line(user, other_user):
    link_line(user, other_user.msisdn)
    set_usage_records(other_user.msisdn, [build_record("sms", 1)])

    assert len(user.get("/usage", msisdn=other_user.msisdn).json["items"]) == 1


@pytest.mark.parametrize(
    ("ages", "expected_code"),
    [
        ({"from": 96}, "usage_range_too_old"),
        ({"from": 72.1}, "usage_range_too_old"),
        ({"from": 2, "to": 3}, "usage_range_invalid"),
        ({"to": 96}, "usage_range_invalid"),
    ],
)
def test_usage_refuses_a_range_outside_the_window(user, ages, expected_code):
    query = {name: format_past_time(hours=hours) for name, hours in ages.items()}

    assert user.get("/usage", **query).json["code"] == expected_code


def test_usage_clamps_a_start_that_aged_in_transit(user):
    usage = user.get("/usage", **{"from": format_past_time(hours=72, seconds=20)}).json

    duration = datetime.fromisoformat(usage["to"]) - datetime.fromisoformat(usage["from"])
    assert duration == timedelta(hours=72)


@pytest.mark.parametrize("mode", ["server_error", "client_error"])
def test_usage_is_unavailable_while_billing_is_down(user, mode):
    set_fault("billing", mode)

    response = user.get("/usage")

    assert (response.status_code, response.json["code"]) == (503, "billing_unavailable")


@pytest.mark.parametrize(
    ("packages", "expected_days"),
    [
        ([(5120, 18)], 5),
        ([(20480, 18)], None),
        ([(2048, 30), (5120, 18)], 7),
        ([(10240, 2), (1024, 30)], 3),
        ([(1024, 5), (None, 30)], None),
    ],
)
def test_forecast_spends_packages_in_order_of_expiry(clock, user, packages, expected_days):
    get_subscriber(user.msisdn).packages = [build_data_package(*item) for item in packages]
    set_usage_records(user.msisdn, [build_record("data", 3 * GIGABYTE_IN_KILOBYTES)])
    clock.shift(timedelta(seconds=11))

    [forecast] = user.get(f"/lines/{user.msisdn}/forecast").json["items"]

    runs_out_at = forecast["runsOutAt"] and datetime.fromisoformat(forecast["runsOutAt"])
    days = runs_out_at and round((runs_out_at - get_current_time()) / timedelta(days=1))
    assert (forecast["dailyUsage"], days) == (1024, expected_days)


def test_forecast_is_empty_without_usage(user):
    set_usage_records(user.msisdn, [])

    assert user.get(f"/lines/{user.msisdn}/forecast").json["items"] == []
