from functools import partial

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from tests.support.records import clock_in, clock_out, format_local_time
from tests.support.tracking import (
    build_inside_ping,
    build_outside_ping,
    get_only_team_member,
    list_breach_periods,
    list_ping_times,
    upload_pings,
)
from vereda.models.attendance import AttendanceEvent, WorkDay
from vereda.models.breach import GeofenceBreach
from vereda.models.ping import LatestPosition, LocationPing

PING_BUILDERS = [
    build_outside_ping,
    partial(build_outside_ping, accuracyM=500),
    build_inside_ping,
    partial(build_inside_ping, accuracyM=1500),
]


@st.composite
def generate_uploads(draw):
    """Generate a shift's requests in time order. Each is a function that takes the client."""
    builders = draw(st.lists(st.sampled_from(PING_BUILDERS), min_size=4, max_size=9))
    pings = [build_ping(f"10:0{minute}") for minute, build_ping in enumerate(builders)]
    repeated_batches = draw(st.lists(st.lists(st.sampled_from(pings), max_size=5), max_size=2))
    batches = [[ping] for ping in pings] + repeated_batches
    uploads = [partial(upload_batch, batch) for batch in batches]
    clock_out_minute = draw(st.none() | st.integers(0, len(pings) - 1))
    if clock_out_minute is not None:
        uploads.insert(clock_out_minute + 1, partial(clock_out, time=f"10:0{clock_out_minute}"))
    return uploads


def upload_batch(batch, client):
    upload_pings(client, *batch)


def run_shift(session, client, uploads):
    for model in (GeofenceBreach, LocationPing, LatestPosition, WorkDay, AttendanceEvent):
        session.execute(delete(model))
    session.commit()
    clock_in(client, "09:00")
    for upload in uploads:
        upload(client)
    return list_breach_periods(client), list_ping_times(client), get_only_team_member(client)


@settings(
    max_examples=30,
    deadline=None,
    derandomize=True,
    # `run_shift` resets the rows that an example writes.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(uploads=generate_uploads(), data=st.data())
def test_arrival_order_never_changes_the_result(session, clock, worker_client, uploads, data):
    clock.set_time(format_local_time("12:00"))
    shuffled_uploads = data.draw(st.permutations(uploads))

    expected = run_shift(session, worker_client, uploads)

    assert run_shift(session, worker_client, shuffled_uploads) == expected
