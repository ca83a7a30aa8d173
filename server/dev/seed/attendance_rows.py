"""Inserts attendance events in bulk, and derives their work days."""

from collections.abc import Sequence

from dev.seed.shift import Shift
from vereda.authorization import Caller
from vereda.database import db
from vereda.features.attendance.rules import compute_late_threshold
from vereda.features.attendance.schemas import AttendanceEventInput
from vereda.features.attendance.work_days import rebuild_work_day
from vereda.geometry import Position, build_polygon, is_inside_polygon
from vereda.models.attendance import AttendanceEvent, AttendanceType
from vereda.models.media import parse_media_url


def insert_attendance(shifts: Sequence[Shift], caller: Caller) -> None:
    db.session.add_all(_build_event(payload, shift) for shift in shifts for payload in shift.events)
    for shift in shifts:
        rebuild_work_day(caller.user, shift.assignment.date, caller.organisation)


def _build_event(payload: AttendanceEventInput, shift: Shift) -> AttendanceEvent:
    assignment = shift.assignment
    values = shift.build_record_values(payload, payload.at)
    selfie_url = values.pop("selfie_url")
    timing = shift.assess_timing(payload.at)
    late_after = compute_late_threshold(assignment.date, assignment.caller.organisation)
    position = payload.accurate_position
    return AttendanceEvent(
        **values,
        date=assignment.date,
        in_zone=_is_in_zone(position, assignment.zone_vertices) if position else None,
        selfie_id=parse_media_url(selfie_url) if selfie_url else None,
        clock_skew_seconds=timing.clock_skew_seconds,
        clock_skewed=timing.clock_skewed,
        synced_late=timing.synced_late,
        late=payload.type is AttendanceType.CLOCK_IN and payload.at > late_after,
    )


def _is_in_zone(position: Position, vertices: list[Position] | None) -> bool:
    return vertices is None or is_inside_polygon(position, build_polygon(vertices))
