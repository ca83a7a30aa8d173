from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from vereda.authorization import get_caller
from vereda.features.exports import service
from vereda.features.exports.documentation import SPREADSHEET_RESPONSES
from vereda.features.exports.schemas import ExportInput, ExportJobSchema
from vereda.jobs import get_own_job
from vereda.models.export import ExportJob

blueprint = APIBlueprint("exports", __name__, url_prefix="/exports")


@blueprint.post("")
@blueprint.input(ExportInput, arg_name="payload")
@blueprint.output(ExportJobSchema, status_code=202)
def create_export(payload: ExportInput) -> ExportJob:
    """Start building a file of the records that the caller may read. It is kept for 24 hours."""
    return service.create_export(payload, get_caller())


@blueprint.get("/<uuid:id>")
@blueprint.output(ExportJobSchema)
def get_export(id: UUID) -> ExportJob:
    return get_own_job(ExportJob, id, get_caller())


@blueprint.get("/<uuid:id>/file")
@blueprint.output(FileSchema(), content_type="application/octet-stream")
@blueprint.doc(responses=SPREADSHEET_RESPONSES)
def download_export(id: UUID) -> Response:
    job = get_own_job(ExportJob, id, get_caller())
    file = service.open_export_file(job, get_caller())
    response = send_file(file, job.content_type, as_attachment=True, download_name=job.file_name)
    response.cache_control.no_store = True
    return response
