"""Reconciliation: asks billing again about each exchange that it did not answer."""

import uuid
from datetime import timedelta

from sqlalchemy import select

from navo.database import db
from navo.jobs import celery, schedule_task
from navo.market import get_current_time
from navo.points.exchanges import MIN_RETRY_DELAY, deliver_exchange
from navo.points.models import ExchangeStatus, PointsExchange

BATCH_SIZE = 500
MAX_RETRY_DELAY = timedelta(minutes=10)


@celery.task
def reconcile_pending_exchanges() -> None:
    now = get_current_time()
    exchanges = db.session.scalars(
        select(PointsExchange)
        .filter_by(status=ExchangeStatus.PENDING)
        .where(PointsExchange.next_attempt_at <= now)
        .order_by(PointsExchange.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for exchange in exchanges:
        delay = (now - exchange.created_at) / 10
        exchange.next_attempt_at = now + min(max(delay, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    db.session.commit()
    for exchange in exchanges:
        reconcile_exchange.delay(str(exchange.id))


@celery.task
def reconcile_exchange(exchange_id: str) -> None:
    deliver_exchange(uuid.UUID(exchange_id), should_notify=True)


schedule_task(reconcile_pending_exchanges, timedelta(seconds=5))
