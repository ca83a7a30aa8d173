"""Inserts the demo organisation with the fixed ids of its JSON files."""

import datetime as dt

from dev.demo_data import DemoData
from vereda.database import db
from vereda.models.form import MetricForm, MetricFormVersion
from vereda.models.organisation import Organisation
from vereda.models.product import Product
from vereda.models.schedule import RouteSchedule
from vereda.models.store import Store
from vereda.models.survey import Survey, SurveyVersion
from vereda.models.user import User
from vereda.models.zone import Zone
from vereda.passwords import hash_password


def insert_organisation(demo: DemoData, start_date: dt.date) -> Organisation:
    """Insert the catalogues, without their images. Routes exist from `start_date`."""
    organisation = Organisation(
        **demo.organisation.model_dump(by_alias=False, exclude={"workday_start"}),
        workday_start=dt.time.fromisoformat(demo.organisation.workday_start),
        stops_materialized_through=start_date - dt.timedelta(days=1),
    )
    _insert_rows(organisation)
    _insert_rows(*(Zone(**dict(zone)) for zone in demo.zones))
    _insert_rows(*(Store(**dict(store)) for store in demo.stores))
    _insert_users(demo)
    for product in demo.products:
        _insert_rows(Product(**product.model_dump(by_alias=False, exclude={"image_url"})))
    _insert_forms(demo)
    _insert_surveys(demo)
    for schedule in demo.schedules:
        values = schedule.model_dump(by_alias=False, exclude={"user_name"})
        _insert_rows(RouteSchedule(org_id=organisation.id, **values))
    return organisation


def _insert_rows(*rows: object) -> None:
    db.session.add_all(rows)
    db.session.flush()


def _insert_users(demo: DemoData) -> None:
    password_hash = hash_password(demo.password)
    supervisors_first = sorted(demo.users, key=lambda user: user.supervisor_id is not None)
    for user in supervisors_first:
        values = user.model_dump(by_alias=False, exclude={"invitation_pending"})
        _insert_rows(User(password_hash=password_hash, **values))


def _insert_forms(demo: DemoData) -> None:
    for form in demo.forms:
        content = form.model_dump(mode="json", include={"name", "fields", "version"})
        _insert_rows(MetricForm(**dict(form) | content))
        _insert_rows(MetricFormVersion(org_id=form.org_id, form_id=form.id, **content))


def _insert_surveys(demo: DemoData) -> None:
    for survey in demo.surveys:
        content = survey.model_dump(mode="json", include={"title", "questions", "version"})
        _insert_rows(Survey(**dict(survey) | content))
        _insert_rows(SurveyVersion(org_id=survey.org_id, survey_id=survey.id, **content))
