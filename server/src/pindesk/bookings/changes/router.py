from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pindesk.auth.dependencies import ActiveUser, CurrentSettings
from pindesk.bookings.changes import cancellation, release, rescheduling, transfer
from pindesk.bookings.changes.schemas import RescheduleRequest, TransferRequest
from pindesk.bookings.queries import get_booking_response
from pindesk.bookings.schemas import Booking
from pindesk.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/bookings/{booking_id}", tags=["bookings"])


@router.post("/cancel")
async def cancel_booking(
    booking_id: UUID,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> Booking:
    """Cancel a booking that is `booked` and has not ended."""
    await cancellation.cancel_own_booking(
        session, booking_id=booking_id, user_id=user.id, settings=settings, now=now
    )
    return await get_booking_response(
        session, booking_id=booking_id, user_id=user.id, settings=settings
    )


@router.post("/release")
async def release_booking(
    booking_id: UUID,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> Booking:
    """Complete a checked-in booking now and free its desk."""
    await release.release_booking(
        session, booking_id=booking_id, user_id=user.id, settings=settings, now=now
    )
    return await get_booking_response(
        session, booking_id=booking_id, user_id=user.id, settings=settings
    )


@router.post("/reschedule")
async def reschedule_booking(
    booking_id: UUID,
    body: RescheduleRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> Booking:
    """Change a booking's hours. After check-in, only the end can change."""
    await rescheduling.reschedule_booking(
        session,
        booking_id=booking_id,
        user_id=user.id,
        start=body.start,
        end=body.end,
        settings=settings,
        now=now,
    )
    return await get_booking_response(
        session, booking_id=booking_id, user_id=user.id, settings=settings
    )


@router.post("/transfer", status_code=HTTPStatus.NO_CONTENT)
async def transfer_booking(
    booking_id: UUID,
    body: TransferRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> None:
    """Transfer a booking to a colleague who has opted in. A repeat succeeds."""
    await transfer.transfer_booking(
        session,
        booking_id=booking_id,
        user=user,
        colleague_id=body.colleague_id,
        settings=settings,
        now=now,
    )
