"""Generates valid answers to any field, and plausible ones to the demo organisation's."""

from collections.abc import Sequence
from random import Random
from uuid import UUID

from dev.activity.ids import list_shelf_photo_ids
from vereda.features.fields.schemas import Answer, FieldType, FormFieldSchema, ProductValueType
from vereda.models.media import format_media_url

OPTIONAL_ANSWER_PROBABILITY = 0.75
DEFAULT_NUMBER_RANGE = (0, 12)
# A product list has one range per product, in the field's order.
NUMBER_RANGES_BY_KEY = {
    "facings": [(3, 12), (2, 7), (0, 5)],
    "cola_price": [(18, 23)],
    "other_prices": [(16, 20), (19, 25), (17, 22), (27, 34)],
    "recommendation": [(6, 10)],
    "temperature": [(2, 8)],
}
YES_PROBABILITY_BY_KEY = {
    "price_tags": 0.85,
    "undercut": 0.3,
    "stock_out": 0.25,
    "cooler_working": 0.92,
}
TEXTS_BY_KEY = {
    "notes": [
        "A rival has put a new cooler next to the tills.",
        "Their promoter is here on Fridays and Saturdays.",
        "They launched a 400 ml bottle at 14 pesos.",
        "The manager was offered a discount in exchange for our end cap.",
        "No change since the last visit.",
    ],
    "comments": [
        "Please deliver before 10:00, while the loading bay is free.",
        "Customers keep asking for the hibiscus tea in a larger bottle.",
        "Two cases arrived dented last week.",
        "Mineral water sells out every weekend.",
    ],
}


def generate_answers(
    fields: Sequence[FormFieldSchema], user_id: UUID, random: Random
) -> dict[str, Answer]:
    return {
        field.key: _generate_answer(field, user_id, random)
        for field in fields
        if field.required_field or random.random() < OPTIONAL_ANSWER_PROBABILITY
    }


def _generate_answer(field: FormFieldSchema, user_id: UUID, random: Random) -> Answer:
    match field.type:
        case FieldType.NUMBER:
            return _generate_number(field, 0, random)
        case FieldType.TEXT:
            return random.choice(TEXTS_BY_KEY.get(field.key, ["Nothing to report."]))
        case FieldType.YES_NO:
            return _generate_yes_no(field, random)
        case FieldType.SINGLE_CHOICE:
            return _choose_options(field, 1, random)[0]
        case FieldType.MULTIPLE_CHOICE:
            return _choose_options(field, random.randint(1, 3), random)
        case FieldType.PHOTO:
            photo_ids = random.sample(list_shelf_photo_ids(user_id), random.randint(1, 2))
            return [format_media_url(photo_id) for photo_id in photo_ids]
        case FieldType.PRODUCT_LIST:
            return {
                str(product_id): _generate_product_value(field, index, random)
                for index, product_id in enumerate(field.product_ids)
            }


def _generate_product_value(field: FormFieldSchema, index: int, random: Random) -> float | bool:
    if field.product_value_type is ProductValueType.YES_NO:
        return _generate_yes_no(field, random)
    return _generate_number(field, index, random)


def _generate_number(field: FormFieldSchema, index: int, random: Random) -> float:
    ranges = NUMBER_RANGES_BY_KEY.get(field.key, [DEFAULT_NUMBER_RANGE])
    number: float = round(random.triangular(*ranges[index % len(ranges)]))
    if field.min is not None:
        number = max(number, field.min)
    if field.max is not None:
        number = min(number, field.max)
    return number


def _generate_yes_no(field: FormFieldSchema, random: Random) -> bool:
    return random.random() < YES_PROBABILITY_BY_KEY.get(field.key, 0.5)


def _choose_options(field: FormFieldSchema, max_count: int, random: Random) -> list[str]:
    """Prefer the earlier options, so that a report's bars differ in length."""
    weights = range(len(field.options), 0, -1)
    chosen_options = random.choices(field.options, weights, k=max_count)
    return [option for option in field.options if option in chosen_options]
