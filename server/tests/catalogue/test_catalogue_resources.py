"""Behaviour that all admin-managed resources share."""

import pytest

from tests.support.factories import INSIDE_ZONE, build_field

PAYLOAD_BY_PATH = {
    "/users": {"name": "Ana Soto", "email": "ana@example.com"},
    "/stores": {"name": "Mercadia Roma", **INSIDE_ZONE},
    "/products": {"name": "Cola 600 ml", "sku": "007"},
    "/forms": {"name": "Shelf audit", "fields": [build_field()]},
    "/surveys": {
        "title": "Promotion",
        "questions": [build_field()],
        "activeFrom": "2026-03-01",
        "activeTo": "2026-03-31",
    },
}


@pytest.fixture(params=PAYLOAD_BY_PATH)
def path(request):
    return request.param


@pytest.fixture
def row(admin_client, path):
    return admin_client.post(path, json=PAYLOAD_BY_PATH[path]).json


def test_minimal_payload_creates_a_row(admin_client, path):
    response = admin_client.post(path, json=PAYLOAD_BY_PATH[path])

    assert response.status_code == 201
    assert {name: response.json[name] for name in PAYLOAD_BY_PATH[path]} == PAYLOAD_BY_PATH[path]


def test_created_row_is_listed(admin_client, path, row):
    assert admin_client.get(f"{path}?ids={row['id']}").json["items"] == [row]


def test_empty_patch_changes_nothing(admin_client, path, row):
    assert admin_client.patch(f"{path}/{row['id']}", json={}).json == row


def test_delete_deactivates_the_row(admin_client, path, row):
    assert admin_client.delete(f"{path}/{row['id']}").status_code == 204
    assert admin_client.get(f"{path}/{row['id']}").json == row | {"active": False}


def test_patch_reactivates_the_row(admin_client, path, row):
    admin_client.delete(f"{path}/{row['id']}")

    assert admin_client.patch(f"{path}/{row['id']}", json={"active": True}).json == row


def test_unchanged_list_answers_not_modified(worker_client, path):
    etag = worker_client.get(path).headers["ETag"]

    assert worker_client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_supervisor_may_not_write(supervisor_client, path, row):
    responses = [
        supervisor_client.post(path, json=PAYLOAD_BY_PATH[path]),
        supervisor_client.patch(f"{path}/{row['id']}", json={}),
        supervisor_client.delete(f"{path}/{row['id']}"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


@pytest.mark.parametrize("path", ["/forms", "/surveys"])
def test_creation_stores_the_first_version(admin_client, path, row):
    assert admin_client.get(f"{path}/{row['id']}/versions/1").json["version"] == 1
