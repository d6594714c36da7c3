"""Row locks on locations and floors, taken in that order and before those of `bookings.locks`.

A writer locks the parent of the row that it adds, so nothing is added to an archived parent.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.locks import lock_desks
from pindesk.errors import NotFoundError
from pindesk.models import Desk, Floor, Location


async def lock_location(session: AsyncSession, *, location_id: UUID) -> Location:
    location = await session.get(
        Location, location_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if location is None or location.archived_at is not None:
        raise NotFoundError(f"location_id={location_id} does not exist")
    return location


async def lock_floors(session: AsyncSession, *, condition: ColumnElement[bool]) -> Sequence[Floor]:
    floors = await session.scalars(
        select(Floor)
        .where(condition, Floor.archived_at.is_(None))
        .order_by(Floor.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return floors.all()


async def lock_floor(session: AsyncSession, *, floor_id: UUID) -> Floor:
    floors = await lock_floors(session, condition=Floor.id == floor_id)
    if not floors:
        raise NotFoundError(f"floor_id={floor_id} does not exist")
    return floors[0]


async def lock_desk(session: AsyncSession, *, desk_id: UUID) -> Desk:
    desks = await lock_desks(session, condition=(Desk.id == desk_id) & Desk.archived_at.is_(None))
    if not desks:
        raise NotFoundError(f"desk_id={desk_id} does not exist")
    return desks[0]


async def lock_location_desks(session: AsyncSession, *, location_id: UUID) -> None:
    """Exclude concurrent bookings, which check their location after they have locked their desk."""
    floor_ids = select(Floor.id).where(Floor.location_id == location_id)
    await lock_desks(session, condition=Desk.floor_id.in_(floor_ids))
