"""A line's balance and packages: from billing, or from its last answer while billing is down."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import update

from navo.database import JsonObject, db
from navo.errors import NotFoundError, UnauthorizedError
from navo.gateways.billing import Subscriber
from navo.gateways.client import GatewayError
from navo.lines.holders import fetch_holder
from navo.lines.models import Line
from navo.market import get_current_time

SNAPSHOT_LIFETIME = timedelta(seconds=10)


@dataclass(frozen=True)
class LineState:
    line: Line
    subscriber: Subscriber
    is_stale: bool = False

    @property
    def packages(self) -> list[JsonObject]:
        return [
            {**vars(package), "msisdn": self.line.msisdn} for package in self.subscriber.packages
        ]


def build_snapshot_values(subscriber: Subscriber) -> JsonObject:
    now = get_current_time()
    return {
        "snapshot": subscriber.model_dump(mode="json"),
        "snapshot_at": now,
        "snapshot_expires_at": now + SNAPSHOT_LIFETIME,
    }


def load_line_state(line: Line) -> LineState:
    if line.snapshot_expires_at > get_current_time():
        return LineState(line, Subscriber.model_validate(line.snapshot))
    try:
        return LineState(line, refresh_snapshot(line))
    except GatewayError:
        return LineState(line, Subscriber.model_validate(line.snapshot), is_stale=True)


def refresh_snapshot(line: Line) -> Subscriber:
    """Fetch and store the line's subscriber; refuse if the number has a new holder."""
    subscriber = fetch_holder(line.msisdn)
    if subscriber is None or subscriber.id != line.subscriber_id:
        raise UnauthorizedError if line.is_primary else NotFoundError
    db.session.execute(
        update(Line).where(Line.id == line.id).values(build_snapshot_values(subscriber))
    )
    db.session.commit()
    return subscriber


def expire_snapshots(subscriber_id: str) -> None:
    """Make the next read of the subscriber's lines ask billing, and commit."""
    db.session.execute(
        update(Line)
        .where(Line.subscriber_id == subscriber_id)
        .values(snapshot_expires_at=get_current_time())
    )
    db.session.commit()
