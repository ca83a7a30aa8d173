from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from threading import Barrier

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.01
COUNT_BLOCKED_LOCKS = text(
    "SELECT count(*) FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def run_concurrently(*functions):
    """Call the functions at the same moment, each in its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


@contextmanager
def run_until_blocked(session, function):
    """Yield the future of `function` once it waits for a lock of `session`, or has finished.

    Leaving the block ends the transaction of `session`, which lets `function` continue.
    """
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        try:
            while not future.done() and session.scalar(COUNT_BLOCKED_LOCKS) == 0:
                wait([future], timeout=POLL_INTERVAL_SECONDS)
            yield future
        finally:
            session.rollback()
