"""Adds the work that is missing from the demo organisation's recent days."""

import datetime as dt

from sqlalchemy import select, union

from dev.activity.scenario import Scenario, get_scenario, list_demo_workers
from dev.demo_data import load_demo_data
from dev.seed.assignments import load_assignments
from dev.seed.current_shifts import generate_current_shift
from dev.seed.interrupted_shifts import resume_interrupted_shift
from dev.seed.media import upload_missing_images
from dev.seed.organisation import insert_organisation
from dev.seed.past_shifts import choose_incident, generate_past_shift
from dev.seed.shift import Assignment, Shift
from dev.seed.uploads import upload_shifts
from vereda.authorization import Caller
from vereda.clock import get_current_date, get_current_time
from vereda.database import db
from vereda.features.route.materialization import materialize_route_stops
from vereda.local_time import convert_to_local_date
from vereda.models.attendance import AttendanceEvent, WorkDay
from vereda.models.organisation import Organisation
from vereda.models.route import RouteSkip
from vereda.models.user import User
from vereda.models.visit import Visit

HISTORY_DAY_COUNT = 35


def seed_demo_organisation(day_count: int = HISTORY_DAY_COUNT) -> int:
    """Fill today and the `day_count` days before it. Return the number of shifts added."""
    demo = load_demo_data()
    today = convert_to_local_date(get_current_time(), demo.organisation.timezone)
    start_date = today - dt.timedelta(days=day_count)
    stored_organisation = db.session.get(Organisation, demo.organisation.id)
    organisation = stored_organisation or insert_organisation(demo, start_date)
    upload_missing_images(demo, organisation)
    materialize_route_stops(organisation)

    shift_count = 0
    for worker in list_demo_workers():
        caller = Caller(db.session.get_one(User, worker.id), organisation)
        scenario = get_scenario(worker.email)
        shifts = _generate_missing_shifts(caller, scenario, start_date)
        upload_shifts(shifts, scenario.tracking_mode, caller)
        shift_count += len(shifts)
    # Unlike `commit_transaction`, this publishes no live event and enqueues no task.
    db.session.commit()
    return shift_count


def _generate_missing_shifts(
    caller: Caller, scenario: Scenario, start_date: dt.date
) -> list[Shift]:
    today = get_current_date(caller.organisation)
    recorded_dates = _load_recorded_dates(caller.user)
    shifts = []
    for assignment in load_assignments(caller, scenario, start_date, today):
        if assignment.date not in recorded_dates:
            shifts.append(_generate_shift(assignment, today))
        elif assignment.date == max(recorded_dates) and assignment.date < today:
            shifts.append(resume_interrupted_shift(assignment))
    return [shift for shift in shifts if shift]


def _generate_shift(assignment: Assignment, today: dt.date) -> Shift | None:
    if assignment.date == today:
        return generate_current_shift(assignment, get_current_time())
    return generate_past_shift(assignment, choose_incident(assignment))


def _load_recorded_dates(user: User) -> set[dt.date]:
    date_columns = (AttendanceEvent.date, WorkDay.date, Visit.date, RouteSkip.date)
    statements = [select(column).filter_by(user_id=user.id) for column in date_columns]
    return set(db.session.scalars(union(*statements)))
