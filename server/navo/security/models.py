from sqlalchemy.orm import Mapped

from navo.database import CreationTime, Model, UuidPrimaryKey


class LedgerVerification(Model):
    """The result of one run of the ledger checks."""

    __tablename__ = "ledger_verifications"

    id: Mapped[UuidPrimaryKey]
    mismatch_count: Mapped[int]
    created_at: Mapped[CreationTime]
