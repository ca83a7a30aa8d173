"""Keeps each `work_day` row equal to what its events and corrections imply."""

import datetime as dt

from sqlalchemy import select

from vereda.database import db
from vereda.features.attendance.rules import compute_late_threshold, compute_shift
from vereda.local_time import get_auto_close_time
from vereda.models.attendance import AttendanceCorrection, AttendanceEvent, WorkDay
from vereda.models.organisation import Organisation
from vereda.models.user import User


def rebuild_work_day(user: User, date: dt.date, organisation: Organisation) -> None:
    """Write the row of a date that has a clock-in. The caller holds the user's record lock."""
    key = {"user_id": user.id, "date": date}
    shift = compute_shift(
        db.session.scalars(select(AttendanceEvent).filter_by(**key)).all(),
        db.session.scalars(select(AttendanceCorrection).filter_by(**key)).all(),
    )
    if shift is None:
        return
    work_day = db.session.get(WorkDay, key) or WorkDay(
        org_id=organisation.id,
        user_id=user.id,
        date=date,
        late_after=compute_late_threshold(date, organisation),
        auto_close_at=get_auto_close_time(date, organisation.timezone),
    )
    work_day.clock_in_at = shift.clock_in_at
    work_day.clock_out_at = shift.clock_out_at
    # A clock-in during the date's last minute must not give negative hours.
    work_day.auto_close_at = max(work_day.auto_close_at, shift.clock_in_at)
    is_voided = shift.corrected and shift.clock_out_at == shift.clock_in_at
    work_day.late = not is_voided and shift.clock_in_at > work_day.late_after
    work_day.in_zone = shift.in_zone
    work_day.clock_skewed = shift.clock_skewed
    work_day.synced_late = shift.synced_late
    work_day.location_mocked = shift.location_mocked
    work_day.position_missing = shift.position_missing
    work_day.corrected = shift.corrected
    db.session.add(work_day)
    db.session.flush()
