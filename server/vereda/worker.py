"""Task registration, and the Celery application that workers and the beat scheduler run."""

import datetime as dt
from collections.abc import Callable
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask

from vereda.clients.task_queue import configure_celery
from vereda.config import Settings
from vereda.database import commit_transaction
from vereda.features import import_feature_modules

_interval_by_task_name: dict[str, dt.timedelta] = {}


def register_task(
    name: str, *, interval: dt.timedelta | None = None
) -> Callable[[Callable[..., None]], Callable[..., None]]:
    """Register an idempotent function as a task. With `interval`, beat runs it periodically."""
    if interval:
        _interval_by_task_name[name] = interval
    return shared_task(name=name)


def create_worker(app: Flask, settings: Settings) -> Celery:
    class TransactionalTask(Task):  # type: ignore[type-arg]  # Generic only in the type stubs.
        def __call__(self, *arguments: Any, **keyword_arguments: Any) -> None:
            with app.app_context():
                self.run(*arguments, **keyword_arguments)
                commit_transaction()

    import_feature_modules("tasks")
    celery: Celery = Celery("vereda", task_cls=TransactionalTask)
    configure_celery(celery, settings)
    celery.conf.beat_schedule = {
        name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
        for name, interval in _interval_by_task_name.items()
    }
    return celery
