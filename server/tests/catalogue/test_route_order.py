from uuid import uuid4

import pytest
from hypothesis import given, settings, strategies

from vereda.features.route_order import rules
from vereda.geometry import Position

position_lists = strategies.lists(
    strategies.builds(Position, strategies.floats(-90, 90), strategies.floats(-180, 180)),
    min_size=1,
    max_size=12,
)


@pytest.fixture
def store_ids(factory):
    """Four stores on one meridian, from south to north, 1,112 m apart."""
    return [str(factory.create_store(lat=lat).id) for lat in (19.40, 19.41, 19.42, 19.43)]


def optimize_route(client, store_ids):
    return client.post("/route/optimize", json={"storeIds": store_ids})


def test_shorter_order_is_returned_with_both_distances(admin_client, store_ids):
    response = optimize_route(admin_client, [store_ids[index] for index in (0, 3, 1, 2)])

    assert response.json == {"storeIds": store_ids, "distanceM": 3336, "originalDistanceM": 6672}


def test_first_stop_is_kept_although_another_start_is_shorter(admin_client, store_ids):
    response = optimize_route(admin_client, [store_ids[index] for index in (1, 3, 0, 2)])

    assert response.json["storeIds"] == [store_ids[index] for index in (1, 0, 2, 3)]


def test_single_stop_has_no_distance(admin_client, store_ids):
    assert optimize_route(admin_client, store_ids[:1]).json["distanceM"] == 0


@pytest.mark.parametrize("stop_count", [0, 201])
def test_stop_count_is_bounded(admin_client, stop_count):
    assert optimize_route(admin_client, [uuid4() for _ in range(stop_count)]).status_code == 422


def test_store_of_another_organisation_is_not_found(admin_client, other_factory):
    assert optimize_route(admin_client, [other_factory.create_store().id]).status_code == 404


def test_given_order_wins_a_tie():
    assert rules.optimize_path([Position(19.44, -99.14)] * 4).order == [0, 1, 2, 3]


def test_given_order_is_kept_when_the_search_times_out(monkeypatch):
    monkeypatch.setattr(rules, "SEARCH_TIME_LIMIT_MS", 0)

    assert rules.optimize_path([Position(lat, 0) for lat in (0, 2, 1)]).order == [0, 1, 2]


@given(position_lists)
@settings(deadline=None, max_examples=30)
def test_order_contains_every_stop_once(positions):
    assert sorted(rules.optimize_path(positions).order) == list(range(len(positions)))


@given(position_lists)
@settings(deadline=None, max_examples=30)
def test_order_is_never_longer_than_the_given_one(positions):
    path = rules.optimize_path(positions)

    assert path.distance_m <= path.original_distance_m
