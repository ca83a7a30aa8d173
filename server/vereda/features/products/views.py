from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.catalogue import CatalogueQuery, deactivate_row, upsert_row
from vereda.etags import add_etag
from vereda.features.products import service
from vereda.features.products.schemas import ProductInput, ProductPage, ProductPatch, ProductSchema
from vereda.models.product import Product
from vereda.models.user import Role
from vereda.pagination import Page
from vereda.schemas import Schema
from vereda.scoping import get_visible_row

blueprint = APIBlueprint("products", __name__, url_prefix="/products")
blueprint.after_request(add_etag)


@blueprint.get("")
@blueprint.input(CatalogueQuery, location="query", arg_name="query")
@blueprint.output(ProductPage)
def list_products(query: CatalogueQuery) -> Page[Product]:
    return service.list_products(query, get_caller())


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(ProductInput, arg_name="payload")
@blueprint.output(ProductSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_product(payload: ProductInput) -> tuple[Product, int]:
    return upsert_row(
        Product, payload, get_caller(), service.create_product, service.update_product
    )


@blueprint.get("/<uuid:id>")
@blueprint.output(ProductSchema)
def get_product(id: UUID) -> Product:
    return get_visible_row(Product, id, get_caller())


@blueprint.patch("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.input(ProductPatch, arg_name="patch")
@blueprint.output(ProductSchema)
def update_product(id: UUID, patch: Schema) -> Product:
    return service.update_product(id, patch, get_caller())


@blueprint.delete("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.output({}, status_code=204)
def deactivate_product(id: UUID) -> None:
    deactivate_row(Product, id, get_caller())
