from dataclasses import dataclass
from functools import partial
from typing import Protocol

from geopy.adapters import RequestsAdapter
from geopy.exc import GeopyError
from geopy.geocoders import Nominatim
from pydantic import HttpUrl, PositiveFloat, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from vereda.errors import ServiceUnavailableError

PUBLIC_NOMINATIM_HOST = "nominatim.openstreetmap.org"


@dataclass(frozen=True)
class GeocodeMatch:
    lat: float
    lng: float
    label: str


class Geocoder(Protocol):
    def geocode_address(self, address: str) -> GeocodeMatch | None:
        """Return the best match for `address`, or None when there is none."""


class GeocoderSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="GEOCODER_", env_ignore_empty=True, hide_input_in_errors=True
    )

    # The base URL of the operator's Nominatim, without `/search`.
    url: HttpUrl | None = None
    timeout_seconds: PositiveFloat = 5

    @field_validator("url")
    @classmethod
    def reject_public_host(cls, url: HttpUrl | None) -> HttpUrl | None:
        if url and url.host == PUBLIC_NOMINATIM_HOST:
            raise ValueError(f"GEOCODER_URL must be your own Nominatim, not {url.host}")
        return url


class NominatimGeocoder:
    def __init__(self, url: HttpUrl, timeout_seconds: float) -> None:
        self._nominatim = Nominatim(
            scheme=url.scheme,
            domain=str(url).removeprefix(f"{url.scheme}://"),
            timeout=timeout_seconds,
            user_agent="vereda",
            # geopy's default of two retries would triple the timeout.
            adapter_factory=partial(RequestsAdapter, max_retries=0),
        )

    def geocode_address(self, address: str) -> GeocodeMatch | None:
        try:
            location = self._nominatim.geocode(address)
        # geopy raises the built-in errors for JSON that is not a Nominatim result.
        except (GeopyError, TypeError, ValueError) as error:
            raise ServiceUnavailableError(
                f"The geocoder failed with {type(error).__name__}"
            ) from error
        if location is None:
            return None
        # geopy reads missing coordinates as (0, 0).
        if "lat" not in location.raw or "lon" not in location.raw:
            raise ServiceUnavailableError("The geocoder's reply has no lat or lon")
        return GeocodeMatch(location.latitude, location.longitude, location.address)


def create_geocoder(settings: GeocoderSettings) -> Geocoder | None:
    return NominatimGeocoder(settings.url, settings.timeout_seconds) if settings.url else None
