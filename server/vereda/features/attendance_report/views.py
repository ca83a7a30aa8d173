from apiflask import APIBlueprint

from vereda.authorization import get_caller
from vereda.features.attendance_report import service
from vereda.features.attendance_report.schemas import AttendanceReport, AttendanceReportQuery

blueprint = APIBlueprint("attendance_report", __name__, url_prefix="/reports/attendance")


@blueprint.get("")
@blueprint.input(AttendanceReportQuery, location="query", arg_name="query")
@blueprint.output(AttendanceReport)
def get_attendance_report(query: AttendanceReportQuery) -> AttendanceReport:
    return service.build_attendance_report(query, get_caller())
