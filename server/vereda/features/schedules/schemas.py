import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from vereda.catalogue import CatalogueInput
from vereda.features.fields.schemas import reject_duplicates
from vereda.pagination import PageQuery, PageSchema
from vereda.patching import build_patch_schema
from vereda.schemas import Date, Schema, ShortText

MAX_STOP_COUNT = 200


def _validate_unique_stores(store_ids: list[UUID]) -> list[UUID]:
    reject_duplicates("storeIds", store_ids)
    return store_ids


# ISO weekdays: 1 is Monday.
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]
OrderedStoreIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_STOP_COUNT),
    AfterValidator(_validate_unique_stores),
]


class ScheduleInput(CatalogueInput):
    user_id: UUID
    weekdays: Weekdays
    store_ids: OrderedStoreIds
    valid_from: Date
    valid_to: Date | None = None

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.valid_to and self.valid_to < self.valid_from:
            raise ValueError(f"validTo {self.valid_to} is before validFrom {self.valid_from}")
        return self


SchedulePatch = build_patch_schema("SchedulePatch", ScheduleInput)


class ScheduleQuery(PageQuery):
    user_id: UUID | None = None
    search: ShortText = ""


class ScheduleSchema(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    weekdays: list[int]
    store_ids: list[UUID]
    valid_from: dt.date
    valid_to: dt.date | None


class SchedulePage(PageSchema[ScheduleSchema]):
    pass
