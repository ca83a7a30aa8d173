import pytest

from tests.support.records import MONDAY, TUESDAY, clock_in, clock_out
from tests.support.reports import fetch_all_items, get_attendance, pick_rows, pick_values


@pytest.fixture
def work_shifts(clock, worker_client):
    """Return a function that uploads a shift of 8 hours for each date."""
    clock.set_time("2027-02-01T09:00:00-06:00")

    def upload_shifts(*dates, client=worker_client):
        for date in dates:
            clock_in(client, "11:00", date)
            clock_out(client, "19:00", date)

    return upload_shifts


def get_period_hours(client, **query):
    items = get_attendance(client, **query)["items"]
    return pick_rows(items, "startDate", "endDate", "workedHours")


def test_week_counts_hours_and_days(clock, schedule, worker, worker_client):
    clock.set_time("2026-03-19T09:00:00-06:00")
    clock_in(worker_client)
    clock_out(worker_client, "17:00")
    clock_in(worker_client, "09:59", TUESDAY)

    assert get_attendance(worker_client, period="weekly", date=TUESDAY)["items"] == [
        {
            "kind": "period",
            "userId": str(worker.id),
            "userName": "Lucía Ríos",
            "userCode": None,
            "startDate": "2026-03-16",
            "endDate": "2026-03-22",
            "workedSeconds": 79200,
            "workedHours": 22,
            "autoClosedSeconds": 50400,
            "autoClosedHours": 14,
            "daysPresent": 2,
            "daysLate": 1,
            "daysAbsent": 1,
            "daysAutoClosed": 1,
            "daysOpen": 0,
        }
    ]


def test_week_runs_from_monday_to_sunday_across_the_new_year(work_shifts, worker_client):
    work_shifts("2026-12-27", "2026-12-28", "2027-01-03", "2027-01-04")

    rows = get_period_hours(worker_client, period="weekly", date="2027-01-01")

    assert rows == [("2026-12-28", "2027-01-03", 16)]


def test_shift_on_new_years_eve_belongs_to_december(work_shifts, worker_client):
    work_shifts("2026-12-01", "2026-12-31", "2027-01-01")

    rows = get_period_hours(
        worker_client, period="monthly", startDate="2026-12-01", endDate="2027-01-31"
    )

    assert rows == [("2026-12-01", "2026-12-31", 16), ("2027-01-01", "2027-01-31", 8)]


def test_month_includes_its_leap_day(worker_client):
    report = get_attendance(worker_client, period="monthly", date="2024-02-10")

    assert pick_values(report, "startDate", "endDate") == ("2024-02-01", "2024-02-29")


def test_periods_are_clipped_to_the_range(work_shifts, worker_client):
    work_shifts(MONDAY, TUESDAY, "2026-03-23", "2026-03-25")

    rows = get_period_hours(worker_client, period="weekly", startDate=TUESDAY, endDate="2026-03-24")

    assert rows == [("2026-03-17", "2026-03-22", 8), ("2026-03-23", "2026-03-24", 8)]


def test_range_defaults_to_the_period_around_the_local_date(clock, worker_client):
    clock.set_time("2026-03-31T23:00:00-06:00")

    report = get_attendance(worker_client, period="monthly")

    assert pick_values(report, "startDate", "endDate") == ("2026-03-01", "2026-03-31")


def test_series_has_every_date_of_the_range(work_shifts, worker_client):
    work_shifts(TUESDAY)

    series = get_attendance(worker_client, period="weekly", date=MONDAY)["series"]

    assert [day["workedHours"] for day in series] == [0, 8, 0, 0, 0, 0, 0]


def test_totals_cover_every_page(work_shifts, worker_client):
    work_shifts(MONDAY, TUESDAY)

    report = get_attendance(worker_client, startDate=MONDAY, endDate=TUESDAY, limit=1)

    assert (len(report["items"]), report["totals"]["workedHours"]) == (1, 16)


@pytest.mark.parametrize(("period", "date_key"), [("daily", "date"), ("weekly", "startDate")])
def test_pages_list_each_row_once_by_name_and_date(
    work_shifts, admin_client, other_worker_client, period, date_key
):
    work_shifts(MONDAY, "2026-03-23")
    work_shifts("2026-03-23", client=other_worker_client)

    items = fetch_all_items(
        admin_client, "attendance", period=period, endDate="2026-03-29", limit=1
    )

    assert pick_rows(items, "userName", date_key) == [
        ("Diego Luna", "2026-03-23"),
        ("Lucía Ríos", "2026-03-16"),
        ("Lucía Ríos", "2026-03-23"),
    ]


@pytest.mark.parametrize(
    "query",
    [
        {"startDate": MONDAY},
        {"startDate": TUESDAY, "endDate": MONDAY},
        {"date": MONDAY, "startDate": MONDAY, "endDate": MONDAY},
    ],
    ids=["incomplete range", "reversed range", "date and range"],
)
def test_ambiguous_dates_are_rejected(worker_client, query):
    assert get_attendance(worker_client, **query)["code"] == "invalid_input"
