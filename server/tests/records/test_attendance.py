import datetime as dt

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.contracts import load_contract, parametrize_vectors
from tests.support.factories import OUTSIDE_ZONE
from tests.support.records import (
    MONDAY,
    TUESDAY,
    build_event,
    clock_in,
    clock_out,
    format_local_time,
    list_values,
)

NO_POSITION = {"lat": None, "lng": None, "accuracyM": None}


def test_clock_in_is_stored_with_its_flags(worker_client, worker):
    event = build_event(time="08:58")

    assert worker_client.post("/attendance", json=event).json == {
        "id": event["id"],
        "userId": str(worker.id),
        "type": "clock_in",
        "date": "2026-03-16",
        "at": "2026-03-16T14:58:00Z",
        "serverAt": "2026-03-16T15:00:00Z",
        "lat": 19.44,
        "lng": -99.14,
        "accuracyM": 10,
        "inZone": True,
        "late": False,
        "clockSkewed": False,
        "syncedLate": False,
        "locationMocked": None,
        "selfieUrl": None,
    }


def test_server_computes_in_zone_itself(worker_client):
    assert clock_in(worker_client, inZone=True, **OUTSIDE_ZONE).json["inZone"] is False


def test_user_without_a_zone_is_always_in_zone(other_worker_client):
    assert clock_in(other_worker_client, **OUTSIDE_ZONE).json["inZone"] is True


@parametrize_vectors(load_contract("late-flag.json")["late"])
def test_late_flag_matches_the_contract(worker_client, factory, vector):
    factory.update_row(
        factory.organisation,
        timezone=vector["timezone"],
        workday_start=dt.time.fromisoformat(vector["workdayStart"]),
        late_tolerance_min=vector["lateToleranceMin"],
    )

    assert clock_in(worker_client, at=vector["at"]).json["late"] is vector["expected"]


def test_clock_out_is_never_late(worker_client):
    assert clock_out(worker_client).json["late"] is False


@pytest.mark.parametrize(("accuracy_m", "expected_status"), [(100, 201), (100.1, 422), (None, 422)])
def test_clock_in_needs_an_accuracy_of_100_m(worker_client, accuracy_m, expected_status):
    assert clock_in(worker_client, accuracyM=accuracy_m).status_code == expected_status


def test_clock_in_needs_a_position(worker_client):
    assert clock_in(worker_client, lat=None, lng=None).status_code == 422


@pytest.mark.parametrize("position", [NO_POSITION, {"accuracyM": 250}], ids=["none", "inaccurate"])
def test_clock_out_without_a_usable_position_is_flagged(worker_client, find_work_day, position):
    clock_in(worker_client)

    response = clock_out(worker_client, **position)

    assert (response.status_code, response.json["inZone"]) == (201, None)
    assert find_work_day().position_missing is True


def test_second_clock_in_is_refused_even_after_clock_out(worker_client):
    clock_in(worker_client)
    clock_out(worker_client, "13:00")

    response = clock_in(worker_client, "14:00")

    assert (response.status_code, response.json["code"]) == (409, "already_clocked_in")


def test_concurrent_clock_ins_of_two_phones_store_one(worker_client):
    statuses = run_concurrently(*[lambda: clock_in(worker_client).status_code] * 2)

    assert sorted(statuses) == [201, 409]


def test_open_previous_day_does_not_block_clock_in(worker_client):
    clock_in(worker_client)

    assert clock_in(worker_client, "08:55", TUESDAY).status_code == 201


@pytest.mark.parametrize(
    ("event_time", "device_time", "expected_clock_skewed", "expected_synced_late"),
    [
        pytest.param("09:30", "09:30", True, False, id="clock ahead"),
        pytest.param("08:30", "08:30", True, False, id="clock behind"),
        pytest.param("09:10", "09:10", False, False, id="skew at the limit"),
        pytest.param("08:30", "09:00", False, True, id="offline"),
        pytest.param("08:50", "09:00", False, False, id="delay at the limit"),
        pytest.param("09:00", "09:30", True, True, id="offline with the clock ahead"),
        pytest.param("09:30", "09:00", True, False, id="clock corrected before the upload"),
    ],
)
def test_upload_at_nine_separates_wrong_clock_from_late_sync(
    worker_client, event_time, device_time, expected_clock_skewed, expected_synced_late
):
    headers = {"X-Device-Time": format_local_time(device_time)}

    event = worker_client.post(
        "/attendance", json=build_event(time=event_time), headers=headers
    ).json

    assert event["clockSkewed"] is expected_clock_skewed
    assert event["syncedLate"] is expected_synced_late


def test_wrong_clock_keeps_both_times(worker_client):
    headers = {"X-Device-Time": format_local_time("09:30")}

    event = worker_client.post("/attendance", json=build_event(time="09:30"), headers=headers).json

    assert (event["at"], event["serverAt"]) == ("2026-03-16T15:30:00Z", "2026-03-16T15:00:00Z")


@pytest.mark.parametrize("headers", [{}, {"X-Device-Time": "noon"}], ids=["absent", "malformed"])
def test_unknown_device_time_flags_only_the_late_sync(worker_client, headers):
    event = worker_client.post("/attendance", json=build_event(time="08:00"), headers=headers).json

    assert (event["clockSkewed"], event["syncedLate"]) == (False, True)


def test_date_filters_use_the_local_date(worker_client):
    clock_in(worker_client, date="2026-03-15")
    clock_out(worker_client, "23:30")
    clock_in(worker_client, date=TUESDAY)

    times = list_values(worker_client, "/attendance", "at", startDate=MONDAY, endDate=MONDAY)

    assert times == ["2026-03-17T05:30:00Z"]


def test_reversed_date_filters_are_rejected(worker_client):
    assert worker_client.get(f"/attendance?startDate={TUESDAY}&endDate={MONDAY}").status_code == 422
