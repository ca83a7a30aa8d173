import dataclasses

import pytest

from tests.support.imports import get_counts, list_errors
from vereda.clients.geocoder import GeocodeMatch

ADDRESS_ONLY = "name,address,city\nCentro,Madero 20,CDMX"


@pytest.fixture
def geocoder(clients):
    clients.geocoder.match_by_address["Madero 20, CDMX"] = GeocodeMatch(19.44, -99.14, "Madero 20")
    return clients.geocoder


def test_new_store_gets_the_default_values(import_client):
    import_client.import_file("stores", "name,lat,lng\nCentro,19.44,-99.14")

    stores = import_client.list_values("stores", "code", "chain", "radiusM", "active", "version")
    assert stores == [(None, "", 150, True, 1)]


def test_store_takes_its_zone_from_its_position(import_client, zone):
    import_client.import_file("stores", "name,lat,lng\nInside,19.44,-99.14\nOutside,19.46,-99.14")

    assert import_client.list_values("stores", "zoneId") == [str(zone.id), None]


def test_moved_store_leaves_its_zone(import_client, factory, zone):
    factory.create_store(code="1", zone_id=zone.id)

    import_client.import_file("stores", "code,name,lat,lng\n1,Centro,19.46,-99.14")

    assert import_client.list_values("stores", "zoneId") == [None]


def test_unmoved_store_keeps_its_assigned_zone(import_client, factory, zone):
    factory.create_store(code="1", zone_id=zone.id, lat=19.46)

    import_client.import_file("stores", "code,name,lat,lng\n1,Centro,19.46,-99.14")

    assert import_client.list_values("stores", "zoneId") == [str(zone.id)]


def test_version_increases_only_for_a_changed_store(import_client):
    content = "code,name,lat,lng\n1,A,19.123456789012345,-99\n2,B,19,-99"
    import_client.import_file("stores", content)

    job = import_client.import_file("stores", content.replace("B", "C"))

    assert get_counts(job) == (0, 2, 0)
    assert import_client.list_values("stores", "name", "version") == [("A", 1), ("C", 2)]


def test_absent_columns_and_blank_cells_keep_stored_values(import_client, factory):
    factory.create_store(code="1", chain="Mercadia", city="CDMX", radius_m=80, active=False)

    import_client.import_file("stores", "code,name,chain,address\n1,Centro,,Madero 20")

    stores = import_client.list_values("stores", "address", "chain", "city", "lat", "active")
    assert stores == [("Madero 20", "Mercadia", "CDMX", 19.44, False)]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("name,address,lat,lng\nPeñón,Madero 20,19.440049,-99.14", id="same"),
        pytest.param("name,address,lat,lng\nPENON,madero 20,19.44,-99.14", id="retyped"),
        pytest.param("name,lat,lng\nPeñón,19.440049,-99.14", id="no address"),
        pytest.param("name,address\nPeñón,Madero 20", id="no position"),
        pytest.param("code,name,lat,lng\n1,Peñón,19.440049,-99.14", id="new code"),
    ],
)
def test_store_without_code_is_recognised(import_client, factory, content):
    factory.create_store(name="Peñón", address="Madero 20", lat=19.440049)

    assert get_counts(import_client.import_file("stores", content)) == (0, 1, 0)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("name,lat,lng\nKiosk,19.44,-99.14\nKiosk,19.4401,-99.14", id="position"),
        pytest.param("name,address,lat,lng\nKiosk,L1,19,-99\nKiosk,L2,19,-99", id="address"),
        pytest.param("code,name,lat,lng\n1,Kiosk,19,-99\n2,Kiosk,19,-99", id="code"),
    ],
)
def test_stores_with_one_name_stay_distinct(import_client, content):
    assert get_counts(import_client.import_file("stores", content)) == (2, 0, 0)


def test_chain_takes_its_commonest_spelling(import_client):
    content = "name,chain,lat,lng\nA,ACME.,19,-99\nB,Acme,19,-99\nC,Acme,19,-99"

    import_client.import_file("stores", content)

    assert import_client.list_values("stores", "chain") == ["Acme", "Acme", "Acme"]


