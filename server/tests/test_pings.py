import datetime as dt

import pytest

from tests.support.tracking import (
    build_inside_ping,
    build_outside_ping,
    format_local_time,
    format_timestamp,
    get_only_team_member,
    list_breach_periods,
    list_ping_times,
    upload_pings,
)
from vereda.models.attendance import WorkDay


@pytest.fixture(autouse=True)
def work_day(factory, worker, clock):
    clock.set_time(format_timestamp("12:00"))
    factory.create_row(
        WorkDay,
        user_id=worker.id,
        date=dt.date(2026, 3, 16),
        clock_in_at=format_timestamp("09:00"),
        late_after=format_timestamp("09:10"),
        auto_close_at=format_timestamp("23:59"),
        late=False,
    )


def test_ping_before_clock_in_is_discarded(worker_client):
    result = upload_pings(worker_client, build_inside_ping("08:59"), build_inside_ping("09:00"))

    assert result == {"storedCount": 1, "discardedCount": 1}
    assert list_ping_times(worker_client) == ["09:00"]


def test_late_inside_ping_keeps_the_breach_and_the_pin(worker_client, supervisor_client):
    upload_pings(worker_client, build_outside_ping("10:20"), trackingMode="background")
    upload_pings(worker_client, build_outside_ping("10:25"))
    upload_pings(worker_client, build_inside_ping("10:05"))

    assert list_breach_periods(supervisor_client) == [("10:20", None)]
    assert format_local_time(get_only_team_member(supervisor_client)["at"]) == "10:25"
