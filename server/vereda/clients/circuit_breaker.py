import time
from collections.abc import Iterator
from contextlib import contextmanager

from vereda.errors import ServiceUnavailableError

OPEN_DURATION_SECONDS = 5


class CircuitBreaker:
    """After a call has timed out, fails the next calls at once so that requests do not wait.

    A fast failure, such as a refused connection, delays nobody and leaves the circuit closed.
    """

    def __init__(self, service_name: str, timeout_seconds: float) -> None:
        self._service_name = service_name
        self._timeout_seconds = timeout_seconds
        self._open_until = time.monotonic()

    @contextmanager
    def guard_call(self, outage_error: type[Exception]) -> Iterator[None]:
        """Run the block, and convert its `outage_error` to `ServiceUnavailableError`."""
        start_time = time.monotonic()
        if start_time < self._open_until:
            raise ServiceUnavailableError(
                f"{self._service_name} timed out less than {OPEN_DURATION_SECONDS} s ago"
            )
        try:
            yield
        except outage_error as error:
            end_time = time.monotonic()
            if end_time - start_time >= self._timeout_seconds:
                self._open_until = end_time + OPEN_DURATION_SECONDS
            raise ServiceUnavailableError(f"{self._service_name} is unavailable") from error
