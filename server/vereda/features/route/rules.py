"""Stop outcomes and estimates. `contracts/route-eta.json` keeps the app's estimates equal."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from vereda.features.route.schemas import RouteStopSchema, StopEstimateSchema
from vereda.geometry import HasPosition, compute_distance_m
from vereda.models.route import RouteSkip, StopStatus
from vereda.models.visit import Visit, VisitStatus


@dataclass(frozen=True)
class StopOutcome:
    status: StopStatus
    visit_id: UUID | None = None
    skip_reason: str | None = None


def compute_stop_outcome(visits: Sequence[Visit], skips: Sequence[RouteSkip]) -> StopOutcome:
    """Derive a stop's state from all of its records, so that their arrival order is irrelevant."""
    if completed_visits := _filter_visits(visits, VisitStatus.COMPLETED):
        return StopOutcome(StopStatus.VISITED, completed_visits[0].id)
    if open_visits := _filter_visits(visits, VisitStatus.IN_PROGRESS):
        return StopOutcome(StopStatus.IN_PROGRESS, open_visits[-1].id)
    if cancelled_visits := _filter_visits(visits, VisitStatus.CANCELLED):
        latest_visit = cancelled_visits[-1]
        return StopOutcome(StopStatus.SKIPPED, latest_visit.id, latest_visit.cancel_reason)
    if skips:
        latest_skip = max(skips, key=lambda skip: skip.server_at)
        return StopOutcome(StopStatus.SKIPPED, skip_reason=latest_skip.reason)
    return StopOutcome(StopStatus.PENDING)


def _filter_visits(visits: Sequence[Visit], status: VisitStatus) -> list[Visit]:
    """Return the visits that have `status`, in check-in order."""
    matching_visits = [visit for visit in visits if visit.status is status]
    return sorted(matching_visits, key=lambda visit: visit.check_in_at)


def estimate_pending_stops(
    origin: HasPosition | None, stops: Sequence[RouteStopSchema], average_speed_kmh: float
) -> list[StopEstimateSchema]:
    """Chain straight legs through the pending stops, from `origin` or else from the first one."""
    metres_per_minute = average_speed_kmh * 1000 / 60
    estimates = []
    previous_position = origin
    distance_m = 0.0
    for stop in stops:
        if stop.status is not StopStatus.PENDING:
            continue
        leg_distance_m = compute_distance_m(previous_position, stop) if previous_position else 0.0
        distance_m += leg_distance_m
        estimates.append(
            StopEstimateSchema(
                store_id=stop.store_id,
                seq=stop.seq,
                leg_distance_m=leg_distance_m,
                distance_m=distance_m,
                eta_minutes=math.ceil(distance_m / metres_per_minute),
            )
        )
        previous_position = stop
    return estimates
