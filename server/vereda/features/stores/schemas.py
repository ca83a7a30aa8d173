from typing import Annotated
from uuid import UUID

from pydantic import Field

from vereda.catalogue import CatalogueInput, CatalogueQuery, Code
from vereda.models.store import DEFAULT_RADIUS_M
from vereda.pagination import PageSchema
from vereda.patching import build_patch_schema
from vereda.schemas import Latitude, Longitude, Name, Schema, ShortText

RadiusM = Annotated[int, Field(ge=1, le=50_000)]


class StoreInput(CatalogueInput):
    name: Name
    code: Code = None
    chain: ShortText = ""
    address: ShortText = ""
    city: ShortText = ""
    lat: Latitude
    lng: Longitude
    radius_m: RadiusM = DEFAULT_RADIUS_M
    zone_id: UUID | None = None
    active: bool = True


StorePatch = build_patch_schema("StorePatch", StoreInput)


class StoreQuery(CatalogueQuery):
    zone_id: UUID | None = None
    chain: ShortText | None = None
    min_lat: Latitude = -90
    max_lat: Latitude = 90
    min_lng: Longitude = -180
    max_lng: Longitude = 180


class StoreSchema(Schema):
    id: UUID
    org_id: UUID
    name: str
    code: str | None
    chain: str
    address: str
    city: str
    lat: float
    lng: float
    radius_m: int
    zone_id: UUID | None
    active: bool
    version: int


class StorePage(PageSchema[StoreSchema]):
    pass


class ChainPage(PageSchema[str]):
    pass
