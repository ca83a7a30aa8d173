import pytest
from sqlalchemy import select

from tests.support.factories import INSIDE_ZONE, OUTSIDE_ZONE
from vereda.features.stores.service import select_covering_zone_id
from vereda.models.store import Store


def create_store(client, **overrides):
    return client.post("/stores", json={"name": "Mercadia Roma", **INSIDE_ZONE} | overrides)


@pytest.fixture
def store_path(factory, zone):
    return f"/stores/{factory.create_store(zone_id=zone.id, code='007').id}"


def test_new_store_has_defaults(admin_client):
    store = create_store(admin_client).json

    assert (store["radiusM"], store["version"], store["code"], store["chain"]) == (150, 1, None, "")


@pytest.mark.parametrize("lat", [19.44, 19.45], ids=["inside", "edge"])
def test_zone_is_taken_from_the_position(admin_client, zone, lat):
    assert create_store(admin_client, lat=lat).json["zoneId"] == str(zone.id)


def test_smallest_covering_zone_is_chosen(admin_client, factory, zone):
    polygon = [{"lat": 19, "lng": -100}, {"lat": 19, "lng": -98}, {"lat": 21, "lng": -99}]
    factory.create_zone("Anáhuac", polygon)

    assert create_store(admin_client).json["zoneId"] == str(zone.id)


def test_only_active_zones_of_the_organisation_are_chosen(admin_client, factory, other_factory):
    factory.create_zone(active=False)
    other_factory.create_zone()

    assert create_store(admin_client).json["zoneId"] is None


def test_explicit_null_zone_is_kept(admin_client, zone):
    assert create_store(admin_client, zoneId=None).json["zoneId"] is None


def test_zone_of_another_organisation_is_not_found(admin_client, other_factory):
    assert create_store(admin_client, zoneId=other_factory.create_zone().id).status_code == 404


def test_moved_store_takes_the_zone_of_its_new_position(admin_client, store_path):
    assert admin_client.patch(store_path, json=OUTSIDE_ZONE).json["zoneId"] is None


def test_renamed_store_keeps_its_assigned_zone(admin_client, factory, zone):
    store = factory.create_store(zone_id=zone.id, **OUTSIDE_ZONE)

    response = admin_client.patch(f"/stores/{store.id}", json={"name": "Norte"})

    assert response.json["zoneId"] == str(zone.id)


def test_covering_zone_subquery_is_evaluated_per_row(session, factory, zone):
    factory.create_store("Inside")
    factory.create_store("Outside", **OUTSIDE_ZONE)
    zone_id = select_covering_zone_id(zone.org_id, Store.lat, Store.lng)

    rows = session.execute(select(Store.name, zone_id)).all()

    assert dict(rows) == {"Inside": zone.id, "Outside": None}


def test_edit_increments_the_version(admin_client, store_path):
    assert admin_client.patch(store_path, json={"radiusM": 80}).json["version"] == 2


def test_blank_code_clears_the_code(admin_client, store_path):
    assert admin_client.patch(store_path, json={"code": ""}).json["code"] is None


def test_code_is_unique(admin_client, store_path):
    assert create_store(admin_client, code="007").json["code"] == "duplicate_code"


@pytest.mark.parametrize(
    "query",
    [
        "zoneId={zone_id}",
        "ids={store_id}",
        "chain=Mercadia",
        "search=durango mexico 007",
        "minLat=19.43&maxLat=19.45&minLng=-99.15&maxLng=-99.13",
    ],
)
def test_list_is_filtered(worker_client, factory, zone, query):
    store = factory.create_store(
        "Roma", zone_id=zone.id, chain="Mercadia", address="Durango 200", city="México", code="007"
    )
    factory.create_store("Norte", **OUTSIDE_ZONE)
    factory.create_store("Oriente", lng=-99.1)

    response = worker_client.get(f"/stores?{query.format(zone_id=zone.id, store_id=store.id)}")

    assert [item["name"] for item in response.json["items"]] == ["Roma"]


def test_chains_are_distinct_and_sorted(supervisor_client, factory, other_factory):
    for chain in ["Mercadia", "", "Abasto", "Mercadia"]:
        factory.create_store(chain=chain)
    other_factory.create_store(chain="Bodega")

    assert supervisor_client.get("/stores/chains").json["items"] == ["Abasto", "Mercadia"]
