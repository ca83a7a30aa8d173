"""Schemathesis sends valid and invalid input to every operation of openapi.json.

Random ids would stop at 404, so generated values are merged into the valid requests of
tests/access/endpoints.py.
"""

import json
from urllib.parse import parse_qsl, urlsplit

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from dev.settings import SERVER_DIRECTORY
from tests.access.coverage import find_case_endpoint
from tests.access.endpoints import CASES

RANDOM_SEED = 1
EXAMPLE_COUNT = 25
DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
ENDPOINTS = [
    f"{method.upper()} {path}" for path, methods in DOCUMENT["paths"].items() for method in methods
]
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema(migrated_app):
    # Harvesting constants from the imported modules is slow, and their set differs between runs.
    config = schemathesis.Config.from_dict({"analysis": {"constants": {"enabled": False}}})
    schema = schemathesis.openapi.from_dict(DOCUMENT, config=config)
    schema.app = migrated_app
    return schema


def build_request_strategy(operation):
    has_input = operation.query or operation.body
    modes = GenerationMode if has_input else [GenerationMode.POSITIVE]
    return st.one_of([operation.as_strategy(mode) for mode in modes])


def merge_values(data, valid_values, generated_values):
    """Return `valid_values` with a drawn subset of `generated_values`."""
    if not isinstance(generated_values, dict):
        return generated_values
    drawn_values = {
        name: value for name, value in generated_values.items() if data.draw(st.booleans())
    }
    return valid_values | drawn_values


def merge_valid_case(data, request, case, driver):
    """Give `request` the credentials and real ids of `case`."""
    role = data.draw(st.sampled_from(case.roles))
    method, url, payload = case.build_request(driver.list_own_ids(case, role))
    if case.file_content:
        payload["file"] = case.file_content
    url_map = request.operation.app.url_map
    _, path_parameters = url_map.bind("localhost").match(urlsplit(url).path, method)
    if "id" in path_parameters:
        request.path_parameters["id"] = str(path_parameters["id"])
    request.query = merge_values(data, dict(parse_qsl(urlsplit(url).query)), request.query)
    request.body = merge_values(data, payload, request.body)
    request.headers.update(driver.build_headers(case, role))


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_reply_is_no_server_error_and_matches_the_document(driver, schema, endpoint):
    method, path = endpoint.split()
    cases = [case for case in CASES if find_case_endpoint(schema.app, case) == endpoint]

    @seed(RANDOM_SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(request=build_request_strategy(schema[path][method]), data=st.data())
    def send_request(request, data):
        if cases:
            merge_valid_case(data, request, data.draw(st.sampled_from(cases)), driver)
        request.call_and_validate(checks=CHECKS)

    driver.restore_rows()
    send_request()
