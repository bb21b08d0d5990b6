"""Sign-in with a one-time code."""

from flask_babel import gettext
from sqlalchemy import exists, select

from navo.accounts.models import Session
from navo.accounts.restrictions import restrict_sessions
from navo.accounts.service import create_account
from navo.accounts.sessions import DeviceDescription, Tokens, create_session, issue_tokens
from navo.database import db
from navo.gateways.sms import send_sms
from navo.lines.holders import require_holder
from navo.lines.service import add_line, find_primary_line
from navo.localization import get_language
from navo.notifications.service import add_notification
from navo.otp.models import OtpChallenge, OtpPurpose
from navo.otp.service import consume_otp, send_otp


def send_sign_in_otp(msisdn: str) -> OtpChallenge:
    require_holder(msisdn)

    def deliver_code(code: str) -> None:
        send_sms(msisdn, gettext("%(code)s is your Navo sign-in code. Never share it.", code=code))

    return send_otp(msisdn, OtpPurpose.SIGN_IN, deliver_code)


def sign_in(msisdn: str, otp: str, device: DeviceDescription) -> Tokens:
    """Open the account whose primary line is `msisdn`, or create it."""
    # Billing is asked first, so that its outage does not consume the code.
    subscriber = require_holder(msisdn)
    consume_otp(msisdn, OtpPurpose.SIGN_IN, otp)
    line = find_primary_line(msisdn)
    if line is None:
        line = add_line(create_account(get_language()).id, subscriber, is_primary=True)
    session = create_session(line.account_id, device)
    restrict_sessions(line.account_id, subscriber.sim_changed_at)
    session.account.language = get_language()
    alert_other_devices(session)
    db.session.commit()
    return issue_tokens(session)


def alert_other_devices(session: Session) -> None:
    """Alert on every further session, because a client can send any installation id."""
    other_sessions = exists().where(
        Session.account_id == session.account_id, Session.id != session.id
    )
    if not db.session.scalar(select(other_sessions)):
        return
    add_notification(
        session.account_id,
        "new_device",
        render_title=lambda: gettext("New sign-in"),
        render_body=lambda: gettext(
            "%(device)s signed in to your account. If it wasn't you, sign it out.",
            device=session.device.name,
        ),
        route="/devices",
        excluded_session_id=session.id,
    )
