"""Points balances and their history."""

from urllib.parse import urlencode

from flask_babel import gettext
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from navo.database import LocalizedText, db
from navo.errors import ApiError
from navo.lines.models import Line
from navo.localization import localize_text
from navo.notifications.service import add_notification
from navo.pagination import Cursor, Page, fetch_page
from navo.points.models import EntryKind, PointsBalance, PointsEntry


def get_points_balance(subscriber_id: str) -> int:
    statement = select(PointsBalance.balance).filter_by(subscriber_id=subscriber_id)
    return db.session.scalar(statement) or 0


def list_entries(subscriber_id: str, kind: str | None, cursor: Cursor | None) -> Page[PointsEntry]:
    """Returned points are listed with the spending that they reverse."""
    statement = select(PointsEntry).filter_by(subscriber_id=subscriber_id)
    if kind:
        is_earned = PointsEntry.kind == EntryKind.EARNED
        statement = statement.where(is_earned if kind == EntryKind.EARNED else ~is_earned)
    return fetch_page(statement, cursor)


def increase_balance(subscriber_id: str, points: int) -> None:
    db.session.execute(
        insert(PointsBalance)
        .values(subscriber_id=subscriber_id, balance=points)
        .on_conflict_do_update(
            index_elements=["subscriber_id"], set_={"balance": PointsBalance.balance + points}
        )
    )


def decrease_balance(subscriber_id: str, points: int) -> None:
    balance = db.session.scalar(
        update(PointsBalance)
        .where(PointsBalance.subscriber_id == subscriber_id, PointsBalance.balance >= points)
        .values(balance=PointsBalance.balance - points)
        .returning(PointsBalance.balance)
    )
    if balance is None:
        raise ApiError(422, "insufficient_points", gettext("Not enough points for this reward."))


def build_points_route(msisdn: str) -> str:
    return f"/points?{urlencode({'msisdn': msisdn})}"


def credit_points(event_id: str, subscriber_id: str, points: int, reason: LocalizedText) -> bool:
    """Credit and commit. Return False, and change nothing, if `event_id` was already credited."""
    entry_id = db.session.scalar(
        insert(PointsEntry)
        .values(
            event_id=event_id,
            subscriber_id=subscriber_id,
            kind=EntryKind.EARNED,
            delta=points,
            reason=reason,
        )
        .on_conflict_do_nothing(index_elements=["event_id"])
        .returning(PointsEntry.id)
    )
    if entry_id is None:
        entry = db.session.scalars(select(PointsEntry).filter_by(event_id=event_id)).one()
        if (entry.subscriber_id, entry.delta) != (subscriber_id, points):
            message = f"eventId was credited with another subscriberId or points: {event_id}"
            raise ApiError(409, "event_conflict", message)
        return False
    increase_balance(subscriber_id, points)
    line = db.session.scalar(select(Line).filter_by(subscriber_id=subscriber_id, is_primary=True))
    if line:
        add_notification(
            line.account_id,
            "points_earned",
            render_title=lambda: gettext("Points earned"),
            render_body=lambda: f"+{points} · {localize_text(reason)}",
            route=build_points_route(line.msisdn),
        )
    db.session.commit()
    return True
