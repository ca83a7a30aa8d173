import datetime as dt

from vereda.clients import get_clients
from vereda.database import run_after_commit
from vereda.features.pings import retention
from vereda.worker import register_task

RETENTION_TASK_NAME = "pings.delete_expired_pings"


@register_task(RETENTION_TASK_NAME, interval=dt.timedelta(hours=1))
def delete_expired_pings() -> None:
    """Delete one batch per transaction, so that other tasks run between batches."""
    if retention.delete_expired_pings():
        run_after_commit(lambda: get_clients().task_queue.enqueue_task(RETENTION_TASK_NAME))
