from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.desk_preferences.schemas import MostBookedDesk
from pindesk.errors import NotFoundError
from pindesk.models import Booking, BookingStatus, Desk, FavoriteDesk

HISTORY_PERIOD = timedelta(days=90)


async def list_favorite_desk_ids(session: AsyncSession, *, user_id: UUID) -> Sequence[UUID]:
    desk_ids = await session.scalars(
        select(Desk.id)
        .join(FavoriteDesk)
        .where(FavoriteDesk.user_id == user_id, Desk.archived_at.is_(None))
        .order_by(Desk.label)
    )
    return desk_ids.all()


async def list_most_booked_desks(
    session: AsyncSession, *, user_id: UUID, today: date
) -> list[MostBookedDesk]:
    """Return one desk per floor. Of equally booked desks, the latest booked wins."""
    rows = await session.execute(
        select(Booking.floor_id, Booking.desk_id)
        .ext(distinct_on(Booking.floor_id))
        .join(Desk)
        .where(
            Booking.user_id == user_id,
            Booking.date >= today - HISTORY_PERIOD,
            Booking.status != BookingStatus.CANCELLED,
            Desk.archived_at.is_(None),
        )
        .group_by(Booking.floor_id, Booking.desk_id)
        .order_by(Booking.floor_id, func.count().desc(), func.max(Booking.date).desc())
    )
    return [MostBookedDesk.model_validate(row) for row in rows]


async def add_favorite_desk(session: AsyncSession, *, user_id: UUID, desk_id: UUID) -> None:
    desk = await session.get(Desk, desk_id)
    if desk is None or desk.archived_at is not None:
        raise NotFoundError(f"desk_id={desk_id} does not exist")
    await session.execute(
        insert(FavoriteDesk).values(user_id=user_id, desk_id=desk_id).on_conflict_do_nothing()
    )


async def remove_favorite_desk(session: AsyncSession, *, user_id: UUID, desk_id: UUID) -> None:
    await session.execute(delete(FavoriteDesk).filter_by(user_id=user_id, desk_id=desk_id))
