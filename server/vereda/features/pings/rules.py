"""Decides how far a ping can be trusted, and whether it moves the live pin."""

import datetime as dt
import math

from shapely import Point, Polygon
from shapely.affinity import scale

from vereda.features.pings.schemas import PingInput
from vereda.geometry import EARTH_RADIUS_M, HasPosition

MAX_CONCLUSIVE_ACCURACY_M = 100
CLOCK_TOLERANCE = dt.timedelta(minutes=1)


def is_inconclusive(ping: PingInput, polygon: Polygon) -> bool:
    """Return whether `ping` is inaccurate and its accuracy circle crosses the polygon's edge."""
    if ping.accuracy_m <= MAX_CONCLUSIVE_ACCURACY_M:
        return False
    return _compute_edge_distance_m(ping, polygon) < ping.accuracy_m


def _compute_edge_distance_m(position: HasPosition, polygon: Polygon) -> float:
    """Measure in an equirectangular projection that is centred on `position`."""
    point = Point(position.lng, position.lat)
    edge = scale(polygon.exterior, xfact=math.cos(math.radians(position.lat)), origin=point)
    return math.radians(edge.distance(point)) * EARTH_RADIUS_M


def is_newer_position(
    position_at: dt.datetime, latest_at: dt.datetime | None, upload_time: dt.datetime
) -> bool:
    """Return whether a position stamped `position_at` replaces the one stamped `latest_at`.

    A `latest_at` beyond `upload_time` came from a clock that ran ahead. It yields to any plausible
    timestamp; otherwise the pin would freeze once that clock has been corrected.
    """
    if latest_at is None or position_at > latest_at:
        return True
    return position_at <= upload_time + CLOCK_TOLERANCE < latest_at
