"""The base schema and the constrained value types that all features share."""

import datetime as dt
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from vereda.errors import ErrorCode

MIN_YEAR = 1970
MAX_YEAR = 2999
MAX_REASON_LENGTH = 1000
UUID_PATTERN = r"[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"
MEDIA_URL_PATTERN = f"^/media/{UUID_PATTERN}$"


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. OpenAPI names omit a `Schema` suffix."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Trim the text, bound its length and reject NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def _validate_year(date: dt.date) -> dt.date:
    if not MIN_YEAR <= date.year <= MAX_YEAR:
        raise ValueError(f"the year must be between {MIN_YEAR} and {MAX_YEAR}")
    return date


def _convert_to_utc(timestamp: dt.datetime) -> dt.datetime:
    return timestamp.astimezone(dt.UTC)


Name = Annotated[str, constrain_text(min_length=1, max_length=200)]
ShortText = Annotated[str, constrain_text(max_length=300)]
Reason = Annotated[str, constrain_text(min_length=1, max_length=MAX_REASON_LENGTH)]
Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)+$",
    ),
]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]
MediaUrl = Annotated[str, StringConstraints(pattern=MEDIA_URL_PATTERN)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Version = Annotated[int, Field(ge=1, le=2**31 - 1)]
Date = Annotated[dt.date, AfterValidator(_validate_year)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(_validate_year), AfterValidator(_convert_to_utc)
]


class PositionSchema(Schema):
    lat: Latitude
    lng: Longitude


class ErrorBody(Schema):
    code: ErrorCode
    message: str
    details: dict[str, Any]
