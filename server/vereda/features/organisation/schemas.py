import datetime as dt
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field

from vereda.models.user import Language
from vereda.patching import build_patch_schema
from vereda.schemas import Email, Name, NewPassword, Schema

_get_timezone_names = cache(available_timezones)


def _validate_timezone(timezone: str) -> str:
    if timezone not in _get_timezone_names():
        raise ValueError("expected an IANA time zone name, such as America/Mexico_City")
    return timezone


def _format_stored_time(value: object) -> object:
    return value.isoformat("minutes") if isinstance(value, dt.time) else value


Timezone = Annotated[Name, AfterValidator(_validate_timezone)]
TimeOfDay = Annotated[
    str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"), BeforeValidator(_format_stored_time)
]


class NewOrganisation(Schema):
    name: Name
    timezone: Timezone
    admin_name: Name
    admin_email: Email
    password: NewPassword


class OrganisationInput(Schema):
    name: Name
    timezone: Timezone
    workday_start: TimeOfDay
    late_tolerance_min: Annotated[int, Field(ge=0, le=720)]
    average_speed_kmh: Annotated[int, Field(ge=1, le=150)]
    ping_retention_days: Annotated[int, Field(ge=1, le=3650)]


OrganisationPatch = build_patch_schema("OrganisationPatch", OrganisationInput)


class OrganisationSchema(Schema):
    id: UUID
    name: str
    timezone: str
    workday_start: TimeOfDay
    late_tolerance_min: int
    average_speed_kmh: int
    ping_retention_days: int


class OrganisationSummary(Schema):
    user_count: int
    worker_count: int
    zone_count: int
    store_count: int
    product_count: int
    form_count: int
    survey_count: int
    schedule_count: int
    geocoding_available: bool


class TimezoneQuery(Schema):
    language: Language = Language.ENGLISH


class TimezoneSchema(Schema):
    name: str = Field(description="The IANA name.")
    label: str = Field(description="The principal city and its country.")
    utc_offset: str = Field(description="The current offset, such as -06:00.")
    lat: float = Field(description="The latitude of the principal city.")
    lng: float = Field(description="The longitude of the principal city.")


class TimezoneList(Schema):
    timezones: list[TimezoneSchema]
