import io
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file

from vereda.authorization import allow_roles, get_caller
from vereda.features.exports.documentation import SPREADSHEET_RESPONSES
from vereda.features.imports import service
from vereda.features.imports.errors import FileTooLargeError
from vereda.features.imports.reading.table import MAX_FILE_BYTES
from vereda.features.imports.schemas import (
    ImportJobSchema,
    ImportPreview,
    ImportTemplateQuery,
    ImportUpload,
)
from vereda.features.imports.templates import build_template
from vereda.jobs import get_own_job
from vereda.language import get_request_language
from vereda.models.import_job import ImportJob
from vereda.models.user import Role

# Leaves room for the other parts of the multipart body.
MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024

blueprint = APIBlueprint("imports", __name__, url_prefix="/imports")


@blueprint.before_request
def limit_body_size() -> None:
    request.max_content_length = MAX_BODY_BYTES
    if (request.content_length or 0) > MAX_BODY_BYTES:
        raise FileTooLargeError(MAX_FILE_BYTES, "bytes")


@blueprint.post("/preview")
@allow_roles(Role.ADMIN)
@blueprint.input(ImportUpload, location="form_and_files", arg_name="upload")
@blueprint.output(ImportPreview)
def preview_import(upload: ImportUpload) -> ImportPreview:
    """Report what importing the file would do, without writing or geocoding."""
    return service.preview_import(upload, get_caller(), get_request_language())


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(ImportUpload, location="form_and_files", arg_name="upload")
@blueprint.output(ImportJobSchema, status_code=202)
def create_import(upload: ImportUpload) -> ImportJob:
    """Start a job that applies the file's valid rows in one transaction."""
    return service.create_import(upload, get_caller(), get_request_language())


@blueprint.get("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.output(ImportJobSchema)
def get_import(id: UUID) -> ImportJob:
    return get_own_job(ImportJob, id, get_caller())


@blueprint.get("/template")
@allow_roles(Role.ADMIN)
@blueprint.input(ImportTemplateQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="application/octet-stream")
@blueprint.doc(responses=SPREADSHEET_RESPONSES)
def download_import_template(query: ImportTemplateQuery) -> Response:
    language = query.language or get_request_language()
    template = build_template(query.resource_type, query.format, language)
    return send_file(
        io.BytesIO(template.content),
        mimetype=template.content_type,
        as_attachment=True,
        download_name=template.name,
    )
