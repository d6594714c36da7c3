from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.errors import UnauthenticatedError
from pindesk.models import User


async def lock_key(session: AsyncSession, *, key: str) -> None:
    """Hold an advisory lock on `key`, which has no row to lock, until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Serialize the changes to one account's verifications, links and password."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise UnauthenticatedError(f"user_id={user_id} was deleted during the request")
    return user
