"""Imports stores. The key is the code or, without one, the name, address and position."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from vereda.catalogue import has_content_changes
from vereda.clients import get_clients
from vereda.database import db
from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.fields import STORE_FIELDS
from vereda.features.imports.parsing.text import split_words
from vereda.features.imports.persistence import build_record_sets, load_entities, write_changes
from vereda.features.imports.plan import Change, ImportContext, ImportPlan
from vereda.features.imports.references import find_by_code
from vereda.features.imports.resources.store_matching import StoreMatcher
from vereda.features.imports.rows import MappedRow, Values, parse_row, validate_values
from vereda.features.stores.schemas import StorePatch
from vereda.features.stores.service import select_covering_zone_id
from vereda.models.store import Store


class StoreImporter:
    def __init__(self, context: ImportContext) -> None:
        self.plan = ImportPlan[Store](context.report_progress)
        self._context = context
        stores = load_entities(Store, context.caller)
        self._store_by_id = {store.id: store for store in stores}
        self._store_by_code = {store.code: store for store in stores if store.code}
        self._planned_id_by_code: dict[str, UUID] = {}
        # Stays None when every row and every stored store has a code.
        self._matcher: StoreMatcher | None = None

    def plan_rows(self, rows: Sequence[MappedRow]) -> None:
        stores = self._store_by_id.values()
        if any("code" not in row.texts for row in rows) or any(not store.code for store in stores):
            self._matcher = StoreMatcher(stores)
        _unify_spellings(rows, "chain")
        _unify_spellings(rows, "city")
        self.plan.process_rows(rows, self._plan_row)

    def list_unlocated_addresses(self) -> list[str]:
        """Return the distinct addresses of the planned new stores that have no position."""
        return sorted(
            {
                _format_full_address(change.values)
                for change in self.plan.change_by_id.values()
                if change.stored is None and "lat" not in change.values
            }
        )

    def apply_plan(self) -> None:
        changes = self.plan.change_by_id.values()
        self._assign_zones()
        for change in changes:
            if change.stored and has_content_changes(change.stored, change.values):
                change.values["version"] = change.stored.version + 1
        write_changes(Store, changes, self._context.caller)

    def _assign_zones(self) -> None:
        """Give each new or moved store the zone that covers it."""
        org_id = self._context.caller.organisation.id
        positions = [
            {"id": change.id, "lat": change.values["lat"], "lng": change.values["lng"]}
            for change in self.plan.change_by_id.values()
            if change.get_changed_values().keys() & {"lat", "lng"}
        ]
        for source in build_record_sets(Store, positions):
            covering_zone_id = select_covering_zone_id(org_id, source.c.lat, source.c.lng)
            for store_id, zone_id in db.session.execute(select(source.c.id, covering_zone_id)):
                self.plan.change_by_id[store_id].values["zone_id"] = zone_id

    def _plan_row(self, row: MappedRow) -> None:
        values = _parse_store(row)
        known_id = self._find_id_by_code(row) or self._find_id_by_location(values)
        store_id = known_id or uuid4()
        stored = self._store_by_id.get(store_id)
        if stored is None and "lat" not in values:
            values |= self._locate_address(values)
        self.plan.add_change(
            row, Change(store_id, stored, values), "code" if "code" in values else "name"
        )
        if "code" in values:
            self._planned_id_by_code[values["code"]] = store_id
        if self._matcher and known_id is None:
            self._matcher.add_store(store_id, values)

    def _find_id_by_code(self, row: MappedRow) -> UUID | None:
        if "code" not in row.texts:
            return None
        stored = find_by_code(self._store_by_code, row, "code")
        return stored.id if stored else self._planned_id_by_code.get(row.texts["code"])

    def _find_id_by_location(self, values: Values) -> UUID | None:
        store_ids = self._matcher.find_store_ids(values) if self._matcher else []
        if "code" in values:
            # A new code is given to a stored store that has none; two codes are two stores.
            store_ids = [store_id for store_id in store_ids if self._is_without_code(store_id)]
        if len(store_ids) > 1:
            raise RowError(
                ImportErrorCode.AMBIGUOUS_REFERENCE,
                f"{len(store_ids)} stores have this name and location; identify them by code",
                "name",
            )
        return store_ids[0] if store_ids else None

    def _is_without_code(self, store_id: UUID) -> bool:
        stored = self._store_by_id.get(store_id)
        change = self.plan.change_by_id.get(store_id)
        return not (stored and stored.code) and not (change and "code" in change.values)

    def _locate_address(self, values: Values) -> Values:
        if "address" not in values or get_clients().geocoder is None:
            raise RowError(
                ImportErrorCode.MISSING_POSITION,
                "a new store needs lat and lng, or an address and a configured geocoder",
                "lat",
            )
        if self._context.position_by_address is None:
            return {}
        position = self._context.position_by_address.get(_format_full_address(values))
        if position is None:
            raise RowError(
                ImportErrorCode.ADDRESS_NOT_FOUND,
                "the geocoder has no match; correct the address, or add lat and lng",
                "address",
            )
        return {"lat": position.lat, "lng": position.lng}


def _unify_spellings(rows: Sequence[MappedRow], field_name: str) -> None:
    """Use the file's commonest spelling, so that "ACME" and "Acme." are one value in filters."""
    filled_rows = [row for row in rows if field_name in row.texts]
    spelling_by_words: dict[tuple[str, ...], str] = {}
    spelling_by_text = {}
    for text, _ in Counter(row.texts[field_name] for row in filled_rows).most_common():
        spelling_by_text[text] = spelling_by_words.setdefault(tuple(split_words(text)), text)
    for row in filled_rows:
        row.texts[field_name] = spelling_by_text[row.texts[field_name]]


def _parse_store(row: MappedRow) -> Values:
    values = validate_values(parse_row(row, STORE_FIELDS), StorePatch)
    if ("lat" in values) != ("lng" in values):
        raise RowError(
            ImportErrorCode.MISSING_VALUE,
            "lat and lng are required together",
            "lng" if "lat" in values else "lat",
        )
    if values.get("lat") == values.get("lng") == 0:
        raise RowError(
            ImportErrorCode.MISSING_POSITION,
            "0, 0 is a placeholder; enter the position, or clear both cells to use the address",
            "lat",
        )
    return values


def _format_full_address(values: Values) -> str:
    return ", ".join(values[name] for name in ("address", "city") if name in values)
