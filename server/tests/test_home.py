from datetime import datetime, timedelta

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.subscribers import NO_PACKAGES_MSISDN, get_subscriber
from navo.market import get_current_time
from tests.support.users import fund_wallet, sign_in


def test_home_returns_line_packages_and_wallet(user):
    home = user.get("/home").json

    assert home["line"]["phoneBalance"] == "500.00"
    assert [package["type"] for package in home["packages"]] == ["data", "voice", "sms"]
    assert home["wallet"]["balance"] == "0.00"


def test_home_of_a_line_without_packages_lists_none(app):
    assert sign_in(app, NO_PACKAGES_MSISDN).get("/home").json["packages"] == []


def test_home_follows_billing_once_the_snapshot_expires(clock, user):
    get_subscriber(user.msisdn).balance -= 510
    clock.shift(timedelta(seconds=11))

    assert user.get("/home").json["line"]["phoneBalance"] == "-10.00"


def test_home_shows_a_phone_balance_debit_at_once(user):
    fund_wallet(user, "100")

    assert user.get("/home").json["line"]["phoneBalance"] == "400.00"


@pytest.mark.parametrize("mode", ["server_error", "client_error", "drop_response"])
def test_home_answers_from_the_snapshot_while_billing_is_down(clock, user, mode):
    clock.shift(timedelta(minutes=10))
    set_fault("billing", mode)

    line = user.get("/home").json["line"]

    assert (line["phoneBalance"], line["isStale"]) == ("500.00", True)
    assert get_current_time() - datetime.fromisoformat(line["updatedAt"]) >= timedelta(minutes=10)


def test_packages_answer_from_the_snapshot_while_billing_is_down(clock, user):
    clock.shift(timedelta(minutes=10))
    set_fault("billing", "server_error")

    packages = user.get(f"/lines/{user.msisdn}/packages").json

    assert (len(packages["items"]), packages["isStale"]) == (3, True)


def test_packages_of_another_account_are_not_found(user, other_user):
    assert user.get(f"/lines/{other_user.msisdn}/packages").status_code == 404


def test_home_of_an_unlinked_line_is_not_found(user, other_user):
    assert user.get("/home", msisdn=other_user.msisdn).status_code == 404
