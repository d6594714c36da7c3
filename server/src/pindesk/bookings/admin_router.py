from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pindesk.auth.dependencies import CurrentSettings, require_admin
from pindesk.bookings.admin_schemas import FloorBookingPage, FloorBookingQuery
from pindesk.bookings.floor_listing import get_floor_booking_page
from pindesk.dependencies import DatabaseSession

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
