"""The demo account's Recents, and a second user to call."""

from datetime import timedelta

from dev.seeds.accounts import create_named_account
from navo.accounts.models import Account
from navo.calls.models import BlockedCaller, CallDirection, CallLog, CallType
from navo.database import db
from navo.market import get_current_time

FRIEND_MSISDN = "+992918004455"
# Minutes ago, number, type, direction and duration in seconds.
LOG_ROWS = [
    (25, FRIEND_MSISDN, CallType.INTERNET, CallDirection.MISSED, 0),
    (31, FRIEND_MSISDN, CallType.INTERNET, CallDirection.MISSED, 0),
    (140, "+992887001122", CallType.CELLULAR, CallDirection.OUT, 312),
    (1500, FRIEND_MSISDN, CallType.INTERNET, CallDirection.IN, 761),
    (1620, "+79161234567", CallType.CELLULAR, CallDirection.OUT, 95),
    (4400, FRIEND_MSISDN, CallType.INTERNET, CallDirection.OUT, 161),
]


def seed_calls(account: Account) -> None:
    create_named_account(FRIEND_MSISDN, "Madina Karimova")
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
