import logging
import time
from collections.abc import Iterator

from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.clients.event_subscriber import Subscription
from vereda.errors import ServiceUnavailableError
from vereda.features.live.events import format_organisation_channel, format_team_channel
from vereda.features.live.schemas import TeamMember
from vereda.features.live.team import select_team_members
from vereda.features.route.materialization import materialize_route_stops
from vereda.models.user import Role, User
from vereda.pagination import Page, PageQuery, paginate_rows
from vereda.scoping import build_scope_condition

HEARTBEAT_INTERVAL_SECONDS = 15
OPENING_COMMENT = ": connected\n\n"
HEARTBEAT_COMMENT = ": heartbeat\n\n"

logger = logging.getLogger(__name__)


def list_team_members(query: PageQuery, caller: Caller) -> Page[TeamMember]:
    materialize_route_stops(caller.organisation)
    statement = select_team_members(caller.organisation).where(build_scope_condition(User, caller))
    page = paginate_rows(statement, query, (User.name, User.id))
    return Page([TeamMember.model_validate(row._asdict()) for row in page.items], page.next_cursor)


def open_subscription(caller: Caller) -> Subscription:
    if caller.user.role is Role.ADMIN:
        channel = format_organisation_channel(caller.organisation.id)
    else:
        channel = format_team_channel(caller.user.id)
    return get_clients().event_subscriber.open_subscription(channel)


def generate_stream(subscription: Subscription, expiry_timestamp: float) -> Iterator[str]:
    """Yield events until the Unix time `expiry_timestamp`, or until events may have been lost.

    It runs after the request's context has ended, so it holds no database connection.
    """
    yield OPENING_COMMENT
    try:
        while (remaining_seconds := expiry_timestamp - time.time()) > 0:
            event = subscription.receive_event(min(remaining_seconds, HEARTBEAT_INTERVAL_SECONDS))
            yield event or HEARTBEAT_COMMENT
    except ServiceUnavailableError as error:
        logger.warning("Closing a live stream: %s", error)
