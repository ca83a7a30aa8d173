"""Corrections replace a time in the work day and leave the recorded events unchanged."""

import datetime as dt
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from vereda.authorization import Caller
from vereda.clock import get_current_time
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.attendance.schemas import AttendanceCorrectionInput
from vereda.features.attendance.work_days import rebuild_work_day
from vereda.features.pings.service import apply_attendance_change
from vereda.features.route.materialization import materialize_route_stops
from vereda.idempotency import WriteResult, create_record_once
from vereda.local_time import convert_to_local_date
from vereda.models.attendance import AttendanceCorrection, WorkDay
from vereda.models.user import Role, User
from vereda.pagination import Page, paginate_entities
from vereda.record_filters import RecordQuery, build_record_conditions
from vereda.scoping import get_visible_row


class CorrectionProblem(StrEnum):
    """The `details.problem` of an `invalid_correction` error."""

    OUTSIDE_DATE = "outside_date"
    IN_FUTURE = "in_future"
    CLOCK_IN_MISSING = "clock_in_missing"
    WRONG_ORDER = "wrong_order"


def create_correction(
    payload: AttendanceCorrectionInput, caller: Caller
) -> WriteResult[AttendanceCorrection]:
    user = get_visible_row(User, payload.user_id, caller, "userId")
    if user.id == caller.user.id and caller.user.role is not Role.ADMIN:
        raise ApiError(
            ErrorCode.FORBIDDEN, "userId: a supervisor may not correct their own attendance"
        )
    materialize_route_stops(caller.organisation)
    result = create_record_once(
        AttendanceCorrection, payload, user, lambda: _build_correction(payload, caller)
    )
    if result.created:
        rebuild_work_day(user, payload.date, caller.organisation)
        apply_attendance_change(user, caller.organisation, payload.date)
    return result


def list_corrections(query: RecordQuery, caller: Caller) -> Page[AttendanceCorrection]:
    conditions = build_record_conditions(
        AttendanceCorrection, AttendanceCorrection.date, query, caller
    )
    statement = (
        select(AttendanceCorrection)
        .where(*conditions)
        .options(selectinload(AttendanceCorrection.author))
    )
    sort_key = (AttendanceCorrection.date, AttendanceCorrection.creation_order)
    return paginate_entities(statement, query, sort_key)


def _build_correction(payload: AttendanceCorrectionInput, caller: Caller) -> AttendanceCorrection:
    timezone = caller.organisation.timezone
    if payload.clock_in_at:
        _validate_time("clockInAt", payload.clock_in_at, payload.date, timezone)
    if payload.clock_out_at:
        _validate_time("clockOutAt", payload.clock_out_at, payload.date, timezone)
    _validate_resulting_shift(payload)
    return AttendanceCorrection(
        author=caller.user,
        date=payload.date,
        clock_in_at=payload.clock_in_at,
        clock_out_at=payload.clock_out_at,
        reason=payload.reason,
    )


def _validate_time(parameter: str, instant: dt.datetime, date: dt.date, timezone: str) -> None:
    if convert_to_local_date(instant, timezone) != date:
        description = f"{instant.isoformat()} is not on {date} in {timezone}"
        raise _build_error(parameter, CorrectionProblem.OUTSIDE_DATE, description)
    if instant > get_current_time():
        description = f"{instant.isoformat()} is in the future"
        raise _build_error(parameter, CorrectionProblem.IN_FUTURE, description)


def _validate_resulting_shift(payload: AttendanceCorrectionInput) -> None:
    work_day = db.session.get(WorkDay, {"user_id": payload.user_id, "date": payload.date})
    clock_in_at = payload.clock_in_at or (work_day.clock_in_at if work_day else None)
    clock_out_at = payload.clock_out_at or (work_day.clock_out_at if work_day else None)
    if clock_in_at is None:
        description = f"required, because {payload.date} has no clock-in"
        raise _build_error("clockInAt", CorrectionProblem.CLOCK_IN_MISSING, description)
    # Equal times are valid: they void a shift that was recorded by mistake.
    if clock_out_at and clock_out_at < clock_in_at:
        raise _build_error(
            "clockOutAt" if payload.clock_out_at else "clockInAt",
            CorrectionProblem.WRONG_ORDER,
            f"clock-out {clock_out_at.isoformat()} precedes clock-in {clock_in_at.isoformat()}",
        )


def _build_error(parameter: str, problem: CorrectionProblem, description: str) -> ApiError:
    return ApiError(
        ErrorCode.INVALID_CORRECTION,
        f"{parameter}: {description}",
        {"parameter": parameter, "problem": problem},
    )
