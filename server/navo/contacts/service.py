import uuid

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from navo.contacts.models import LINE_MSISDN_HASH, HiddenAccount
from navo.database import db
from navo.lines.models import Line


def match_hashes(account_id: uuid.UUID, hashes: list[str]) -> list[str]:
    """Return the `hashes` of other, discoverable accounts' primary lines. None is stored."""
    matches = db.session.scalars(
        select(LINE_MSISDN_HASH).where(
            Line.is_primary,
            Line.account_id != account_id,
            LINE_MSISDN_HASH.in_([bytes.fromhex(value) for value in hashes]),
            ~exists().where(HiddenAccount.account_id == Line.account_id),
        )
    )
    return [match.hex() for match in matches]


def is_account_discoverable(account_id: uuid.UUID) -> bool:
    return db.session.get(HiddenAccount, account_id) is None


def set_discoverability(account_id: uuid.UUID, is_discoverable: bool) -> None:
    if is_discoverable:
        db.session.execute(delete(HiddenAccount).filter_by(account_id=account_id))
    else:
        statement = insert(HiddenAccount).values(account_id=account_id)
        db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()
