import uuid
from datetime import datetime

from babel import Locale
from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from navo.database import CreationTime, LocalizedText, Model, UuidPrimaryKey
from navo.localization import get_language, render_in_all_languages
from navo.market import CURRENCY, REGION_CODE, get_operator_date


class Card(Model):
    """A processor's token that one account may use: a recipient's card, or the user's own."""

    __tablename__ = "cards"
    __table_args__ = (
        UniqueConstraint("account_id", "token"),
        Index(
            "uq_cards_saved_fingerprint",
            "account_id",
            "fingerprint",
            unique=True,
            postgresql_where=text("is_saved"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    token: Mapped[str]
    fingerprint: Mapped[str]
    masked_pan: Mapped[str]
    scheme: Mapped[str]
    issuer_name: Mapped[str]
    issuer_country: Mapped[str]
    currency: Mapped[str]
    # All three are None for a recipient's card.
    holder: Mapped[str | None]
    exp_month: Mapped[int | None]
    exp_year: Mapped[int | None]
    # When the issuer's code was accepted. None for a card that cannot be charged.
    confirmed_at: Mapped[datetime | None]
    is_saved: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    @property
    def is_foreign(self) -> bool:
        return self.issuer_country != REGION_CODE or self.currency != CURRENCY

    @property
    def is_expired(self) -> bool:
        if self.exp_year is None or self.exp_month is None:
            return False
        return has_expired(self.exp_year, self.exp_month)

    @property
    def country_name(self) -> LocalizedText:
        country = self.issuer_country
        return render_in_all_languages(
            lambda: Locale(get_language()).territories.get(country, country)
        )


def has_expired(exp_year: int, exp_month: int) -> bool:
    """A card is valid through the last day of its month."""
    today = get_operator_date()
    return (exp_year, exp_month) < (today.year, today.month)
