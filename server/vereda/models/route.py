import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import DeviceRecord, UserScoped


class StopStatus(StrEnum):
    PENDING = "pending"
    IN_PROGRESS = "in_progress"
    VISITED = "visited"
    SKIPPED = "skipped"


class RouteStop(UserScoped):
    """A planned visit. Once `date` has ended, any status but `visited` is read as `skipped`."""

    __tablename__ = "route_stop"
    __table_args__ = (
        PrimaryKeyConstraint("user_id", "date", "store_id"),
        Index(None, "org_id", "date", "user_id"),
        # One entry per scheduled day, from which the attendance report derives absences.
        Index("ix_route_stop_day_by_date", "org_id", "date", "user_id", postgresql_where="seq = 1"),
        Index("ix_route_stop_day_by_user", "user_id", "org_id", "date", postgresql_where="seq = 1"),
    )

    date: Mapped[dt.date]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("store.id"))
    # The store's chain on `date`, so that editing the store leaves earlier reports unchanged.
    store_chain: Mapped[str] = mapped_column(default="")
    # Each user's stops of a date are numbered from 1.
    seq: Mapped[int]
    status: Mapped[StopStatus] = mapped_column(default=StopStatus.PENDING)
    # The visit that determines `status`.
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visit.id"))
    skip_reason: Mapped[str | None]


class RouteSkip(DeviceRecord):
    """A worker's statement that a store could not be visited."""

    __tablename__ = "route_skip"
    __table_args__ = (Index(None, "user_id", "date"), Index(None, "org_id", "date"))

    date: Mapped[dt.date]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("store.id"))
    reason: Mapped[str]
