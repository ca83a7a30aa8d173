"""Decides which column holds each field."""

import re
from collections.abc import Iterable
from functools import cache

from vereda.errors import ApiError, ErrorCode
from vereda.features.imports.fields import FieldSet, ImportField
from vereda.features.imports.parsing.text import clean_text, split_words
from vereda.features.imports.schemas import ColumnMapping

CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])|(?<=[A-Z]{2})(?=[A-Z][a-z]{2})")
STOP_WORDS = {"of", "the", "is", "de", "del", "la", "el", "da", "do", "e", "y"}
# Words that leave a header's meaning unchanged, as in "Chain name" or "Radius (m)".
QUALIFIERS = {
    *("name", "nombre", "nome", "description", "descripcion", "descricao"),
    *("full", "long", "completo", "completa"),
    *("m", "metres", "meters", "metros", "degrees", "grados", "gps"),
    *("required", "optional", "obligatorio", "obrigatorio", "opcional"),
}

Words = tuple[str, ...]


def resolve_mapping(
    columns: list[str], field_set: FieldSet, overrides: ColumnMapping
) -> ColumnMapping:
    """Apply `overrides`, and suggest one of the remaining columns for each other field."""
    chosen_mapping = {name: clean_text(column or "") or None for name, column in overrides.items()}
    _validate_mapping(chosen_mapping, columns, field_set)
    fields = [field for field in field_set.fields if field.name not in chosen_mapping]
    words_by_column = _split_headers(
        column for column in columns if column not in chosen_mapping.values()
    )
    suggested_mapping = _match_columns(words_by_column, fields, field_set)
    for field in fields:
        if field.required and field.name not in suggested_mapping:
            suggested_mapping |= _match_column_partially(words_by_column, field)
    return {**suggested_mapping, **chosen_mapping}


def count_known_headers(cells: list[str], field_set: FieldSet) -> int:
    return len(_match_columns(_split_headers(cells), field_set.fields, field_set))


def _validate_mapping(mapping: ColumnMapping, columns: list[str], field_set: FieldSet) -> None:
    field_names = [field.name for field in field_set.fields]
    for field_name, column in mapping.items():
        if field_name not in field_names:
            raise ApiError(
                ErrorCode.INVALID_INPUT,
                f"columnMapping: field {field_name!r} is not one of {', '.join(field_names)}",
            )
        if column is not None and column not in columns:
            raise ApiError(
                ErrorCode.INVALID_INPUT,
                f"columnMapping.{field_name}: the file has no column {column!r}",
            )


def _match_columns(
    words_by_column: dict[str, Words], fields: Iterable[ImportField], field_set: FieldSet
) -> dict[str, str]:
    """Give each field its best column, and remove that column from `words_by_column`."""
    neutral_words = QUALIFIERS.union(*_split_synonyms(field_set.subject_nouns))
    mapping = {}
    for field in fields:
        if column := _find_best_column(words_by_column, field, neutral_words):
            mapping[field.name] = column
            del words_by_column[column]
    return mapping


def _find_best_column(
    words_by_column: dict[str, Words], field: ImportField, neutral_words: set[str]
) -> str | None:
    """Return the shortest header that consists of the earliest synonym and `neutral_words`."""
    for synonym in _split_synonyms(field.synonyms):
        synonym_words = set(synonym)
        allowed_words = neutral_words | synonym_words
        columns = [
            column
            for column, words in words_by_column.items()
            if synonym_words <= set(words) <= allowed_words or "".join(words) == "".join(synonym)
        ]
        if columns:
            return min(columns, key=lambda column: len(words_by_column[column]))
    return None


def _match_column_partially(
    words_by_column: dict[str, Words], field: ImportField
) -> dict[str, str]:
    """Like `_match_columns`, but accept the first header that contains a synonym."""
    for synonym in _split_synonyms(field.synonyms):
        for column, words in words_by_column.items():
            if set(synonym) <= set(words):
                del words_by_column[column]
                return {field.name: column}
    return {}


def _split_headers(headers: Iterable[str]) -> dict[str, Words]:
    return {header: _split_header(header) for header in headers}


@cache
def _split_synonyms(synonyms: str) -> list[Words]:
    return [_split_header(synonym) for synonym in synonyms.split(",")]


def _split_header(header: str) -> Words:
    words = split_words(CAMEL_CASE_BOUNDARY.sub(" ", header))
    return tuple(word for word in words if word not in STOP_WORDS)
