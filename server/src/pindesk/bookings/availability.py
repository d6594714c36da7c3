"""The state of every desk on a floor."""

from itertools import chain
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.availability_schemas import (
    AvailabilityQuery,
    DeskAvailability,
    DeskState,
    FloorAvailability,
)
from pindesk.bookings.desk_usage import load_floor_usage
from pindesk.bookings.rules import validate_end_after_start
from pindesk.errors import NotFoundError
from pindesk.models import Desk, Floor, OrganizationSettings

SELECT_FLOOR_ID = select(Floor.id).where(
    Floor.id == bindparam("floor_id"), Floor.archived_at.is_(None)
)
SELECT_DESKS = (
    select(Desk.id, Desk.label, Desk.x, Desk.y, Desk.amenities, Desk.enabled)
    .where(Desk.floor_id == bindparam("floor_id"), Desk.archived_at.is_(None))
    .order_by(Desk.label)
)


def get_desk_state(*, is_enabled: bool, is_own: bool, is_booked: bool) -> DeskState:
    if not is_enabled:
        return DeskState.DISABLED
    if is_own:
        return DeskState.MINE
    return DeskState.BOOKED if is_booked else DeskState.FREE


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
    connection = await session.connection()
    desk_rows = (await connection.execute(SELECT_DESKS, {"floor_id": floor_id})).all()
    if not desk_rows and await connection.scalar(SELECT_FLOOR_ID, {"floor_id": floor_id}) is None:
        raise NotFoundError(f"floor_id={floor_id} does not exist")
    usage = await load_floor_usage(
        connection, floor_id=floor_id, user_id=user_id, dates=query.dates, start=start, end=end
    )

    booked_desk_ids = set(chain.from_iterable(usage.desk_ids_by_date.values()))
    desks = [
        DeskAvailability(
            id=desk_id,
            label=label,
            x=x,
            y=y,
            amenities=amenities,
            state=get_desk_state(
                is_enabled=is_enabled,
                is_own=desk_id in usage.own_booking_ids_by_desk,
                is_booked=desk_id in booked_desk_ids,
            ),
            booked_ranges=usage.ranges_by_desk[desk_id],
            booking_id=usage.own_booking_ids_by_desk.get(desk_id),
            colleague_names=sorted(usage.colleague_names_by_desk[desk_id]),
        )
        for desk_id, label, x, y, amenities, is_enabled in desk_rows
    ]
    enabled_desk_ids = {desk.id for desk in desks if desk.state != DeskState.DISABLED}
    free_dates = {day for day in query.dates if enabled_desk_ids - usage.desk_ids_by_date[day]}
    return FloorAvailability(desks=desks, dates_with_free_desks=sorted(free_dates))
