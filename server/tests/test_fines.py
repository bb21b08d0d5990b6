import pytest

from dev.simulator.faults import set_fault
from tests.support.cards import build_fine_destination, create_card_source
from tests.support.concurrency import run_concurrently
from tests.support.users import (
    WALLET,
    create_quote,
    fund_wallet,
    make_payment,
    request_quote,
    submit_quote,
)


def list_statuses(user):
    fines = user.get("/fines", number="1234AB01").json["fines"]
    return {fine["decreeNo"][-2:]: fine["status"] for fine in fines}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1234 ab 01", "1234AB01"),
        ("1234АВ01", "1234AB01"),
        ("0012-KM-02", "0012KM02"),
        ("aa 1234567", "AA1234567"),
    ],
)
def test_search_normalizes_the_number(user, text, expected):
    search = user.get("/fines", number=text).json

    assert (search["number"], len(search["fines"])) == (expected, 4)


def test_search_rejects_an_incomplete_plate(user):
    assert user.get("/fines", number="1234").json["code"] == "vehicle_number_invalid"


def test_paid_fine_leaves_the_list(funded_user):
    make_payment(funded_user, "75", WALLET, build_fine_destination())

    assert "01" not in list_statuses(funded_user)


def test_pending_fine_cannot_be_paid_from_another_account(funded_user, other_user):
    set_fault("billers", "server_error", path_suffix="/payments")
    make_payment(funded_user, "75", WALLET, build_fine_destination())

    response = request_quote(other_user, "75", WALLET, build_fine_destination())

    assert response.json["code"] == "already_paid"
    assert list_statuses(other_user)["01"] == "pending"


def test_concurrent_payments_of_one_fine_charge_one_account(funded_user, other_user):
    fund_wallet(other_user, "100")
    submissions = [
        (user, create_quote(user, "75", WALLET, build_fine_destination()))
        for user in (funded_user, other_user)
    ]

    responses = run_concurrently(lambda submission: submit_quote(*submission), submissions)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_fine_is_paid_only_in_full(user):
    response = request_quote(user, "10", WALLET, build_fine_destination())

    assert response.json["code"] == "amount_fixed"


def test_fine_may_exceed_the_default_limit(user):
    transaction = make_payment(user, "12000", create_card_source(user), build_fine_destination(4))

    assert transaction["status"] == "success"


def test_vehicle_is_saved_once_and_only_for_its_account(user, other_user):
    user.post("/vehicles", {"number": "1234 ab 01"})
    user.post("/vehicles", {"number": "1234AB01"})

    assert user.get("/vehicles").json == [{"number": "1234AB01"}]
    assert other_user.get("/vehicles").json == []


def test_removed_vehicle_leaves_the_list(user):
    user.post("/vehicles", {"number": "1234AB01"})

    user.send("DELETE", "/vehicles/1234AB01")

    assert user.get("/vehicles").json == []
