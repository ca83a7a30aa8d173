import datetime as dt
from itertools import permutations

import pytest

from tests.support.factories import OUTSIDE_ZONE
from tests.support.records import TUESDAY, build_event, clock_in, clock_out, format_local_time

EVENTS = [("clock_in", "09:00"), ("clock_out", "17:00"), ("clock_out", "18:00")]


def compute_duration(work_day):
    return (work_day.clock_out_at or work_day.auto_close_at) - work_day.clock_in_at


def test_shift_that_ends_after_utc_midnight_is_one_day(worker_client, find_work_day):
    clock_in(worker_client, "09:00")
    clock_out(worker_client, "18:30")

    assert compute_duration(find_work_day()) == dt.timedelta(hours=9.5)
    assert find_work_day(TUESDAY) is None


def test_shift_without_a_clock_out_ends_at_23_59(worker_client, find_work_day):
    clock_in(worker_client, "09:00")

    assert compute_duration(find_work_day()) == dt.timedelta(hours=14, minutes=59)


def test_clock_in_during_the_last_minute_has_no_negative_duration(worker_client, find_work_day):
    clock_in(worker_client, at="2026-03-16T23:59:30-06:00")

    assert compute_duration(find_work_day()) == dt.timedelta(0)


def test_clock_out_uploaded_the_next_day_replaces_auto_close(worker_client, find_work_day, clock):
    clock_in(worker_client, "09:00")
    clock.advance_time(days=1)

    clock_out(worker_client, "17:00")

    assert compute_duration(find_work_day()) == dt.timedelta(hours=8)
    assert find_work_day().synced_late is True


@pytest.mark.parametrize("events", list(permutations(EVENTS)))
def test_first_clock_out_ends_the_shift_in_any_arrival_order(worker_client, find_work_day, events):
    for event_type, time in events:
        worker_client.post("/attendance", json=build_event(event_type, time))

    assert compute_duration(find_work_day()) == dt.timedelta(hours=8)


def test_clock_out_without_a_clock_in_is_stored_without_hours(worker_client, find_work_day):
    assert clock_out(worker_client).status_code == 201
    assert find_work_day() is None


def test_clock_out_earlier_than_the_clock_in_leaves_the_shift_open(worker_client, find_work_day):
    clock_out(worker_client, "00:01")
    clock_in(worker_client, "09:00")

    assert find_work_day().clock_out_at is None


def test_clock_out_on_the_next_date_does_not_extend_the_shift(worker_client, find_work_day):
    clock_in(worker_client, "09:00")
    clock_out(worker_client, "18:00", TUESDAY)

    assert find_work_day().clock_out_at is None


def test_clock_out_ends_its_shift_after_a_change_of_time_zone(
    admin_client, worker_client, find_work_day
):
    clock_in(worker_client, "09:00")
    admin_client.patch("/organisation", json={"timezone": "America/Sao_Paulo"})

    clock_out(worker_client, "21:30")

    assert compute_duration(find_work_day()) == dt.timedelta(hours=12.5)


def test_second_phone_closes_the_shift_that_the_first_opened(worker_client, find_work_day):
    clock_in(worker_client, "09:00")
    assert clock_in(worker_client, "11:00").status_code == 409

    clock_out(worker_client, "18:00")

    assert compute_duration(find_work_day()) == dt.timedelta(hours=9)


def test_late_flag_keeps_the_settings_of_the_clock_in(worker_client, find_work_day, factory):
    clock_in(worker_client, "09:15")
    factory.update_row(factory.organisation, late_tolerance_min=30)

    clock_out(worker_client)

    assert find_work_day().late is True


def test_in_zone_flag_keeps_the_zone_of_the_clock_in(worker_client, find_work_day, factory, worker):
    clock_in(worker_client, **OUTSIDE_ZONE)
    factory.update_row(worker, zone_id=None)

    clock_out(worker_client)

    assert find_work_day().in_zone is False


def test_mocked_clock_out_flags_the_day(worker_client, find_work_day):
    clock_in(worker_client)
    clock_out(worker_client, locationMocked=True)

    assert find_work_day().location_mocked is True


def test_wrong_clock_flags_the_day(worker_client, find_work_day):
    headers = {"X-Device-Time": format_local_time("09:30")}

    worker_client.post("/attendance", json=build_event(time="09:30"), headers=headers)

    assert find_work_day().clock_skewed is True


def test_shift_queued_before_a_deactivation_is_stored_after_reactivation(
    admin_client, create_client, worker, clock, find_work_day
):
    admin_client.delete(f"/users/{worker.id}")
    clock.advance_time(weeks=3)
    admin_client.patch(f"/users/{worker.id}", json={"active": True})
    client = create_client(worker)

    clock_in(client, "09:00")
    clock_out(client, "17:00")

    assert compute_duration(find_work_day()) == dt.timedelta(hours=8)


def test_shift_queued_before_a_promotion_is_stored(
    admin_client, worker, worker_client, find_work_day
):
    admin_client.patch(f"/users/{worker.id}", json={"role": "supervisor", "supervisorId": None})

    clock_in(worker_client, "09:00")
    clock_out(worker_client, "17:00")

    assert compute_duration(find_work_day()) == dt.timedelta(hours=8)
