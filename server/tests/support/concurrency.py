import threading
import time
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(function, arguments):
    """Call `function` once per argument, each in its own thread, all released together."""
    arguments = list(arguments)
    barrier = threading.Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def wait_until(get_result, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"condition not met within {timeout_seconds} s"
        time.sleep(0.01)
    return result
