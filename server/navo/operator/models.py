from sqlalchemy.orm import Mapped, mapped_column

from navo.database import CreationTime, Model


class OperatorNonce(Model):
    """The nonce of an accepted operator request, kept to reject its replay."""

    __tablename__ = "operator_nonces"

    nonce: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
