import datetime as dt
from uuid import UUID

from sqlalchemy import Subquery, select

from vereda.authorization import Caller
from vereda.clock import get_current_date
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.route.materialization import materialize_route_stops, update_stop_outcome
from vereda.features.route.queries import select_route_stops
from vereda.features.route.rules import estimate_pending_stops
from vereda.features.route.schemas import (
    RouteEtaQuery,
    RouteQuery,
    RouteSkipInput,
    RouteStopSchema,
    StopEstimateSchema,
)
from vereda.geometry import Position
from vereda.idempotency import WriteResult, create_record_once
from vereda.models.route import RouteSkip
from vereda.models.store import Store
from vereda.models.user import User
from vereda.pagination import AnyRow, AnySelect, Page, paginate_entities, paginate_rows
from vereda.record_filters import RecordQuery, build_record_conditions
from vereda.scoping import build_scope_condition, require_visible_ids

MAX_ROUTE_DAY_COUNT = 31


def list_route_stops(query: RouteQuery, caller: Caller) -> Page[AnyRow]:
    start_date = query.date or get_current_date(caller.organisation)
    end_date = query.end_date or start_date
    _validate_date_range(start_date, end_date)
    stops = _select_visible_stops(query.user_id, start_date, end_date, caller)
    return paginate_rows(_join_stores(stops), query, [stops.c.date, stops.c.user_id, stops.c.seq])


def estimate_route(query: RouteEtaQuery, caller: Caller) -> Page[StopEstimateSchema]:
    date = query.date or get_current_date(caller.organisation)
    stops = _select_visible_stops(query.user_id or caller.user.id, date, date, caller)
    rows = db.session.execute(_join_stores(stops).order_by(stops.c.seq))
    origin = None if query.lat is None or query.lng is None else Position(query.lat, query.lng)
    estimates = estimate_pending_stops(
        origin,
        [RouteStopSchema.model_validate(row) for row in rows],
        caller.organisation.average_speed_kmh,
    )
    return Page(items=estimates, next_cursor=None)


def create_skip(payload: RouteSkipInput, caller: Caller) -> WriteResult[RouteSkip]:
    """Store the skip even without a stop, since the route may have changed while offline."""

    def build_skip() -> RouteSkip:
        require_visible_ids(Store, [payload.store_id], caller, "storeId")
        return RouteSkip(date=payload.date, store_id=payload.store_id, reason=payload.reason)

    materialize_route_stops(caller.organisation)
    result = create_record_once(RouteSkip, payload, caller.user, build_skip)
    if result.created:
        update_stop_outcome(caller.user.id, payload.date, payload.store_id)
    return result


def list_skips(query: RecordQuery, caller: Caller) -> Page[RouteSkip]:
    conditions = build_record_conditions(RouteSkip, RouteSkip.date, query, caller)
    sort_key = (RouteSkip.date, RouteSkip.server_at, RouteSkip.id)
    return paginate_entities(select(RouteSkip).where(*conditions), query, sort_key)


def _validate_date_range(start_date: dt.date, end_date: dt.date) -> None:
    day_count = (end_date - start_date).days + 1
    if day_count < 1:
        raise ApiError(ErrorCode.INVALID_INPUT, f"endDate: {end_date} is before date {start_date}")
    if day_count > MAX_ROUTE_DAY_COUNT:
        raise ApiError(
            ErrorCode.RANGE_TOO_LONG,
            f"endDate: the range has {day_count} days; the limit is {MAX_ROUTE_DAY_COUNT}",
        )


def _select_visible_stops(
    user_id: UUID | None, start_date: dt.date, end_date: dt.date, caller: Caller
) -> Subquery:
    user_condition = build_scope_condition(User, caller)
    if user_id:
        require_visible_ids(User, [user_id], caller, "userId")
        user_condition &= User.id == user_id
    materialize_route_stops(caller.organisation)
    return select_route_stops(caller.organisation, user_condition, start_date, end_date)


def _join_stores(stops: Subquery) -> AnySelect:
    return select(
        stops,
        Store.name.label("store_name"),
        Store.address.label("store_address"),
        Store.lat,
        Store.lng,
    ).join_from(stops, Store, Store.id == stops.c.store_id)
