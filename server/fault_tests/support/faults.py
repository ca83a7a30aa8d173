"""A day of uploads, with one fault in the middle of each round of store visits."""

from concurrent.futures import ThreadPoolExecutor

from benchmarks.support.processes import wait_until
from fault_tests.support.phone import OUTSIDE_POSITION, Phone

PHONE_COUNT = 200
# Fewer than the phones, so that requests of every kind are in flight when a fault starts.
CONCURRENT_PHONE_COUNT = 32
# In each round, one phone in 20 leaves its zone and stays outside.
BREACH_INTERVAL = 20
# A round has five requests per phone.
SUCCESS_COUNT_BEFORE_FAULT = 250
SUCCESS_COUNT_WITHOUT_REDIS = 400
FAILURE_COUNT_PER_FAULT = 30


class FaultyDay:
    def __init__(self, deployment, organisation):
        self._deployment = deployment
        self._organisation = organisation
        self._executor = ThreadPoolExecutor(CONCURRENT_PHONE_COUNT)
        self._phones = [Phone(organisation) for _ in range(PHONE_COUNT)]

    def upload_records(self):
        """Return the phones, once the server has acknowledged all their records."""
        try:
            self._record_attendance(self._phones, "clock_in")
            faults = (self._kill_api, self._kill_redis, self._crash_postgresql, self._fail_storage)
            for round_index, inject_fault in enumerate(faults):
                self._run_round(round_index, inject_fault)
            inside_phones = [phone for phone in self._phones if phone.position != OUTSIDE_POSITION]
            self._record_attendance(inside_phones, "clock_out")
        finally:
            self._executor.shutdown(cancel_futures=True)
        return self._phones

    def _record_attendance(self, phones, event_type):
        list(self._executor.map(lambda phone: phone.record_attendance(event_type), phones))

    def _run_round(self, round_index, inject_fault):
        for phone in self._phones[round_index::BREACH_INTERVAL]:
            phone.position = OUTSIDE_POSITION
        visits = self._executor.map(Phone.visit_store, self._phones)
        self._wait_for_successes(SUCCESS_COUNT_BEFORE_FAULT)
        inject_fault()
        list(visits)

    def _kill_api(self):
        api = self._deployment.process_by_name["api-1"]
        api.kill()
        self._wait_for_failures(None)
        api.start()

    def _kill_redis(self):
        self._deployment.redis.kill()
        self._wait_for_successes(SUCCESS_COUNT_WITHOUT_REDIS)
        self._organisation.sign_in(self._organisation.supervisor.user["email"])
        self._deployment.redis.start()

    def _crash_postgresql(self):
        self._deployment.postgresql.kill()
        self._wait_for_failures(503)
        self._deployment.postgresql.start()

    def _fail_storage(self):
        self._deployment.storage.available = False
        self._wait_for_failures(503)
        self._deployment.storage.available = True

    def _wait_for_successes(self, count):
        self._wait_for_increase(lambda client: client.success_count, count, "successful requests")

    def _wait_for_failures(self, status):
        """Proves that the fault has reached the phones."""
        self._wait_for_increase(
            lambda client: client.failures.count(status),
            FAILURE_COUNT_PER_FAULT,
            f"failures with status {status}",
        )

    def _wait_for_increase(self, get_count, increase, description):
        def sum_counts():
            return sum(get_count(phone.client) for phone in self._phones)

        expected_total = sum_counts() + increase
        wait_until(lambda: sum_counts() >= expected_total, f"{increase} more {description}")
