from random import Random
from threading import Thread

import pytest
from werkzeug.serving import make_server

from dev.simulator.simulation import Simulation
from tests.support.loopback import SHUTDOWN_POLL_INTERVAL_SECONDS
from tests.support.records import list_values

MONDAY_MORNING = "2026-03-16T11:42:00-06:00"


@pytest.fixture
def api_server(app):
    server = make_server("127.0.0.1", 0, app)
    thread = Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS])
    thread.start()
    yield server
    server.shutdown()
    thread.join()


@pytest.fixture
def run_simulation(api_server, clock):
    """Return a function that starts a new simulation, as a restarted process would."""

    def run_steps(step_count, step_minutes):
        simulation = Simulation(f"http://127.0.0.1:{api_server.port}", clock, Random(1))
        for _ in range(step_count):
            clock.advance_time(minutes=step_minutes)
            simulation.run_due_steps()

    return run_steps


def test_teammate_completes_the_visit_that_is_open_on_the_server(
    seed_demo, run_simulation, sign_in
):
    seed_demo(MONDAY_MORNING)
    client = sign_in("andres@example.com")
    [visit_id] = list_values(client, "/visits", "id", status="in_progress")

    run_simulation(step_count=1, step_minutes=20)

    assert client.get(f"/visits/{visit_id}").json["status"] == "completed"


def test_teammate_returns_to_the_zone(seed_demo, run_simulation, sign_in):
    seed_demo(MONDAY_MORNING)

    run_simulation(step_count=20, step_minutes=20)

    assert list_values(sign_in("diego@example.com"), "/breaches", "state") == ["closed"]


def test_teammates_but_not_the_demo_worker_clock_in_after_midnight(
    seed_demo, run_simulation, fetch_team
):
    seed_demo("2026-03-16T23:57:00-06:00")

    run_simulation(step_count=4, step_minutes=1)

    team = fetch_team()
    assert [name for name in team if team[name]["dutyState"] != "on_duty"] == ["Lucía"]
    assert team["Andrés"]["clockInAt"] == "2026-03-17T06:00:00Z"
