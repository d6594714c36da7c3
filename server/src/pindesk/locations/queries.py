from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.errors import NotFoundError
from pindesk.locations import schemas
from pindesk.models import Floor, Location, LocationClosure


async def get_location(session: AsyncSession, *, location_id: UUID) -> Location:
    location = await session.get(Location, location_id)
    if location is None or location.archived_at is not None:
        raise NotFoundError(f"location_id={location_id} does not exist")
    return location


async def get_floor(session: AsyncSession, *, floor_id: UUID) -> Floor:
    floor = await session.get(Floor, floor_id)
    if floor is None or floor.archived_at is not None:
        raise NotFoundError(f"floor_id={floor_id} does not exist")
    return floor


def build_floor_response(floor: Floor) -> schemas.Floor:
    return schemas.Floor(
        id=floor.id,
        location_id=floor.location_id,
        name=floor.name,
        order=floor.order,
        plan_image_url=f"/plans/{floor.plan_hash}" if floor.plan_hash else None,
        plan_thumbnail_url=f"/plans/{floor.plan_hash}/thumbnail" if floor.plan_hash else None,
        plan_width=floor.plan_width,
        plan_height=floor.plan_height,
    )


async def list_location_responses(
    session: AsyncSession, *, condition: ColumnElement[bool], today: date
) -> list[schemas.Location]:
    """Return the unarchived locations that match `condition`, oldest first."""
    locations = await session.scalars(
        select(Location)
        .where(condition, Location.archived_at.is_(None))
        .order_by(Location.created_at, Location.name)
    )
    responses = {
        location.id: schemas.Location(
            id=location.id,
            name=location.name,
            city=location.city,
            active=location.active,
            floors=[],
            closures=[],
        )
        for location in locations
    }
    floors = await session.scalars(
        select(Floor)
        .where(Floor.location_id.in_(responses), Floor.archived_at.is_(None))
        .order_by(Floor.order, Floor.name)
    )
    for floor in floors:
        responses[floor.location_id].floors.append(build_floor_response(floor))
    closures = await session.scalars(
        select(LocationClosure)
        .where(LocationClosure.location_id.in_(responses), LocationClosure.date >= today)
        .order_by(LocationClosure.date)
    )
    for closure in closures:
        closure_response = schemas.LocationClosure.model_validate(closure)
        responses[closure.location_id].closures.append(closure_response)
    return list(responses.values())
