"""Arithmetic and formatting of amounts in the market's currency."""

from decimal import ROUND_DOWN, ROUND_HALF_UP, Decimal

from babel.numbers import format_decimal, get_currency_precision

from navo.localization import get_language
from navo.market import CURRENCY

ZERO = Decimal("0.00")
MINOR_UNIT = Decimal("0.01")
DEFAULT_MIN_AMOUNT = Decimal("1.00")
DEFAULT_MAX_AMOUNT = Decimal("10000.00")


def calculate_fee(amount: Decimal, fixed_fee: Decimal, fee_percent: Decimal) -> Decimal:
    return (fixed_fee + amount * fee_percent / 100).quantize(MINOR_UNIT, ROUND_HALF_UP)


def calculate_cashback(amount: Decimal, cashback_percent: Decimal) -> Decimal:
    return (amount * cashback_percent / 100).quantize(MINOR_UNIT, ROUND_DOWN)


def convert_amount(amount: Decimal, rate: Decimal, currency: str) -> Decimal:
    """Convert `amount` at `rate`, rounded to the number of decimals that `currency` has."""
    minor_unit = Decimal(10) ** -get_currency_precision(currency)
    return (amount * rate).quantize(minor_unit, ROUND_HALF_UP)


def format_money(amount: Decimal) -> str:
    return f"{format_decimal(amount, '#,##0.00', locale=get_language())} {CURRENCY}"
