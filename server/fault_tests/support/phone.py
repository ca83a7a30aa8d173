"""A worker's phone, which remembers every record that the server has acknowledged."""

import datetime as dt
from collections import defaultdict
from uuid import uuid4

from tests.support.records import encode_image

# Digits that occur in no timestamp or duration, so that a test can search the logs for them.
LONGITUDE = -99.1400137
INSIDE_POSITION = {"lat": 19.44, "lng": LONGITUDE, "accuracyM": 10}
OUTSIDE_POSITION = INSIDE_POSITION | {"lat": 19.46}
RECORD_INTERVAL = dt.timedelta(minutes=5)
PINGS_PER_BATCH = 20
PHOTO = encode_image()


class Phone:
    def __init__(self, organisation):
        self.client = organisation.create_worker()
        self.position = INSIDE_POSITION
        self.ids_by_path = defaultdict(list)
        self.ping_times = []
        self._organisation = organisation
        self._time = organisation.shift_start

    def record_attendance(self, event_type):
        event = {"type": event_type, "at": self._advance_time()}
        self._upload_record("/attendance", event | self.position)

    def upload_pings(self):
        times = [self._advance_time() for _ in range(PINGS_PER_BATCH)]
        result = self.client.post("/pings", {"pings": [self.position | {"at": at} for at in times]})
        assert result == {"storedCount": PINGS_PER_BATCH, "discardedCount": 0}
        self.ping_times += times

    def visit_store(self):
        check_in = {
            "storeId": self._organisation.store_id,
            "checkInAt": self._advance_time(),
            "checkInLat": self.position["lat"],
            "checkInLng": self.position["lng"],
            "farReason": "Road closed",
        }
        visit_id = self._upload_record("/visits", check_in)
        self.upload_pings()
        capture = {
            "visitId": visit_id,
            "formId": self._organisation.form_id,
            "formVersion": 1,
            "values": {"facings": 4, "photos": [self.upload_photo()]},
            "createdAt": self._advance_time(),
        }
        self._upload_record("/captures", capture)
        self.client.post(f"/visits/{visit_id}/check-out", {"checkOutAt": self._advance_time()})

    def upload_photo(self):
        """Return the photo's URL."""
        return self.client.post_file("/media", {"id": str(uuid4())}, PHOTO)["url"]

    def _upload_record(self, path, fields):
        record_id = str(uuid4())
        assert self.client.post(path, {"id": record_id} | fields)["id"] == record_id
        self.ids_by_path[path].append(record_id)
        return record_id

    def _advance_time(self):
        self._time += RECORD_INTERVAL
        return self._time.isoformat()
