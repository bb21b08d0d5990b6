"""Production entry of the worker and the scheduler: `celery --app navo.worker`."""

from navo.app import create_app
from navo.jobs import celery
from navo.settings import load_settings

__all__ = ["celery"]

create_app(load_settings())
