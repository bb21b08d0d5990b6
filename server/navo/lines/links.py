"""Links: a line's holder grants another account access to it, and can revoke that."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from flask_babel import force_locale, gettext
from sqlalchemy import delete, select
from sqlalchemy.orm import aliased

from navo.accounts.models import Account
from navo.accounts.restrictions import is_recent_sim_change
from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.gateways.sms import send_sms
from navo.lines.holders import require_holder
from navo.lines.models import Line
from navo.lines.service import add_line, find_primary_line, get_primary_line, list_lines
from navo.lines.snapshots import LineState
from navo.localization import get_language
from navo.msisdn import format_msisdn
from navo.names import mask_name
from navo.notifications.service import add_notification
from navo.otp.models import OtpChallenge, OtpPurpose
from navo.otp.service import consume_otp, send_otp

MAX_LINES = 5


@dataclass(frozen=True)
class LineGrant:
    """Another account's link to a line, as the line's holder sees it."""

    id: uuid.UUID
    msisdn: str
    name: str | None
    created_at: datetime


def raise_if_not_linkable(account_id: uuid.UUID, msisdn: str) -> None:
    lines = list_lines(account_id)
    if any(line.msisdn == msisdn for line in lines):
        raise ApiError(409, "line_already_linked", gettext("This number is already in your lines."))
    if len(lines) >= MAX_LINES:
        message = gettext("You can have up to %(count)d lines. Remove one first.", count=MAX_LINES)
        raise ApiError(409, "line_limit_reached", message)


def send_link_otp(account_id: uuid.UUID, msisdn: str) -> OtpChallenge:
    subscriber = require_holder(msisdn)
    raise_if_not_linkable(account_id, msisdn)
    if is_recent_sim_change(subscriber.sim_changed_at):
        message = gettext("This number's SIM was just changed. You can link it after 24 hours.")
        raise ApiError(409, "sim_changed", message)
    requester = format_msisdn(get_primary_line(account_id).msisdn)
    holder_language = db.session.scalar(
        select(Account.language).join(Line).where(Line.msisdn == msisdn, Line.is_primary)
    )

    def deliver_code(code: str) -> None:
        with force_locale(holder_language or get_language()):
            text = gettext(
                "%(code)s lets %(requester)s see this line's balances, packages and usage detail, "
                "use its points and top it up in Navo. Share it only if you agree.",
                code=code,
                requester=requester,
            )
        send_sms(msisdn, text)

    return send_otp(msisdn, OtpPurpose.LINK, deliver_code, f"{account_id}:{subscriber.id}")


def link_line(account_id: uuid.UUID, msisdn: str, otp: str, label: str) -> LineState:
    subscriber = require_holder(msisdn)
    # The account's row lock makes the limit hold under concurrent requests.
    db.session.execute(select(Account.id).filter_by(id=account_id).with_for_update(key_share=True))
    raise_if_not_linkable(account_id, msisdn)
    consume_otp(msisdn, OtpPurpose.LINK, otp, f"{account_id}:{subscriber.id}")
    requester = format_msisdn(get_primary_line(account_id).msisdn)
    line = add_line(account_id, subscriber, is_primary=False)
    line.label = label or None
    if holder_line := find_primary_line(msisdn):
        add_notification(
            holder_line.account_id,
            "line_linked",
            render_title=lambda: gettext("Your line was linked"),
            render_body=lambda: gettext(
                "%(number)s now has access to your line. You can end it at any time.",
                number=requester,
            ),
            route="/lines",
        )
    db.session.commit()
    return LineState(line, subscriber)


def unlink_line(line: Line) -> None:
    if line.is_primary:
        raise ApiError(409, "line_is_primary", gettext("Your primary line can't be removed."))
    db.session.execute(delete(Line).filter_by(id=line.id))
    db.session.commit()


def list_grants(primary_line: Line) -> list[LineGrant]:
    grantee_line = aliased(Line)
    rows = db.session.execute(
        select(Line.id, grantee_line.msisdn, Account.name, Line.created_at)
        .join(Account, Account.id == Line.account_id)
        .join(grantee_line, (grantee_line.account_id == Account.id) & grantee_line.is_primary)
        .where(Line.subscriber_id == primary_line.subscriber_id, ~Line.is_primary)
        .order_by(Line.created_at)
    )
    return [LineGrant(row.id, row.msisdn, mask_name(row.name), row.created_at) for row in rows]


def revoke_grant(primary_line: Line, grant_id: uuid.UUID) -> None:
    account_id = db.session.scalar(
        delete(Line)
        .filter_by(id=grant_id, subscriber_id=primary_line.subscriber_id, is_primary=False)
        .returning(Line.account_id)
    )
    if account_id is None:
        raise NotFoundError
    add_notification(
        account_id,
        "line_revoked",
        render_title=lambda: gettext("A line was unlinked"),
        render_body=lambda: gettext(
            "The holder of %(number)s ended your access to it.",
            number=format_msisdn(primary_line.msisdn),
        ),
        route="/lines",
    )
    db.session.commit()
