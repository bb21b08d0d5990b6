from dataclasses import dataclass
from decimal import Decimal

from flask_babel import gettext

from navo.database import release_connection
from navo.errors import ApiError
from navo.gateways.merchants import Merchant, fetch_merchant
from navo.market import CURRENCY, CURRENCY_NUMERIC_CODE
from navo.merchants.emv import (
    FORMAT_INDICATOR,
    MalformedCodeError,
    MerchantCode,
    parse_merchant_code,
)
from navo.money import MINOR_UNIT

MAX_SURCHARGE_PERCENT = 100


@dataclass(frozen=True)
class MerchantBill:
    merchant: Merchant
    code: MerchantCode

    @property
    def amount(self) -> Decimal | None:
        """Some generators write 0 for an amount that the payer enters."""
        return self.code.amount or None

    @property
    def is_amount_fixed(self) -> bool:
        return not self.code.is_static and self.amount is not None


class DamagedCodeError(ApiError):
    def __init__(self) -> None:
        message = gettext("This payment code is damaged. Ask the seller for a new one.")
        super().__init__(422, "qr_invalid", message, {"reason": "damaged"})


def parse_payable_code(payload: str) -> MerchantCode:
    try:
        code = parse_merchant_code(payload)
    except MalformedCodeError:
        if payload.startswith(FORMAT_INDICATOR):
            raise DamagedCodeError from None
        message = gettext("This isn't a payment code. Scan the code at the checkout.")
        raise ApiError(422, "qr_invalid", message, {"reason": "not_payment"}) from None
    if code.currency_numeric_code != CURRENCY_NUMERIC_CODE:
        message = gettext(
            "This code is in another currency. Navo pays only in %(currency)s.", currency=CURRENCY
        )
        raise ApiError(422, "qr_currency_unsupported", message)
    has_excess_decimals = (code.amount or 0) % MINOR_UNIT or code.fixed_surcharge % MINOR_UNIT
    if has_excess_decimals or code.surcharge_percent >= MAX_SURCHARGE_PERCENT:
        raise DamagedCodeError
    return code


def look_up_bill(payload: str) -> MerchantBill:
    code = parse_payable_code(payload)
    release_connection()
    merchant = fetch_merchant(code.accounts)
    if merchant is None:
        message = gettext("This seller doesn't accept Navo payments yet.")
        raise ApiError(422, "merchant_not_found", message)
    return MerchantBill(merchant, code)
