"""The time zones that an admin chooses from, named in the admin's language."""

import datetime as dt
import re
from functools import cache
from importlib.resources import files
from typing import NamedTuple
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import get_timezone_location

from vereda.features.organisation.schemas import TimezoneSchema
from vereda.models.user import Language

# An ISO 6709 position: signed degrees and minutes, then seconds, which are optional and ignored.
POSITION_PATTERN = re.compile(r"([+-]\d{4})\d*([+-]\d{5})")


class ZoneTableRow(NamedTuple):
    name: str
    country_code: str
    lat: float
    lng: float


def list_timezones(language: Language, now: dt.datetime) -> list[TimezoneSchema]:
    locale = Locale(language)
    return [_describe_timezone(row, locale, now) for row in _read_zone_table()]


def _describe_timezone(row: ZoneTableRow, locale: Locale, now: dt.datetime) -> TimezoneSchema:
    local_time = now.astimezone(ZoneInfo(row.name))
    city = get_timezone_location(local_time, locale, return_city=True)
    country = locale.territories[row.country_code]
    offset = f"{local_time:%z}"
    return TimezoneSchema(
        name=row.name,
        label=city if city == country else f"{city}, {country}",
        utc_offset=f"{offset[:3]}:{offset[3:]}",
        lat=row.lat,
        lng=row.lng,
    )


@cache
def _read_zone_table() -> list[ZoneTableRow]:
    table = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    return [_parse_row(line) for line in table.splitlines() if not line.startswith("#")]


def _parse_row(line: str) -> ZoneTableRow:
    country_code, position, name = line.split("\t")[:3]
    [(lat, lng)] = POSITION_PATTERN.findall(position)
    return ZoneTableRow(name, country_code, _parse_angle(lat), _parse_angle(lng))


def _parse_angle(text: str) -> float:
    degrees = round(int(text[1:-2]) + int(text[-2:]) / 60, 2)
    return -degrees if text.startswith("-") else degrees
