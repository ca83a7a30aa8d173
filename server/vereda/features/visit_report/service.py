from typing import Any

from vereda.authorization import Caller
from vereda.database import db
from vereda.features.reports.rules import calculate_percent
from vereda.features.reports.service import prepare_report
from vereda.features.visit_report import queries
from vereda.features.visit_report.schemas import (
    ChainCoverage,
    CoverageQuery,
    PersonCoverage,
    VisitOutcome,
    VisitReport,
    VisitReportItem,
    VisitReportQuery,
)
from vereda.models.user import User
from vereda.pagination import AnyRow, Page, paginate_rows


def build_visit_report(query: VisitReportQuery, caller: Caller) -> VisitReport:
    prepare_report(query, caller)
    counts = db.session.execute(queries.select_counts(query, caller)).one()
    page = _paginate_items(query, caller)
    return VisitReport(
        items=[VisitReportItem(**row._asdict()) for row in page.items],
        next_cursor=page.next_cursor,
        **_add_coverage(counts),
    )


def list_coverage_by_person(query: CoverageQuery, caller: Caller) -> Page[PersonCoverage]:
    prepare_report(query, caller)
    statement = queries.select_counts_by_person(query, caller)
    page = paginate_rows(statement, query, [User.name, User.id])
    return Page([PersonCoverage(**_add_coverage(row)) for row in page.items], page.next_cursor)


def list_coverage_by_chain(query: CoverageQuery, caller: Caller) -> Page[ChainCoverage]:
    prepare_report(query, caller)
    statement = queries.select_counts_by_chain(query, caller)
    page = paginate_rows(statement, query, [statement.selected_columns.chain])
    return Page([ChainCoverage(**_add_coverage(row)) for row in page.items], page.next_cursor)


def _paginate_items(query: VisitReportQuery, caller: Caller) -> Page[AnyRow]:
    """Sort by date, newest first. Within a date, each person's stops keep their route order."""
    statement = queries.select_items(query, query.outcome, caller)
    columns = statement.selected_columns
    if query.outcome is VisitOutcome.UNPLANNED:
        sort_key = [columns.date, columns.check_in_at, columns.visit_id]
    else:
        sort_key = [columns.date, columns.user_id, -columns.seq, columns.store_id]
    return paginate_rows(statement, query, sort_key, descending=True)


def _add_coverage(counts: AnyRow) -> dict[str, Any]:
    total_count = counts.visited_count + counts.unvisited_count + counts.pending_count
    return counts._asdict() | {
        "total_count": total_count,
        "coverage_percent": calculate_percent(counts.visited_count, total_count),
    }
