import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from vereda.features.fields.schemas import FieldKey, FieldType, ProductValueType
from vereda.features.reports.schemas import ChainReportFilter
from vereda.pagination import PageQuery, PageSchema
from vereda.schemas import Name, Schema


def validate_source_ids(form_id: UUID | None, survey_id: UUID | None) -> None:
    if (form_id is None) == (survey_id is None):
        raise ValueError("exactly one of formId and surveyId is required")


class AnswerFilter(ChainReportFilter):
    form_id: UUID | None = None
    survey_id: UUID | None = None
    store_id: UUID | None = None

    @model_validator(mode="after")
    def validate_source(self) -> Self:
        validate_source_ids(self.form_id, self.survey_id)
        return self


class AnswerQuery(AnswerFilter, PageQuery):
    field_key: FieldKey
    field_version: Annotated[
        int | None,
        Field(description="A field summary's `version`; selects among the types that a key had"),
    ] = None
    option: Name | None = None
    product_id: UUID | None = None
    yes_no: bool | None = None


class AnswerItem(Schema):
    """One answer to one field. `id` is that of the capture or survey response."""

    id: UUID
    value: bool | float | str | list[str] | dict[str, bool | float]
    visit_id: UUID
    date: dt.date
    created_at: dt.datetime
    user_id: UUID
    user_name: str
    store_id: UUID
    store_name: str
    chain: str


class AnswerPage(PageSchema[AnswerItem]):
    pass


class OptionShare(Schema):
    option: str
    count: int
    percent: int | None


class YesNoShares(Schema):
    yes_count: int
    no_count: int
    yes_percent: int
    no_percent: int


class NumberStatistics(Schema):
    mean: float
    min: float
    max: float


class ValueSummary(Schema):
    """`number` and `yesNo` are null unless there are answers of that type."""

    answer_count: int
    number: NumberStatistics | None
    yes_no: YesNoShares | None


class ProductSummary(ValueSummary):
    product_id: UUID
    name: str
    image_url: str | None


class FieldSummary(ValueSummary):
    """A key whose type changed has one summary per type; `key` with `version` identifies it."""

    key: str
    version: int
    label: str
    type: FieldType
    product_value_type: ProductValueType
    # True when the current version no longer has the field.
    removed: bool
    options: list[OptionShare]
    products: list[ProductSummary]
    # The latest answers of a text or photo field.
    samples: list[AnswerItem]


class AnswerReport(Schema):
    name: str
    response_count: int
    store_count: int
    fields: list[FieldSummary]
