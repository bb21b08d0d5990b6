from datetime import timedelta

from sqlalchemy import delete

from navo.database import db
from navo.jobs import celery, schedule_task
from navo.market import get_current_time
from navo.operator.authentication import MAX_CLOCK_SKEW_SECONDS
from navo.operator.models import OperatorNonce


@celery.task
def purge_operator_nonces() -> None:
    """Delete nonces whose requests the timestamp check now rejects."""
    cutoff = get_current_time() - timedelta(seconds=2 * MAX_CLOCK_SKEW_SECONDS)
    db.session.execute(delete(OperatorNonce).where(OperatorNonce.created_at < cutoff))
    db.session.commit()


schedule_task(purge_operator_nonces, timedelta(minutes=10))
