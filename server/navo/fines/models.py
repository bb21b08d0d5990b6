import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import CreationTime, Model


class Vehicle(Model):
    """A plate or licence number that the user saved for later searches."""

    __tablename__ = "vehicles"

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    number: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
