from uuid import uuid4

import pytest

from tests.support.records import (
    cancel_visit,
    check_in,
    check_out,
    clock_in,
    clock_out,
    format_local_time,
    save_capture,
    save_response,
)
from tests.support.tracking import (
    build_inside_ping,
    build_outside_ping,
    correct_clock_out,
    get_only_team_member,
    open_breach,
    upload_pings,
)


@pytest.fixture
def events(clock, clients):
    clock.set_time(format_local_time("12:00"))
    return clients.event_publisher.events


@pytest.fixture
def store(factory, worker):
    store = factory.create_store()
    factory.create_schedule(worker, [store])
    return store


def list_event_types(events):
    return [event.event_type for event in events]


def test_events_alone_keep_the_row_equal_to_a_refetch(events, worker_client, store):
    visit_id = str(uuid4())
    actions = [
        lambda: clock_in(worker_client, "09:00"),
        lambda: upload_pings(worker_client, build_inside_ping("09:05"), trackingMode="background"),
        lambda: check_in(worker_client, store, id=visit_id),
        lambda: check_out(worker_client, visit_id),
        lambda: upload_pings(worker_client, trackingMode="foreground"),
        lambda: open_breach(worker_client),
        lambda: upload_pings(worker_client, build_inside_ping("10:22")),
        lambda: upload_pings(worker_client, build_outside_ping("10:30")),
        lambda: clock_out(worker_client, "11:00"),
    ]
    row = get_only_team_member(worker_client)

    for run_action in actions:
        events.clear()
        run_action()
        for event in events:
            row |= event.data["member"]
        assert row == get_only_team_member(worker_client)


def test_first_event_of_the_day_counts_the_stops(events, worker_client, store):
    clock_in(worker_client, "09:00")

    assert events[0].data["member"]["totalCount"] == 1


def test_breach_event_is_sent_on_opening_and_closing_only(events, worker_client):
    clock_in(worker_client, "09:00")

    open_breach(worker_client)
    upload_pings(worker_client, build_outside_ping("10:30"))
    upload_pings(worker_client, build_inside_ping("10:35"))

    assert list_event_types(events) == ["attendance", "ping", "breach", "ping", "ping", "breach"]


def test_replayed_and_older_pings_send_no_event(events, worker_client):
    clock_in(worker_client, "09:00")

    for time in ("10:00", "10:00", "09:55"):
        upload_pings(worker_client, build_inside_ping(time))

    assert list_event_types(events) == ["attendance", "ping"]


def test_tracking_mode_event_omits_the_position_of_an_earlier_day(events, clock, worker_client):
    clock_in(worker_client, "09:00")
    clock.advance_time(days=1)

    upload_pings(worker_client, trackingMode="stopped")

    member = events[-1].data["member"]
    assert (member["trackingMode"], member["lat"]) == ("stopped", None)


def test_correction_is_announced_for_the_corrected_worker(
    events, worker, worker_client, supervisor_client
):
    clock_in(worker_client, "09:00")

    correct_clock_out(supervisor_client, worker, "11:00")

    data = events[-1].data
    assert (data["userId"], data["member"]["dutyState"]) == (str(worker.id), "off_duty")


def test_check_in_and_cancellation_are_announced_once_each(events, worker_client, store):
    visit_id = str(uuid4())

    for _ in range(2):
        check_in(worker_client, store, id=visit_id)
        cancel_visit(worker_client, visit_id)

    assert list_event_types(events) == ["visit", "visit"]


def test_rejected_write_sends_no_event(events, worker_client, store):
    response = check_in(worker_client, store, checkInLat=19.46)

    assert (response.status_code, events) == (422, [])


def test_saved_and_deleted_capture_name_their_visit(events, factory, worker, worker_client, store):
    visit_id = check_in(worker_client, store).json["id"]

    capture = save_capture(worker_client, visit_id, factory.create_form(), {"facings": 3}).json
    worker_client.delete(f"/captures/{capture['id']}")

    expected = {
        "type": "capture",
        "userId": str(worker.id),
        "date": "2026-03-16",
        "visitId": visit_id,
    }
    assert [event.data for event in events[1:]] == [expected, expected]


def test_survey_response_is_announced_as_a_capture(events, factory, worker_client, store):
    visit_id = check_in(worker_client, store).json["id"]

    save_response(worker_client, visit_id, factory.create_survey(), {"facings": 3})

    assert list_event_types(events) == ["visit", "capture"]
