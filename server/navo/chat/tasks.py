from datetime import timedelta
from urllib.parse import quote

from flask_babel import gettext
from sqlalchemy import delete, update

from navo.chat.models import ChatPhoto, ChatThread
from navo.database import db
from navo.jobs import celery, schedule_task
from navo.market import get_current_time
from navo.notifications.service import add_notification


@celery.task
def notify_unread_replies() -> None:
    threads = db.session.scalars(
        update(ChatThread)
        .where(ChatThread.notify_at <= get_current_time())
        .values(notify_at=None)
        .returning(ChatThread)
    ).all()
    for thread in threads:
        # The reply's text stays out of the push, which a locked screen shows.
        add_notification(
            thread.account_id,
            "chat_reply",
            render_title=lambda: gettext("Support"),
            render_body=lambda: gettext("You have a new reply."),
            route=f"/chat?msisdn={quote(thread.msisdn)}",
        )
    db.session.commit()


@celery.task
def purge_unused_photos() -> None:
    db.session.execute(delete(ChatPhoto).where(ChatPhoto.expires_at < get_current_time()))
    db.session.commit()


schedule_task(notify_unread_replies, timedelta(seconds=3))
schedule_task(purge_unused_photos, timedelta(hours=1))
