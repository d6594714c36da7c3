"""The one way to free a slot: cancellation, no-show, completion and release all end here."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import IS_ACTIVE, has_status, is_cancellable
from pindesk.bookings.emails import BookingEmail, queue_booking_emails
from pindesk.bookings.locks import is_desk_day_of, lock_bookings
from pindesk.models import (
    Booking,
    BookingStatus,
    CancellationReason,
    DeskDayLock,
    EmailType,
    OrganizationSettings,
)

CANCELLATION_EMAIL = BookingEmail(
    EmailType.CANCELLED, "booking_cancelled", calendar_method="CANCEL"
)


async def deactivate_bookings(
    session: AsyncSession, *, condition: ColumnElement[bool], status: BookingStatus
) -> Sequence[Booking]:
    """Lock the active bookings that match `condition`, set their `status` and free their slots.

    Returns only the bookings that this call changed, so a repeat or a concurrent call gets none.
    """
    bookings = await lock_bookings(session, condition=condition & IS_ACTIVE)
    if not bookings:
        return []
    for booking in bookings:
        booking.status = status
    active_ids = select(Booking.id).where(
        Booking.desk_id == DeskDayLock.desk_id, Booking.date == DeskDayLock.date, IS_ACTIVE
    )
    await session.execute(
        update(DeskDayLock)
        .where(is_desk_day_of([booking.id for booking in bookings]))
        .values(booking_ids=func.array(active_ids.scalar_subquery()))
    )
    return bookings


async def cancel_bookings(
    session: AsyncSession,
    *,
    condition: ColumnElement[bool],
    reason: CancellationReason,
    note: str | None = None,
    settings: OrganizationSettings,
    now: datetime,
) -> Sequence[Booking]:
    """Cancel the matching `booked` rows that have not ended, and queue one email per user.

    To keep new bookings out as well, first lock the users or desks concerned.
    """
    bookings = await deactivate_bookings(
        session,
        condition=condition & is_cancellable(timezone=settings.timezone, now=now),
        status=BookingStatus.CANCELLED,
    )
    for booking in bookings:
        booking.cancelled_at = now
        booking.cancellation_reason = reason
        booking.cancellation_note = note
        booking.calendar_sequence += 1
    await queue_booking_emails(
        session,
        email=CANCELLATION_EMAIL,
        booking_ids=[booking.id for booking in bookings],
        context={"reason": reason, "note": note},
        settings=settings,
        now=now,
    )
    return bookings


async def release_bookings(
    session: AsyncSession, *, condition: ColumnElement[bool], now: datetime
) -> None:
    """Complete the matching `checkedIn` rows now, keeping their times."""
    bookings = await deactivate_bookings(
        session,
        condition=condition & has_status(BookingStatus.CHECKED_IN),
        status=BookingStatus.COMPLETED,
    )
    for booking in bookings:
        booking.released_at = now


async def count_cancellable_bookings(
    session: AsyncSession,
    *,
    condition: ColumnElement[bool],
    settings: OrganizationSettings,
    now: datetime,
) -> int:
    """Return how many bookings `cancel_bookings` would cancel."""
    statement = select(func.count(Booking.id)).where(
        condition, is_cancellable(timezone=settings.timezone, now=now)
    )
    return (await session.scalars(statement)).one()
