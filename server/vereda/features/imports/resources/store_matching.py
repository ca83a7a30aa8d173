"""Recognises a store without its code, by name, address and position."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import product
from typing import NamedTuple
from uuid import UUID

from vereda.features.imports.parsing.text import fold_text
from vereda.features.imports.rows import Values
from vereda.geometry import Position
from vereda.models.store import Store

# About 5 m: the most that a coordinate moves when a file is saved with four decimals.
POSITION_TOLERANCE_DEGREES = 0.000_051
CELL_SIZE_DEGREES = 0.000_2

Cell = tuple[int, int]
# A name with an address or a grid cell
Bucket = tuple[str, str | Cell]


class StoreKey(NamedTuple):
    name: str
    address: str
    city: str
    position: Position | None


def _build_store_key(values: Values) -> StoreKey:
    return StoreKey(
        name=fold_text(values["name"]),
        address=fold_text(values.get("address", "")),
        city=fold_text(values.get("city", "")),
        position=Position(values["lat"], values["lng"]) if "lat" in values else None,
    )


class StoreMatcher:
    """Indexes stores by address and by grid cell, because thousands may share one name."""

    def __init__(self, stores: Iterable[Store]) -> None:
        self._entries_by_bucket: dict[Bucket, list[tuple[UUID, StoreKey]]] = defaultdict(list)
        for store in stores:
            self.add_store(store.id, vars(store))

    def add_store(self, store_id: UUID, values: Values) -> None:
        key = _build_store_key(values)
        self._entries_by_bucket[key.name, key.address].append((store_id, key))
        if key.position:
            cell = (_get_cell_index(key.position.lat), _get_cell_index(key.position.lng))
            self._entries_by_bucket[key.name, cell].append((store_id, key))

    def find_store_ids(self, values: Values) -> list[UUID]:
        """Return the stores with an equal key or, if there is none, with a compatible one."""
        key = _build_store_key(values)
        locations = _list_nearby_cells(key.position) if key.position else [key.address]
        entries = [
            entry
            for location in locations
            for entry in self._entries_by_bucket.get((key.name, location), ())
        ]
        equal_ids = [store_id for store_id, other in entries if other == key]
        return equal_ids or [store_id for store_id, other in entries if _are_compatible(key, other)]


def _are_compatible(key: StoreKey, other: StoreKey) -> bool:
    if key.position and other.position:
        return (
            abs(key.position.lat - other.position.lat) <= POSITION_TOLERANCE_DEGREES
            and abs(key.position.lng - other.position.lng) <= POSITION_TOLERANCE_DEGREES
            and _are_equal_or_blank(key.address, other.address)
        )
    return bool(key.address) and _are_equal_or_blank(key.city, other.city)


def _are_equal_or_blank(text: str, other_text: str) -> bool:
    return text == other_text or not text or not other_text


def _list_nearby_cells(position: Position) -> list[Cell]:
    return list(product(_get_nearby_indexes(position.lat), _get_nearby_indexes(position.lng)))


def _get_nearby_indexes(degrees: float) -> range:
    return range(
        _get_cell_index(degrees - POSITION_TOLERANCE_DEGREES),
        _get_cell_index(degrees + POSITION_TOLERANCE_DEGREES) + 1,
    )


def _get_cell_index(degrees: float) -> int:
    return int(degrees // CELL_SIZE_DEGREES)
