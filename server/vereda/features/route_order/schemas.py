from uuid import UUID

from vereda.features.schedules.schemas import OrderedStoreIds
from vereda.schemas import Schema


class RouteOrderInput(Schema):
    store_ids: OrderedStoreIds


class RouteOrderSchema(Schema):
    store_ids: list[UUID]
    distance_m: int
    original_distance_m: int
