"""Lists and ranges of weekdays in English, Spanish and Portuguese. 1 is Monday."""

import re

from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.parsing.text import fold_text

MONDAY = 1
FRIDAY = 5
WEEKDAY_BY_NAME = {
    name: weekday
    for names in (
        "monday tuesday wednesday thursday friday saturday sunday",
        "lunes martes miercoles jueves viernes sabado domingo",
        "segunda terca quarta quinta sexta sabado domingo",
    )
    for weekday, name in enumerate(names.split(), start=1)
}
WEEKDAY_BY_SYMBOL = {
    **{str(weekday): weekday for weekday in range(1, 8)},
    # Portuguese counts from Sunday: "2ª" is Monday.
    **{f"{weekday + 1}a": weekday for weekday in range(1, 6)},
    # The Spanish initial of Wednesday.
    "x": 3,
}
EVERY_DAY_KEYWORDS = {"daily", "every day", "diario", "todos los dias", "todos os dias"}

PORTUGUESE_SUFFIX = re.compile(r"(?<=a)[ -]?feiras?")
HYPHEN = re.compile(r" ?[-\N{EN DASH}] ?")
RANGE_WORD = re.compile(r" (?:to|through|a|al|hasta|ate) ")
LIST_SEPARATOR = re.compile(r"[ ,;/|+&]+")
CONNECTING_WORDS = {"", "and", "y", "e", "from", "de"}


def parse_weekdays(text: str) -> list[int]:
    folded_text = fold_text(text.replace(".ª", "ª").replace(".", " "))
    if folded_text in EVERY_DAY_KEYWORDS:
        return list(range(1, 8))
    # Each range becomes one term without spaces: "mon-fri" or "mon..fri".
    compact_text = RANGE_WORD.sub("..", HYPHEN.sub("-", PORTUGUESE_SUFFIX.sub("", folded_text)))
    terms = [term for term in LIST_SEPARATOR.split(compact_text) if term not in CONNECTING_WORDS]
    if not terms:
        raise _build_invalid_error()
    return sorted({weekday for term in terms for weekday in _parse_term(term)})


def _parse_term(term: str) -> list[int]:
    if ".." in term:
        first_name, _, last_name = term.partition("..")
        return _expand_range(_parse_weekday(first_name), _parse_weekday(last_name))
    weekdays = [_parse_weekday(name) for name in term.split("-")]
    if len(weekdays) != 2:
        return weekdays
    # "Mon-Fri" is a working week, but route plans also write "Tue-Thu" for two visits a week.
    first, last = weekdays
    weekday_range = _expand_range(first, last)
    if weekday_range == weekdays or (first == MONDAY and last >= FRIDAY):
        return weekday_range
    raise RowError(
        ImportErrorCode.AMBIGUOUS_WEEKDAYS,
        "the hyphen may mark a range or a list; write 'Tue to Thu' or 'Tue, Thu'",
    )


def _expand_range(first: int, last: int) -> list[int]:
    if first <= last:
        return list(range(first, last + 1))
    return [*range(first, 8), *range(1, last + 1)]


def _parse_weekday(word: str) -> int:
    if word in WEEKDAY_BY_SYMBOL:
        return WEEKDAY_BY_SYMBOL[word]
    # A prefix of the plural covers "sat", "saturday" and "saturdays".
    weekdays = {day for name, day in WEEKDAY_BY_NAME.items() if f"{name}s".startswith(word)}
    if not word or not weekdays:
        raise _build_invalid_error()
    if len(weekdays) > 1:
        raise RowError(
            ImportErrorCode.AMBIGUOUS_WEEKDAYS,
            f"{word!r} abbreviates several weekdays; write at least three letters",
        )
    return weekdays.pop()


def _build_invalid_error() -> RowError:
    return RowError(
        ImportErrorCode.INVALID_WEEKDAYS, "expected weekdays such as 'Mon, Wed' or 'Mon to Fri'"
    )
