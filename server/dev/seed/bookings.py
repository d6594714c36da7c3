from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from random import Random
from typing import TypeVar
from uuid import uuid4

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.attendance import DeskAssignment
from pindesk.bookings.conditions import IS_ACTIVE
from pindesk.models import Booking, BookingStatus, CancellationReason, DeskDayLock
from pindesk.organization.local_time import to_instant

TIMEZONE = "Europe/London"
BOOKING_LEAD_TIME = timedelta(days=3)
WEIGHTS_BY_HOURS = {
    (time(9), time(17)): 50,
    (time(8), time(18)): 15,
    (time(9, 30), time(17, 30)): 15,
    (time(8), time(13)): 10,
    (time(13), time(18)): 10,
}
WEIGHTS_BY_FINAL_STATUS = {
    BookingStatus.COMPLETED: 85,
    BookingStatus.NO_SHOW: 9,
    BookingStatus.CANCELLED: 6,
}

ValueT = TypeVar("ValueT")


def choose_weighted(weights: dict[ValueT, int], *, random: Random) -> ValueT:
    return random.choices(list(weights), list(weights.values()))[0]


def choose_status(
    *, starts_at: datetime, ends_at: datetime, now: datetime, random: Random
) -> BookingStatus:
    if now < starts_at:
        return BookingStatus.BOOKED
    if now < ends_at:
        return BookingStatus.CHECKED_IN
    return choose_weighted(WEIGHTS_BY_FINAL_STATUS, random=random)


def build_booking_values(
    booking_date: date, assignment: DeskAssignment, *, now: datetime, random: Random
) -> dict[str, object]:
    start, end = choose_weighted(WEIGHTS_BY_HOURS, random=random)
    starts_at = to_instant(booking_date, start, timezone=TIMEZONE)
    ends_at = to_instant(booking_date, end, timezone=TIMEZONE)
    status = choose_status(starts_at=starts_at, ends_at=ends_at, now=now, random=random)
    is_cancelled = status == BookingStatus.CANCELLED
    has_checked_in = status in (BookingStatus.CHECKED_IN, BookingStatus.COMPLETED)
    return {
        "user_id": assignment.user.id,
        "desk_id": assignment.desk.id,
        "floor_id": assignment.floor.id,
        "location_id": assignment.floor.location_id,
        "group_id": uuid4(),
        "date": booking_date,
        "start": start,
        "end": end,
        "status": status,
        "created_at": min(now, starts_at - BOOKING_LEAD_TIME),
        "checked_in_at": starts_at if has_checked_in else None,
        "cancelled_at": starts_at - timedelta(days=1) if is_cancelled else None,
        "cancellation_reason": CancellationReason.USER_REQUEST if is_cancelled else None,
        # Without an id here, a job would email a confirmation for every sample booking.
        "confirmation_email_id": uuid4(),
    }


async def seed_bookings(
    session: AsyncSession,
    *,
    attendance: Iterable[tuple[date, DeskAssignment]],
    now: datetime,
    random: Random,
) -> None:
    rows = [
        build_booking_values(booking_date, assignment, now=now, random=random)
        for booking_date, assignment in attendance
    ]
    connection = await session.connection()
    await connection.execute(insert(Booking), rows)
    desk_days = (
        select(Booking.desk_id, Booking.date, func.array_agg(Booking.id))
        .where(IS_ACTIVE)
        .group_by(Booking.desk_id, Booking.date)
    )
    await connection.execute(
        insert(DeskDayLock).from_select(["desk_id", "date", "booking_ids"], desk_days)
    )
