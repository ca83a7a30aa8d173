import pytest
from pydantic import ValidationError

from tests.support.loopback import run_loopback_server
from vereda.clients.geocoder import GeocodeMatch, GeocoderSettings, create_geocoder
from vereda.errors import ServiceUnavailableError


@pytest.fixture
def server():
    with run_loopback_server() as server:
        yield server


@pytest.fixture
def geocoder(server):
    return create_geocoder(GeocoderSettings(url=f"{server.url}/nominatim/"))


def test_best_match_is_returned(geocoder, server):
    server.set_json_reply([{"lat": "19.42", "lon": "-99.17", "display_name": "Roma Norte"}])

    assert geocoder.geocode_address("Durango 200") == GeocodeMatch(19.42, -99.17, "Roma Norte")


def test_address_is_sent_as_one_query_parameter(geocoder, server):
    geocoder.geocode_address("Obregón #5 & limit=9")

    [request] = server.requests
    assert (request.path, request.args["q"]) == ("/nominatim/search", "Obregón #5 & limit=9")


def test_empty_result_is_no_match(geocoder, server):
    server.set_json_reply([])

    assert geocoder.geocode_address("Durango 200") is None


@pytest.mark.parametrize(
    ("body", "status"),
    [
        ("", 200),
        ("<html></html>", 200),
        ('{"status": "ok"}', 200),
        ('[{"display_name": "Roma"}]', 200),
        ("[]", 429),
        ("[]", 500),
    ],
)
def test_unusable_reply_is_an_outage(geocoder, server, body, status):
    server.set_reply(body, status)

    with pytest.raises(ServiceUnavailableError):
        geocoder.geocode_address("Durango 200")


def test_stalled_server_times_out(server):
    server.stall_replies()
    geocoder = create_geocoder(GeocoderSettings(url=server.url, timeout_seconds=0.1))

    with pytest.raises(ServiceUnavailableError):
        geocoder.geocode_address("Durango 200")


def test_blank_url_means_no_geocoder(monkeypatch):
    monkeypatch.setenv("GEOCODER_URL", "")

    assert create_geocoder(GeocoderSettings()) is None


def test_settings_refuse_the_public_host():
    with pytest.raises(ValidationError, match="must be your own Nominatim"):
        GeocoderSettings(url="https://nominatim.openstreetmap.org")
