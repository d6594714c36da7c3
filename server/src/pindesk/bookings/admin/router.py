from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pindesk.auth.dependencies import CurrentSettings, require_admin
from pindesk.bookings.admin.actions import cancel_as_admin, check_in_as_admin
from pindesk.bookings.admin.floor_listing import get_floor_booking_page
from pindesk.bookings.admin.schemas import (
    AdminCancellationRequest,
    FloorBookingPage,
    FloorBookingQuery,
)
from pindesk.bookings.queries import get_booking_response
from pindesk.bookings.schemas import Booking
from pindesk.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/admin", tags=["bookings"], dependencies=[Depends(require_admin)])


@router.get("/floors/{floor_id}/bookings")
async def list_floor_bookings(
    floor_id: UUID,
    query: Annotated[FloorBookingQuery, Query()],
    session: DatabaseSession,
    settings: CurrentSettings,
) -> FloorBookingPage:
    """One date's bookings in desk order, without the cancelled ones."""
    return await get_floor_booking_page(session, floor_id=floor_id, query=query, settings=settings)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_any_booking(
    booking_id: UUID,
    body: AdminCancellationRequest,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> Booking:
    """The booking's owner is emailed the reason."""
    booking = await cancel_as_admin(
        session, booking_id=booking_id, note=body.reason, settings=settings, now=now
    )
    return await get_booking_response(
        session, booking_id=booking_id, user_id=booking.user_id, settings=settings
    )


@router.post("/bookings/{booking_id}/checkin")
async def check_in_any_booking(
    booking_id: UUID, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> Booking:
    """Check the booking's owner in without a desk code, within the check-in window."""
    booking = await check_in_as_admin(session, booking_id=booking_id, settings=settings, now=now)
    return await get_booking_response(
        session, booking_id=booking_id, user_id=booking.user_id, settings=settings
    )
