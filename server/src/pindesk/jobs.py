"""Periodic background jobs. Every server process runs all of them."""

import asyncio
import logging
import time
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

from pindesk.auth.purge import purge_expired_credentials
from pindesk.bookings.confirmation import queue_overdue_confirmations
from pindesk.bookings.locks import purge_empty_desk_day_locks
from pindesk.bookings.status_jobs import complete_ended_bookings, mark_no_shows
from pindesk.context import AppContext
from pindesk.mail.delivery import deliver_next_email
from pindesk.mail.outbox import purge_emails_of_deleted_users
from pindesk.retention import (
    purge_abandoned_registrations,
    purge_old_emails,
    unlink_expired_bookings,
)

logger = logging.getLogger(__name__)

STALL_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class Job:
    """`function` commits its own work, and returns True if more is due at once."""

    function: Callable[[AppContext], Awaitable[bool | None]]
    interval_seconds: float

    @property
    def name(self) -> str:
        return self.function.__name__


JOBS = [
    Job(queue_overdue_confirmations, interval_seconds=30),
    Job(mark_no_shows, interval_seconds=15),
    Job(complete_ended_bookings, interval_seconds=15),
    Job(purge_expired_credentials, interval_seconds=600),
    Job(purge_empty_desk_day_locks, interval_seconds=3600),
    Job(unlink_expired_bookings, interval_seconds=3600),
    Job(purge_abandoned_registrations, interval_seconds=3600),
    Job(purge_old_emails, interval_seconds=3600),
    # Jobs that queue email come before delivery, so that one `run_all` also sends their emails.
    Job(deliver_next_email, interval_seconds=1),
    Job(purge_emails_of_deleted_users, interval_seconds=60),
]


class JobRunner:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._stop_event = asyncio.Event()
        self._locks = {job: asyncio.Lock() for job in JOBS}
        self._last_success_times = dict.fromkeys(JOBS, time.monotonic())

    async def run_all(self) -> None:
        """Run each job, in list order, until it has nothing due."""
        for job in JOBS:
            await self._run_job(job)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Run the jobs periodically. On exit, each finishes its current call."""
        async with asyncio.TaskGroup() as task_group:
            for job in JOBS:
                task_group.create_task(self._repeat_job(job), name=job.name)
            yield
            self._stop_event.set()

    def list_stalled_jobs(self) -> list[str]:
        return [
            job.name
            for job, last_success_time in self._last_success_times.items()
            if time.monotonic() - last_success_time > job.interval_seconds + STALL_TIMEOUT_SECONDS
        ]

    async def _run_job(self, job: Job) -> None:
        async with self._locks[job]:
            while not self._stop_event.is_set():
                has_more_work = await job.function(self._context)
                self._last_success_times[job] = time.monotonic()
                if not has_more_work:
                    return

    async def _repeat_job(self, job: Job) -> None:
        while not self._stop_event.is_set():
            try:
                await self._run_job(job)
            except Exception:
                logger.exception("Job %s failed", job.name)
            with suppress(TimeoutError):
                await asyncio.wait_for(self._stop_event.wait(), job.interval_seconds)
