"""The numerators of the rates, aggregated in one pass over the bookings."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import Subquery, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import has_status
from pindesk.models import Booking, BookingStatus, LocationClosure
from pindesk.reports.filters import build_scope_conditions
from pindesk.reports.schemas import ReportQuery

HAS_CHECKED_IN = has_status(BookingStatus.CHECKED_IN, BookingStatus.COMPLETED)
IS_ON_CLOSED_DAY = exists().where(
    LocationClosure.location_id == Booking.location_id, LocationClosure.date == Booking.date
)


@dataclass
class Usage:
    booked_desk_days: int = 0
    check_in_count: int = 0
    no_show_count: int = 0
    occupied_days_by_desk: Counter[UUID] = field(default_factory=Counter)
    occupied_desk_days_by_weekday: Counter[int] = field(default_factory=Counter)


def select_booked_desk_days(query: ReportQuery, *, bookable_dates: Sequence[date]) -> Subquery:
    """One row per desk and date, however many bookings share it."""
    return (
        select(
            Booking.desk_id,
            Booking.date,
            func.count().filter(HAS_CHECKED_IN).label("check_in_count"),
            func.count().filter(has_status(BookingStatus.NO_SHOW)).label("no_show_count"),
        )
        .where(
            *build_scope_conditions(
                query, location_id=Booking.location_id, floor_id=Booking.floor_id
            ),
            Booking.date.in_(bookable_dates),
            ~has_status(BookingStatus.CANCELLED),
            ~IS_ON_CLOSED_DAY,
        )
        .group_by(Booking.date, Booking.desk_id)
        .subquery()
    )


async def aggregate_usage(
    session: AsyncSession, *, query: ReportQuery, bookable_dates: Sequence[date]
) -> Usage:
    desk_day = select_booked_desk_days(query, bookable_dates=bookable_dates).c
    rows = await session.execute(
        select(
            desk_day.desk_id,
            desk_day.date,
            func.count().label("booked_desk_days"),
            func.count().filter(desk_day.check_in_count > 0).label("occupied_desk_days"),
            func.sum(desk_day.check_in_count).label("check_in_count"),
            func.sum(desk_day.no_show_count).label("no_show_count"),
        ).group_by(func.grouping_sets(desk_day.desk_id, desk_day.date))
    )
    usage = Usage()
    for row in rows:
        # GROUPING SETS yields a row per desk, with a NULL date, and a row per date.
        if row.date is None:
            usage.occupied_days_by_desk[row.desk_id] = row.occupied_desk_days
        else:
            usage.occupied_desk_days_by_weekday[row.date.isoweekday()] += row.occupied_desk_days
            usage.booked_desk_days += row.booked_desk_days
            usage.check_in_count += int(row.check_in_count)
            usage.no_show_count += int(row.no_show_count)
    return usage
