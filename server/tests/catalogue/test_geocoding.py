from dataclasses import replace

from vereda.clients.geocoder import GeocodeMatch

PAYLOAD = {"address": "Durango 200"}


def test_address_is_geocoded(admin_client, clients):
    clients.geocoder.match_by_address["Durango 200"] = GeocodeMatch(19.42, -99.17, "Roma Norte")

    response = admin_client.post("/geocode", json=PAYLOAD)

    assert response.json == {"lat": 19.42, "lng": -99.17, "label": "Roma Norte"}


def test_unknown_address_has_its_own_error_code(admin_client):
    response = admin_client.post("/geocode", json=PAYLOAD)

    assert (response.status_code, response.json["code"]) == (422, "address_not_found")


def test_missing_geocoder_has_its_own_error_code(admin_client, app, clients):
    app.extensions["clients"] = replace(clients, geocoder=None)

    response = admin_client.post("/geocode", json=PAYLOAD)

    assert (response.status_code, response.json["code"]) == (503, "geocoder_not_configured")


def test_geocoder_outage_answers_503(admin_client, clients):
    clients.geocoder.available = False

    response = admin_client.post("/geocode", json=PAYLOAD)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_supervisor_may_not_geocode(supervisor_client):
    assert supervisor_client.post("/geocode", json=PAYLOAD).status_code == 403
