from uuid import UUID

from vereda.catalogue import CatalogueInput
from vereda.features.fields.schemas import FormFieldInputs, FormFieldSchema
from vereda.pagination import PageSchema
from vereda.patching import build_patch_schema
from vereda.schemas import Name, Schema


class FormInput(CatalogueInput):
    name: Name
    required: bool = False
    fields: FormFieldInputs
    active: bool = True


FormPatch = build_patch_schema("FormPatch", FormInput)


class FormSchema(Schema):
    id: UUID
    org_id: UUID
    name: str
    required: bool
    fields: list[FormFieldSchema]
    active: bool
    version: int


class FormPage(PageSchema[FormSchema]):
    pass


class FormVersionSchema(Schema):
    form_id: UUID
    version: int
    name: str
    fields: list[FormFieldSchema]
