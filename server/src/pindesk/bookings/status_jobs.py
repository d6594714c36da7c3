"""Status changes that the clock causes.

`deactivate_bookings` returns each booking to one caller only, so any number of processes can run
these jobs at once.
"""

from datetime import timedelta

from pindesk.bookings.conditions import build_end_instant, build_start_instant, has_status
from pindesk.bookings.deactivation import deactivate_bookings
from pindesk.bookings.emails import BookingEmail, queue_booking_emails
from pindesk.context import AppContext
from pindesk.models import BookingStatus, EmailType
from pindesk.organization.settings import load_settings

NO_SHOW_EMAIL = BookingEmail(EmailType.NO_SHOW, "booking_no_show")


async def mark_no_shows(context: AppContext) -> None:
    """Free the `booked` rows whose check-in window has closed, and email their owners."""
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        settings = await load_settings(session)
        earliest_open_start = now - timedelta(minutes=settings.check_in_after_min)
        is_past_deadline = build_start_instant(settings.timezone) < earliest_open_start
        is_past_end = build_end_instant(settings.timezone) < now
        bookings = await deactivate_bookings(
            session,
            condition=has_status(BookingStatus.BOOKED) & (is_past_deadline | is_past_end),
            status=BookingStatus.NO_SHOW,
        )
        await queue_booking_emails(
            session,
            email=NO_SHOW_EMAIL,
            booking_ids=[booking.id for booking in bookings],
            settings=settings,
            now=now,
        )


async def complete_ended_bookings(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        settings = await load_settings(session)
        has_ended = build_end_instant(settings.timezone) <= context.clock.now()
        await deactivate_bookings(
            session,
            condition=has_status(BookingStatus.CHECKED_IN) & has_ended,
            status=BookingStatus.COMPLETED,
        )
