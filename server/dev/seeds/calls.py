"""The demo account's Recents and a blocked number."""

from datetime import timedelta

from dev.seeds.cards import RECIPIENT_MSISDN
from navo.accounts.models import Account
from navo.calls.models import BlockedCaller, CallDirection, CallLog, CallType
from navo.database import db
from navo.market import get_current_time

# Minutes ago, number, type, direction and duration in seconds.
LOG_ROWS = [
    (25, RECIPIENT_MSISDN, CallType.INTERNET, CallDirection.MISSED, 0),
    (31, RECIPIENT_MSISDN, CallType.INTERNET, CallDirection.MISSED, 0),
    (140, "+992887001122", CallType.CELLULAR, CallDirection.OUT, 312),
    (1500, RECIPIENT_MSISDN, CallType.INTERNET, CallDirection.IN, 761),
    (1620, "+79161234567", CallType.CELLULAR, CallDirection.OUT, 95),
    (4400, RECIPIENT_MSISDN, CallType.INTERNET, CallDirection.OUT, 161),
]


def seed_calls(account: Account) -> None:
    db.session.add_all(
        CallLog(
            account_id=account.id,
            number=number,
            type=call_type,
            direction=direction,
            duration_seconds=duration_seconds,
            is_unseen=direction == CallDirection.MISSED,
            created_at=get_current_time() - timedelta(minutes=age_minutes),
        )
        for age_minutes, number, call_type, direction, duration_seconds in LOG_ROWS
    )
    db.session.add(BlockedCaller(account_id=account.id, msisdn="+992930001313"))
    db.session.commit()
