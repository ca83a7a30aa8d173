from vereda.authorization import Caller
from vereda.features.reports.rules import validate_range_length
from vereda.features.reports.schemas import ReportFilter
from vereda.features.route.materialization import materialize_route_stops


def prepare_report(filters: ReportFilter, caller: Caller) -> None:
    """Refuse an excessive range, and store the stops that no periodic task has stored yet."""
    validate_range_length(filters)
    materialize_route_stops(caller.organisation)
