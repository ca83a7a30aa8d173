import pytest

from tests.support.records import clock_in
from tests.support.reports import get_report, read_csv, request_export, submit_answers
from vereda.models.user import Role

LIST_PATHS = ["attendance", "visits", "visits/by-person", "answers/responses"]
REPORT_PATHS = [*LIST_PATHS, "visits/by-chain", "answers"]

parametrize_roles = pytest.mark.parametrize(
    ("client_name", "expected_names"),
    [
        ("admin_client", {"Lucía Ríos", "Diego Luna"}),
        ("supervisor_client", {"Lucía Ríos"}),
        ("other_worker_client", {"Diego Luna"}),
    ],
)


@pytest.fixture
def query(form):
    """Parameters that satisfy every report; each ignores those that it does not take."""
    return {"formId": str(form.id), "fieldKey": "facings"}


@pytest.fixture
def two_workers_records(factory, create_client, worker, other_worker, store, form):
    factory.create_schedule(worker, [store])
    factory.create_schedule(other_worker, [store])
    for client in map(create_client, (worker, other_worker)):
        clock_in(client)
        submit_answers(client, store, form, {"facings": 1})


@pytest.fixture
def foreign_admin_client(create_client, other_factory):
    return create_client(other_factory.create_user(role=Role.ADMIN))


@parametrize_roles
@pytest.mark.parametrize("path", LIST_PATHS)
def test_items_follow_the_callers_scope(
    request, two_workers_records, query, path, client_name, expected_names
):
    report = get_report(request.getfixturevalue(client_name), path, **query)

    assert {item["userName"] for item in report["items"]} == expected_names


@parametrize_roles
@pytest.mark.parametrize("report", ["attendance", "attendance_totals", "visits", "answers"])
def test_export_follows_the_requesters_scope(
    request, two_workers_records, export_file, form, report, client_name, expected_names
):
    form_id = str(form.id) if report == "answers" else None

    rows = read_csv(export_file(report, request.getfixturevalue(client_name), formId=form_id))

    assert {row["Person"] for row in rows} == expected_names


def test_aggregates_follow_the_callers_scope(two_workers_records, supervisor_client, query):
    assert get_report(supervisor_client, "attendance")["totals"]["daysPresent"] == 1
    assert get_report(supervisor_client, "visits")["totalCount"] == 1
    assert get_report(supervisor_client, "visits/by-chain")["items"][0]["totalCount"] == 1
    assert get_report(supervisor_client, "answers", **query)["responseCount"] == 1


@pytest.mark.parametrize("path", ["attendance", "visits", "visits/by-person", "visits/by-chain"])
def test_another_organisation_sees_no_items(two_workers_records, foreign_admin_client, path):
    assert get_report(foreign_admin_client, path)["items"] == []


def test_form_of_another_organisation_is_not_found(foreign_admin_client, query):
    assert get_report(foreign_admin_client, "answers", **query)["code"] == "not_found"


@pytest.mark.parametrize("path", REPORT_PATHS)
def test_user_outside_the_scope_is_not_found(supervisor_client, other_worker, query, path):
    report = get_report(supervisor_client, path, userId=other_worker.id, **query)

    assert report["code"] == "not_found"


def test_export_of_a_user_outside_the_scope_is_not_found(supervisor_client, other_worker):
    assert request_export(supervisor_client, userId=str(other_worker.id)).status_code == 404


@pytest.mark.parametrize("path", REPORT_PATHS)
def test_range_above_two_years_is_refused(admin_client, query, path):
    error = get_report(admin_client, path, startDate="2024-01-01", endDate="2026-01-01", **query)

    assert (error["code"], error["details"]) == ("range_too_long", {"maxDays": 731})


def test_export_range_above_two_years_is_refused(admin_client):
    assert request_export(admin_client, startDate="2020-01-01").json["code"] == "range_too_long"


def test_range_of_two_years_is_accepted(admin_client):
    report = get_report(admin_client, "attendance", startDate="2024-01-01", endDate="2025-12-31")

    assert len(report["series"]) == 731
