import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import Model


class WalletPin(Model):
    __tablename__ = "wallet_pins"

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    pin_hash: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    # A pending reset: this hash replaces `pin_hash` at the first use after `reset_at`.
    reset_pin_hash: Mapped[str | None]
    reset_at: Mapped[datetime | None]
