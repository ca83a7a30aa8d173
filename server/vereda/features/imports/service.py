"""The request side of an import: reads the upload, then previews it or hands it to a job."""

import io
from itertools import islice

from pydantic_core import to_json

from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.errors import ApiError, ErrorCode
from vereda.features.imports.fields import FIELD_SET_BY_RESOURCE_TYPE, FieldSet
from vereda.features.imports.mapping import count_known_headers, resolve_mapping
from vereda.features.imports.parsing.text import shorten_text
from vereda.features.imports.plan import ImportContext
from vereda.features.imports.reading.table import Table, read_table
from vereda.features.imports.resources import IMPORTER_BY_RESOURCE_TYPE
from vereda.features.imports.rows import map_rows
from vereda.features.imports.schemas import (
    ColumnMapping,
    ImportFieldSchema,
    ImportPreview,
    ImportUpload,
)
from vereda.jobs import create_job
from vereda.models.import_job import ImportJob
from vereda.models.user import Language

SAMPLE_VALUE_COUNT = 3
SAMPLED_ROW_COUNT = 100


def preview_import(upload: ImportUpload, caller: Caller, language: Language) -> ImportPreview:
    field_set = FIELD_SET_BY_RESOURCE_TYPE[upload.resource_type]
    table, mapping = _read_upload(upload, field_set)
    missing_fields = _list_missing_fields(mapping, field_set)
    rows = [] if missing_fields else map_rows(table, mapping)
    importer = IMPORTER_BY_RESOURCE_TYPE[upload.resource_type](ImportContext(caller, language))
    importer.plan_rows(rows)
    return ImportPreview(
        **dict(importer.plan.build_result(len(rows), mapping)),
        worksheet_name=table.worksheet_name,
        total_count=len(table.rows),
        columns=list(table.index_by_column),
        sample_values={column: _list_samples(table, column) for column in table.index_by_column},
        column_mapping=mapping,
        fields=[ImportFieldSchema.model_validate(field) for field in field_set.fields],
        missing_fields=missing_fields,
    )


def create_import(upload: ImportUpload, caller: Caller, language: Language) -> ImportJob:
    """Read the file now, so that an unusable one is refused instead of failing its job."""
    field_set = FIELD_SET_BY_RESOURCE_TYPE[upload.resource_type]
    table, mapping = _read_upload(upload, field_set)
    if missing_fields := _list_missing_fields(mapping, field_set):
        raise ApiError(
            ErrorCode.INVALID_INPUT,
            f"columnMapping: required fields have no column: {', '.join(missing_fields)}",
            {"missingFields": missing_fields},
        )
    job = create_job(
        ImportJob,
        caller,
        resource_type=upload.resource_type,
        column_mapping=mapping,
        language=language,
        total_count=len(table.rows),
    )
    content = io.BytesIO(to_json(map_rows(table, mapping)))
    get_clients().object_storage.put_object(job.object_key, content, "application/json")
    return job


def _read_upload(upload: ImportUpload, field_set: FieldSet) -> tuple[Table, ColumnMapping]:
    table = read_table(upload.file.read(), lambda cells: count_known_headers(cells, field_set))
    return table, resolve_mapping(list(table.index_by_column), field_set, upload.column_mapping)


def _list_missing_fields(mapping: ColumnMapping, field_set: FieldSet) -> list[str]:
    return [
        field.name for field in field_set.fields if field.required and not mapping.get(field.name)
    ]


def _list_samples(table: Table, column: str) -> list[str]:
    texts = (table.get_text(row, column) for row in table.rows[:SAMPLED_ROW_COUNT])
    return [shorten_text(text) for text in islice(filter(None, texts), SAMPLE_VALUE_COUNT)]
