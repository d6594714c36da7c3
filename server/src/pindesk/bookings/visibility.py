"""An employee's routes may say something about another user only if that user has opted in."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.errors import ColleagueNotFoundError
from pindesk.models import User, UserStatus


def is_visible_colleague_of(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return (
        User.visible_to_colleagues.is_(True)
        & (User.status == UserStatus.ACTIVE)
        & (User.id != user_id)
    )


async def get_visible_colleague(
    session: AsyncSession, *, user_id: UUID, colleague_id: UUID
) -> User:
    """A user who has not opted in raises the same error as one who does not exist."""
    colleague = await session.scalar(
        select(User).where(User.id == colleague_id, is_visible_colleague_of(user_id))
    )
    if colleague is None:
        raise ColleagueNotFoundError(f"colleague_id={colleague_id} is not a visible colleague")
    return colleague
