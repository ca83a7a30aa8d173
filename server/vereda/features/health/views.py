from typing import Literal

from apiflask import APIBlueprint

from vereda.authorization import allow_anonymous
from vereda.errors import ServiceUnavailableError
from vereda.migration import has_pending_migrations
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


@blueprint.get("/ready")
@allow_anonymous
@blueprint.output(Health)
def get_readiness() -> Health:
    """Answer 503 unless the database is reachable and migrated.

    Redis and object storage are not checked, because records are accepted without them.
    """
    if has_pending_migrations():
        raise ServiceUnavailableError("The database schema is outdated; run `flask migrate`")
    return Health(status="ok")