def test_row_that_matches_two_stores_is_rejected(import_client, factory):
    factory.create_store(name="Kiosk", code="1")
    factory.create_store(name="Kiosk", code="2")

    job = import_client.import_file("stores", "name,lat,lng\nKiosk,19.44,-99.14")

    assert list_errors(job) == [(2, "name", "ambiguous_reference")]


def test_identical_rows_give_one_store(import_client):
    job = import_client.import_file("stores", "name,lat,lng\nKiosk,19,-99\nKiosk,19,-99")

    assert (get_counts(job), import_client.list_values("stores", "name")) == ((1, 1, 0), ["Kiosk"])


def test_repeated_code_with_other_values_is_rejected(import_client):
    job = import_client.import_file("stores", "code,name,lat,lng\n1,A,19,-99\n1,B,20,-99")

    assert list_errors(job) == [(3, "code", "duplicate_row")]
    assert import_client.list_values("stores", "name") == ["A"]


def test_code_that_lost_its_leading_zeros_is_rejected(import_client, factory):
    factory.create_store(name="Centro", code="007")

    job = import_client.import_file("stores", "code,name,lat,lng\n7,Centro,19.44,-99.14")

    assert list_errors(job) == [(2, "code", "code_saved_as_number")]


def test_store_of_another_organisation_is_not_matched(import_client, other_factory):
    other_factory.create_store(name="Centro", code="1")

    job = import_client.import_file("stores", "code,name,lat,lng\n1,Centro,19.44,-99.14")

    assert get_counts(job) == (1, 0, 0)


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        ("Centro,,,", (2, "lat", "missing_position")),
        ("Centro,0,0,", (2, "lat", "missing_position")),
        ("Centro,19,,", (2, "lng", "missing_value")),
        ("Centro,19,-99,0", (2, "radiusM", "out_of_range")),
        pytest.param(f"{'x' * 201},19,-99,", (2, "name", "too_long"), id="long name"),
    ],
)
def test_invalid_store_is_rejected(import_client, row, expected_error):
    preview = import_client.preview_file("stores", f"name,lat,lng,radius\n{row}")

    assert list_errors(preview) == [expected_error]


def test_job_geocodes_a_store_without_position(import_client, geocoder, zone):
    import_client.import_file("stores", ADDRESS_ONLY)

    assert import_client.list_values("stores", "lat", "zoneId") == [(19.44, str(zone.id))]


def test_preview_does_not_geocode(import_client, geocoder):
    geocoder.available = False

    assert get_counts(import_client.preview_file("stores", ADDRESS_ONLY)) == (1, 0, 0)


def test_stored_store_is_not_geocoded_again(import_client, geocoder):
    import_client.import_file("stores", ADDRESS_ONLY)
    geocoder.available = False

    assert get_counts(import_client.import_file("stores", ADDRESS_ONLY)) == (0, 1, 0)


def test_unknown_address_rejects_only_its_row(import_client, geocoder):
    job = import_client.import_file("stores", f"{ADDRESS_ONLY}\nRoma,Unknown 1,CDMX")

    assert (job["createdCount"], list_errors(job)) == (1, [(3, "address", "address_not_found")])


def test_job_is_retried_after_a_geocoder_outage(import_client, geocoder, clients, clock):
    geocoder.available = False
    job_id = import_client.import_file("stores", ADDRESS_ONLY)["id"]
    geocoder.available = True
    clock.advance_time(minutes=1)

    clients.task_queue.run_periodic_task("import_job.enqueue_stalled")

    assert get_counts(import_client.get_job(job_id)) == (1, 0, 0)


def test_address_alone_is_rejected_without_a_geocoder(import_client, app, clients):
    app.extensions["clients"] = dataclasses.replace(clients, geocoder=None)

    preview = import_client.preview_file("stores", ADDRESS_ONLY)

    assert list_errors(preview) == [(2, "lat", "missing_position")]
