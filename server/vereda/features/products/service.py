from uuid import UUID

from vereda.authorization import Caller
from vereda.catalogue import CatalogueQuery, list_catalogue, save_row
from vereda.features.products.schemas import ProductInput
from vereda.models.media import Media, parse_media_url
from vereda.models.product import Product
from vereda.pagination import Page
from vereda.patching import merge_patch
from vereda.schemas import Schema
from vereda.scoping import get_visible_row, require_visible_ids


def list_products(query: CatalogueQuery, caller: Caller) -> Page[Product]:
    return list_catalogue(
        Product, query, caller, name_column=Product.name, extra_search_columns=[Product.sku]
    )


def create_product(payload: ProductInput, caller: Caller) -> Product:
    return _save_product(Product(org_id=caller.organisation.id), payload, caller)


def update_product(product_id: UUID, patch: Schema, caller: Caller) -> Product:
    product = get_visible_row(Product, product_id, caller)
    return _save_product(product, merge_patch(ProductInput, product, patch), caller)


def _save_product(product: Product, payload: ProductInput, caller: Caller) -> Product:
    image_id = parse_media_url(payload.image_url) if payload.image_url else None
    require_visible_ids(Media, [image_id], caller, "imageUrl")
    values = payload.model_dump(by_alias=False, exclude={"image_url"})
    return save_row(product, values | {"image_id": image_id})
