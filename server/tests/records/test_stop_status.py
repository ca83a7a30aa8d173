import pytest

from tests.support.records import (
    MONDAY,
    TUESDAY,
    cancel_visit,
    check_in,
    check_out,
    complete_visit,
    list_values,
    skip_store,
)


@pytest.fixture(autouse=True)
def single_stop_schedule(factory, worker, store):
    factory.create_schedule(worker, [store])


def get_stop(client, date=MONDAY):
    [stop] = client.get(f"/route?date={date}").json["items"]
    return stop["status"], stop["visitId"], stop["skipReason"]


def test_check_in_starts_the_stop(worker_client, visit_id):
    assert get_stop(worker_client) == ("in_progress", visit_id, None)


def test_check_out_makes_the_stop_visited(worker_client, visit_id):
    check_out(worker_client, visit_id)

    assert get_stop(worker_client) == ("visited", visit_id, None)


def test_visit_to_a_store_on_the_route_is_planned(worker_client, store):
    assert check_in(worker_client, store).json["planned"] is True


def test_visit_to_another_store_is_unplanned(worker_client, factory):
    assert check_in(worker_client, factory.create_store()).json["planned"] is False


def test_pending_stop_is_skipped_at_day_end(worker_client, clock):
    clock.set_time("2026-03-17T00:00:00-06:00")

    assert get_stop(worker_client) == ("skipped", None, None)


def test_visit_still_open_at_day_end_is_unvisited(worker_client, visit_id, clock):
    clock.advance_time(days=1)

    assert get_stop(worker_client) == ("skipped", visit_id, None)


def test_late_upload_turns_a_skipped_stop_into_visited(worker_client, store, clock):
    clock.advance_time(days=3)

    visit_id = complete_visit(worker_client, store)

    assert get_stop(worker_client) == ("visited", visit_id, None)


def test_visit_belongs_to_its_check_in_date(worker_client, store, clock):
    clock.advance_time(days=1)
    visit_id = check_in(worker_client, store, "23:50").json["id"]

    check_out(worker_client, visit_id, "00:10", TUESDAY)

    statuses = list_values(worker_client, "/route", "status", date=MONDAY, endDate=TUESDAY)
    assert statuses == ["visited", "pending"]


def test_visit_dated_tomorrow_counts_once_that_date_begins(worker_client, store, clock):
    visit_id = complete_visit(worker_client, store, date=TUESDAY)

    clock.advance_time(days=1)

    assert get_stop(worker_client, TUESDAY) == ("visited", visit_id, None)


def test_skip_gives_the_stop_its_reason(worker_client, store):
    skip_store(worker_client, store)

    assert get_stop(worker_client) == ("skipped", None, "Store closed")


def test_latest_skip_supplies_the_reason(worker_client, store, clock):
    skip_store(worker_client, store)
    clock.advance_time(minutes=1)

    skip_store(worker_client, store, reason="Road blocked")

    assert get_stop(worker_client) == ("skipped", None, "Road blocked")


def test_skip_needs_a_reason(worker_client, store):
    assert skip_store(worker_client, store, reason="  ").status_code == 422


def test_skip_of_a_store_off_the_route_is_kept(worker_client, factory):
    skip_store(worker_client, factory.create_store())

    assert list_values(worker_client, "/route/skips", "reason") == ["Store closed"]


def test_cancelled_visit_skips_the_stop(worker_client, visit_id):
    cancel_visit(worker_client, visit_id)

    assert get_stop(worker_client) == ("skipped", visit_id, "Entry refused")


def test_completed_visit_overrides_a_cancelled_one(worker_client, store, visit_id):
    cancel_visit(worker_client, visit_id)

    second_visit_id = complete_visit(worker_client, store, "12:00")

    assert get_stop(worker_client) == ("visited", second_visit_id, None)


def test_completed_visit_overrides_a_skip(worker_client, store):
    skip_store(worker_client, store)

    visit_id = complete_visit(worker_client, store)

    assert get_stop(worker_client) == ("visited", visit_id, None)


def test_skip_that_arrives_later_leaves_the_stop_visited(worker_client, store):
    visit_id = complete_visit(worker_client, store)

    skip_store(worker_client, store)

    assert get_stop(worker_client) == ("visited", visit_id, None)


def test_repeat_visit_leaves_the_stop_visited(worker_client, store):
    visit_id = complete_visit(worker_client, store)

    check_in(worker_client, store, "18:00")

    assert get_stop(worker_client) == ("visited", visit_id, None)
