from uuid import UUID

from vereda.authorization import Caller
from vereda.catalogue import (
    CatalogueQuery,
    has_content_changes,
    list_catalogue,
    lock_visible_row,
    save_row,
)
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.fields.definitions import require_visible_products, serialize_fields
from vereda.features.forms.schemas import FormInput
from vereda.models.form import MetricForm, MetricFormVersion
from vereda.pagination import Page
from vereda.patching import merge_patch
from vereda.schemas import Schema
from vereda.scoping import select_visible


def list_forms(query: CatalogueQuery, caller: Caller) -> Page[MetricForm]:
    return list_catalogue(MetricForm, query, caller, name_column=MetricForm.name)


def create_form(payload: FormInput, caller: Caller) -> MetricForm:
    return _save_form(MetricForm(org_id=caller.organisation.id, version=0), payload, caller)


def update_form(form_id: UUID, patch: Schema, caller: Caller) -> MetricForm:
    form = lock_visible_row(MetricForm, form_id, caller)
    return _save_form(form, merge_patch(FormInput, form, patch), caller)


def get_form_version(form_id: UUID, version: int, caller: Caller) -> MetricFormVersion:
    form_version = db.session.scalar(
        select_visible(MetricFormVersion, caller).filter_by(form_id=form_id, version=version)
    )
    if form_version is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No form has id {form_id} and version {version}")
    return form_version


def _save_form(form: MetricForm, payload: FormInput, caller: Caller) -> MetricForm:
    require_visible_products(payload.fields, caller)
    values = dict(payload) | {"fields": serialize_fields(payload.fields)}
    if not has_content_changes(form, values):
        return save_row(form, values)
    save_row(form, values | {"version": form.version + 1})
    db.session.add(
        MetricFormVersion(
            org_id=form.org_id,
            form_id=form.id,
            version=form.version,
            name=form.name,
            fields=form.fields,
        )
    )
    return form
