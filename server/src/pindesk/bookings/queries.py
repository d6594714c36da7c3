"""Reads bookings as the API returns them."""

from uuid import UUID

from sqlalchemy import RowMapping, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import schemas
from pindesk.bookings.check_in_window import get_check_in_window
from pindesk.errors import NotFoundError
from pindesk.models import Booking, Desk, Floor, Location, OrganizationSettings

SELECT_BOOKING_DETAILS = (
    select(
        *Booking.__table__.columns,
        Desk.label.label("desk_label"),
        Desk.x.label("desk_x"),
        Desk.y.label("desk_y"),
        Floor.name.label("floor_name"),
        Location.name.label("location_name"),
        Location.city,
    )
    .join_from(Booking, Desk)
    .join(Floor, Floor.id == Booking.floor_id)
    .join(Location, Location.id == Booking.location_id)
)


def build_booking_response(row: RowMapping, *, settings: OrganizationSettings) -> schemas.Booking:
    window = get_check_in_window(
        booking_date=row["date"], start=row["start"], end=row["end"], settings=settings
    )
    return schemas.Booking(
        **row, check_in_opens_at=window.opens_at, check_in_closes_at=window.closes_at
    )


async def get_booking_response(
    session: AsyncSession, *, booking_id: UUID, user_id: UUID | None, settings: OrganizationSettings
) -> schemas.Booking:
    """Return the booking if `user_id` owns it. Another user's booking is not found."""
    statement = SELECT_BOOKING_DETAILS.where(Booking.id == booking_id, Booking.user_id == user_id)
    row = (await session.execute(statement)).mappings().one_or_none()
    if row is None:
        raise NotFoundError(f"booking_id={booking_id} does not exist for user_id={user_id}")
    return build_booking_response(row, settings=settings)
