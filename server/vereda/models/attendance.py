import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    PrimaryKeyConstraint,
    func,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.models.base import DeviceRecord, UserScoped
from vereda.models.media import format_media_url
from vereda.models.user import User


class AttendanceType(StrEnum):
    CLOCK_IN = "clock_in"
    CLOCK_OUT = "clock_out"


class AttendanceEvent(DeviceRecord):
    """An immutable clock-in or clock-out."""

    __tablename__ = "attendance_event"
    __table_args__ = (Index(None, "user_id", "date"), Index(None, "org_id", "date"))

    type: Mapped[AttendanceType]
    date: Mapped[dt.date]
    at: Mapped[dt.datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    in_zone: Mapped[bool | None]
    location_mocked: Mapped[bool | None]
    # No foreign key: the image may be uploaded after the event.
    selfie_id: Mapped[UUID | None]
    # Device clock minus server clock at upload; null without `X-Device-Time`.
    clock_skew_seconds: Mapped[float | None]
    clock_skewed: Mapped[bool] = mapped_column(default=False)
    synced_late: Mapped[bool] = mapped_column(default=False)
    late: Mapped[bool] = mapped_column(default=False)

    @property
    def selfie_url(self) -> str | None:
        return format_media_url(self.selfie_id) if self.selfie_id else None


class AttendanceCorrection(DeviceRecord):
    """A replacement for one or both times of `user_id` on `date`. The newest takes precedence."""

    __tablename__ = "attendance_correction"
    __table_args__ = (Index(None, "user_id", "date"), Index(None, "org_id", "date"))

    author_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id"))
    date: Mapped[dt.date]
    clock_in_at: Mapped[dt.datetime | None]
    clock_out_at: Mapped[dt.datetime | None]
    reason: Mapped[str]
    # Orders corrections without relying on the clocks of different API hosts.
    creation_order: Mapped[int] = mapped_column(BigInteger, Identity())

    author: Mapped[User] = relationship(foreign_keys=author_id)

    @property
    def author_name(self) -> str:
        return self.author.name


class WorkDay(UserScoped):
    """A user's attendance on one date, derived from that date's events and corrections."""

    __tablename__ = "work_day"
    __table_args__ = (PrimaryKeyConstraint("user_id", "date"), Index(None, "org_id", "date"))

    date: Mapped[dt.date]
    clock_in_at: Mapped[dt.datetime]
    clock_out_at: Mapped[dt.datetime | None]
    # Both instants keep the organisation's settings from when the row was created.
    late_after: Mapped[dt.datetime]
    auto_close_at: Mapped[dt.datetime]
    late: Mapped[bool]
    in_zone: Mapped[bool | None]
    clock_skewed: Mapped[bool] = mapped_column(default=False)
    synced_late: Mapped[bool] = mapped_column(default=False)
    location_mocked: Mapped[bool] = mapped_column(default=False)
    position_missing: Mapped[bool] = mapped_column(default=False)
    corrected: Mapped[bool] = mapped_column(default=False)

    @hybrid_property
    def duty_end_at(self) -> dt.datetime:
        return self.clock_out_at or self.auto_close_at

    @duty_end_at.inplace.expression
    @classmethod
    def _build_duty_end_expression(cls) -> ColumnElement[dt.datetime]:
        return func.coalesce(cls.clock_out_at, cls.auto_close_at)

    def is_on_duty(self, now: dt.datetime) -> bool:
        return self.clock_out_at is None and self.auto_close_at > now

    @classmethod
    def build_on_duty_condition(
        cls, now: dt.datetime | ColumnElement[dt.datetime]
    ) -> ColumnElement[bool]:
        """Return the SQL equivalent of `is_on_duty`."""
        return cls.clock_out_at.is_(None) & (cls.auto_close_at > now)
