from datetime import timedelta
from decimal import Decimal

import pytest

from dev.simulator.subscribers import get_subscriber
from navo.schedules.tasks import dispatch_balance_checks
from tests.support.schedules import list_notification_bodies, run_scheduler
from tests.support.users import get_wallet_balance


def save_auto_top_up(user, msisdn=None):
    body = {"threshold": "5", "amount": "20"}
    return user.send("PUT", f"/lines/{msisdn or user.msisdn}/auto-top-up", json=body)


def check_balance(clock, user, balance, **delay):
    get_subscriber(user.msisdn).balance = balance
    clock.shift(timedelta(**delay))
    dispatch_balance_checks.delay()


@pytest.fixture(autouse=True)
def move_clock_to_run_time(clock):
    run_scheduler(clock, day_offset=1)


@pytest.mark.parametrize(("balance", "expected_wallet"), [(4, "80.00"), (5, "100.00")])
def test_line_is_topped_up_below_the_threshold(clock, funded_user, balance, expected_wallet):
    save_auto_top_up(funded_user)

    check_balance(clock, funded_user, balance)

    assert get_wallet_balance(funded_user) == expected_wallet


@pytest.mark.parametrize(("hours", "expected_wallet"), [(1, "80.00"), (24, "60.00")])
def test_line_is_topped_up_once_a_day(clock, funded_user, hours, expected_wallet):
    save_auto_top_up(funded_user)
    check_balance(clock, funded_user, 0)

    check_balance(clock, funded_user, 0, hours=hours)

    assert get_wallet_balance(funded_user) == expected_wallet


def test_short_funds_notify_once_a_day(app, clock, user):
    save_auto_top_up(user)

    check_balance(clock, user, 0)
    check_balance(clock, user, 0, hours=1)

    assert len(list_notification_bodies(app, "auto_top_up_failed")) == 1


def test_notification_names_the_daily_limit(app, clock, funded_user, monkeypatch, settings):
    monkeypatch.setattr(settings, "daily_outgoing_limit", Decimal(10))
    save_auto_top_up(funded_user)

    check_balance(clock, funded_user, 0)

    assert list_notification_bodies(app, "auto_top_up_failed") == [
        "Automatic top-up failed: it is over your daily limit."
    ]


def test_unlinked_line_is_not_found(user, other_user):
    assert save_auto_top_up(user, other_user.msisdn).status_code == 404
