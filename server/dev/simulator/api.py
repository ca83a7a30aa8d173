"""The HTTP client of one simulated phone."""

from http import HTTPStatus
from typing import Any, TypeVar

import requests

from vereda.clients.clock import Clock
from vereda.device_time import DEVICE_TIME_HEADER
from vereda.schemas import Schema

TIMEOUT_SECONDS = 15

SchemaT = TypeVar("SchemaT", bound=Schema)


class ApiClient:
    """Signs in on demand. A failed call raises `requests.RequestException`."""

    def __init__(self, api_url: str, email: str, password: str, clock: Clock) -> None:
        self._api_url = api_url.rstrip("/")
        self._credentials = {"email": email, "password": password}
        self._clock = clock
        self._access_token: str | None = None

    def fetch_item(self, path: str, schema: type[SchemaT]) -> SchemaT:
        return schema.model_validate(self._send_authorized_request("GET", path))

    def fetch_items(self, path: str, schema: type[SchemaT], **query: object) -> list[SchemaT]:
        page = self._send_authorized_request("GET", path, params=query)
        items = [schema.model_validate(item) for item in page["items"]]
        if cursor := page["nextCursor"]:
            items += self.fetch_items(path, schema, **query | {"cursor": cursor})
        return items

    def post_payload(self, path: str, payload: Schema) -> Any:
        return self._send_authorized_request("POST", path, json=payload.model_dump(mode="json"))

    def _send_authorized_request(self, method: str, path: str, **options: Any) -> Any:
        if self._access_token is None:
            self._sign_in()
        response = self._send_request(method, path, **options)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._sign_in()
            response = self._send_request(method, path, **options)
        response.raise_for_status()
        return response.json()

    def _sign_in(self) -> None:
        response = self._send_request("POST", "/auth/login", json=self._credentials)
        response.raise_for_status()
        self._access_token = response.json()["accessToken"]

    def _send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        headers = {DEVICE_TIME_HEADER: self._clock.get_time().isoformat()}
        if self._access_token:
            headers["Authorization"] = f"Bearer {self._access_token}"
        return requests.request(
            method, self._api_url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )
