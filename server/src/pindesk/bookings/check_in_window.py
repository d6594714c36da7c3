from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from pindesk.models import OrganizationSettings
from pindesk.organization.local_time import to_instant


@dataclass(frozen=True)
class CheckInWindow:
    """Includes both ends."""

    opens_at: datetime
    closes_at: datetime


def get_check_in_window(
    *, booking_date: date, start: time, end: time, settings: OrganizationSettings
) -> CheckInWindow:
    starts_at = to_instant(booking_date, start, timezone=settings.timezone)
    ends_at = to_instant(booking_date, end, timezone=settings.timezone)
    return CheckInWindow(
        opens_at=starts_at - timedelta(minutes=settings.check_in_before_min),
        closes_at=min(starts_at + timedelta(minutes=settings.check_in_after_min), ends_at),
    )
