import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

# Only a failing test waits this long, so it can allow for an overloaded machine.
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def run_concurrently(*functions):
    """Start all `functions` at the same moment and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is still false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
