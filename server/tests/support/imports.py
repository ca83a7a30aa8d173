import io
import json
from operator import itemgetter

from openpyxl import Workbook
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart


class ImportClient:
    """Calls the import endpoints. `content` is the file's bytes, or its text in UTF-8."""

    def __init__(self, http_client, task_queue):
        self._http_client = http_client
        self._task_queue = task_queue

    def post_file(self, path, resource_type, content, mapping=None):
        file = io.BytesIO(content.encode() if isinstance(content, str) else content)
        data = {"resourceType": resource_type, "file": FileStorage(file, "upload")}
        if mapping is not None:
            data["columnMapping"] = json.dumps(mapping)
        boundary, body = encode_multipart(data)
        content_type = f"multipart/form-data; boundary={boundary}"
        return self._http_client.post(path, data=body, content_type=content_type)

    def preview_file(self, resource_type, content, mapping=None):
        return self.post_file("/imports/preview", resource_type, content, mapping).json

    def start_import(self, resource_type, content, mapping=None):
        return self.post_file("/imports", resource_type, content, mapping).json["id"]

    def get_job(self, job_id):
        return self._http_client.get(f"/imports/{job_id}").json

    def import_file(self, resource_type, content, mapping=None):
        job_id = self.start_import(resource_type, content, mapping)
        self._task_queue.run_pending_tasks()
        return self.get_job(job_id)

    def list_values(self, resource_type, *field_names):
        """Return one value per stored item, or one tuple per item for several fields."""
        items = self._http_client.get(f"/{resource_type}").json["items"]
        return list(map(itemgetter(*field_names), items))


def get_counts(result):
    return result["createdCount"], result["updatedCount"], result["errorCount"]


def list_errors(result):
    return [(error["row"], error["field"], error["code"]) for error in result["errors"]]


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
