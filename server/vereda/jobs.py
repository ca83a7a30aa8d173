"""The life cycle of background jobs, common to exports and imports.

A feature subclasses `Job` and registers three tasks: `<table name>.run`, which calls `run_job`,
and two periodic ones, which call `enqueue_stalled_jobs` and `delete_expired_jobs`.
"""

import datetime as dt
import logging
from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select, text, update
from sqlalchemy.exc import OperationalError

from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.clock import get_current_time
from vereda.database import db, run_after_commit
from vereda.errors import ApiError, ErrorCode, ServiceUnavailableError
from vereda.models.job import Job, JobStatus
from vereda.models.organisation import Organisation
from vereda.models.user import User
from vereda.schemas import Schema

RETRY_INTERVAL = dt.timedelta(minutes=1)
CLEANUP_INTERVAL = dt.timedelta(hours=1)
RETENTION_PERIOD = dt.timedelta(hours=24)
MAX_ATTEMPT_COUNT = 3
# Replaces the timeout of requests, which a large export or import would exceed.
SET_JOB_STATEMENT_TIMEOUT = text("SET LOCAL statement_timeout = '30min'")

JobT = TypeVar("JobT", bound=Job)

logger = logging.getLogger(__name__)


class JobSchema(Schema):
    id: UUID
    status: JobStatus
    processed_count: int
    total_count: int | None
    error_code: ErrorCode | None
    error_message: str | None
    created_at: dt.datetime


def create_job(model: type[JobT], caller: Caller, **values: object) -> JobT:
    """Store a running job, and enqueue its task after the commit."""
    job = model(
        org_id=caller.organisation.id,
        user_id=caller.user.id,
        created_at=get_current_time(),
        **values,
    )
    _enqueue_job(job)
    db.session.add(job)
    db.session.flush()
    return job


def get_own_job(model: type[JobT], job_id: UUID, caller: Caller) -> JobT:
    """Return a job that the caller requested, or raise `not_found`."""
    job = db.session.get(model, job_id)
    if job is None or job.user_id != caller.user.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"id: no {model.__name__} has id {job_id}")
    return job


def run_job(model: type[JobT], job_id: str, handler: Callable[[JobT, Caller], None]) -> None:
    """Call `handler` on behalf of the requester, unless the job has ended or is being run.

    An exception rolls back the handler's writes. An outage or a deadlock leaves the job running,
    to be retried; any other exception fails it.
    """
    job = _lock_running_job(model, job_id)
    if job is None:
        return
    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        _fail_job(job, ServiceUnavailableError(f"Interrupted {job.attempt_count} times"))
        return
    _update_outside_transaction(job, attempt_count=job.attempt_count + 1)
    db.session.execute(SET_JOB_STATEMENT_TIMEOUT)
    try:
        with db.session.begin_nested():
            handler(job, _load_requester(job))
    except (ServiceUnavailableError, OperationalError):
        logger.exception("%s %s will be retried", model.__name__, job_id)
    except ApiError as error:
        _fail_job(job, error)
    except Exception:
        logger.exception("%s %s failed", model.__name__, job_id)
        _fail_job(job, ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error"))
    else:
        job.status = JobStatus.COMPLETED


def report_progress(job: Job, processed_count: int, total_count: int) -> None:
    """Make the counts visible to other sessions while the task's transaction is open."""
    _update_outside_transaction(job, processed_count=processed_count, total_count=total_count)


def enqueue_stalled_jobs(model: type[Job]) -> None:
    """Recover from a lost message or a dead worker. `run_job` ignores a redundant message."""
    jobs = db.session.scalars(
        select(model)
        .where(
            model.status == JobStatus.RUNNING,
            model.enqueued_at <= get_current_time() - RETRY_INTERVAL,
        )
        .with_for_update(skip_locked=True)
    )
    for job in jobs:
        _enqueue_job(job)


def delete_expired_jobs(model: type[Job]) -> None:
    """Delete the jobs older than `RETENTION_PERIOD`, with their files."""
    jobs = db.session.scalars(
        select(model)
        .where(
            model.status != JobStatus.RUNNING,
            model.created_at <= get_current_time() - RETENTION_PERIOD,
        )
        .with_for_update(skip_locked=True)
    )
    for job in jobs:
        get_clients().object_storage.delete_object(job.object_key)
        db.session.delete(job)


def _enqueue_job(job: Job) -> None:
    job.enqueued_at = get_current_time()
    task_queue = get_clients().task_queue
    run_after_commit(lambda: task_queue.enqueue_task(job.task_name, str(job.id)))


def _lock_running_job(model: type[JobT], job_id: str) -> JobT | None:
    # An advisory lock leaves the row free for progress updates, and ends with a dead connection.
    lock_key = func.hashtextextended(job_id, 0)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return None
    job = db.session.get(model, UUID(job_id))
    return job if job and job.status is JobStatus.RUNNING else None


def _load_requester(job: Job) -> Caller:
    user = db.session.get_one(User, job.user_id)
    if not user.active:
        raise ApiError(ErrorCode.FORBIDDEN, f"The requester {user.id} has been deactivated")
    return Caller(user=user, organisation=db.session.get_one(Organisation, job.org_id))


def _fail_job(job: Job, error: ApiError) -> None:
    job.status = JobStatus.FAILED
    job.error_code = error.code
    job.error_message = error.message


def _update_outside_transaction(job: Job, **values: int) -> None:
    model = type(job)
    # Waiting for a row lock that the task's own transaction holds would never end.
    unlocked_id = select(model.id).where(model.id == job.id).with_for_update(skip_locked=True)
    with db.engine.begin() as connection:
        # A count that a database crash loses is harmless, so the task does not wait for fsync.
        connection.execute(text("SET LOCAL synchronous_commit = off"))
        connection.execute(update(model).where(model.id.in_(unlocked_id)).values(values))
