from uuid import uuid4

import pytest

from tests.support.factories import build_field
from tests.support.records import (
    TUESDAY,
    cancel_visit,
    check_in,
    check_out,
    save_capture,
    save_response,
    upload_media,
)
from tests.support.reports import (
    fetch_all_items,
    get_report,
    pick_rows,
    pick_values,
    submit_answers,
)


@pytest.fixture
def answer_field(factory, worker_client, store):
    """Return a function that creates a form of one field and submits each value, oldest first."""

    def create_answered_form(values, **definition):
        form = factory.create_form(fields=[build_field(**definition)])
        for index, value in enumerate(values):
            submit_answers(worker_client, store, form, {"facings": value}, f"10:{index:02}")
        return form

    return create_answered_form


def get_fields(client, form):
    return get_report(client, "answers", formId=form.id)["fields"]


def list_answer_values(client, form, **query):
    items = fetch_all_items(
        client, "answers/responses", formId=form.id, fieldKey="facings", **query
    )
    return [item["value"] for item in items]


def test_report_counts_responses_and_distinct_stores(answer_field, worker_client):
    report = get_report(worker_client, "answers", formId=answer_field([1, None]).id)

    assert pick_values(report, "name", "responseCount", "storeCount") == ("Shelf audit", 2, 1)


def test_number_statistics_count_zero_but_not_blank(answer_field, worker_client):
    [field] = get_fields(worker_client, answer_field([0, None, 12.5, 12.5, -1]))

    assert (field["answerCount"], field["number"]) == (4, {"mean": 6, "min": -1, "max": 12.5})


def test_yes_no_shares_count_no_but_not_blank(answer_field, worker_client):
    [field] = get_fields(worker_client, answer_field([True, True, False, None], type="yes_no"))

    assert field["yesNo"] == {"yesCount": 2, "noCount": 1, "yesPercent": 67, "noPercent": 33}


@pytest.mark.parametrize(
    ("field_type", "values", "expected"),
    [
        ("single_choice", ["A", "A", "B"], [("A", 2, 67), ("B", 1, 33), ("C", 0, 0)]),
        ("multiple_choice", [["A", "B"], ["A"], []], [("A", 2, 100), ("B", 1, 50), ("C", 0, 0)]),
        ("single_choice", [], [("A", 0, None), ("B", 0, None), ("C", 0, None)]),
    ],
    ids=["single choice", "multiple choice", "unanswered"],
)
def test_option_shares_are_of_the_fields_answers(
    answer_field, worker_client, field_type, values, expected
):
    form = answer_field(values, type=field_type, options=["A", "B", "C"])

    [field] = get_fields(worker_client, form)

    assert pick_rows(field["options"], "option", "count", "percent") == expected


def test_each_product_has_its_image_and_statistics(factory, answer_field, admin_client):
    image = upload_media(admin_client).json
    cola_id = str(factory.create_product(image_id=image["id"]).id)
    water_id = str(factory.create_product("Mineral water").id)
    form = answer_field(
        [{cola_id: 2}, {cola_id: 14, water_id: None}],
        type="product_list",
        product_ids=[cola_id, water_id],
    )

    [field] = get_fields(admin_client, form)

    assert pick_rows(field["products"], "name", "imageUrl", "answerCount", "number") == [
        ("Cola 600 ml", image["url"], 2, {"mean": 8, "min": 2, "max": 14}),
        ("Mineral water", None, 0, None),
    ]


def test_yes_no_product_has_shares(factory, answer_field, worker_client):
    product_id = str(factory.create_product().id)
    form = answer_field(
        [{product_id: True}, {product_id: False}],
        type="product_list",
        product_ids=[product_id],
        product_value_type="yes_no",
    )

    assert get_fields(worker_client, form)[0]["products"][0]["yesNo"]["yesPercent"] == 50


def test_text_field_samples_the_five_latest_answers(answer_field, worker_client):
    [field] = get_fields(worker_client, answer_field("abcdef", type="text"))

    assert [sample["value"] for sample in field["samples"]] == ["f", "e", "d", "c", "b"]


def test_photo_field_samples_its_urls(answer_field, worker_client):
    urls = [f"/media/{uuid4()}", f"/media/{uuid4()}"]

    [field] = get_fields(worker_client, answer_field([urls], type="photo"))

    assert [sample["value"] for sample in field["samples"]] == [urls]


def test_only_the_latest_save_counts(worker_client, visit_id, form):
    save_capture(worker_client, visit_id, form, {"facings": 7}, "09:10")
    save_capture(worker_client, visit_id, form, {"facings": 1}, "09:05")
    check_out(worker_client, visit_id)

    assert get_fields(worker_client, form)[0]["number"] == {"mean": 7, "min": 7, "max": 7}


def test_deleted_capture_does_not_count(worker_client, visit_id, form):
    capture = save_capture(worker_client, visit_id, form, {"facings": 7}).json
    worker_client.delete(f"/captures/{capture['id']}")
    check_out(worker_client, visit_id)

    assert get_fields(worker_client, form)[0]["answerCount"] == 0


