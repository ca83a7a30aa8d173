from typing import Annotated
from uuid import UUID

from pydantic import Field

from vereda.catalogue import CatalogueInput
from vereda.pagination import PageSchema
from vereda.patching import build_patch_schema
from vereda.schemas import Name, PositionSchema, Schema


class ZoneInput(CatalogueInput):
    name: Name
    polygon: Annotated[list[PositionSchema], Field(min_length=3, max_length=200)]
    active: bool = True


ZonePatch = build_patch_schema("ZonePatch", ZoneInput)


class ZoneSchema(Schema):
    id: UUID
    org_id: UUID
    name: str
    polygon: list[PositionSchema]
    active: bool


class ZonePage(PageSchema[ZoneSchema]):
    pass
