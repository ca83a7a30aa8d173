"""Generates today's work so far, which leaves each worker in the state of their scenario."""

import datetime as dt
from random import Random

from dev.activity.scenario import Scenario
from dev.seed.itinerary import (
    create_random,
    generate_duration,
    start_shift,
    visit_stores,
    walk_to_store,
)
from dev.seed.shift import Assignment, Shift
from dev.seed.shift_builder import ShiftBuilder
from vereda.local_time import get_day_start
from vereda.models.attendance import AttendanceType
from vereda.models.store import Store

TIME_PER_STOP = dt.timedelta(minutes=42)
# Leaves stops for the simulator, however late the seed runs.
MAX_VISITED_RATIO = 0.6
FINAL_STEP_DURATION = dt.timedelta(minutes=26)


def generate_current_shift(assignment: Assignment, now: dt.datetime) -> Shift | None:
    if assignment.scenario is Scenario.NOT_STARTED:
        return None
    random = create_random(assignment, "current")
    start_at = _generate_start_time(assignment, now, random)
    builder = start_shift(assignment, start_at, assignment.stores[0], random)
    final_step_at = max(start_at, now - FINAL_STEP_DURATION)
    stop_count = (final_step_at - start_at) // TIME_PER_STOP

    if assignment.scenario is Scenario.CLOCKED_OUT:
        end_at = min(final_step_at, start_at + dt.timedelta(hours=8))
        visit_stores(builder, assignment.stores[:stop_count], end_at)
        builder.record_attendance(AttendanceType.CLOCK_OUT)
    else:
        stop_count = min(stop_count, int(len(assignment.stores) * MAX_VISITED_RATIO))
        visit_stores(builder, assignment.stores[:stop_count], final_step_at)
        builder.wait_until(final_step_at)
        _record_final_step(builder, assignment.stores[stop_count], now)
    return builder.shift


def _generate_start_time(assignment: Assignment, now: dt.datetime, random: Random) -> dt.datetime:
    """Start before the usual time when `now` is too early for anyone to be at work."""
    usual_start_at = assignment.workday_start_at + generate_duration(-18, 8, random)
    if assignment.scenario is Scenario.OUTSIDE_ZONE:
        usual_start_at = assignment.workday_start_at + dt.timedelta(minutes=15)
    day_start_at = get_day_start(assignment.date, assignment.caller.organisation.timezone)
    return max(day_start_at, min(usual_start_at, now - generate_duration(75, 130, random)))


def _record_final_step(builder: ShiftBuilder, next_store: Store, now: dt.datetime) -> None:
    scenario = builder.shift.assignment.scenario
    last_seen_at = now - (now - builder.time) * builder.random.uniform(0, 0.12)
    if scenario is Scenario.OUTSIDE_ZONE:
        builder.leave_zone(last_seen_at)
    elif scenario is not Scenario.NO_SIGNAL:
        arrival_at = builder.time + (now - builder.time) * builder.random.uniform(0.3, 0.85)
        walk_to_store(builder, next_store, arrival_at)
        builder.check_in(next_store)
        builder.wait_until(last_seen_at)
