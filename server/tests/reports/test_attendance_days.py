import pytest

from tests.support.factories import OUTSIDE_ZONE
from tests.support.records import (
    MONDAY,
    TUESDAY,
    build_correction,
    build_event,
    clock_in,
    clock_out,
)
from tests.support.reports import TUESDAY_MORNING, get_attendance, pick_rows, pick_values


def get_rows(client, *keys, **query):
    return pick_rows(get_attendance(client, **query)["items"], *keys)


def test_day_item_describes_the_person_and_the_shift(factory, worker, worker_client):
    factory.update_row(worker, code="007")
    clock_in(worker_client)
    clock_out(worker_client, "17:00")

    assert get_attendance(worker_client)["items"] == [
        {
            "kind": "day",
            "userId": str(worker.id),
            "userName": "Lucía Ríos",
            "userCode": "007",
            "date": "2026-03-16",
            "clockInAt": "2026-03-16T15:00:00Z",
            "clockOutAt": "2026-03-16T23:00:00Z",
            "workedSeconds": 28800,
            "workedHours": 8,
            "open": False,
            "absent": False,
            "autoClosed": False,
            "late": False,
            "inZone": True,
            "clockSkewed": False,
            "syncedLate": False,
            "locationMocked": False,
            "positionMissing": False,
            "corrected": False,
        }
    ]


def test_shift_that_ends_after_utc_midnight_is_one_row(worker_client):
    clock_in(worker_client)
    clock_out(worker_client, "18:30")

    rows = get_rows(worker_client, "date", "workedHours", startDate=MONDAY, endDate=TUESDAY)

    assert rows == [("2026-03-16", 9.5)]


@pytest.mark.parametrize(
    ("at", "expected_late"), [("2026-07-06T15:05:00Z", False), ("2026-07-06T15:15:00Z", True)]
)
def test_late_flag_uses_local_time(clock, worker_client, at, expected_late):
    clock.set_time(at)
    clock_in(worker_client, at=at)

    assert get_rows(worker_client, "late", date="2026-07-06") == [(expected_late,)]


def test_open_day_is_present_with_no_hours(clock, worker_client):
    clock_in(worker_client)
    clock.advance_time(hours=5)

    report = get_attendance(worker_client)

    assert pick_rows(report["items"], "open", "clockOutAt", "workedSeconds") == [(True, None, 0)]
    assert pick_values(report["totals"], "daysPresent", "daysOpen", "workedSeconds") == (1, 1, 0)


def test_missing_clock_out_is_auto_closed_at_2359(clock, worker_client):
    clock_in(worker_client)
    clock.set_time(TUESDAY_MORNING)

    rows = get_rows(worker_client, "open", "autoClosed", "clockOutAt", "workedSeconds")

    assert rows == [(False, True, "2026-03-17T05:59:00Z", 14 * 3600 + 59 * 60)]


def test_clock_out_uploaded_the_next_day_replaces_the_auto_close(clock, worker_client):
    clock_in(worker_client)
    clock.set_time(TUESDAY_MORNING)
    clock_out(worker_client, "17:00")

    assert get_rows(worker_client, "autoClosed", "workedHours", "syncedLate") == [(False, 8, True)]


def test_correction_replaces_the_auto_close(clock, worker, worker_client, supervisor_client):
    clock_in(worker_client)
    clock.set_time(TUESDAY_MORNING)
    supervisor_client.post("/attendance/corrections", json=build_correction(worker, None, "16:00"))

    assert get_rows(worker_client, "autoClosed", "workedHours", "corrected") == [(False, 7, True)]


def test_voided_shift_counts_as_neither_present_nor_late(
    clock, worker, worker_client, supervisor_client
):
    clock_in(worker_client, "11:00")
    clock.set_time(TUESDAY_MORNING)

    correction = build_correction(worker, "11:00", "11:00")
    supervisor_client.post("/attendance/corrections", json=correction)

    totals = get_attendance(supervisor_client)["totals"]
    assert pick_values(totals, "workedSeconds", "daysPresent", "daysLate") == (0, 0, 0)


def test_phone_clock_30_minutes_ahead_is_flagged_as_wrong_clock(worker_client):
    event = build_event(time="09:30")
    worker_client.post("/attendance", json=event, headers={"X-Device-Time": event["at"]})

    assert get_rows(worker_client, "clockSkewed", "syncedLate") == [(True, False)]


def test_doubtful_positions_are_flagged(worker_client):
    clock_in(worker_client, locationMocked=True, **OUTSIDE_ZONE)
    clock_out(worker_client, lat=None, lng=None, accuracyM=None)

    rows = get_rows(worker_client, "inZone", "locationMocked", "positionMissing")

    assert rows == [(False, True, True)]


@pytest.mark.parametrize(
    ("timezone", "clock_in_at", "clock_out_at", "expected_hours"),
    [
        ("Europe/Madrid", "2026-03-29T01:00:00+01:00", "2026-03-29T09:00:00+02:00", 7),
        ("Europe/Madrid", "2026-10-25T01:00:00+02:00", "2026-10-25T09:00:00+01:00", 9),
    ],
    ids=["clocks go forward", "clocks go back"],
)
def test_hours_are_elapsed_time_across_a_daylight_saving_change(
    factory, clock, worker_client, timezone, clock_in_at, clock_out_at, expected_hours
):
    factory.update_row(factory.organisation, timezone=timezone)
    clock.set_time(clock_out_at)
    clock_in(worker_client, at=clock_in_at)
    clock_out(worker_client, at=clock_out_at)

    assert get_rows(worker_client, "workedHours", date=clock_in_at[:10]) == [(expected_hours,)]


def test_auto_close_uses_the_offset_at_the_end_of_the_day(factory, clock, worker_client):
    factory.update_row(factory.organisation, timezone="Europe/Madrid")
    clock.set_time("2026-03-30T08:00:00+02:00")
    clock_in(worker_client, at="2026-03-29T00:59:00+01:00")

    rows = get_rows(worker_client, "clockOutAt", "workedHours", date="2026-03-29")

    assert rows == [("2026-03-29T21:59:00Z", 22)]


def test_scheduled_day_without_a_clock_in_is_absent_once_ended(clock, schedule, worker_client):
    clock.set_time(TUESDAY_MORNING)

    assert get_rows(worker_client, "absent", "clockInAt", "workedSeconds") == [(True, None, 0)]


def test_nobody_is_absent_before_local_midnight(clock, schedule, worker_client):
    clock.set_time("2026-03-16T23:59:59-06:00")

    assert get_rows(worker_client, "absent") == []


def test_unscheduled_day_is_not_an_absence(clock, worker_client):
    clock.set_time(TUESDAY_MORNING)

    assert get_rows(worker_client, "absent") == []


def test_clock_in_uploaded_the_next_day_removes_the_absence(clock, schedule, worker_client):
    clock.set_time(TUESDAY_MORNING)
    clock_in(worker_client)

    assert get_rows(worker_client, "absent") == [(False,)]


def test_absence_survives_the_removal_of_the_first_stop(clock, schedule, stores, admin_client):
    admin_client.delete(f"/stores/{stores[0].id}")
    clock.set_time(TUESDAY_MORNING)

    assert get_rows(admin_client, "absent") == [(True,)]
