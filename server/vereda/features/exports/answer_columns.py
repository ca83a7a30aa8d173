"""Lays out the answers of every version of a form or survey as columns."""

from collections.abc import Iterator
from typing import NamedTuple
from uuid import UUID

from vereda.features.answer_report.rules import (
    FieldIdentity,
    FieldsByVersion,
    get_field_identity,
    merge_fields,
)
from vereda.features.exports.table import Cells, CellType, Column
from vereda.features.fields.schemas import FieldType, FormFieldSchema, ProductValueType
from vereda.models.base import JsonObject
from vereda.models.product import Product

CELL_TYPE_BY_FIELD_TYPE = {
    FieldType.NUMBER: CellType.NUMBER,
    FieldType.TEXT: CellType.TEXT,
    FieldType.SINGLE_CHOICE: CellType.TEXT,
    FieldType.MULTIPLE_CHOICE: CellType.TEXT_LIST,
    FieldType.YES_NO: CellType.BOOLEAN,
    FieldType.PHOTO: CellType.TEXT_LIST,
}
CELL_TYPE_BY_PRODUCT_VALUE_TYPE = {
    ProductValueType.NUMBER: CellType.NUMBER,
    ProductValueType.YES_NO: CellType.BOOLEAN,
}


class CellMapping(NamedTuple):
    column_index: int
    key: str
    product_id: str | None


class AnswerLayout:
    """Columns are in order of first appearance, so a new version never moves an existing one."""

    def __init__(self, fields_by_version: FieldsByVersion, products: dict[UUID, Product]) -> None:
        self.columns: list[Column] = []
        self._headers: set[str] = set()
        self._mappings_by_version: dict[int, list[CellMapping]] = {}
        newest_labels = {
            get_field_identity(field.definition): field.definition.label
            for field in merge_fields(fields_by_version)
        }
        column_indexes: dict[tuple[FieldIdentity, str | None], int] = {}
        for version in sorted(fields_by_version):
            mappings = self._mappings_by_version[version] = []
            for field in fields_by_version[version]:
                identity = get_field_identity(field)
                for product_id, column in _build_columns(field, newest_labels[identity], products):
                    if (identity, product_id) not in column_indexes:
                        column_indexes[identity, product_id] = self._append_column(column, version)
                    column_index = column_indexes[identity, product_id]
                    mappings.append(CellMapping(column_index, field.key, product_id))

    def extract_cells(self, version: int, answers: JsonObject) -> Cells:
        cells: Cells = [None] * len(self.columns)
        for column_index, key, product_id in self._mappings_by_version[version]:
            answer = answers.get(key)
            cells[column_index] = answer.get(product_id) if product_id and answer else answer
        return cells

    def _append_column(self, column: Column, version: int) -> int:
        if column.header in self._headers:
            column = Column(f"{column.header} (v{version})", column.cell_type)
        self._headers.add(column.header)
        self.columns.append(column)
        return len(self.columns) - 1


def _build_columns(
    field: FormFieldSchema, label: str, products: dict[UUID, Product]
) -> Iterator[tuple[str | None, Column]]:
    """Yield the field's columns, each with the id of its product, if any."""
    if field.type is not FieldType.PRODUCT_LIST:
        yield None, Column(label, CELL_TYPE_BY_FIELD_TYPE[field.type])
        return
    cell_type = CELL_TYPE_BY_PRODUCT_VALUE_TYPE[field.product_value_type]
    for product_id in field.product_ids:
        product = products[product_id]
        yield str(product_id), Column(f"{label}: {product.name} ({product.sku})", cell_type)
