import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from navo.database import CreationTime, Model, UuidPrimaryKey


class Account(Model):
    __tablename__ = "accounts"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str | None]
    # Set only once its owner has entered the code that was mailed to it.
    email: Mapped[str | None]
    language: Mapped[str]
    # The subscriber of the primary line that the account lost; an operator route finds it by this.
    detached_subscriber_id: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class Device(Model):
    """An installation of the app. `installation_id` comes from the client and grants nothing."""

    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("account_id", "installation_id"),)

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    installation_id: Mapped[str]
    platform: Mapped[str]
    name: Mapped[str]
    push_token: Mapped[str | None] = mapped_column(index=True)
    # The session that registered the token, and with which it ends.
    push_session_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    last_seen: Mapped[CreationTime]


class Session(Model):
    """A device's sign-in. Revoking a session deletes its row."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    device_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("devices.id"), index=True)
    # The generation of the newest refresh token that the client has presented.
    used_refresh_generation: Mapped[int] = mapped_column(default=0)
    socket_id: Mapped[str | None]
    # Whether this session has created or entered the wallet PIN, which also ends its restriction.
    is_pin_confirmed: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Set when the session began after a SIM change; see restrictions.py.
    restricted_until: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)
    device: Mapped[Device] = relationship()
