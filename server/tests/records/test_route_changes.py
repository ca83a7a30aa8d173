"""How an admin's edits affect past, present and future stops."""

from functools import partial

import pytest
from sqlalchemy import select

from tests.support.concurrency import run_until_blocked
from tests.support.records import MONDAY, TUESDAY, check_in, complete_visit, list_values, skip_store
from tests.support.reports import get_report
from vereda.idempotency import LOCK_USER
from vereda.models.route import RouteStop


def list_store_names(client, **query):
    return list_values(client, "/route", "storeName", **query)


def set_schedule_stores(admin_client, schedule, stores):
    store_ids = [str(store.id) for store in stores]
    admin_client.patch(f"/schedules/{schedule.id}", json={"storeIds": store_ids})


def create_backdated_schedule(admin_client, user, store):
    schedule = {"weekdays": [1, 2], "storeIds": [str(store.id)], "validFrom": "2026-01-01"}
    admin_client.post("/schedules", json=schedule | {"userId": str(user.id)})


@pytest.fixture
def on_tuesday(clock):
    clock.advance_time(days=1)


@pytest.mark.usefixtures("on_tuesday")
def test_backdated_schedule_starts_today(admin_client, worker, store):
    create_backdated_schedule(admin_client, worker, store)

    assert list_values(admin_client, "/route", "date", date=MONDAY, endDate=TUESDAY) == [TUESDAY]


@pytest.mark.usefixtures("on_tuesday")
@pytest.mark.parametrize("resource", ["schedules", "stores", "users"])
def test_deletion_keeps_an_earlier_day_that_nobody_has_read(
    admin_client, schedule, stores, worker, resource
):
    row = {"schedules": schedule, "stores": stores[0], "users": worker}[resource]

    assert admin_client.delete(f"/{resource}/{row.id}").status_code == 204
    assert list_store_names(admin_client, date=MONDAY) == ["A", "B", "C"]


def test_reordering_applies_to_today(admin_client, schedule, stores):
    set_schedule_stores(admin_client, schedule, reversed(stores))

    assert list_store_names(admin_client) == ["C", "B", "A"]


def test_started_stop_that_left_the_schedule_comes_first(
    admin_client, worker_client, schedule, stores
):
    check_in(worker_client, stores[2])

    set_schedule_stores(admin_client, schedule, [stores[1]])

    assert list_store_names(worker_client) == ["C", "B"]
    assert list_values(worker_client, "/route", "seq") == [1, 2]


def test_deleting_a_schedule_removes_only_pending_stops(
    admin_client, worker_client, schedule, stores
):
    complete_visit(worker_client, stores[0])
    skip_store(worker_client, stores[2])

    admin_client.delete(f"/schedules/{schedule.id}")

    assert list_values(worker_client, "/route", "status") == ["visited", "skipped"]


def test_reassigned_schedule_moves_to_the_new_user(admin_client, schedule, other_worker):
    admin_client.patch(f"/schedules/{schedule.id}", json={"userId": str(other_worker.id)})

    assert list_values(admin_client, "/route", "userId") == [str(other_worker.id)] * 3


def test_edit_leaves_the_stops_of_other_users(admin_client, factory, schedule, other_worker, store):
    factory.create_schedule(other_worker, [store])

    admin_client.delete(f"/schedules/{schedule.id}")

    assert list_store_names(admin_client) == ["Mercadia Durango"]


def test_stop_added_after_its_visit_counts_that_visit(admin_client, worker_client, worker, store):
    complete_visit(worker_client, store)

    create_backdated_schedule(admin_client, worker, store)

    assert list_values(worker_client, "/route", "status") == ["visited"]
    assert list_values(worker_client, "/visits", "planned") == [True]


@pytest.mark.usefixtures("schedule")
def test_deactivated_store_leaves_todays_route(admin_client, stores):
    admin_client.delete(f"/stores/{stores[1].id}")

    assert list_store_names(admin_client) == ["A", "C"]


@pytest.mark.usefixtures("schedule")
def test_reactivated_store_returns_to_its_position(admin_client, stores):
    admin_client.delete(f"/stores/{stores[1].id}")

    admin_client.patch(f"/stores/{stores[1].id}", json={"active": True})

    assert list_store_names(admin_client) == ["A", "B", "C"]


@pytest.mark.usefixtures("schedule")
def test_deactivated_user_has_no_pending_stops(admin_client, worker):
    admin_client.delete(f"/users/{worker.id}")

    assert list_store_names(admin_client, endDate=TUESDAY) == []


@pytest.mark.usefixtures("schedule")
def test_reactivated_user_gets_todays_stops(admin_client, worker):
    admin_client.delete(f"/users/{worker.id}")

    admin_client.patch(f"/users/{worker.id}", json={"active": True})

    assert list_store_names(admin_client) == ["A", "B", "C"]


@pytest.mark.usefixtures("schedule")
def test_time_zone_that_advances_the_date_gives_that_dates_route(admin_client):
    admin_client.patch("/organisation", json={"timezone": "Pacific/Auckland"})

    assert list_values(admin_client, "/route", "date") == [TUESDAY] * 3


def test_edit_reaches_a_date_stored_before_the_time_zone_moved_back(admin_client, schedule, stores):
    admin_client.patch("/organisation", json={"timezone": "Pacific/Auckland"})
    admin_client.patch("/organisation", json={"timezone": "America/Mexico_City"})

    set_schedule_stores(admin_client, schedule, [stores[1]])

    assert list_store_names(admin_client, endDate="2026-03-18") == ["B", "B", "B"]


def test_new_chain_applies_only_to_pending_stops(admin_client, worker_client, schedule, stores):
    complete_visit(worker_client, stores[0])

    for store in stores[:2]:
        admin_client.patch(f"/stores/{store.id}", json={"chain": "Farmasol"})

    items = get_report(admin_client, "visits")["items"]
    assert [item["chain"] for item in items] == ["", "Farmasol", ""]


def test_edit_locks_no_stop_while_it_waits_for_an_upload(
    session, admin_client, worker, worker_client, schedule, stores, store
):
    """An upload locks the user and then a stop, so the opposite order would deadlock."""
    complete_visit(worker_client, store)
    session.execute(LOCK_USER, {"user_id": worker.id})
    add_visited_store = partial(set_schedule_stores, admin_client, schedule, [store, *stores])

    with run_until_blocked(session, add_visited_store):
        unlocked_stops = session.scalars(select(RouteStop).with_for_update(skip_locked=True)).all()

    assert len(unlocked_stops) == 3
