import datetime as dt

from sqlalchemy import func, select

from vereda.authorization import Caller
from vereda.clock import get_current_time
from vereda.database import db
from vereda.features.breaches.schemas import BreachCount, BreachQuery, BreachSchema, BreachState
from vereda.models.breach import GeofenceBreach
from vereda.models.user import User
from vereda.models.zone import Zone
from vereda.pagination import AnyRow, Page, paginate_rows
from vereda.record_filters import build_record_conditions
from vereda.scoping import build_scope_condition


def list_breaches(query: BreachQuery, caller: Caller) -> Page[BreachSchema]:
    now = get_current_time()
    statement = (
        select(GeofenceBreach, User.name.label("user_name"), Zone.name.label("zone_name"))
        .join(User, User.id == GeofenceBreach.user_id)
        .join(Zone, Zone.id == GeofenceBreach.zone_id)
        .where(*build_record_conditions(GeofenceBreach, GeofenceBreach.date, query, caller))
    )
    if query.state:
        is_open = GeofenceBreach.build_open_condition(now)
        statement = statement.where(is_open if query.state is BreachState.OPEN else ~is_open)
    sort_key = (GeofenceBreach.start_at, GeofenceBreach.id)
    page = paginate_rows(statement, query, sort_key, descending=True)
    return Page([_build_breach(row, now) for row in page.items], page.next_cursor)


def count_open_breaches(caller: Caller) -> BreachCount:
    statement = select(func.count()).where(
        build_scope_condition(GeofenceBreach, caller),
        GeofenceBreach.build_open_condition(get_current_time()),
    )
    return BreachCount(open_count=db.session.scalars(statement).one())


def _build_breach(row: AnyRow, now: dt.datetime) -> BreachSchema:
    breach: GeofenceBreach = row.GeofenceBreach
    is_open = breach.is_open(now)
    end_at = None if is_open else breach.end_at or breach.auto_close_at
    # `start_at` is in the future when the phone's clock runs ahead.
    duration = max((end_at or now) - breach.start_at, dt.timedelta())
    return BreachSchema(
        id=breach.id,
        user_id=breach.user_id,
        user_name=row.user_name,
        zone_id=breach.zone_id,
        zone_name=row.zone_name,
        date=breach.date,
        state=BreachState.OPEN if is_open else BreachState.CLOSED,
        start_at=breach.start_at,
        end_at=end_at,
        duration_seconds=int(duration.total_seconds()),
        auto_closed=not is_open and breach.end_at is None,
    )
