from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.records import clock_in, clock_out, format_local_time
from tests.support.tracking import (
    build_inside_ping,
    build_outside_ping,
    correct_clock_out,
    deliver_push_messages,
    extract_local_time,
    get_only_team_member,
    list_breach_periods,
    open_breach,
    register_device,
    upload_pings,
    upload_pings_one_by_one,
)


@pytest.fixture(autouse=True)
def start_shift(clock, worker_client, supervisor_client):
    clock.set_time(format_local_time("12:00"))
    register_device(supervisor_client)
    clock_in(worker_client, "09:00")


def list_breach_ids(client):
    return [breach["id"] for breach in client.get("/breaches").json["items"]]


def test_alternating_pings_open_no_breach(worker_client):
    upload_pings_one_by_one(
        worker_client,
        build_inside_ping("10:00"),
        build_outside_ping("10:05"),
        build_inside_ping("10:10"),
        build_outside_ping("10:15"),
        build_inside_ping("10:20"),
    )

    assert list_breach_periods(worker_client) == []


def test_one_outside_ping_uploaded_twice_opens_no_breach(worker_client):
    upload_pings_one_by_one(worker_client, *[build_outside_ping("10:00")] * 2)

    assert list_breach_periods(worker_client) == []


def test_breach_starts_at_the_first_accurate_outside_ping(worker_client):
    upload_pings_one_by_one(
        worker_client,
        build_inside_ping("10:00"),
        build_outside_ping("10:05", accuracyM=1500),
        build_outside_ping("10:10", accuracyM=1500),
    )
    assert list_breach_periods(worker_client) == []

    open_breach(worker_client)

    assert list_breach_periods(worker_client) == [("10:20", None)]


@pytest.mark.parametrize("time", ["10:22", "10:30"], ids=["between", "after"])
def test_inconclusive_inside_ping_neither_resets_nor_closes_a_breach(worker_client, time):
    open_breach(worker_client)

    upload_pings(worker_client, build_inside_ping(time, accuracyM=1500))

    assert list_breach_periods(worker_client) == [("10:20", None)]


def test_late_earlier_ping_changes_neither_breach_nor_pin_nor_push(clients, worker_client):
    upload_pings_one_by_one(
        worker_client,
        build_outside_ping("10:20"),
        build_outside_ping("10:25"),
        build_inside_ping("10:05"),
    )

    assert list_breach_periods(worker_client) == [("10:20", None)]
    assert extract_local_time(get_only_team_member(worker_client)["at"]) == "10:25"
    assert len(deliver_push_messages(clients)) == 1


def test_first_inside_ping_closes_the_breach(worker_client):
    open_breach(worker_client)

    upload_pings_one_by_one(worker_client, build_inside_ping("10:40"), build_inside_ping("10:34"))

    assert list_breach_periods(worker_client) == [("10:20", "10:34")]


def test_breach_keeps_its_id_when_both_ends_move(worker_client):
    open_breach(worker_client)
    original_ids = list_breach_ids(worker_client)

    upload_pings(worker_client, build_outside_ping("10:15"), build_inside_ping("10:30"))

    assert list_breach_periods(worker_client) == [("10:15", "10:30")]
    assert list_breach_ids(worker_client) == original_ids


def test_late_inside_ping_between_two_outside_pings_removes_the_breach(worker_client):
    open_breach(worker_client)

    upload_pings(worker_client, build_inside_ping("10:22"))

    assert list_breach_periods(worker_client) == []


def test_splitting_an_open_breach_sends_no_second_push(clients, worker_client):
    upload_pings(worker_client, *map(build_outside_ping, ["10:00", "10:05", "10:20", "10:25"]))

    upload_pings(worker_client, build_inside_ping("10:10"))

    assert list_breach_periods(worker_client) == [("10:20", None), ("10:00", "10:10")]
    assert len(deliver_push_messages(clients)) == 1


def test_batch_that_ends_one_breach_and_opens_another_pushes_each(clients, worker_client):
    open_breach(worker_client)

    upload_pings(
        worker_client, build_inside_ping("10:30"), *map(build_outside_ping, ["11:00", "11:05"])
    )

    pushed_ids = [message.data["breachId"] for message in deliver_push_messages(clients)]
    assert list_breach_periods(worker_client) == [("11:00", None), ("10:20", "10:30")]
    assert sorted(pushed_ids) == sorted(list_breach_ids(worker_client))


def test_breach_that_is_over_on_arrival_sends_no_push(clients, worker_client):
    upload_pings(worker_client, build_inside_ping("10:30"))

    open_breach(worker_client)

    assert list_breach_periods(worker_client) == [("10:20", "10:30")]
    assert deliver_push_messages(clients) == []


def test_breach_uploaded_the_next_day_sends_no_push(clock, clients, worker_client):
    clock.advance_time(days=1)

    open_breach(worker_client)

    assert list_breach_periods(worker_client) == [("10:20", "23:59")]
    assert deliver_push_messages(clients) == []


def test_concurrent_uploads_open_one_breach_with_one_push(clients, worker, create_client):
    uploads = [
        partial(upload_pings, create_client(worker), build_outside_ping(time))
        for time in ["10:00", "10:01", "10:02", "10:03"] * 2
    ]

    run_concurrently(*uploads)

    assert list_breach_periods(create_client(worker)) == [("10:00", None)]
    assert len(deliver_push_messages(clients)) == 1


def test_clock_out_closes_the_breach(worker_client):
    open_breach(worker_client)

    clock_out(worker_client, "11:00")

    assert list_breach_periods(worker_client) == [("10:20", "11:00")]


def test_late_clock_out_shortens_a_closed_breach(worker_client):
    open_breach(worker_client)
    upload_pings(worker_client, build_inside_ping("11:30"))

    clock_out(worker_client, "11:00")

    assert list_breach_periods(worker_client) == [("10:20", "11:00")]


def test_late_clock_out_removes_a_breach_that_began_after_it(worker_client):
    open_breach(worker_client)

    clock_out(worker_client, "10:00")

    assert list_breach_periods(worker_client) == []


def test_corrected_clock_out_closes_the_breach(worker, worker_client, supervisor_client):
    open_breach(worker_client)

    correct_clock_out(supervisor_client, worker, "11:00")

    assert list_breach_periods(worker_client) == [("10:20", "11:00")]


def test_ping_from_a_clock_that_ran_ahead_does_not_end_a_later_breach(worker_client):
    upload_pings(worker_client, build_inside_ping("15:00"))

    open_breach(worker_client)

    assert list_breach_periods(worker_client) == [("10:20", None)]


def test_user_without_a_zone_has_no_breach(factory, worker, worker_client):
    factory.update_row(worker, zone_id=None)

    open_breach(worker_client)

    assert list_breach_periods(worker_client) == []


def test_first_ping_after_the_zone_is_deactivated_closes_the_breach(factory, zone, worker_client):
    open_breach(worker_client)
    factory.update_row(zone, active=False)

    upload_pings(worker_client, build_outside_ping("10:30"))

    assert list_breach_periods(worker_client) == [("10:20", "10:30")]
