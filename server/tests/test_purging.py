from datetime import timedelta

from sqlalchemy import func, select

from navo import purging
from navo.accounts.models import Session
from navo.cards.models import Card
from navo.database import db
from navo.otp.models import OtpChallenge
from navo.payments.models import Quote
from tests.support.cards import add_card, confirm_quote, create_card_destination
from tests.support.users import create_quote, request_quote, sign_in, submit_quote


def run_purge(app, task, model):
    """Return the count of the model's rows that remain."""
    task.delay()
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def test_only_old_codes_are_purged(app, clock, user):
    clock.shift(timedelta(days=2))
    sign_in(app, "+992935550303")
    assert run_purge(app, purging.purge_expired_codes, OtpChallenge) == 1


def test_old_quotes_are_purged_in_batches(app, clock, user, monkeypatch):
    monkeypatch.setattr(purging, "BATCH_SIZE", 2)
    for _ in range(3):
        create_quote(user, "10")
    clock.shift(timedelta(days=2))
    create_quote(user, "10")
    assert run_purge(app, purging.purge_expired_quotes, Quote) == 1


def test_retry_finds_its_payment_after_the_quote_is_purged(app, clock, funded_user):
    quote = create_quote(funded_user, "10")
    transaction = submit_quote(funded_user, quote, key="first").json
    clock.shift(timedelta(days=2))
    assert run_purge(app, purging.purge_expired_quotes, Quote) == 0
    assert submit_quote(funded_user, quote, key="first").json["id"] == transaction["id"]


def test_only_expired_sessions_are_purged(app, clock, user, other_user):
    clock.shift(timedelta(days=60))
    user.refresh()
    clock.shift(timedelta(days=60))
    assert run_purge(app, purging.purge_expired_sessions, Session) == 1
    assert user.get("/home").status_code == 200


def test_unsaved_cards_are_purged_and_saved_cards_stay(app, clock, user):
    add_card(user)
    create_card_destination(user)
    assert run_purge(app, purging.purge_unsaved_cards, Card) == 2
    clock.shift(timedelta(days=2))
    assert run_purge(app, purging.purge_unsaved_cards, Card) == 1
    assert len(user.get("/cards").json) == 1


def test_transfer_to_a_card_can_be_repeated_after_a_purge(app, clock, funded_user):
    destination = create_card_destination(funded_user)
    confirm_quote(funded_user, create_quote(funded_user, "10", destination=destination))
    clock.shift(timedelta(days=2))
    purging.purge_unsaved_cards.delay()
    assert request_quote(funded_user, "10", destination=destination).status_code == 200
