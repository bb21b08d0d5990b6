"""Development entry of the API, the worker and the scheduler."""

from datetime import timedelta

import requests
from flask_cors import CORS

from dev.api_controls import blueprint as controls_blueprint
from dev.settings import create_dev_settings, get_simulator_url
from navo.app import create_app
from navo.jobs import celery, schedule_task

__all__ = ["app", "celery"]

app = create_app(create_dev_settings(get_simulator_url()))
app.register_blueprint(controls_blueprint)
CORS(app, expose_headers=["Date"], max_age=7200)


@celery.task
def trigger_automatic_replies() -> None:
    requests.post(f"{get_simulator_url()}/support/automatic-replies", timeout=30)


schedule_task(trigger_automatic_replies, timedelta(seconds=3))
