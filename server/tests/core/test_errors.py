import pytest
from sqlalchemy.exc import OperationalError

from tests.support.factories import ZONE_POLYGON
from vereda import app as app_module


def test_validation_message_names_the_parameter_and_value(admin_client):
    response = admin_client.get("/zones?limit=5000")

    assert response.json["message"] == (
        "limit: Input should be less than or equal to 1000 (received '5000')"
    )


def test_validation_message_never_echoes_a_password(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"password": "secret" * 200})

    assert response.status_code == 422
    assert "secret" not in response.text


def test_malformed_json_answers_422(admin_client):
    response = admin_client.post("/zones", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")


def test_deeply_nested_json_answers_422(anonymous_client):
    response = anonymous_client.post("/auth/login", data="[" * 100_000 + "]" * 100_000)

    assert response.status_code == 422
    assert "recursion limit exceeded" in response.json["message"]


def test_body_above_2_mb_answers_413(anonymous_client):
    response = anonymous_client.post("/auth/login", data=b" " * (2 * 1024 * 1024 + 1))

    assert (response.status_code, response.json["code"]) == (413, "too_large")


@pytest.mark.parametrize("name", ["a\0b", "\ud800"], ids=["nul", "surrogate"])
def test_text_that_postgresql_cannot_store_answers_422(admin_client, name):
    response = admin_client.post("/zones", json={"name": name, "polygon": ZONE_POLYGON})

    assert response.status_code == 422


def test_unknown_path_uses_the_error_format(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, sorted(response.json)) == (404, ["code", "details", "message"])


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [(OperationalError("COMMIT", None, ConnectionError()), 503), (RuntimeError(), 500)],
)
def test_failed_commit_answers_5xx_and_stores_nothing(
    admin_client, monkeypatch, error, expected_status
):
    def raise_error():
        raise error

    with monkeypatch.context() as patch:
        patch.setattr(app_module, "commit_transaction", raise_error)
        response = admin_client.post("/zones", json={"name": "Centro", "polygon": ZONE_POLYGON})

    assert response.status_code == expected_status
    assert admin_client.get("/zones").json["items"] == []
