"""Finishes the shift that a simulated worker was in when the development server last stopped."""

import datetime as dt
from random import Random

from sqlalchemy import select

from dev.activity.scenario import Scenario
from dev.activity.submissions import SubmissionContext, generate_captures
from dev.seed.itinerary import create_random, generate_end_time, visit_stores
from dev.seed.past_shifts import Incident, choose_incident
from dev.seed.shift import Assignment, Shift
from dev.seed.shift_builder import ShiftBuilder
from dev.seed.uploads import freeze_clock
from vereda.database import db
from vereda.features.submissions.service import create_capture
from vereda.features.visits.schemas import CheckOutInput
from vereda.features.visits.service import check_out_visit
from vereda.models.attendance import AttendanceType, WorkDay
from vereda.models.ping import LocationPing
from vereda.models.visit import Visit, VisitStatus

MIN_TIME_PER_STOP = dt.timedelta(minutes=30)


def resume_interrupted_shift(assignment: Assignment) -> Shift | None:
    """Complete the open visit and return the rest of the shift, or None if nothing is missing."""
    last_ping = _find_last_ping_of_open_shift(assignment)
    is_simulated = assignment.scenario is not Scenario.NOT_STARTED
    stays_open = choose_incident(assignment) is Incident.FORGOTTEN_CLOCK_OUT
    if last_ping is None or stays_open or not is_simulated:
        return None
    random = create_random(assignment, "interrupted")
    _complete_open_visit(assignment, last_ping.at, random)
    builder = ShiftBuilder(assignment, last_ping.at, last_ping, random)
    earliest_end_at = last_ping.at + MIN_TIME_PER_STOP * len(assignment.stores)
    end_at = max(generate_end_time(assignment, random), earliest_end_at)
    if end_at < assignment.auto_close_at:
        visit_stores(builder, assignment.stores, end_at)
    builder.record_attendance(AttendanceType.CLOCK_OUT)
    return builder.shift


def _find_last_ping_of_open_shift(assignment: Assignment) -> LocationPing | None:
    key = {"user_id": assignment.caller.user.id, "date": assignment.date}
    work_day = db.session.get(WorkDay, key)
    if work_day is None or work_day.clock_out_at:
        return None
    statement = select(LocationPing).filter_by(**key).order_by(LocationPing.at.desc()).limit(1)
    return db.session.scalar(statement)


def _complete_open_visit(assignment: Assignment, end_at: dt.datetime, random: Random) -> None:
    caller = assignment.caller
    visit = db.session.scalar(
        select(Visit).filter_by(
            user_id=caller.user.id, date=assignment.date, status=VisitStatus.IN_PROGRESS
        )
    )
    if visit is None:
        return
    context = SubmissionContext(
        visit.id, visit.user_id, visit.store_id, visit.required_form_ids, visit.date, end_at
    )
    with freeze_clock(end_at):
        for capture in generate_captures(assignment.forms, context, random):
            create_capture(capture, caller)
        check_out_visit(visit.id, CheckOutInput(check_out_at=end_at), caller, device_time=end_at)
