from typing import Annotated

from vereda.schemas import Schema, constrain_text


class GeocodeInput(Schema):
    address: Annotated[str, constrain_text(min_length=1, max_length=1000)]


class GeocodeMatchSchema(Schema):
    lat: float
    lng: float
    label: str
