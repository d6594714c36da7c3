"""Books desks × dates, with one transaction per pair."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime
from itertools import product
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import rules
from pindesk.bookings.schemas import BookingRequest
from pindesk.bookings.slots import Slot, lock_slot_and_insert_booking, validate_slot_state
from pindesk.errors import ApiError, ConflictError, ValidationFailedError
from pindesk.models import ACTIVE_STATUSES, Booking, OrganizationSettings

Pair = tuple[date, UUID]
# A booking's id, or the reason for the refusal.
PairOutcomes = dict[Pair, UUID | ApiError]

SELECT_GROUP_BOOKINGS = select(Booking).where(
    Booking.user_id == bindparam("user_id"), Booking.group_id == bindparam("group_id")
)


async def book_slot(
    session: AsyncSession, *, slot: Slot, settings: OrganizationSettings, now: datetime
) -> UUID:
    """Return the id of the new booking, or of the identical one that a concurrent retry made.

    The caller must roll back if this raises.
    """
    rules.validate_booking_date(booking_date=slot.date, settings=settings, now=now)
    rules.validate_future_start(
        booking_date=slot.date, start=slot.start, timezone=settings.timezone, now=now
    )
    state = await lock_slot_and_insert_booking(session, slot=slot, now=now)
    if state.identical_booking_id is not None:
        await session.rollback()
        return state.identical_booking_id
    rules.validate_group_size(
        desk_count=state.other_desk_count + 1,
        booking_count=state.group_booking_count + 1,
        settings=settings,
    )
    validate_slot_state(slot=slot, state=state)
    return slot.booking_id


def validate_request_size(
    *, new_pairs: Sequence[Pair], group_bookings: Sequence[Booking], settings: OrganizationSettings
) -> None:
    active_pairs = [
        (booking.date, booking.desk_id)
        for booking in group_bookings
        if booking.status in ACTIVE_STATUSES
    ]
    requested_desk_count = len({desk_id for _, desk_id in new_pairs})
    desk_counts_by_date = Counter(booking_date for booking_date, _ in {*active_pairs, *new_pairs})
    rules.validate_group_size(
        desk_count=max(requested_desk_count, *desk_counts_by_date.values()),
        booking_count=len(active_pairs) + len(new_pairs),
        settings=settings,
    )


async def try_book_slot(
    session: AsyncSession, *, slot: Slot, settings: OrganizationSettings, now: datetime
) -> UUID | ApiError:
    try:
        return await book_slot(session, slot=slot, settings=settings, now=now)
    except (ConflictError, ValidationFailedError) as error:
        await session.rollback()
        return error


async def book_pairs(
    session: AsyncSession,
    *,
    user_id: UUID,
    request: BookingRequest,
    settings: OrganizationSettings,
    now: datetime,
) -> PairOutcomes:
    """Return an outcome per distinct pair, by date. A pair that the group has is a success.

    The caller commits the last pair, so that the confirmation needs no transaction of its own.
    """
    pairs = list(product(sorted(set(request.dates)), dict.fromkeys(request.desk_ids)))
    group_key = {"user_id": user_id, "group_id": request.group_id}
    group_bookings = (await session.scalars(SELECT_GROUP_BOOKINGS, group_key)).all()
    outcomes: PairOutcomes = {
        (booking.date, booking.desk_id): booking.id
        for booking in group_bookings
        if (booking.start, booking.end) == (request.start, request.end)
    }
    new_pairs = [pair for pair in pairs if pair not in outcomes]
    if new_pairs:
        rules.validate_time_window(start=request.start, end=request.end, settings=settings)
        validate_request_size(new_pairs=new_pairs, group_bookings=group_bookings, settings=settings)
    for index, (booking_date, desk_id) in enumerate(new_pairs):
        if index > 0:
            await session.commit()
        slot = Slot(
            booking_id=uuid4(),
            user_id=user_id,
            group_id=request.group_id,
            desk_id=desk_id,
            date=booking_date,
            start=request.start,
            end=request.end,
        )
        outcomes[booking_date, desk_id] = await try_book_slot(
            session, slot=slot, settings=settings, now=now
        )
    return {pair: outcomes[pair] for pair in pairs}
