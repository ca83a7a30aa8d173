import datetime as dt

from sqlalchemy import SQLColumnExpression, func, select

from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.clock import get_current_date
from vereda.database import db
from vereda.features.organisation.locking import lock_organisation
from vereda.features.organisation.schemas import (
    NewOrganisation,
    OrganisationInput,
    OrganisationSummary,
)
from vereda.features.route.materialization import rebuild_pending_stops
from vereda.models.base import Entity
from vereda.models.form import MetricForm
from vereda.models.organisation import Organisation
from vereda.models.product import Product
from vereda.models.schedule import RouteSchedule
from vereda.models.store import Store
from vereda.models.survey import Survey
from vereda.models.user import Role, User
from vereda.models.zone import Zone
from vereda.passwords import hash_password
from vereda.patching import merge_patch
from vereda.schemas import Schema
from vereda.scoping import build_scope_condition


def create_organisation(payload: NewOrganisation) -> User:
    """Create an empty organisation and return its first admin."""
    organisation = Organisation(name=payload.name, timezone=payload.timezone)
    organisation.stops_materialized_through = get_current_date(organisation) - dt.timedelta(days=1)
    db.session.add(organisation)
    db.session.flush()
    admin = User(
        org_id=organisation.id,
        name=payload.admin_name,
        email=payload.admin_email,
        role=Role.ADMIN,
        password_hash=hash_password(payload.password),
    )
    db.session.add(admin)
    db.session.flush()
    return admin


def update_organisation(patch: Schema, caller: Caller) -> Organisation:
    organisation = caller.organisation
    lock_organisation(organisation)
    payload = merge_patch(OrganisationInput, organisation, patch)
    timezone_changed = payload.timezone != organisation.timezone
    organisation.name = payload.name
    organisation.timezone = payload.timezone
    organisation.workday_start = dt.time.fromisoformat(payload.workday_start)
    organisation.late_tolerance_min = payload.late_tolerance_min
    organisation.average_speed_kmh = payload.average_speed_kmh
    organisation.ping_retention_days = payload.ping_retention_days
    db.session.flush()
    if timezone_changed:
        rebuild_pending_stops(organisation)
    return organisation


def summarize_organisation(caller: Caller) -> OrganisationSummary:
    today = get_current_date(caller.organisation)
    schedule_not_ended = RouteSchedule.valid_to.is_(None) | (RouteSchedule.valid_to >= today)
    return OrganisationSummary(
        user_count=_count_rows(User, User.active, caller),
        worker_count=_count_rows(User, User.active & (User.role == Role.WORKER), caller),
        zone_count=_count_rows(Zone, Zone.active, caller),
        store_count=_count_rows(Store, Store.active, caller),
        product_count=_count_rows(Product, Product.active, caller),
        form_count=_count_rows(MetricForm, MetricForm.active, caller),
        survey_count=_count_rows(Survey, Survey.active, caller),
        schedule_count=_count_rows(RouteSchedule, schedule_not_ended, caller),
        geocoding_available=get_clients().geocoder is not None,
    )


def _count_rows(model: type[Entity], condition: SQLColumnExpression[bool], caller: Caller) -> int:
    statement = select(func.count(model.id)).where(build_scope_condition(model, caller), condition)
    return db.session.execute(statement).scalar_one()
