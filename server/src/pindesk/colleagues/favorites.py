from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.visibility import get_visible_colleague
from pindesk.models import FavoriteColleague


async def add_favorite_colleague(
    session: AsyncSession, *, user_id: UUID, colleague_id: UUID
) -> None:
    colleague = await get_visible_colleague(session, user_id=user_id, colleague_id=colleague_id)
    await session.execute(
        insert(FavoriteColleague)
        .values(user_id=user_id, colleague_id=colleague.id)
        .on_conflict_do_nothing()
    )


async def remove_favorite_colleague(
    session: AsyncSession, *, user_id: UUID, colleague_id: UUID
) -> None:
    await session.execute(
        delete(FavoriteColleague).filter_by(user_id=user_id, colleague_id=colleague_id)
    )
