"""Handles a booking request from its pairs to its email and response."""

from datetime import datetime
from http import HTTPStatus

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import schemas
from pindesk.bookings.confirmation import confirm_group
from pindesk.bookings.creation import book_pairs
from pindesk.error_responses import ErrorResponse
from pindesk.errors import ApiError
from pindesk.models import OrganizationSettings, User


async def create_booking_group(
    session: AsyncSession,
    *,
    user: User,
    request: schemas.BookingRequest,
    settings: OrganizationSettings,
    now: datetime,
) -> schemas.BookingGroup:
    # The rollback of a refused pair would expire `user` and `settings` if they were attached.
    session.expunge_all()
    outcomes = await book_pairs(
        session, user_id=user.id, request=request, settings=settings, now=now
    )
    bookings = await confirm_group(
        session, user=user, group_id=request.group_id, settings=settings, now=now
    )
    bookings_by_id = {booking.id: booking for booking in bookings}
    results = []
    for (booking_date, desk_id), outcome in outcomes.items():
        result = schemas.BookingResult(
            desk_id=desk_id, date=booking_date, status=HTTPStatus.CREATED
        )
        if isinstance(outcome, ApiError):
            result.status = outcome.status_code
            result.error = ErrorResponse.model_validate(outcome)
        else:
            result.booking = bookings_by_id.get(outcome)
        results.append(result)
    return schemas.BookingGroup(group_id=request.group_id, results=results)
