"""Reads each worker's daily work from the database, so that an admin's edits are respected."""

import datetime as dt
from itertools import groupby

from sqlalchemy import select

from dev.activity.scenario import Scenario
from dev.seed.shift import Assignment
from vereda.authorization import Caller
from vereda.database import db
from vereda.features.forms.schemas import FormSchema
from vereda.features.surveys.schemas import SurveySchema
from vereda.features.zones.service import find_assigned_zone
from vereda.models.form import MetricForm
from vereda.models.route import RouteStop, StopStatus
from vereda.models.store import Store
from vereda.models.survey import Survey
from vereda.scoping import select_visible


def load_assignments(
    caller: Caller, scenario: Scenario, start_date: dt.date, end_date: dt.date
) -> list[Assignment]:
    """Return one assignment per date on which the caller has a route, in date order."""
    stores = db.session.scalars(select_visible(Store, caller).order_by(Store.id)).all()
    store_by_id = {store.id: store for store in stores}
    zone_stores = [item for item in stores if item.active and item.zone_id == caller.user.zone_id]
    zone = find_assigned_zone(caller.user)
    zone_vertices = zone.polygon if zone else None
    forms, surveys = _load_forms(caller), _load_surveys(caller)
    stops = db.session.scalars(
        select(RouteStop)
        .where(RouteStop.user_id == caller.user.id, RouteStop.date.between(start_date, end_date))
        .order_by(RouteStop.date, RouteStop.seq)
    )

    assignments = []
    for date, date_stops in groupby(stops, key=lambda stop: stop.date):
        statuses = {store_by_id[stop.store_id]: stop.status for stop in date_stops}
        assignments.append(
            Assignment(
                caller=caller,
                scenario=scenario,
                date=date,
                stores=[store for store in statuses if statuses[store] is StopStatus.PENDING],
                off_route_stores=[store for store in zone_stores if store not in statuses],
                zone_vertices=zone_vertices,
                forms=forms,
                surveys=surveys,
            )
        )
    return assignments


def _load_forms(caller: Caller) -> list[FormSchema]:
    statement = select_visible(MetricForm, caller).order_by(MetricForm.id)
    return [FormSchema.model_validate(form) for form in db.session.scalars(statement)]


def _load_surveys(caller: Caller) -> list[SurveySchema]:
    statement = select_visible(Survey, caller).order_by(Survey.id)
    return [SurveySchema.model_validate(survey) for survey in db.session.scalars(statement)]
