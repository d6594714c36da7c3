"""What a user can book right now at a scanned desk, or near it."""

import math
from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import errors
from pindesk.bookings.check_in.offer_hours import find_offer_end, get_offer_start
from pindesk.bookings.check_in.schemas import DeskOffer
from pindesk.bookings.conditions import IS_ACTIVE
from pindesk.bookings.rules import validate_booking_date
from pindesk.models import Booking, Desk, Floor, OrganizationSettings
from pindesk.organization.local_time import to_local_date


async def list_floor_offers(
    session: AsyncSession,
    *,
    floor_id: UUID,
    user_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> list[DeskOffer]:
    """Return an offer for each free desk of the floor, or raise if the user can book none now."""
    today = to_local_date(now, timezone=settings.timezone)
    validate_booking_date(booking_date=today, settings=settings, now=now)
    start = get_offer_start(settings=settings, now=now)

    select_today = select(Booking).where(Booking.date == today, IS_ACTIVE)
    own_bookings = await session.scalars(select_today.where(Booking.user_id == user_id))
    own_end = find_offer_end(start=start, bookings=own_bookings, settings=settings)
    if own_end is None:
        raise errors.UserAlreadyBookedError(
            f"user_id={user_id} has a desk at or just after {start:%H:%M}"
        )

    bookings_by_desk = defaultdict(list)
    for booking in await session.scalars(select_today.where(Booking.floor_id == floor_id)):
        bookings_by_desk[booking.desk_id].append(booking)
    desks = await session.scalars(
        select(Desk)
        .where(Desk.floor_id == floor_id, Desk.enabled, Desk.archived_at.is_(None))
        .order_by(Desk.label)
    )
    offers = []
    for desk in desks:
        end = find_offer_end(start=start, bookings=bookings_by_desk[desk.id], settings=settings)
        if end is not None:
            offers.append(DeskOffer(desk=desk, date=today, start=start, end=min(end, own_end)))
    return offers


def get_desk_offer(offers: Iterable[DeskOffer], *, desk: Desk) -> DeskOffer:
    for offer in offers:
        if offer.desk.id == desk.id:
            return offer
    if not desk.enabled:
        raise errors.DeskDisabledError(f"desk_id={desk.id} is disabled")
    raise errors.DeskAlreadyBookedError(f"desk_id={desk.id} is booked now or too soon")


def find_nearest_offer(
    offers: Iterable[DeskOffer], *, desk: Desk, floor: Floor
) -> DeskOffer | None:
    # x and y are fractions of different lengths, so distances are measured in plan pixels.
    width, height = floor.plan_width or 1, floor.plan_height or 1

    def get_distance(offer: DeskOffer) -> float:
        return math.hypot((offer.desk.x - desk.x) * width, (offer.desk.y - desk.y) * height)

    return min(offers, key=get_distance, default=None)
