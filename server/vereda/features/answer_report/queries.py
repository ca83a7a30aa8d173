"""Aggregates JSON answers in SQL. A field is identified by its index in the `fields` argument."""

from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    FromClause,
    Integer,
    Numeric,
    Subquery,
    Text,
    case,
    cast,
    column,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB

from vereda.features.answer_report.rules import MergedField
from vereda.features.reports.queries import join_person_and_store
from vereda.models.base import JsonObject
from vereda.pagination import AnySelect, SortKey

SAMPLE_COUNT = 5


def select_statistics(submissions: Subquery, fields: list[MergedField]) -> AnySelect:
    """Select the statistics of each field (`item` is null), option and product id."""
    values = _select_value_counts(submissions)
    definitions = _select_definitions(fields)
    items = _expand_items(values, definitions)
    frequency = values.c.frequency
    number = case((func.jsonb_typeof(items.c.value) == "number", cast(items.c.value, Numeric)))

    def count_answers(condition: ColumnElement[bool]) -> ColumnElement[int]:
        return cast(func.coalesce(func.sum(frequency).filter(condition), 0), Integer)

    return (
        select(
            definitions.c.field_index,
            items.c.item,
            count_answers(true()).label("answer_count"),
            count_answers(items.c.value == literal(True, JSONB)).label("yes_count"),
            count_answers(items.c.value == literal(False, JSONB)).label("no_count"),
            (func.sum(number * frequency) / func.sum(frequency)).label("mean"),
            func.min(number).label("min"),
            func.max(number).label("max"),
        )
        .join_from(
            values,
            definitions,
            (definitions.c.version == values.c.version) & (definitions.c.key == values.c.key),
        )
        .join(items, true())
        .group_by(definitions.c.field_index, items.c.item)
    )


def select_answers(
    submissions: Subquery, field: MergedField, product_id: UUID | None = None
) -> AnySelect:
    """Select the answers to `field`, or to one of its products. Blank answers are never stored."""
    value = submissions.c.answers[field.definition.key]
    if product_id:
        value = value[str(product_id)]
    columns = submissions.c["id", "visit_id", "date", "created_at", "user_id", "store_id", "chain"]
    return select(*columns, value.label("value")).where(
        submissions.c.version.in_(field.versions), value.is_not(None)
    )


def select_samples(submissions: Subquery, field_by_index: dict[int, MergedField]) -> AnySelect:
    """Select the latest answers to each field. `field_by_index` must not be empty."""
    # Otherwise each LIMIT makes PostgreSQL walk the whole organisation's visits, newest first.
    materialized = select(submissions).cte().prefix_with("MATERIALIZED").select().subquery()
    statements = [
        _sort_newest_first(select_answers(materialized, field), materialized)
        .add_columns(literal(index).label("field_index"))
        .limit(SAMPLE_COUNT)
        for index, field in field_by_index.items()
    ]
    samples = union_all(*statements).subquery()
    return _sort_newest_first(join_person_and_store(select(samples), samples), samples)


def get_chronological_key(submissions: Subquery) -> SortKey:
    return [submissions.c.date, submissions.c.created_at, submissions.c.id]


def _sort_newest_first(statement: AnySelect, submissions: Subquery) -> AnySelect:
    return statement.order_by(*(key.desc() for key in get_chronological_key(submissions)))


def _select_value_counts(submissions: Subquery) -> Subquery:
    """Count equal answers first, so that the later steps handle each distinct value once."""
    entries = _expand_object(submissions.c.answers)
    group_key = (submissions.c.version, entries.c.key, entries.c.value)
    return (
        select(*group_key, func.count().label("frequency"))
        .join_from(submissions, entries, true())
        .group_by(*group_key)
        .subquery()
    )


def _select_definitions(fields: list[MergedField]) -> FromClause:
    records = [
        {
            "field_index": index,
            "key": field.definition.key,
            "version": version,
            "has_options": bool(field.options),
        }
        for index, field in enumerate(fields)
        for version in field.versions
    ]
    return (
        func.jsonb_to_recordset(literal(records, JSONB))
        .table_valued(
            column("field_index", Integer),
            column("key", Text),
            column("version", Integer),
            column("has_options", Boolean),
        )
        .render_derived(with_types=True)
    )


def _expand_items(values: Subquery, definitions: FromClause) -> FromClause:
    """Expand a value into itself, each option that it selects, and each product's value."""
    value = values.c.value
    # The path wraps a single choice in an array, and leaves a multiple choice unchanged.
    options = func.jsonb_array_elements_text(func.jsonb_path_query_array(value, "$[*]"))
    branches = [
        select(cast(null(), Text).label("item"), value),
        select(options, null()).where(definitions.c.has_options),
        select(_expand_object(value)).where(func.jsonb_typeof(value) == "object"),
    ]
    return union_all(*(branch.correlate(values, definitions) for branch in branches)).lateral()


def _expand_object(value: ColumnElement[JsonObject]) -> FromClause:
    return func.jsonb_each(value).table_valued(column("key", Text), column("value", JSONB))
