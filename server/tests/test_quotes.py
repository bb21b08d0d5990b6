import pytest

from tests.support.users import (
    PHONE_BALANCE,
    WALLET,
    build_provider_destination,
    create_quote,
    make_payment,
    request_quote,
)


def test_quote_adds_the_provider_fee(funded_user):
    quote = create_quote(funded_user, "40")

    assert (quote["amount"], quote["fee"], quote["total"]) == ("40.00", "1.00", "41.00")


def test_quote_reports_the_shortfall(funded_user):
    assert create_quote(funded_user, "110")["shortfall"] == "11.00"


def test_quote_rounds_cashback_down(funded_user):
    assert create_quote(funded_user, "40.99")["cashback"] == "0.40"


@pytest.mark.parametrize("amount", ["0", "0.00", "-5", "1.009", "1e3", "", "NaN", "9" * 20, 40])
def test_quote_refuses_an_invalid_amount(user, amount):
    assert request_quote(user, amount).json["code"] == "amount_invalid"


@pytest.mark.parametrize(
    ("provider_id", "amount", "expected_message"),
    [
        ("electricity", "0.99", "The minimum is 1.00 TJS."),
        ("electricity", "10000.01", "The maximum is 10,000.00 TJS."),
        ("transport-card", "4.99", "The minimum is 5.00 TJS."),
        ("transport-card", "500.01", "The maximum is 500.00 TJS."),
    ],
)
def test_quote_enforces_provider_limits(user, provider_id, amount, expected_message):
    destination = build_provider_destination(provider_id=provider_id)

    assert request_quote(user, amount, WALLET, destination).json["message"] == expected_message


@pytest.mark.parametrize(
    ("text", "expected"), [("1042 7788", "10427788"), ("00427788", "00427788")]
)
def test_quote_normalizes_the_account_number(user, text, expected):
    quote = create_quote(user, "40", WALLET, build_provider_destination(text))

    assert quote["accountNumber"] == expected


@pytest.mark.parametrize(
    ("account_number", "expected_code"),
    [("1042", "field_invalid"), ("104277881", "field_invalid"), ("10420000", "account_not_found")],
)
def test_quote_refuses_a_wrong_account_number(user, account_number, expected_code):
    response = request_quote(user, "40", WALLET, build_provider_destination(account_number))

    assert response.json["code"] == expected_code


@pytest.mark.parametrize("source", [PHONE_BALANCE, {"type": "cashback"}])
def test_quote_refuses_a_source_that_cannot_pay_providers(user, source):
    assert request_quote(user, "40", source).json["code"] == "source_not_allowed"


def test_quote_refuses_a_phone_balance_other_than_the_primary(user, other_user):
    source = {**PHONE_BALANCE, "msisdn": other_user.msisdn}

    assert request_quote(user, "40", source, WALLET).json["code"] == "line_not_primary"


@pytest.mark.parametrize(("amount", "is_duplicate"), [("40", True), ("41", False)])
def test_quote_flags_a_recent_equal_payment(funded_user, amount, is_duplicate):
    make_payment(funded_user, "40")

    assert (create_quote(funded_user, amount)["duplicatePaidAt"] is not None) == is_duplicate


def test_lookup_returns_the_masked_holder_and_amount_due(user):
    body = {"fieldValues": {"accountNumber": "1042 7788"}}

    response = user.post("/providers/electricity/lookup", body)

    assert response.json == {"holderName": "F. Rahimov", "amountDue": "40.00"}


def test_providers_are_named_in_the_request_language(user):
    providers = user.send("GET", "/providers", headers={"Accept-Language": "tg"}).json

    assert providers[0]["name"] == "Барқ"
