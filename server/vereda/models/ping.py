import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import UserScoped


class TrackingMode(StrEnum):
    """When the phone records pings: always, only while the app is open, or never."""

    BACKGROUND = "background"
    FOREGROUND = "foreground"
    STOPPED = "stopped"


class LocationPing(UserScoped):
    __tablename__ = "location_ping"
    __table_args__ = (
        PrimaryKeyConstraint("user_id", "at"),
        Index(None, "org_id", "date", "user_id"),
    )

    date: Mapped[dt.date]
    at: Mapped[dt.datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    # The zone that `in_zone` refers to. No foreign key, which would cost a lookup per ping.
    zone_id: Mapped[UUID | None]
    in_zone: Mapped[bool]
    # Whether the position is too inaccurate for `in_zone` to affect a breach.
    inconclusive: Mapped[bool] = mapped_column(default=False)
    location_mocked: Mapped[bool | None]


class LatestPosition(UserScoped):
    """A user's pin on the live map. The position columns are all null while there is none."""

    __tablename__ = "latest_position"
    __table_args__ = (PrimaryKeyConstraint("user_id"),)

    tracking_mode: Mapped[TrackingMode | None]
    date: Mapped[dt.date | None]
    device_at: Mapped[dt.datetime | None]
    # `device_at`, capped at the time of arrival so that "last seen" is never in the future.
    at: Mapped[dt.datetime | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    in_zone: Mapped[bool | None]
    inconclusive: Mapped[bool | None]
    location_mocked: Mapped[bool | None]
