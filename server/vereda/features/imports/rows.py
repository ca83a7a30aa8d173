"""Rows reduced to their mapped cells, and their conversion to validated values."""

import re
from collections.abc import Callable
from typing import Any, NamedTuple

from pydantic import ValidationError

from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.fields import FieldSet
from vereda.features.imports.reading.table import Table
from vereda.features.imports.schemas import ColumnMapping
from vereda.schemas import Schema

BLANK_TEXTS = {"", "-", "n/a", "n/d", "null"}
# #N/A, #REF!, #¡VALOR!, #NAME? and the like
SPREADSHEET_ERROR = re.compile(r"#(N/[AD]|[¡¿]?[A-ZÚ/0]+[!?])")
ERROR_CODE_BY_PYDANTIC_TYPE = {
    "string_too_long": ImportErrorCode.TOO_LONG,
    "greater_than_equal": ImportErrorCode.OUT_OF_RANGE,
    "less_than_equal": ImportErrorCode.OUT_OF_RANGE,
}

Values = dict[str, Any]


class MappedRow(NamedTuple):
    number: int
    # Maps a field name to its cell's text. Blank cells and unmapped fields are absent.
    texts: dict[str, str]
    has_extra_cells: bool


def map_rows(table: Table, mapping: ColumnMapping) -> list[MappedRow]:
    mapped_rows = []
    for row in table.rows:
        texts = {
            field_name: text
            for field_name, column in mapping.items()
            if column and (text := table.get_text(row, column)).lower() not in BLANK_TEXTS
        }
        mapped_rows.append(MappedRow(row.number, texts, table.has_extra_cells(row)))
    return mapped_rows


def parse_row(row: MappedRow, field_set: FieldSet) -> Values:
    """Return the value of each filled cell, by field name."""
    if row.has_extra_cells:
        raise RowError(
            ImportErrorCode.EXTRA_CELLS,
            "the row has more cells than the header; quote the values that contain the delimiter",
        )
    values = {}
    for field in field_set.fields:
        if field.name in row.texts:
            values[field.name] = parse_cell(row, field.name, field.parse_text)
        elif field.required:
            raise RowError(ImportErrorCode.MISSING_VALUE, "a value is required", field.name)
    return values


def parse_cell(row: MappedRow, field_name: str, parse_text: Callable[[str], object]) -> object:
    text = row.texts[field_name]
    if SPREADSHEET_ERROR.fullmatch(text):
        raise RowError(ImportErrorCode.SPREADSHEET_ERROR, "the cell's formula failed", field_name)
    try:
        return parse_text(text)
    except RowError as error:
        error.field_name = field_name
        raise


def validate_values(values: Values, patch_schema: type[Schema]) -> Values:
    """Apply the API's rules for the resource, and return the values by model attribute."""
    try:
        return patch_schema.model_validate(values).model_dump(by_alias=False, exclude_unset=True)
    except ValidationError as error:
        problem = error.errors()[0]
        field_name = str(problem["loc"][0])
        code = ERROR_CODE_BY_PYDANTIC_TYPE.get(problem["type"], ImportErrorCode.INVALID_VALUE)
        if field_name == "email":
            code = ImportErrorCode.INVALID_EMAIL
        raise RowError(code, problem["msg"], field_name) from error
