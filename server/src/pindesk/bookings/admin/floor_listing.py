"""One floor's bookings on one date, with their owners, for administrators."""

from uuid import UUID

from sqlalchemy import RowMapping, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.admin.schemas import (
    FloorAttendance,
    FloorBooking,
    FloorBookingPage,
    FloorBookingQuery,
)
from pindesk.bookings.conditions import has_status
from pindesk.bookings.listing import BookingSortKey
from pindesk.bookings.queries import SELECT_BOOKING_DETAILS, build_booking_response
from pindesk.errors import NotFoundError
from pindesk.models import Booking, BookingStatus, Desk, Floor, OrganizationSettings, User
from pindesk.pagination import PAGE_SIZE, decode_cursor, split_page
from pindesk.text_search import contains_words

SORT_COLUMNS = (Desk.label, Booking.start, Booking.id)
SEARCHED_TEXT = func.concat_ws(" ", User.name, Desk.label)

SELECT_FLOOR_BOOKINGS = (
    SELECT_BOOKING_DETAILS.add_columns(User.name.label("user_name"), User.email.label("user_email"))
    .outerjoin(User, User.id == Booking.user_id)
    .where(~has_status(BookingStatus.CANCELLED))
    .order_by(*SORT_COLUMNS)
    .limit(PAGE_SIZE + 1)
)
_has_checked_in = has_status(BookingStatus.CHECKED_IN, BookingStatus.COMPLETED)
SELECT_ATTENDANCE = select(
    func.count(Booking.id).filter(has_status(BookingStatus.BOOKED)).label("expected_count"),
    func.count(Booking.id).filter(_has_checked_in).label("checked_in_count"),
    func.count(Booking.id).filter(has_status(BookingStatus.NO_SHOW)).label("no_show_count"),
)


def build_floor_booking(row: RowMapping, *, settings: OrganizationSettings) -> FloorBooking:
    booking = build_booking_response(row, settings=settings)
    return FloorBooking(**dict(booking), user_name=row["user_name"], user_email=row["user_email"])


async def get_floor_booking_page(
    session: AsyncSession,
    *,
    floor_id: UUID,
    query: FloorBookingQuery,
    settings: OrganizationSettings,
) -> FloorBookingPage:
    if await session.get(Floor, floor_id) is None:
        raise NotFoundError(f"floor_id={floor_id} does not exist")

    is_on_floor_and_date = (Booking.floor_id == floor_id) & (Booking.date == query.date)
    statement = SELECT_FLOOR_BOOKINGS.where(
        is_on_floor_and_date, contains_words(SEARCHED_TEXT, search=query.search)
    )
    if query.cursor:
        key = decode_cursor(query.cursor, key_class=BookingSortKey)
        statement = statement.where(tuple_(*SORT_COLUMNS) > (key.desk_label, key.start, key.id))
    rows = (await session.execute(statement)).mappings()
    bookings = [build_floor_booking(row, settings=settings) for row in rows]
    items, next_cursor = split_page(bookings, key_class=BookingSortKey)
    counts = (await session.execute(SELECT_ATTENDANCE.where(is_on_floor_and_date))).one()
    return FloorBookingPage(
        items=items, next_cursor=next_cursor, attendance=FloorAttendance.model_validate(counts)
    )
