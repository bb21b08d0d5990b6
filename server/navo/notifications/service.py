import uuid
from collections.abc import Callable

from sqlalchemy import func, select, update

from navo.database import db
from navo.localization import render_in_all_languages
from navo.market import get_current_time
from navo.notifications.models import Notification
from navo.pagination import Cursor, Page, fetch_page


def add_notification(
    account_id: uuid.UUID,
    notification_type: str,
    *,
    render_title: Callable[[], str],
    render_body: Callable[[], str],
    route: str,
    excluded_session_id: uuid.UUID | None = None,
) -> None:
    """Add a notification to the caller's database transaction; it is sent after the commit."""
    db.session.add(
        Notification(
            account_id=account_id,
            type=notification_type,
            title=render_in_all_languages(render_title),
            body=render_in_all_languages(render_body),
            route=route,
            excluded_session_id=excluded_session_id,
        )
    )


def list_notifications(account_id: uuid.UUID, cursor: Cursor | None) -> Page[Notification]:
    return fetch_page(select(Notification).filter_by(account_id=account_id), cursor)


def count_unread_notifications(account_id: uuid.UUID) -> int:
    statement = select(func.count(Notification.id)).filter_by(account_id=account_id, read_at=None)
    return db.session.scalars(statement).one()


def mark_notifications_read(account_id: uuid.UUID, notification_id: uuid.UUID | None) -> None:
    """Mark one notification, or all of the account's if `notification_id` is None."""
    statement = update(Notification).filter_by(account_id=account_id, read_at=None)
    if notification_id:
        statement = statement.filter_by(id=notification_id)
    db.session.execute(statement.values(read_at=get_current_time()))
    db.session.commit()
