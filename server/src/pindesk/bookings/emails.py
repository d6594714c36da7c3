"""Emails that list bookings. Their templates receive `bookings` and `timezone`."""

import datetime as dt
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from operator import attrgetter
from uuid import UUID

from sqlalchemy import any_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.queries import SELECT_BOOKING_DETAILS
from pindesk.mail.calendar import CalendarData, CalendarEvent, CalendarMethod
from pindesk.mail.outbox import queue_email
from pindesk.models import Booking, EmailLog, EmailType, OrganizationSettings, User
from pindesk.organization.local_time import to_instant
from pindesk.schemas import Schema, TimeOfDay

SELECT_BOOKINGS_WITH_OWNERS = (
    SELECT_BOOKING_DETAILS.add_columns(User)
    .join(User, User.id == Booking.user_id)
    .where(Booking.id == any_(bindparam("booking_ids")))
    .order_by(Booking.date, Booking.start)
)


@dataclass(frozen=True)
class BookingEmail:
    type: EmailType
    template: str
    calendar_method: CalendarMethod | None = None


class BookingSummary(Schema):
    id: UUID
    group_id: UUID
    date: dt.date
    start: TimeOfDay
    end: TimeOfDay
    desk_label: str
    floor_name: str
    location_name: str
    city: str
    calendar_sequence: int


def build_calendar_data(
    bookings: Sequence[BookingSummary], *, method: CalendarMethod | None, timezone: str
) -> CalendarData | None:
    if method is None:
        return None
    events = [
        CalendarEvent(
            uid=str(booking.id),
            sequence=booking.calendar_sequence,
            starts_at=to_instant(booking.date, booking.start, timezone=timezone),
            ends_at=to_instant(booking.date, booking.end, timezone=timezone),
            summary=f"Desk {booking.desk_label}, {booking.floor_name}",
            location=f"{booking.location_name}, {booking.city}",
        )
        for booking in bookings
    ]
    return CalendarData(method=method, events=events)


def queue_booking_email(
    session: AsyncSession,
    *,
    email: BookingEmail,
    user: User,
    bookings: Sequence[BookingSummary],
    context: Mapping[str, object],
    timezone: str,
    now: dt.datetime,
) -> EmailLog:
    bookings = sorted(bookings, key=attrgetter("date", "start", "desk_label"))
    group_ids = {booking.group_id for booking in bookings}
    return queue_email(
        session,
        user=user,
        email_type=email.type,
        template=email.template,
        context={"bookings": bookings, "timezone": timezone, **context},
        calendar=build_calendar_data(bookings, method=email.calendar_method, timezone=timezone),
        booking_group_id=group_ids.pop() if len(group_ids) == 1 else None,
        now=now,
    )


async def queue_booking_emails(
    session: AsyncSession,
    *,
    email: BookingEmail,
    booking_ids: Sequence[UUID],
    context: Mapping[str, object] | None = None,
    settings: OrganizationSettings,
    now: dt.datetime,
) -> list[EmailLog]:
    """Queue one `email` to each owner of `booking_ids`, listing that owner's bookings."""
    bookings_by_user: defaultdict[User, list[BookingSummary]] = defaultdict(list)
    for row in await session.execute(SELECT_BOOKINGS_WITH_OWNERS, {"booking_ids": booking_ids}):
        bookings_by_user[row.User].append(BookingSummary.model_validate(row))

    return [
        queue_booking_email(
            session,
            email=email,
            user=user,
            bookings=bookings,
            context=context or {},
            timezone=settings.timezone,
            now=now,
        )
        for user, bookings in bookings_by_user.items()
    ]
