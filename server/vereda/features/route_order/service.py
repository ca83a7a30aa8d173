from collections.abc import Sequence
from uuid import UUID

from vereda.authorization import Caller
from vereda.database import db
from vereda.features.route_order.schemas import RouteOrderSchema
from vereda.models.store import Store
from vereda.scoping import require_visible_ids, select_visible


def optimize_route(store_ids: Sequence[UUID], caller: Caller) -> RouteOrderSchema:
    # Imported on first use: OR-Tools takes 20 MB, and Celery workers never order a route.
    from vereda.features.route_order.rules import optimize_path

    require_visible_ids(Store, store_ids, caller, "storeIds")
    stores = db.session.scalars(select_visible(Store, caller).where(Store.id.in_(store_ids)))
    store_by_id = {store.id: store for store in stores}
    path = optimize_path([store_by_id[store_id] for store_id in store_ids])
    return RouteOrderSchema(
        store_ids=[store_ids[index] for index in path.order],
        distance_m=round(path.distance_m),
        original_distance_m=round(path.original_distance_m),
    )
