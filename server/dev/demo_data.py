"""Reads the demo organisation, which the fake server shares, from dev/demo-data."""

import json
from functools import cache
from pathlib import Path

from dev.settings import SERVER_DIRECTORY
from vereda.features.forms.schemas import FormSchema
from vereda.features.organisation.schemas import OrganisationSchema
from vereda.features.products.schemas import ProductSchema
from vereda.features.schedules.schemas import ScheduleSchema
from vereda.features.stores.schemas import StoreSchema
from vereda.features.surveys.schemas import SurveySchema
from vereda.features.users.schemas import UserSchema
from vereda.features.zones.schemas import ZoneSchema
from vereda.models.user import Role
from vereda.schemas import Schema

DEMO_DATA_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "demo-data"


class DemoLogin(Schema):
    role: Role
    email: str
    password: str


class DemoData(Schema):
    """Each field holds the JSON file of the same name."""

    organisation: OrganisationSchema
    zones: list[ZoneSchema]
    users: list[UserSchema]
    stores: list[StoreSchema]
    products: list[ProductSchema]
    forms: list[FormSchema]
    surveys: list[SurveySchema]
    schedules: list[ScheduleSchema]
    logins: list[DemoLogin]

    @property
    def password(self) -> str:
        """The password of every demo user."""
        return self.logins[0].password

    def get_login_user(self, role: Role) -> UserSchema:
        email = next(login.email for login in self.logins if login.role is role)
        return next(user for user in self.users if user.email == email)


@cache
def load_demo_data() -> DemoData:
    return DemoData.model_validate(
        {
            name: json.loads((DEMO_DATA_DIRECTORY / f"{name}.json").read_bytes())
            for name in DemoData.model_fields
        }
    )


def get_product_image_path(sku: str) -> Path:
    return DEMO_DATA_DIRECTORY / "product-images" / f"{sku}.png"
