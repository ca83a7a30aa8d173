import datetime as dt
from enum import StrEnum
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from vereda.pagination import PageSchema
from vereda.record_filters import RecordQuery
from vereda.schemas import Date, Schema


class ReportPeriod(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class AttendanceReportQuery(RecordQuery):
    """Selects `startDate` to `endDate`, or else the period around `date` (default: today)."""

    period: ReportPeriod = ReportPeriod.DAILY
    date: Date | None = None

    @model_validator(mode="after")
    def validate_date_parameters(self) -> Self:
        if (self.start_date is None) != (self.end_date is None):
            raise ValueError("startDate and endDate must be given together")
        if self.date and self.start_date:
            raise ValueError("date cannot be combined with startDate and endDate")
        return self


class AttendanceTotals(Schema):
    worked_seconds: int
    worked_hours: float
    auto_closed_seconds: int
    auto_closed_hours: float
    days_present: int
    days_late: int
    days_absent: int
    days_auto_closed: int
    days_open: int


class AttendanceDateTotals(AttendanceTotals):
    date: dt.date


class AttendanceDayItem(Schema):
    """One person's day. An open or absent day has 0 worked seconds."""

    kind: Literal["day"]
    user_id: UUID
    user_name: str
    user_code: str | None
    date: dt.date
    clock_in_at: dt.datetime | None
    clock_out_at: dt.datetime | None
    worked_seconds: int
    worked_hours: float
    open: bool
    absent: bool
    auto_closed: bool
    late: bool
    in_zone: bool | None
    clock_skewed: bool
    synced_late: bool
    location_mocked: bool
    position_missing: bool
    corrected: bool


class AttendancePeriodItem(AttendanceTotals):
    """One person's week or month, clipped to the requested range."""

    kind: Literal["period"]
    user_id: UUID
    user_name: str
    user_code: str | None
    start_date: dt.date
    end_date: dt.date


class AttendanceReport(PageSchema[AttendanceDayItem | AttendancePeriodItem]):
    """`totals` and `series` cover the whole range on every page."""

    period: ReportPeriod
    start_date: dt.date
    end_date: dt.date
    totals: AttendanceTotals
    series: list[AttendanceDateTotals]
