"""Who is at a location on a date."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import IS_ACTIVE
from pindesk.bookings.queries import SELECT_BOOKING_DETAILS
from pindesk.colleagues import directory, schemas
from pindesk.models import Booking, Desk, User


async def list_colleague_bookings(
    session: AsyncSession, *, user_id: UUID, query: schemas.ColleagueBookingQuery
) -> schemas.ColleagueBookingPage:
    # Only active bookings, so that past dates reveal nobody's attendance.
    is_requested = (
        IS_ACTIVE & (Booking.date == query.date) & (Booking.location_id == query.location_id)
    )
    condition = User.id.in_(select(Booking.user_id).where(is_requested)) & directory.matches_search(
        query.search
    )
    page = await directory.get_colleague_page(
        session, user_id=user_id, condition=condition, cursor=query.cursor
    )

    colleague_ids = [colleague.id for colleague in page.items]
    statement = SELECT_BOOKING_DETAILS.where(is_requested, Booking.user_id.in_(colleague_ids))
    bookings_by_user = defaultdict(list)
    for row in await session.execute(statement.order_by(Booking.start, Desk.label)):
        bookings_by_user[row.user_id].append(schemas.ColleagueBooking.model_validate(row))
    return schemas.ColleagueBookingPage(
        items=[
            schemas.ColleagueWithBookings(
                **colleague.model_dump(), bookings=bookings_by_user[colleague.id]
            )
            for colleague in page.items
            # A booking can be cancelled between the two queries.
            if colleague.id in bookings_by_user
        ],
        next_cursor=page.next_cursor,
        total_count=await directory.count_colleagues(session, user_id=user_id, condition=condition),
    )
