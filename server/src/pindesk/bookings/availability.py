"""The state of every desk on a floor. PostgreSQL aggregates the bookings to one row per desk."""

from collections.abc import Sequence
from datetime import date, time
from functools import cache
from uuid import UUID

from sqlalchemy import RowMapping, Time, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by, array
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.availability_schemas import (
    AvailabilityQuery,
    DeskAvailability,
    DeskState,
    FloorAvailability,
    TimeRange,
)
from pindesk.bookings.conditions import IS_ACTIVE, is_visible_colleague_of, overlaps_window
from pindesk.bookings.rules import validate_end_after_start
from pindesk.errors import NotFoundError
from pindesk.models import Booking, Desk, Floor, OrganizationSettings, User
from pindesk.schemas import format_time_of_day

_is_in_window = overlaps_window(bindparam("start"), bindparam("end"))
_is_own = Booking.user_id == bindparam("user_id")
_hours = array([Booking.start, Booking.end])

_bookings_by_desk = (
    select(
        Booking.desk_id,
        func.array_agg(_hours.distinct(), type_=ARRAY(Time, dimensions=2)).label("booked_hours"),
        func.array_agg(Booking.date.distinct()).filter(_is_in_window).label("booked_dates"),
        func.array_agg(aggregate_order_by(Booking.id, Booking.date, Booking.start))
        .filter(_is_in_window, _is_own)
        .label("own_booking_ids"),
        func.array_agg(User.name.distinct())
        .filter(_is_in_window, User.id.is_not(None))
        .label("colleague_names"),
    )
    .outerjoin(User, (User.id == Booking.user_id) & is_visible_colleague_of(bindparam("user_id")))
    .where(
        Booking.floor_id == bindparam("floor_id"),
        Booking.date == any_(bindparam("dates")),
        IS_ACTIVE,
    )
    .group_by(Booking.desk_id)
    .subquery()
)

SELECT_DESKS_WITH_BOOKINGS = (
    select(Desk.id, Desk.label, Desk.x, Desk.y, Desk.amenities, Desk.enabled, _bookings_by_desk)
    .outerjoin(_bookings_by_desk, _bookings_by_desk.c.desk_id == Desk.id)
    .where(Desk.floor_id == bindparam("floor_id"), Desk.archived_at.is_(None))
    .order_by(Desk.label)
)
SELECT_FLOOR_ID = select(Floor.id).where(
    Floor.id == bindparam("floor_id"), Floor.archived_at.is_(None)
)


@cache
def get_time_range(start: time, end: time) -> TimeRange:
    """Cached, because a large floor repeats the same few ranges a thousand times."""
    return TimeRange(start=format_time_of_day(start), end=format_time_of_day(end))


def get_desk_state(*, is_enabled: bool, is_own: bool, is_booked: bool) -> DeskState:
    if not is_enabled:
        return DeskState.DISABLED
    if is_own:
        return DeskState.MINE
    return DeskState.BOOKED if is_booked else DeskState.FREE


def build_desk_availability(row: RowMapping) -> DeskAvailability:
    own_booking_ids = row["own_booking_ids"]
    return DeskAvailability(
        id=row["id"],
        label=row["label"],
        x=row["x"],
        y=row["y"],
        amenities=row["amenities"],
        state=get_desk_state(
            is_enabled=row["enabled"],
            is_own=bool(own_booking_ids),
            is_booked=bool(row["booked_dates"]),
        ),
        booked_ranges=[get_time_range(start, end) for start, end in row["booked_hours"] or []],
        booking_id=own_booking_ids[0] if own_booking_ids else None,
        colleague_names=row["colleague_names"] or [],
    )


def has_free_desk(rows: Sequence[RowMapping], *, booking_date: date) -> bool:
    return any(row["enabled"] and booking_date not in (row["booked_dates"] or []) for row in rows)


async def get_floor_availability(
    session: AsyncSession,
    *,
    floor_id: UUID,
    user_id: UUID,
    query: AvailabilityQuery,
    settings: OrganizationSettings,
) -> FloorAvailability:
    dates = sorted(set(query.dates))
    start, end = query.start or settings.open_time, query.end or settings.close_time
    validate_end_after_start(start=start, end=end)
    if await session.scalar(SELECT_FLOOR_ID, {"floor_id": floor_id}) is None:
        raise NotFoundError(f"floor_id={floor_id} does not exist")
    result = await session.execute(
        SELECT_DESKS_WITH_BOOKINGS,
        {"floor_id": floor_id, "user_id": user_id, "dates": dates, "start": start, "end": end},
    )
    rows = result.mappings().all()
    return FloorAvailability(
        desks=[build_desk_availability(row) for row in rows],
        dates_with_free_desks=[value for value in dates if has_free_desk(rows, booking_date=value)],
    )
