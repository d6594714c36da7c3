"""SQL expressions on bookings and their owners."""

from collections.abc import Iterable
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Uuid, any_, func, literal, literal_column
from sqlalchemy.dialects.postgresql import ARRAY

from pindesk.models import ACTIVE_STATUSES, Booking, BookingStatus


def has_status(*statuses: BookingStatus) -> ColumnElement[bool]:
    # A prepared statement can use the partial indexes only if the statuses are not parameters.
    return Booking.status.in_([literal_column(f"'{status}'") for status in statuses])


IS_ACTIVE = has_status(*ACTIVE_STATUSES)


def has_id_in(booking_ids: Iterable[UUID]) -> ColumnElement[bool]:
    # IN takes one parameter per id, and a statement is limited to 32,767 parameters.
    return Booking.id == any_(literal(list(booking_ids), ARRAY(Uuid)))


def build_start_instant(timezone: str) -> ColumnElement[datetime]:
    return func.timezone(timezone, Booking.date + Booking.start, type_=DateTime(timezone=True))


def build_end_instant(timezone: str) -> ColumnElement[datetime]:
    return func.timezone(timezone, Booking.date + Booking.end, type_=DateTime(timezone=True))


def is_cancellable(*, timezone: str, now: datetime) -> ColumnElement[bool]:
    return has_status(BookingStatus.BOOKED) & (build_end_instant(timezone) > now)


def overlaps_window(
    start: time | ColumnElement[time], end: time | ColumnElement[time]
) -> ColumnElement[bool]:
    """Ranges are half-open, so adjacent ones do not overlap."""
    return (Booking.start < end) & (Booking.end > start)
