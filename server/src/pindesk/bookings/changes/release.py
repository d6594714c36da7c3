from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.deactivation import release_bookings
from pindesk.bookings.errors import NotCheckedInError
from pindesk.bookings.locks import lock_own_booking
from pindesk.bookings.rules import validate_changeable
from pindesk.models import Booking, BookingStatus, OrganizationSettings


async def release_booking(
    session: AsyncSession,
    *,
    booking_id: UUID,
    user_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> None:
    """Complete a checked-in booking now, keeping its times. A repeat succeeds."""
    booking = await lock_own_booking(session, booking_id=booking_id, user_id=user_id)
    if booking.released_at is not None:
        return
    validate_changeable(booking=booking, settings=settings, now=now)
    if booking.status != BookingStatus.CHECKED_IN:
        raise NotCheckedInError(f"booking_id={booking_id} has status={booking.status}")
    await release_bookings(session, condition=Booking.id == booking_id, now=now)
