from datetime import timedelta
from decimal import Decimal

import pytest

from dev.simulator.faults import set_fault
from tests.support.concurrency import run_concurrently
from tests.support.schedules import create_schedule, get_schedule, run_scheduler
from tests.support.security import get_error_code
from tests.support.users import create_quote, get_wallet_balance, make_payment, submit_quote


@pytest.fixture(autouse=True)
def low_limit(settings, monkeypatch):
    monkeypatch.setattr(settings, "daily_outgoing_limit", Decimal("35"))


def submit_payment(user, amount):
    return submit_quote(user, create_quote(user, amount))


def test_pending_amount_counts(funded_user):
    quotes = [create_quote(funded_user, "20") for _ in range(2)]
    set_fault("billers", "server_error")
    assert submit_quote(funded_user, quotes[0]).json["status"] == "pending"

    assert get_error_code(submit_quote(funded_user, quotes[1])) == "daily_limit_exceeded"


def test_failed_amount_does_not_count(funded_user):
    quote = create_quote(funded_user, "20")
    set_fault("billers", "client_error")
    submit_quote(funded_user, quote)
    set_fault("billers", "none")

    assert make_payment(funded_user, "20")["status"] == "success"


def test_limit_holds_under_concurrent_requests(funded_user):
    quotes = [create_quote(funded_user, "10") for _ in range(8)]

    responses = run_concurrently(lambda quote: submit_quote(funded_user, quote), quotes)

    assert [get_error_code(response) for response in responses].count(None) == 3


def test_limit_starts_again_on_the_next_day(clock, funded_user):
    make_payment(funded_user, "30")

    clock.shift(timedelta(days=1))

    assert submit_payment(funded_user, "30").json["status"] == "success"


def test_schedule_over_the_limit_names_that_cause(clock, funded_user):
    create_schedule(funded_user, amount="40")

    run_scheduler(clock, day_offset=2)

    assert get_schedule(funded_user)["problem"] == "daily_limit"
    assert get_wallet_balance(funded_user) == "100.00"
