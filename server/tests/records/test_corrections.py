import datetime as dt

import pytest

from tests.support.records import (
    build_correction,
    clock_in,
    clock_out,
    format_local_time,
    list_values,
)

LOCAL_OFFSET = dt.timezone(dt.timedelta(hours=-6))


@pytest.fixture(autouse=True)
def in_the_evening(clock):
    clock.set_time(format_local_time("20:00"))


@pytest.fixture
def correct_times(supervisor_client, worker):
    def post_correction(clock_in_time=None, clock_out_time=None, **overrides):
        correction = build_correction(worker, clock_in_time, clock_out_time, **overrides)
        return supervisor_client.post("/attendance/corrections", json=correction)

    return post_correction


def format_shift(work_day):
    times = (work_day.clock_in_at, work_day.clock_out_at)
    return "-".join(f"{time.astimezone(LOCAL_OFFSET):%H:%M}" for time in times)


def test_correction_supplies_a_forgotten_clock_out(worker_client, correct_times, find_work_day):
    clock_in(worker_client, "09:00")

    correct_times(clock_out_time="17:00")

    assert (format_shift(find_work_day()), find_work_day().corrected) == ("09:00-17:00", True)


def test_correction_creates_a_day_without_events(correct_times, find_work_day):
    correct_times("09:00", "17:00")

    assert (format_shift(find_work_day()), find_work_day().in_zone) == ("09:00-17:00", None)


def test_supplied_clock_in_pairs_with_the_recorded_clock_out(
    worker_client, correct_times, find_work_day
):
    clock_out(worker_client, "18:00")

    correct_times("09:00")

    assert format_shift(find_work_day()) == "09:00-18:00"


def test_correction_repairs_a_clock_in_later_than_the_clock_out(
    worker_client, correct_times, find_work_day
):
    clock_in(worker_client, "19:00")
    clock_out(worker_client, "18:00")

    correct_times("09:00")

    assert format_shift(find_work_day()) == "09:00-18:00"


def test_earlier_clock_in_keeps_the_paired_clock_out(worker_client, correct_times, find_work_day):
    clock_out(worker_client, "08:30")
    clock_in(worker_client, "09:00")
    clock_out(worker_client, "18:00")

    correct_times("08:00")

    assert format_shift(find_work_day()) == "08:00-18:00"


def test_newest_correction_of_each_time_takes_precedence(correct_times, find_work_day):
    correct_times("09:00", "17:00")

    correct_times("08:00")

    assert format_shift(find_work_day()) == "08:00-17:00"


def test_correction_takes_precedence_over_events_that_arrive_later(
    worker_client, correct_times, find_work_day
):
    correct_times("09:00", "17:00")

    assert clock_in(worker_client, "09:30").status_code == 201
    assert clock_out(worker_client, "18:00").status_code == 201

    assert format_shift(find_work_day()) == "09:00-17:00"


def test_corrected_clock_in_updates_the_late_flag(worker_client, correct_times, find_work_day):
    clock_in(worker_client, "11:00")

    correct_times("09:00")

    assert find_work_day().late is False


def test_original_event_stays_visible(worker_client, correct_times):
    clock_in(worker_client, "11:00")

    correct_times("09:00")

    assert list_values(worker_client, "/attendance", "at") == ["2026-03-16T17:00:00Z"]


def test_worker_sees_who_corrected_their_day(worker_client, correct_times):
    correct_times("09:00")

    assert list_values(worker_client, "/attendance/corrections", "authorName") == ["Carlos Peña"]


@pytest.mark.parametrize(
    ("times", "expected_parameter", "expected_problem"),
    [
        ({"clock_out_time": "08:00"}, "clockOutAt", "wrong_order"),
        ({"clock_in_time": "19:00"}, "clockInAt", "wrong_order"),
        ({"clock_out_time": "20:01"}, "clockOutAt", "in_future"),
        ({"clockInAt": "2026-03-16T05:59:00Z"}, "clockInAt", "outside_date"),
    ],
)
def test_invalid_time_is_named(
    worker_client, correct_times, times, expected_parameter, expected_problem
):
    clock_in(worker_client, "09:00")
    clock_out(worker_client, "18:00")

    error = correct_times(**times).json

    assert error["code"] == "invalid_correction"
    assert error["details"] == {"parameter": expected_parameter, "problem": expected_problem}


def test_clock_out_alone_needs_a_day_with_a_clock_in(correct_times):
    assert correct_times(clock_out_time="17:00").json["details"]["problem"] == "clock_in_missing"


def test_correction_needs_a_time(correct_times):
    assert correct_times().json["code"] == "invalid_input"


def test_correction_needs_a_reason(correct_times):
    assert list(correct_times("09:00", reason=" ").json["details"]["fields"]) == ["reason"]


@pytest.mark.parametrize(
    ("author", "subject", "expected_status"),
    [
        ("worker", "worker", 403),
        ("supervisor", "worker", 201),
        ("supervisor", "supervisor", 403),
        ("supervisor", "other_worker", 404),
        ("admin", "supervisor", 201),
        ("admin", "admin", 201),
    ],
)
def test_permission_depends_on_author_and_subject(request, author, subject, expected_status):
    client = request.getfixturevalue(f"{author}_client")
    correction = build_correction(request.getfixturevalue(subject), "09:00")

    assert client.post("/attendance/corrections", json=correction).status_code == expected_status
