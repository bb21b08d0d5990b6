"""The confirmation that a quote requires before it is paid."""

from flask_babel import gettext

from navo.accounts.authentication import get_current_session
from navo.errors import ApiError
from navo.gateways.sms import send_sms
from navo.lines.service import get_primary_line
from navo.localization import localize_text
from navo.money import format_money
from navo.otp.models import OtpChallenge, OtpPurpose
from navo.otp.service import consume_otp, send_otp
from navo.payments.models import Quote
from navo.pin.service import require_pin_confirmation, verify_pin


def send_payment_otp(quote: Quote) -> OtpChallenge:
    if not quote.requires_otp:
        raise ApiError(422, "otp_not_required", gettext("This payment doesn't need a code."))
    msisdn = get_primary_line(quote.account_id).msisdn

    def deliver_code(code: str) -> None:
        text = gettext(
            "%(code)s confirms a payment of %(amount)s to %(merchant)s. Never share it.",
            code=code,
            amount=format_money(quote.total),
            merchant=localize_text(quote.counterparty),
        )
        send_sms(msisdn, text)

    return send_otp(msisdn, OtpPurpose.PAYMENT, deliver_code, subject=str(quote.id))


def authorize_quote(quote: Quote, otp: str | None, pin: str | None) -> None:
    # The PIN comes first: a wrong one commits, which would consume a correct code.
    if quote.requires_pin:
        verify_pin(get_current_session(), pin)
    require_pin_confirmation(get_current_session())
    if not quote.requires_otp:
        return
    if otp is None:
        raise ApiError(422, "otp_required", gettext("Enter the code that we sent you."))
    msisdn = get_primary_line(quote.account_id).msisdn
    consume_otp(msisdn, OtpPurpose.PAYMENT, otp, subject=str(quote.id))
