"""Conversions between instants and calendar dates in a named time zone."""

import datetime as dt
from zoneinfo import ZoneInfo

AUTO_CLOSE_TIME = dt.time(23, 59)


def convert_to_local_date(instant: dt.datetime, timezone: str) -> dt.date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def convert_to_instant(date: dt.date, time: dt.time, timezone: str) -> dt.datetime:
    """Return the instant in UTC, where subtraction gives elapsed time across offset changes."""
    return dt.datetime.combine(date, time, ZoneInfo(timezone)).astimezone(dt.UTC)


def get_day_start(date: dt.date, timezone: str) -> dt.datetime:
    return convert_to_instant(date, dt.time.min, timezone)


def get_auto_close_time(date: dt.date, timezone: str) -> dt.datetime:
    """Return the instant at which a shift without a clock-out ends."""
    # Where clocks go back at midnight, 23:59 occurs twice; `fold=1` selects the second.
    return convert_to_instant(date, AUTO_CLOSE_TIME.replace(fold=1), timezone)
