from http import HTTPStatus

from fastapi import APIRouter

from pindesk.auth.dependencies import ActiveUser, CurrentSettings
from pindesk.bookings import scan_booking
from pindesk.bookings.offer_schemas import ScanBookingRequest, ScanOffer, ScanOfferRequest
from pindesk.bookings.queries import get_booking_response
from pindesk.bookings.schemas import Booking
from pindesk.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/scan", tags=["bookings"])


@router.post("/offer")
async def get_scan_offer(
    body: ScanOfferRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> ScanOffer:
    """Change nothing. It is a POST so that the desk code stays out of access logs."""
    return await scan_booking.get_scan_offer(
        session, qr_token=body.qr_token, user_id=user.id, settings=settings, now=now
    )


@router.post("/book", status_code=HTTPStatus.CREATED)
async def book_scanned_desk(
    body: ScanBookingRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> Booking:
    """Book the desk for the hours on offer at this moment, and check in."""
    booking_id = await scan_booking.book_scanned_desk(
        session, request=body, user_id=user.id, settings=settings, now=now
    )
    return await get_booking_response(
        session, booking_id=booking_id, user_id=user.id, settings=settings
    )
