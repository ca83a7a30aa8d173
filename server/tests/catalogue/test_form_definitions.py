"""Field definitions and versions, which behave alike in forms and surveys."""

from dataclasses import dataclass
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import build_field


@dataclass
class Resource:
    path: str
    fields_parameter: str

    def replace_fields(self, client, fields):
        return client.patch(self.path, json={self.fields_parameter: fields})


@pytest.fixture(params=["form", "survey"])
def resource(request, factory):
    if request.param == "form":
        return Resource(f"/forms/{factory.create_form().id}", "fields")
    return Resource(f"/surveys/{factory.create_survey().id}", "questions")


@pytest.mark.parametrize(("version", "expected_label"), [(1, "Facings"), (2, "Price")])
def test_edit_keeps_every_version(admin_client, worker_client, resource, version, expected_label):
    resource.replace_fields(admin_client, [build_field(label="Price")])

    response = worker_client.get(f"{resource.path}/versions/{version}")

    assert response.json[resource.fields_parameter][0]["label"] == expected_label


def test_saving_identical_fields_creates_no_version(admin_client, resource, factory):
    fields = [build_field(type="product_list", productIds=[factory.create_product().id], max=12.5)]

    versions = [resource.replace_fields(admin_client, fields).json["version"] for _ in range(2)]

    assert versions == [2, 2]


def test_concurrent_edits_get_distinct_versions(admin_client, resource):
    edits = [
        partial(resource.replace_fields, admin_client, [build_field(label=label)])
        for label in "ABCD"
    ]

    responses = run_concurrently(*edits)

    assert sorted(response.json["version"] for response in responses) == [2, 3, 4, 5]


@pytest.mark.parametrize("version", [0, 2, 10**30])
def test_unknown_version_is_not_found(admin_client, resource, version):
    assert admin_client.get(f"{resource.path}/versions/{version}").status_code == 404


def test_version_is_hidden_from_another_organisation(create_client, other_factory, resource):
    client = create_client(other_factory.create_user())

    assert client.get(f"{resource.path}/versions/1").status_code == 404


def test_product_of_another_organisation_is_not_found(admin_client, other_factory, resource):
    field = build_field(type="product_list", productIds=[other_factory.create_product().id])

    assert resource.replace_fields(admin_client, [field]).status_code == 404


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"type": "single_choice"}, "options must not be empty"),
        ({"type": "multiple_choice", "options": ["A", "A "]}, "options contains 'A' 2 times"),
        ({"type": "product_list"}, "productIds must not be empty"),
        ({"min": 5, "max": 1}, "min 5.0 is greater than max 1.0"),
        ({"key": "facings"}, "key contains 'facings' 2 times"),
    ],
)
def test_invalid_definition_names_the_cause(admin_client, resource, overrides, expected_message):
    fields = [build_field(), build_field(key="price") | overrides]

    assert expected_message in resource.replace_fields(admin_client, fields).json["message"]
