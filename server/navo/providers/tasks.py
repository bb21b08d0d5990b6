from datetime import timedelta

from navo.jobs import celery, schedule_task
from navo.providers.service import sync_catalogue


@celery.task
def sync_providers() -> None:
    sync_catalogue()


schedule_task(sync_providers, timedelta(minutes=15))
