"""Row locks. To rule out deadlocks, every writer takes them in this order, each kind by key:

1. users
2. desks
3. DeskDayLock rows
4. bookings

A writer may skip a kind. Each function returns the rows as they are once locked.
`key_share=True` is SQLAlchemy's name for FOR NO KEY UPDATE, which blocks no foreign key check.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import has_id_in
from pindesk.context import AppContext
from pindesk.errors import NotFoundError
from pindesk.models import Booking, Desk, DeskDayLock, User

DESK_DAY_KEY = tuple_(DeskDayLock.desk_id, DeskDayLock.date)


def is_desk_day_of(booking_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return DESK_DAY_KEY.in_(select(Booking.desk_id, Booking.date).where(has_id_in(booking_ids)))


async def lock_users(session: AsyncSession, *, condition: ColumnElement[bool]) -> Sequence[User]:
    statement = (
        select(User).where(condition).order_by(User.id).with_for_update(key_share=True, of=User)
    )
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


async def lock_desks(session: AsyncSession, *, condition: ColumnElement[bool]) -> Sequence[Desk]:
    """Wait for the bookings in progress on the desks, and block new ones until the commit."""
    statement = (
        select(Desk).where(condition).order_by(Desk.id).with_for_update(key_share=True, of=Desk)
    )
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


async def lock_bookings(
    session: AsyncSession, *, condition: ColumnElement[bool]
) -> Sequence[Booking]:
    """Lock the bookings' DeskDayLock rows, then the bookings that still match `condition`."""
    booking_ids = (await session.scalars(select(Booking.id).where(condition))).all()
    if not booking_ids:
        return []
    await session.execute(
        select(DeskDayLock.desk_id)
        .where(is_desk_day_of(booking_ids))
        .order_by(DeskDayLock.desk_id, DeskDayLock.date)
        .with_for_update()
    )
    statement = (
        select(Booking)
        .where(has_id_in(booking_ids), condition)
        .order_by(Booking.id)
        .with_for_update(of=Booking)
    )
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


async def lock_own_booking(session: AsyncSession, *, booking_id: UUID, user_id: UUID) -> Booking:
    """Lock the booking if `user_id` owns it. Another user's booking is not found."""
    condition = (Booking.id == booking_id) & (Booking.user_id == user_id)
    bookings = await lock_bookings(session, condition=condition)
    if not bookings:
        raise NotFoundError(f"booking_id={booking_id} does not exist for user_id={user_id}")
    return bookings[0]


async def purge_empty_desk_day_locks(context: AppContext) -> None:
    """Delete the rows that list no booking. The next booking inserts its row again."""
    empty_keys = (
        select(DeskDayLock.desk_id, DeskDayLock.date)
        .where(func.cardinality(DeskDayLock.booking_ids) == 0)
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        await session.execute(delete(DeskDayLock).where(DESK_DAY_KEY.in_(empty_keys)))
