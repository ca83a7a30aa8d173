import pytest

from tests.support.reports import request_export


@pytest.fixture
def export_file(clients, supervisor_client):
    """Return a function that requests an export, runs its task and downloads its bytes."""

    def download_export(report="attendance", client=supervisor_client, **parameters):
        job_id = request_export(client, report, **parameters).json["id"]
        clients.task_queue.run_pending_tasks()
        return client.get(client.get(f"/exports/{job_id}").json["fileUrl"]).data

    return download_export


@pytest.fixture
def edit_form(admin_client):
    """Return a function that gives a form its next version."""

    def replace_fields(form, *fields):
        assert admin_client.patch(f"/forms/{form.id}", json={"fields": fields}).status_code == 200

    return replace_fields
