from uuid import uuid4

from tests.support.factories import build_field
from tests.support.records import (
    check_in,
    complete_visit,
    list_values,
    save_capture,
    save_response,
)
from tests.support.statements import record_statements


def build_photo_answer(photo_count):
    return {"shelf": [f"/media/{uuid4()}" for _ in range(photo_count)]}


def test_item_counts_only_current_submissions(worker_client, factory, visit_id):
    fields = [build_field(key="shelf", type="photo")]
    form, survey = factory.create_form(fields=fields), factory.create_survey(questions=fields)
    save_capture(worker_client, visit_id, form, build_photo_answer(5), "09:05")
    save_capture(worker_client, visit_id, form, build_photo_answer(2), "09:06")
    save_response(worker_client, visit_id, survey, build_photo_answer(1))

    [visit] = worker_client.get("/visits").json["items"]

    assert (visit["captureCount"], visit["responseCount"], visit["photoCount"]) == (1, 1, 3)


def test_list_filters_by_store(worker_client, stores):
    for store in stores:
        check_in(worker_client, store)

    assert list_values(worker_client, "/visits", "storeName", storeId=stores[1].id) == ["B"]


def test_list_filters_by_status(worker_client, stores):
    complete_visit(worker_client, stores[0])
    check_in(worker_client, stores[1])

    assert list_values(worker_client, "/visits", "storeName", status="in_progress") == ["B"]


def test_cursor_continues_in_check_in_order(worker_client, stores):
    for store, time in zip(stores, ["11:00", "09:00", "10:00"], strict=True):
        check_in(worker_client, store, time)

    cursor = worker_client.get("/visits?limit=1").json["nextCursor"]

    assert list_values(worker_client, "/visits", "storeName", cursor=cursor) == ["C", "A"]


def test_list_runs_one_query_besides_authentication(worker_client, stores, engine):
    for store in stores:
        check_in(worker_client, store)

    with record_statements(engine) as statements:
        worker_client.get("/visits")

    assert len(statements) == 2


def test_previous_visit_is_the_latest_completed_one_before_today(worker_client, store):
    complete_visit(worker_client, store, date="2026-03-02")
    expected_id = complete_visit(worker_client, store, date="2026-03-09")
    check_in(worker_client, store, date="2026-03-13")
    complete_visit(worker_client, store)

    assert list_values(worker_client, "/visits/previous", "id") == [expected_id]


def test_previous_visits_cover_each_store(worker_client, stores):
    for store in stores:
        complete_visit(worker_client, store, date="2026-03-09")

    assert sorted(list_values(worker_client, "/visits/previous", "storeName")) == ["A", "B", "C"]


def test_previous_visits_are_the_callers_own(worker_client, supervisor_client, store):
    complete_visit(worker_client, store, date="2026-03-09")

    assert list_values(supervisor_client, "/visits/previous", "id") == []


def test_detail_names_the_person_and_the_store(supervisor_client, visit_id):
    visit = supervisor_client.get(f"/visits/{visit_id}").json

    assert (visit["userName"], visit["storeName"], visit["storeAddress"]) == (
        "Lucía Ríos",
        "Mercadia Durango",
        "Durango 200",
    )


def test_detail_shows_a_capture_with_the_version_answered(
    worker_client, admin_client, form, visit_id
):
    save_capture(worker_client, visit_id, form, {"facings": 3})
    new_content = {"name": "Price audit", "fields": [build_field(key="price", label="Price")]}
    assert admin_client.patch(f"/forms/{form.id}", json=new_content).json["version"] == 2

    [capture] = admin_client.get(f"/visits/{visit_id}").json["captures"]

    assert (capture["formName"], capture["values"]) == ("Shelf audit", {"facings": 3})
    assert [field["label"] for field in capture["fields"]] == ["Facings"]


def test_detail_shows_only_the_current_response(worker_client, survey, visit_id):
    save_response(worker_client, visit_id, survey, {"facings": 3}, "09:05")
    save_response(worker_client, visit_id, survey, {"facings": 4}, "09:06")

    [response] = worker_client.get(f"/visits/{visit_id}").json["responses"]

    assert (response["surveyTitle"], response["answers"]) == (
        "Store manager survey",
        {"facings": 4},
    )
