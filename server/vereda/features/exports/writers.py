"""Writes a table row by row, so that memory use does not depend on the row count."""

import csv
import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from vereda.features.exports.schemas import ExportFormat
from vereda.features.exports.table import CellType, Table, build_row_formatter

Rows = Iterable[Sequence[Any]]

FORMULA_PREFIXES = frozenset("=+-@\t\r\n")
CSV_HOURS_DECIMALS = 4
INVALID_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
# Excel shows ### for a timestamp in a narrower column.
MIN_COLUMN_WIDTH = 20
MAX_COLUMN_WIDTH = 50


@dataclass(frozen=True)
class FileFormat:
    content_type: str
    write_file: Callable[[Path, Table, Rows], None]


def write_csv(path: Path, table: Table, rows: Rows) -> None:
    format_row = build_row_formatter(
        table,
        {
            CellType.TEXT: _escape_formula,
            CellType.HOURS: partial(round, ndigits=CSV_HOURS_DECIMALS),
        },
    )
    with path.open("w", encoding="utf-8", newline="") as file:
        # Excel reads a file as UTF-8 only when it starts with a byte order mark.
        file.write("\ufeff")
        writer = csv.writer(file)
        writer.writerow(_escape_formula(column.header) for column in table.columns)
        writer.writerows(map(format_row, rows))


def write_xlsx(path: Path, table: Table, rows: Rows) -> None:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(table.title)
    format_row = build_row_formatter(
        table,
        {
            CellType.TEXT: partial(_create_text_cell, sheet),
            CellType.HOURS: partial(_create_hours_cell, sheet),
        },
    )
    _write_header(sheet, table)
    try:
        for row in rows:
            sheet.append(format_row(row))
    finally:
        # Only saving deletes the temporary file in which openpyxl buffers the rows.
        workbook.save(path)


def _escape_formula(text: str) -> str:
    return f"'{text}" if text[:1] in FORMULA_PREFIXES else text


def _write_header(sheet: Worksheet, table: Table) -> None:
    sheet.freeze_panes = "A2"
    cells = []
    for number, column in enumerate(table.columns, start=1):
        width = min(max(len(column.header) + 2, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
        sheet.column_dimensions[get_column_letter(number)].width = width
        cell = _create_text_cell(sheet, column.header)
        cell.font = Font(bold=True)
        cells.append(cell)
    sheet.append(cells)


def _create_text_cell(sheet: Worksheet, text: str) -> Cell:
    cell = WriteOnlyCell(sheet, INVALID_XML_CHARACTERS.sub(" ", text))
    # openpyxl infers a formula from a leading "=", and an error from text such as "#N/A".
    cell.data_type = "s"
    return cell


def _create_hours_cell(sheet: Worksheet, hours: float) -> Cell:
    """Round only the display, so that a sum of the cells is exact."""
    cell = WriteOnlyCell(sheet, hours)
    cell.number_format = "0.00"
    return cell


FILE_FORMATS = {
    ExportFormat.CSV: FileFormat("text/csv", write_csv),
    ExportFormat.XLSX: FileFormat(
        "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
        write_xlsx,
    ),
}
