import pytest

from dev.geocoder import DemoGeocoder
from vereda.clients.geocoder import GeocodeMatch
from vereda.geometry import Position, compute_distance_m


def test_store_address_matches_in_any_case_and_without_accents():
    match = DemoGeocoder().geocode_address("alvaro OBREGON 128, CDMX")

    assert match == GeocodeMatch(19.4174, -99.1612, "Av. Álvaro Obregón 128, Ciudad de México")


def test_other_number_on_a_demo_street_is_nearby():
    match = DemoGeocoder().geocode_address("Durango 12, Naucalpan de Juárez")

    assert round(compute_distance_m(match, Position(19.4189, -99.1682))) == 80


def test_unknown_street_matches_its_neighbourhood():
    assert DemoGeocoder().geocode_address("Calle Inventada 5, Condesa").label == "Condesa"


@pytest.mark.parametrize("address", ["221B Baker Street", "Romario 5, Ciudad de México"])
def test_unknown_address_has_no_match(address):
    assert DemoGeocoder().geocode_address(address) is None
