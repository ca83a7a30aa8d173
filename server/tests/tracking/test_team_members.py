import pytest

from tests.support.records import TUESDAY, clock_in, clock_out, complete_visit, format_local_time
from tests.support.tracking import (
    build_inside_ping,
    correct_clock_out,
    extract_local_time,
    get_only_team_member,
    open_breach,
    upload_pings,
    upload_pings_one_by_one,
)
from vereda.models.user import Role


@pytest.fixture(autouse=True)
def set_noon(clock):
    clock.set_time(format_local_time("12:00"))


@pytest.fixture
def on_duty_client(worker_client):
    clock_in(worker_client, "09:00")
    return worker_client


def get_pin(client):
    member = get_only_team_member(client)
    return member["dutyState"], extract_local_time(member["at"]), member["lat"]


def list_member_names(client):
    return [member["name"] for member in client.get("/pings/latest").json["items"]]


def test_worker_who_has_not_started_is_listed_without_a_position(worker, supervisor_client):
    assert get_pin(supervisor_client) == ("not_started", None, None)


def test_member_has_position_duty_breach_and_progress(
    factory, worker, zone, worker_client, supervisor_client
):
    stores = [factory.create_store(), factory.create_store()]
    factory.create_schedule(worker, stores)
    clock_in(worker_client, "09:00")
    complete_visit(worker_client, stores[0])
    open_breach(worker_client)

    assert get_only_team_member(supervisor_client) == {
        "userId": str(worker.id),
        "name": "Lucía Ríos",
        "zoneId": str(zone.id),
        "dutyState": "on_duty",
        "clockInAt": "2026-03-16T15:00:00Z",
        "clockOutAt": None,
        "at": "2026-03-16T16:25:00Z",
        "lat": 19.46,
        "lng": -99.14,
        "accuracyM": 10,
        "inZone": False,
        "inconclusive": False,
        "locationMocked": None,
        "trackingMode": None,
        "breachStartAt": "2026-03-16T16:20:00Z",
        "visitedCount": 1,
        "totalCount": 2,
    }


def test_stops_are_counted_before_any_task_has_run(factory, worker, supervisor_client):
    factory.create_schedule(worker, [factory.create_store()])

    assert get_only_team_member(supervisor_client)["totalCount"] == 1


def test_supervisor_sees_only_active_direct_reports(factory, worker, supervisor, supervisor_client):
    factory.create_user(name="Inactive", supervisor_id=supervisor.id, active=False)
    factory.create_user(name="Unassigned")

    assert list_member_names(supervisor_client) == ["Lucía Ríos"]


def test_admin_sees_the_field_workers_of_the_organisation(
    factory, other_factory, worker, admin_client
):
    factory.create_user(name="Andrés Toro")
    other_factory.create_user(name="Foreign", role=Role.WORKER)

    assert list_member_names(admin_client) == ["Andrés Toro", "Lucía Ríos"]


def test_clock_in_supplies_the_first_position(on_duty_client):
    assert get_pin(on_duty_client) == ("on_duty", "09:00", 19.44)


def test_empty_batch_reports_the_tracking_mode(on_duty_client):
    result = upload_pings(on_duty_client, trackingMode="foreground")

    assert result == {"storedCount": 0, "discardedCount": 0}
    assert get_only_team_member(on_duty_client)["trackingMode"] == "foreground"


def test_batch_without_a_tracking_mode_keeps_the_last_one(on_duty_client):
    upload_pings(on_duty_client, trackingMode="foreground")

    upload_pings(on_duty_client, build_inside_ping("10:00"))

    assert get_only_team_member(on_duty_client)["trackingMode"] == "foreground"


def test_mocked_position_is_flagged(on_duty_client):
    upload_pings(on_duty_client, build_inside_ping("10:00", locationMocked=True))

    assert get_only_team_member(on_duty_client)["locationMocked"] is True


def test_ping_from_a_clock_that_runs_ahead_is_seen_at_its_arrival(on_duty_client):
    upload_pings(on_duty_client, build_inside_ping("15:00", lat=19.441))

    assert get_pin(on_duty_client) == ("on_duty", "12:00", 19.441)


def test_pin_moves_again_once_the_clock_is_corrected(on_duty_client):
    upload_pings_one_by_one(
        on_duty_client, build_inside_ping("15:00"), build_inside_ping("11:59", lat=19.442)
    )

    assert get_pin(on_duty_client) == ("on_duty", "11:59", 19.442)


def test_pin_never_moves_backwards_while_the_clock_stays_ahead(on_duty_client):
    upload_pings(on_duty_client, build_inside_ping("15:00", lat=19.441))

    on_duty_client.post(
        "/pings",
        json={"pings": [build_inside_ping("11:00")]},
        headers={"X-Device-Time": format_local_time("15:00")},
    )

    assert get_pin(on_duty_client) == ("on_duty", "12:00", 19.441)


def test_late_clock_out_replaces_a_later_position(on_duty_client):
    upload_pings(on_duty_client, build_inside_ping("11:30"))

    clock_out(on_duty_client, "11:00", lat=19.443)

    assert get_pin(on_duty_client) == ("off_duty", "11:00", 19.443)


def test_clock_out_without_a_position_shows_none_even_after_a_late_ping(on_duty_client):
    clock_out(on_duty_client, "11:00", lat=None, lng=None, accuracyM=None)

    upload_pings(on_duty_client, build_inside_ping("10:55"))

    assert get_pin(on_duty_client) == ("off_duty", None, None)


def test_corrected_clock_out_shows_no_position(worker, on_duty_client, supervisor_client):
    correct_clock_out(supervisor_client, worker, "11:00")

    assert get_pin(supervisor_client) == ("off_duty", None, None)


def test_auto_closed_shift_shows_no_position(clock, on_duty_client):
    clock.set_time(format_local_time("23:59"))

    assert get_pin(on_duty_client) == ("off_duty", None, None)


def test_position_is_not_shown_the_next_day(clock, on_duty_client):
    clock.advance_time(days=1)

    assert get_pin(on_duty_client) == ("not_started", None, None)


def test_clock_out_of_the_previous_day_leaves_the_pin(clock, on_duty_client):
    clock.advance_time(days=1)
    clock_in(on_duty_client, "08:30", TUESDAY)

    clock_out(on_duty_client, "18:00", lat=19.443)

    assert get_pin(on_duty_client) == ("on_duty", "08:30", 19.44)
