import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, model_validator

from vereda.catalogue import CatalogueInput
from vereda.features.fields.schemas import FormFieldInputs, FormFieldSchema, reject_duplicates
from vereda.pagination import PageSchema
from vereda.patching import build_patch_schema
from vereda.schemas import Date, Name, Schema

MAX_STORE_COUNT = 30_000

StoreIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_STORE_COUNT)]
# Null selects every store, and so does "all" on input.
StoreSelection = Annotated[
    StoreIds | None,
    BeforeValidator(
        lambda value: None if value == "all" else value,
        json_schema_input_type=StoreIds | Literal["all"] | None,
    ),
]


class SurveyInput(CatalogueInput):
    title: Name
    questions: FormFieldInputs
    active_from: Date
    active_to: Date
    store_ids: StoreSelection = None
    active: bool = True

    @model_validator(mode="after")
    def validate_availability(self) -> Self:
        if self.active_to < self.active_from:
            raise ValueError(f"activeTo {self.active_to} is before activeFrom {self.active_from}")
        reject_duplicates("storeIds", self.store_ids or [])
        return self


SurveyPatch = build_patch_schema("SurveyPatch", SurveyInput)


class SurveySchema(Schema):
    id: UUID
    org_id: UUID
    title: str
    questions: list[FormFieldSchema]
    active_from: dt.date
    active_to: dt.date
    store_ids: list[UUID] | None = Field(description="Null means every store.")
    active: bool
    version: int


class SurveyPage(PageSchema[SurveySchema]):
    pass


class SurveyVersionSchema(Schema):
    survey_id: UUID
    version: int
    title: str
    questions: list[FormFieldSchema]
