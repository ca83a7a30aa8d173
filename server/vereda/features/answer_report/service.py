from collections import defaultdict

from sqlalchemy import func, literal, select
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
from vereda.features.fields.schemas import FieldType
from vereda.features.reports.queries import join_person_and_store
from vereda.features.reports.rules import calculate_percent, validate_range_length
from vereda.models.product import Product
from vereda.pagination import AnyRow, Page, paginate_rows
from vereda.scoping import require_visible_ids

# Keyed by option or product id, and by None for the field as a whole.
StatisticsByItem = dict[str | None, AnyRow]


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
    require_visible_ids(Product, [query.product_id], caller, "productId")
    field = _get_field(source, query)
    statement = queries.select_answers(source.submissions, field, query.product_id)
    value = statement.selected_columns.value
    for expected_value in (query.option, query.yes_no):
        if expected_value is not None:
            statement = statement.where(value.contains(literal(expected_value, JSONB)))
    statement = join_person_and_store(statement, source.submissions)
    sort_key = queries.get_chronological_key(source.submissions)
    return paginate_rows(statement, query, sort_key, descending=True)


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
    statistics_by_index: dict[int, StatisticsByItem] = defaultdict(dict)
    for row in db.session.execute(queries.select_statistics(source.submissions, fields)):
        statistics_by_index[row.field_index][row.item] = row
    samples_by_index = _load_samples(source, fields)
    product_by_id = load_products(source)
    return [
        FieldSummary(
            key=field.definition.key,
            version=field.versions[0],
            label=field.definition.label,
            type=field.definition.type,
            product_value_type=field.definition.product_value_type,
            removed=max(source.fields_by_version) not in field.versions,
            options=[
                _summarize_option(option, statistics_by_index[index]) for option in field.options
            ],
            products=[
                _summarize_product(product_by_id[product_id], statistics_by_index[index])
                for product_id in field.product_ids
            ],
            samples=samples_by_index[index],
            **dict(_summarize_values(statistics_by_index[index].get(None))),
        )
        for index, field in enumerate(fields)
    ]


def _load_samples(source: AnswerSource, fields: list[MergedField]) -> dict[int, list[AnswerItem]]:
    samples_by_index = defaultdict(list)
    field_by_index = {
        index: field
        for index, field in enumerate(fields)
        if field.definition.type in (FieldType.TEXT, FieldType.PHOTO)
    }
    if field_by_index:
        for row in db.session.execute(queries.select_samples(source.submissions, field_by_index)):
            samples_by_index[row.field_index].append(AnswerItem.model_validate(row))
    return samples_by_index


def _summarize_option(option: str, statistics: StatisticsByItem) -> OptionShare:
    count = statistics[option].answer_count if option in statistics else 0
    total_count = statistics[None].answer_count if statistics else 0
    return OptionShare(option=option, count=count, percent=calculate_percent(count, total_count))


def _summarize_product(product: Product, statistics: StatisticsByItem) -> ProductSummary:
    return ProductSummary(
        product_id=product.id,
        name=product.name,
        image_url=product.image_url,
        **dict(_summarize_values(statistics.get(str(product.id)))),
    )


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
