"""The hours that scan to book offers: from the next time step until closing or the next booking."""

from collections.abc import Iterable
from datetime import datetime, time

from pindesk.bookings.errors import OutsideBookingHoursError
from pindesk.models import Booking, OrganizationSettings
from pindesk.organization.local_time import to_local_datetime
from pindesk.organization.time_steps import MINUTES_PER_HOUR, TIME_STEP_MINUTES, to_minute_of_day


def get_offer_start(*, settings: OrganizationSettings, now: datetime) -> time:
    current_minute = to_minute_of_day(to_local_datetime(now, timezone=settings.timezone).time())
    next_step_minute = (current_minute // TIME_STEP_MINUTES + 1) * TIME_STEP_MINUTES
    start_minute = max(next_step_minute, to_minute_of_day(settings.open_time))
    if start_minute + settings.min_booking_minutes > to_minute_of_day(settings.close_time):
        raise OutsideBookingHoursError(
            f"no booking fits between now={now} and close_time={settings.close_time:%H:%M}"
        )
    hour, minute = divmod(start_minute, MINUTES_PER_HOUR)
    return time(hour, minute)


def find_offer_end(
    *, start: time, bookings: Iterable[Booking], settings: OrganizationSettings
) -> time | None:
    """Return the latest end that overlaps none of `bookings`, or None if that is too soon."""
    end = min(
        [settings.close_time, *(booking.start for booking in bookings if booking.end > start)]
    )
    is_long_enough = to_minute_of_day(end) - to_minute_of_day(start) >= settings.min_booking_minutes
    return end if is_long_enough else None
