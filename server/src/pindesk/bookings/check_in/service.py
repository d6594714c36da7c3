from datetime import datetime
from enum import Enum, auto
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import errors
from pindesk.bookings.check_in_window import get_check_in_window
from pindesk.bookings.emails import BookingEmail, queue_booking_emails
from pindesk.bookings.locks import lock_own_booking
from pindesk.models import Booking, BookingStatus, EmailType, OrganizationSettings
from pindesk.organization.local_time import to_local_datetime
from pindesk.schemas import format_time_of_day

CHECK_IN_EMAIL = BookingEmail(EmailType.CHECKED_IN, "booking_checked_in")


class CheckInPhase(Enum):
    NOT_YET_OPEN = auto()
    OPEN = auto()
    MISSED = auto()
    CHECKED_IN = auto()
    INACTIVE = auto()


ERROR_CLASSES_BY_PHASE = {
    CheckInPhase.NOT_YET_OPEN: errors.CheckInTooEarlyError,
    CheckInPhase.MISSED: errors.CheckInTooLateError,
    CheckInPhase.INACTIVE: errors.BookingNotActiveError,
}


def get_check_in_phase(
    booking: Booking, *, settings: OrganizationSettings, now: datetime
) -> CheckInPhase:
    """Judge by the clock, whether or not the no-show job has run."""
    if booking.status == BookingStatus.CHECKED_IN:
        return CheckInPhase.CHECKED_IN
    if booking.status in (BookingStatus.CANCELLED, BookingStatus.COMPLETED):
        return CheckInPhase.INACTIVE
    window = get_check_in_window(
        booking_date=booking.date, start=booking.start, end=booking.end, settings=settings
    )
    if booking.status == BookingStatus.NO_SHOW or now > window.closes_at:
        return CheckInPhase.MISSED
    return CheckInPhase.NOT_YET_OPEN if now < window.opens_at else CheckInPhase.OPEN


async def check_in_booking(
    session: AsyncSession, *, booking: Booking, settings: OrganizationSettings, now: datetime
) -> None:
    """Check the locked `booking` in. A repeat succeeds and sends no second email."""
    phase = get_check_in_phase(booking, settings=settings, now=now)
    if phase == CheckInPhase.CHECKED_IN:
        return
    if phase != CheckInPhase.OPEN:
        raise ERROR_CLASSES_BY_PHASE[phase](
            f"booking_id={booking.id} has phase={phase.name} at now={now}"
        )

    booking.status = BookingStatus.CHECKED_IN
    booking.checked_in_at = now
    local_time = to_local_datetime(now, timezone=settings.timezone).time()
    await queue_booking_emails(
        session,
        email=CHECK_IN_EMAIL,
        booking_ids=[booking.id],
        context={"check_in_time": format_time_of_day(local_time)},
        settings=settings,
        now=now,
    )


async def check_in_own_booking(
    session: AsyncSession,
    *,
    booking_id: UUID,
    user_id: UUID,
    scanned_desk_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> None:
    booking = await lock_own_booking(session, booking_id=booking_id, user_id=user_id)
    if booking.desk_id != scanned_desk_id:
        raise errors.WrongDeskError(
            f"desk_id={scanned_desk_id} is not the desk of booking_id={booking_id}"
        )
    await check_in_booking(session, booking=booking, settings=settings, now=now)
