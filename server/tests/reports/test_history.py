"""An admin's edit never changes the report of a date that has ended."""

import pytest

from tests.support.records import clock_in, complete_visit
from tests.support.reports import get_report, pick_rows

PAST_RANGE = {"startDate": "2026-03-09", "endDate": "2026-03-17"}
DISTANT_POLYGON = [{"lat": 1, "lng": 1}, {"lat": 1, "lng": 2}, {"lat": 2, "lng": 2}]


@pytest.fixture(autouse=True)
def record_history(clock, schedule, stores, worker_client):
    """Monday is worked and Tuesday missed. Nothing has stored Tuesday's stops by Wednesday."""
    clock_in(worker_client, "09:59")
    complete_visit(worker_client, stores[0])
    clock.set_time("2026-03-18T12:00:00-06:00")


def assert_history_is_unchanged(client):
    days = get_report(client, "attendance", **PAST_RANGE)["items"]
    assert pick_rows(days, "date", "workedHours", "late", "inZone", "absent") == [
        ("2026-03-16", 14, True, True, False),
        ("2026-03-17", 0, False, None, True),
    ]
    chains = get_report(client, "visits/by-chain", **PAST_RANGE)["items"]
    assert pick_rows(chains, "chain", "visitedCount", "totalCount") == [("", 1, 6)]


@pytest.mark.parametrize(
    ("method", "path", "payload"),
    [
        ("PATCH", "/organisation", {"workdayStart": "11:00"}),
        ("PATCH", "/organisation", {"lateToleranceMin": 90}),
        ("PATCH", "/organisation", {"timezone": "Asia/Tokyo"}),
        ("PATCH", "/schedules/{schedule.id}", {"weekdays": [7]}),
        ("PATCH", "/schedules/{schedule.id}", {"validTo": "2026-02-01"}),
        ("DELETE", "/schedules/{schedule.id}", None),
        ("PATCH", "/stores/{store.id}", {"chain": "Farmasol"}),
        ("DELETE", "/stores/{store.id}", None),
        ("DELETE", "/users/{worker.id}", None),
        ("PATCH", "/zones/{worker.zone_id}", {"polygon": DISTANT_POLYGON}),
    ],
)
def test_edit_leaves_history_unchanged(
    admin_client, schedule, stores, worker, method, path, payload
):
    url = path.format(schedule=schedule, store=stores[0], worker=worker)

    assert admin_client.open(url, method=method, json=payload).status_code in (200, 204)

    assert_history_is_unchanged(admin_client)


def test_backdated_schedule_leaves_history_unchanged(admin_client, worker, store):
    payload = {
        "userId": str(worker.id),
        "storeIds": [str(store.id)],
        "weekdays": [1, 2],
        "validFrom": "2026-01-01",
    }

    assert admin_client.post("/schedules", json=payload).status_code == 201

    assert_history_is_unchanged(admin_client)
