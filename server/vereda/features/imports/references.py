"""Finds the entity that a cell names."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from typing import TypeVar
from uuid import UUID

from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.parsing.text import fold_text
from vereda.features.imports.rows import MappedRow
from vereda.models.product import Product
from vereda.models.store import Store
from vereda.models.user import User

# The length of a GTIN-14, the longest barcode.
MAX_PADDED_CODE_LENGTH = 14

CodedT = TypeVar("CodedT", Store, Product)


class ReferenceIndex:
    """Resolves a text by the first of `key_names` that matches it, ignoring case and accents."""

    def __init__(self, entity_name: str, *key_names: str) -> None:
        self._entity_name = entity_name
        self._key_names = key_names
        self._ids_by_key: dict[tuple[str, str], set[UUID]] = defaultdict(set)

    def add_entity(self, entity_id: UUID, **keys: str | None) -> None:
        for key_name, text in keys.items():
            if text:
                self._ids_by_key[key_name, fold_text(text)].add(entity_id)

    def resolve_id(self, row: MappedRow, field_name: str) -> UUID:
        folded_text = fold_text(row.texts[field_name])
        for key_name in self._key_names:
            entity_ids = self._ids_by_key.get((key_name, folded_text), set())
            if len(entity_ids) == 1:
                return next(iter(entity_ids))
            if entity_ids:
                raise RowError(
                    ImportErrorCode.AMBIGUOUS_REFERENCE,
                    f"{len(entity_ids)} {self._entity_name}s have this {key_name}",
                    field_name,
                )
        raise RowError(
            ImportErrorCode.REFERENCE_NOT_FOUND,
            f"no active {self._entity_name} has this {' or '.join(self._key_names)}",
            field_name,
        )


def build_user_index(users: Iterable[User]) -> ReferenceIndex:
    index = ReferenceIndex("user", "email", "code", "name")
    for user in users:
        if user.active:
            index.add_entity(user.id, email=user.email, code=user.code, name=user.name)
    return index


def find_by_code(
    entity_by_code: Mapping[str, CodedT], row: MappedRow, field_name: str
) -> CodedT | None:
    """Return the entity with the row's code. Reject a code that has lost its leading zeros."""
    code = row.texts[field_name]
    if code in entity_by_code or not code.isdigit():
        return entity_by_code.get(code)
    for length in range(len(code) + 1, MAX_PADDED_CODE_LENGTH + 1):
        entity = entity_by_code.get(code.zfill(length))
        if entity and fold_text(entity.name) == fold_text(row.texts["name"]):
            raise RowError(
                ImportErrorCode.CODE_SAVED_AS_NUMBER,
                f"{entity.name!r} is stored as {code.zfill(length)!r}; restore the leading zeros",
                field_name,
            )
    return None
