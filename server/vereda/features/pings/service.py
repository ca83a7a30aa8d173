import datetime as dt

from sqlalchemy import select

from vereda.authorization import Caller
from vereda.clock import get_current_date
from vereda.database import db
from vereda.features.breaches.lifecycle import update_breaches
from vereda.features.live.events import publish_attendance
from vereda.features.pings.latest_position import (
    clear_position,
    create_latest_position,
    set_position,
)
from vereda.models.attendance import AttendanceEvent, AttendanceType, WorkDay
from vereda.models.organisation import Organisation
from vereda.models.ping import LatestPosition, LocationPing
from vereda.models.user import User
from vereda.pagination import Page, paginate_entities
from vereda.record_filters import RecordQuery, build_record_conditions


def list_pings(query: RecordQuery, caller: Caller) -> Page[LocationPing]:
    """List pings, without those that a late clock-out or a correction put outside duty hours."""
    statement = (
        select(LocationPing)
        .join(
            WorkDay, (WorkDay.user_id == LocationPing.user_id) & (WorkDay.date == LocationPing.date)
        )
        .where(
            LocationPing.at.between(WorkDay.clock_in_at, WorkDay.duty_end_at),
            *build_record_conditions(LocationPing, LocationPing.date, query, caller),
        )
    )
    sort_key = (LocationPing.date, LocationPing.user_id, LocationPing.at)
    return paginate_entities(statement, query, sort_key)


def apply_attendance_change(user: User, organisation: Organisation, date: dt.date) -> None:
    """Update the live map and the breaches to the duty hours of `date`, under the user's lock."""
    work_day = db.session.get(WorkDay, (user.id, date))
    if work_day is None:
        return
    stored_position = db.session.get(LatestPosition, user.id, populate_existing=True)
    latest_position = stored_position or create_latest_position(user)
    if date >= get_current_date(organisation):
        _apply_attendance_position(latest_position, work_day)
    update_breaches(user, organisation, work_day, latest_position)
    publish_attendance(user, organisation, date)


def _apply_attendance_position(latest_position: LatestPosition, work_day: WorkDay) -> None:
    """Show the clock-out position off duty, and the clock-in position until the first ping."""
    if work_day.clock_out_at is None and latest_position.date == work_day.date:
        return
    event_type = AttendanceType.CLOCK_OUT if work_day.clock_out_at else AttendanceType.CLOCK_IN
    event = db.session.scalar(
        select(AttendanceEvent)
        .filter_by(user_id=work_day.user_id, date=work_day.date, type=event_type)
        .where(AttendanceEvent.at.between(work_day.clock_in_at, work_day.duty_end_at))
        .order_by(AttendanceEvent.at)
        .limit(1)
    )
    if event is None or event.lat is None:
        clear_position(latest_position)
    else:
        set_position(latest_position, event)
