from enum import StrEnum
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import Field, Json, WithJsonSchema

from vereda.features.exports.schemas import ExportFormat
from vereda.features.imports.errors import ImportErrorCode
from vereda.jobs import JobSchema
from vereda.models.import_job import ImportResourceType
from vereda.models.user import Language
from vereda.schemas import Schema

MAX_LISTED_ERROR_COUNT = 200


class ImportFieldName(StrEnum):
    CODE = "code"
    NAME = "name"
    CHAIN = "chain"
    ADDRESS = "address"
    CITY = "city"
    LAT = "lat"
    LNG = "lng"
    RADIUS_M = "radiusM"
    ACTIVE = "active"
    SKU = "sku"
    EMAIL = "email"
    ROLE = "role"
    ZONE = "zone"
    SUPERVISOR = "supervisor"
    USER = "user"
    WEEKDAYS = "weekdays"
    STORE = "store"
    SEQ = "seq"
    VALID_FROM = "validFrom"
    VALID_TO = "validTo"


# Maps a field name to a column header. Null leaves the field unmapped.
ColumnMapping = dict[str, str | None]


class ImportUpload(Schema):
    resource_type: ImportResourceType
    file: UploadFile
    column_mapping: Annotated[Json[ColumnMapping], WithJsonSchema({"type": "string"})] = Field(
        default_factory=dict,
        description="A JSON object from field name to column header, which overrides the "
        "suggested mapping. Null leaves a field unmapped; an omitted field keeps its suggestion.",
    )


class ImportRowError(Schema):
    row: int = Field(description="The row number that a spreadsheet program shows.")
    field: ImportFieldName | None
    column: str | None
    value: str | None
    code: ImportErrorCode
    message: str


class ImportResult(Schema):
    """Every data row is counted once: as created, as updated or as an error."""

    created_count: int
    updated_count: int
    error_count: int
    errors: list[ImportRowError] = Field(
        description=f"The first {MAX_LISTED_ERROR_COUNT} rejected rows."
    )


class ImportFieldSchema(Schema):
    name: ImportFieldName
    required: bool


class ImportPreview(ImportResult):
    worksheet_name: str | None
    total_count: int
    columns: list[str]
    sample_values: dict[str, list[str]] = Field(description="The first values of each column.")
    column_mapping: ColumnMapping
    fields: list[ImportFieldSchema]
    missing_fields: list[ImportFieldName] = Field(
        description="Required fields without a column. No row is checked until this is empty."
    )


class ImportJobSchema(ImportResult, JobSchema):
    resource_type: ImportResourceType


class ImportTemplateQuery(Schema):
    resource_type: ImportResourceType
    format: ExportFormat = ExportFormat.XLSX
    language: Language | None = Field(None, description="Defaults to `Accept-Language`.")
