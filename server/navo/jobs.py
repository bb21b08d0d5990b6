"""The Celery application. Due times live in PostgreSQL, so a lost message loses no work."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app, has_app_context

from navo.metrics import define_state_gauge
from navo.redis_client import REDIS_OPTIONS
from navo.settings import Settings, get_settings


class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs
    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        if has_app_context():
            return self.run(*args, **kwargs)
        with self.app.conf.flask_app.app_context():
            return self.run(*args, **kwargs)


DEFAULT_QUEUE = "celery"
# Workers take from the queues in turn, so a backlog of bulk tasks delays no other task.
BULK_QUEUE = "bulk"
QUEUES = [DEFAULT_QUEUE, BULK_QUEUE]

celery = Celery("navo", task_cls=AppContextTask)


def schedule_task(task: "Task[[], None]", interval: timedelta) -> None:
    """Run `task` every `interval`. A run that waits longer than `interval` is discarded."""
    celery.conf.beat_schedule[task.name] = {
        "task": task.name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }


def count_queued_tasks(queue: str) -> int:
    return int(current_app.extensions["redis"].llen(f"{get_settings().redis_namespace}:{queue}"))


@define_state_gauge("navo_queue_depth", "Tasks that wait for a worker.")
def get_queue_depth() -> float:
    return sum(count_queued_tasks(queue) for queue in QUEUES)


def configure_celery(app: Flask, settings: Settings) -> None:
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": REDIS_OPTIONS["socket_connect_timeout"],
            # The worker blocks on BRPOP for 1 s, so this timeout must be longer.
            "socket_timeout": 3,
        },
        broker_connection_max_retries=None,
        task_queues={queue: {"routing_key": queue} for queue in QUEUES},
        task_routes={"navo.schedules.tasks.run_*": {"queue": BULK_QUEUE}},
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
