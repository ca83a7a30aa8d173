import datetime as dt

from sqlalchemy import Subquery

from vereda.authorization import Caller
from vereda.clock import get_current_date
from vereda.database import db
from vereda.features.attendance_report import queries
from vereda.features.attendance_report.rules import get_period_bounds
from vereda.features.attendance_report.schemas import (
    AttendanceDateTotals,
    AttendanceDayItem,
    AttendancePeriodItem,
    AttendanceReport,
    AttendanceReportQuery,
    AttendanceTotals,
    ReportPeriod,
)
from vereda.features.reports.rules import count_days
from vereda.features.reports.schemas import ReportFilter
from vereda.features.reports.service import prepare_report
from vereda.models.user import User
from vereda.pagination import AnyRow, Page, paginate_rows

ZERO_TOTALS = dict.fromkeys(AttendanceTotals.model_fields, 0)


def build_attendance_report(query: AttendanceReportQuery, caller: Caller) -> AttendanceReport:
    filters = _resolve_filters(query, caller)
    prepare_report(filters, caller)
    days = queries.select_days(filters, caller)
    totals_by_date = {
        row.date: row._asdict() for row in db.session.execute(queries.select_date_totals(days))
    }
    page = _paginate_items(days, query, caller)
    dates = [filters.start_date + dt.timedelta(days=index) for index in range(count_days(filters))]
    return AttendanceReport(
        period=query.period,
        start_date=filters.start_date,
        end_date=filters.end_date,
        totals=AttendanceTotals.model_validate(totals_by_date[None]),
        series=[
            AttendanceDateTotals.model_validate(
                totals_by_date.get(date, ZERO_TOTALS | {"date": date})
            )
            for date in dates
        ],
        items=[_build_item(row, query.period, filters) for row in page.items],
        next_cursor=page.next_cursor,
    )


def _resolve_filters(query: AttendanceReportQuery, caller: Caller) -> ReportFilter:
    period_start, period_end = get_period_bounds(
        query.period, query.date or get_current_date(caller.organisation)
    )
    # Not validated again: the week around a valid date may extend past the valid years.
    return ReportFilter.model_construct(
        start_date=query.start_date or period_start,
        end_date=query.end_date or period_end,
        user_id=query.user_id,
    )


def _paginate_items(days: Subquery, query: AttendanceReportQuery, caller: Caller) -> Page[AnyRow]:
    if query.period is ReportPeriod.DAILY:
        statement = queries.select_day_items(days)
    else:
        statement = queries.select_person_totals(days, caller, query.period)
    return paginate_rows(statement, query, [User.name, User.id, statement.selected_columns.date])


def _build_item(
    row: AnyRow, period: ReportPeriod, filters: ReportFilter
) -> AttendanceDayItem | AttendancePeriodItem:
    if period is ReportPeriod.DAILY:
        return AttendanceDayItem(kind="day", **row._asdict())
    period_start, period_end = get_period_bounds(period, row.date)
    return AttendancePeriodItem(
        kind="period",
        start_date=max(period_start, filters.start_date),
        end_date=min(period_end, filters.end_date),
        **row._asdict(),
    )
