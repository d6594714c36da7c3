"""The one way to occupy a desk. Booking, scan to book, rescheduling and transfer all use it."""

import datetime as dt
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from asyncpg import ExclusionViolationError
from sqlalchemy import Executable, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import errors
from pindesk.bookings.rules import validate_location_open
from pindesk.bookings.slot_statements import (
    LOCK_SLOT,
    SELECT_SLOT_STATE,
    SELECT_STATE_AND_INSERT_BOOKING,
)
from pindesk.errors import NotFoundError, UnauthenticatedError
from pindesk.models import Booking


@dataclass(frozen=True)
class Slot:
    """The values that a new or an existing booking is about to take."""

    booking_id: UUID
    user_id: UUID
    group_id: UUID
    desk_id: UUID
    date: dt.date
    start: dt.time
    end: dt.time


@dataclass(frozen=True)
class SlotState:
    floor_id: UUID
    location_id: UUID
    is_desk_enabled: bool
    is_location_active: bool
    is_location_closed: bool
    is_user_active: bool
    has_desk_overlap: bool
    # With a booking of another group.
    has_user_overlap: bool
    identical_booking_id: UUID | None
    group_booking_count: int
    # The group's other desks on the slot's date.
    other_desk_count: int


async def load_own_slot(session: AsyncSession, *, booking_id: UUID, user_id: UUID) -> Slot:
    """Read the booking's slot without a lock, to learn which locks a change needs."""
    result = await session.execute(
        select(Booking.group_id, Booking.desk_id, Booking.date, Booking.start, Booking.end).where(
            Booking.id == booking_id, Booking.user_id == user_id
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"booking_id={booking_id} does not exist for user_id={user_id}")
    return Slot(booking_id=booking_id, user_id=user_id, **row._asdict())


async def _execute_under_slot_locks(
    session: AsyncSession, statement: Executable, values: Mapping[str, object]
) -> SlotState:
    connection = await session.connection()
    await connection.execute(LOCK_SLOT, values)
    # Only a statement that starts after the locks sees what their previous holders committed.
    row = (await connection.execute(statement, values)).one_or_none()
    if row is None:
        raise errors.DeskNotFoundError(f"desk_id={values['desk_id']} does not exist")
    return SlotState(**row._asdict())


async def lock_slot(session: AsyncSession, *, slot: Slot) -> SlotState:
    """Lock the slot's user, desk and DeskDayLock, and add the booking's id to the DeskDayLock.

    The caller then either writes the booking or rolls back.
    """
    return await _execute_under_slot_locks(session, SELECT_SLOT_STATE, vars(slot))


async def lock_slot_and_insert_booking(
    session: AsyncSession, *, slot: Slot, now: dt.datetime
) -> SlotState:
    """Like `lock_slot`, and insert the booking in the same round trip if the desk is free.

    The caller validates the returned state, and rolls back to refuse the booking.
    """
    values = {**vars(slot), "now": now}
    with translate_exclusion_violation(slot):
        return await _execute_under_slot_locks(session, SELECT_STATE_AND_INSERT_BOOKING, values)


def validate_slot_state(*, slot: Slot, state: SlotState) -> None:
    period = f"{slot.date} [{slot.start:%H:%M}, {slot.end:%H:%M})"
    if not state.is_user_active:
        raise UnauthenticatedError(f"user_id={slot.user_id} is no longer active")
    validate_location_open(
        location_id=state.location_id,
        is_active=state.is_location_active,
        is_closed=state.is_location_closed,
    )
    if not state.is_desk_enabled:
        raise errors.DeskDisabledError(f"desk_id={slot.desk_id} is disabled")
    if state.has_desk_overlap:
        raise errors.DeskAlreadyBookedError(f"desk_id={slot.desk_id} is booked within {period}")
    if state.has_user_overlap:
        raise errors.UserAlreadyBookedError(f"user_id={slot.user_id} has a desk within {period}")


@contextmanager
def translate_exclusion_violation(slot: Slot) -> Iterator[None]:
    """Report an overlap that only the exclusion constraint detected like any other."""
    try:
        yield
    except IntegrityError as error:
        if not isinstance(error.driver_exception, ExclusionViolationError):
            raise
        raise errors.DeskAlreadyBookedError(
            f"desk_id={slot.desk_id} has a booking on {slot.date} that its DeskDayLock omits"
        ) from error
