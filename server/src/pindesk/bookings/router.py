from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from pindesk.auth.dependencies import ActiveUser, CurrentSettings
from pindesk.bookings.availability import load_availability_json
from pindesk.bookings.availability_schemas import AvailabilityQuery, FloorAvailability
from pindesk.bookings.groups import create_booking_group
from pindesk.bookings.listing import get_booking_page
from pindesk.bookings.queries import get_booking_response
from pindesk.bookings.schemas import (
    Booking,
    BookingGroup,
    BookingPage,
    BookingRequest,
    BookingSegment,
)
from pindesk.dependencies import DatabaseSession, Now
from pindesk.pagination import Cursor

router = APIRouter(tags=["bookings"])


@router.get("/floors/{floor_id}/desks", response_model=FloorAvailability)
async def get_availability(
    floor_id: UUID,
    query: Annotated[AvailabilityQuery, Query()],
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> Response:
    """A desk is free only if it is free on every date."""
    content = await load_availability_json(
        session, floor_id=floor_id, user_id=user.id, query=query, settings=settings
    )
    return Response(content, media_type="application/json")


@router.post("/bookings")
async def create_bookings(
    body: BookingRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> BookingGroup:
    """Book every desk on every date. Each pair succeeds or fails on its own."""
    return await create_booking_group(session, user=user, request=body, settings=settings, now=now)


@router.get("/bookings/mine")
async def list_own_bookings(
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    segment: BookingSegment = BookingSegment.UPCOMING,
    cursor: Cursor = None,
) -> BookingPage:
    """Upcoming bookings come earliest first; the others latest first."""
    return await get_booking_page(
        session, user_id=user.id, segment=segment, cursor=cursor, settings=settings
    )


@router.get("/bookings/{booking_id}")
async def get_booking(
    booking_id: UUID, user: ActiveUser, session: DatabaseSession, settings: CurrentSettings
) -> Booking:
    return await get_booking_response(
        session, booking_id=booking_id, user_id=user.id, settings=settings
    )
