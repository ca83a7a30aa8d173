from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.device_time import read_device_time
from vereda.features.attendance import corrections, service
from vereda.features.attendance.schemas import (
    AttendanceCorrectionInput,
    AttendanceCorrectionPage,
    AttendanceCorrectionSchema,
    AttendanceEventInput,
    AttendanceEventPage,
    AttendanceEventSchema,
)
from vereda.models.attendance import AttendanceCorrection, AttendanceEvent
from vereda.models.user import Role
from vereda.pagination import Page
from vereda.record_filters import RecordQuery

blueprint = APIBlueprint("attendance", __name__, url_prefix="/attendance")


@blueprint.post("")
@blueprint.input(AttendanceEventInput, arg_name="payload")
@blueprint.output(AttendanceEventSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_attendance_event(payload: AttendanceEventInput) -> tuple[AttendanceEvent, int]:
    """Clock in or out. Only a clock-out may omit the position."""
    return service.create_event(payload, get_caller(), read_device_time()).to_response()


@blueprint.get("")
@blueprint.input(RecordQuery, location="query", arg_name="query")
@blueprint.output(AttendanceEventPage)
def list_attendance_events(query: RecordQuery) -> Page[AttendanceEvent]:
    return service.list_events(query, get_caller())


@blueprint.post("/corrections")
@allow_roles(Role.SUPERVISOR, Role.ADMIN)
@blueprint.input(AttendanceCorrectionInput, arg_name="payload")
@blueprint.output(AttendanceCorrectionSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_attendance_correction(
    payload: AttendanceCorrectionInput,
) -> tuple[AttendanceCorrection, int]:
    """Replace or supply a date's clock-in, its clock-out, or both."""
    return corrections.create_correction(payload, get_caller()).to_response()


@blueprint.get("/corrections")
@blueprint.input(RecordQuery, location="query", arg_name="query")
@blueprint.output(AttendanceCorrectionPage)
def list_attendance_corrections(query: RecordQuery) -> Page[AttendanceCorrection]:
    return corrections.list_corrections(query, get_caller())
