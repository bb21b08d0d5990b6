"""Production entry of the worker and the scheduler: `celery --app navo.worker`."""

from celery.signals import beat_init, worker_init

from navo.app import create_app
from navo.garbage_collection import tune_garbage_collection
from navo.jobs import celery
from navo.metrics import register_state_collector, start_metrics_server
from navo.providers.tasks import sync_providers
from navo.settings import load_settings

__all__ = ["celery"]

settings = load_settings()
# Celery would take a variable named `app` for its own application.
flask_app = create_app(settings)


@worker_init.connect
def prepare_worker(**_arguments: object) -> None:
    start_metrics_server(settings)
    tune_garbage_collection()


@beat_init.connect
def prepare_scheduler(**_arguments: object) -> None:
    register_state_collector(flask_app)
    start_metrics_server(settings)
    # A periodic task first runs after one interval, and a new installation has no providers.
    sync_providers.delay()
