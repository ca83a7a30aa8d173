from apiflask import APIBlueprint

from vereda.authorization import get_caller
from vereda.features.breaches import service
from vereda.features.breaches.schemas import BreachCount, BreachPage, BreachQuery, BreachSchema
from vereda.pagination import Page

blueprint = APIBlueprint("breaches", __name__, url_prefix="/breaches")


@blueprint.get("")
@blueprint.input(BreachQuery, location="query", arg_name="query")
@blueprint.output(BreachPage)
def list_breaches(query: BreachQuery) -> Page[BreachSchema]:
    """List geofence breaches, newest first."""
    return service.list_breaches(query, get_caller())


@blueprint.get("/count")
@blueprint.output(BreachCount)
def count_open_breaches() -> BreachCount:
    return service.count_open_breaches(get_caller())
