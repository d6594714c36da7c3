"""The state of every desk on a floor."""

from datetime import time
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.availability_schemas import (
    AvailabilityQuery,
    DeskAvailability,
    DeskState,
    FloorAvailability,
    TimeRange,
)
from pindesk.bookings.desk_usage import DeskUsage, load_usage_by_desk
from pindesk.bookings.rules import validate_end_after_start
from pindesk.errors import NotFoundError
from pindesk.models import Desk, Floor, OrganizationSettings
from pindesk.schemas import format_time_of_day

NO_USAGE = DeskUsage()

SELECT_FLOOR_ID = select(Floor.id).where(
    Floor.id == bindparam("floor_id"), Floor.archived_at.is_(None)
)
SELECT_DESKS = (
    select(Desk.id, Desk.label, Desk.x, Desk.y, Desk.amenities, Desk.enabled)
    .where(Desk.floor_id == bindparam("floor_id"), Desk.archived_at.is_(None))
    .order_by(Desk.label)
)


@cache
def get_time_range(start: time, end: time) -> TimeRange:
    """Cached, because a large floor repeats the same few ranges a thousand times."""
    return TimeRange(start=format_time_of_day(start), end=format_time_of_day(end))


def get_desk_state(*, is_enabled: bool, usage: DeskUsage) -> DeskState:
    if not is_enabled:
        return DeskState.DISABLED
    if usage.own_booking_id is not None:
        return DeskState.MINE
    return DeskState.BOOKED if usage.dates else DeskState.FREE


async def get_floor_availability(
    session: AsyncSession,
    *,
    floor_id: UUID,
    user_id: UUID,
    query: AvailabilityQuery,
    settings: OrganizationSettings,
) -> FloorAvailability:
    start, end = query.start or settings.open_time, query.end or settings.close_time
    validate_end_after_start(start=start, end=end)
    if await session.scalar(SELECT_FLOOR_ID, {"floor_id": floor_id}) is None:
        raise NotFoundError(f"floor_id={floor_id} does not exist")
    usage_by_desk = await load_usage_by_desk(
        session, floor_id=floor_id, user_id=user_id, dates=query.dates, start=start, end=end
    )
    rows = await session.execute(SELECT_DESKS, {"floor_id": floor_id})

    desks = []
    full_dates = set(query.dates)
    for desk_id, label, x, y, amenities, is_enabled in rows:
        usage = usage_by_desk.get(desk_id, NO_USAGE)
        if is_enabled:
            full_dates.intersection_update(usage.dates)
        desks.append(
            DeskAvailability(
                id=desk_id,
                label=label,
                x=x,
                y=y,
                amenities=amenities,
                state=get_desk_state(is_enabled=is_enabled, usage=usage),
                booked_ranges=[get_time_range(*hours) for hours in usage.hours],
                booking_id=usage.own_booking_id,
                colleague_names=usage.colleague_names,
            )
        )
    return FloorAvailability(
        desks=desks, dates_with_free_desks=sorted(set(query.dates) - full_dates)
    )
