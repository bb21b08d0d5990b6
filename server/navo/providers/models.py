import enum
from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from navo.database import JsonObject, LocalizedText, Model


class ProviderCategory(enum.StrEnum):
    MOBILE = "mobile"
    INTERNET = "internet"
    PHONE = "phone"
    UTILITIES = "utilities"
    FINES = "fines"
    OTHER = "other"


class Provider(Model):
    """A copy of one entry of the aggregator's catalogue."""

    __tablename__ = "providers"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[LocalizedText]
    category: Mapped[ProviderCategory]
    fields: Mapped[list[JsonObject]]
    fixed_fee: Mapped[Decimal]
    fee_percent: Mapped[Decimal]
    cashback_percent: Mapped[Decimal]
    min_amount: Mapped[Decimal]
    max_amount: Mapped[Decimal]
    sort_index: Mapped[int]
    is_active: Mapped[bool]
