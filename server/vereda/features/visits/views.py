from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import get_caller
from vereda.device_time import read_device_time
from vereda.features.visits import queries, service
from vereda.features.visits.schemas import (
    CancellationInput,
    CheckOutInput,
    VisitDetailSchema,
    VisitInput,
    VisitPage,
    VisitQuery,
    VisitSchema,
)
from vereda.pagination import AnyRow, Page, PageQuery

blueprint = APIBlueprint("visits", __name__, url_prefix="/visits")


@blueprint.post("")
@blueprint.input(VisitInput, arg_name="payload")
@blueprint.output(VisitSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_visit(payload: VisitInput) -> tuple[VisitSchema, int]:
    """Check in at a store."""
    visit, status = service.create_visit(payload, get_caller(), read_device_time()).to_response()
    return queries.summarize_visit(visit.id), status


@blueprint.get("")
@blueprint.input(VisitQuery, location="query", arg_name="query")
@blueprint.output(VisitPage)
def list_visits(query: VisitQuery) -> Page[AnyRow]:
    return queries.list_visits(query, get_caller())


@blueprint.get("/previous")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(VisitPage)
def list_previous_visits(query: PageQuery) -> Page[AnyRow]:
    """List the caller's latest completed visit to each store before today."""
    return queries.list_previous_visits(query, get_caller())


@blueprint.get("/<uuid:id>")
@blueprint.output(VisitDetailSchema)
def get_visit(id: UUID) -> VisitDetailSchema:
    """Return the visit with its current captures and survey responses."""
    return queries.get_visit_detail(id, get_caller())


@blueprint.post("/<uuid:id>/check-out")
@blueprint.input(CheckOutInput, arg_name="payload")
@blueprint.output(VisitSchema)
def check_out_visit(id: UUID, payload: CheckOutInput) -> VisitSchema:
    """Complete the visit. Each form in its `requiredFormIds` needs a current capture."""
    service.check_out_visit(id, payload, get_caller(), read_device_time())
    return queries.summarize_visit(id)


@blueprint.post("/<uuid:id>/cancel")
@blueprint.input(CancellationInput, arg_name="payload")
@blueprint.output(VisitSchema)
def cancel_visit(id: UUID, payload: CancellationInput) -> VisitSchema:
    """End the visit as unvisited. Its saved answers are kept."""
    service.cancel_visit(id, payload, get_caller(), read_device_time())
    return queries.summarize_visit(id)
