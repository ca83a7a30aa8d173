"""Positions along a worker's way. Distances are short enough to treat the ground as flat."""

import math
from collections.abc import Sequence
from random import Random

from shapely import Point
from shapely.ops import nearest_points

from vereda.geometry import EARTH_RADIUS_M, HasPosition, Position, build_polygon

OUTSIDE_ZONE_DISTANCE_M = 350


def offset_position(origin: HasPosition, distance_m: float, random: Random) -> Position:
    """Return the position `distance_m` from `origin` in a random direction."""
    bearing = random.uniform(0, math.tau)
    distance_degrees = math.degrees(distance_m / EARTH_RADIUS_M)
    lat_offset = distance_degrees * math.cos(bearing)
    lng_offset = distance_degrees * math.sin(bearing) / math.cos(math.radians(origin.lat))
    return Position(round(origin.lat + lat_offset, 6), round(origin.lng + lng_offset, 6))


def interpolate_position(origin: HasPosition, destination: HasPosition, ratio: float) -> Position:
    return Position(
        origin.lat + (destination.lat - origin.lat) * ratio,
        origin.lng + (destination.lng - origin.lng) * ratio,
    )


def find_position_outside(origin: HasPosition, vertices: Sequence[HasPosition]) -> Position:
    """Return the nearest position that is clearly outside the zone with these `vertices`."""
    margin_degrees = math.degrees(OUTSIDE_ZONE_DISTANCE_M / EARTH_RADIUS_M)
    outline = build_polygon(vertices).buffer(margin_degrees).boundary
    point, _ = nearest_points(outline, Point(origin.lng, origin.lat))
    return Position(point.y, point.x)
