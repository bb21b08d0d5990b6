"""Points, notifications and a second device of the demo account."""

from datetime import timedelta

from sqlalchemy import select, update

from dev.simulator.rewards import BONUS_REASON
from navo.accounts.models import Account
from navo.accounts.sessions import DeviceDescription, create_session
from navo.database import db
from navo.lines.service import list_lines
from navo.market import get_current_time
from navo.notifications.models import Notification
from navo.points.exchanges import exchange_points
from navo.points.models import PointsEntry
from navo.points.service import credit_points

FEE_REASON = {
    "en": "Monthly fee paid on time",
    "ru": "Абонплата внесена вовремя",
    "tg": "Пардохти моҳона сари вақт",
}
# Age in days, points and reason.
PRIMARY_LINE_CREDITS = [
    (104, 600, BONUS_REASON),
    (73, 450, FEE_REASON),
    (58, 520, BONUS_REASON),
    (43, 450, FEE_REASON),
    (27, 190, BONUS_REASON),
    (13, 450, FEE_REASON),
    (1, 180, BONUS_REASON),
]


def seed_self_service(account: Account) -> None:
    now = get_current_time()
    primary_line, *linked_lines = list_lines(account.id)
    for age_days, points, reason in PRIMARY_LINE_CREDITS:
        event_id, created_at = f"demo-{age_days}", now - timedelta(days=age_days)
        credit_points(event_id, primary_line.subscriber_id, points, reason)
        db.session.execute(
            update(PointsEntry).filter_by(event_id=event_id).values(created_at=created_at)
        )
        notification = db.session.scalars(select(Notification).filter_by(sent_at=None)).one()
        notification.created_at = notification.sent_at = created_at
        notification.read_at = created_at if age_days > 1 else None
    exchange_points(primary_line, "data-1024", 500, "demo-exchange")
    for line, points in zip(linked_lines, (860, 120), strict=True):
        credit_points(f"demo-{line.msisdn}", line.subscriber_id, points, FEE_REASON)
    session = create_session(account.id, DeviceDescription("demo-tablet", "ios", "iPad Air"))
    session.device.last_seen = now - timedelta(days=2)
    db.session.commit()
