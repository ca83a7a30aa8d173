"""Prepares the field definitions of a form or survey for storage."""

from collections.abc import Sequence

from vereda.authorization import Caller
from vereda.features.fields.schemas import FormFieldInput
from vereda.models.base import JsonObject
from vereda.models.product import Product
from vereda.scoping import require_visible_ids


def require_visible_products(fields: Sequence[FormFieldInput], caller: Caller) -> None:
    product_ids = [product_id for field in fields for product_id in field.product_ids]
    require_visible_ids(Product, product_ids, caller, "productIds")


def serialize_fields(fields: Sequence[FormFieldInput]) -> list[JsonObject]:
    return [field.model_dump(mode="json") for field in fields]
