import datetime as dt

import pytest

from tests.support.imports import build_workbook, get_counts, list_errors, save_workbook

HEADER = "person;weekdays;store"
DATED_HEADER = f"{HEADER};valid from;valid to"


@pytest.fixture(autouse=True)
def user(factory):
    return factory.create_user(name="Ana", email="ana@example.com", code="E1")


@pytest.fixture(autouse=True)
def stores(factory):
    return [factory.create_store(name=f"Store {code}", code=code) for code in "ABC"]


def list_schedules(import_client):
    """Return each schedule's weekdays and store codes, such as `([1, 4], "AB")`."""
    code_by_id = dict(import_client.list_values("stores", "id", "code"))
    return [
        (weekdays, "".join(code_by_id[store_id] for store_id in store_ids))
        for weekdays, store_ids in import_client.list_values("schedules", "weekdays", "storeIds")
    ]


def list_periods(import_client):
    return import_client.list_values("schedules", "validFrom", "validTo")


def list_route_store_ids(client, user, date):
    route = client.get("/route", query_string={"date": date, "userId": user.id}).json
    return [stop["storeId"] for stop in route["items"]]


def test_each_weekday_keeps_the_order_of_the_rows(import_client):
    import_client.import_file("schedules", f"{HEADER}\nAna;Mon;C\nAna;Mon,Tue,Thu;B\nAna;Mon;A")

    assert list_schedules(import_client) == [([1], "CBA"), ([2, 4], "B")]


def test_order_column_takes_precedence_over_row_order(import_client):
    import_client.import_file("schedules", f"{HEADER};order\nAna;1;A;\nAna;1;B;10\nAna;1;C;2")

    assert list_schedules(import_client) == [([1], "CBA")]


def test_people_and_stores_are_found_by_any_identifier(import_client):
    import_client.import_file("schedules", f"{HEADER}\nANA@example.com;1;store a\nE1;1;B")

    assert list_schedules(import_client) == [([1], "AB")]


def test_repeated_store_is_one_stop(import_client):
    import_client.import_file("schedules", f"{HEADER}\nAna;1;A\nAna;1;B\nAna;1;A")

    assert list_schedules(import_client) == [([1], "AB")]


def test_schedule_without_dates_starts_today(import_client):
    import_client.import_file("schedules", f"{HEADER}\nAna;Mon;A")

    assert list_periods(import_client) == [("2026-03-16", None)]


def test_import_repeated_on_a_later_day_adds_no_schedule(import_client, clock):
    content = f"{DATED_HEADER}\nAna;Mon;A;;\nAna;Mon;B;2026-03-01;2026-03-31"
    import_client.import_file("schedules", content)
    clock.advance_time(days=2)

    job = import_client.import_file("schedules", content)

    assert get_counts(job) == (0, 2, 0)
    assert list_schedules(import_client) == [([1], "A"), ([1], "B")]


def test_update_replaces_the_stores_and_keeps_the_dates(import_client, factory, user, stores):
    factory.create_schedule(user, stores, weekdays=[1], valid_to=dt.date(2026, 6, 30))

    import_client.import_file("schedules", f"{HEADER}\nAna;Mon;B\nAna;Mon;A")

    assert list_schedules(import_client) == [([1], "BA")]
    assert list_periods(import_client) == [("2026-01-01", "2026-06-30")]


def test_update_keeps_the_weekdays_that_the_file_omits(import_client, factory, user, stores):
    factory.create_schedule(user, stores, weekdays=[1, 2, 3])

    import_client.import_file("schedules", f"{HEADER}\nAna;Tue;C")

    assert list_schedules(import_client) == [([1, 3], "ABC"), ([2], "C")]


def test_ended_schedule_is_not_updated(import_client, factory, user, stores):
    factory.create_schedule(user, stores, weekdays=[1], valid_to=dt.date(2026, 3, 15))

    import_client.import_file("schedules", f"{HEADER}\nAna;Mon;C")

    assert list_schedules(import_client) == [([1], "ABC"), ([1], "C")]


def test_row_that_matches_two_schedules_is_rejected(import_client, factory, user, stores):
    factory.create_schedule(user, stores)
    factory.create_schedule(user, stores, valid_from=dt.date(2026, 3, 1))

    job = import_client.import_file("schedules", f"{HEADER}\nAna;Mon;C")

    assert list_errors(job) == [(2, "weekdays", "ambiguous_schedule")]


def test_date_cells_of_a_workbook_are_read(import_client):
    rows = [DATED_HEADER.split(";"), ["Ana", 1, "A", dt.date(2026, 4, 1), dt.date(2026, 5, 2)]]

    import_client.import_file("schedules", save_workbook(build_workbook(rows)))

    assert list_periods(import_client) == [("2026-04-01", "2026-05-02")]


def test_unambiguous_date_decides_the_order_of_the_others(import_client):
    import_client.import_file("schedules", f"{DATED_HEADER}\nAna;1;A;01/04/2026;31/12/2026")

    assert list_periods(import_client) == [("2026-04-01", "2026-12-31")]


@pytest.mark.parametrize(
    ("rows", "expected_error"),
    [
        ("Bo;1;A;;", (2, "user", "reference_not_found")),
        ("Ana;1;Z;;", (2, "store", "reference_not_found")),
        ("Ana;1;A;01/04/2026;", (2, "validFrom", "ambiguous_date")),
        ("Ana;1;A;1926-04-01;", (2, "validFrom", "invalid_value")),
        ("Ana;1;A;2026-04-02;2026-04-01", (2, "validTo", "invalid_date_range")),
        ("Ana;1;A;;\nAna;1;B;;2026-04-01", (3, "validTo", "conflicting_end_date")),
    ],
)
def test_invalid_stop_is_rejected(import_client, rows, expected_error):
    preview = import_client.preview_file("schedules", f"{DATED_HEADER}\n{rows}")

    assert list_errors(preview) == [expected_error]


def test_route_is_limited_to_200_stops(import_client):
    codes = range(201)
    store_rows = "".join(f"{code};Kiosk {code};19;-99\n" for code in codes)
    import_client.import_file("stores", f"code;name;lat;lng\n{store_rows}")
    stop_rows = "".join(f"Ana;Mon;{code}\n" for code in codes)

    preview = import_client.preview_file("schedules", f"{HEADER}\n{stop_rows}")

    assert list_errors(preview) == [(202, "store", "too_many_stops")]


def test_import_changes_the_route_of_today(import_client, admin_client, user, stores):
    import_client.import_file("schedules", f"{HEADER}\nAna;Mon;A")

    assert list_route_store_ids(admin_client, user, "2026-03-16") == [str(stores[0].id)]


def test_backdated_import_leaves_past_days_unchanged(import_client, admin_client, user, clock):
    clock.advance_time(days=1)

    job = import_client.import_file("schedules", f"{DATED_HEADER}\nAna;Mon;A;2026-01-01;")

    assert job["status"] == "completed"
    assert list_route_store_ids(admin_client, user, "2026-03-16") == []
