import pytest

from tests.support.records import (
    TUESDAY,
    cancel_visit,
    check_in,
    check_out,
    complete_visit,
    skip_store,
)
from tests.support.reports import (
    TUESDAY_MORNING,
    fetch_all_items,
    get_report,
    pick_rows,
    pick_values,
)

COUNT_KEYS = ("visitedCount", "unvisitedCount", "pendingCount", "unplannedCount")
COVERAGE_KEYS = ("coveragePercent", "visitedCount", "totalCount")


def get_rows(client, *keys, **query):
    return pick_rows(get_report(client, "visits", **query)["items"], *keys)


def get_coverage(client, **query):
    return pick_values(get_report(client, "visits", **query), *COVERAGE_KEYS)


def test_two_of_three_stops_give_67_percent(clock, schedule, stores, worker_client):
    complete_visit(worker_client, stores[0])
    complete_visit(worker_client, stores[1])
    clock.set_time(TUESDAY_MORNING)

    assert get_coverage(worker_client) == (67, 2, 3)
    assert get_rows(worker_client, "storeName", "status", "outcome") == [
        ("A", "visited", "visited"),
        ("B", "visited", "visited"),
        ("C", "skipped", "unvisited"),
    ]


def test_coverage_rounds_half_up(factory, worker, worker_client):
    stores = [factory.create_store() for _ in range(8)]
    factory.create_schedule(worker, stores)
    complete_visit(worker_client, stores[0])

    assert get_coverage(worker_client) == (13, 1, 8)


def test_coverage_is_null_without_stops(worker_client):
    assert get_coverage(worker_client) == (None, 0, 0)


def test_coverage_excludes_future_dates(schedule, worker_client):
    assert get_coverage(worker_client, endDate="2026-03-22") == (0, 0, 3)


def test_coverage_excludes_unplanned_and_repeat_visits(schedule, stores, store, worker_client):
    for visited_store in (stores[0], stores[0], store):
        complete_visit(worker_client, visited_store)

    assert get_coverage(worker_client) == (33, 1, 3)


@pytest.mark.parametrize(
    ("outcome", "expected_store_name"),
    [("visited", "A"), ("unvisited", "B"), ("pending", "C"), ("unplanned", "Mercadia Durango")],
)
def test_outcome_filters_the_items_but_not_the_counts(
    schedule, stores, store, worker_client, outcome, expected_store_name
):
    complete_visit(worker_client, stores[0])
    skip_store(worker_client, stores[1])
    complete_visit(worker_client, store)

    report = get_report(worker_client, "visits", outcome=outcome)

    assert pick_rows(report["items"], "storeName", "outcome") == [(expected_store_name, outcome)]
    assert pick_values(report, *COUNT_KEYS) == (1, 1, 1, 1)


def test_unvisited_stops_show_their_reasons(schedule, stores, worker_client):
    skip_store(worker_client, stores[0])
    cancel_visit(worker_client, check_in(worker_client, stores[1]).json["id"])

    rows = get_rows(worker_client, "reason", outcome="unvisited")

    assert rows == [("Store closed",), ("Entry refused",)]


def test_visit_still_open_at_day_end_is_unvisited(clock, schedule, stores, worker_client):
    visit_id = check_in(worker_client, stores[0]).json["id"]
    clock.set_time(TUESDAY_MORNING)

    assert get_rows(worker_client, "outcome", "visitId")[0] == ("unvisited", visit_id)


def test_unplanned_visit_counts_only_once_completed(store, worker_client):
    check_in(worker_client, store)

    assert get_report(worker_client, "visits")["unplannedCount"] == 0


def test_visit_uploaded_the_next_day_turns_its_stop_visited(clock, schedule, stores, worker_client):
    clock.set_time(TUESDAY_MORNING)
    assert get_coverage(worker_client) == (0, 0, 3)

    complete_visit(worker_client, stores[0])

    assert get_coverage(worker_client) == (33, 1, 3)


def test_item_carries_the_evidence_of_its_visit(schedule, stores, worker_client):
    visit = check_in(worker_client, stores[0], checkInLat=19.4436, farReason="Side entrance").json
    check_out(worker_client, visit["id"], "09:40")

    keys = ("visitId", "checkInAt", "checkOutAt", "far", "farReason")
    assert get_rows(worker_client, *keys, outcome="visited") == [
        (visit["id"], "2026-03-16T15:00:00Z", "2026-03-16T15:40:00Z", True, "Side entrance")
    ]


def test_pages_list_the_newest_date_first_in_route_order(clock, schedule, worker_client):
    clock.set_time(TUESDAY_MORNING)

    items = fetch_all_items(worker_client, "visits", endDate=TUESDAY, limit=2)

    assert [item["date"] for item in items] == ["2026-03-17"] * 3 + ["2026-03-16"] * 3
    assert [item["storeName"] for item in items] == ["A", "B", "C", "A", "B", "C"]


def test_pages_list_each_unplanned_visit_to_one_store(store, worker_client):
    visit_ids = [complete_visit(worker_client, store, time) for time in ("10:00", "09:00")]

    items = fetch_all_items(worker_client, "visits", outcome="unplanned", limit=1)

    assert [item["visitId"] for item in items] == visit_ids


@pytest.fixture
def two_routes(factory, schedule, store, other_worker, other_worker_client):
    """Lucía has visited none of her 3 stores; Diego has visited his only one, a Mercadia."""
    factory.create_schedule(other_worker, [store])
    complete_visit(other_worker_client, store)


def test_coverage_pools_the_stops_of_all_people(two_routes, admin_client):
    assert get_coverage(admin_client) == (25, 1, 4)


def test_coverage_by_person(two_routes, admin_client):
    items = fetch_all_items(admin_client, "visits/by-person", limit=1)

    assert pick_rows(items, "userName", *COVERAGE_KEYS) == [
        ("Diego Luna", 100, 1, 1),
        ("Lucía Ríos", 0, 0, 3),
    ]


def test_coverage_by_chain(two_routes, admin_client):
    items = fetch_all_items(admin_client, "visits/by-chain", limit=1)

    assert pick_rows(items, "chain", *COVERAGE_KEYS) == [("", 0, 0, 3), ("Mercadia", 100, 1, 1)]


@pytest.mark.parametrize(("chain", "expected"), [("Mercadia", (100, 1, 1)), ("", (0, 0, 3))])
def test_chain_filters_the_report(two_routes, admin_client, chain, expected):
    assert get_coverage(admin_client, chain=chain) == expected


def test_user_id_filters_the_report(two_routes, admin_client, other_worker):
    assert get_coverage(admin_client, userId=other_worker.id) == (100, 1, 1)
