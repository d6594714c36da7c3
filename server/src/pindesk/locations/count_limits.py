"""Upper bounds on the records that routes list without paging. Archived records do not count.

Call each check after the insert, so that a repeated request that adds nothing still succeeds.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.locations import errors
from pindesk.models import Desk, Floor, Location

MAX_LOCATIONS = 500
MAX_FLOORS_PER_LOCATION = 200
MAX_DESKS_PER_FLOOR = 2000


async def count_rows(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await session.scalars(select(func.count()).where(*conditions))).one()


async def validate_location_count(session: AsyncSession) -> None:
    count = await count_rows(session, Location.archived_at.is_(None))
    if count > MAX_LOCATIONS:
        raise errors.TooManyLocationsError(f"count={count} exceeds {MAX_LOCATIONS} locations")


async def validate_floor_count(session: AsyncSession, *, location_id: UUID) -> None:
    count = await count_rows(session, Floor.location_id == location_id, Floor.archived_at.is_(None))
    if count > MAX_FLOORS_PER_LOCATION:
        raise errors.TooManyFloorsError(f"count={count} exceeds {MAX_FLOORS_PER_LOCATION} floors")


async def validate_desk_count(session: AsyncSession, *, floor_id: UUID) -> None:
    count = await count_rows(session, Desk.floor_id == floor_id, Desk.archived_at.is_(None))
    if count > MAX_DESKS_PER_FLOOR:
        raise errors.TooManyFloorDesksError(f"count={count} exceeds {MAX_DESKS_PER_FLOOR} desks")
