"""Field definitions and answers, common to metric forms and surveys."""

from collections import Counter
from collections.abc import Hashable, Iterable
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    StrictBool,
    StrictFloat,
    StrictInt,
    StringConstraints,
    model_validator,
)
from typing_extensions import TypeAliasType

from vereda.schemas import Name, Schema, constrain_text

MAX_FIELD_COUNT = 200
MAX_OPTION_COUNT = 200
MAX_PRODUCT_COUNT = 500
MAX_TEXT_ANSWER_LENGTH = 5000

FieldKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class FieldType(StrEnum):
    NUMBER = "number"
    TEXT = "text"
    SINGLE_CHOICE = "single_choice"
    MULTIPLE_CHOICE = "multiple_choice"
    YES_NO = "yes_no"
    PHOTO = "photo"
    PRODUCT_LIST = "product_list"


class ProductValueType(StrEnum):
    NUMBER = "number"
    YES_NO = "yes_no"


def reject_duplicates(parameter: str, values: Iterable[Hashable]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise ValueError(f"{parameter} contains '{value}' {count} times")


class FormFieldInput(Schema):
    key: FieldKey
    label: Annotated[str, constrain_text(min_length=1, max_length=500)]
    type: FieldType
    options: Annotated[list[Name], Field(max_length=MAX_OPTION_COUNT)] = []
    min: float | None = None
    max: float | None = None
    required_field: bool = False
    product_ids: Annotated[list[UUID], Field(max_length=MAX_PRODUCT_COUNT)] = []
    product_value_type: ProductValueType = ProductValueType.NUMBER

    @model_validator(mode="after")
    def validate_definition(self) -> Self:
        is_choice = self.type in (FieldType.SINGLE_CHOICE, FieldType.MULTIPLE_CHOICE)
        if is_choice and not self.options:
            raise ValueError(f"options must not be empty for type {self.type}")
        if self.type is FieldType.PRODUCT_LIST and not self.product_ids:
            raise ValueError(f"productIds must not be empty for type {self.type}")
        if self.min is not None and self.max is not None and self.min > self.max:
            raise ValueError(f"min {self.min} is greater than max {self.max}")
        reject_duplicates("options", self.options)
        reject_duplicates("productIds", self.product_ids)
        return self


def _validate_unique_keys(fields: list[FormFieldInput]) -> list[FormFieldInput]:
    reject_duplicates("key", (field.key for field in fields))
    return fields


FormFieldInputs = Annotated[
    list[FormFieldInput],
    Field(min_length=1, max_length=MAX_FIELD_COUNT),
    AfterValidator(_validate_unique_keys),
]


class FormFieldSchema(Schema):
    """A field as it is returned, and as it is stored in JSON columns."""

    key: str
    label: str
    type: FieldType
    options: list[str]
    min: float | None
    max: float | None
    required_field: bool
    product_ids: list[UUID]
    product_value_type: ProductValueType


TextAnswer = Annotated[str, constrain_text(max_length=MAX_TEXT_ANSWER_LENGTH)]
ScalarAnswer = StrictBool | StrictInt | StrictFloat

# Without `additionalProperties`, OpenAPI would allow any value under a key that is no `FieldKey`.
_ONLY_FIELD_KEYS = Field(json_schema_extra={"additionalProperties": False})
ProductAnswers = Annotated[
    dict[FieldKey, ScalarAnswer | None], Field(max_length=MAX_PRODUCT_COUNT), _ONLY_FIELD_KEYS
]

# By field type: a number; text; an option; a list of options; a boolean; a list of media URLs;
# a map from product id to a number or a boolean. A blank answer is omitted or null.
Answer = TypeAliasType(
    "Answer",
    ScalarAnswer
    | TextAnswer
    | Annotated[list[TextAnswer], Field(max_length=MAX_OPTION_COUNT)]
    | ProductAnswers
    | None,
)
Answers = Annotated[dict[FieldKey, Answer], Field(max_length=MAX_FIELD_COUNT), _ONLY_FIELD_KEYS]
