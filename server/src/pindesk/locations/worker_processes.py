"""CPU-bound work in separate processes.

In a thread, drawing a PDF would hold the GIL against the event loop, and PDFium is not thread-safe.
"""

from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, fail_after, to_process

MAX_WORKER_PROCESSES = 2
WORKER_TIMEOUT_SECONDS = 60

Argument = TypeVar("Argument")
Result = TypeVar("Result")

_limiter = CapacityLimiter(MAX_WORKER_PROCESSES)


async def run_in_worker_process(
    function: Callable[[Argument], Result], argument: Argument
) -> Result:
    """Kill the worker and raise `TimeoutError` after `WORKER_TIMEOUT_SECONDS`."""
    with fail_after(WORKER_TIMEOUT_SECONDS):
        return await to_process.run_sync(function, argument, cancellable=True, limiter=_limiter)
