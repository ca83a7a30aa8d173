"""The SQL that expands schedules into stops and reads routes."""

import datetime as dt

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    Subquery,
    any_,
    case,
    extract,
    func,
    literal,
    null,
    select,
    true,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import array

from vereda.clock import get_current_date
from vereda.models.organisation import Organisation
from vereda.models.route import RouteStop, StopStatus
from vereda.models.schedule import RouteSchedule
from vereda.models.store import Store
from vereda.models.user import User


def select_scheduled_stops(
    user_condition: ColumnElement[bool], start_date: dt.date, end_date: dt.date
) -> Subquery:
    """Expand the current schedules of the matching users into one row per user, date and store."""
    day_offsets = (
        func.generate_series(0, (end_date - start_date).days)
        .table_valued("day_count")
        .render_derived()
    )
    date = type_coerce(literal(start_date) + day_offsets.c.day_count, Date)
    entries = (
        func.unnest(RouteSchedule.store_ids)
        .table_valued("store_id", with_ordinality="position")
        .render_derived()
    )
    covers_date = (
        (RouteSchedule.valid_from <= date)
        & (RouteSchedule.valid_to.is_(None) | (RouteSchedule.valid_to >= date))
        & (extract("isodow", date) == any_(RouteSchedule.weekdays))
    )
    # A store in several schedules takes its position from the oldest.
    first_occurrence = func.min(array([RouteSchedule.creation_order, entries.c.position]))
    seq = func.row_number(type_=Integer).over(
        partition_by=[User.id, date], order_by=first_occurrence
    )
    return (
        select(
            User.org_id,
            User.id.label("user_id"),
            date.label("date"),
            Store.id.label("store_id"),
            Store.chain.label("store_chain"),
            seq.label("seq"),
        )
        .select_from(RouteSchedule)
        .join(User, User.id == RouteSchedule.user_id)
        .join(day_offsets, covers_date)
        .join(entries, true())
        .join(Store, Store.id == entries.c.store_id)
        .where(user_condition, User.active, Store.active)
        .group_by(User.id, day_offsets.c.day_count, Store.id)
        .subquery()
    )


def select_route_stops(
    organisation: Organisation,
    user_condition: ColumnElement[bool],
    start_date: dt.date,
    end_date: dt.date,
) -> Subquery:
    """Return the stored stops of materialized dates and the scheduled stops of later dates."""
    first_future_date = organisation.stops_materialized_through + dt.timedelta(days=1)
    stored_stops = (
        select(
            RouteStop.date,
            RouteStop.user_id,
            RouteStop.store_id,
            RouteStop.seq,
            build_stop_status(organisation).label("status"),
            RouteStop.skip_reason,
            RouteStop.visit_id,
        )
        .join(User, User.id == RouteStop.user_id)
        .where(
            user_condition,
            RouteStop.date.between(start_date, end_date),
            # A date that another transaction has just stored must not be listed twice.
            RouteStop.date < first_future_date,
        )
    )
    if end_date < first_future_date:
        return stored_stops.subquery()
    scheduled = select_scheduled_stops(user_condition, max(start_date, first_future_date), end_date)
    future_stops = select(
        scheduled.c.date,
        scheduled.c.user_id,
        scheduled.c.store_id,
        scheduled.c.seq,
        _build_status_literal(StopStatus.PENDING),
        null().label("skip_reason"),
        null().label("visit_id"),
    )
    return stored_stops.union_all(future_stops).subquery()


def build_stop_status(organisation: Organisation) -> ColumnElement[StopStatus]:
    """Return `RouteStop.status`, or `skipped` for an unvisited stop whose date has ended."""
    today = get_current_date(organisation)
    is_missed = (RouteStop.date < today) & (RouteStop.status != StopStatus.VISITED)
    return case((is_missed, _build_status_literal(StopStatus.SKIPPED)), else_=RouteStop.status)


def _build_status_literal(status: StopStatus) -> ColumnElement[StopStatus]:
    return literal(status, RouteStop.status.type)
