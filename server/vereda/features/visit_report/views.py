from apiflask import APIBlueprint

from vereda.authorization import get_caller
from vereda.features.visit_report import service
from vereda.features.visit_report.schemas import (
    ChainCoverage,
    ChainCoveragePage,
    CoverageQuery,
    PersonCoverage,
    PersonCoveragePage,
    VisitReport,
    VisitReportQuery,
)
from vereda.pagination import Page

blueprint = APIBlueprint("visit_report", __name__, url_prefix="/reports/visits")


@blueprint.get("")
@blueprint.input(VisitReportQuery, location="query", arg_name="query")
@blueprint.output(VisitReport)
def get_visit_report(query: VisitReportQuery) -> VisitReport:
    return service.build_visit_report(query, get_caller())


@blueprint.get("/by-person")
@blueprint.input(CoverageQuery, location="query", arg_name="query")
@blueprint.output(PersonCoveragePage)
def list_coverage_by_person(query: CoverageQuery) -> Page[PersonCoverage]:
    return service.list_coverage_by_person(query, get_caller())


@blueprint.get("/by-chain")
@blueprint.input(CoverageQuery, location="query", arg_name="query")
@blueprint.output(ChainCoveragePage)
def list_coverage_by_chain(query: CoverageQuery) -> Page[ChainCoverage]:
    return service.list_coverage_by_chain(query, get_caller())
