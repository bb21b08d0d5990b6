from collections import defaultdict
from datetime import datetime, timedelta
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, update

from navo.database import db
from navo.market import TIME_ZONE, get_current_time
from navo.payments.models import Category, Transaction, TransactionStatus
from tests.support.users import (
    PHONE_BALANCE,
    WALLET,
    build_provider_destination,
    fund_wallet,
    make_payment,
)

INTERNET = build_provider_destination("550214", "home-internet")


def get_totals(user, key="totals", **query):
    return {row["category"]: row["total"] for row in user.get("/history", **query).json[key]}


def list_names(user, **query):
    return [item["counterparty"] for item in user.get("/history", **query).json["items"]]


def insert_transactions(app, user, rows):
    """Replace the user's transactions with rows that have no ledger entries."""
    defaults = {
        "account_id": user.account_id,
        "source": WALLET,
        "destination": {"type": "provider"},
        "kind": "payment",
        "category": "other",
        "direction": "out",
        "is_spending": True,
        "counterparty": {"en": "Cable TV"},
        "amount": 1,
        "fee": 0,
        "cashback": 0,
        "status": "success",
    }
    with app.app_context():
        db.session.execute(delete(Transaction))
        db.session.add_all(Transaction(**{**defaults, **row}) for row in rows)
        db.session.commit()


def test_category_filters_the_list_and_not_the_totals(funded_user):
    make_payment(funded_user, "40")
    make_payment(funded_user, "30", WALLET, INTERNET)

    assert list_names(funded_user, category="internet") == ["Home internet"]
    assert get_totals(funded_user, category="internet") == {
        "utilities": "41.00",
        "internet": "30.00",
    }


def test_totals_leave_out_moves_between_own_balances(funded_user):
    make_payment(funded_user, "10", WALLET, {**PHONE_BALANCE, "msisdn": funded_user.msisdn})

    assert get_totals(funded_user) == {}


def test_payment_at_half_past_midnight_belongs_to_the_new_month(clock, funded_user):
    year = get_current_time().year + 1
    with funded_user.app.app_context():
        created_at = datetime(year, 3, 1, 0, 30, tzinfo=TIME_ZONE)
        transaction_id = make_payment(funded_user, "40")["id"]
        db.session.execute(
            update(Transaction).filter_by(id=transaction_id).values(created_at=created_at)
        )
        db.session.commit()

    assert get_totals(funded_user, month=f"{year}-03") == {"utilities": "41.00"}
    assert get_totals(funded_user, month=f"{year}-02") == {}


def test_current_month_is_compared_with_the_same_part_of_the_last(app, clock, user):
    rows = [
        {"created_at": datetime(2026, 5, day, tzinfo=TIME_ZONE), "amount": day} for day in (9, 11)
    ]
    insert_transactions(app, user, rows)
    clock.move_to(datetime(2026, 6, 10, tzinfo=TIME_ZONE))
    user.refresh()

    assert get_totals(user, "previousTotals") == {"other": "9.00"}


@settings(
    max_examples=25,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
    derandomize=True,
)
@given(
    rows=st.lists(
        st.fixed_dictionaries(
            {
                "category": st.sampled_from(Category),
                "status": st.sampled_from(TransactionStatus),
                "is_spending": st.booleans(),
                "amount": st.decimals("0.01", "10000", places=2),
                "fee": st.decimals("0", "100", places=2),
            }
        ),
        max_size=60,
    )
)
def test_totals_equal_the_sum_of_successful_spending(app, user, rows):
    insert_transactions(app, user, rows)
    expected_totals = defaultdict(Decimal)
    for row in rows:
        if row["status"] == "success" and row["is_spending"]:
            expected_totals[row["category"]] += row["amount"] + row["fee"]

    assert {key: Decimal(total) for key, total in get_totals(user).items()} == expected_totals


def test_new_rows_neither_skip_nor_repeat_one_on_the_next_page(app, user):
    insert_transactions(app, user, [{"created_at": get_current_time()}] * 45)
    first_page = user.get("/history").json
    fund_wallet(user, "10")

    second_page = user.get("/history", cursor=first_page["nextCursor"]).json

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert (len(ids), len(set(ids)), second_page["nextCursor"]) == (45, 45, None)


@pytest.mark.parametrize(
    "search", ["electr", " БАРК ", "Электричество", "1042 7788", "40", "41,00"]
)
def test_search_finds_a_payment_of_an_earlier_month(clock, funded_user, search):
    make_payment(funded_user, "40")
    make_payment(funded_user, "30", WALLET, INTERNET)
    clock.shift(timedelta(days=45))

    assert list_names(funded_user, search=search) == ["Electricity"]


def test_search_continues_on_the_next_page(app, user):
    insert_transactions(app, user, [{}, {"counterparty": {"en": "Water"}}] * 45)
    first_page = user.get("/history", search="water").json

    names = list_names(user, search="water", cursor=first_page["nextCursor"])

    assert (len(first_page["items"]), names) == (30, ["Water"] * 15)


def test_search_leaves_out_other_accounts(funded_user, other_user):
    make_payment(funded_user, "40")

    assert list_names(other_user, search="electr") == []


def test_search_finds_a_name_that_is_longer_than_an_index_entry(app, user):
    name = "Market " + "".join(chr(0x4E00 + index) for index in range(3000))
    insert_transactions(app, user, [{"counterparty": {"en": name}}])

    assert list_names(user, search="market") == [name]


@pytest.mark.parametrize("search", ["%", "_", "-", "' OR 1=1"])
def test_search_treats_wildcards_as_text(funded_user, search):
    make_payment(funded_user, "40")

    assert list_names(funded_user, search=search) == []


@pytest.mark.parametrize("query", [{"month": "2027-13"}, {"month": "x"}, {"cursor": "x"}])
def test_invalid_query_is_refused(user, query):
    assert user.get("/history", **query).status_code == 422


def test_statement_holds_the_whole_month(app, user):
    insert_transactions(app, user, [{}] * 45)

    assert len(user.get("/history/statement").json["items"]) == 45


def test_history_holds_no_other_account(funded_user, other_user):
    assert list_names(other_user) == []


def test_cashback_moves_to_the_wallet_and_is_listed(funded_user):
    make_payment(funded_user, "40")

    transfer = make_payment(funded_user, "0.40", {"type": "cashback"}, WALLET)

    kinds = [item["kind"] for item in funded_user.get("/history/cashback").json["items"]]
    assert (transfer["walletBalanceAfter"], kinds) == ("59.40", ["cashback", "payment"])
