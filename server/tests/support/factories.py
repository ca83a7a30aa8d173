"""Inserts the rows that a test starts from."""

import datetime as dt
from functools import cache
from uuid import uuid4

from vereda.features.fields.schemas import FormFieldInput
from vereda.geometry import Position
from vereda.models.form import MetricForm, MetricFormVersion
from vereda.models.organisation import Organisation
from vereda.models.product import Product
from vereda.models.schedule import RouteSchedule
from vereda.models.store import Store
from vereda.models.survey import Survey, SurveyVersion
from vereda.models.user import Role, User
from vereda.models.zone import Zone
from vereda.passwords import hash_password

PASSWORD = "correct-horse-battery"
ZONE_POLYGON = [
    {"lat": 19.43, "lng": -99.15},
    {"lat": 19.43, "lng": -99.13},
    {"lat": 19.45, "lng": -99.13},
    {"lat": 19.45, "lng": -99.15},
]
INSIDE_ZONE = {"lat": 19.44, "lng": -99.14}
OUTSIDE_ZONE = {"lat": 19.46, "lng": -99.14}


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def build_field(**overrides):
    values = {"key": "facings", "label": "Facings", "type": "number"} | overrides
    return FormFieldInput.model_validate(values).model_dump(mode="json")


class OrganisationFactory:
    """Creates one organisation, and committed rows that belong to it."""

    def __init__(self, session):
        self._session = session
        self.organisation = Organisation(
            name="Refrescos del Valle",
            timezone="America/Mexico_City",
            stops_materialized_through=dt.date(2026, 3, 15),
        )
        session.add(self.organisation)
        session.commit()

    def create_row(self, model, **values):
        row = model(org_id=self.organisation.id, **values)
        self._session.add(row)
        self._session.commit()
        return row

    def update_row(self, row, **values):
        for name, value in values.items():
            setattr(row, name, value)
        self._session.commit()

    def create_user(self, **overrides):
        defaults = {
            "name": "Lucía Ríos",
            "email": f"{uuid4().hex}@example.com",
            "role": Role.WORKER,
            "password_hash": get_password_hash(),
        }
        return self.create_row(User, **defaults | overrides)

    def create_zone(self, name="Centro", polygon=ZONE_POLYGON, **overrides):
        vertices = [Position(**vertex) for vertex in polygon]
        return self.create_row(Zone, name=name, polygon=vertices, **overrides)

    def create_store(self, name="Mercadia Durango", **overrides):
        return self.create_row(Store, name=name, **INSIDE_ZONE | overrides)

    def create_product(self, name="Cola 600 ml", **overrides):
        return self.create_row(Product, name=name, **{"sku": uuid4().hex} | overrides)

    def create_form(self, name="Shelf audit", fields=None, **overrides):
        content = {"name": name, "fields": fields or [build_field()]}
        form = self.create_row(MetricForm, **content, **overrides)
        self.create_row(MetricFormVersion, form_id=form.id, version=1, **content)
        return form

    def create_survey(self, title="Store manager survey", questions=None, **overrides):
        content = {"title": title, "questions": questions or [build_field()]}
        defaults = {"active_from": dt.date(2026, 1, 1), "active_to": dt.date(2026, 12, 31)}
        survey = self.create_row(Survey, **content, **defaults | overrides)
        self.create_row(SurveyVersion, survey_id=survey.id, version=1, **content)
        return survey

    def create_schedule(self, user, stores, **overrides):
        defaults = {
            "user_id": user.id,
            "store_ids": [store.id for store in stores],
            "weekdays": [1, 2, 3, 4, 5, 6, 7],
            "valid_from": dt.date(2026, 1, 1),
        }
        return self.create_row(RouteSchedule, **defaults | overrides)
