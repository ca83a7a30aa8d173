from apiflask import APIBlueprint

from vereda.authorization import get_caller
from vereda.features.answer_report import service
from vereda.features.answer_report.schemas import (
    AnswerFilter,
    AnswerPage,
    AnswerQuery,
    AnswerReport,
)
from vereda.pagination import AnyRow, Page

blueprint = APIBlueprint("answer_report", __name__, url_prefix="/reports/answers")


@blueprint.get("")
@blueprint.input(AnswerFilter, location="query", arg_name="filters")
@blueprint.output(AnswerReport)
def get_answer_report(filters: AnswerFilter) -> AnswerReport:
    return service.build_answer_report(filters, get_caller())


@blueprint.get("/responses")
@blueprint.input(AnswerQuery, location="query", arg_name="query")
@blueprint.output(AnswerPage)
def list_answers(query: AnswerQuery) -> Page[AnyRow]:
    return service.list_answers(query, get_caller())
