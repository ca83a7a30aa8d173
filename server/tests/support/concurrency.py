from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*functions):
    """Call the functions at the same moment, each in its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
