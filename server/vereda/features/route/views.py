from apiflask import APIBlueprint
from flask import g, request

from vereda.authorization import get_caller
from vereda.database import commit_transaction
from vereda.features.route import service
from vereda.features.route.materialization import has_unmaterialized_dates, materialize_route_stops
from vereda.features.route.schemas import (
    RouteEtaQuery,
    RouteQuery,
    RouteSkipInput,
    RouteSkipPage,
    RouteSkipSchema,
    RouteStopPage,
    StopEstimatePage,
    StopEstimateSchema,
)
from vereda.models.route import RouteSkip
from vereda.models.user import Role
from vereda.pagination import AnyRow, Page
from vereda.record_filters import RecordQuery

WRITE_METHODS = ("POST", "PUT", "PATCH", "DELETE")

blueprint = APIBlueprint("route", __name__, url_prefix="/route")


@blueprint.before_app_request
def materialize_stops_before_admin_write() -> None:
    """Store the stops of elapsed dates before any endpoint changes what they derive from."""
    if request.method not in WRITE_METHODS or "caller" not in g:
        return
    caller = get_caller()
    if caller.user.role is Role.ADMIN and has_unmaterialized_dates(caller.organisation):
        materialize_route_stops(caller.organisation)
        # A separate transaction, so that a slow upload does not hold the organisation's lock.
        commit_transaction()


@blueprint.get("")
@blueprint.input(RouteQuery, location="query", arg_name="query")
@blueprint.output(RouteStopPage)
def list_route_stops(query: RouteQuery) -> Page[AnyRow]:
    """List the stops from `date` (default: today) to `endDate` (default: `date`)."""
    return service.list_route_stops(query, get_caller())


@blueprint.get("/eta")
@blueprint.input(RouteEtaQuery, location="query", arg_name="query")
@blueprint.output(StopEstimatePage)
def estimate_route(query: RouteEtaQuery) -> Page[StopEstimateSchema]:
    """Estimate distance and travel time from `lat` and `lng` through the pending stops."""
    return service.estimate_route(query, get_caller())


@blueprint.post("/skips")
@blueprint.input(RouteSkipInput, arg_name="payload")
@blueprint.output(RouteSkipSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_route_skip(payload: RouteSkipInput) -> tuple[RouteSkip, int]:
    """State that a store could not be visited."""
    return service.create_skip(payload, get_caller()).to_response()


@blueprint.get("/skips")
@blueprint.input(RecordQuery, location="query", arg_name="query")
@blueprint.output(RouteSkipPage)
def list_route_skips(query: RecordQuery) -> Page[RouteSkip]:
    return service.list_skips(query, get_caller())
