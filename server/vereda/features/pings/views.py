from apiflask import APIBlueprint

from vereda.authorization import get_caller
from vereda.device_time import read_device_time
from vereda.features.pings import ingestion, service
from vereda.features.pings.schemas import LocationPingPage, PingBatch, PingBatchResult
from vereda.models.ping import LocationPing
from vereda.pagination import Page
from vereda.record_filters import RecordQuery

blueprint = APIBlueprint("pings", __name__, url_prefix="/pings")


@blueprint.post("")
@blueprint.input(PingBatch, arg_name="batch")
@blueprint.output(PingBatchResult)
def upload_pings(batch: PingBatch) -> PingBatchResult:
    """Store the pings that fall within duty hours. An empty batch reports `trackingMode` alone."""
    return ingestion.store_pings(batch, read_device_time(), get_caller())


@blueprint.get("")
@blueprint.input(RecordQuery, location="query", arg_name="query")
@blueprint.output(LocationPingPage)
def list_pings(query: RecordQuery) -> Page[LocationPing]:
    """List the location history, ordered by date, user and time."""
    return service.list_pings(query, get_caller())
