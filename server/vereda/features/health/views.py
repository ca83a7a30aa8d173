from typing import Literal

from apiflask import APIBlueprint

from vereda.authorization import allow_anonymous
from vereda.schemas import Schema

blueprint = APIBlueprint("health", __name__, url_prefix="/health")


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("")
@allow_anonymous
@blueprint.output(Health)
def get_health() -> Health:
    """Report that the process is serving requests."""
    return Health(status="ok")
