import time
from contextlib import suppress
from random import Random

import click

from dev.simulator.simulation import Simulation
from vereda.clients.clock import SystemClock

POLL_INTERVAL_SECONDS = 1


@click.command()
@click.option("--api-url", default="http://127.0.0.1:8000", show_default=True)
def run_simulator(api_url: str) -> None:
    """Move the demo worker's teammates until interrupted."""
    simulation = Simulation(api_url, SystemClock(), Random())
    with suppress(KeyboardInterrupt):
        while True:
            simulation.run_due_steps()
            time.sleep(POLL_INTERVAL_SECONDS)


if __name__ == "__main__":
    run_simulator()
