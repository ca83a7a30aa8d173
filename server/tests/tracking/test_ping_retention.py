import pytest
from sqlalchemy import func, select

from tests.support.records import clock_in, format_local_time
from tests.support.tracking import (
    build_inside_ping,
    correct_clock_out,
    list_breach_periods,
    list_ping_times,
    open_breach,
    upload_pings,
)
from vereda.features.pings import retention
from vereda.models.ping import LatestPosition


@pytest.fixture(autouse=True)
def start_shift(clock, worker_client):
    clock.set_time(format_local_time("12:00"))
    clock_in(worker_client, "09:00")


@pytest.fixture(autouse=True)
def set_retention_period(factory):
    factory.update_row(factory.organisation, ping_retention_days=30)


@pytest.fixture
def run_retention_after(clock, clients):
    def run_task(days):
        clock.advance_time(days=days)
        clients.task_queue.run_periodic_task("pings.delete_expired_pings")

    return run_task


def test_ping_is_kept_through_the_last_day(worker_client, run_retention_after):
    upload_pings(worker_client, build_inside_ping("10:00"))

    run_retention_after(days=30)

    assert list_ping_times(worker_client) == ["10:00"]


def test_expired_pings_are_deleted_batch_after_batch(
    monkeypatch, worker_client, run_retention_after
):
    monkeypatch.setattr(retention, "DELETE_BATCH_SIZE", 2)
    upload_pings(worker_client, *(build_inside_ping(f"10:0{minute}") for minute in range(5)))

    run_retention_after(days=31)

    assert list_ping_times(worker_client) == []


def test_each_organisation_has_its_own_period(other_factory, create_client, run_retention_after):
    other_client = create_client(other_factory.create_user())
    clock_in(other_client, "09:00")
    upload_pings(other_client, build_inside_ping("10:00"))

    run_retention_after(days=31)

    assert list_ping_times(other_client) == ["10:00"]


def test_expired_latest_position_is_cleared(session, run_retention_after):
    run_retention_after(days=31)

    assert session.scalar(select(func.count(LatestPosition.lat))) == 0


def test_ping_that_arrives_expired_is_discarded(clock, worker_client):
    clock.advance_time(days=31)

    assert upload_pings(worker_client, build_inside_ping("10:00"))["discardedCount"] == 1


def test_breach_survives_a_correction_after_its_pings_expired(
    worker, worker_client, supervisor_client, run_retention_after
):
    open_breach(worker_client)
    upload_pings(worker_client, build_inside_ping("10:30"))
    run_retention_after(days=31)

    correct_clock_out(supervisor_client, worker, "18:00")

    assert list_breach_periods(supervisor_client) == [("10:20", "10:30")]