def test_open_and_cancelled_visits_do_not_count(worker_client, store, form):
    visit_ids = [check_in(worker_client, store).json["id"] for _ in range(2)]
    for visit_id in visit_ids:
        save_capture(worker_client, visit_id, form, {"facings": 7})
    cancel_visit(worker_client, visit_ids[0])

    assert get_fields(worker_client, form)[0]["answerCount"] == 0


def test_survey_is_reported_like_a_form(worker_client, visit_id, survey):
    save_response(worker_client, visit_id, survey, {"facings": 4})
    check_out(worker_client, visit_id)

    report = get_report(worker_client, "answers", surveyId=survey.id)

    assert (report["name"], report["fields"][0]["number"]["mean"]) == ("Store manager survey", 4)


def test_report_needs_exactly_one_source(worker_client, form, survey):
    error = get_report(worker_client, "answers", formId=form.id, surveyId=survey.id)

    assert error["code"] == get_report(worker_client, "answers")["code"] == "invalid_input"


@pytest.mark.parametrize("parameter", ["userId", "storeId", "chain"])
def test_filter_restricts_the_answers(
    admin_client, worker, worker_client, other_worker_client, store, stores, form, parameter
):
    submit_answers(worker_client, store, form, {"facings": 1})
    submit_answers(other_worker_client, stores[0], form, {"facings": 2})
    value = {"userId": worker.id, "storeId": store.id, "chain": "Mercadia"}[parameter]

    assert list_answer_values(admin_client, form, **{parameter: value}) == [1]


def test_answers_outside_the_range_are_excluded(answer_field, worker_client):
    form = answer_field([1])

    assert list_answer_values(worker_client, form, startDate=TUESDAY, endDate=TUESDAY) == []


def test_removed_option_keeps_its_answers(answer_field, edit_form, worker_client):
    form = answer_field(["B"], type="single_choice", options=["A", "B", "C"])
    edit_form(form, build_field(type="single_choice", options=["A", "C"]))

    [field] = get_fields(worker_client, form)

    assert pick_rows(field["options"], "option", "count") == [("A", 0), ("C", 0), ("B", 1)]


@pytest.fixture
def retyped_form(answer_field, edit_form, worker_client, store):
    """The key `facings` is a number in version 1 and text in version 2."""
    form = answer_field([4])
    edit_form(form, build_field(type="text"))
    submit_answers(worker_client, store, form, {"facings": "Full"}, formVersion=2)
    return form


def test_key_whose_type_changed_has_a_summary_per_type(retyped_form, worker_client):
    fields = get_fields(worker_client, retyped_form)

    assert pick_rows(fields, "type", "version", "removed", "answerCount") == [
        ("text", 2, False, 1),
        ("number", 1, True, 1),
    ]


@pytest.mark.parametrize(("version", "expected"), [(None, ["Full"]), (1, [4])])
def test_field_version_selects_the_type_to_list(retyped_form, worker_client, version, expected):
    assert list_answer_values(worker_client, retyped_form, fieldVersion=version) == expected


def test_listed_answer_leads_to_its_visit(worker_client, store, form):
    visit_id = submit_answers(worker_client, store, form, {"facings": 3})

    page = get_report(worker_client, "answers/responses", formId=form.id, fieldKey="facings")

    assert pick_rows(page["items"], "value", "userName", "storeName", "createdAt", "visitId") == [
        (3, "Lucía Ríos", "Mercadia Durango", "2026-03-16T15:05:00Z", visit_id)
    ]


def test_pages_list_the_answers_newest_first(answer_field, worker_client):
    assert list_answer_values(worker_client, answer_field([1, None, 0, 3]), limit=2) == [3, 0, 1]


@pytest.mark.parametrize(
    ("field_type", "values", "query", "expected"),
    [
        ("single_choice", ["A", "AB"], {"option": "A"}, ["A"]),
        ("multiple_choice", [["A", "AB"], ["AB"]], {"option": "A"}, [["A", "AB"]]),
        ("yes_no", [True, False], {"yesNo": "false"}, [False]),
    ],
)
def test_list_shows_the_answers_behind_a_share(
    answer_field, worker_client, field_type, values, query, expected
):
    form = answer_field(values, type=field_type, options=["A", "AB"])

    assert list_answer_values(worker_client, form, **query) == expected


def test_list_shows_the_values_of_one_product(factory, answer_field, worker_client):
    cola_id, water_id = (str(factory.create_product().id) for _ in range(2))
    form = answer_field(
        [{cola_id: 2, water_id: 5}, {water_id: 6}],
        type="product_list",
        product_ids=[cola_id, water_id],
    )

    assert list_answer_values(worker_client, form, productId=cola_id) == [2]


def test_unknown_field_key_is_not_found(worker_client, form):
    error = get_report(worker_client, "answers/responses", formId=form.id, fieldKey="price")

    assert error["code"] == "not_found"
