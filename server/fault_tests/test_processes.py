"""The production processes work together."""

import pytest

from benchmarks.support.processes import wait_until
from fault_tests.support.client import send_request
from fault_tests.support.organisation import Organisation
from fault_tests.support.phone import OUTSIDE_POSITION, Phone


@pytest.fixture(scope="module")
def organisation(deployment):
    return Organisation(deployment)


@pytest.fixture
def phone(organisation):
    phone = Phone(organisation)
    phone.record_attendance("clock_in")
    return phone


def request_export(organisation):
    payload = {"report": "answers", "format": "csv", "formId": organisation.form_id}
    dates = {"startDate": str(organisation.today), "endDate": str(organisation.today)}
    return f"/exports/{organisation.admin.post('/exports', payload | dates)['id']}"


def open_breach_and_wait_for_push(deployment, phone):
    phone.position = OUTSIDE_POSITION
    phone.upload_pings()
    user_id = phone.client.user["id"]
    wait_until(lambda: deployment.push.has_message_about(user_id), "the push has arrived")


def test_photo_can_be_read_from_both_api_instances(deployment, phone):
    path = phone.upload_photo()

    responses = [
        send_request("GET", url + path, headers=phone.client.headers) for url in deployment.api_urls
    ]

    assert [response.headers["Content-Type"] for response in responses] == ["image/jpeg"] * 2


def test_stream_process_forwards_a_ping_from_an_api_process(deployment, organisation, phone):
    url = f"{deployment.stream_url}/live/stream"
    with send_request("GET", url, headers=organisation.supervisor.headers, stream=True) as stream:
        lines = filter(None, stream.iter_lines())
        assert next(lines) == b": connected"

        phone.upload_pings()

        assert next(lines) == b"event:ping"


def test_worker_imports_a_file(organisation):
    content = "code;name;lat;lng\n007;São João;-23,55;-46,63\n".encode()

    job_id = organisation.admin.post_file("/imports", {"resourceType": "stores"}, content)["id"]

    assert organisation.admin.wait_for_job(f"/imports/{job_id}")["status"] == "completed"
    assert organisation.admin.list_items("/stores", search="007")[0]["name"] == "São João"


def test_worker_exports_a_file(organisation, phone):
    phone.visit_store()

    job = organisation.admin.wait_for_job(request_export(organisation))

    _, row = organisation.admin.get(job["fileUrl"]).content.decode().splitlines()
    assert "Mercadia" in row


def test_unfinished_export_delays_neither_a_push_nor_a_reset_mail(
    deployment, organisation, phone, request
):
    job_worker = deployment.process_by_name["jobs-worker"]
    job_worker.kill()
    request.addfinalizer(job_worker.start)
    export_path = request_export(organisation)

    open_breach_and_wait_for_push(deployment, phone)
    phone.client.post("/auth/password-reset", {"email": phone.client.user["email"]})

    wait_until(lambda: deployment.mail_messages, "the mail has arrived")
    assert deployment.push.messages[0]["to"] == organisation.push_token
    assert deployment.mail_messages[0]["To"] == phone.client.user["email"]
    assert organisation.admin.get(export_path).json()["status"] == "running"


def test_worker_survives_losing_redis_during_a_task(deployment, organisation, phone):
    push_worker_log = deployment.process_by_name["push-worker"].log_path
    deployment.push.unblocked.clear()
    open_breach_and_wait_for_push(deployment, phone)
    deployment.redis.kill()
    wait_until(
        lambda: "Cannot connect" in push_worker_log.read_text(), "the worker is reconnecting"
    )
    deployment.push.unblocked.set()
    deployment.redis.start()

    other_phone = Phone(organisation)
    other_phone.record_attendance("clock_in")
    open_breach_and_wait_for_push(deployment, other_phone)

    assert "Unrecoverable error" not in push_worker_log.read_text()
