import pytest

from tests.support.factories import OUTSIDE_ZONE, ZONE_POLYGON

DISTANT_POLYGON = [vertex | {"lat": vertex["lat"] + 1} for vertex in ZONE_POLYGON]


def test_created_zone_keeps_its_polygon(admin_client):
    created = admin_client.post("/zones", json={"name": "Centro", "polygon": ZONE_POLYGON})

    assert created.status_code == 201
    assert admin_client.get(f"/zones/{created.json['id']}").json["polygon"] == ZONE_POLYGON


@pytest.mark.parametrize(
    "vertex_indexes", [(0, 2, 1, 3), (0, 0, 0), (0, 1, 0)], ids=["crossing", "point", "line"]
)
def test_degenerate_polygon_is_rejected(admin_client, vertex_indexes):
    polygon = [ZONE_POLYGON[index] for index in vertex_indexes]

    response = admin_client.post("/zones", json={"name": "Centro", "polygon": polygon})

    assert (response.status_code, response.json["code"]) == (422, "invalid_polygon")


def test_polygon_needs_three_points(admin_client):
    response = admin_client.post("/zones", json={"name": "Centro", "polygon": ZONE_POLYGON[:2]})

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == ["polygon"]


def test_patch_keeps_omitted_fields(admin_client, zone):
    response = admin_client.patch(f"/zones/{zone.id}", json={"name": "Roma"})

    assert (response.json["name"], response.json["polygon"]) == ("Roma", ZONE_POLYGON)


def test_patch_rejects_null_for_a_required_field(admin_client, zone):
    assert admin_client.patch(f"/zones/{zone.id}", json={"name": None}).status_code == 422


def test_delete_deactivates_the_zone(admin_client, zone):
    assert admin_client.delete(f"/zones/{zone.id}").status_code == 204
    assert admin_client.get(f"/zones/{zone.id}").json["active"] is False


def test_supervisor_may_not_create_a_zone(supervisor_client):
    response = supervisor_client.post("/zones", json={"name": "Centro", "polygon": ZONE_POLYGON})

    assert response.status_code == 403


def get_store_zone_id(client, store):
    return client.get(f"/stores/{store.id}").json["zoneId"]


def test_new_zone_is_assigned_to_the_stores_inside_it(admin_client, factory):
    inside_store = factory.create_store()
    outside_store = factory.create_store(**OUTSIDE_ZONE)

    created = admin_client.post("/zones", json={"name": "Centro", "polygon": ZONE_POLYGON})

    assert get_store_zone_id(admin_client, inside_store) == created.json["id"]
    assert get_store_zone_id(admin_client, outside_store) is None


def test_new_zone_ignores_stores_of_another_organisation(admin_client, other_factory, session):
    store = other_factory.create_store()

    admin_client.post("/zones", json={"name": "Centro", "polygon": ZONE_POLYGON})

    session.refresh(store)
    assert store.zone_id is None


def test_moved_zone_loses_the_stores_left_outside(admin_client, factory, zone):
    store = factory.create_store(zone_id=zone.id)

    admin_client.patch(f"/zones/{zone.id}", json={"polygon": DISTANT_POLYGON})

    assert get_store_zone_id(admin_client, store) is None


def test_moved_zone_keeps_a_store_that_it_was_chosen_for(admin_client, factory, zone):
    store = factory.create_store(zone_id=zone.id, **OUTSIDE_ZONE)

    admin_client.patch(f"/zones/{zone.id}", json={"polygon": DISTANT_POLYGON})

    assert get_store_zone_id(admin_client, store) == str(zone.id)


def test_deactivated_zone_loses_its_stores_until_it_is_reactivated(admin_client, factory, zone):
    store = factory.create_store(zone_id=zone.id)

    admin_client.delete(f"/zones/{zone.id}")
    assert get_store_zone_id(admin_client, store) is None

    admin_client.patch(f"/zones/{zone.id}", json={"active": True})
    assert get_store_zone_id(admin_client, store) == str(zone.id)
