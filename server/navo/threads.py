from collections.abc import Callable
from contextvars import copy_context
from typing import TypeVar

from gevent import get_hub

Result = TypeVar("Result")


def run_in_thread(function: Callable[[], Result]) -> Result:
    """Run CPU-bound code that releases the GIL, so that the process's other requests continue."""
    result: Result = get_hub().threadpool.apply(copy_context().run, (function,))
    return result
