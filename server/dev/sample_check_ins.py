"""Checks the seeded colleagues in as their bookings start.

Otherwise they would all become no-shows each morning, which empties the plans and fills the inbox.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from fastapi import FastAPI
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import build_start_instant, has_status
from pindesk.bookings.locks import lock_bookings
from pindesk.context import AppContext
from pindesk.models import Booking, BookingStatus, User
from pindesk.organization.local_time import to_instant
from pindesk.organization.settings import load_settings

logger = logging.getLogger(__name__)

INTERVAL_SECONDS = 5


async def check_in_sample_colleagues(session: AsyncSession, *, now: datetime) -> None:
    timezone = (await load_settings(session)).timezone
    # Only seeded colleagues have no password.
    is_sample = Booking.user_id.in_(select(User.id).where(User.password_hash.is_(None)))
    has_started = has_status(BookingStatus.BOOKED) & (build_start_instant(timezone) <= now)
    for booking in await lock_bookings(session, condition=is_sample & has_started):
        booking.status = BookingStatus.CHECKED_IN
        booking.checked_in_at = to_instant(booking.date, booking.start, timezone=timezone)


async def repeat_check_ins(context: AppContext) -> None:
    while context.config.background_jobs_enabled:
        await asyncio.sleep(INTERVAL_SECONDS)
        try:
            async with context.session_factory.begin() as session:
                await check_in_sample_colleagues(session, now=context.clock.now())
        except Exception:
            logger.exception("Checking in the sample colleagues failed")


@asynccontextmanager
async def run_sample_check_ins(app: FastAPI) -> AsyncIterator[None]:
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(repeat_check_ins(app.state.context))
        yield
        task.cancel()
