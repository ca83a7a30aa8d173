"""The steps that past shifts and today's have in common."""

import datetime as dt
from collections.abc import Sequence
from random import Random

from dev.activity.movement import offset_position
from dev.seed.shift import Assignment
from dev.seed.shift_builder import ShiftBuilder
from vereda.geometry import HasPosition
from vereda.models.attendance import AttendanceType
from vereda.models.store import Store

SATURDAY = 6
SKIP_PROBABILITY = 0.03
FAR_CHECK_IN_PROBABILITY = 0.03
CLOCK_IN_DISTANCE_M = 70


def create_random(assignment: Assignment, purpose: str) -> Random:
    """Return a generator that gives the same day on every run."""
    return Random(f"{assignment.caller.user.id} {assignment.date} {purpose}")


def generate_duration(min_minutes: int, max_minutes: int, random: Random) -> dt.timedelta:
    return dt.timedelta(seconds=random.randint(min_minutes * 60, max_minutes * 60))


def generate_end_time(assignment: Assignment, random: Random) -> dt.datetime:
    hours = 4.5 if assignment.date.isoweekday() >= SATURDAY else 8
    duration = dt.timedelta(hours=hours) + generate_duration(-35, 35, random)
    return assignment.workday_start_at + duration


def start_shift(
    assignment: Assignment, start_at: dt.datetime, origin: HasPosition, random: Random
) -> ShiftBuilder:
    position = offset_position(origin, CLOCK_IN_DISTANCE_M, random)
    builder = ShiftBuilder(assignment, start_at, position, random)
    builder.record_attendance(AttendanceType.CLOCK_IN)
    return builder


def visit_stores(builder: ShiftBuilder, stores: Sequence[Store], end_at: dt.datetime) -> None:
    """Divide the time until `end_at` among `stores`, each of which is visited or skipped."""
    random = builder.random
    for index, store in enumerate(stores):
        time_slot = (end_at - builder.time) / (len(stores) - index)
        departure_at = builder.time + time_slot
        travel_time = min(generate_duration(10, 25, random), time_slot * 0.35)
        walk_to_store(builder, store, builder.time + travel_time)
        if random.random() < SKIP_PROBABILITY:
            builder.skip_store(store)
            continue
        builder.check_in(store)
        builder.wait_until(builder.time + min(generate_duration(24, 48, random), time_slot * 0.6))
        builder.check_out()
        builder.wait_until(departure_at)


def walk_to_store(builder: ShiftBuilder, store: Store, arrival_at: dt.datetime) -> None:
    random = builder.random
    is_far = random.random() < FAR_CHECK_IN_PROBABILITY
    radius_ratio = random.uniform(1.3, 2.7) if is_far else random.uniform(0.03, 0.3)
    builder.move_to(offset_position(store, store.radius_m * radius_ratio, random), arrival_at)
