import pytest

from tests.support.contracts import load_contract, parametrize_vectors
from vereda.geometry import Position, build_polygon, compute_distance_m, is_inside_polygon

CONTRACT = load_contract("geometry.json")


@parametrize_vectors(CONTRACT["distance"])
def test_distance_matches_the_contract(vector):
    distance_m = compute_distance_m(Position(**vector["from"]), Position(**vector["to"]))

    assert distance_m == pytest.approx(vector["expectedM"], abs=0.005)


@parametrize_vectors(CONTRACT["containment"])
def test_containment_matches_the_contract(vector):
    vertices = [Position(**vertex) for vertex in CONTRACT["polygons"][vector["polygon"]]]

    inside = is_inside_polygon(Position(**vector["position"]), build_polygon(vertices))

    assert inside == vector["expected"]
