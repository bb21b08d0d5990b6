"""Validation of card numbers."""

import re


def parse_card_number(text: str) -> str | None:
    """Return the digits of a number that passes the Luhn check, or None."""
    digits = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(r"[1-9][0-9]{12,18}", digits):
        return None
    checksum = sum(
        sum(divmod(int(digit) * (1 + index % 2), 10))
        for index, digit in enumerate(reversed(digits))
    )
    return digits if checksum % 10 == 0 else None
