import pytest


@pytest.fixture
def stores(factory):
    return [factory.create_store(name) for name in "CAB"]


@pytest.fixture
def payload(worker, stores):
    return {
        "userId": str(worker.id),
        "weekdays": [1, 3],
        "storeIds": [str(store.id) for store in stores],
        "validFrom": "2026-03-16",
    }


@pytest.fixture
def schedule(factory, worker, stores):
    return factory.create_schedule(worker, stores)


@pytest.fixture
def colleague_schedule(factory, stores):
    return factory.create_schedule(factory.create_user(name="Ana Soto"), stores)


def get_user_names(response):
    return [item["userName"] for item in response.json["items"]]


def test_schedule_keeps_the_order_of_its_stores(admin_client, payload):
    response = admin_client.post("/schedules", json=payload)

    assert (response.status_code, response.json["storeIds"]) == (201, payload["storeIds"])


def test_weekdays_are_sorted_and_distinct(admin_client, payload):
    response = admin_client.post("/schedules", json=payload | {"weekdays": [7, 1, 7]})

    assert response.json["weekdays"] == [1, 7]


@pytest.mark.parametrize(
    "overrides", [{"weekdays": []}, {"weekdays": [0]}, {"storeIds": []}, {"validTo": "2026-03-15"}]
)
def test_invalid_schedule_is_rejected(admin_client, payload, overrides):
    assert admin_client.post("/schedules", json=payload | overrides).status_code == 422


def test_repeated_store_is_rejected(admin_client, payload):
    payload["storeIds"] *= 2

    assert admin_client.post("/schedules", json=payload).status_code == 422


def test_store_of_another_organisation_is_not_found(admin_client, payload, other_factory):
    payload["storeIds"].append(other_factory.create_store().id)

    assert admin_client.post("/schedules", json=payload).status_code == 404


def test_patched_end_is_checked_against_the_stored_start(admin_client, schedule):
    response = admin_client.patch(f"/schedules/{schedule.id}", json={"validTo": "2025-12-31"})

    assert "validTo 2025-12-31 is before validFrom 2026-01-01" in response.json["message"]


def test_reassigned_schedule_returns_the_new_name(admin_client, schedule, supervisor):
    response = admin_client.patch(f"/schedules/{schedule.id}", json={"userId": supervisor.id})

    assert response.json["userName"] == "Carlos Peña"


def test_delete_removes_the_schedule(admin_client, schedule):
    assert admin_client.delete(f"/schedules/{schedule.id}").status_code == 204
    assert admin_client.get(f"/schedules/{schedule.id}").status_code == 404


def test_pages_are_ordered_by_user_name(admin_client, schedule, colleague_schedule):
    first_page = admin_client.get("/schedules?limit=1")
    last_page = admin_client.get(f"/schedules?cursor={first_page.json['nextCursor']}")

    assert get_user_names(first_page) + get_user_names(last_page) == ["Ana Soto", "Lucía Ríos"]


def test_search_matches_the_user_name(admin_client, schedule, colleague_schedule):
    assert get_user_names(admin_client.get("/schedules?search=lucia")) == ["Lucía Ríos"]


def test_list_filters_by_user(admin_client, worker, schedule, colleague_schedule):
    assert get_user_names(admin_client.get(f"/schedules?userId={worker.id}")) == ["Lucía Ríos"]


def test_supervisor_lists_only_the_team(supervisor_client, schedule, colleague_schedule):
    assert get_user_names(supervisor_client.get("/schedules")) == ["Lucía Ríos"]
