"""Uploads the records of a simulated phone."""

import datetime as dt
from random import Random
from uuid import uuid4

from dev.activity.submissions import SubmissionContext, generate_captures, generate_responses
from dev.simulator.api import ApiClient
from vereda.features.attendance.schemas import AttendanceEventInput
from vereda.features.forms.schemas import FormSchema
from vereda.features.pings.schemas import PingBatch, PingInput
from vereda.features.stores.schemas import StoreSchema
from vereda.features.surveys.schemas import SurveySchema
from vereda.features.visits.schemas import CheckOutInput, VisitInput, VisitSchema
from vereda.geometry import HasPosition
from vereda.models.attendance import AttendanceType
from vereda.models.ping import TrackingMode

ACCURACY_M = 12


def upload_attendance(
    api: ApiClient, event_type: AttendanceType, position: HasPosition, now: dt.datetime
) -> None:
    payload = AttendanceEventInput(
        id=uuid4(),
        type=event_type,
        at=now,
        lat=position.lat,
        lng=position.lng,
        accuracy_m=ACCURACY_M,
    )
    api.post_payload("/attendance", payload)


def upload_ping(
    api: ApiClient, tracking_mode: TrackingMode, position: HasPosition, now: dt.datetime
) -> None:
    ping = PingInput(at=now, lat=position.lat, lng=position.lng, accuracy_m=ACCURACY_M)
    api.post_payload("/pings", PingBatch(pings=[ping], tracking_mode=tracking_mode))


def start_visit(
    api: ApiClient, store: StoreSchema, position: HasPosition, now: dt.datetime
) -> VisitSchema:
    payload = VisitInput(
        id=uuid4(),
        store_id=store.id,
        store_version=store.version,
        check_in_at=now,
        check_in_lat=position.lat,
        check_in_lng=position.lng,
        check_in_accuracy_m=ACCURACY_M,
    )
    return VisitSchema.model_validate(api.post_payload("/visits", payload))


def complete_visit(api: ApiClient, visit: VisitSchema, now: dt.datetime, random: Random) -> None:
    context = SubmissionContext(
        visit.id, visit.user_id, visit.store_id, visit.required_form_ids, visit.date, now
    )
    for capture in generate_captures(api.fetch_items("/forms", FormSchema), context, random):
        api.post_payload("/captures", capture)
    for response in generate_responses(api.fetch_items("/surveys", SurveySchema), context, random):
        api.post_payload("/responses", response)
    api.post_payload(f"/visits/{visit.id}/check-out", CheckOutInput(check_out_at=now))
