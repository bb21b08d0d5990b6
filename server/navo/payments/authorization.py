"""The confirmation that a quote requires before it is paid."""

from flask_babel import gettext

from navo.errors import ApiError
from navo.lines.service import get_primary_line
from navo.otp.models import OtpPurpose
from navo.otp.service import consume_otp
from navo.payments.models import Quote


def authorize_quote(quote: Quote, otp: str | None) -> None:
    if not quote.requires_otp:
        return
    if otp is None:
        raise ApiError(422, "otp_required", gettext("Enter the code that we sent you."))
    msisdn = get_primary_line(quote.account_id).msisdn
    consume_otp(msisdn, OtpPurpose.PAYMENT, otp, subject=str(quote.id))
