"""Injects one fault after another until it is told to stop."""

import signal
import time
from collections import Counter
from functools import partial

import requests

from tests.fault_injection.stack import GATEWAY_TIMEOUT_SECONDS, SIMULATOR_URL

FAULT_SECONDS = 2
PAUSE_SECONDS = 3
GATEWAYS = ["billing", "billers", "cards"]


def restart_process(stack, name):
    stack.kill_process(name)
    time.sleep(FAULT_SECONDS)
    stack.start_process(name)


def freeze_redis(stack):
    stack.send_signal("redis", signal.SIGSTOP)
    time.sleep(2 * FAULT_SECONDS)
    stack.send_signal("redis", signal.SIGCONT)


def set_gateway_faults(mode):
    body = {"mode": mode, "delayMs": (GATEWAY_TIMEOUT_SECONDS + 1) * 1000}
    for gateway in GATEWAYS:
        requests.put(f"{SIMULATOR_URL}/faults/{gateway}", json=body, timeout=30).raise_for_status()


def fail_gateways(mode):
    set_gateway_faults(mode)
    time.sleep(FAULT_SECONDS)
    set_gateway_faults("none")


def inject_faults(stack, random, stop_event):
    """Return how often each fault was injected."""
    faults = {
        "first_api_killed": partial(restart_process, stack, "first_api"),
        "second_api_killed": partial(restart_process, stack, "second_api"),
        "worker_killed": partial(restart_process, stack, "worker"),
        "redis_killed": partial(restart_process, stack, "redis"),
        "redis_frozen": partial(freeze_redis, stack),
        "database_connections_cut": stack.cut_database_connections,
        "gateway_timeout": partial(fail_gateways, "delay"),
        "gateway_response_dropped": partial(fail_gateways, "drop_response"),
        "gateway_server_error": partial(fail_gateways, "server_error"),
        "gateway_refusal": partial(fail_gateways, "client_error"),
    }
    fault_counts = Counter()
    while True:
        for name in random.sample(list(faults), len(faults)):
            if stop_event.wait(PAUSE_SECONDS):
                return fault_counts
            faults[name]()
            fault_counts[name] += 1
