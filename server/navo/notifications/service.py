import uuid
from collections.abc import Callable

from navo.database import db
from navo.localization import render_in_all_languages
from navo.notifications.models import Notification


def add_notification(
    account_id: uuid.UUID,
    notification_type: str,
    *,
    render_title: Callable[[], str],
    render_body: Callable[[], str],
    route: str,
) -> None:
    """Add a notification to the caller's database transaction; it is sent after the commit."""
    db.session.add(
        Notification(
            account_id=account_id,
            type=notification_type,
            title=render_in_all_languages(render_title),
            body=render_in_all_languages(render_body),
            route=route,
        )
    )
