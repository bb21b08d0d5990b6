import uuid
from collections.abc import Sequence

from sqlalchemy import select, update

from navo.database import db
from navo.errors import NotFoundError, UnauthorizedError
from navo.gateways.billing import Subscriber
from navo.lines.models import Line
from navo.lines.snapshots import build_snapshot_values


def add_line(account_id: uuid.UUID, subscriber: Subscriber, *, is_primary: bool) -> Line:
    line = Line(
        account_id=account_id,
        msisdn=subscriber.msisdn,
        subscriber_id=subscriber.id,
        is_primary=is_primary,
        **build_snapshot_values(subscriber),
    )
    db.session.add(line)
    return line


def get_line(account_id: uuid.UUID, msisdn: str) -> Line:
    line = db.session.scalar(select(Line).filter_by(account_id=account_id, msisdn=msisdn))
    if line is None:
        raise NotFoundError
    return line


def get_primary_line(account_id: uuid.UUID) -> Line:
    line = db.session.scalar(select(Line).where(Line.account_id == account_id, Line.is_primary))
    if line is None:
        raise UnauthorizedError
    return line


def find_primary_line(msisdn: str) -> Line | None:
    return db.session.scalar(select(Line).where(Line.msisdn == msisdn, Line.is_primary))


def list_lines(account_id: uuid.UUID) -> Sequence[Line]:
    """Return the primary line, then the linked lines from oldest to newest."""
    return db.session.scalars(
        select(Line)
        .filter_by(account_id=account_id)
        .order_by(Line.is_primary.desc(), Line.created_at)
        .execution_options(populate_existing=True)
    ).all()


def set_line_label(line: Line, label: str) -> None:
    db.session.execute(update(Line).filter_by(id=line.id).values(label=label or None))
    db.session.commit()
