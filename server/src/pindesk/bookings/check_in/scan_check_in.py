"""Check-in by desk code alone: finds the booking that a scan refers to."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.check_in.schemas import CheckInResult
from pindesk.bookings.check_in.service import CheckInPhase, check_in_own_booking, get_check_in_phase
from pindesk.bookings.conditions import build_end_instant
from pindesk.bookings.errors import NoBookingError
from pindesk.bookings.queries import get_booking_response
from pindesk.errors import ConflictError
from pindesk.models import Booking, OrganizationSettings
from pindesk.organization.local_time import to_local_date

# Pairs of (is at the scanned desk, phase), most relevant first. Other bookings are ignored.
MATCH_PRIORITY = (
    (True, CheckInPhase.OPEN),
    (True, CheckInPhase.CHECKED_IN),
    (False, CheckInPhase.OPEN),
    (True, CheckInPhase.NOT_YET_OPEN),
    (False, CheckInPhase.CHECKED_IN),
    (True, CheckInPhase.MISSED),
)


async def list_candidate_bookings(
    session: AsyncSession, *, user_id: UUID, settings: OrganizationSettings, now: datetime
) -> Sequence[Booking]:
    """Return the user's bookings of the current day that have not ended, earliest first."""
    # The window of a booking that starts just after midnight opens on the day before.
    latest_open_start = now + timedelta(minutes=settings.check_in_before_min)
    first_date = to_local_date(now, timezone=settings.timezone)
    last_date = to_local_date(latest_open_start, timezone=settings.timezone)
    statement = select(Booking).where(
        Booking.user_id == user_id,
        Booking.date.between(first_date, last_date),
        build_end_instant(settings.timezone) >= now,
    )
    return (
        await session.scalars(statement.order_by(Booking.date, Booking.start, Booking.id))
    ).all()


def find_matching_booking(
    bookings: Sequence[Booking], *, desk_id: UUID, settings: OrganizationSettings, now: datetime
) -> Booking | None:
    for expected_match in MATCH_PRIORITY:
        for booking in bookings:
            phase = get_check_in_phase(booking, settings=settings, now=now)
            if (booking.desk_id == desk_id, phase) == expected_match:
                return booking
    return None


async def check_in_at_desk(
    session: AsyncSession,
    *,
    desk_id: UUID,
    user_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> CheckInResult:
    candidates = await list_candidate_bookings(session, user_id=user_id, settings=settings, now=now)
    booking = find_matching_booking(candidates, desk_id=desk_id, settings=settings, now=now)
    if booking is None:
        return CheckInResult(booking=None, refusal=NoBookingError.code)
    refusal = None
    try:
        await check_in_own_booking(
            session,
            booking_id=booking.id,
            user_id=user_id,
            scanned_desk_id=desk_id,
            settings=settings,
            now=now,
        )
    except ConflictError as error:
        refusal = error.code
    response = await get_booking_response(
        session, booking_id=booking.id, user_id=user_id, settings=settings
    )
    return CheckInResult(booking=response, refusal=refusal)
