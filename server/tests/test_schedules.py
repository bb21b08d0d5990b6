from datetime import date, timedelta
from decimal import Decimal
from unittest.mock import patch

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.providers import set_amount_due
from dev.simulator.subscribers import reassign_number
from navo.market import get_operator_date
from navo.schedules.dates import get_following_date
from navo.schedules.models import Frequency
from navo.schedules.tasks import dispatch_due_schedules, run_schedule
from tests.support.concurrency import run_concurrently
from tests.support.ledger import assert_ledger_matches_simulator, run_reconciliation
from tests.support.schedules import (
    create_schedule,
    get_schedule,
    list_notification_bodies,
    request_schedule,
    run_scheduler,
)
from tests.support.users import (
    PHONE_BALANCE,
    build_provider_destination,
    fund_wallet,
    get_wallet_balance,
    make_payment,
    sign_in,
    submit_quote,
)


@pytest.fixture
def failed_schedule(clock, user):
    create_schedule(user)
    run_scheduler(clock, day_offset=2)
    run_scheduler(clock, hours=24, seconds=1)
    return get_schedule(user)


@pytest.mark.parametrize(
    ("first_date", "expected_dates"),
    [
        ("2027-01-31", ["2027-02-28", "2027-03-31", "2027-04-30"]),
        ("2028-01-30", ["2028-02-29", "2028-03-30", "2028-04-30"]),
        ("2027-11-30", ["2027-12-30", "2028-01-30", "2028-02-29"]),
    ],
)
def test_monthly_dates_keep_their_anchor_day(first_date, expected_dates):
    dates = [date.fromisoformat(first_date)]
    for _ in expected_dates:
        dates.append(get_following_date(dates[-1], Frequency.MONTHLY, dates[0].day))

    assert [str(day) for day in dates[1:]] == expected_dates


def test_due_schedule_is_paid_and_moves_on(app, clock, funded_user):
    create_schedule(funded_user)

    run_scheduler(clock, day_offset=2)

    assert get_wallet_balance(funded_user) == "59.00"
    assert get_schedule(funded_user)["nextRun"] == str(get_operator_date() + timedelta(weeks=1))
    assert_ledger_matches_simulator(app)


def test_paid_run_is_listed_with_its_transaction(clock, funded_user):
    schedule = create_schedule(funded_user)
    run_scheduler(clock, day_offset=2)

    [run] = funded_user.get(f"/schedules/{schedule['id']}/runs").json["items"]

    assert (run["dueOn"], run["transaction"]["status"]) == (schedule["nextRun"], "success")


@pytest.mark.parametrize(
    ("amount", "expected_body"),
    [
        ("40", "41.00 TJS will be paid tomorrow. Your wallet covers it."),
        ("110", "111.00 TJS is due tomorrow. Add 11.00 TJS to your wallet."),
    ],
)
def test_reminder_says_whether_the_wallet_covers_it(app, clock, funded_user, amount, expected_body):
    create_schedule(funded_user, amount=amount)

    run_scheduler(clock, day_offset=1)
    run_scheduler(clock, hours=1)

    assert list_notification_bodies(app, "schedule_reminder") == [expected_body]
    assert get_wallet_balance(funded_user) == "100.00"


def test_concurrent_schedulers_pay_once(clock, funded_user):
    create_schedule(funded_user)
    clock.shift(timedelta(days=3))

    run_concurrently(lambda _: dispatch_due_schedules(), range(5))

    assert get_wallet_balance(funded_user) == "59.00"


def test_redelivered_task_pays_once(clock, funded_user):
    create_schedule(funded_user)
    with patch.object(run_schedule, "delay") as delay:
        run_scheduler(clock, day_offset=2)

    run_concurrently(lambda _: run_schedule(*delay.call_args.args), range(5))

    assert get_wallet_balance(funded_user) == "59.00"


def test_lost_task_is_queued_again(clock, funded_user):
    create_schedule(funded_user)
    with patch.object(run_schedule, "delay"):
        run_scheduler(clock, day_offset=2)

    run_scheduler(clock, minutes=31)

    assert get_wallet_balance(funded_user) == "59.00"


def test_weeks_of_downtime_pay_one_date(clock, funded_user):
    create_schedule(funded_user)

    run_scheduler(clock, day_offset=20)
    run_scheduler(clock, hours=1)

    assert get_wallet_balance(funded_user) == "59.00"


def test_short_funds_are_retried_only_after_24_hours(clock, user):
    create_schedule(user)
    run_scheduler(clock, day_offset=2)
    fund_wallet(user, "100")

    run_scheduler(clock, hours=23)
    assert get_wallet_balance(user) == "100.00"
    run_scheduler(clock, hours=1, seconds=1)

    assert get_wallet_balance(user) == "59.00"


def test_second_shortfall_fails_the_schedule_and_notifies(app, failed_schedule):
    assert (failed_schedule["status"], failed_schedule["problem"]) == ("failed", "short_funds")
    assert len(list_notification_bodies(app, "schedule_failed")) == 1


