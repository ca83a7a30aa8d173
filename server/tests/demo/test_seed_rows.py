"""The seed inserts some rows in bulk. They must equal those that the API would store."""

import datetime as dt
from operator import itemgetter

from dev.activity.scenario import Scenario
from dev.demo_data import load_demo_data
from dev.seed.assignments import load_assignments
from dev.seed.current_shifts import generate_current_shift
from dev.seed.organisation import insert_organisation
from dev.seed.past_shifts import Incident, generate_past_shift
from dev.seed.uploads import upload_shifts
from tests.support.database_rows import load_all_rows, replace_all_rows
from vereda.authorization import Caller
from vereda.database import db
from vereda.features.pings.schemas import PingBatch
from vereda.features.route.materialization import materialize_route_stops
from vereda.features.visits.schemas import CheckOutInput
from vereda.models.ping import TrackingMode
from vereda.models.user import Role, User

NOW = dt.datetime(2026, 3, 16, 18, tzinfo=dt.UTC)
START_DATE = NOW.date() - dt.timedelta(days=len(Incident))


def generate_shifts():
    """Insert the organisation anew. Return one shift per incident, then today's."""
    replace_all_rows(db.engine, {})
    demo = load_demo_data()
    organisation = insert_organisation(demo, START_DATE)
    materialize_route_stops(organisation)
    caller = Caller(db.session.get_one(User, demo.get_login_user(Role.WORKER).id), organisation)
    *earlier_days, today = load_assignments(caller, Scenario.IN_ZONE, START_DATE, NOW.date())
    db.session.commit()
    shifts = [*map(generate_past_shift, earlier_days, Incident), generate_current_shift(today, NOW)]
    return [shift for shift in shifts if shift]


def list_uploads(shift):
    """Return the time, path and payload of each request of the worker's phone, in order."""
    uploads = [(event.at, "/attendance", event) for event in shift.events]
    uploads += [(at, "/route/skips", skip) for at, skip in shift.skip_by_time.items()]
    for visit in shift.visits:
        uploads.append((visit.check_in.check_in_at, "/visits", visit.check_in))
        uploads += [(capture.created_at, "/captures", capture) for capture in visit.captures]
        uploads += [(response.created_at, "/responses", response) for response in visit.responses]
        if visit.check_out_at:
            check_out = CheckOutInput(check_out_at=visit.check_out_at)
            uploads.append(
                (visit.check_out_at, f"/visits/{visit.check_in.id}/check-out", check_out)
            )
    batch = PingBatch(pings=shift.pings, tracking_mode=TrackingMode.BACKGROUND)
    return sorted([*uploads, (shift.pings[-1].at, "/pings", batch)], key=itemgetter(0))


def replay_shift(shift, sign_in, clock):
    client = sign_in("lucia@example.com")
    for recorded_at, path, payload in list_uploads(shift):
        clock.set_time(shift.get_server_upload_time(recorded_at).isoformat())
        headers = {"X-Device-Time": shift.get_device_upload_time(recorded_at).isoformat()}
        client.post(path, json=payload.model_dump(mode="json"), headers=headers)
    if shift.correction:
        clock.set_time(shift.assignment.auto_close_at.isoformat())
        payload = shift.correction.model_dump(mode="json")
        sign_in("carlos@example.com").post("/attendance/corrections", json=payload)


def load_comparable_rows(engine):
    """Omit sessions, salted hashes and the values that sequences or `uuid4` generate."""
    rows = load_all_rows(engine)
    del rows["auth_session"], rows["app_user"], rows["route_schedule"]
    for breach in rows["geofence_breach"]:
        del breach["id"]
    for correction in rows["attendance_correction"]:
        del correction["creation_order"]
    rows["geofence_breach"].sort(key=itemgetter("start_at"))
    return rows


def test_seeded_rows_equal_those_of_an_upload_through_the_api(app, engine, clock, sign_in):
    clock.set_time(NOW.isoformat())
    with app.app_context():
        shifts = generate_shifts()
        upload_shifts(shifts, TrackingMode.BACKGROUND, shifts[0].assignment.caller)
        db.session.commit()
    seeded_rows = load_comparable_rows(engine)

    with app.app_context():
        shifts = generate_shifts()
    for shift in shifts:
        replay_shift(shift, sign_in, clock)

    assert len(seeded_rows["work_day"]) == 11
    assert seeded_rows == load_comparable_rows(engine)
