from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class GeocodeMatch:
    lat: float
    lng: float
    label: str


class Geocoder(Protocol):
    def geocode_address(self, address: str) -> GeocodeMatch | None:
        """Return the best match for `address`, or None when there is none."""
