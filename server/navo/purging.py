"""Deletes rows that have expired. Each feature checks expiry itself, so only size depends on it."""

from datetime import timedelta

from sqlalchemy import delete, exists, select

from navo.accounts.models import Session
from navo.accounts.sessions import revoke_sessions
from navo.cards.models import Card
from navo.database import db
from navo.jobs import celery, schedule_task
from navo.market import get_current_time
from navo.otp.models import OtpChallenge
from navo.payments.models import Category, Quote, Transaction

BATCH_SIZE = 5000
# Longer than a code's lock, so that purging never lifts one.
GRACE_PERIOD = timedelta(days=1)


@celery.task
def purge_expired_codes() -> None:
    cutoff = get_current_time() - GRACE_PERIOD
    db.session.execute(delete(OtpChallenge).where(OtpChallenge.expires_at < cutoff))
    db.session.commit()


@celery.task
def purge_expired_quotes() -> None:
    """A transaction holds a copy of its quote's terms, so paid quotes are deleted too."""
    cutoff = get_current_time() - GRACE_PERIOD
    batch = select(Quote.id).where(Quote.expires_at < cutoff).limit(BATCH_SIZE)
    while db.session.scalars(delete(Quote).where(Quote.id.in_(batch)).returning(Quote.id)).all():
        db.session.commit()


@celery.task
def purge_expired_sessions() -> None:
    batch = select(Session.id).where(Session.expires_at < get_current_time()).limit(BATCH_SIZE)
    while session_ids := db.session.scalars(batch).all():
        revoke_sessions(Session.id.in_(session_ids))


@celery.task
def purge_unsaved_cards() -> None:
    """Keep a card that a transfer was sent to: repeating the transfer uses its token."""
    has_transfer = exists().where(
        Transaction.account_id == Card.account_id,
        Transaction.category == Category.TRANSFERS,
        Transaction.destination["card_token"].astext == Card.token,
    )
    is_old = Card.created_at < get_current_time() - GRACE_PERIOD
    db.session.execute(delete(Card).where(~Card.is_saved, is_old, ~has_transfer))
    db.session.commit()


schedule_task(purge_expired_codes, timedelta(hours=1))
schedule_task(purge_expired_quotes, timedelta(minutes=10))
schedule_task(purge_expired_sessions, timedelta(hours=1))
schedule_task(purge_unsaved_cards, timedelta(hours=6))
