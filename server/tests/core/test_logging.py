import io
import json
import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from vereda.json_logging import create_json_formatter


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO)
    output = io.StringIO()
    handler = logging.StreamHandler(output)
    handler.setFormatter(create_json_formatter())
    logging.root.addHandler(handler)
    yield output
    logging.root.removeHandler(handler)


def read_last_record(log):
    return json.loads(log.getvalue().splitlines()[-1])


def test_record_describes_the_request(log, worker_client, worker):
    response = worker_client.get(f"/users/{worker.id}")

    expected_fields = {
        "request_id": response.headers["X-Request-ID"],
        "user_id": str(worker.id),
        "method": "GET",
        "route": "/users/<uuid:id>",
        "status": 200,
    }
    assert read_last_record(log).items() >= expected_fields.items()


def test_request_id_of_the_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/zones", headers={"X-Request-ID": "proxy-0001"})

    assert response.headers["X-Request-ID"] == "proxy-0001"


def test_malformed_request_id_is_replaced(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-ID": "x" * 65})

    assert len(response.headers["X-Request-ID"]) == 32


def test_log_has_no_query_string_or_token(log, worker_client):
    worker_client.get("/route/eta?lat=19.4412345&lng=-99.1412345")

    assert read_last_record(log)["route"] == "/route/eta"
    assert "19.4412345" not in log.getvalue()
    assert worker_client.environ_base["HTTP_AUTHORIZATION"][-20:] not in log.getvalue()


def test_query_string_is_removed_from_the_message_of_a_library(log):
    logging.getLogger("library").error("Error handling request GET %s", "/route/eta?lat=19.44")

    assert read_last_record(log)["event"] == "Error handling request GET /route/eta"


def test_row_that_a_database_error_quotes_is_not_logged(log, session):
    with pytest.raises(IntegrityError, match=r"19\.4412345") as error:
        session.execute(text("INSERT INTO location_ping (lat) VALUES (:lat)"), {"lat": 19.4412345})

    logging.getLogger("celery.app.trace").error("Task raised %r", error.value, exc_info=error.value)

    assert read_last_record(log)["exception"][0]["type"] == "IntegrityError"
    assert "19.4412345" not in log.getvalue()
