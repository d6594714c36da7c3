"""A floor's active bookings, aggregated by PostgreSQL to one row per desk."""

from collections.abc import Sequence
from datetime import date, time
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import IS_ACTIVE, overlaps_window
from pindesk.bookings.visibility import is_visible_colleague_of
from pindesk.models import Booking, User


class DeskUsage(NamedTuple):
    """All fields but `hours` cover only the bookings that overlap the time window."""

    hours: Sequence[tuple[time, time]] = ()
    dates: Sequence[date] = ()
    own_booking_id: UUID | None = None
    colleague_names: Sequence[str] = ()


_is_in_window = overlaps_window(bindparam("start"), bindparam("end"))
_is_own = Booking.user_id == bindparam("user_id")
_colleague_name = (
    select(User.name)
    .where(User.id == Booking.user_id, is_visible_colleague_of(bindparam("user_id")))
    .scalar_subquery()
)
_start_and_end = func.row(Booking.start, Booking.end)
_booking_id_by_time = aggregate_order_by(Booking.id, Booking.date, Booking.start)

SELECT_DESK_USAGE = (
    select(
        Booking.desk_id,
        func.array_agg(_start_and_end.distinct()),
        func.array_agg(Booking.date).filter(_is_in_window),
        func.array_agg(_booking_id_by_time).filter(_is_in_window, _is_own),
        func.array_agg(_colleague_name.distinct()).filter(_is_in_window),
    )
    .where(
        Booking.floor_id == bindparam("floor_id"),
        Booking.date == any_(bindparam("dates")),
        IS_ACTIVE,
    )
    .group_by(Booking.desk_id)
)


async def load_usage_by_desk(
    session: AsyncSession,
    *,
    floor_id: UUID,
    user_id: UUID,
    dates: Sequence[date],
    start: time,
    end: time,
) -> dict[UUID, DeskUsage]:
    rows = await session.execute(
        SELECT_DESK_USAGE,
        {"floor_id": floor_id, "user_id": user_id, "dates": dates, "start": start, "end": end},
    )
    return {
        desk_id: DeskUsage(
            hours=hours,
            dates=booked_dates or (),
            own_booking_id=own_booking_ids[0] if own_booking_ids else None,
            colleague_names=[name for name in names or () if name is not None],
        )
        for desk_id, hours, booked_dates, own_booking_ids, names in rows
    }
