from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from vereda.authorization import get_caller
from vereda.database import release_connection
from vereda.features.media import service
from vereda.features.media.rules import MAX_FILE_BYTES, STORED_CONTENT_TYPE
from vereda.features.media.schemas import MediaInput, MediaQuery, MediaSchema
from vereda.models.media import Media

MULTIPART_OVERHEAD_BYTES = 64 * 1024
CACHE_CONTROL = "private, max-age=31536000, immutable"

blueprint = APIBlueprint("media", __name__, url_prefix="/media")


@blueprint.before_request
def prepare_upload() -> None:
    if request.method == "POST":
        request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
        # Receiving the body can take minutes on a weak link.
        release_connection()


@blueprint.post("")
@blueprint.input(MediaInput, location="files", arg_name="payload")
@blueprint.output(MediaSchema, status_code=201)
@blueprint.doc(responses=[200])
def upload_media(payload: MediaInput) -> tuple[Media, int]:
    """Upload a JPEG, PNG or WebP image of up to 10 MB."""
    return service.upload_media(payload, get_caller()).to_response()


@blueprint.get("/<uuid:id>")
@blueprint.input(MediaQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type=STORED_CONTENT_TYPE)
def download_media(id: UUID, query: MediaQuery) -> Response:
    """Download a product image, or an image whose uploader is within the caller's scope."""
    with service.open_media(id, query.size, get_caller()) as file:
        return Response(
            file.read(), mimetype=STORED_CONTENT_TYPE, headers={"Cache-Control": CACHE_CONTROL}
        )
