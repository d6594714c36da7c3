from dataclasses import replace
from datetime import datetime, time
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import errors, rules, slots
from pindesk.bookings.emails import BookingEmail, queue_booking_emails
from pindesk.bookings.locks import lock_own_booking
from pindesk.models import Booking, BookingStatus, EmailType, OrganizationSettings
from pindesk.organization.local_time import to_instant
from pindesk.schemas import format_time_of_day

RESCHEDULE_EMAIL = BookingEmail(
    EmailType.RESCHEDULED, "booking_rescheduled", calendar_method="PUBLISH"
)


def validate_new_hours(
    *, booking: Booking, start: time, end: time, settings: OrganizationSettings, now: datetime
) -> None:
    """An unchanged start may lie in the past, so that a running booking can be extended."""
    rules.validate_time_window(start=start, end=end, settings=settings)
    if to_instant(booking.date, end, timezone=settings.timezone) <= now:
        raise errors.EndInPastError(f"end={end:%H:%M} on {booking.date} is not after now={now}")
    if start == booking.start:
        return
    if booking.status == BookingStatus.CHECKED_IN:
        raise errors.AlreadyCheckedInError(f"booking_id={booking.id} can change only its end")
    rules.validate_future_start(
        booking_date=booking.date, start=start, timezone=settings.timezone, now=now
    )


async def reschedule_booking(
    session: AsyncSession,
    *,
    booking_id: UUID,
    user_id: UUID,
    start: time,
    end: time,
    settings: OrganizationSettings,
    now: datetime,
) -> None:
    """Change a booking's hours on the same desk and date. A repeat succeeds."""
    current_slot = await slots.load_own_slot(session, booking_id=booking_id, user_id=user_id)
    slot = replace(current_slot, start=start, end=end)
    state = await slots.lock_slot(session, slot=slot)
    booking = await lock_own_booking(session, booking_id=booking_id, user_id=user_id)
    rules.validate_changeable(booking=booking, settings=settings, now=now)
    if (booking.start, booking.end) == (start, end):
        return
    validate_new_hours(booking=booking, start=start, end=end, settings=settings, now=now)
    slots.validate_slot_state(slot=slot, state=state)

    previous_hours = {
        "previous_start": format_time_of_day(booking.start),
        "previous_end": format_time_of_day(booking.end),
    }
    booking.start = start
    booking.end = end
    booking.calendar_sequence += 1
    with slots.translate_exclusion_violation(slot):
        await session.flush()
    await queue_booking_emails(
        session,
        email=RESCHEDULE_EMAIL,
        booking_ids=[booking_id],
        context=previous_hours,
        settings=settings,
        now=now,
    )
