from typing import Protocol

from celery import Celery
from celery.exceptions import OperationalError
from kombu import Queue

from vereda.clients.circuit_breaker import CircuitBreaker
from vereda.config import Settings

BROKER_CONNECT_TIMEOUT_SECONDS = 1
BROKER_SOCKET_TIMEOUT_SECONDS = 3
ENQUEUE_TIMEOUT_SECONDS = 0.5

# With a worker per queue, an export or import delays no mail, and neither delays a push.
# A worker started without `--queues` consumes all three.
DEFAULT_QUEUE = "default"
JOB_QUEUE = "jobs"
PUSH_QUEUE = "push"


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: str, *arguments: str) -> None:
        """Ask a worker to run the task registered as `task_name`."""


def configure_celery(celery: Celery, settings: Settings) -> None:
    celery.conf.update(
        broker_url=settings.redis_url.get_secret_value(),
        task_queues=[
            Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, JOB_QUEUE, PUSH_QUEUE)
        ],
        task_default_queue=DEFAULT_QUEUE,
        task_routes={
            "*_job.run": {"queue": JOB_QUEUE},
            "push.deliver_messages": {"queue": PUSH_QUEUE},
        },
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            # PostgreSQL holds the pending work, and periodic tasks enqueue whatever was lost.
            # With emulated acknowledgements, a Celery 5.7 worker exits if Redis fails mid-task.
            "ack_emulation": False,
            "global_keyprefix": settings.redis_prefix,
            "socket_connect_timeout": BROKER_CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_SOCKET_TIMEOUT_SECONDS,
        },
    )


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = Celery(set_as_current=False)
        configure_celery(self._celery, settings)
        # A request must not wait for Redis; periodic tasks pick up what was not enqueued.
        self._celery.conf.task_publish_retry = False
        self._celery.conf.broker_transport_options.update(
            socket_connect_timeout=ENQUEUE_TIMEOUT_SECONDS,
            socket_timeout=ENQUEUE_TIMEOUT_SECONDS,
            max_retries=0,
        )
        self._circuit_breaker = CircuitBreaker("Redis", ENQUEUE_TIMEOUT_SECONDS)

    def enqueue_task(self, task_name: str, *arguments: str) -> None:
        with self._circuit_breaker.guard_call(OperationalError):
            self._celery.send_task(task_name, args=arguments)
