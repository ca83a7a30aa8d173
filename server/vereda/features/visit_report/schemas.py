import datetime as dt
from enum import StrEnum
from uuid import UUID

from vereda.features.reports.schemas import ChainReportFilter
from vereda.models.route import StopStatus
from vereda.pagination import PageQuery, PageSchema
from vereda.schemas import Schema


class VisitOutcome(StrEnum):
    VISITED = "visited"
    UNVISITED = "unvisited"
    PENDING = "pending"
    UNPLANNED = "unplanned"


class CoverageQuery(ChainReportFilter, PageQuery):
    pass


class VisitReportQuery(CoverageQuery):
    # Restricts the items, not the counts. Without it, the items are all the stops.
    outcome: VisitOutcome | None = None


class Coverage(Schema):
    """`totalCount` is the number of stops: visited, unvisited and pending."""

    coverage_percent: int | None
    total_count: int
    visited_count: int
    unvisited_count: int
    pending_count: int
    unplanned_count: int


class VisitReportItem(Schema):
    """A stop, or a completed visit to a store that was not on the route."""

    date: dt.date
    user_id: UUID
    user_name: str
    user_code: str | None
    store_id: UUID
    store_name: str
    store_code: str | None
    chain: str
    outcome: VisitOutcome
    status: StopStatus
    reason: str | None
    visit_id: UUID | None
    check_in_at: dt.datetime | None
    check_out_at: dt.datetime | None
    distance_m: float | None
    far: bool
    far_reason: str | None
    location_mocked: bool
    clock_skewed: bool
    synced_late: bool


class VisitReport(PageSchema[VisitReportItem], Coverage):
    pass


class PersonCoverage(Coverage):
    user_id: UUID
    user_name: str
    user_code: str | None


class PersonCoveragePage(PageSchema[PersonCoverage]):
    pass


class ChainCoverage(Coverage):
    chain: str


class ChainCoveragePage(PageSchema[ChainCoverage]):
    pass
