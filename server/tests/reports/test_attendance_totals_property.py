"""Every total equals the sum of the daily rows, whatever the history and the range."""

import datetime as dt

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from tests.support.reports import fetch_all_items, get_report, read_csv
from vereda.local_time import get_auto_close_time, get_day_start
from vereda.models.attendance import WorkDay
from vereda.models.route import RouteStop

TIMEZONE = "Europe/Madrid"
# The interval contains a daylight-saving change and a new year.
FIRST_DATE = dt.date(2026, 10, 20)
TODAY = dt.date(2027, 1, 6)
TOTAL_KEYS = ("workedSeconds", "daysPresent", "daysLate", "daysAbsent", "daysAutoClosed")
TOTAL_HEADERS = ("Time in seconds", "Days present", "Days late", "Days absent", "Days auto-closed")

dates = st.dates(FIRST_DATE, TODAY) | st.just(TODAY)
durations = st.timedeltas(dt.timedelta(0), dt.timedelta(hours=11))
# The time from midnight to the clock-in, and from there to the clock-out, if any.
shifts = st.tuples(durations, st.none() | durations)
# Maps a scheduled (user index, date) to its shift, or to None for an absence.
histories = st.dictionaries(
    st.tuples(st.integers(0, 1), dates), shifts | st.none(), min_size=15, max_size=40
)
date_ranges = st.tuples(dates, dates).map(
    lambda bounds: {"startDate": str(min(bounds)), "endDate": str(max(bounds))}
)


def check_property(test):
    # `replace_history` resets the only state that differs between examples.
    configure = settings(
        max_examples=20,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
    )
    return seed(0)(configure(given(history=histories, date_range=date_ranges)(test)))


@pytest.fixture
def replace_history(session, clock, worker, supervisor, store):
    clock.set_time(f"{TODAY}T22:30:00+01:00")

    def replace_rows(history):
        session.execute(delete(WorkDay))
        session.execute(delete(RouteStop))
        for (user_index, date), shift in history.items():
            user = (worker, supervisor)[user_index]
            key = {"org_id": user.org_id, "user_id": user.id, "date": date}
            session.add(RouteStop(**key, store_id=store.id, seq=1))
            if shift:
                session.add(build_work_day(key, *shift))
        session.commit()

    return replace_rows


@pytest.fixture(autouse=True)
def set_timezone(factory):
    factory.update_row(factory.organisation, timezone=TIMEZONE)


def build_work_day(key, start_offset, duration):
    day_start = get_day_start(key["date"], TIMEZONE)
    late_offset = dt.timedelta(hours=6)
    return WorkDay(
        **key,
        clock_in_at=day_start + start_offset,
        clock_out_at=None if duration is None else day_start + start_offset + duration,
        late_after=day_start + late_offset,
        late=start_offset > late_offset,
        auto_close_at=get_auto_close_time(key["date"], TIMEZONE),
    )


def sum_daily_rows(client, date_range):
    days = fetch_all_items(client, "attendance", **date_range)
    return [
        sum(day["workedSeconds"] for day in days),
        sum(not day["absent"] for day in days),
        sum(day["late"] for day in days),
        sum(day["absent"] for day in days),
        sum(day["autoClosed"] for day in days),
    ]


def sum_columns(items, keys):
    return [sum(int(item[key]) for item in items) for key in keys]


@pytest.mark.parametrize("period", ["weekly", "monthly"])
@check_property
def test_period_items_sum_to_the_daily_rows(
    replace_history, supervisor_client, period, history, date_range
):
    replace_history(history)

    items = fetch_all_items(supervisor_client, "attendance", period=period, **date_range)

    assert sum_columns(items, TOTAL_KEYS) == sum_daily_rows(supervisor_client, date_range)


@check_property
def test_totals_and_series_sum_to_the_daily_rows(
    replace_history, supervisor_client, history, date_range
):
    replace_history(history)

    report = get_report(supervisor_client, "attendance", period="monthly", **date_range)

    expected_sums = sum_daily_rows(supervisor_client, date_range)
    assert sum_columns([report["totals"]], TOTAL_KEYS) == expected_sums
    assert sum_columns(report["series"], TOTAL_KEYS) == expected_sums


@check_property
def test_exports_sum_to_the_daily_rows(
    replace_history, supervisor_client, export_file, history, date_range
):
    replace_history(history)

    people = read_csv(export_file("attendance_totals", **date_range))
    days = read_csv(export_file("attendance", **date_range))

    expected_sums = sum_daily_rows(supervisor_client, date_range)
    assert sum_columns(people, TOTAL_HEADERS) == expected_sums
    assert sum_columns(days, ["Time in seconds"]) == expected_sums[:1]
