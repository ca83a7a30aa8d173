"""Aggregates JSON answers in SQL. A field is identified by its index in the `fields` argument."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Label,
    Numeric,
    Subquery,
    Text,
    Uuid,
    case,
    cast,
    column,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import JSONB

from vereda.features.answer_report.rules import MergedField
from vereda.features.fields.schemas import FieldType
from vereda.features.reports.queries import join_person_and_store
from vereda.pagination import AnySelect

SAMPLE_COUNT = 5


def select_answers(
    submissions: Subquery,
    fields: list[MergedField],
    field_types: Collection[FieldType] = tuple(FieldType),
) -> Subquery:
    """Select one row per answer to a field of `field_types`. Blank answers are never stored."""
    records = [
        {"field_index": index, "key": field.definition.key, "version": version}
        for index, field in enumerate(fields)
        if field.definition.type in field_types
        for version in field.versions
    ]
    field_versions = (
        func.jsonb_to_recordset(literal(records, JSONB))
        .table_valued(
            column("field_index", Integer), column("key", Text), column("version", Integer)
        )
        .render_derived(with_types=True)
    )
    value = submissions.c.answers[field_versions.c.key]
    return (
        select(submissions, field_versions.c.field_index, value.label("value"))
        .join(field_versions, field_versions.c.version == submissions.c.version)
        .where(submissions.c.answers.has_key(field_versions.c.key))
        .subquery()
    )


def select_field_statistics(submissions: Subquery, fields: list[MergedField]) -> AnySelect:
    answers = select_answers(submissions, fields).c
    return select(answers.field_index, *_build_statistics(answers.value)).group_by(
        answers.field_index
    )


def select_product_statistics(submissions: Subquery, fields: list[MergedField]) -> AnySelect:
    answers = select_answers(submissions, fields, [FieldType.PRODUCT_LIST])
    entries = func.jsonb_each(answers.c.value).table_valued("key", column("value", JSONB))
    product_id = cast(entries.c.key, Uuid).label("product_id")
    return (
        select(answers.c.field_index, product_id, *_build_statistics(entries.c.value))
        .join_from(answers, entries, true())
        .group_by(answers.c.field_index, product_id)
    )


def select_option_counts(submissions: Subquery, fields: list[MergedField]) -> AnySelect:
    answers = select_answers(
        submissions, fields, [FieldType.SINGLE_CHOICE, FieldType.MULTIPLE_CHOICE]
    )
    # The path yields each element of an array, and a single choice itself.
    option = func.jsonb_path_query(answers.c.value, "$[*]", type_=JSONB).column_valued(
        joins_implicitly=True
    )
    return (
        select(answers.c.field_index, option, func.count())
        .select_from(answers)
        .group_by(answers.c.field_index, option)
    )


def select_samples(submissions: Subquery, fields: list[MergedField]) -> AnySelect:
    answers = select_answers(submissions, fields, [FieldType.TEXT, FieldType.PHOTO])
    rank = func.row_number().over(
        partition_by=answers.c.field_index,
        order_by=[answers.c.created_at.desc(), answers.c.id.desc()],
    )
    ranked = select(answers, rank.label("rank")).subquery()
    return (
        select_answer_items(ranked, ranked.c.value)
        .where(ranked.c.rank <= SAMPLE_COUNT)
        .order_by(ranked.c.rank)
    )


def select_answer_items(answers: Subquery, value: ColumnElement[Any]) -> AnySelect:
    columns = answers.c["id", "visit_id", "date", "created_at", "user_id", "store_id", "chain"]
    statement = select(*columns, answers.c.field_index, value.label("value"))
    return join_person_and_store(statement, answers)


def _build_statistics(value: ColumnElement[Any]) -> list[Label[Any]]:
    number = case((func.jsonb_typeof(value) == "number", cast(value, Numeric)))
    return [
        func.count().label("answer_count"),
        func.count().filter(value == literal(True, JSONB)).label("yes_count"),
        func.count().filter(value == literal(False, JSONB)).label("no_count"),
        func.avg(number).label("mean"),
        func.min(number).label("min"),
        func.max(number).label("max"),
    ]
