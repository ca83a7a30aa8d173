import datetime as dt

from sqlalchemy import func, select

from vereda.authorization import Caller
from vereda.clock import get_current_time
from vereda.database import db
from vereda.device_time import assess_upload_timing
from vereda.errors import ApiError, ErrorCode
from vereda.features.attendance.rules import compute_late_threshold
from vereda.features.attendance.schemas import AttendanceEventInput
from vereda.features.attendance.work_days import rebuild_work_day
from vereda.features.media.service import reject_foreign_media
from vereda.features.pings.service import apply_attendance_change
from vereda.features.route.materialization import materialize_route_stops
from vereda.features.zones.service import find_assigned_zone
from vereda.geometry import Position, build_polygon, is_inside_polygon
from vereda.idempotency import WriteResult, create_record_once
from vereda.local_time import convert_to_local_date
from vereda.models.attendance import AttendanceEvent, AttendanceType, WorkDay
from vereda.models.media import parse_media_url
from vereda.models.user import User
from vereda.pagination import Page, paginate_entities
from vereda.record_filters import RecordQuery, build_record_conditions

# UTC offsets differ by up to 26 hours.
MAX_TIMEZONE_DATE_DIFFERENCE = dt.timedelta(days=2)


def create_event(
    payload: AttendanceEventInput, caller: Caller, device_time: dt.datetime | None
) -> WriteResult[AttendanceEvent]:
    """Store the event. A clock-out is accepted in any state: its clock-in may arrive later."""
    materialize_route_stops(caller.organisation)
    result = create_record_once(
        AttendanceEvent, payload, caller.user, lambda: _build_event(payload, caller, device_time)
    )
    if result.created:
        rebuild_work_day(caller.user, result.record.date, caller.organisation)
        apply_attendance_change(caller.user, caller.organisation, result.record.date)
    return result


def list_events(query: RecordQuery, caller: Caller) -> Page[AttendanceEvent]:
    conditions = build_record_conditions(AttendanceEvent, AttendanceEvent.date, query, caller)
    sort_key = (AttendanceEvent.date, AttendanceEvent.at, AttendanceEvent.id)
    return paginate_entities(select(AttendanceEvent).where(*conditions), query, sort_key)


def _build_event(
    payload: AttendanceEventInput, caller: Caller, device_time: dt.datetime | None
) -> AttendanceEvent:
    date = _resolve_event_date(payload, caller)
    is_clock_in = payload.type is AttendanceType.CLOCK_IN
    if is_clock_in:
        _reject_second_clock_in(caller.user, date)
    selfie_id = parse_media_url(payload.selfie_url) if payload.selfie_url else None
    if selfie_id:
        reject_foreign_media([selfie_id], caller.user, "selfieUrl")
    position = payload.accurate_position
    timing = assess_upload_timing(payload.at, device_time, get_current_time())
    return AttendanceEvent(
        type=payload.type,
        date=date,
        at=payload.at,
        lat=payload.lat,
        lng=payload.lng,
        accuracy_m=payload.accuracy_m,
        in_zone=_is_in_assigned_zone(position, caller.user) if position else None,
        location_mocked=payload.location_mocked,
        selfie_id=selfie_id,
        clock_skew_seconds=timing.clock_skew_seconds,
        clock_skewed=timing.clock_skewed,
        synced_late=timing.synced_late,
        late=is_clock_in and payload.at > compute_late_threshold(date, caller.organisation),
    )


def _resolve_event_date(payload: AttendanceEventInput, caller: Caller) -> dt.date:
    """Give a clock-out the date of its shift, even if the time zone changed during it."""
    local_date = convert_to_local_date(payload.at, caller.organisation.timezone)
    if payload.type is AttendanceType.CLOCK_IN:
        return local_date
    shift_date = db.session.scalar(
        select(func.max(WorkDay.date)).where(
            WorkDay.user_id == caller.user.id,
            WorkDay.date >= local_date - MAX_TIMEZONE_DATE_DIFFERENCE,
            WorkDay.clock_in_at <= payload.at,
            WorkDay.auto_close_at >= payload.at,
        )
    )
    return shift_date or local_date


def _reject_second_clock_in(user: User, date: dt.date) -> None:
    clock_in = db.session.scalar(
        select(AttendanceEvent).filter_by(user_id=user.id, date=date, type=AttendanceType.CLOCK_IN)
    )
    if clock_in:
        raise ApiError(
            ErrorCode.ALREADY_CLOCKED_IN,
            f"at: {date} already has the clock-in {clock_in.id}",
            {"clockInAt": clock_in.at.isoformat()},
        )


def _is_in_assigned_zone(position: Position, user: User) -> bool:
    zone = find_assigned_zone(user)
    return zone is None or is_inside_polygon(position, build_polygon(zone.polygon))
