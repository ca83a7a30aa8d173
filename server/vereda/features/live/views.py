from apiflask import APIBlueprint
from flask import Response

from vereda.authorization import allow_roles, get_caller, get_token_claims
from vereda.features.live import service
from vereda.features.live.schemas import LiveEvent, TeamMember, TeamMemberPage
from vereda.models.user import Role
from vereda.pagination import Page, PageQuery

EVENT_STREAM_MEDIA_TYPE = "text/event-stream"

blueprint = APIBlueprint("live", __name__)


@blueprint.get("/pings/latest")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(TeamMemberPage)
def list_team_members(query: PageQuery) -> Page[TeamMember]:
    """List every active field worker by name, with today's position and progress."""
    return service.list_team_members(query, get_caller())


@blueprint.get("/live/stream")
@allow_roles(Role.SUPERVISOR, Role.ADMIN)
@blueprint.output(LiveEvent, content_type=EVENT_STREAM_MEDIA_TYPE)
def stream_live_events() -> Response:
    """Stream the team's changes as server-sent events, until the access token expires.

    A comment opens the stream, and another follows every 15 seconds without an event. Missed
    events are not replayed: after the opening comment, read `/pings/latest` again.
    """
    subscription = service.open_subscription(get_caller())
    response = Response(
        service.generate_stream(subscription, get_token_claims().expires_at),
        mimetype=EVENT_STREAM_MEDIA_TYPE,
        headers={"Cache-Control": "no-store", "X-Accel-Buffering": "no"},
    )
    response.call_on_close(subscription.close)
    return response
