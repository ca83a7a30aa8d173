import calendar
import datetime as dt

from vereda.features.attendance_report.schemas import ReportPeriod


def get_period_bounds(period: ReportPeriod, date: dt.date) -> tuple[dt.date, dt.date]:
    """Return the first and last date of the day, Monday-based week or month around `date`."""
    match period:
        case ReportPeriod.DAILY:
            return date, date
        case ReportPeriod.WEEKLY:
            monday = date - dt.timedelta(days=date.weekday())
            return monday, monday + dt.timedelta(days=6)
        case ReportPeriod.MONTHLY:
            _, day_count = calendar.monthrange(date.year, date.month)
            return date.replace(day=1), date.replace(day=day_count)
