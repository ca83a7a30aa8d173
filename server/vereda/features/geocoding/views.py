from apiflask import APIBlueprint

from vereda.authorization import allow_roles
from vereda.clients.geocoder import GeocodeMatch
from vereda.features.geocoding import service
from vereda.features.geocoding.schemas import GeocodeInput, GeocodeMatchSchema
from vereda.models.user import Role

blueprint = APIBlueprint("geocoding", __name__, url_prefix="/geocode")


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(GeocodeInput, arg_name="payload")
@blueprint.output(GeocodeMatchSchema)
def geocode_address(payload: GeocodeInput) -> GeocodeMatch:
    return service.geocode_address(payload.address)
