"""Recents: what each call leaves in an account's log."""

import uuid

from flask_babel import gettext
from sqlalchemy import exists, select, update

from navo.calls.models import Call, CallDirection, CallLog, CallType, EndReason
from navo.database import db
from navo.market import get_current_time
from navo.msisdn import format_msisdn
from navo.notifications.service import add_notification

RECENTS_ROUTE = "/calls?section=recents"


def log_internet_call(call: Call) -> None:
    """Add the ended call to both parties' logs, and notify a callee who missed it."""
    duration = (get_current_time() - call.answered_at).total_seconds() if call.answered_at else 0
    values = {
        "type": CallType.INTERNET,
        "duration_seconds": round(duration),
        "created_at": call.created_at,
    }
    db.session.add(
        CallLog(
            account_id=call.caller_account_id,
            number=call.callee_msisdn,
            direction=CallDirection.OUT,
            **values,
        )
    )
    if call.callee_account_id is None or call.end_reason == EndReason.SIMULTANEOUS:
        return
    is_missed = call.answered_at is None and call.end_reason != EndReason.DECLINED
    db.session.add(
        CallLog(
            account_id=call.callee_account_id,
            number=call.caller_msisdn,
            direction=CallDirection.MISSED if is_missed else CallDirection.IN,
            is_unseen=is_missed,
            **values,
        )
    )
    if is_missed:
        add_notification(
            call.callee_account_id,
            "missed_call",
            render_title=lambda: gettext("Missed call"),
            render_body=lambda: format_msisdn(call.caller_msisdn),
            route=RECENTS_ROUTE,
        )


def has_called_number(account_id: uuid.UUID, msisdn: str) -> bool:
    has_log = exists().where(
        CallLog.account_id == account_id,
        CallLog.number == msisdn,
        CallLog.type == CallType.INTERNET,
        CallLog.direction == CallDirection.OUT,
    )
    return db.session.execute(select(has_log)).scalar_one()


def mark_logs_seen(account_id: uuid.UUID) -> None:
    statement = update(CallLog).where(CallLog.account_id == account_id, CallLog.is_unseen)
    db.session.execute(statement.values(is_unseen=False))
    db.session.commit()
