import datetime as dt
from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import build_field
from tests.support.records import (
    MONDAY,
    TUESDAY,
    build_capture,
    check_in,
    check_out,
    format_local_time,
    list_values,
    save_capture,
    save_response,
)
from tests.support.statements import record_statements


@pytest.fixture
def save_facings(worker_client, visit_id, form):
    def post_capture(facings, time="09:05", **overrides):
        return save_capture(worker_client, visit_id, form, {"facings": facings}, time, **overrides)

    return post_capture


@pytest.fixture
def choice_form(factory):
    return factory.create_form(fields=[build_choice_field(["A", "B", "C"])])


def build_choice_field(options):
    return build_field(key="brands", type="multiple_choice", options=options, requiredField=True)


def list_facings(client, **query):
    return [values["facings"] for values in list_values(client, "/captures", "values", **query)]


def test_empty_required_choice_is_reported_by_field(worker_client, visit_id, choice_form):
    response = save_capture(worker_client, visit_id, choice_form, {"brands": []})

    assert (response.status_code, response.json["code"]) == (422, "invalid_answers")
    assert response.json["details"] == {"fields": {"brands": "required"}}


def test_every_selected_option_is_stored(worker_client, visit_id, choice_form):
    save_capture(worker_client, visit_id, choice_form, {"brands": ["A", "C"]})

    assert list_values(worker_client, "/captures", "values") == [{"brands": ["A", "C"]}]


@pytest.mark.parametrize(("version", "expected_status"), [(1, 201), (2, 422), (3, 404)])
def test_answers_are_validated_against_the_version_answered(
    worker_client, admin_client, visit_id, choice_form, version, expected_status
):
    admin_client.patch(
        f"/forms/{choice_form.id}", json={"fields": [build_choice_field(["A", "C"])]}
    )

    response = save_capture(
        worker_client, visit_id, choice_form, {"brands": ["B"]}, formVersion=version
    )

    assert response.status_code == expected_status


def test_zero_is_stored(save_facings):
    assert save_facings(0).json["values"] == {"facings": 0}


@pytest.mark.parametrize("blank_answer", [None, "  "])
def test_blank_answer_is_omitted(save_facings, blank_answer):
    assert save_facings(blank_answer).json["values"] == {}


@pytest.mark.parametrize(
    "number", [float("nan"), float("inf"), 10**400], ids=["nan", "inf", "huge"]
)
def test_number_that_reports_cannot_aggregate_is_rejected(save_facings, number):
    assert save_facings(number).status_code == 422


def test_photos_may_be_named_before_they_are_uploaded(worker_client, factory, visit_id):
    form = factory.create_form(fields=[build_field(key="shelf", type="photo")])
    urls = [f"/media/{uuid4()}", f"/media/{uuid4()}"]

    assert save_capture(worker_client, visit_id, form, {"shelf": urls}).json["photoUrls"] == urls


def test_capture_of_a_deactivated_form_is_accepted(factory, form, save_facings):
    factory.update_row(form, active=False)

    assert save_facings(3).status_code == 201


def test_later_save_replaces_the_earlier_one(worker_client, save_facings):
    save_facings(3, "09:05")
    save_facings(4, "09:06")

    assert list_facings(worker_client) == [4]


def test_earlier_save_that_arrives_last_is_not_current(worker_client, save_facings):
    save_facings(4, "09:06")

    assert save_facings(3, "09:05").status_code == 201
    assert list_facings(worker_client) == [4]


def test_concurrent_saves_leave_the_latest_current(worker_client, save_facings):
    run_concurrently(*(partial(save_facings, minute, f"09:0{minute}") for minute in range(1, 5)))

    assert list_facings(worker_client) == [4]


def test_each_form_has_its_own_current_capture(worker_client, factory, visit_id, save_facings):
    save_facings(3, "09:05")

    save_capture(worker_client, visit_id, factory.create_form(), {"facings": 4}, "09:06")

    assert list_facings(worker_client) == [3, 4]


def test_save_made_during_the_visit_is_accepted_after_check_out(
    worker_client, visit_id, save_facings
):
    check_out(worker_client, visit_id, "09:30")

    assert save_facings(3, "09:05").status_code == 201


def test_save_made_after_check_out_is_refused(worker_client, visit_id, save_facings):
    check_out(worker_client, visit_id, "09:30")

    assert save_facings(3, "09:31").json["code"] == "visit_closed"


def test_deletion_does_not_restore_the_superseded_save(worker_client, save_facings):
    save_facings(3, "09:05")
    capture = save_facings(4, "09:06").json

    assert worker_client.delete(f"/captures/{capture['id']}").status_code == 204
    assert list_facings(worker_client) == []


def test_replayed_upload_does_not_restore_a_deleted_capture(worker_client, visit_id, form):
    capture = build_capture(visit_id, form, {"facings": 3})
    worker_client.post("/captures", json=capture)
    worker_client.delete(f"/captures/{capture['id']}")

    assert worker_client.post("/captures", json=capture).status_code == 200
    assert list_facings(worker_client) == []


def test_earlier_save_does_not_undo_a_deletion(worker_client, save_facings):
    worker_client.delete(f"/captures/{save_facings(4, '09:06').json['id']}")

    save_facings(3, "09:05")

    assert list_facings(worker_client) == []


def test_replayed_deletion_after_check_out_keeps_the_newer_save(
    worker_client, visit_id, save_facings
):
    path = f"/captures/{save_facings(3, '09:05').json['id']}"
    worker_client.delete(path)
    save_facings(4, "09:06")
    check_out(worker_client, visit_id)

    assert worker_client.delete(path).status_code == 204
    assert list_facings(worker_client) == [4]


def test_capture_of_a_completed_visit_cannot_be_deleted(worker_client, visit_id, save_facings):
    capture = save_facings(3).json
    check_out(worker_client, visit_id)

    assert worker_client.delete(f"/captures/{capture['id']}").json["code"] == "visit_closed"


def test_list_filters_by_visit(worker_client, store, form, visit_id, save_facings):
    save_facings(3)
    save_capture(worker_client, check_in(worker_client, store).json["id"], form, {"facings": 4})

    assert list_facings(worker_client, visitId=visit_id) == [3]


def test_list_filters_by_the_date_of_the_visit(worker_client, save_facings):
    save_facings(3, createdAt=format_local_time("00:10", TUESDAY))

    assert list_facings(worker_client, endDate=MONDAY) == [3]
    assert list_facings(worker_client, startDate=TUESDAY) == []


def test_form_version_is_read_once_per_process(save_facings, engine):
    save_facings(3)

    with record_statements(engine) as statements:
        assert save_facings(4).status_code == 201

    assert "metric_form_version" not in "".join(statements)


def test_later_response_replaces_the_earlier_one(worker_client, visit_id, survey):
    save_response(worker_client, visit_id, survey, {"facings": 3}, "09:05")
    save_response(worker_client, visit_id, survey, {"facings": 4}, "09:06")

    assert list_values(worker_client, "/responses", "answers") == [{"facings": 4}]


def test_invalid_response_names_its_question(worker_client, visit_id, survey):
    response = save_response(worker_client, visit_id, survey, {"facings": "three"})

    assert response.json["message"] == "answers.facings: invalid_type"


def test_response_to_an_ended_survey_is_accepted(worker_client, factory, visit_id):
    survey = factory.create_survey(active=False, active_to=dt.date(2026, 3, 1))

    assert save_response(worker_client, visit_id, survey, {"facings": 3}).status_code == 201
