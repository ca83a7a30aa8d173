import io
from functools import partial

import pytest
from openpyxl import load_workbook

from tests.support.concurrency import run_concurrently
from tests.support.imports import get_counts
from vereda.features.imports import execution
from vereda.models.user import Role

STORES = "Code,Name,Latitude,Longitude\n1,Centro,19.44,-99.14\n2,Roma,95,-99.16\n"
LATITUDE_ERROR = {
    "row": 3,
    "field": "lat",
    "column": "Latitude",
    "value": "95",
    "code": "out_of_range",
    "message": "row 3, lat: Input should be less than or equal to 90 (received '95')",
}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/imports/preview"),
        ("POST", "/imports"),
        ("GET", "/imports/00000000-0000-4000-8000-000000000000"),
        ("GET", "/imports/template?resourceType=stores"),
    ],
)
def test_supervisor_may_not_import(supervisor_client, method, path):
    assert supervisor_client.open(path, method=method).status_code == 403


def test_preview_reports_counts_and_errors(import_client):
    preview = import_client.preview_file("stores", STORES)

    assert get_counts(preview) == (1, 0, 1)
    assert preview["errors"] == [LATITUDE_ERROR]


def test_preview_writes_nothing(import_client, clients):
    import_client.preview_file("stores", STORES)

    assert import_client.list_values("stores", "name") == []
    assert (clients.task_queue.pending_tasks, clients.object_storage.content_by_key) == ([], {})


def test_preview_describes_the_columns_when_a_required_field_is_unmapped(import_client):
    response = import_client.post_file("/imports/preview", "products", "SKU,Label\n1,\n2,Cola")

    assert response.status_code == 200
    assert response.json == {
        "worksheetName": None,
        "totalCount": 2,
        "columns": ["SKU", "Label"],
        "sampleValues": {"SKU": ["1", "2"], "Label": ["Cola"]},
        "columnMapping": {"sku": "SKU"},
        "fields": [
            {"name": "sku", "required": True},
            {"name": "name", "required": True},
            {"name": "active", "required": False},
        ],
        "missingFields": ["name"],
        "createdCount": 0,
        "updatedCount": 0,
        "errorCount": 0,
        "errors": [],
    }


def test_import_refuses_an_unmapped_required_field(import_client):
    response = import_client.post_file("/imports", "products", "SKU,Label\n1,Cola")

    assert (response.status_code, response.json["details"]) == (422, {"missingFields": ["name"]})


def test_import_applies_the_column_mapping(import_client):
    import_client.import_file("products", "SKU,Label\n1,Cola", {"name": "Label"})

    assert import_client.list_values("products", "sku", "name") == [("1", "Cola")]


@pytest.mark.parametrize("mapping", [{"name": "Absent"}, {"price": "Name"}, ["Name"]])
def test_invalid_column_mapping_is_refused(import_client, mapping):
    response = import_client.post_file("/imports/preview", "stores", STORES, mapping)

    assert response.status_code == 422
    assert response.json["message"].startswith("columnMapping")


def test_request_without_a_file_is_refused(admin_client):
    response = admin_client.post("/imports", data={"resourceType": "stores"})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["file"])


def test_error_list_is_capped_while_the_count_is_exact(import_client):
    preview = import_client.preview_file("products", "sku,name\n" + "1,\n" * 250)

    assert (len(preview["errors"]), preview["errorCount"]) == (200, 250)


def test_job_is_running_until_a_worker_takes_it(import_client):
    job = import_client.get_job(import_client.start_import("stores", STORES))

    assert (job["status"], job["processedCount"], job["totalCount"]) == ("running", 0, 2)


def test_job_applies_valid_rows_and_reports_the_others(import_client):
    job = import_client.import_file("stores", STORES)

    assert (job["status"], job["processedCount"], get_counts(job)) == ("completed", 2, (1, 0, 1))
    assert job["errors"] == [LATITUDE_ERROR]
    assert import_client.list_values("stores", "name") == ["Centro"]


def test_failed_job_writes_no_row(import_client, monkeypatch):
    def raise_error(organisation):
        raise RuntimeError

    monkeypatch.setattr(execution, "rebuild_pending_stops", raise_error)

    job = import_client.import_file("stores", STORES)

    assert (job["status"], import_client.list_values("stores", "name")) == ("failed", [])


def test_job_of_a_demoted_admin_writes_nothing(import_client, factory, admin, clients):
    import_client.start_import("stores", STORES)
    factory.update_row(admin, role=Role.WORKER)

    clients.task_queue.run_pending_tasks()

    assert import_client.list_values("stores", "name") == []


def test_job_is_hidden_from_another_organisation(import_client, other_factory, create_client):
    job_id = import_client.start_import("stores", STORES)
    other_client = create_client(other_factory.create_user(role=Role.ADMIN))

    assert other_client.get(f"/imports/{job_id}").status_code == 404


def test_concurrent_imports_do_not_duplicate(import_client, celery):
    content = "name,lat,lng\n" + "".join(f"Store {index},19,-99\n" for index in range(500))
    job_ids = [import_client.start_import("stores", content) for _ in range(2)]

    run_concurrently(*(partial(celery.tasks["import_job.run"], job_id) for job_id in job_ids))

    counts = sorted(get_counts(import_client.get_job(job_id)) for job_id in job_ids)
    assert counts == [(0, 500, 0), (500, 0, 0)]


def test_uploaded_rows_are_deleted_after_a_day(import_client, clients, clock):
    import_client.import_file("stores", STORES)
    clock.advance_time(hours=24)

    clients.task_queue.run_periodic_task("import_job.delete_expired")

    assert clients.object_storage.content_by_key == {}


@pytest.mark.parametrize("language", ["en", "es"])
@pytest.mark.parametrize("file_format", ["xlsx", "csv"])
def test_templates_import_with_every_field_mapped(
    admin_client, import_client, file_format, language
):
    for resource_type in ("stores", "products", "users", "schedules"):
        query = {"resourceType": resource_type, "format": file_format, "language": language}
        content = admin_client.get("/imports/template", query_string=query).data

        preview = import_client.preview_file(resource_type, content)

        mapped_columns = [preview["columnMapping"][field["name"]] for field in preview["fields"]]
        assert mapped_columns == preview["columns"]
        assert get_counts(import_client.import_file(resource_type, content)) == (2, 0, 0)


def test_template_defaults_to_xlsx_in_the_request_language(admin_client):
    response = admin_client.get(
        "/imports/template?resourceType=stores", headers={"Accept-Language": "es-MX"}
    )

    assert response.headers["Content-Disposition"] == "attachment; filename=tiendas.xlsx"


def test_xlsx_template_formats_the_code_column_as_text(admin_client):
    content = admin_client.get("/imports/template?resourceType=stores").data

    assert load_workbook(io.BytesIO(content)).active.column_dimensions["A"].number_format == "@"
