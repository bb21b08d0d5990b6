"""All lines of an account with their balances, in the time of one billing call."""

import uuid
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context

from sqlalchemy import bindparam, update

from navo.database import db, release_connection
from navo.errors import UnauthorizedError
from navo.gateways.billing import Subscriber, fetch_subscriber
from navo.gateways.client import GatewayError
from navo.lines.holders import detach_line
from navo.lines.models import Line
from navo.lines.service import list_lines
from navo.lines.snapshots import LineState, build_snapshot_values
from navo.market import get_current_time


def refresh_snapshots(lines: list[Line]) -> set[uuid.UUID]:
    """Refresh or detach each line. Return the ids of those that billing did not answer for."""
    release_connection()
    with ThreadPoolExecutor() as executor:
        requests = [
            executor.submit(copy_context().run, fetch_subscriber, line.msisdn) for line in lines
        ]
    stale_ids, changes = set(), []
    for line, request in zip(lines, requests, strict=True):
        try:
            subscriber = request.result()
        except GatewayError:
            stale_ids.add(line.id)
            continue
        if subscriber and subscriber.id == line.subscriber_id:
            changes.append({"line_id": line.id, **build_snapshot_values(subscriber)})
        else:
            detach_line(line)
    if changes:
        statement = update(Line).where(Line.id == bindparam("line_id"))
        db.session.connection().execute(statement, changes)
        db.session.commit()
    return stale_ids


def load_line_states(account_id: uuid.UUID) -> list[LineState]:
    now = get_current_time()
    expired_lines = [line for line in list_lines(account_id) if line.snapshot_expires_at <= now]
    stale_ids = refresh_snapshots(expired_lines)
    lines = list_lines(account_id)
    if not lines:
        raise UnauthorizedError
    return [
        LineState(line, Subscriber.model_validate(line.snapshot), line.id in stale_ids)
        for line in lines
    ]
