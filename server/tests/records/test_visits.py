import math

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.records import (
    build_visit,
    cancel_visit,
    check_in,
    check_out,
    format_local_time,
    list_values,
    save_capture,
)
from vereda.geometry import EARTH_RADIUS_M


def check_in_at_distance(client, store, distance_m, **overrides):
    lat = store.lat + math.degrees(distance_m / EARTH_RADIUS_M)
    return check_in(client, store, checkInLat=lat, **overrides)


@pytest.fixture
def required_form(factory):
    return factory.create_form(required=True)


def test_check_in_exactly_at_the_radius_is_near(worker_client, store):
    assert check_in_at_distance(worker_client, store, 150).json["far"] is False


@pytest.mark.parametrize("far_reason", [None, "", "  shut  "])
def test_far_check_in_needs_five_characters_of_reason(worker_client, store, far_reason):
    response = check_in_at_distance(worker_client, store, 151, farReason=far_reason)

    assert (response.status_code, response.json["code"]) == (422, "far_reason_required")


def test_far_check_in_stores_its_distance_and_reason(worker_client, store):
    visit = check_in_at_distance(worker_client, store, 400, farReason=" Moved ").json

    assert (visit["distanceM"], visit["far"], visit["farReason"]) == (400, True, "Moved")


def test_far_check_in_with_an_older_store_version_is_flagged(worker_client, factory):
    store = factory.create_store(version=2)

    visit = check_in_at_distance(worker_client, store, 400, storeVersion=1).json

    assert (visit["far"], visit["farReason"]) == (True, None)


def test_far_check_in_with_the_current_store_version_needs_a_reason(worker_client, store):
    assert check_in_at_distance(worker_client, store, 400, storeVersion=1).status_code == 422


def test_check_in_at_a_deactivated_store_is_accepted(worker_client, factory):
    assert check_in(worker_client, factory.create_store(active=False)).status_code == 201


def test_mocked_check_in_is_flagged(worker_client, store):
    assert check_in(worker_client, store, locationMocked=True).json["locationMocked"] is True


def test_check_in_from_a_wrong_clock_is_flagged(worker_client, store):
    headers = {"X-Device-Time": format_local_time("09:30")}

    visit = worker_client.post("/visits", json=build_visit(store, "09:30"), headers=headers).json

    assert (visit["clockSkewed"], visit["syncedLate"]) == (True, False)


def test_check_out_completes_the_visit(worker_client, visit_id):
    visit = check_out(worker_client, visit_id, "09:30").json

    assert (visit["status"], visit["checkOutAt"]) == ("completed", "2026-03-16T15:30:00Z")


@pytest.mark.parametrize(("device_time", "expected"), [("09:05", False), ("10:00", True)])
def test_check_out_from_a_wrong_clock_is_flagged(worker_client, visit_id, device_time, expected):
    timestamp = format_local_time(device_time)

    response = worker_client.post(
        f"/visits/{visit_id}/check-out",
        json={"checkOutAt": timestamp},
        headers={"X-Device-Time": timestamp},
    )

    assert response.json["clockSkewed"] is expected


def test_check_out_before_the_check_in_is_flagged_as_a_wrong_clock(worker_client, visit_id):
    visit = check_out(worker_client, visit_id, "08:30").json

    assert (visit["status"], visit["clockSkewed"]) == ("completed", True)


@pytest.mark.parametrize("close_visit", [check_out, cancel_visit])
def test_replayed_closing_succeeds(worker_client, visit_id, close_visit):
    first_reply = close_visit(worker_client, visit_id).json

    replay = close_visit(worker_client, visit_id)

    assert (replay.status_code, replay.json) == (200, first_reply)


def test_check_out_time_is_never_rewritten(worker_client, visit_id):
    check_out(worker_client, visit_id, "09:30")

    response = check_out(worker_client, visit_id, "10:00")

    assert (response.status_code, response.json["code"]) == (409, "visit_closed")


def test_completed_visit_cannot_be_cancelled(worker_client, visit_id):
    check_out(worker_client, visit_id)

    assert cancel_visit(worker_client, visit_id).json["code"] == "visit_closed"


def test_cancelled_visit_cannot_be_checked_out(worker_client, visit_id):
    cancel_visit(worker_client, visit_id)

    assert check_out(worker_client, visit_id).json["code"] == "visit_closed"


def test_concurrent_check_out_and_cancellation_close_the_visit_once(worker_client, visit_id):
    statuses = run_concurrently(
        lambda: check_out(worker_client, visit_id).status_code,
        lambda: cancel_visit(worker_client, visit_id).status_code,
    )

    assert sorted(statuses) == [200, 409]


def test_replayed_check_in_does_not_reopen_the_visit(worker_client, store):
    visit = build_visit(store)
    worker_client.post("/visits", json=visit)
    check_out(worker_client, visit["id"])

    replay = worker_client.post("/visits", json=visit)

    assert (replay.status_code, replay.json["status"]) == (200, "completed")


def test_check_out_names_the_missing_required_form(worker_client, required_form, visit_id):
    response = check_out(worker_client, visit_id)

    assert (response.status_code, response.json["code"]) == (422, "required_form_missing")
    assert response.json["details"] == {
        "formIds": [str(required_form.id)],
        "formNames": ["Shelf audit"],
    }


def test_captured_required_form_allows_check_out(worker_client, required_form, visit_id):
    save_capture(worker_client, visit_id, required_form, {"facings": 3})

    assert check_out(worker_client, visit_id).status_code == 200


def test_deleted_capture_makes_the_form_due_again(worker_client, required_form, visit_id):
    capture = save_capture(worker_client, visit_id, required_form, {"facings": 3}).json

    worker_client.delete(f"/captures/{capture['id']}")

    assert check_out(worker_client, visit_id).json["code"] == "required_form_missing"


@pytest.mark.usefixtures("required_form")
def test_required_form_that_the_phone_did_not_hold_is_not_due(worker_client, store):
    visit_id = check_in(worker_client, store, requiredFormIds=[]).json["id"]

    assert check_out(worker_client, visit_id).status_code == 200


def test_form_made_required_after_check_in_is_not_due(worker_client, factory, form, visit_id):
    factory.update_row(form, required=True)

    assert check_out(worker_client, visit_id).status_code == 200


def test_deactivated_form_is_not_required_by_default(worker_client, factory, store):
    factory.create_form(required=True, active=False)

    assert check_in(worker_client, store).json["requiredFormIds"] == []


@pytest.mark.usefixtures("survey")
def test_survey_never_blocks_check_out(worker_client, visit_id):
    assert check_out(worker_client, visit_id).status_code == 200


@pytest.mark.usefixtures("required_form")
def test_cancellation_needs_no_form(worker_client, visit_id):
    visit = cancel_visit(worker_client, visit_id).json

    assert (visit["status"], visit["cancelReason"]) == ("cancelled", "Entry refused")


def test_cancellation_keeps_saved_answers(worker_client, form, visit_id):
    save_capture(worker_client, visit_id, form, {"facings": 3})

    cancel_visit(worker_client, visit_id)

    assert list_values(worker_client, "/captures", "values") == [{"facings": 3}]


def test_inaccurate_check_in_is_stored_with_its_accuracy(worker_client, store):
    visit_id = check_in(worker_client, store, checkInAccuracyM=250).json["id"]

    assert worker_client.get(f"/visits/{visit_id}").json["checkInAccuracyM"] == 250


def test_negative_check_in_accuracy_is_rejected(worker_client, store):
    assert check_in(worker_client, store, checkInAccuracyM=-1).json["code"] == "invalid_input"
