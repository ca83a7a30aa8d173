from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.features.route_order import service
from vereda.features.route_order.schemas import RouteOrderInput, RouteOrderSchema
from vereda.models.user import Role

blueprint = APIBlueprint("route_order", __name__, url_prefix="/route")


@blueprint.post("/optimize")
@allow_roles(Role.ADMIN)
@blueprint.input(RouteOrderInput, arg_name="payload")
@blueprint.output(RouteOrderSchema)
def optimize_route(payload: RouteOrderInput) -> RouteOrderSchema:
    """Suggest a shorter open path that keeps the first stop. Distances are straight lines."""
    return service.optimize_route(payload.store_ids, get_caller())
