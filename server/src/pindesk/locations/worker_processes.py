"""Runs a CPU-bound function in a short-lived child process, which executes this module.

In a thread, drawing a PDF would hold the GIL against the event loop, and PDFium is not thread-safe.
A `multiprocessing` worker would first import the whole server, which takes longer than the work.
"""

import asyncio
import pickle
import subprocess
import sys
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from pindesk.errors import ApiError

MAX_WORKER_PROCESSES = 2
WORKER_TIMEOUT_SECONDS = 60

Argument = TypeVar("Argument")
Result = TypeVar("Result")

_executor = ThreadPoolExecutor(MAX_WORKER_PROCESSES, thread_name_prefix="worker-process")


async def run_in_worker_process(
    function: Callable[[Argument], Result], argument: Argument
) -> Result:
    """Return `function(argument)`. A crash or a timeout raises `subprocess.SubprocessError`."""
    process = await asyncio.wrap_future(
        _executor.submit(
            subprocess.run,
            [sys.executable, "-m", __name__],
            input=pickle.dumps((function, argument)),
            stdout=subprocess.PIPE,
            timeout=WORKER_TIMEOUT_SECONDS,
            check=True,
        )
    )
    result: Result | ApiError = pickle.loads(process.stdout)
    if isinstance(result, ApiError):
        raise result
    return result


def execute_pickled_call() -> None:
    function, argument = pickle.load(sys.stdin.buffer)
    try:
        result = function(argument)
    except ApiError as error:
        result = error
    pickle.dump(result, sys.stdout.buffer)


if __name__ == "__main__":
    execute_pickled_call()
