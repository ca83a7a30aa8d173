"""Checks every endpoint against tests/access/endpoints.py."""

from uuid import uuid4

import pytest

from tests.access.cases import ADMIN_ONLY, EVERY_ROLE, NEW_ID_PREFIX, Case
from tests.access.coverage import find_case_endpoint, list_id_parameters
from tests.access.endpoints import CASES, PUBLIC_ENDPOINTS
from tests.support.database_rows import load_all_rows
from vereda.openapi import list_endpoints

for_each_case = pytest.mark.parametrize("case", CASES, ids=lambda case: case.request_line)
for_each_id = pytest.mark.parametrize(
    ("case", "index", "placeholder"),
    [
        pytest.param(case, index, placeholder, id=f"{case.request_line} {placeholder}")
        for case in CASES
        for index, placeholder in enumerate(case.placeholders)
    ],
)


def find_values(values, response):
    reply = str(response.headers).encode() + response.data
    return [value for value in values if value.encode() in reply]


def test_every_endpoint_is_public_or_has_a_case(migrated_app):
    covered_endpoints = {find_case_endpoint(migrated_app, case) for case in CASES}

    assert set(list_endpoints(migrated_app)) - covered_endpoints == PUBLIC_ENDPOINTS


def test_every_id_parameter_occurs_in_a_case(migrated_app):
    uncovered_parameters = list_id_parameters(migrated_app)
    assert ("POST /forms", "productIds") in uncovered_parameters

    for case in CASES:
        endpoint = find_case_endpoint(migrated_app, case)
        uncovered_parameters -= {(endpoint, name) for name in case.id_parameters}

    assert uncovered_parameters == set()


@pytest.mark.usefixtures("driver")
def test_only_public_endpoints_accept_an_anonymous_caller(migrated_app):
    def is_rejected(endpoint):
        method, path = endpoint.format(id=uuid4(), version=1).split()
        return migrated_app.test_client().open(path, method=method).status_code == 401

    accepting_endpoints = {item for item in list_endpoints(migrated_app) if not is_rejected(item)}

    assert accepting_endpoints == PUBLIC_ENDPOINTS


@for_each_case
def test_only_the_listed_roles_may_call_the_endpoint(driver, case):
    for role in EVERY_ROLE:
        response = driver.send_request(case, role)

        expected_statuses = (200, 201, 202, 204) if role in case.roles else (403,)
        assert response.status_code in expected_statuses, (role, response.json)


@for_each_case
def test_reply_has_no_id_or_name_from_outside_the_callers_scope(driver, case):
    for role in case.roles:
        response = driver.send_request(case, role)

        assert find_values(driver.list_hidden_values(role), response) == [], role


def test_counts_and_totals_do_not_depend_on_another_organisation(driver):
    def read_replies():
        cases = [case for case in CASES if case.request_line.startswith("GET")]
        return {case.request_line: driver.send_request(case, "admin").data for case in cases}

    with driver.remove_foreign_organisation():
        expected_replies = read_replies()

    assert read_replies() == expected_replies


@for_each_id
def test_id_from_outside_the_callers_scope_is_refused_and_changes_nothing(
    driver, engine, case, index, placeholder
):
    for role in case.roles:
        for hidden_id in driver.list_hidden_ids(placeholder.removeprefix(NEW_ID_PREFIX), role):
            response = driver.send_request(case, role, {index: hidden_id})

            assert response.status_code == case.get_refusal_status(placeholder), role
            assert load_all_rows(engine) == driver.initial_rows


@pytest.mark.parametrize("name", ["user", "zone", "store", "product", "form", "survey"])
def test_ids_filter_omits_a_row_of_another_organisation(driver, name):
    own_id = driver.own.ids_by_role["admin"][name]
    foreign_id = driver.foreign.ids_by_role["admin"][name]
    case = Case(f"GET /{name}s?ids={own_id},{foreign_id}", ADMIN_ONLY)

    response = driver.send_request(case, "admin")

    assert [item["id"] for item in response.json["items"]] == [own_id]
