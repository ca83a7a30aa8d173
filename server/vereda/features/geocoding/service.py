from vereda.clients import get_clients
from vereda.clients.geocoder import GeocodeMatch
from vereda.database import release_connection
from vereda.errors import ApiError, ErrorCode


def geocode_address(address: str) -> GeocodeMatch:
    geocoder = get_clients().geocoder
    if geocoder is None:
        raise ApiError(ErrorCode.GEOCODER_NOT_CONFIGURED, "GEOCODER_URL is not set")
    release_connection()
    match = geocoder.geocode_address(address)
    if match is None:
        raise ApiError(ErrorCode.ADDRESS_NOT_FOUND, f"address: no match for {address!r}")
    return match
