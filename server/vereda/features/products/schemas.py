from typing import Annotated
from uuid import UUID

from vereda.catalogue import CatalogueInput
from vereda.pagination import PageSchema
from vereda.patching import build_patch_schema
from vereda.schemas import MediaUrl, Name, Schema, constrain_text

Sku = Annotated[str, constrain_text(min_length=1, max_length=100)]


class ProductInput(CatalogueInput):
    name: Name
    sku: Sku
    image_url: MediaUrl | None = None
    active: bool = True


ProductPatch = build_patch_schema("ProductPatch", ProductInput)


class ProductSchema(Schema):
    id: UUID
    org_id: UUID
    name: str
    sku: str
    image_url: str | None
    active: bool


class ProductPage(PageSchema[ProductSchema]):
    pass
