from unittest.mock import ANY

import pytest

from tests.support.records import clock_in, format_local_time
from tests.support.tracking import (
    build_inside_ping,
    build_outside_ping,
    extract_local_time,
    open_breach,
    upload_pings,
)
from vereda.models.user import Role


@pytest.fixture(autouse=True)
def create_closed_and_open_breach(clock, worker_client):
    clock.set_time(format_local_time("12:00"))
    clock_in(worker_client, "09:00")
    open_breach(worker_client)
    upload_pings(
        worker_client, build_inside_ping("10:34"), *map(build_outside_ping, ["11:00", "11:05"])
    )


def test_closed_breach_has_person_zone_and_duration(worker, zone, supervisor_client):
    assert supervisor_client.get("/breaches?state=closed").json["items"] == [
        {
            "id": ANY,
            "userId": str(worker.id),
            "userName": "Lucía Ríos",
            "zoneId": str(zone.id),
            "zoneName": "Centro",
            "date": "2026-03-16",
            "state": "closed",
            "startAt": "2026-03-16T16:20:00Z",
            "endAt": "2026-03-16T16:34:00Z",
            "durationSeconds": 840,
            "autoClosed": False,
        }
    ]


def test_open_breach_lasts_until_now(supervisor_client):
    (breach,) = supervisor_client.get("/breaches?state=open").json["items"]

    assert (breach["state"], breach["endAt"], breach["durationSeconds"]) == ("open", None, 3600)


def test_day_end_closes_the_breach_without_a_task(clock, supervisor_client):
    clock.set_time(format_local_time("23:59"))

    breach = supervisor_client.get("/breaches?state=closed").json["items"][0]

    assert (extract_local_time(breach["endAt"]), breach["autoClosed"]) == ("23:59", True)


@pytest.mark.parametrize(("time", "expected_count"), [("23:58", 1), ("23:59", 0)])
def test_count_includes_only_open_breaches(clock, supervisor_client, time, expected_count):
    clock.set_time(format_local_time(time))

    assert supervisor_client.get("/breaches/count").json == {"openCount": expected_count}


def test_pages_run_from_newest_to_oldest(supervisor_client):
    first_page = supervisor_client.get("/breaches?limit=1").json
    second_page = supervisor_client.get(f"/breaches?cursor={first_page['nextCursor']}").json

    breaches = first_page["items"] + second_page["items"]
    assert [extract_local_time(breach["startAt"]) for breach in breaches] == ["11:00", "10:20"]


def test_date_filter_excludes_other_days(supervisor_client):
    assert supervisor_client.get("/breaches?startDate=2026-03-17").json["items"] == []


def test_another_supervisor_sees_no_breach(factory, create_client):
    client = create_client(factory.create_user(role=Role.SUPERVISOR))

    assert client.get("/breaches").json["items"] == []
    assert client.get("/breaches/count").json == {"openCount": 0}
