import re
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.errors import NotFoundError
from pindesk.locations.admin_schemas import AdminFloor, AdminLocation
from pindesk.locations.queries import get_floor, list_location_responses
from pindesk.models import Desk, Location

NUMBER_PATTERN = re.compile(r"(\d+)")


async def count_desks_by_floor(
    session: AsyncSession, *, condition: ColumnElement[bool]
) -> dict[UUID, int]:
    rows = await session.execute(
        select(Desk.floor_id, func.count().label("desk_count"))
        .where(condition, Desk.archived_at.is_(None))
        .group_by(Desk.floor_id)
    )
    return {row.floor_id: row.desk_count for row in rows}


async def list_admin_location_responses(
    session: AsyncSession, *, condition: ColumnElement[bool], today: date
) -> list[AdminLocation]:
    desk_counts = await count_desks_by_floor(session, condition=true())
    disabled_counts = await count_desks_by_floor(session, condition=Desk.enabled.is_(False))
    responses = []
    for location in await list_location_responses(session, condition=condition, today=today):
        floors = [
            AdminFloor(
                **floor.model_dump(),
                desk_count=desk_counts.get(floor.id, 0),
                disabled_desk_count=disabled_counts.get(floor.id, 0),
            )
            for floor in location.floors
        ]
        responses.append(AdminLocation(**location.model_dump(exclude={"floors"}), floors=floors))
    return responses


async def get_admin_location_response(
    session: AsyncSession, *, location_id: UUID, today: date
) -> AdminLocation:
    [location] = await list_admin_location_responses(
        session, condition=Location.id == location_id, today=today
    )
    return location


async def get_desk(session: AsyncSession, *, desk_id: UUID) -> Desk:
    desk = await session.get(Desk, desk_id)
    if desk is None or desk.archived_at is not None:
        raise NotFoundError(f"desk_id={desk_id} does not exist")
    return desk


def build_natural_sort_key(desk: Desk) -> list[str | int]:
    parts = NUMBER_PATTERN.split(desk.label.casefold())
    return [int(part) if part.isdecimal() else part for part in parts]


async def list_floor_desks(session: AsyncSession, *, floor_id: UUID) -> list[Desk]:
    """Return the floor's desks in natural order of their labels: A-2 comes before A-10."""
    floor = await get_floor(session, floor_id=floor_id)
    desks = await session.scalars(
        select(Desk).where(Desk.floor_id == floor.id, Desk.archived_at.is_(None))
    )
    return sorted(desks, key=build_natural_sort_key)
