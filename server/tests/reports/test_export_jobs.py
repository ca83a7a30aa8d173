import io
import sys
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import PendingRollbackError

from tests.support.reports import pick_values, request_export
from vereda.database import db
from vereda.features.exports import rules
from vereda.models.user import Role

RETRY_TASK = "export_job.enqueue_stalled"
CLEANUP_TASK = "export_job.delete_expired"


@pytest.fixture
def job_url(schedule, supervisor_client):
    """A requested export of three stops, whose task has not run yet."""
    return f"/exports/{request_export(supervisor_client, 'visits', format='xlsx').json['id']}"


@pytest.fixture
def get_job(job_url, supervisor_client):
    return lambda *keys: pick_values(supervisor_client.get(job_url).json, *keys)


@pytest.fixture
def run_with_upload(clients):
    """Return a function that runs the pending tasks with a callback in place of the upload."""

    def run_tasks(callback):
        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setattr(clients.object_storage, "put_object", lambda *_: callback())
            clients.task_queue.run_pending_tasks()

    return run_tasks


def retry_stalled_jobs(clients):
    clients.clock.advance_time(minutes=1)
    clients.task_queue.run_periodic_task(RETRY_TASK)


def test_requested_job_is_running_without_a_file(get_job, job_url, supervisor_client):
    assert get_job("status", "fileUrl") == ("running", None)
    assert supervisor_client.get(f"{job_url}/file").status_code == 404


def test_completed_job_links_to_its_file(clients, get_job, job_url):
    clients.task_queue.run_pending_tasks()

    assert get_job("status", "processedCount", "fileUrl") == ("completed", 3, f"{job_url}/file")


def test_file_is_a_named_attachment(clients, job_url, supervisor_client):
    clients.task_queue.run_pending_tasks()

    disposition = supervisor_client.get(f"{job_url}/file").headers["Content-Disposition"]

    assert disposition == "attachment; filename=Visits_2026-03-16_2026-03-16.xlsx"


def test_file_name_has_a_safe_form_name(factory, admin_client):
    form = factory.create_form('Auditoría/"piso"')

    job = request_export(admin_client, "answers", formId=str(form.id), language="es").json

    assert job["fileName"] == "Resultados_Auditoria_piso_2026-03-16_2026-03-16.csv"


@pytest.mark.parametrize("suffix", ["", "/file"])
def test_job_is_hidden_from_everyone_but_the_requester(clients, job_url, admin_client, suffix):
    clients.task_queue.run_pending_tasks()

    assert admin_client.get(job_url + suffix).status_code == 404


def test_change_of_role_revokes_the_download(
    factory, clients, job_url, supervisor, supervisor_client
):
    clients.task_queue.run_pending_tasks()
    factory.update_row(supervisor, role=Role.WORKER)

    assert supervisor_client.get(f"{job_url}/file").status_code == 403


def test_deactivated_requester_gets_no_file(factory, clients, job_url, supervisor):
    factory.update_row(supervisor, active=False)

    clients.task_queue.run_pending_tasks()

    assert clients.object_storage.content_by_key == {}


def test_progress_is_visible_before_the_task_commits(get_job, run_with_upload):
    states = []

    def poll_job():
        # On the task's thread, the request would share its application context and session.
        with ThreadPoolExecutor() as executor:
            future = executor.submit(get_job, "status", "processedCount", "totalCount")
        states.append(future.result())

    run_with_upload(poll_job)

    assert states == [("running", 3, 3)]


def test_job_whose_message_was_lost_is_retried(clients, get_job):
    clients.task_queue.pending_tasks.clear()

    retry_stalled_jobs(clients)

    assert get_job("status") == ("completed",)


def test_job_whose_worker_died_is_retried(clients, get_job, run_with_upload):
    with pytest.raises(SystemExit):
        run_with_upload(sys.exit)

    retry_stalled_jobs(clients)

    assert get_job("status") == ("completed",)


def test_job_in_progress_is_not_run_a_second_time(clients, job_url, run_with_upload):
    upload = Mock(side_effect=lambda: retry_stalled_jobs(clients))

    run_with_upload(upload)

    assert upload.call_count == 1


def test_job_survives_a_brief_storage_outage(clients, get_job):
    clients.object_storage.available = False
    clients.task_queue.run_pending_tasks()
    clients.object_storage.available = True

    retry_stalled_jobs(clients)

    assert get_job("status") == ("completed",)


def test_job_survives_the_loss_of_its_database_connection(clients, get_job, run_with_upload):
    terminate_connection = select(func.pg_terminate_backend(func.pg_backend_pid()))
    with pytest.raises(PendingRollbackError):
        run_with_upload(lambda: db.session.execute(terminate_connection))

    retry_stalled_jobs(clients)

    assert get_job("status") == ("completed",)


def test_job_fails_after_three_interrupted_attempts(clients, get_job):
    clients.object_storage.available = False

    for _ in range(3):
        retry_stalled_jobs(clients)

    assert get_job("status", "errorCode") == ("failed", "service_unavailable")


def test_unexpected_exception_fails_the_job(get_job, run_with_upload):
    run_with_upload(Mock(side_effect=OSError("No space left on device")))

    assert get_job("status", "errorCode") == ("failed", "internal_error")


@pytest.mark.parametrize(
    ("file_format", "expected"),
    [("xlsx", ("failed", "excel_limit_exceeded")), ("csv", ("completed", None))],
)
def test_row_limit_applies_only_to_xlsx(
    monkeypatch, clients, schedule, admin_client, file_format, expected
):
    monkeypatch.setattr(rules, "MAX_EXCEL_ROW_COUNT", 2)
    job_id = request_export(admin_client, "visits", format=file_format).json["id"]

    clients.task_queue.run_pending_tasks()

    job = admin_client.get(f"/exports/{job_id}").json
    assert pick_values(job, "status", "errorCode") == expected


@pytest.mark.parametrize(("age_hours", "expected"), [(23, (200, 1)), (24, (404, 0))])
def test_job_and_file_are_deleted_after_24_hours(
    clients, job_url, supervisor_client, age_hours, expected
):
    clients.task_queue.run_pending_tasks()
    clients.clock.advance_time(hours=age_hours)

    clients.task_queue.run_periodic_task(CLEANUP_TASK)

    file_count = len(clients.object_storage.content_by_key)
    assert (supervisor_client.get(job_url).status_code, file_count) == expected


def test_eleventh_running_export_is_refused(admin_client):
    status_codes = [request_export(admin_client).status_code for _ in range(11)]

    assert status_codes == [202] * 10 + [429]


@pytest.mark.parametrize(
    "parameters",
    [{"report": "answers"}, {"report": "attendance", "chain": "Mercadia"}],
    ids=["answers without a form", "filter of another report"],
)
def test_inconsistent_parameters_are_rejected(admin_client, parameters):
    assert request_export(admin_client, **parameters).json["code"] == "invalid_input"


def test_download_holds_no_database_connection_while_it_uses_storage(
    monkeypatch, clients, engine, job_url, supervisor_client
):
    clients.task_queue.run_pending_tasks()
    connection_counts = []

    def open_object(key):
        connection_counts.append(engine.pool.checkedout())
        return io.BytesIO()

    monkeypatch.setattr(clients.object_storage, "open_object", open_object)

    supervisor_client.get(f"{job_url}/file")

    assert connection_counts == [0]
