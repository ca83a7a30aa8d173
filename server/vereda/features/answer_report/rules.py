"""Merges the versions of a form or survey into one list of fields."""

from dataclasses import dataclass
from uuid import UUID

from vereda.features.fields.schemas import FieldType, FormFieldSchema, ProductValueType

FieldsByVersion = dict[int, list[FormFieldSchema]]
FieldIdentity = tuple[str, FieldType, ProductValueType | None]


@dataclass
class MergedField:
    """A field across the versions in which its answers are comparable."""

    # The newest definition.
    definition: FormFieldSchema
    # Newest first.
    versions: list[int]
    options: list[str]
    product_ids: list[UUID]


def get_field_identity(field: FormFieldSchema) -> FieldIdentity:
    """Answers are comparable only while both the key and the type of the value stay the same."""
    is_product_list = field.type is FieldType.PRODUCT_LIST
    return field.key, field.type, field.product_value_type if is_product_list else None


def merge_fields(fields_by_version: FieldsByVersion) -> list[MergedField]:
    """Return the current fields in their order, followed by the removed ones."""
    merged_by_identity: dict[FieldIdentity, MergedField] = {}
    for version in sorted(fields_by_version, reverse=True):
        for field in fields_by_version[version]:
            merged = merged_by_identity.setdefault(
                get_field_identity(field),
                MergedField(field, versions=[], options=[], product_ids=[]),
            )
            merged.versions.append(version)
            if field.type in (FieldType.SINGLE_CHOICE, FieldType.MULTIPLE_CHOICE):
                merged.options = list(dict.fromkeys(merged.options + field.options))
            if field.type is FieldType.PRODUCT_LIST:
                merged.product_ids = list(dict.fromkeys(merged.product_ids + field.product_ids))
    return list(merged_by_identity.values())
