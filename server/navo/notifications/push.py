"""Push tokens, and pushes to the devices that hold them."""

import uuid
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select, update

from navo.accounts.models import Account, Device, Session
from navo.database import LocalizedText, db, release_connection
from navo.gateways.client import GatewayError
from navo.gateways.push import PushMessage, send_push_messages
from navo.localization import render_in_all_languages
from navo.market import DEFAULT_LANGUAGE, get_current_time


@dataclass(frozen=True)
class AccountPush:
    account_id: uuid.UUID
    title: LocalizedText
    body: LocalizedText
    data: dict[str, str]
    lifetime: timedelta
    excluded_session_id: uuid.UUID | None = None


def drop_push_tokens(tokens: Collection[str]) -> None:
    db.session.execute(update(Device).where(Device.push_token.in_(tokens)).values(push_token=None))


def store_push_token(session: Session, token: str) -> None:
    # A phone that changed accounts while offline still has its token on the previous account.
    drop_push_tokens([token])
    db.session.execute(
        update(Device)
        .where(Device.id == session.device_id)
        .values(push_token=token, push_session_id=session.id)
    )
    db.session.commit()


def send_pushes(pushes: Sequence[AccountPush]) -> int:
    """Commit, send, and return the count of messages that went to a valid token."""
    recipients = db.session.execute(
        select(Device, Account.language)
        .join(Account, Account.id == Device.account_id)
        .join(Session, Session.id == Device.push_session_id)
        .where(Account.id.in_({push.account_id for push in pushes}))
        .where(Session.expires_at > get_current_time())
    ).all()
    messages = [
        PushMessage(
            token=device.push_token,
            platform=device.platform,
            title=push.title.get(language, push.title[DEFAULT_LANGUAGE]),
            body=push.body.get(language, push.body[DEFAULT_LANGUAGE]),
            data=push.data,
            lifetime=push.lifetime,
        )
        for push in pushes
        for device, language in recipients
        if device.push_token
        and device.account_id == push.account_id
        and device.push_session_id != push.excluded_session_id
    ]
    release_connection()
    invalid_tokens = send_push_messages(messages)
    if invalid_tokens:
        drop_push_tokens(invalid_tokens)
        db.session.commit()
    return sum(message.token not in invalid_tokens for message in messages)


def push_to_account(
    account_id: uuid.UUID,
    notification_type: str,
    *,
    render_title: Callable[[], str],
    render_body: Callable[[], str],
    route: str,
    lifetime: timedelta = timedelta(minutes=1),
) -> bool:
    """Commit and push now, with no inbox row and no retry. False if no device was reached."""
    push = AccountPush(
        account_id,
        title=render_in_all_languages(render_title),
        body=render_in_all_languages(render_body),
        data={"type": notification_type, "route": route},
        lifetime=lifetime,
    )
    try:
        return send_pushes([push]) > 0
    except GatewayError:
        return False
