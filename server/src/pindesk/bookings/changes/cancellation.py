from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.deactivation import cancel_bookings
from pindesk.bookings.errors import BookingNotCancellableError
from pindesk.bookings.locks import lock_own_booking
from pindesk.models import Booking, BookingStatus, CancellationReason, OrganizationSettings


async def cancel_booking(
    session: AsyncSession,
    *,
    booking: Booking,
    reason: CancellationReason,
    note: str | None = None,
    settings: OrganizationSettings,
    now: datetime,
) -> None:
    """Cancel the locked `booking`. A repeat succeeds and sends no second email."""
    await cancel_bookings(
        session,
        condition=Booking.id == booking.id,
        reason=reason,
        note=note,
        settings=settings,
        now=now,
    )
    if booking.status != BookingStatus.CANCELLED:
        raise BookingNotCancellableError(
            f"booking_id={booking.id} with status={booking.status} is not cancellable at now={now}"
        )


async def cancel_own_booking(
    session: AsyncSession,
    *,
    booking_id: UUID,
    user_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> None:
    booking = await lock_own_booking(session, booking_id=booking_id, user_id=user_id)
    await cancel_booking(
        session, booking=booking, reason=CancellationReason.USER_REQUEST, settings=settings, now=now
    )
