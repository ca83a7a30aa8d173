"""Schedules the teammates' steps, and retries those that fail."""

import datetime as dt
import logging
from random import Random

import requests

from dev.activity.scenario import Scenario, get_scenario, list_demo_workers
from dev.demo_data import load_demo_data
from dev.simulator.api import ApiClient
from dev.simulator.teammate import STEP_INTERVAL, Teammate
from vereda.clients.clock import Clock

IDLE_INTERVAL = dt.timedelta(minutes=1)
RECONNECT_INTERVAL = dt.timedelta(seconds=5)
ERROR_RETRY_INTERVAL = dt.timedelta(minutes=5)

logger = logging.getLogger(__name__)


class Simulation:
    def __init__(self, api_url: str, clock: Clock, random: Random) -> None:
        self._clock = clock
        self._teammate_by_email: dict[str, Teammate] = {}
        for worker in list_demo_workers():
            scenario = get_scenario(worker.email)
            if scenario is not Scenario.NOT_STARTED:
                api = ApiClient(api_url, worker.email, load_demo_data().password, clock)
                self._teammate_by_email[worker.email] = Teammate(api, scenario, random)
        self._due_at_by_email = dict.fromkeys(self._teammate_by_email, clock.get_time())

    def run_due_steps(self) -> None:
        for email, due_at in self._due_at_by_email.items():
            now = self._clock.get_time()
            if due_at <= now:
                self._due_at_by_email[email] = now + self._run_step(email, now)

    def _run_step(self, email: str, now: dt.datetime) -> dt.timedelta:
        """Return the delay until the teammate's next step."""
        try:
            is_working = self._teammate_by_email[email].run_step(now)
        except requests.HTTPError as error:
            logger.warning("The API refused a request of %s: %s", email, error)
            return ERROR_RETRY_INTERVAL
        except requests.RequestException:
            # Expected while the API starts or reloads.
            return RECONNECT_INTERVAL
        return STEP_INTERVAL if is_working else IDLE_INTERVAL
