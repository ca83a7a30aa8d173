from collections import defaultdict
from typing import Any

from sqlalchemy import ColumnElement, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB

from vereda.authorization import Caller
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.answer_report import queries
from vereda.features.answer_report.rules import MergedField, merge_fields
from vereda.features.answer_report.schemas import (
    AnswerFilter,
    AnswerItem,
    AnswerQuery,
    AnswerReport,
    FieldSummary,
    NumberStatistics,
    OptionShare,
    ProductSummary,
    ValueSummary,
    YesNoShares,
)
from vereda.features.answer_report.source import AnswerSource, load_answer_source, load_products
from vereda.features.reports.rules import calculate_percent, validate_range_length
from vereda.pagination import AnyRow, Page, paginate_rows


def build_answer_report(filters: AnswerFilter, caller: Caller) -> AnswerReport:
    validate_range_length(filters)
    source = load_answer_source(filters, caller)
    response_count, store_count = db.session.execute(
        select(func.count(), func.count(source.submissions.c.store_id.distinct()))
    ).one()
    return AnswerReport(
        name=source.name,
        response_count=response_count,
        store_count=store_count,
        fields=_summarize_fields(source),
    )


def list_answers(query: AnswerQuery, caller: Caller) -> Page[AnyRow]:
    """List the answers behind a figure, newest first."""
    validate_range_length(query)
    source = load_answer_source(query, caller)
    answers = queries.select_answers(source.submissions, [_get_field(source, query)])
    value: ColumnElement[Any] = answers.c.value
    if query.product_id:
        value = value[str(query.product_id)]
    statement = queries.select_answer_items(answers, value).where(value.is_not(None))
    for expected_value in (query.option, query.yes_no):
        if expected_value is not None:
            statement = statement.where(value.contains(literal(expected_value, JSONB)))
    return paginate_rows(statement, query, [answers.c.created_at, answers.c.id], descending=True)


def _get_field(source: AnswerSource, query: AnswerQuery) -> MergedField:
    for field in merge_fields(source.fields_by_version):
        matches_version = query.field_version is None or query.field_version in field.versions
        if field.definition.key == query.field_key and matches_version:
            return field
    raise ApiError(
        ErrorCode.NOT_FOUND,
        f"fieldKey: no field has key {query.field_key!r} (fieldVersion {query.field_version})",
        {"parameter": "fieldKey"},
    )


def _summarize_fields(source: AnswerSource) -> list[FieldSummary]:
    fields = merge_fields(source.fields_by_version)
    rows = db.session.execute(queries.select_field_statistics(source.submissions, fields))
    statistics_by_index = {row.field_index: row for row in rows}
    summaries = [_summarize_values(statistics_by_index.get(index)) for index in range(len(fields))]
    options_by_index = _summarize_options(source, fields, summaries)
    products_by_index = _summarize_products(source, fields)
    samples_by_index = _load_samples(source, fields)
    return [
        FieldSummary(
            key=field.definition.key,
            version=field.versions[0],
            label=field.definition.label,
            type=field.definition.type,
            product_value_type=field.definition.product_value_type,
            removed=max(source.fields_by_version) not in field.versions,
            options=options_by_index[index],
            products=products_by_index[index],
            samples=samples_by_index[index],
            **dict(summaries[index]),
        )
        for index, field in enumerate(fields)
    ]


def _summarize_options(
    source: AnswerSource, fields: list[MergedField], summaries: list[ValueSummary]
) -> dict[int, list[OptionShare]]:
    rows = db.session.execute(queries.select_option_counts(source.submissions, fields))
    counts = {(index, option): count for index, option, count in rows}
    options_by_index = defaultdict(list)
    for index, field in enumerate(fields):
        for option in field.options:
            count = counts.get((index, option), 0)
            percent = calculate_percent(count, summaries[index].answer_count)
            options_by_index[index].append(OptionShare(option=option, count=count, percent=percent))
    return options_by_index


def _summarize_products(
    source: AnswerSource, fields: list[MergedField]
) -> dict[int, list[ProductSummary]]:
    rows = db.session.execute(queries.select_product_statistics(source.submissions, fields))
    statistics = {(row.field_index, row.product_id): row for row in rows}
    product_by_id = load_products(source)
    return {
        index: [
            ProductSummary(
                product_id=product_id,
                name=product_by_id[product_id].name,
                image_url=product_by_id[product_id].image_url,
                **dict(_summarize_values(statistics.get((index, product_id)))),
            )
            for product_id in field.product_ids
        ]
        for index, field in enumerate(fields)
    }


def _load_samples(source: AnswerSource, fields: list[MergedField]) -> dict[int, list[AnswerItem]]:
    samples_by_index = defaultdict(list)
    for row in db.session.execute(queries.select_samples(source.submissions, fields)):
        samples_by_index[row.field_index].append(AnswerItem.model_validate(row))
    return samples_by_index


def _summarize_values(statistics: AnyRow | None) -> ValueSummary:
    if statistics is None:
        return ValueSummary(answer_count=0, number=None, yes_no=None)
    return ValueSummary(
        answer_count=statistics.answer_count,
        number=None if statistics.mean is None else NumberStatistics.model_validate(statistics),
        yes_no=_calculate_yes_no_shares(statistics.yes_count, statistics.no_count),
    )


def _calculate_yes_no_shares(yes_count: int, no_count: int) -> YesNoShares | None:
    yes_percent = calculate_percent(yes_count, yes_count + no_count)
    if yes_percent is None:
        return None
    return YesNoShares(
        yes_count=yes_count,
        no_count=no_count,
        yes_percent=yes_percent,
        no_percent=100 - yes_percent,
    )
