"""Breach detection. It depends on the pings' times alone, so their arrival order is irrelevant."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise
from uuid import UUID

MIN_OUTSIDE_PING_COUNT = 2


@dataclass(frozen=True)
class ZoneObservation:
    at: dt.datetime
    zone_id: UUID | None
    in_zone: bool
    inconclusive: bool


@dataclass(frozen=True)
class BreachPeriod:
    zone_id: UUID
    start_at: dt.datetime
    last_outside_at: dt.datetime
    end_at: dt.datetime | None


def detect_breaches(
    observations: Sequence[ZoneObservation], clock_out_at: dt.datetime | None
) -> list[BreachPeriod]:
    """Return one period per run of consecutive outside pings. `observations` are in time order."""
    conclusive = [observation for observation in observations if not observation.inconclusive]
    runs = [list(run) for _, run in groupby(conclusive, key=lambda item: item.in_zone)]
    return [
        BreachPeriod(
            zone_id=run[0].zone_id,
            start_at=run[0].at,
            last_outside_at=run[-1].at,
            end_at=next_run[0].at if next_run else clock_out_at,
        )
        for run, next_run in pairwise([*runs, []])
        if run[0].zone_id and not run[0].in_zone and len(run) >= MIN_OUTSIDE_PING_COUNT
    ]
