import tempfile
from collections.abc import Iterator
from pathlib import Path
from typing import IO

from sqlalchemy import func, select

from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.database import db, release_connection
from vereda.errors import ApiError, ErrorCode
from vereda.features.exports.report_tables import build_table
from vereda.features.exports.rules import build_file_name, validate_table_size
from vereda.features.exports.schemas import ExportFormat, ExportInput
from vereda.features.exports.table import Table
from vereda.features.exports.writers import FILE_FORMATS
from vereda.features.reports.service import prepare_report
from vereda.jobs import create_job, report_progress
from vereda.models.export import ExportJob
from vereda.models.job import JobStatus
from vereda.pagination import AnyRow

MAX_RUNNING_EXPORTS_PER_USER = 10
# Bounds memory by cells, because a row of answers can have thousands of them.
BATCH_CELL_COUNT = 50_000


def create_export(parameters: ExportInput, caller: Caller) -> ExportJob:
    prepare_report(parameters, caller)
    _validate_running_count(caller)
    # Building the table checks every id in `parameters`, and reads none of the rows.
    table = build_table(parameters, caller)
    return create_job(
        ExportJob,
        caller,
        parameters=parameters.model_dump(mode="json"),
        requester_role=caller.user.role,
        file_name=build_file_name(table, parameters),
        content_type=FILE_FORMATS[parameters.format].content_type,
    )


def write_export_file(job: ExportJob, caller: Caller) -> None:
    _require_unchanged_role(job, caller)
    parameters = ExportInput.model_validate(job.parameters)
    table = build_table(parameters, caller)
    rows = _stream_rows(job, table, parameters.format)
    with tempfile.TemporaryDirectory() as output_directory:
        path = Path(output_directory) / job.file_name
        FILE_FORMATS[parameters.format].write_file(path, table, rows)
        with path.open("rb") as file:
            get_clients().object_storage.put_object(job.object_key, file, job.content_type)


def open_export_file(job: ExportJob, caller: Caller) -> IO[bytes]:
    _require_unchanged_role(job, caller)
    if job.status is not JobStatus.COMPLETED:
        raise ApiError(ErrorCode.NOT_FOUND, f"id: export {job.id} is {job.status} and has no file")
    release_connection()
    try:
        return get_clients().object_storage.open_object(job.object_key)
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"id: export {job.id} has expired") from error


def _validate_running_count(caller: Caller) -> None:
    running_count = db.session.execute(
        select(func.count()).where(
            ExportJob.user_id == caller.user.id, ExportJob.status == JobStatus.RUNNING
        )
    ).scalar_one()
    if running_count >= MAX_RUNNING_EXPORTS_PER_USER:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The caller has {running_count} running exports, which is the maximum",
        )


def _require_unchanged_role(job: ExportJob, caller: Caller) -> None:
    if caller.user.role is not job.requester_role:
        raise ApiError(
            ErrorCode.FORBIDDEN,
            f"Export {job.id} was requested as '{job.requester_role}', not '{caller.user.role}'",
        )


def _stream_rows(job: ExportJob, table: Table, file_format: ExportFormat) -> Iterator[AnyRow]:
    """Read the rows through a server-side cursor, and report progress after each batch."""
    column_count = len(table.columns)
    total_count = db.session.execute(
        select(func.count()).select_from(table.statement.order_by(None).subquery())
    ).scalar_one()
    validate_table_size(file_format, total_count, column_count)
    processed_count = 0
    report_progress(job, processed_count, total_count)
    statement = table.statement.execution_options(yield_per=BATCH_CELL_COUNT // column_count + 1)
    for batch in db.session.connection().execute(statement).partitions():
        processed_count += len(batch)
        # Records uploaded since the count can add rows.
        validate_table_size(file_format, processed_count, column_count)
        yield from batch
        report_progress(job, processed_count, max(processed_count, total_count))
