"""Every source and destination pair, with each outcome of each gateway step."""

import pytest

from dev.simulator.cards import PROFILES
from dev.simulator.faults import set_fault
from dev.simulator.merchants import build_payload
from tests.support.cards import (
    build_fine_destination,
    confirm_quote,
    create_card_destination,
    create_card_source,
)
from tests.support.ledger import assert_ledger_matches_simulator, run_reconciliation
from tests.support.users import (
    PHONE_BALANCE,
    WALLET,
    build_provider_destination,
    create_quote,
    get_transaction_status,
    get_wallet_balance,
    sign_in,
)

# The gateway and path of each external step.
DEBIT_CALLS = {"card": ("cards", "/charges"), "phone_balance": ("billing", "/debits")}
CREDIT_CALLS = {
    "provider": ("billers", "/payments"),
    "merchant": ("billers", "/payments"),
    "fine": ("billers", "/payments"),
    "card": ("cards", "/payouts"),
    "foreign_card": ("cards", "/payouts"),
    "phone_balance": ("billing", "/credits"),
}
PAIRS = [
    *[(source, target) for source in ("wallet", "card") for target in CREDIT_CALLS],
    ("wallet", "recipient_wallet"),
    ("card", "recipient_wallet"),
    ("card", "wallet"),
    ("phone_balance", "wallet"),
]
GATEWAY_STEPS = [
    pytest.param(source, destination, *call, id=f"{source}-{destination}-{call[1][1:]}")
    for source, destination in PAIRS
    for call in (DEBIT_CALLS.get(source), CREDIT_CALLS.get(destination))
    if call
]


def create_pair_quote(user, source_name, destination_name):
    sources = {
        "wallet": lambda: WALLET,
        "phone_balance": lambda: PHONE_BALANCE,
        "card": lambda: create_card_source(user),
    }
    destinations = {
        "wallet": lambda: WALLET,
        "provider": build_provider_destination,
        "merchant": lambda: {"type": "merchant", "payload": build_payload()},
        "fine": build_fine_destination,
        "card": lambda: create_card_destination(user),
        "foreign_card": lambda: create_card_destination(user, PROFILES["kz"].number),
        "phone_balance": lambda: {"type": "phone_balance", "msisdn": user.msisdn},
        "recipient_wallet": lambda: {
            "type": "recipient_wallet",
            "msisdn": sign_in(user.app, "+992935550202").msisdn,
        },
    }
    return create_quote(user, "75", sources[source_name](), destinations[destination_name]())


@pytest.mark.parametrize(("source", "destination"), PAIRS)
def test_pair_succeeds(app, funded_user, source, destination):
    quote = create_pair_quote(funded_user, source, destination)

    assert confirm_quote(funded_user, quote).json["status"] == "success"
    assert_ledger_matches_simulator(app)


@pytest.mark.parametrize(("source", "destination", "gateway", "path"), GATEWAY_STEPS)
def test_refused_step_loses_no_money(app, funded_user, source, destination, gateway, path):
    quote = create_pair_quote(funded_user, source, destination)
    set_fault(gateway, "client_error", path_suffix=path)

    assert confirm_quote(funded_user, quote).json["status"] == "failed"
    assert get_wallet_balance(funded_user) == "100.00"
    assert_ledger_matches_simulator(app)


@pytest.mark.parametrize(("source", "destination", "gateway", "path"), GATEWAY_STEPS)
def test_lost_response_settles_once(app, clock, funded_user, source, destination, gateway, path):
    quote = create_pair_quote(funded_user, source, destination)
    set_fault(gateway, "drop_response", path_suffix=path)
    transaction = confirm_quote(funded_user, quote).json
    assert transaction["status"] == "pending"
    set_fault(gateway, "none")

    run_reconciliation(clock)

    assert get_transaction_status(funded_user, transaction) == "success"
    assert_ledger_matches_simulator(app)


@pytest.mark.parametrize("destination", CREDIT_CALLS)
@pytest.mark.parametrize(
    ("mode", "is_wallet_credited"), [("drop_response", False), ("client_error", True)]
)
def test_card_refund_fault_returns_the_money_once(
    app, clock, user, destination, mode, is_wallet_credited
):
    quote = create_pair_quote(user, "card", destination)
    gateway, path = CREDIT_CALLS[destination]
    set_fault("cards", mode, path_suffix="/refunds")
    if gateway == "cards":
        refusing_card = create_card_destination(user, PROFILES["blocked"].number)
        source = {"type": "card", "cardToken": quote["source"]["cardToken"]}
        quote = create_quote(user, "75", source, refusing_card)
    else:
        set_fault(gateway, "client_error", path_suffix=path)
    transaction = confirm_quote(user, quote).json
    set_fault("cards", "none")

    run_reconciliation(clock)

    assert get_transaction_status(user, transaction) == "failed"
    assert get_wallet_balance(user) == (quote["total"] if is_wallet_credited else "0.00")
    assert_ledger_matches_simulator(app)
