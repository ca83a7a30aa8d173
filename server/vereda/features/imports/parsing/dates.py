"""Dates in English, Spanish and Portuguese spellings."""

import datetime as dt
import re
from collections.abc import Iterable
from contextlib import suppress
from enum import Enum, auto

from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.parsing.text import fold_text
from vereda.features.imports.parsing.weekdays import WEEKDAY_BY_NAME

MONTH_BY_NAME = {
    name[:length]: month
    for names in (
        "january february march april may june july august september october november december",
        "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre",
        "janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro",
    )
    for month, name in enumerate(names.split(), start=1)
    for length in (3, 4, len(name))
}
IGNORED_WORDS = {"de", "del", "of", "st", "nd", "rd", "th", "o", "feira", *WEEKDAY_BY_NAME}
TIME_SUFFIX = re.compile(r"[ t]\d{1,2}:\d{2}.*")
NUMBER_OR_WORD = re.compile(r"\d+|[^\W\d]+")


class DateOrder(Enum):
    YEAR_FIRST = auto()
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that a file's numeric dates prove, as 31/01/2026 does, if they agree."""
    proven_orders: set[DateOrder] = set()
    for text in set(texts):
        date_by_order = _interpret_date(text)
        if len(date_by_order) == 1 and all(part.isdigit() for part in _split_date(text)):
            proven_orders.update(date_by_order)
    proven_orders.discard(DateOrder.YEAR_FIRST)
    return proven_orders.pop() if len(proven_orders) == 1 else None


def parse_date(text: str, date_order: DateOrder | None) -> dt.date:
    """Parse `text`. `date_order` decides only between two valid interpretations."""
    date_by_order = _interpret_date(text)
    dates = sorted(set(date_by_order.values()))
    if not dates:
        raise RowError(ImportErrorCode.INVALID_DATE, "expected a date such as 2026-03-16")
    if len(dates) == 1:
        return dates[0]
    if date_order is None:
        raise RowError(
            ImportErrorCode.AMBIGUOUS_DATE,
            f"the order of day and month is ambiguous; write {dates[0]} or {dates[1]}",
        )
    return date_by_order[date_order]


def _split_date(text: str) -> list[str]:
    parts = NUMBER_OR_WORD.findall(TIME_SUFFIX.sub("", fold_text(text)))
    return [part for part in parts if part not in IGNORED_WORDS]


def _interpret_date(text: str) -> dict[DateOrder, dt.date]:
    """Return the date for each order in which `text` is valid."""
    match _split_date(text):
        case [year, month, day] if len(year) == 4 and year.isdigit():
            parts_by_order = {DateOrder.YEAR_FIRST: (year, month, day)}
        case [first, second, year] if len(year) in (2, 4):
            parts_by_order = {
                DateOrder.DAY_FIRST: (year, second, first),
                DateOrder.MONTH_FIRST: (year, first, second),
            }
        case _:
            return {}
    date_by_order = {}
    for date_order, parts in parts_by_order.items():
        with suppress(ValueError, OverflowError):
            date_by_order[date_order] = _build_date(*parts)
    return date_by_order


def _build_date(year: str, month: str, day: str) -> dt.date:
    full_year = int(year) + 2000 if len(year) == 2 else int(year)
    return dt.date(full_year, MONTH_BY_NAME.get(month) or int(month), int(day))
