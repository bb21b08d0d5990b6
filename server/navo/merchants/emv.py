"""Parser of EMVCo merchant-presented QR codes."""

import binascii
import hashlib
import json
import re
from dataclasses import dataclass
from decimal import Decimal

FORMAT_INDICATOR = "000201"
HEADER_PATTERN = re.compile(r"([0-9]{2})([0-9]{2})")
DECIMAL_PATTERN = re.compile(r"[0-9]{1,13}(\.[0-9]{0,12})?|\.[0-9]{1,12}")


class MalformedCodeError(ValueError):
    pass


@dataclass(frozen=True)
class MerchantCode:
    # Equal for two payloads with the same data objects, in any order.
    digest: str
    is_static: bool
    # Tags 02 to 51, which identify the merchant in each payment network.
    accounts: dict[str, str]
    currency_numeric_code: str
    amount: Decimal | None
    is_tip_requested: bool
    fixed_surcharge: Decimal
    surcharge_percent: Decimal


def calculate_crc(text: str) -> str:
    """CRC-16/CCITT-FALSE over the UTF-8 bytes of `text`."""
    return f"{binascii.crc_hqx(text.encode(), 0xFFFF):04X}"


def parse_data_objects(text: str) -> dict[str, str]:
    values: dict[str, str] = {}
    index = 0
    while index < len(text):
        header = HEADER_PATTERN.match(text, index)
        if header is None:
            raise MalformedCodeError(f"expected a tag and a length: index={index}")
        tag, index = header[1], header.end() + int(header[2])
        if index > len(text) or tag in values:
            raise MalformedCodeError(f"data object is truncated or repeated: tag={tag}")
        values[tag] = text[header.end() : index]
    return values


def parse_decimal(values: dict[str, str], tag: str) -> Decimal:
    if not DECIMAL_PATTERN.fullmatch(values.get(tag, "")):
        raise MalformedCodeError(f"expected a decimal number: tag={tag}")
    return Decimal(values[tag])


def parse_merchant_code(payload: str) -> MerchantCode:
    values = parse_data_objects(payload)
    crc = values.pop("63", "")
    if not payload.endswith(f"6304{crc}") or crc.upper() != calculate_crc(payload[:-4]):
        raise MalformedCodeError("CRC in tag 63 is absent or does not match")
    if values.get("00") != "01" or "53" not in values:
        raise MalformedCodeError("tag 00 must be 01, and tag 53 is required")
    tip_indicator = values.get("55")
    return MerchantCode(
        digest=hashlib.sha256(json.dumps(values, sort_keys=True).encode()).hexdigest(),
        is_static=values.get("01") != "12",
        accounts={tag: value for tag, value in values.items() if "02" <= tag <= "51"},
        currency_numeric_code=values["53"],
        amount=parse_decimal(values, "54") if "54" in values else None,
        is_tip_requested=tip_indicator == "01",
        fixed_surcharge=parse_decimal(values, "56") if tip_indicator == "02" else Decimal(0),
        surcharge_percent=parse_decimal(values, "57") if tip_indicator == "03" else Decimal(0),
    )
