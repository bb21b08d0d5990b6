import uuid

from sqlalchemy import ForeignKey, Index, func, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import Model
from navo.lines.models import Line

LINE_MSISDN_HASH = func.sha256(func.decode(Line.msisdn, literal_column("'escape'")))

# Not partial: the planner ignores a partial index's statistics, and would hash every line.
Index("ix_lines_msisdn_hash", LINE_MSISDN_HASH)


class HiddenAccount(Model):
    """An account that contact matching does not report."""

    __tablename__ = "hidden_accounts"

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
