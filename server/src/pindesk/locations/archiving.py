"""Deletion of locations, floors and desks. Their rows stay, so past bookings keep their labels."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import IS_ACTIVE, build_end_instant
from pindesk.bookings.locks import lock_desks
from pindesk.locations.errors import HasActiveBookingsError
from pindesk.locations.locks import lock_floors, lock_location
from pindesk.models import Booking, Desk, Floor


async def archive_desks(
    session: AsyncSession, *, condition: ColumnElement[bool], timezone: str, now: datetime
) -> None:
    """Archive the matching desks, or none if any has an active booking that has not ended."""
    desks = await lock_desks(session, condition=condition & Desk.archived_at.is_(None))
    booking_count = await session.scalar(
        select(func.count(Booking.id))
        .join(Desk)
        .where(condition, IS_ACTIVE, build_end_instant(timezone) > now)
    )
    if booking_count:
        raise HasActiveBookingsError(
            f"booking_count={booking_count} active bookings block the deletion", count=booking_count
        )
    for desk in desks:
        desk.archived_at = now


async def archive_floors(
    session: AsyncSession, *, floors: Sequence[Floor], timezone: str, now: datetime
) -> None:
    is_on_floors = Desk.floor_id.in_([floor.id for floor in floors])
    await archive_desks(session, condition=is_on_floors, timezone=timezone, now=now)
    for floor in floors:
        floor.archived_at = now


async def archive_location(
    session: AsyncSession, *, location_id: UUID, timezone: str, now: datetime
) -> None:
    location = await lock_location(session, location_id=location_id)
    floors = await lock_floors(session, condition=Floor.location_id == location_id)
    await archive_floors(session, floors=floors, timezone=timezone, now=now)
    location.archived_at = now
