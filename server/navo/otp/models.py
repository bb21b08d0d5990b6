import enum
from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from navo.database import Model


class OtpPurpose(enum.StrEnum):
    SIGN_IN = "sign_in"
    LINK = "link"
    PAYMENT = "payment"
    EMAIL = "email"
    PIN_RESET = "pin_reset"


class OtpChallenge(Model):
    """The current code and the limits of one recipient and purpose."""

    __tablename__ = "otp_challenges"

    recipient: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[OtpPurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    resend_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
