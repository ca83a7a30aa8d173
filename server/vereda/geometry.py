"""Distance and containment. `contracts/geometry.json` keeps the app's implementation equal."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from geopy.distance import great_circle
from shapely import Polygon, intersects_xy

EARTH_RADIUS_M = 6_371_008.8


class HasPosition(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


@dataclass(frozen=True)
class Position:
    lat: float
    lng: float


def compute_distance_m(origin: HasPosition, destination: HasPosition) -> float:
    """Return the great-circle (haversine) distance."""
    distance = great_circle(
        (origin.lat, origin.lng), (destination.lat, destination.lng), radius=EARTH_RADIUS_M / 1000
    )
    return float(distance.meters)


def build_polygon(vertices: Sequence[HasPosition]) -> Polygon:
    return Polygon([(vertex.lng, vertex.lat) for vertex in vertices])


def is_inside_polygon(position: HasPosition, polygon: Polygon) -> bool:
    return compute_containment([position], polygon)[0]


def compute_containment(positions: Sequence[HasPosition], polygon: Polygon) -> list[bool]:
    """Return, for each of `positions`, whether it is inside `polygon` or on its edge."""
    longitudes = [position.lng for position in positions]
    latitudes = [position.lat for position in positions]
    containment: list[bool] = intersects_xy(polygon, longitudes, latitudes).tolist()
    return containment
