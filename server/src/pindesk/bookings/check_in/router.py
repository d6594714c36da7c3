from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pindesk.auth.dependencies import ActiveUser, CurrentSettings
from pindesk.bookings.check_in import scan_booking, scan_check_in
from pindesk.bookings.check_in.desk_codes import get_desk_by_qr_token
from pindesk.bookings.check_in.schemas import (
    CheckInRequest,
    CheckInResult,
    ScanBookingRequest,
    ScanOffer,
)
from pindesk.bookings.check_in.service import check_in_own_booking
from pindesk.bookings.queries import get_booking_response
from pindesk.bookings.schemas import Booking
from pindesk.dependencies import DatabaseSession, Now

router = APIRouter(tags=["bookings"])


@router.post("/bookings/{booking_id}/checkin")
async def check_in_booking(
    booking_id: UUID,
    body: CheckInRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> Booking:
    """A wrong desk code is reported before any other reason."""
    desk = await get_desk_by_qr_token(session, qr_token=body.qr_token)
    await check_in_own_booking(
        session,
        booking_id=booking_id,
        user_id=user.id,
        scanned_desk_id=desk.id,
        settings=settings,
        now=now,
    )
    return await get_booking_response(
        session, booking_id=booking_id, user_id=user.id, settings=settings
    )


@router.post("/scan/checkin")
async def check_in_at_desk(
    body: CheckInRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> CheckInResult:
    """Find the caller's booking for the scanned desk and check in.

    Only an unknown code is an error. Other refusals answer 200, with the booking concerned.
    """
    desk = await get_desk_by_qr_token(session, qr_token=body.qr_token)
    return await scan_check_in.check_in_at_desk(
        session, desk_id=desk.id, user_id=user.id, settings=settings, now=now
    )


@router.post("/scan/offer")
async def get_scan_offer(
    body: CheckInRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> ScanOffer:
    """Change nothing. It is a POST so that the desk code stays out of access logs."""
    return await scan_booking.get_scan_offer(
        session, qr_token=body.qr_token, user_id=user.id, settings=settings, now=now
    )


@router.post("/scan/book", status_code=HTTPStatus.CREATED)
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
