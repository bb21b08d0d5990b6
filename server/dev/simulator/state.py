"""The simulator's memory: one instance of each state dataclass."""

import threading
from typing import Any, TypeVar

State = TypeVar("State")

lock = threading.RLock()
states: dict[type, Any] = {}


def get_state(state_class: type[State]) -> State:
    with lock:
        if state_class not in states:
            states[state_class] = state_class()
        state: State = states[state_class]
        return state


def reset_state() -> None:
    states.clear()
