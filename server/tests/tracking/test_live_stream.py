"""The live stream and the task queue with their production clients, on a real Redis."""

import datetime as dt
import json
from contextlib import ExitStack
from dataclasses import replace
from unittest.mock import Mock

import pytest

from tests.support.records import clock_in, format_local_time
from tests.support.redis_proxy import run_redis_proxy
from tests.support.tracking import (
    PUSH_TOKEN,
    build_inside_ping,
    list_breach_periods,
    open_breach,
    register_device,
    upload_pings,
)
from vereda.clients import circuit_breaker, event_subscriber
from vereda.clients.event_publisher import RedisEventPublisher
from vereda.clients.event_subscriber import RedisEventSubscriber
from vereda.clients.task_queue import CeleryTaskQueue
from vereda.features.auth import service as auth_service
from vereda.features.live import service as live_service
from vereda.models.user import Role

parametrize_outages = pytest.mark.parametrize("outage_mode", ["disconnect", "stall"])


@pytest.fixture(autouse=True)
def redis_proxy(app, settings, clients, clock):
    clock.set_time(format_local_time("12:00"))
    with run_redis_proxy(settings) as proxy:
        app.extensions["clients"] = replace(
            clients,
            event_publisher=RedisEventPublisher(proxy.settings),
            event_subscriber=RedisEventSubscriber(proxy.settings),
            task_queue=CeleryTaskQueue(proxy.settings),
        )
        yield proxy


@pytest.fixture
def open_stream(redis_proxy):
    """Return a function that opens a stream and returns its chunks after the opening comment."""
    with ExitStack() as responses:

        def open_client_stream(client):
            chunks = responses.enter_context(client.get("/live/stream")).iter_encoded()
            assert next(chunks) == b": connected\n\n"
            return chunks

        yield open_client_stream


def read_event(stream):
    event_line, data_line = next(stream).decode().strip().splitlines()
    return event_line.removeprefix("event:"), json.loads(data_line.removeprefix("data:"))


def test_stream_disables_caching_and_proxy_buffering(supervisor_client):
    with supervisor_client.get("/live/stream") as response:
        assert response.mimetype == "text/event-stream"
        assert response.headers["Cache-Control"] == "no-store"
        assert response.headers["X-Accel-Buffering"] == "no"


def test_supervisor_receives_nothing_from_another_team_or_organisation(
    factory, other_factory, worker, create_client, supervisor_client, open_stream
):
    other_supervisor = factory.create_user(role=Role.SUPERVISOR)
    other_team_worker = factory.create_user(supervisor_id=other_supervisor.id)
    stream = open_stream(supervisor_client)

    for user in (other_team_worker, other_factory.create_user(), worker):
        clock_in(create_client(user), "09:00")

    event_type, data = read_event(stream)
    assert (event_type, data["userId"]) == ("attendance", str(worker.id))


def test_admin_receives_every_team_of_their_organisation_only(
    other_factory, worker, create_client, admin_client, open_stream
):
    stream = open_stream(admin_client)

    for user in (other_factory.create_user(), worker):
        clock_in(create_client(user), "09:00")

    assert read_event(stream)[1]["userId"] == str(worker.id)


def test_worker_may_not_open_the_stream(worker_client):
    assert worker_client.get("/live/stream").status_code == 403


def test_idle_stream_sends_heartbeats(monkeypatch, supervisor_client, open_stream):
    monkeypatch.setattr(live_service, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    stream = open_stream(supervisor_client)

    assert [next(stream), next(stream)] == [b": heartbeat\n\n"] * 2


def test_open_stream_holds_no_database_connection(engine, supervisor_client, open_stream):
    open_stream(supervisor_client)

    assert engine.pool.checkedout() == 0


def test_request_runs_no_coroutine(monkeypatch, app, supervisor_client, open_stream):
    """Greenlets share one thread, in which a second event loop cannot start."""
    monkeypatch.setattr(app, "async_to_sync", Mock())

    open_stream(supervisor_client)

    app.async_to_sync.assert_not_called()


def test_stream_ends_when_the_token_expires(monkeypatch, supervisor, create_client, open_stream):
    monkeypatch.setattr(auth_service, "ACCESS_TOKEN_LIFETIME", dt.timedelta(seconds=3))
    client = create_client(supervisor)

    list(open_stream(client))

    assert client.get("/live/stream").status_code == 401


def test_closed_stream_releases_its_redis_connection(
    monkeypatch, app, clients, redis_proxy, supervisor_client
):
    monkeypatch.setattr(event_subscriber, "MAX_SUBSCRIPTION_COUNT", 1)
    subscriber = RedisEventSubscriber(redis_proxy.settings)
    app.extensions["clients"] = replace(clients, event_subscriber=subscriber)

    with supervisor_client.get("/live/stream"):
        assert supervisor_client.get("/live/stream").status_code == 503

    with supervisor_client.get("/live/stream") as response:
        assert response.status_code == 200


@parametrize_outages
def test_stream_is_refused_during_an_outage(redis_proxy, supervisor_client, outage_mode):
    redis_proxy.mode = outage_mode

    response = supervisor_client.get("/live/stream")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


@parametrize_outages
def test_open_stream_ends_in_an_outage(
    monkeypatch, redis_proxy, supervisor_client, open_stream, outage_mode
):
    monkeypatch.setattr(live_service, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    stream = open_stream(supervisor_client)

    redis_proxy.mode = outage_mode

    assert list(stream) == []


@parametrize_outages
def test_breach_stored_during_an_outage_is_pushed_by_the_periodic_task(
    clients, redis_proxy, worker_client, supervisor_client, outage_mode
):
    register_device(supervisor_client)
    redis_proxy.mode = outage_mode
    clock_in(worker_client, "09:00")
    open_breach(worker_client)

    clients.task_queue.run_periodic_task("push.deliver_messages")

    assert list_breach_periods(supervisor_client) == [("10:20", None)]
    assert [message.token for message in clients.push.messages] == [PUSH_TOKEN]


@parametrize_outages
def test_outage_is_logged_without_tracebacks(
    caplog, redis_proxy, worker_client, supervisor_client, outage_mode
):
    register_device(supervisor_client)
    redis_proxy.mode = outage_mode

    clock_in(worker_client, "09:00")
    open_breach(worker_client)

    assert {(record.levelname, record.exc_info) for record in caplog.records} == {("WARNING", None)}


def test_each_client_waits_for_a_stalled_redis_only_once(
    monkeypatch, redis_proxy, supervisor, create_client, worker_client
):
    monkeypatch.setattr(circuit_breaker, "OPEN_DURATION_SECONDS", 3600)
    for index in range(3):
        register_device(create_client(supervisor), f"ExponentPushToken[{index}]")
    redis_proxy.mode = "stall"

    clock_in(worker_client, "09:00")
    open_breach(worker_client)

    assert redis_proxy.connection_count == 2


@parametrize_outages
def test_events_resume_after_an_outage(
    monkeypatch, redis_proxy, worker_client, supervisor_client, open_stream, outage_mode
):
    monkeypatch.setattr(circuit_breaker, "OPEN_DURATION_SECONDS", 0)
    redis_proxy.mode = outage_mode
    clock_in(worker_client, "09:00")
    redis_proxy.mode = "forward"
    stream = open_stream(supervisor_client)

    upload_pings(worker_client, build_inside_ping("10:00"))

    event_type, data = read_event(stream)
    assert (event_type, data["member"]["at"]) == ("ping", "2026-03-16T16:00:00Z")
