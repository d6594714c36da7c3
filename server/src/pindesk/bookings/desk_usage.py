"""A floor's active bookings, by desk.

PostgreSQL groups them by date and hours, of which a floor has few. Grouping them by desk there
would cost several sorts and arrays for each desk.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, time
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from pindesk.bookings.availability_schemas import TimeRange
from pindesk.bookings.conditions import IS_ACTIVE, overlaps_window
from pindesk.bookings.visibility import is_visible_colleague_of
from pindesk.models import Booking, User
from pindesk.schemas import format_time_of_day


class BookedPeriod(NamedTuple):
    """The bookings that share a date and hours. The two lists are parallel."""

    booking_date: date
    start: time
    end: time
    is_in_window: bool
    desk_ids: Sequence[UUID]
    colleague_names: Sequence[str | None]


@dataclass(frozen=True)
class FloorUsage:
    """All fields but `ranges_by_desk` cover only the bookings that overlap the time window."""

    ranges_by_desk: defaultdict[UUID, list[TimeRange]]
    colleague_names_by_desk: defaultdict[UUID, set[str]]
    own_booking_ids_by_desk: dict[UUID, UUID]
    desk_ids_by_date: defaultdict[date, set[UUID]]


_is_selected = (
    (Booking.floor_id == bindparam("floor_id"))
    & (Booking.date == any_(bindparam("dates")))
    & IS_ACTIVE
)
_is_in_window = overlaps_window(bindparam("start"), bindparam("end"))

SELECT_BOOKED_PERIODS = (
    select(
        Booking.date,
        Booking.start,
        Booking.end,
        _is_in_window,
        func.array_agg(Booking.desk_id),
        func.array_agg(User.name),
    )
    .outerjoin(User, (User.id == Booking.user_id) & is_visible_colleague_of(bindparam("user_id")))
    .where(_is_selected)
    .group_by(Booking.start, Booking.end, Booking.date)
    .order_by(Booking.start, Booking.end)
)
SELECT_EARLIEST_OWN_BOOKINGS = (
    select(Booking.desk_id, Booking.id)
    .ext(distinct_on(Booking.desk_id))
    .where(_is_selected, _is_in_window, Booking.user_id == bindparam("user_id"))
    .order_by(Booking.desk_id, Booking.date, Booking.start)
)


def group_ranges_by_desk(periods: Iterable[BookedPeriod]) -> defaultdict[UUID, list[TimeRange]]:
    """`periods` must be sorted by their hours."""
    ranges_by_desk = defaultdict(list)
    for (start, end), same_hours in groupby(periods, key=attrgetter("start", "end")):
        time_range = TimeRange(start=format_time_of_day(start), end=format_time_of_day(end))
        for desk_id in {desk_id for period in same_hours for desk_id in period.desk_ids}:
            ranges_by_desk[desk_id].append(time_range)
    return ranges_by_desk


def group_names_by_desk(periods: Iterable[BookedPeriod]) -> defaultdict[UUID, set[str]]:
    names_by_desk = defaultdict(set)
    for period in periods:
        for desk_id, name in zip(period.desk_ids, period.colleague_names, strict=True):
            if name is not None:
                names_by_desk[desk_id].add(name)
    return names_by_desk


def group_desk_ids_by_date(periods: Iterable[BookedPeriod]) -> defaultdict[date, set[UUID]]:
    desk_ids_by_date: defaultdict[date, set[UUID]] = defaultdict(set)
    for period in periods:
        desk_ids_by_date[period.booking_date].update(period.desk_ids)
    return desk_ids_by_date


async def load_floor_usage(
    connection: AsyncConnection,
    *,
    floor_id: UUID,
    user_id: UUID,
    dates: Sequence[date],
    start: time,
    end: time,
) -> FloorUsage:
    values = {"floor_id": floor_id, "user_id": user_id, "dates": dates, "start": start, "end": end}
    period_rows = await connection.execute(SELECT_BOOKED_PERIODS, values)
    own_bookings = await connection.execute(SELECT_EARLIEST_OWN_BOOKINGS, values)
    periods = [BookedPeriod(*row) for row in period_rows]
    periods_in_window = [period for period in periods if period.is_in_window]
    return FloorUsage(
        ranges_by_desk=group_ranges_by_desk(periods),
        colleague_names_by_desk=group_names_by_desk(periods_in_window),
        own_booking_ids_by_desk={booking.desk_id: booking.id for booking in own_bookings},
        desk_ids_by_date=group_desk_ids_by_date(periods_in_window),
    )
