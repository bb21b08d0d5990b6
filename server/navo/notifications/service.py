import uuid
from collections.abc import Callable

from sqlalchemy import ColumnElement, select, update

from navo.accounts.models import Session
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


def build_inbox_condition(session: Session | type[Session]) -> ColumnElement[bool]:
    """`session` is one session, or the model in a statement that joins it."""
    is_not_excluded = Notification.excluded_session_id.is_distinct_from(session.id)
    return (Notification.account_id == session.account_id) & is_not_excluded


def list_notifications(session: Session, cursor: Cursor | None) -> Page[Notification]:
    return fetch_page(select(Notification).where(build_inbox_condition(session)), cursor)


def mark_notifications_read(session: Session, notification_id: uuid.UUID | None) -> None:
    """Mark one notification, or the whole inbox if `notification_id` is None."""
    statement = update(Notification).where(build_inbox_condition(session)).filter_by(read_at=None)
    if notification_id:
        statement = statement.filter_by(id=notification_id)
    db.session.execute(statement.values(read_at=get_current_time()))
    db.session.commit()
