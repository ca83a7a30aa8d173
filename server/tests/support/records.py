"""Builds and sends field records as a phone does. Times are local to America/Mexico_City."""

import io
from uuid import uuid4

from PIL import Image

from tests.support.factories import INSIDE_ZONE

MONDAY = "2026-03-16"
TUESDAY = "2026-03-17"


def format_local_time(time, date=MONDAY):
    return f"{date}T{time}:00-06:00"


def build_event(event_type="clock_in", time="09:00", date=MONDAY, **overrides):
    event = {"id": str(uuid4()), "type": event_type, "at": format_local_time(time, date)}
    return event | INSIDE_ZONE | {"accuracyM": 10} | overrides


def clock_in(client, time="09:00", date=MONDAY, **overrides):
    return client.post("/attendance", json=build_event("clock_in", time, date, **overrides))


def clock_out(client, time="18:00", date=MONDAY, **overrides):
    return client.post("/attendance", json=build_event("clock_out", time, date, **overrides))


def build_correction(user, clock_in_time=None, clock_out_time=None, **overrides):
    return {
        "id": str(uuid4()),
        "userId": str(user.id),
        "date": MONDAY,
        "clockInAt": clock_in_time and format_local_time(clock_in_time),
        "clockOutAt": clock_out_time and format_local_time(clock_out_time),
        "reason": "Confirmed by phone",
    } | overrides


def build_visit(store, time="09:00", date=MONDAY, **overrides):
    return {
        "id": str(uuid4()),
        "storeId": str(store.id),
        "checkInAt": format_local_time(time, date),
        "checkInLat": store.lat,
        "checkInLng": store.lng,
    } | overrides


def check_in(client, store, time="09:00", date=MONDAY, **overrides):
    return client.post("/visits", json=build_visit(store, time, date, **overrides))


def check_out(client, visit_id, time="17:00", date=MONDAY):
    payload = {"checkOutAt": format_local_time(time, date)}
    return client.post(f"/visits/{visit_id}/check-out", json=payload)


def cancel_visit(client, visit_id, reason="Entry refused"):
    payload = {"cancelledAt": format_local_time("17:00"), "reason": reason}
    return client.post(f"/visits/{visit_id}/cancel", json=payload)


def complete_visit(client, store, time="09:00", date=MONDAY):
    """Check in and out, and return the visit's id."""
    visit_id = check_in(client, store, time, date).json["id"]
    return check_out(client, visit_id, date=date).json["id"]


def build_skip(store, **overrides):
    skip = {"id": str(uuid4()), "date": MONDAY, "storeId": str(store.id), "reason": "Store closed"}
    return skip | overrides


def skip_store(client, store, **overrides):
    return client.post("/route/skips", json=build_skip(store, **overrides))


def build_capture(visit_id, form, values, time="09:05", **overrides):
    content = {"formId": str(form.id), "formVersion": 1, "values": values}
    return _build_submission(visit_id, time) | content | overrides


def save_capture(client, visit_id, form, values, time="09:05", **overrides):
    return client.post("/captures", json=build_capture(visit_id, form, values, time, **overrides))


def build_response(visit_id, survey, answers, time="09:05"):
    content = {"surveyId": str(survey.id), "surveyVersion": 1, "answers": answers}
    return _build_submission(visit_id, time) | content


def save_response(client, visit_id, survey, answers, time="09:05"):
    return client.post("/responses", json=build_response(visit_id, survey, answers, time))


def _build_submission(visit_id, time):
    return {"id": str(uuid4()), "visitId": visit_id, "createdAt": format_local_time(time)}


def encode_image(size=(64, 48), color="red", mode="RGB", image_format="JPEG", **options):
    buffer = io.BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_media(client, content=None, media_id=None):
    file = io.BytesIO(encode_image() if content is None else content)
    data = {"id": str(media_id or uuid4()), "file": (file, "photo.jpg")}
    response = client.post("/media", data=data)
    # The test client spools a large body to a temporary file and leaves it open.
    response.request.input_stream.close()
    return response


def list_values(client, path, key, **query):
    """Return `key` of each item on the first page of a list."""
    return [item[key] for item in client.get(path, query_string=query).json["items"]]
