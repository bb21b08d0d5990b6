"""Delivery of stored notifications, by socket and by push."""

from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import select, update

from navo.accounts.sockets import emit_to_account
from navo.database import db
from navo.gateways.client import GatewayError
from navo.jobs import celery, schedule_task
from navo.market import get_current_time
from navo.notifications.models import Notification
from navo.notifications.push import AccountPush, send_pushes

BATCH_SIZE = 100
RETRY_DELAY = timedelta(seconds=30)
PUSH_LIFETIME = timedelta(hours=24)

logger = structlog.get_logger()


def claim_due_notifications() -> Sequence[Notification]:
    """Postpone a batch and commit, so that no other worker takes it while it is being sent."""
    now = get_current_time()
    notifications = db.session.scalars(
        select(Notification)
        .where(Notification.sent_at.is_(None))
        .where(Notification.next_attempt_at.is_(None) | (Notification.next_attempt_at <= now))
        .order_by(Notification.created_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    new_notifications = [item for item in notifications if item.next_attempt_at is None]
    for notification in notifications:
        notification.next_attempt_at = now + RETRY_DELAY
    db.session.commit()
    for item in new_notifications:
        emit_to_account(item.account_id, "notification:new", {"id": str(item.id)})
    return notifications


def build_push(notification: Notification) -> AccountPush:
    data = {
        "type": notification.type,
        "route": notification.route,
        "notificationId": str(notification.id),
    }
    return AccountPush(
        notification.account_id,
        notification.title,
        notification.body,
        data,
        PUSH_LIFETIME,
        notification.excluded_session_id,
    )


@celery.task
def send_notifications() -> None:
    while notifications := claim_due_notifications():
        cutoff = get_current_time() - PUSH_LIFETIME
        try:
            send_pushes([build_push(item) for item in notifications if item.created_at > cutoff])
        except GatewayError:
            logger.warning("push_postponed", notification_count=len(notifications))
            return
        db.session.execute(
            update(Notification)
            .where(Notification.id.in_([item.id for item in notifications]))
            .values(sent_at=get_current_time())
        )
        db.session.commit()


schedule_task(send_notifications, timedelta(seconds=2))
