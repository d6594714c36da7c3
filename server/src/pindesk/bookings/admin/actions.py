"""What an administrator may do with anyone's booking. A repeat succeeds and sends no email."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.changes.cancellation import cancel_booking
from pindesk.bookings.check_in.service import check_in_booking
from pindesk.bookings.locks import lock_bookings
from pindesk.errors import NotFoundError
from pindesk.models import Booking, CancellationReason, OrganizationSettings


async def lock_any_booking(session: AsyncSession, *, booking_id: UUID) -> Booking:
    bookings = await lock_bookings(session, condition=Booking.id == booking_id)
    if not bookings:
        raise NotFoundError(f"booking_id={booking_id} does not exist")
    return bookings[0]


async def cancel_as_admin(
    session: AsyncSession,
    *,
    booking_id: UUID,
    note: str,
    settings: OrganizationSettings,
    now: datetime,
) -> Booking:
    booking = await lock_any_booking(session, booking_id=booking_id)
    await cancel_booking(
        session,
        booking=booking,
        reason=CancellationReason.ADMIN_REQUEST,
        note=note,
        settings=settings,
        now=now,
    )
    return booking


async def check_in_as_admin(
    session: AsyncSession, *, booking_id: UUID, settings: OrganizationSettings, now: datetime
) -> Booking:
    """The administrator replaces the scan. The check-in window still applies."""
    booking = await lock_any_booking(session, booking_id=booking_id)
    await check_in_booking(session, booking=booking, settings=settings, now=now)
    return booking
