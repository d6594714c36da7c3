"""Dates on which a location is shut. A period is stored as one row per date."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.deactivation import cancel_bookings, count_cancellable_bookings
from pindesk.date_ranges import list_dates
from pindesk.locations.closure_schemas import ClosurePeriod, ClosureRequest
from pindesk.locations.errors import ClosureEndsBeforeStartError, ClosureOutOfRangeError
from pindesk.locations.locks import lock_location, lock_location_desks
from pindesk.locations.queries import get_location
from pindesk.models import Booking, CancellationReason, LocationClosure, OrganizationSettings
from pindesk.organization.local_time import to_local_date

CLOSURE_HORIZON = timedelta(days=730)


def validate_closure_period(period: ClosurePeriod, *, today: date) -> None:
    dates = f"start_date={period.start_date}, end_date={period.end_date}"
    if period.end_date < period.start_date:
        raise ClosureEndsBeforeStartError(f"{dates}: end_date is before start_date")
    if period.start_date < today or period.end_date > today + CLOSURE_HORIZON:
        raise ClosureOutOfRangeError(f"{dates}: outside [{today}, {today + CLOSURE_HORIZON}]")


def is_booking_within(period: ClosurePeriod, *, location_id: UUID) -> ColumnElement[bool]:
    is_in_period = Booking.date.between(period.start_date, period.end_date)
    return (Booking.location_id == location_id) & is_in_period


async def count_closure_bookings(
    session: AsyncSession,
    *,
    location_id: UUID,
    period: ClosurePeriod,
    settings: OrganizationSettings,
    now: datetime,
) -> int:
    validate_closure_period(period, today=to_local_date(now, timezone=settings.timezone))
    await get_location(session, location_id=location_id)
    condition = is_booking_within(period, location_id=location_id)
    return await count_cancellable_bookings(
        session, condition=condition, settings=settings, now=now
    )


async def close_location(
    session: AsyncSession,
    *,
    location_id: UUID,
    closure: ClosureRequest,
    settings: OrganizationSettings,
    now: datetime,
) -> int:
    """Return how many bookings were cancelled. An already closed date takes the new reason."""
    validate_closure_period(closure, today=to_local_date(now, timezone=settings.timezone))
    await lock_location(session, location_id=location_id)
    await lock_location_desks(session, location_id=location_id)
    await session.execute(
        insert(LocationClosure).on_conflict_do_update(
            index_elements=["location_id", "date"], set_={"reason": closure.reason}
        ),
        [
            {"location_id": location_id, "date": closed_date, "reason": closure.reason}
            for closed_date in list_dates(closure.start_date, closure.end_date)
        ],
    )
    cancelled_bookings = await cancel_bookings(
        session,
        condition=is_booking_within(closure, location_id=location_id),
        reason=CancellationReason.LOCATION_CLOSED,
        note=closure.reason,
        settings=settings,
        now=now,
    )
    return len(cancelled_bookings)


async def reopen_location(
    session: AsyncSession, *, location_id: UUID, period: ClosurePeriod, today: date
) -> None:
    """Past dates stay closed, so that occupancy reports keep leaving them out."""
    await lock_location(session, location_id=location_id)
    await session.execute(
        delete(LocationClosure).where(
            LocationClosure.location_id == location_id,
            LocationClosure.date.between(max(period.start_date, today), period.end_date),
        )
    )
