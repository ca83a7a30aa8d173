import pytest

from tests.support.records import TUESDAY, clock_in, clock_out, format_local_time
from tests.support.statements import record_statements
from tests.support.tracking import (
    build_inside_ping,
    build_outside_ping,
    correct_clock_out,
    list_ping_times,
    upload_pings,
)
from vereda.models.user import Role


@pytest.fixture(autouse=True)
def start_shift(clock, worker_client):
    clock.set_time(format_local_time("12:00"))
    clock_in(worker_client, "09:00")


def test_ping_is_listed_with_the_flags_that_the_server_computed(worker, worker_client):
    upload_pings(worker_client, build_outside_ping("10:00", locationMocked=True, inZone=True))

    assert worker_client.get("/pings").json["items"] == [
        {
            "userId": str(worker.id),
            "at": "2026-03-16T16:00:00Z",
            "lat": 19.46,
            "lng": -99.14,
            "accuracyM": 10,
            "inZone": False,
            "inconclusive": False,
            "locationMocked": True,
        }
    ]


def test_ping_on_the_edge_is_in_zone(worker_client):
    upload_pings(worker_client, build_inside_ping("10:00", lat=19.45))

    assert worker_client.get("/pings").json["items"][0]["inZone"] is True


@pytest.mark.parametrize(
    ("position", "accuracy_m", "expected"),
    [
        pytest.param({"lat": 19.4501}, 100, False, id="accurate, crossing the edge"),
        pytest.param({"lat": 19.4501}, 101, True, id="inaccurate, crossing the edge"),
        pytest.param({"lat": 19.46}, 1100, False, id="inaccurate, wholly outside"),
        pytest.param({"lng": -99.12}, 1060, True, id="1,049 m east of the edge"),
        pytest.param({}, 500, False, id="inaccurate, wholly inside"),
        pytest.param({}, 1500, True, id="inside, crossing the edge"),
    ],
)
def test_ping_is_inconclusive_when_inaccurate_across_the_edge(
    worker_client, position, accuracy_m, expected
):
    upload_pings(worker_client, build_inside_ping("10:00", accuracyM=accuracy_m, **position))

    assert worker_client.get("/pings").json["items"][0]["inconclusive"] is expected


def test_pings_outside_duty_hours_are_discarded(worker_client):
    clock_out(worker_client, "11:00")

    result = upload_pings(
        worker_client, *map(build_inside_ping, ["08:59", "09:00", "11:00", "11:01"])
    )

    assert result == {"storedCount": 2, "discardedCount": 2}
    assert list_ping_times(worker_client) == ["09:00", "11:00"]


def test_ping_on_a_day_without_a_clock_in_is_discarded(worker_client):
    result = upload_pings(worker_client, build_inside_ping("10:00", at="2026-03-15T10:00:00-06:00"))

    assert result == {"storedCount": 0, "discardedCount": 1}


def test_batch_that_spans_two_days_is_filed_by_local_date(clock, worker_client):
    clock.set_time("2026-03-17T10:00:00-06:00")
    clock_in(worker_client, "09:00", TUESDAY)
    next_day_ping = build_inside_ping("09:05", at="2026-03-17T09:05:00-06:00")

    result = upload_pings(worker_client, build_inside_ping("18:30"), next_day_ping)

    first_day = worker_client.get("/pings?startDate=2026-03-16&endDate=2026-03-16").json
    assert result["storedCount"] == 2
    assert [ping["at"] for ping in first_day["items"]] == ["2026-03-17T00:30:00Z"]


def test_replayed_batch_gets_the_same_counts_and_adds_no_ping(worker_client):
    pings = [build_inside_ping(time) for time in ["08:00", "10:00", "10:00"]]

    results = [upload_pings(worker_client, *pings) for _ in range(2)]

    assert results == [{"storedCount": 2, "discardedCount": 1}] * 2
    assert list_ping_times(worker_client) == ["10:00"]


def test_batch_above_500_pings_is_rejected(worker_client):
    response = worker_client.post("/pings", json={"pings": [build_inside_ping("10:00")] * 501})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["pings"])


@pytest.mark.parametrize("ping_count", [1, 50])
def test_in_zone_batch_takes_five_statements(engine, worker_client, ping_count):
    pings = [build_inside_ping(f"10:{minute:02}") for minute in range(ping_count)]

    with record_statements(engine) as statements:
        upload_pings(worker_client, *pings)

    assert len(statements) == 5


def test_late_clock_out_hides_the_pings_after_it(worker_client):
    upload_pings(worker_client, build_inside_ping("10:00"), build_inside_ping("11:30"))

    clock_out(worker_client, "11:00")

    assert list_ping_times(worker_client) == ["10:00"]


def test_undoing_a_mistaken_correction_restores_the_pings(worker, worker_client, supervisor_client):
    upload_pings(worker_client, build_inside_ping("11:30"))
    correct_clock_out(supervisor_client, worker, "10:00")

    correct_clock_out(supervisor_client, worker, "12:00")

    assert list_ping_times(worker_client) == ["11:30"]


def test_another_supervisor_reads_no_pings(factory, create_client, worker_client):
    upload_pings(worker_client, build_inside_ping("10:00"))

    assert list_ping_times(create_client(factory.create_user(role=Role.SUPERVISOR))) == []
