"""Parsing and display of national phone numbers."""

import phonenumbers

from navo.market import CALLING_CODE, REGION_CODE


def parse_msisdn(text: str) -> str | None:
    """Return the E.164 form of a valid national number, or None."""
    try:
        number = phonenumbers.parse(text, REGION_CODE)
    except phonenumbers.NumberParseException:
        return None
    if number.country_code == CALLING_CODE and phonenumbers.is_valid_number(number):
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if text.strip().startswith("00"):
        return parse_msisdn("+" + text.strip()[2:])
    return None


def format_msisdn(msisdn: str) -> str:
    digits = msisdn.removeprefix(f"+{CALLING_CODE}")
    return f"+{CALLING_CODE} {digits[:2]} {digits[2:5]} {digits[5:]}"
