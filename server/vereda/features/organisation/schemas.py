from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from vereda.schemas import Email, Name, NewPassword, Schema

_get_timezone_names = cache(available_timezones)


def _validate_timezone(timezone: str) -> str:
    if timezone not in _get_timezone_names():
        raise ValueError("expected an IANA time zone name, such as America/Mexico_City")
    return timezone


Timezone = Annotated[Name, AfterValidator(_validate_timezone)]


class NewOrganisation(Schema):
    name: Name
    timezone: Timezone
    admin_name: Name
    admin_email: Email
    password: NewPassword
