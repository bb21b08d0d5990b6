"""Who holds a number. Billing decides, because a number can pass to a new subscriber."""

from flask_babel import gettext
from sqlalchemy import delete, select, update

from navo.accounts.models import Account, Session
from navo.accounts.restrictions import is_recent_sim_change, restrict_sessions
from navo.accounts.sessions import revoke_sessions
from navo.database import db, release_connection
from navo.errors import ApiError
from navo.gateways import billing
from navo.lines.models import Line


def fetch_holder(msisdn: str) -> billing.Subscriber | None:
    """Ask billing who holds `msisdn`, and detach the lines of its previous holders."""
    release_connection()
    subscriber = billing.fetch_subscriber(msisdn)
    outdated_lines = select(Line).where(Line.msisdn == msisdn)
    if subscriber:
        outdated_lines = outdated_lines.where(Line.subscriber_id != subscriber.id)
    for line in db.session.scalars(outdated_lines).all():
        detach_line(line)
    if subscriber and is_recent_sim_change(subscriber.sim_changed_at):
        record_sim_change(subscriber)
    return subscriber


def record_sim_change(subscriber: billing.Subscriber) -> None:
    """Billing can report a SIM change after the new SIM has already signed in."""
    account_id = db.session.scalar(
        select(Line.account_id).where(Line.subscriber_id == subscriber.id, Line.is_primary)
    )
    if account_id:
        restrict_sessions(account_id, subscriber.sim_changed_at)
        db.session.commit()


def require_holder(msisdn: str) -> billing.Subscriber:
    subscriber = fetch_holder(msisdn)
    if subscriber is None:
        raise ApiError(422, "not_subscriber", gettext("This number isn't on our network."))
    return subscriber


def detach_line(line: Line) -> None:
    """Remove the line and commit. An account that loses its primary line keeps only its money."""
    if line.is_primary:
        db.session.execute(delete(Line).where(Line.account_id == line.account_id))
        db.session.execute(
            update(Account)
            .filter_by(id=line.account_id)
            .values(detached_subscriber_id=line.subscriber_id)
        )
        revoke_sessions(Session.account_id == line.account_id)
    else:
        db.session.execute(delete(Line).where(Line.id == line.id))
        db.session.commit()
