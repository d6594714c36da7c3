"""Scan to book: offer a scanned desk, then book it and check in at once."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.check_in.desk_codes import get_desk_by_qr_token
from pindesk.bookings.check_in.offers import find_nearest_offer, get_desk_offer, list_floor_offers
from pindesk.bookings.check_in.schemas import DeskOffer, ScanBookingRequest, ScanOffer
from pindesk.bookings.creation import book_slot
from pindesk.bookings.emails import BookingEmail, queue_booking_emails
from pindesk.bookings.locks import lock_users
from pindesk.bookings.rules import validate_location_open
from pindesk.bookings.slots import Slot
from pindesk.errors import ConflictError, ValidationFailedError
from pindesk.models import (
    Booking,
    BookingStatus,
    EmailType,
    Floor,
    Location,
    LocationClosure,
    OrganizationSettings,
    User,
)
from pindesk.organization.local_time import to_local_date

SCAN_BOOKING_EMAIL = BookingEmail(EmailType.BOOKED, "scan_booked", calendar_method="PUBLISH")


async def get_scan_offer(
    session: AsyncSession,
    *,
    qr_token: str,
    user_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> ScanOffer:
    desk = await get_desk_by_qr_token(session, qr_token=qr_token)
    floor = await session.get_one(Floor, desk.floor_id)
    location = await session.get_one(Location, floor.location_id)
    today = to_local_date(now, timezone=settings.timezone)
    closure = await session.scalar(
        select(LocationClosure).filter_by(location_id=location.id, date=today)
    )
    offers: list[DeskOffer] = []
    offer, refusal = None, None
    try:
        validate_location_open(
            location_id=location.id, is_active=location.active, is_closed=closure is not None
        )
        offers = await list_floor_offers(
            session, floor_id=floor.id, user_id=user_id, settings=settings, now=now
        )
        offer = get_desk_offer(offers, desk=desk)
    except (ConflictError, ValidationFailedError) as error:
        refusal = error.code
    return ScanOffer(
        desk_label=desk.label,
        floor_id=floor.id,
        floor_name=floor.name,
        location_id=location.id,
        location_name=location.name,
        offer=offer,
        refusal=refusal,
        nearest_offer=None if offer else find_nearest_offer(offers, desk=desk, floor=floor),
    )


async def book_scanned_desk(
    session: AsyncSession,
    *,
    request: ScanBookingRequest,
    user_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> UUID:
    """Book the desk's current offer as checked in, and return the booking's id."""
    desk = await get_desk_by_qr_token(session, qr_token=request.qr_token)
    # The lock makes a concurrent retry wait, and then find the first request's booking.
    await lock_users(session, condition=User.id == user_id)
    existing_id = await session.scalar(
        select(Booking.id).filter_by(user_id=user_id, group_id=request.group_id, desk_id=desk.id)
    )
    if existing_id is not None:
        return existing_id

    offers = await list_floor_offers(
        session, floor_id=desk.floor_id, user_id=user_id, settings=settings, now=now
    )
    offer = get_desk_offer(offers, desk=desk)
    slot = Slot(
        booking_id=uuid4(),
        user_id=user_id,
        group_id=request.group_id,
        desk_id=desk.id,
        date=offer.date,
        start=offer.start,
        end=offer.end,
    )
    booking_id = await book_slot(session, slot=slot, settings=settings, now=now)
    booking = await session.get_one(Booking, booking_id)
    booking.status = BookingStatus.CHECKED_IN
    booking.checked_in_at = now
    [email_log] = await queue_booking_emails(
        session, email=SCAN_BOOKING_EMAIL, booking_ids=[booking_id], settings=settings, now=now
    )
    booking.confirmation_email_id = email_log.id
    return booking_id
