"""A user's own bookings, by segment."""

import datetime as dt
from uuid import UUID

from sqlalchemy import bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import IS_ACTIVE, has_status
from pindesk.bookings.queries import SELECT_BOOKING_DETAILS, build_booking_response
from pindesk.bookings.schemas import BookingPage, BookingSegment
from pindesk.models import Booking, BookingStatus, Desk, OrganizationSettings
from pindesk.pagination import PAGE_SIZE, decode_cursor, split_page
from pindesk.schemas import Name, Schema, TimeOfDay

SORT_COLUMNS = (Booking.date, Booking.start, Desk.label, Booking.id)

_own_bookings = SELECT_BOOKING_DETAILS.where(Booking.user_id == bindparam("user_id"))
_own_page = _own_bookings.limit(PAGE_SIZE + 1)
_earliest_first = _own_page.order_by(*SORT_COLUMNS)
_latest_first = _own_page.order_by(*(column.desc() for column in SORT_COLUMNS))

STATEMENTS_BY_SEGMENT = {
    BookingSegment.UPCOMING: _earliest_first.where(IS_ACTIVE),
    BookingSegment.PAST: _latest_first.where(
        has_status(BookingStatus.COMPLETED, BookingStatus.NO_SHOW)
    ),
    BookingSegment.CANCELLED: _latest_first.where(has_status(BookingStatus.CANCELLED)),
}


class BookingSortKey(Schema):
    date: dt.date
    start: TimeOfDay
    desk_label: Name
    id: UUID


async def get_booking_page(
    session: AsyncSession,
    *,
    user_id: UUID,
    segment: BookingSegment,
    cursor: str | None,
    settings: OrganizationSettings,
) -> BookingPage:
    statement = STATEMENTS_BY_SEGMENT[segment]
    if cursor:
        key = decode_cursor(cursor, key_class=BookingSortKey)
        row_key, last_key = tuple_(*SORT_COLUMNS), (key.date, key.start, key.desk_label, key.id)
        is_ascending = segment == BookingSegment.UPCOMING
        statement = statement.where(row_key > last_key if is_ascending else row_key < last_key)
    connection = await session.connection()
    result = await connection.execute(statement, {"user_id": user_id})
    bookings = [build_booking_response(row, settings=settings) for row in result.mappings()]
    items, next_cursor = split_page(bookings, key_class=BookingSortKey)
    return BookingPage(items=items, next_cursor=next_cursor)
