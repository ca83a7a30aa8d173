"""An HTTP client that retries as the app does, but with a short delay."""

import time
from itertools import cycle

import requests

from benchmarks.support.processes import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.factories import PASSWORD

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.25


def send_request(method, url, **options):
    with requests.Session() as session:
        # Ignores the proxy variables of the environment.
        session.trust_env = False
        return session.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options)


class RetryingClient:
    """Signs in, then alternates between the API instances as a load balancer does."""

    def __init__(self, api_urls, email):
        self._api_urls = cycle(api_urls)
        # The status of each failed attempt, or None where no reply arrived.
        self.failures = []
        self.success_count = 0
        self.headers = {}
        session = self.post("/auth/login", {"email": email, "password": PASSWORD})
        self.user = session["user"]
        self.access_token = session["accessToken"]
        self.headers = {"Authorization": f"Bearer {self.access_token}"}

    def get(self, path, **query):
        return self._send_until_answered("GET", path, params=query)

    def post(self, path, payload):
        response = self._send_until_answered("POST", path, json=payload)
        return response.json() if response.content else None

    def post_file(self, path, fields, content):
        return self._send_until_answered("POST", path, data=fields, files={"file": content}).json()

    def list_items(self, path, **query):
        items, cursor = [], None
        while True:
            page = self.get(path, limit=1000, cursor=cursor, **query).json()
            items += page["items"]
            if not (cursor := page["nextCursor"]):
                return items

    def wait_for_job(self, path):
        wait_until(lambda: self.get(path).json()["status"] != "running", f"{path} has ended")
        return self.get(path).json()

    def _send_until_answered(self, method, path, **options):
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                url = next(self._api_urls) + path
                response = send_request(method, url, headers=self.headers, **options)
            except requests.RequestException:
                self.failures.append(None)
            else:
                if response.status_code < 500:
                    # The app would mark the record as failed after a 4xx.
                    assert response.ok, f"{method} {path}: {response.text}"
                    self.success_count += 1
                    return response
                self.failures.append(response.status_code)
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed for {WAIT_TIMEOUT_SECONDS} s")
