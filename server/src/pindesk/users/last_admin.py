from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.locks import lock_users
from pindesk.errors import NotFoundError
from pindesk.models import User, UserRole, UserStatus
from pindesk.users.errors import LastAdminError

IS_ACTIVE_ADMIN = (User.role == UserRole.ADMIN) & (User.status == UserStatus.ACTIVE)


async def lock_user_unless_last_admin(session: AsyncSession, *, user_id: UUID) -> User:
    """Lock and return a user who is about to be demoted, disabled or deleted.

    Also locks every active administrator, so that two of them cannot remove each other at once.
    Call it before locking any other user, which keeps the locks in key order.
    """
    users = await lock_users(session, condition=IS_ACTIVE_ADMIN | (User.id == user_id))
    user = next((user for user in users if user.id == user_id), None)
    if user is None:
        raise NotFoundError(f"user_id={user_id} does not exist")
    is_active_admin = user.role == UserRole.ADMIN and user.status == UserStatus.ACTIVE
    if is_active_admin and len(users) == 1:
        raise LastAdminError(f"user_id={user_id} is the last active administrator")
    return user
