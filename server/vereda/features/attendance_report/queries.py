"""Every attendance figure aggregates the rows of `select_days`, so totals always equal them."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Double,
    Integer,
    Label,
    Subquery,
    case,
    cast,
    exists,
    false,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)

from vereda.authorization import Caller
from vereda.clock import get_current_date, get_current_time
from vereda.features.attendance_report.schemas import ReportPeriod
from vereda.features.reports.queries import PERSON_COLUMNS, aggregate_per_person
from vereda.features.reports.schemas import ReportFilter
from vereda.models.attendance import WorkDay
from vereda.models.route import RouteStop
from vereda.models.user import User
from vereda.pagination import AnySelect
from vereda.record_filters import build_record_conditions

SECONDS_PER_HOUR = 3600.0
FLAG_COLUMNS = (
    WorkDay.late,
    WorkDay.clock_skewed,
    WorkDay.synced_late,
    WorkDay.location_mocked,
    WorkDay.position_missing,
    WorkDay.corrected,
)
DATE_TRUNC_UNIT_BY_PERIOD = {ReportPeriod.WEEKLY: "week", ReportPeriod.MONTHLY: "month"}


def select_days(filters: ReportFilter, caller: Caller) -> Subquery:
    """Select one row per person and date on which they were present or absent."""
    return union_all(
        _select_present_days(filters, caller), _select_absent_days(filters, caller)
    ).subquery()


def select_day_items(days: Subquery) -> AnySelect:
    worked_hours = _convert_to_hours(days.c.worked_seconds).label("worked_hours")
    return select(days, worked_hours, *PERSON_COLUMNS).join(User, User.id == days.c.user_id)


def select_date_totals(days: Subquery) -> AnySelect:
    """Select the totals of each date, and those of the whole range under a null date."""
    return select(days.c.date, *_build_totals(days)).group_by(func.rollup(days.c.date))


def select_person_totals(
    days: Subquery, caller: Caller, period: ReportPeriod | None = None
) -> AnySelect:
    """Select each person's totals per `period`, or over the whole range without one."""
    statement = select(*_build_totals(days))
    if period:
        unit = DATE_TRUNC_UNIT_BY_PERIOD[period]
        period_start = cast(func.date_trunc(unit, cast(days.c.date, DateTime)), Date).label("date")
        statement = statement.add_columns(period_start).group_by(period_start)
    return aggregate_per_person(statement, days.c.user_id, caller)


def _select_present_days(filters: ReportFilter, caller: Caller) -> AnySelect:
    now = get_current_time()
    is_open = WorkDay.build_on_duty_condition(now)
    is_auto_closed = WorkDay.clock_out_at.is_(None) & (WorkDay.auto_close_at <= now)
    clock_out_at = case((is_auto_closed, WorkDay.auto_close_at), else_=WorkDay.clock_out_at)
    elapsed_seconds = cast(func.date_part("epoch", clock_out_at - WorkDay.clock_in_at), Integer)
    return select(
        WorkDay.user_id,
        WorkDay.date,
        WorkDay.clock_in_at,
        clock_out_at.label("clock_out_at"),
        # `greatest` ignores null, so an open day counts as 0 seconds.
        func.greatest(elapsed_seconds, 0, type_=Integer).label("worked_seconds"),
        is_open.label("open"),
        is_auto_closed.label("auto_closed"),
        false().label("absent"),
        WorkDay.in_zone,
        *FLAG_COLUMNS,
    ).where(*build_record_conditions(WorkDay, WorkDay.date, filters, caller))


def _select_absent_days(filters: ReportFilter, caller: Caller) -> AnySelect:
    has_clocked_in = exists().where(
        WorkDay.user_id == RouteStop.user_id,
        WorkDay.date == RouteStop.date,
        # Redundant, but PostgreSQL does not infer a range across a join.
        WorkDay.org_id == caller.organisation.id,
        WorkDay.date.between(filters.start_date, filters.end_date),
    )
    return select(
        RouteStop.user_id,
        RouteStop.date,
        null().label("clock_in_at"),
        null().label("clock_out_at"),
        literal(0).label("worked_seconds"),
        false().label("open"),
        false().label("auto_closed"),
        true().label("absent"),
        null().label("in_zone"),
        *(false().label(flag.key) for flag in FLAG_COLUMNS),
    ).where(
        *build_record_conditions(RouteStop, RouteStop.date, filters, caller),
        # Every route is numbered from 1, so this selects one row per scheduled day.
        RouteStop.seq == 1,
        RouteStop.date < get_current_date(caller.organisation),
        ~has_clocked_in,
    )


def _build_totals(days: Subquery) -> list[Label[Any]]:
    seconds = func.sum(days.c.worked_seconds)
    worked_seconds = func.coalesce(seconds, 0)
    auto_closed_seconds = func.coalesce(seconds.filter(days.c.auto_closed), 0)
    is_voided = days.c.corrected & days.c.clock_out_at.is_not_distinct_from(days.c.clock_in_at)
    return [
        worked_seconds.label("worked_seconds"),
        _convert_to_hours(worked_seconds).label("worked_hours"),
        auto_closed_seconds.label("auto_closed_seconds"),
        _convert_to_hours(auto_closed_seconds).label("auto_closed_hours"),
        func.count().filter(~days.c.absent & ~is_voided).label("days_present"),
        func.count().filter(days.c.late).label("days_late"),
        func.count().filter(days.c.absent).label("days_absent"),
        func.count().filter(days.c.auto_closed).label("days_auto_closed"),
        func.count().filter(days.c.open).label("days_open"),
    ]


def _convert_to_hours(seconds: ColumnElement[int]) -> ColumnElement[float]:
    return cast(seconds, Double) / SECONDS_PER_HOUR
