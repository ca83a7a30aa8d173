"""Generates the shifts of dates that have ended. Each has at most one incident."""

import datetime as dt
from enum import Enum, auto
from random import Random

from dev.activity.ids import generate_id
from dev.activity.movement import find_position_outside
from dev.seed.itinerary import (
    create_random,
    generate_duration,
    generate_end_time,
    start_shift,
    visit_stores,
)
from dev.seed.shift import Assignment, Shift
from dev.seed.shift_builder import ShiftBuilder
from vereda.features.attendance.schemas import AttendanceCorrectionInput
from vereda.geometry import HasPosition
from vereda.models.attendance import AttendanceType
from vereda.models.store import Store

MISSED_STOP_PROBABILITY = 0.15
UNPLANNED_VISIT_PROBABILITY = 0.12


class Incident(Enum):
    NONE = auto()
    ABSENCE = auto()
    LATE_CLOCK_IN = auto()
    CLOCK_IN_OUTSIDE_ZONE = auto()
    FORGOTTEN_CLOCK_OUT = auto()
    CORRECTED_CLOCK_OUT = auto()
    WRONG_CLOCK = auto()
    LATE_SYNC = auto()
    MOCKED_POSITION = auto()
    SIGNAL_GAP = auto()
    BREACH = auto()


PERCENT_BY_INCIDENT = {
    Incident.NONE: 63,
    Incident.ABSENCE: 3,
    Incident.LATE_CLOCK_IN: 9,
    Incident.CLOCK_IN_OUTSIDE_ZONE: 2,
    Incident.FORGOTTEN_CLOCK_OUT: 2,
    Incident.CORRECTED_CLOCK_OUT: 2,
    Incident.WRONG_CLOCK: 2,
    Incident.LATE_SYNC: 3,
    Incident.MOCKED_POSITION: 2,
    Incident.SIGNAL_GAP: 7,
    Incident.BREACH: 5,
}


def choose_incident(assignment: Assignment) -> Incident:
    random = create_random(assignment, "incident")
    return random.choices(list(PERCENT_BY_INCIDENT), list(PERCENT_BY_INCIDENT.values()))[0]


def generate_past_shift(assignment: Assignment, incident: Incident) -> Shift | None:
    """Return None for an absence."""
    random = create_random(assignment, "past")
    if incident is Incident.ABSENCE:
        return None
    builder = _clock_in(assignment, incident, random)
    end_at = generate_end_time(assignment, random)
    midpoint_at = builder.time + (end_at - builder.time) / 2
    stores = _choose_stores(assignment, random)
    morning_count = len(stores) // 2

    visit_stores(builder, stores[:morning_count], midpoint_at)
    if incident is Incident.BREACH:
        builder.leave_zone(builder.time + generate_duration(15, 50, random))
    visit_stores(builder, stores[morning_count:], end_at)
    if incident not in (Incident.FORGOTTEN_CLOCK_OUT, Incident.CORRECTED_CLOCK_OUT):
        builder.record_attendance(AttendanceType.CLOCK_OUT)
    _apply_incident(builder, incident, midpoint_at)
    return builder.shift


def _clock_in(assignment: Assignment, incident: Incident, random: Random) -> ShiftBuilder:
    delay_range_minutes = (12, 50) if incident is Incident.LATE_CLOCK_IN else (-18, 8)
    start_at = assignment.workday_start_at + generate_duration(*delay_range_minutes, random)
    origin: HasPosition = assignment.stores[0]
    if incident is Incident.CLOCK_IN_OUTSIDE_ZONE and assignment.zone_vertices:
        origin = find_position_outside(origin, assignment.zone_vertices)
    return start_shift(assignment, start_at, origin, random)


def _choose_stores(assignment: Assignment, random: Random) -> list[Store]:
    stores = list(assignment.stores)
    if random.random() < MISSED_STOP_PROBABILITY:
        stores.pop()
    if assignment.off_route_stores and random.random() < UNPLANNED_VISIT_PROBABILITY:
        stores.insert(random.randint(0, len(stores)), random.choice(assignment.off_route_stores))
    return stores


def _apply_incident(builder: ShiftBuilder, incident: Incident, midpoint_at: dt.datetime) -> None:
    """Apply the incidents that alter a finished shift's records or their upload."""
    shift, random = builder.shift, builder.random
    match incident:
        case Incident.WRONG_CLOCK:
            shift.clock_skew = -generate_duration(20, 45, random)
        case Incident.LATE_SYNC:
            shift.offline_until = midpoint_at
        case Incident.MOCKED_POSITION:
            shift.events[0].location_mocked = True
            for ping in shift.pings[:3]:
                ping.location_mocked = True
        case Incident.SIGNAL_GAP:
            builder.remove_pings(midpoint_at, midpoint_at + generate_duration(25, 70, random))
        case Incident.CORRECTED_CLOCK_OUT:
            shift.correction = AttendanceCorrectionInput(
                id=generate_id(random),
                user_id=shift.assignment.caller.user.id,
                date=shift.assignment.date,
                clock_out_at=builder.time.replace(second=0, microsecond=0),
                reason="Forgot to clock out. The last store's manager confirmed the time.",
            )
