import datetime as dt
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.concurrency import run_concurrently
from tests.support.contracts import load_contract, parametrize_vectors
from tests.support.records import MONDAY, TUESDAY, complete_visit, list_values
from tests.support.statements import record_statements
from vereda.features.route.materialization import materialize_route_stops
from vereda.features.route.rules import estimate_pending_stops
from vereda.geometry import Position
from vereda.models.route import RouteStop, StopStatus


def count_stored_stops(session):
    return session.scalar(select(func.count()).select_from(RouteStop))


def test_monday_schedule_gives_pending_stops_in_order(factory, worker, worker_client, stores):
    factory.create_schedule(worker, stores, weekdays=[1])

    stops = worker_client.get("/route").json["items"]

    assert [(stop["seq"], stop["storeName"], stop["status"]) for stop in stops] == [
        (1, "A", "pending"),
        (2, "B", "pending"),
        (3, "C", "pending"),
    ]


@pytest.mark.parametrize("date", [MONDAY, TUESDAY], ids=["today", "future"])
def test_stop_describes_its_store(factory, worker, worker_client, store, date):
    factory.create_schedule(worker, [store])

    assert worker_client.get(f"/route?date={date}").json["items"] == [
        {
            "date": date,
            "userId": str(worker.id),
            "storeId": str(store.id),
            "seq": 1,
            "status": "pending",
            "skipReason": None,
            "visitId": None,
            "storeName": "Mercadia Durango",
            "storeAddress": "Durango 200",
            "lat": 19.44,
            "lng": -99.14,
        }
    ]


def test_weekday_seven_is_sunday(factory, worker, worker_client, store):
    factory.create_schedule(worker, [store], weekdays=[7])

    assert list_values(worker_client, "/route", "date", endDate="2026-03-28") == ["2026-03-22"]


def test_validity_dates_are_inclusive(factory, worker, worker_client, store):
    validity = {"valid_from": dt.date(2026, 3, 17), "valid_to": dt.date(2026, 3, 18)}
    factory.create_schedule(worker, [store], **validity)

    dates = list_values(worker_client, "/route", "date", endDate="2026-03-22")

    assert dates == ["2026-03-17", "2026-03-18"]


@pytest.mark.usefixtures("schedule")
def test_today_is_the_organisations_date(worker_client, clock):
    clock.set_time("2026-03-17T05:59:00Z")

    assert list_values(worker_client, "/route", "date") == [MONDAY] * 3


def test_overlapping_schedules_give_one_stop_per_store_older_first(
    factory, worker, worker_client, stores
):
    factory.create_schedule(worker, [stores[2], stores[1]])
    factory.create_schedule(worker, [stores[1], stores[0], stores[2]])

    assert list_values(worker_client, "/route", "storeName") == ["C", "B", "A"]


def test_inactive_store_gets_no_stop(factory, worker, worker_client, store):
    factory.create_schedule(worker, [factory.create_store(active=False), store])

    assert list_values(worker_client, "/route", "storeId") == [str(store.id)]


@pytest.mark.usefixtures("schedule")
def test_future_stops_are_not_stored(worker_client, session):
    stops = worker_client.get("/route?endDate=2026-03-22").json["items"]

    assert (len(stops), count_stored_stops(session)) == (21, 3)


@pytest.mark.usefixtures("schedule")
def test_cursor_continues_from_stored_into_future_stops(worker_client):
    cursor = worker_client.get(f"/route?endDate={TUESDAY}&limit=2").json["nextCursor"]

    names = list_values(worker_client, "/route", "storeName", endDate=TUESDAY, cursor=cursor)

    assert names == ["C", "A", "B", "C"]


@pytest.mark.parametrize(
    ("end_date", "expected_code"),
    [("2026-03-15", "invalid_input"), ("2026-04-16", "range_too_long")],
)
def test_invalid_date_range_is_rejected(worker_client, end_date, expected_code):
    assert worker_client.get(f"/route?endDate={end_date}").json["code"] == expected_code


@pytest.mark.usefixtures("schedule")
def test_periodic_task_stores_every_elapsed_date(app, clients, clock, session):
    clock.advance_time(days=2)

    clients.task_queue.run_periodic_task("route.materialize_stops")

    assert count_stored_stops(session) == 9


@pytest.mark.usefixtures("schedule")
def test_concurrent_first_reads_each_get_the_whole_route(worker_client):
    routes = run_concurrently(*[lambda: list_values(worker_client, "/route", "storeName")] * 4)

    assert routes == [["A", "B", "C"]] * 4


def test_materialization_runs_no_query_when_current(app, factory, engine):
    factory.update_row(factory.organisation, stops_materialized_through=dt.date(2026, 3, 16))

    with app.app_context(), record_statements(engine) as statements:
        materialize_route_stops(factory.organisation)

    assert statements == []


@parametrize_vectors(load_contract("route-eta.json")["estimates"])
def test_estimates_match_the_contract(vector):
    origin = vector["origin"] and Position(**vector["origin"])
    stops = [
        SimpleNamespace(**stop | {"status": StopStatus(stop["status"]), "store_id": uuid4()})
        for stop in vector["stops"]
    ]

    estimates = estimate_pending_stops(origin, stops, vector["averageSpeedKmh"])

    assert [estimate.model_dump(exclude={"store_id"}) for estimate in estimates] == [
        pytest.approx(expected, abs=0.005) for expected in vector["expected"]
    ]


def test_eta_is_chained_through_the_remaining_stops(factory, worker, worker_client):
    stores = [factory.create_store(lat=lat) for lat in (19.5, 19.46, 19.45)]
    factory.create_schedule(worker, stores)
    complete_visit(worker_client, stores[0])

    assert list_values(worker_client, "/route/eta", "etaMinutes", lat=19.44, lng=-99.14) == [7, 11]


def test_eta_rejects_a_latitude_without_a_longitude(worker_client):
    assert worker_client.get("/route/eta?lat=19.44").status_code == 422
