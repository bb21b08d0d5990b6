from datetime import timedelta

from sqlalchemy import select

from navo.database import db
from navo.market import get_operator_date
from navo.notifications.models import Notification
from navo.schedules.dates import get_run_time
from navo.schedules.tasks import dispatch_due_schedules
from tests.support.users import build_provider_destination


def save_template(user, destination=None, **fields):
    destination = destination or build_provider_destination()
    return user.post(
        "/templates", {"name": "Home", "destination": destination, "amount": None, **fields}
    )


def request_schedule(user, destination=None, **terms):
    body = {
        "templateId": save_template(user, destination).json["id"],
        "frequency": "weekly",
        "nextRun": str(get_operator_date() + timedelta(days=2)),
        "mode": "fixed",
        "amount": "40",
        **terms,
    }
    return user.post("/schedules", body)


def create_schedule(user, destination=None, **terms):
    response = request_schedule(user, destination, **terms)
    assert response.status_code == 200, response.json
    return response.json


def get_schedule(user):
    return user.get("/schedules").json[0]


def run_scheduler(clock, *, day_offset=0, **delay):
    """Run the scheduler at 09:00 on the day `day_offset` days from now, or after `delay`."""
    if day_offset:
        clock.move_to(
            get_run_time(get_operator_date() + timedelta(days=day_offset)) + timedelta(seconds=1)
        )
    clock.shift(timedelta(**delay))
    dispatch_due_schedules.delay()


def list_notification_bodies(app, notification_type):
    with app.app_context():
        bodies = db.session.scalars(select(Notification.body).filter_by(type=notification_type))
        return [body["en"] for body in bodies]
