"""A stand-in geocoder that knows the demo organisation's addresses, streets and neighbourhoods."""

import re
import unicodedata
from random import Random

from dev.activity.movement import offset_position
from dev.demo_data import load_demo_data
from vereda.clients.geocoder import GeocodeMatch
from vereda.geometry import build_polygon

NEARBY_DISTANCE_M = 80
STREET_TYPE_PATTERN = r"^(Av\.|Paseo) (del |de las? )?"


class DemoGeocoder:
    def __init__(self) -> None:
        demo = load_demo_data()
        self._match_by_address: dict[str, GeocodeMatch] = {}
        self._match_by_street: dict[str, GeocodeMatch] = {}
        self._match_by_neighbourhood: dict[str, GeocodeMatch] = {}
        for store in demo.stores:
            street, number = store.address.split(",")[0].rsplit(" ", 1)
            street_name = re.sub(STREET_TYPE_PATTERN, "", street)
            self._match_by_address[f"{street_name} {number}"] = GeocodeMatch(
                store.lat, store.lng, f"{street} {number}, {store.city}"
            )
            self._match_by_street[street_name] = GeocodeMatch(
                store.lat, store.lng, f"{street}, {store.city}"
            )
        for zone in demo.zones:
            center = build_polygon(zone.polygon).centroid
            for name in zone.name.split("\N{EN DASH}"):
                self._match_by_neighbourhood[name] = GeocodeMatch(center.y, center.x, name)

    def geocode_address(self, address: str) -> GeocodeMatch | None:
        if exact_match := _find_match(address, self._match_by_address):
            return exact_match
        street_match = _find_match(address, self._match_by_street)
        area_match = street_match or _find_match(address, self._match_by_neighbourhood)
        if area_match is None:
            return None
        position = offset_position(area_match, NEARBY_DISTANCE_M, Random(_normalize_text(address)))
        return GeocodeMatch(position.lat, position.lng, area_match.label)


def _find_match(address: str, match_by_name: dict[str, GeocodeMatch]) -> GeocodeMatch | None:
    """Return the match whose name comes first in `address`, since a street precedes its city."""
    text = _normalize_text(address)
    names = [name for name in match_by_name if _normalize_text(name) in text]
    if not names:
        return None
    return match_by_name[min(names, key=lambda name: text.index(_normalize_text(name)))]


def _normalize_text(text: str) -> str:
    """Return lower-case words without accents, padded so that only whole words match."""
    words = " ".join(re.findall(r"\w+", text.lower()))
    return f" {unicodedata.normalize('NFKD', words).encode('ascii', 'ignore').decode()} "
