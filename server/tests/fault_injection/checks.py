"""What must hold after a run. Transactions of the seeded demo data are left out."""

from collections import Counter
from decimal import Decimal

import requests

from tests.fault_injection.stack import SIMULATOR_URL


def fetch_simulator_json(path):
    return requests.get(SIMULATOR_URL + path, timeout=60).json()


def count_unsettled_transactions(stack):
    statement = "SELECT count(*) FROM transactions WHERE step IS NOT NULL OR status = 'pending'"
    return stack.query(statement)[0][0]


def assert_answers_match_transactions(stack, clients):
    """Every acknowledged key has its one transaction, and no other key has any."""
    answered_ids = {
        key: transaction_id
        for client in clients
        for key, transaction_id in client.transaction_ids_by_key.items()
        if transaction_id
    }
    rows = stack.query(
        "SELECT idempotency_key, id::text FROM transactions"
        " WHERE idempotency_key IS NOT NULL AND account_id = ANY(%s::uuid[])",
        [[client.tokens["accountId"] for client in clients]],
    )
    differences = set(rows) ^ set(answered_ids.items())
    assert not differences, f"answers differ from transactions: {differences}"


def assert_ledger_matches_simulator(stack, clients):
    """Compare each system's total, and each transaction's number of external movements."""
    entries = stack.query(
        "SELECT transaction_id::text, ledger_account, ledger_entries.amount FROM ledger_entries"
        " JOIN transactions ON transactions.id = transaction_id"
        " WHERE ledger_account IN ('billing', 'billers', 'card_processor')"
        " AND account_id = ANY(%s::uuid[])",
        [[client.tokens["accountId"] for client in clients]],
    )
    totals = Counter()
    for _, system, amount in entries:
        totals[system] += amount
    expected_totals = {
        key: Decimal(value) for key, value in fetch_simulator_json("/ledger").items()
    }
    assert dict(totals) == expected_totals, f"totals={totals} expected={expected_totals}"

    refunds = [
        item["reference"] for item in fetch_simulator_json("/deliveries") if item["is_refunded"]
    ]
    references = [*fetch_simulator_json("/applied-references"), *refunds]
    expected_counts = Counter(reference.partition(":")[0] for reference in references)
    entry_counts = Counter(transaction_id for transaction_id, _, _ in entries)
    lost, doubled = expected_counts - entry_counts, entry_counts - expected_counts
    assert not lost + doubled, f"lost={lost} doubled={doubled}"
    return {"external_movements": len(entries), **totals}
