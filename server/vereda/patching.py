"""PATCH bodies, derived from a resource's input schema so that its rules are declared once."""

from typing import Any, TypeVar

from pydantic import Field, ValidationError, create_model

from vereda.error_handlers import convert_validation_error
from vereda.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


def build_patch_schema(name: str, input_schema: type[Schema]) -> type[Schema]:
    """Return a schema with the fields of `input_schema` except `id`, all of them optional."""
    fields: dict[str, Any] = {
        # A default factory, unlike a default value, is left out of the OpenAPI document.
        field_name: (field.rebuild_annotation(), Field(default_factory=lambda: None))
        for field_name, field in input_schema.model_fields.items()
        if field_name != "id"
    }
    return create_model(name, __base__=Schema, **fields)


def merge_patch(input_schema: type[SchemaT], row: object, patch: Schema) -> SchemaT:
    """Overlay `patch` on the attributes of `row` and validate the result as `input_schema`."""
    stored_values = {
        name: getattr(row, name) for name in input_schema.model_fields if hasattr(row, name)
    }
    patched_values = {name: getattr(patch, name) for name in patch.model_fields_set}
    try:
        return input_schema.model_validate(stored_values | patched_values)
    except ValidationError as error:
        raise convert_validation_error(error) from error
