"""A POST with a client-generated id may be repeated after a lost reply."""

from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import INSIDE_ZONE, ZONE_POLYGON, build_field
from tests.support.records import MONDAY

ROW_ID = "6f1b0c1e-3a52-4d0b-9d53-0e6c8f1a7b24"
ZONE = {"id": ROW_ID, "name": "Norte", "polygon": ZONE_POLYGON}
USER = {"id": ROW_ID, "name": "Ana Soto", "email": "ana@example.com"}
PAYLOAD_BY_PATH = {
    "/zones": ZONE,
    "/users": USER,
    "/stores": {"id": ROW_ID, "name": "Mercadia Roma", **INSIDE_ZONE},
    "/products": {"id": ROW_ID, "name": "Cola 600 ml", "sku": "007"},
    "/forms": {"id": ROW_ID, "name": "Shelf audit", "fields": [build_field()]},
    "/surveys": {
        "id": ROW_ID,
        "title": "Promotion",
        "questions": [build_field()],
        "activeFrom": MONDAY,
        "activeTo": MONDAY,
    },
}


@pytest.mark.parametrize("path", PAYLOAD_BY_PATH)
def test_repeat_returns_the_stored_row(admin_client, path):
    first, second = (admin_client.post(path, json=PAYLOAD_BY_PATH[path]) for _ in range(2))

    assert (first.status_code, first.json["id"]) == (201, ROW_ID)
    assert (second.status_code, second.json) == (200, first.json)


def test_repeat_creates_no_second_schedule(admin_client, worker, store):
    payload = {"userId": worker.id, "weekdays": [1], "storeIds": [store.id], "validFrom": MONDAY}

    for _ in range(2):
        admin_client.post("/schedules", json=payload | {"id": ROW_ID})

    assert [item["id"] for item in admin_client.get("/schedules").json["items"]] == [ROW_ID]


def test_repeat_with_other_content_updates_the_row(admin_client):
    admin_client.post("/zones", json=ZONE)

    admin_client.post("/zones", json=ZONE | {"name": "Sur"})

    assert [item["name"] for item in admin_client.get("/zones").json["items"]] == ["Sur"]


def test_repeat_sends_no_second_invitation(admin_client, accounts):
    for _ in range(2):
        admin_client.post("/users", json=USER)

    assert len(accounts.deliver_mail()) == 1


def test_concurrent_repeats_create_one_row(create_client, admin):
    responses = run_concurrently(
        *[partial(create_client(admin).post, "/zones", json=ZONE) for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
