"""Imports products. The key is the SKU."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from vereda.features.imports.fields import PRODUCT_FIELDS
from vereda.features.imports.persistence import load_entities, write_changes
from vereda.features.imports.plan import Change, ImportContext, ImportPlan
from vereda.features.imports.references import find_by_code
from vereda.features.imports.rows import MappedRow, parse_row, validate_values
from vereda.features.products.schemas import ProductPatch
from vereda.models.product import Product


class ProductImporter:
    def __init__(self, context: ImportContext) -> None:
        self.plan = ImportPlan[Product](context.report_progress)
        self._caller = context.caller
        products = load_entities(Product, context.caller)
        self._product_by_sku = {product.sku: product for product in products}
        self._new_id_by_sku: dict[str, UUID] = defaultdict(uuid4)

    def plan_rows(self, rows: Sequence[MappedRow]) -> None:
        self.plan.process_rows(rows, self._plan_row)

    def apply_plan(self) -> None:
        write_changes(Product, self.plan.change_by_id.values(), self._caller)

    def _plan_row(self, row: MappedRow) -> None:
        values = validate_values(parse_row(row, PRODUCT_FIELDS), ProductPatch)
        stored = find_by_code(self._product_by_sku, row, "sku")
        product_id = stored.id if stored else self._new_id_by_sku[values["sku"]]
        self.plan.add_change(row, Change(product_id, stored, values), "sku")
