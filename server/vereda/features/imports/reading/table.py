"""Locates the table in a file: its worksheet or delimiter, its header and its data rows."""

from collections.abc import Callable
from dataclasses import dataclass
from itertools import islice
from statistics import median_high

from openpyxl.utils import get_column_letter

from vereda.features.imports.errors import FileErrorReason, FileTooLargeError, UnreadableFileError
from vereda.features.imports.parsing.numbers import is_number
from vereda.features.imports.parsing.text import clean_text, shorten_text
from vereda.features.imports.reading.csv_reader import read_csv_sheets
from vereda.features.imports.reading.sheet import Sheet, SheetRow
from vereda.features.imports.reading.xlsx_reader import read_xlsx_sheets

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 100_000
# One match proves no header, because a title such as "Store" has one too.
MIN_HEADER_MATCH_COUNT = 2
ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"

# Returns how many of a row's cells are headers of known fields.
MatchCounter = Callable[[list[str]], int]


@dataclass(frozen=True)
class Table:
    worksheet_name: str | None
    # Maps each column's unique header to the index of its cells.
    index_by_column: dict[str, int]
    rows: list[SheetRow]
    header_cell_count: int

    def get_text(self, row: SheetRow, column: str) -> str:
        return _get_cell_text(row, self.index_by_column[column])

    def has_extra_cells(self, row: SheetRow) -> bool:
        """Return whether an unquoted delimiter, other than a trailing one, shifts a CSV row."""
        return self.worksheet_name is None and row.cells[self.header_cell_count :] not in ([], [""])


def read_table(content: bytes, count_matches: MatchCounter) -> Table:
    sheets = [sheet for sheet in _read_sheets(content) if sheet.leading_rows]
    if not sheets:
        raise UnreadableFileError(FileErrorReason.EMPTY_FILE, "is empty")
    sheet = max(sheets, key=lambda candidate: _score_sheet(candidate, count_matches))
    header = _find_header(sheet.leading_rows, count_matches)
    # Concatenated or paginated exports repeat the header.
    data_rows = (
        row for row in sheet.rows if row.number > header.number and row.cells != header.cells
    )
    rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise FileTooLargeError(MAX_ROW_COUNT, "rows")
    if not rows:
        raise UnreadableFileError(
            FileErrorReason.EMPTY_FILE, f"has no data below the header in row {header.number}"
        )
    return Table(sheet.worksheet_name, _index_columns(header, rows), rows, len(header.cells))


def _read_sheets(content: bytes) -> list[Sheet]:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(MAX_FILE_BYTES, "bytes")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise UnreadableFileError(
            FileErrorReason.LEGACY_OR_ENCRYPTED_WORKBOOK,
            "is an Excel 97-2003 (.xls) or password-protected workbook; "
            "save it as XLSX or CSV without a password",
        )
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_sheets(content)
    return read_csv_sheets(content)


def _score_sheet(sheet: Sheet, count_matches: MatchCounter) -> tuple[int, int]:
    """Prefer the most known headers, then the most rows with several cells."""
    match_count = max(count_matches(row.cells) for row in sheet.leading_rows)
    split_row_count = sum(len(row.cells) > 1 for row in sheet.leading_rows)
    return match_count if match_count >= MIN_HEADER_MATCH_COUNT else 0, split_row_count


def _find_header(rows: list[SheetRow], count_matches: MatchCounter) -> SheetRow:
    best_row = max(rows, key=lambda row: count_matches(row.cells))
    if count_matches(best_row.cells) >= MIN_HEADER_MATCH_COUNT:
        return best_row
    # Title rows are narrower than the table.
    table_width = median_high(map(_count_filled_cells, rows))
    first_row = next(row for row in rows if _count_filled_cells(row) > table_width / 2)
    if any(is_number(cell) or "@" in cell for cell in first_row.cells):
        # The table starts with data, so it gets a blank header.
        return SheetRow(first_row.number - 1, [""] * len(first_row.cells))
    return first_row


def _index_columns(header: SheetRow, rows: list[SheetRow]) -> dict[str, int]:
    """Skip empty columns, and identify a blank or repeated header by its column letter."""
    filled_indexes = {
        index for row in (header, *rows) for index, cell in enumerate(row.cells) if cell.strip()
    }
    index_by_column: dict[str, int] = {}
    for index in sorted(filled_indexes):
        letter = get_column_letter(index + 1)
        column = shorten_text(_get_cell_text(header, index)) or letter
        while column in index_by_column:
            column = f"{column} ({letter})"
        index_by_column[column] = index
    return index_by_column


def _count_filled_cells(row: SheetRow) -> int:
    return sum(bool(cell.strip()) for cell in row.cells)


def _get_cell_text(row: SheetRow, index: int) -> str:
    return clean_text(row.cells[index]) if index < len(row.cells) else ""
