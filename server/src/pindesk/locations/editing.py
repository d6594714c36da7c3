"""Creation and updates of locations and floors."""

from datetime import datetime
from operator import attrgetter
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.errors import NotFoundError
from pindesk.locations.admin_schemas import FloorCreate, FloorUpdate, LocationCreate, LocationUpdate
from pindesk.locations.count_limits import validate_floor_count, validate_location_count
from pindesk.locations.locks import lock_floor, lock_floors, lock_location, lock_location_desks
from pindesk.locations.queries import get_floor
from pindesk.models import Base, Floor, Location
from pindesk.schemas import Schema


def apply_changes(row: Base, changes: Schema) -> None:
    for name, value in changes.model_dump(exclude_none=True).items():
        setattr(row, name, value)


async def create_location(session: AsyncSession, *, request: LocationCreate, now: datetime) -> None:
    """An id that already exists takes the request's values, which may be corrected ones."""
    await session.execute(
        insert(Location).values(**request.model_dump(), created_at=now).on_conflict_do_nothing()
    )
    await validate_location_count(session)
    apply_changes(await lock_location(session, location_id=request.id), request)


async def update_location(
    session: AsyncSession, *, location_id: UUID, changes: LocationUpdate
) -> None:
    location = await lock_location(session, location_id=location_id)
    if changes.active is False:
        await lock_location_desks(session, location_id=location_id)
    apply_changes(location, changes)


async def create_floor(
    session: AsyncSession, *, location_id: UUID, request: FloorCreate, now: datetime
) -> Floor:
    """Add a floor after the others. An id that the location already has takes the new name."""
    await lock_location(session, location_id=location_id)
    next_order = await session.scalar(
        select(func.coalesce(func.max(Floor.order) + 1, 0)).where(
            Floor.location_id == location_id, Floor.archived_at.is_(None)
        )
    )
    await session.execute(
        insert(Floor)
        .values(**request.model_dump(), location_id=location_id, order=next_order, created_at=now)
        .on_conflict_do_nothing()
    )
    await validate_floor_count(session, location_id=location_id)

    floor = await lock_floor(session, floor_id=request.id)
    if floor.location_id != location_id:
        raise NotFoundError(f"floor_id={floor.id} does not exist in location_id={location_id}")
    floor.name = request.name
    return floor


async def move_floor(session: AsyncSession, *, floor: Floor, index: int) -> None:
    is_sibling = (Floor.location_id == floor.location_id) & (Floor.id != floor.id)
    floors = sorted(await lock_floors(session, condition=is_sibling), key=attrgetter("order"))
    for order, ordered_floor in enumerate([*floors[:index], floor, *floors[index:]]):
        ordered_floor.order = order


async def update_floor(session: AsyncSession, *, floor_id: UUID, changes: FloorUpdate) -> Floor:
    location_id = (await get_floor(session, floor_id=floor_id)).location_id
    # A move renumbers every floor of the location, so two moves must not interleave.
    await lock_location(session, location_id=location_id)
    floor = await lock_floor(session, floor_id=floor_id)
    if changes.order is not None:
        await move_floor(session, floor=floor, index=changes.order)
    if changes.name is not None:
        floor.name = changes.name
    return floor
