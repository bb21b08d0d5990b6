"""Mixed operations under faults: `python -m tests.fault_injection`. See docs/security.md."""

import argparse
import tempfile
import threading
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from random import Random

from tests.fault_injection import checks
from tests.fault_injection.clients import Client
from tests.fault_injection.faults import inject_faults
from tests.fault_injection.stack import Stack

CLIENT_COUNT = 40
SETTLEMENT_TIMEOUT_SECONDS = 300


def print_counts(title, counts):
    print(title, *(f"  {name}: {count}" for name, count in sorted(counts.items())), sep="\n")


def run_operations(stack, clients, operation_count, seed):
    def run_client(index):
        other_msisdns = [other.msisdn for other in clients if other is not clients[index]]
        for _ in range(index, operation_count, len(clients)):
            clients[index].run_operation(other_msisdns)

    stop_event = threading.Event()
    with ThreadPoolExecutor(len(clients) + 1) as executor:
        list(executor.map(Client.set_up, clients))
        injection = executor.submit(inject_faults, stack, Random(seed), stop_event)
        try:
            list(executor.map(run_client, range(len(clients))))
        finally:
            stop_event.set()
    print_counts("Faults", injection.result())
    print_counts("Clients", sum((client.counts for client in clients), Counter()))


def wait_for_settlement(stack):
    deadline = time.monotonic() + SETTLEMENT_TIMEOUT_SECONDS
    while unsettled_count := checks.count_unsettled_transactions(stack):
        assert time.monotonic() < deadline, f"transactions did not settle: count={unsettled_count}"
        time.sleep(1)


def run_test(stack, operation_count, seed):
    clients = [
        Client(f"+99293555{index:04d}", Random(f"{seed}:{index}")) for index in range(CLIENT_COUNT)
    ]
    started_at = time.monotonic()
    run_operations(stack, clients, operation_count, seed)
    finished_at = time.monotonic()
    wait_for_settlement(stack)
    settlement_seconds = time.monotonic() - finished_at
    print(f"Ran for {finished_at - started_at:.0f} s, then settled in {settlement_seconds:.0f} s")
    checks.assert_answers_match_transactions(stack, clients)
    print_counts("Ledger and simulator", checks.assert_ledger_matches_simulator(stack, clients))
    stack.run_module("flask", "--app", "dev.entry", "ledger", "verify").check_returncode()
    print("Passed")


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--operation-count", type=int, default=10_000)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()
    stack = Stack(Path(tempfile.mkdtemp(prefix="navo-faults-")))
    print(f"Logs: {stack.log_directory}", flush=True)
    try:
        stack.start()
        run_test(stack, arguments.operation_count, arguments.seed)
    finally:
        stack.stop()


main()
