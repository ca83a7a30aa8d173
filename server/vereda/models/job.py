import datetime as dt
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import Entity, UserScoped


class JobStatus(StrEnum):
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


class Job(Entity, UserScoped):
    """Background work that `user_id` requested; see `vereda.jobs`."""

    __abstract__ = True

    status: Mapped[JobStatus] = mapped_column(default=JobStatus.RUNNING)
    processed_count: Mapped[int] = mapped_column(default=0)
    # Null until the rows have been counted.
    total_count: Mapped[int | None]
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[dt.datetime]
    enqueued_at: Mapped[dt.datetime]

    @property
    def task_name(self) -> str:
        return f"{self.__tablename__}.run"

    @property
    def object_key(self) -> str:
        """The key of the job's input or output file in object storage."""
        return f"{self.__tablename__}/{self.org_id}/{self.id}"
