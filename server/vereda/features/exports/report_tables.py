"""Builds each export from the query of its report, so that both show the same figures."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any

from pydantic_core import from_json
from sqlalchemy import Text, cast, literal, select

from vereda.authorization import Caller
from vereda.features.answer_report.queries import get_chronological_key
from vereda.features.answer_report.schemas import AnswerFilter
from vereda.features.answer_report.source import load_answer_source, load_products
from vereda.features.attendance_report import queries as attendance_queries
from vereda.features.exports.answer_columns import AnswerLayout
from vereda.features.exports.labels import get_label
from vereda.features.exports.schemas import ExportInput, ExportReport
from vereda.features.exports.table import Cells, CellType, Column, Table
from vereda.features.reports.queries import join_person_and_store
from vereda.features.visit_report import queries as visit_queries
from vereda.models.user import User
from vereda.pagination import AnySelect

PERSON_CELLS = {"user_code": CellType.TEXT, "user_name": CellType.TEXT}
STORE_CELLS = {"store_code": CellType.TEXT, "store_name": CellType.TEXT, "chain": CellType.TEXT}
ATTENDANCE_CELLS = {
    **PERSON_CELLS,
    "date": CellType.DATE,
    "clock_in_at": CellType.TIMESTAMP,
    "clock_out_at": CellType.TIMESTAMP,
    "worked_hours": CellType.HOURS,
    "worked_seconds": CellType.NUMBER,
    "late": CellType.BOOLEAN,
    "absent": CellType.BOOLEAN,
    "auto_closed": CellType.BOOLEAN,
    "open": CellType.BOOLEAN,
    "corrected": CellType.BOOLEAN,
    "in_zone": CellType.BOOLEAN,
    "clock_skewed": CellType.BOOLEAN,
    "synced_late": CellType.BOOLEAN,
    "location_mocked": CellType.BOOLEAN,
    "position_missing": CellType.BOOLEAN,
}
ATTENDANCE_TOTALS_CELLS = {
    **PERSON_CELLS,
    "start_date": CellType.DATE,
    "end_date": CellType.DATE,
    "worked_hours": CellType.HOURS,
    "auto_closed_hours": CellType.HOURS,
    "worked_seconds": CellType.NUMBER,
    "days_present": CellType.NUMBER,
    "days_late": CellType.NUMBER,
    "days_absent": CellType.NUMBER,
    "days_auto_closed": CellType.NUMBER,
    "days_open": CellType.NUMBER,
}
VISIT_CELLS = {
    "date": CellType.DATE,
    **PERSON_CELLS,
    "seq": CellType.NUMBER,
    **STORE_CELLS,
    "outcome": CellType.LABEL,
    "reason": CellType.TEXT,
    "check_in_at": CellType.TIMESTAMP,
    "check_out_at": CellType.TIMESTAMP,
    "distance_m": CellType.METRES,
    "far": CellType.BOOLEAN,
    "far_reason": CellType.TEXT,
    "location_mocked": CellType.BOOLEAN,
    "clock_skewed": CellType.BOOLEAN,
    "synced_late": CellType.BOOLEAN,
}
SUBMISSION_CELLS = {
    "date": CellType.DATE,
    "created_at": CellType.TIMESTAMP,
    **PERSON_CELLS,
    **STORE_CELLS,
    "version": CellType.NUMBER,
}


def build_table(parameters: ExportInput, caller: Caller) -> Table:
    match parameters.report:
        case ExportReport.ATTENDANCE:
            return _build_attendance_table(parameters, caller)
        case ExportReport.ATTENDANCE_TOTALS:
            return _build_attendance_totals_table(parameters, caller)
        case ExportReport.VISITS:
            return _build_visits_table(parameters, caller)
        case ExportReport.ANSWERS:
            return _build_answers_table(parameters, caller)


def _build_attendance_table(parameters: ExportInput, caller: Caller) -> Table:
    days = attendance_queries.select_days(parameters, caller)
    statement = attendance_queries.select_day_items(days).order_by(User.name, User.id, days.c.date)
    return _project_columns(statement, ATTENDANCE_CELLS, parameters, caller)


def _build_attendance_totals_table(parameters: ExportInput, caller: Caller) -> Table:
    days = attendance_queries.select_days(parameters, caller)
    statement = (
        attendance_queries.select_person_totals(days, caller)
        .add_columns(
            literal(parameters.start_date).label("start_date"),
            literal(parameters.end_date).label("end_date"),
        )
        .order_by(User.name, User.id)
    )
    return _project_columns(statement, ATTENDANCE_TOTALS_CELLS, parameters, caller)


def _build_visits_table(parameters: ExportInput, caller: Caller) -> Table:
    if parameters.outcome:
        statement = visit_queries.select_items(parameters, parameters.outcome, caller)
    else:
        statement = visit_queries.select_all_items(parameters, caller)
    items = statement.selected_columns
    statement = statement.order_by(items.date, User.name, User.id, items.seq, items.check_in_at)
    return _project_columns(statement, VISIT_CELLS, parameters, caller)


def _build_answers_table(parameters: ExportInput, caller: Caller) -> Table:
    source = load_answer_source(AnswerFilter.model_validate(parameters), caller)
    layout = AnswerLayout(source.fields_by_version, load_products(source))
    submissions = source.submissions
    statement = join_person_and_store(select(submissions), submissions).order_by(
        *get_chronological_key(submissions)
    )
    table = _project_columns(statement, SUBMISSION_CELLS, parameters, caller)

    def extract_cells(row: Sequence[Any]) -> Cells:
        *cells, version, answers_json = row
        return [*cells, version, *layout.extract_cells(version, from_json(answers_json))]

    return replace(
        table,
        subject=source.name,
        columns=table.columns + layout.columns,
        # Selected as text, because `from_json` is faster than the driver's JSON decoder.
        statement=table.statement.add_columns(cast(submissions.c.answers, Text)),
        extract_cells=extract_cells,
    )


def _project_columns(
    statement: AnySelect, cell_types: dict[str, CellType], parameters: ExportInput, caller: Caller
) -> Table:
    """Build a table of the columns of `statement` that `cell_types` names."""
    language = parameters.language
    return Table(
        title=get_label(parameters.report, language),
        language=language,
        timezone=caller.organisation.timezone,
        columns=[
            Column(get_label(name, language), cell_type) for name, cell_type in cell_types.items()
        ],
        statement=statement.with_only_columns(
            *(statement.selected_columns[name] for name in cell_types)
        ),
    )
