"""What the CSV and XLSX readers produce, and the size limits that they share."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import NamedTuple

from vereda.features.imports.errors import FileTooLargeError

MAX_COLUMN_COUNT = 500
MAX_CELL_COUNT = 10_000_000
LEADING_ROW_COUNT = 30


class SheetRow(NamedTuple):
    # The number that a spreadsheet program shows beside the row.
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Sheet:
    """A candidate for the table: one worksheet, or a CSV file split at one delimiter."""

    # The first `LEADING_ROW_COUNT` rows, among which the header is expected.
    leading_rows: list[SheetRow]
    # All rows, read on demand.
    rows: Iterator[SheetRow]
    worksheet_name: str | None = None


def enumerate_filled_rows(cell_lists: Iterable[list[str]]) -> Iterator[SheetRow]:
    """Number the rows and skip the empty ones."""
    cell_count = 0
    for number, cells in enumerate(cell_lists, start=1):
        cell_count += max(len(cells), 1)
        if cell_count > MAX_CELL_COUNT:
            raise FileTooLargeError(MAX_CELL_COUNT, "cells")
        if any(cells[MAX_COLUMN_COUNT:]):
            raise FileTooLargeError(MAX_COLUMN_COUNT, "columns")
        if any(map(str.strip, cells)):
            yield SheetRow(number, cells[:MAX_COLUMN_COUNT])