def test_pay_now_resumes_the_schedule(clock, user, failed_schedule):
    fund_wallet(user, "100")
    submit_quote(user, user.post(f"/schedules/{failed_schedule['id']}/quotes").json)

    run_scheduler(clock, seconds=3)

    assert (get_schedule(user)["status"], get_wallet_balance(user)) == ("active", "59.00")


def test_pay_now_pays_a_run_once(user, failed_schedule):
    fund_wallet(user, "100")
    quotes = [user.post(f"/schedules/{failed_schedule['id']}/quotes").json for _ in range(2)]

    responses = [submit_quote(user, quote) for quote in quotes]

    assert responses[1].json["code"] == "already_paid"


def test_resume_pays_no_missed_date(clock, user, failed_schedule):
    fund_wallet(user, "100")

    user.post(f"/schedules/{failed_schedule['id']}/resume")
    run_scheduler(clock, hours=1)

    assert (get_schedule(user)["status"], get_wallet_balance(user)) == ("active", "100.00")


def test_paused_schedule_pays_nothing(clock, funded_user):
    funded_user.post(f"/schedules/{create_schedule(funded_user)['id']}/pause")

    run_scheduler(clock, day_offset=2)

    assert get_wallet_balance(funded_user) == "100.00"


def test_provider_outage_is_retried_and_is_not_short_funds(clock, funded_user):
    create_schedule(funded_user)
    set_fault("billers", "server_error")
    run_scheduler(clock, day_offset=2)
    run_scheduler(clock, hours=25)
    set_fault("billers", "none")

    run_scheduler(clock, minutes=11)

    assert get_wallet_balance(funded_user) == "59.00"


def test_pending_run_is_not_paid_again(clock, funded_user):
    create_schedule(funded_user)
    set_fault("billers", "drop_response", path_suffix="/payments")
    run_scheduler(clock, day_offset=2)
    run_scheduler(clock, hours=1)
    set_fault("billers", "none")

    run_reconciliation(clock)
    run_scheduler(clock, minutes=2)

    assert get_wallet_balance(funded_user) == "59.00"
    assert get_schedule(funded_user)["nextRun"] > str(get_operator_date())


def test_declined_schedule_holds_up_no_other(clock, funded_user):
    create_schedule(funded_user, build_provider_destination("10429999"))
    create_schedule(funded_user)

    run_scheduler(clock, day_offset=2)

    assert [item["status"] for item in funded_user.get("/schedules").json] == ["failed", "active"]
    assert get_wallet_balance(funded_user) == "59.00"


@pytest.mark.parametrize(
    ("amount_due", "expected_balance", "expected_problem"),
    [("30", "69.00", None), ("0", "100.00", "nothing_due"), ("50.01", "100.00", "above_maximum")],
)
def test_full_bill_pays_what_is_due_up_to_the_maximum(
    clock, funded_user, amount_due, expected_balance, expected_problem
):
    schedule = create_schedule(funded_user, mode="full_bill", amount="50")
    set_amount_due("electricity", "10427788", Decimal(amount_due))

    run_scheduler(clock, day_offset=2)

    [run] = funded_user.get(f"/schedules/{schedule['id']}/runs").json["items"]
    assert (get_wallet_balance(funded_user), run["problem"]) == (expected_balance, expected_problem)


def test_full_bill_waits_for_a_pending_payment(clock, funded_user):
    create_schedule(funded_user, mode="full_bill", amount="50")
    set_fault("billers", "server_error", path_suffix="/payments")
    make_payment(funded_user, "40")

    run_scheduler(clock, day_offset=2)

    assert get_wallet_balance(funded_user) == "59.00"


def test_top_up_stops_when_the_number_has_a_new_holder(clock, funded_user, other_user):
    create_schedule(funded_user, {**PHONE_BALANCE, "msisdn": other_user.msisdn})
    reassign_number(other_user.msisdn)

    run_scheduler(clock, day_offset=2)

    assert (get_schedule(funded_user)["status"], get_wallet_balance(funded_user)) == (
        "failed",
        "100.00",
    )


def test_schedules_stop_when_the_account_loses_its_number(app, clock, funded_user):
    create_schedule(funded_user)
    reassign_number(funded_user.msisdn)
    sign_in(app, funded_user.msisdn)

    run_scheduler(clock, day_offset=2)

    assert list_notification_bodies(app, "schedule_paid") == []


def test_repeated_request_creates_one_schedule(user):
    assert create_schedule(user)["id"] == create_schedule(user)["id"]


def test_past_date_is_refused(user):
    assert request_schedule(user, nextRun="2020-01-01").json["code"] == "date_invalid"


def test_full_bill_is_refused_without_a_bill(user):
    destination = {**PHONE_BALANCE, "msisdn": user.msisdn}

    assert request_schedule(user, destination, mode="full_bill").json["code"] == "bill_not_reported"


def test_schedule_of_another_account_is_not_found(user, other_user):
    assert other_user.post(f"/schedules/{create_schedule(user)['id']}/pause").status_code == 404
