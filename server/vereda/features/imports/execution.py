"""The job side of an import: geocodes, then plans and applies the rows in one transaction."""

from psycopg2.errors import UniqueViolation
from pydantic_core import from_json
from sqlalchemy.exc import IntegrityError

from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.clients.geocoder import GeocodeMatch
from vereda.errors import ApiError, ErrorCode, ServiceUnavailableError
from vereda.features.imports.plan import ImportContext
from vereda.features.imports.resources import IMPORTER_BY_RESOURCE_TYPE, Importer
from vereda.features.imports.resources.stores import StoreImporter
from vereda.features.imports.rows import MappedRow
from vereda.features.organisation.locking import lock_organisation
from vereda.features.route.materialization import materialize_route_stops, rebuild_pending_stops
from vereda.jobs import report_progress
from vereda.models.import_job import ImportJob
from vereda.models.organisation import Organisation
from vereda.models.user import Role


def execute_import(job: ImportJob, caller: Caller) -> None:
    if caller.user.role is not Role.ADMIN:
        raise ApiError(ErrorCode.FORBIDDEN, f"The requester {caller.user.id} is no longer an admin")
    rows = _load_rows(job)
    # Geocoding can take minutes, so it precedes the lock.
    position_by_address = _geocode_new_stores(job, rows, caller)
    context = ImportContext(
        caller,
        job.language,
        position_by_address,
        lambda row_count: report_progress(job, max(row_count, len(position_by_address)), len(rows)),
    )

    # A concurrent import waits here, and then matches its rows with what this one has written.
    lock_organisation(caller.organisation)
    importer = IMPORTER_BY_RESOURCE_TYPE[job.resource_type](context)
    importer.plan_rows(rows)
    _apply_plan(importer, caller.organisation)

    result = importer.plan.build_result(len(rows), job.column_mapping)
    job.processed_count = len(rows)
    job.created_count = result.created_count
    job.updated_count = result.updated_count
    job.error_count = result.error_count
    job.errors = [error.model_dump(mode="json") for error in result.errors]


def _load_rows(job: ImportJob) -> list[MappedRow]:
    with get_clients().object_storage.open_object(job.object_key) as stream:
        return [MappedRow(*members) for members in from_json(stream.read())]


def _geocode_new_stores(
    job: ImportJob, rows: list[MappedRow], caller: Caller
) -> dict[str, GeocodeMatch | None]:
    geocoder = get_clients().geocoder
    unlocated_rows = [row for row in rows if "address" in row.texts and "lat" not in row.texts]
    if geocoder is None or not unlocated_rows:
        return {}
    importer = StoreImporter(ImportContext(caller, job.language))
    importer.plan_rows(unlocated_rows)
    position_by_address = {}
    for address in importer.list_unlocated_addresses():
        position_by_address[address] = geocoder.geocode_address(address)
        report_progress(job, len(position_by_address), len(rows))
    return position_by_address


def _apply_plan(importer: Importer, organisation: Organisation) -> None:
    materialize_route_stops(organisation)
    try:
        importer.apply_plan()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            # The retry plans against the row that the other transaction has stored.
            raise ServiceUnavailableError("A concurrent write took one of the keys") from error
        raise
    rebuild_pending_stops(organisation)
