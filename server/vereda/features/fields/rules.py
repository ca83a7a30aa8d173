"""Answer validation. `contracts/field-validation.json` keeps the app's implementation equal."""

import re
from collections.abc import Mapping, Sequence
from enum import StrEnum

from vereda.features.fields.schemas import Answer, FieldType, FormFieldSchema, ProductValueType
from vereda.schemas import MEDIA_URL_PATTERN

MAX_PHOTO_COUNT = 5
# Spreadsheets keep 15 significant digits.
MAX_NUMBER_MAGNITUDE = 999_999_999_999_999


class AnswerProblem(StrEnum):
    REQUIRED = "required"
    INVALID_TYPE = "invalid_type"
    BELOW_MIN = "below_min"
    ABOVE_MAX = "above_max"
    NUMBER_TOO_LARGE = "number_too_large"
    UNKNOWN_OPTION = "unknown_option"
    DUPLICATE_ITEM = "duplicate_item"
    TOO_MANY_PHOTOS = "too_many_photos"
    UNKNOWN_PRODUCT = "unknown_product"
    MISSING_PRODUCT = "missing_product"
    UNKNOWN_FIELD = "unknown_field"


def validate_answers(
    fields: Sequence[FormFieldSchema], answers: Mapping[str, Answer]
) -> dict[str, AnswerProblem]:
    """Return the first problem of each field key. Valid answers give an empty result."""
    unchecked_answers = remove_blank_answers(answers)
    problems = {}
    for field in fields:
        if problem := _check_answer(field, unchecked_answers.pop(field.key, None)):
            problems[field.key] = problem
    return problems | dict.fromkeys(unchecked_answers, AnswerProblem.UNKNOWN_FIELD)


def remove_blank_answers(answers: Mapping[str, Answer]) -> dict[str, Answer]:
    """Drop null, whitespace and empty collections. 0 and false are not blank."""
    filled_answers: dict[str, Answer] = {}
    for key, answer in answers.items():
        if isinstance(answer, dict):
            answer = {name: value for name, value in answer.items() if value is not None}
        if not _is_blank(answer):
            filled_answers[key] = answer
    return filled_answers


def collect_photo_urls(
    fields: Sequence[FormFieldSchema], answers: Mapping[str, Answer]
) -> list[str]:
    """Return the distinct media URLs of the photo answers, in field order."""
    urls: list[str] = []
    for field in fields:
        answer = answers.get(field.key)
        if field.type is FieldType.PHOTO and isinstance(answer, list):
            urls.extend(answer)
    return list(dict.fromkeys(urls))


def _is_blank(answer: Answer) -> bool:
    if isinstance(answer, str):
        return not answer.strip()
    return answer in (None, [], {})


def _check_answer(field: FormFieldSchema, answer: Answer) -> AnswerProblem | None:
    if answer is None:
        return AnswerProblem.REQUIRED if field.required_field else None
    match field.type:
        case FieldType.NUMBER:
            return _check_number(field, answer)
        case FieldType.TEXT:
            return _check_type(answer, str)
        case FieldType.YES_NO:
            return _check_type(answer, bool)
        case FieldType.SINGLE_CHOICE:
            return _check_type(answer, str) or _check_options(field, [str(answer)])
        case FieldType.MULTIPLE_CHOICE:
            return _check_options(field, answer)
        case FieldType.PHOTO:
            return _check_photos(answer)
        case FieldType.PRODUCT_LIST:
            return _check_products(field, answer)


def _check_type(answer: Answer, expected_type: type) -> AnswerProblem | None:
    return None if isinstance(answer, expected_type) else AnswerProblem.INVALID_TYPE


def _check_number(field: FormFieldSchema, answer: Answer) -> AnswerProblem | None:
    if isinstance(answer, bool) or not isinstance(answer, int | float):
        return AnswerProblem.INVALID_TYPE
    if field.min is not None and answer < field.min:
        return AnswerProblem.BELOW_MIN
    if field.max is not None and answer > field.max:
        return AnswerProblem.ABOVE_MAX
    if abs(answer) > MAX_NUMBER_MAGNITUDE:
        return AnswerProblem.NUMBER_TOO_LARGE
    return None


def _check_options(field: FormFieldSchema, answer: Answer) -> AnswerProblem | None:
    if not isinstance(answer, list):
        return AnswerProblem.INVALID_TYPE
    if not set(answer).issubset(field.options):
        return AnswerProblem.UNKNOWN_OPTION
    return _check_duplicates(answer)


def _check_photos(answer: Answer) -> AnswerProblem | None:
    if not isinstance(answer, list):
        return AnswerProblem.INVALID_TYPE
    if not all(re.fullmatch(MEDIA_URL_PATTERN, url) for url in answer):
        return AnswerProblem.INVALID_TYPE
    if len(answer) > MAX_PHOTO_COUNT:
        return AnswerProblem.TOO_MANY_PHOTOS
    return _check_duplicates(answer)


def _check_duplicates(items: list[str]) -> AnswerProblem | None:
    return AnswerProblem.DUPLICATE_ITEM if len(set(items)) < len(items) else None


def _check_products(field: FormFieldSchema, answer: Answer) -> AnswerProblem | None:
    if not isinstance(answer, dict):
        return AnswerProblem.INVALID_TYPE
    if not set(answer).issubset(map(str, field.product_ids)):
        return AnswerProblem.UNKNOWN_PRODUCT
    expects_number = field.product_value_type is ProductValueType.NUMBER
    for value in answer.values():
        problem = _check_number(field, value) if expects_number else _check_type(value, bool)
        if problem:
            return problem
    if field.required_field and len(answer) < len(field.product_ids):
        return AnswerProblem.MISSING_PRODUCT
    return None
