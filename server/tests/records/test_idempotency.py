from functools import partial
from threading import Barrier
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.records import (
    MONDAY,
    build_capture,
    build_correction,
    build_event,
    build_response,
    build_skip,
    build_visit,
    list_values,
)
from vereda.database import commit_transaction
from vereda.errors import ApiError
from vereda.idempotency import RecordInput, create_record_once
from vereda.models.route import RouteSkip

CHANGE_BY_PATH = {
    "/attendance": {"accuracyM": 20},
    "/attendance/corrections": {"reason": "Another reason"},
    "/route/skips": {"reason": "Another reason"},
    "/visits": {"farReason": "Another reason"},
    "/captures": {"values": {"facings": 4}},
    "/responses": {"answers": {"facings": 4}},
}


@pytest.fixture(params=list(CHANGE_BY_PATH))
def path(request):
    return request.param


@pytest.fixture
def client(path, request):
    author = "supervisor" if path == "/attendance/corrections" else "worker"
    return request.getfixturevalue(f"{author}_client")


@pytest.fixture
def record(path, worker, store, visit_id, form, survey):
    return {
        "/attendance": build_event(),
        "/attendance/corrections": build_correction(worker, "08:00"),
        "/route/skips": build_skip(store),
        "/visits": build_visit(store),
        "/captures": build_capture(visit_id, form, {"facings": 3}),
        "/responses": build_response(visit_id, survey, {"facings": 3}),
    }[path]


def test_replay_returns_the_stored_record(client, path, record, clock):
    created = client.post(path, json=record)
    clock.advance_time(hours=1)

    replay = client.post(path, json=record)

    assert (created.status_code, replay.status_code) == (201, 200)
    assert replay.json == created.json


def test_concurrent_replays_store_one_record(client, path, record):
    statuses = run_concurrently(*[lambda: client.post(path, json=record).status_code] * 4)

    assert sorted(statuses) == [200, 200, 200, 201]
    assert list_values(client, path, "id").count(record["id"]) == 1


def test_same_id_with_different_content_is_a_conflict(client, path, record):
    client.post(path, json=record)

    response = client.post(path, json=record | CHANGE_BY_PATH[path])

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


@pytest.mark.parametrize(
    "spelling", [{"at": "2026-03-16T15:00:00.000Z"}, {"selfieUrl": None}, {"accuracyM": 10.0}]
)
def test_equivalent_spelling_is_a_replay(worker_client, spelling):
    event = build_event()
    worker_client.post("/attendance", json=event)

    assert worker_client.post("/attendance", json=event | spelling).status_code == 200


def test_record_of_another_user_is_not_a_replay(worker_client, other_worker_client):
    event = build_event()
    worker_client.post("/attendance", json=event)

    assert other_worker_client.post("/attendance", json=event).json["code"] == "id_conflict"


def test_refused_record_leaves_its_id_unused(worker_client, store):
    visit = build_visit(store, checkInLat=19.5)
    assert worker_client.post("/visits", json=visit).status_code == 422

    assert worker_client.post("/visits", json=visit | {"farReason": "Moved"}).status_code == 201


def test_concurrent_use_of_one_id_by_two_users_is_a_conflict(app, worker, other_worker, store):
    payload = RecordInput(id=uuid4())
    both_checked_the_id = Barrier(2, timeout=30)

    def build_record():
        both_checked_the_id.wait()
        return RouteSkip(date=MONDAY, store_id=store.id, reason="Store closed")

    def create_record(owner):
        with app.app_context():
            try:
                create_record_once(RouteSkip, payload, owner, build_record)
            except ApiError as error:
                return error.code
            commit_transaction()
            return "created"

    outcomes = run_concurrently(
        partial(create_record, worker), partial(create_record, other_worker)
    )

    assert sorted(outcomes) == ["created", "id_conflict"]
