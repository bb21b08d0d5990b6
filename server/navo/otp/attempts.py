"""The attempt limit and lock that one-time codes and the wallet PIN share."""

import math
from datetime import datetime, timedelta
from typing import Protocol

from flask_babel import ngettext

from navo.database import db
from navo.errors import ApiError
from navo.market import get_current_time

MAX_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=15)


class AttemptCounter(Protocol):
    """A row that the caller has locked with SELECT … FOR UPDATE."""

    failure_count: int
    locked_until: datetime | None


def raise_if_locked(counter: AttemptCounter, error_code: str) -> None:
    if counter.locked_until is None:
        return
    remaining_seconds = (counter.locked_until - get_current_time()).total_seconds()
    if remaining_seconds <= 0:
        counter.locked_until = None
        counter.failure_count = 0
        return
    message = ngettext(
        "Too many wrong attempts. Try again in %(num)d minute.",
        "Too many wrong attempts. Try again in %(num)d minutes.",
        math.ceil(remaining_seconds / 60),
    )
    raise ApiError(429, error_code, message, {"lockedUntil": counter.locked_until.isoformat()})


def record_failure(counter: AttemptCounter, lock_error_code: str) -> int:
    """Commit a wrong attempt and return the attempts left. The last one raises the lock."""
    counter.failure_count += 1
    if counter.failure_count >= MAX_ATTEMPTS:
        counter.locked_until = get_current_time() + LOCK_DURATION
    db.session.commit()
    raise_if_locked(counter, lock_error_code)
    return MAX_ATTEMPTS - counter.failure_count
