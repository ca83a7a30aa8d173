"""Sets an organisation up with the operator's command and the admin's endpoints."""

import datetime as dt
from uuid import uuid4
from zoneinfo import ZoneInfo

from fault_tests.support.client import RetryingClient
from tests.support.factories import INSIDE_ZONE, PASSWORD, ZONE_POLYGON, build_field

LOCAL_HOUR = 19


def choose_evening_timezone():
    """Return a zone where today's shift is in the past and midnight is hours away."""
    offset_hours = (LOCAL_HOUR - dt.datetime.now(dt.UTC).hour + 12) % 24 - 12
    # The sign in these names is the opposite of the offset's.
    return ZoneInfo(f"Etc/GMT{-offset_hours:+d}")


class Organisation:
    def __init__(self, deployment):
        self._api_urls = deployment.api_urls
        timezone = choose_evening_timezone()
        self.today = dt.datetime.now(timezone).date()
        self.shift_start = dt.datetime.combine(self.today, dt.time(9), timezone)
        admin_email = f"{uuid4().hex}@example.com"
        deployment.run_flask_command(
            *("create-organisation", "--name", "Refrescos del Valle", "--timezone", timezone.key),
            *("--admin-name", "Marta Vidal", "--admin-email", admin_email, "--password", PASSWORD),
        )
        self.admin = self.sign_in(admin_email)
        fields = [build_field(), build_field(key="photos", type="photo")]
        self.form_id = self.admin.post("/forms", {"name": "Shelf audit", "fields": fields})["id"]
        self.zone_id = self.admin.post("/zones", {"name": "Centro", "polygon": ZONE_POLYGON})["id"]
        self.store_id = self.admin.post("/stores", {"name": "Mercadia"} | INSIDE_ZONE)["id"]
        self.supervisor = self._create_user(role="supervisor")
        self.push_token = f"ExponentPushToken[{uuid4().hex}]"
        self.supervisor.post("/devices", {"token": self.push_token})

    def sign_in(self, email):
        return RetryingClient(self._api_urls, email)

    def create_worker(self):
        return self._create_user(zoneId=self.zone_id, supervisorId=self.supervisor.user["id"])

    def _create_user(self, **fields):
        email = f"{uuid4().hex}@example.com"
        self.admin.post(
            "/users", {"name": "Lucía Ríos", "email": email, "password": PASSWORD} | fields
        )
        return self.sign_in(email)
