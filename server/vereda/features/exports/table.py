"""Describes the contents of an export independently of its file format."""

import datetime as dt
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from typing import Any
from zoneinfo import ZoneInfo

from vereda.features.exports.labels import get_label
from vereda.models.user import Language
from vereda.pagination import AnySelect

LIST_SEPARATOR = "; "

Cells = list[Any]
Converter = Callable[[Any], object]


class CellType(Enum):
    TEXT = auto()
    TEXT_LIST = auto()
    # A key of `LABELS`.
    LABEL = auto()
    BOOLEAN = auto()
    NUMBER = auto()
    HOURS = auto()
    METRES = auto()
    DATE = auto()
    TIMESTAMP = auto()


@dataclass(frozen=True)
class Column:
    header: str
    cell_type: CellType


@dataclass(frozen=True)
class Table:
    title: str
    language: Language
    timezone: str
    columns: list[Column]
    statement: AnySelect
    # The name of the form or survey, for the file name.
    subject: str = ""
    # Maps a row of `statement` to one value per column; None is a blank cell.
    extract_cells: Callable[[Sequence[Any]], Cells] = list


def build_row_formatter(
    table: Table, format_converters: dict[CellType, Converter]
) -> Callable[[Sequence[Any]], Cells]:
    """Return a function that localizes a row. `format_converters` must handle `CellType.TEXT`."""
    converter_by_type = _build_converters(table, format_converters[CellType.TEXT])
    converter_by_type.update(format_converters)
    converters = [
        (index, converter_by_type[column.cell_type])
        for index, column in enumerate(table.columns)
        if column.cell_type in converter_by_type
    ]

    def format_row(row: Sequence[Any]) -> Cells:
        cells = table.extract_cells(row)
        for index, convert in converters:
            if (value := cells[index]) is not None:
                cells[index] = convert(value)
        return cells

    return format_row


def _build_converters(table: Table, convert_text: Converter) -> dict[CellType, Converter]:
    timezone = ZoneInfo(table.timezone)
    boolean_labels = {
        True: get_label("yes", table.language),
        False: get_label("no", table.language),
    }

    def convert_to_local_time(instant: dt.datetime) -> dt.datetime:
        return instant.astimezone(timezone).replace(microsecond=0, tzinfo=None)

    return {
        CellType.TEXT_LIST: lambda items: convert_text(LIST_SEPARATOR.join(items)),
        CellType.LABEL: lambda key: get_label(key, table.language),
        CellType.BOOLEAN: boolean_labels.get,
        CellType.METRES: round,
        CellType.TIMESTAMP: convert_to_local_time,
    }
