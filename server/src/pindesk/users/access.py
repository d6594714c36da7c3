"""An administrator's changes to a user's role and status."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.sessions import delete_user_sessions
from pindesk.bookings.deactivation import cancel_bookings
from pindesk.bookings.locks import lock_users
from pindesk.errors import NotFoundError
from pindesk.models import (
    Booking,
    CancellationReason,
    OrganizationSettings,
    User,
    UserRole,
    UserStatus,
)
from pindesk.users.admin_schemas import UserAccessUpdate
from pindesk.users.errors import UnverifiedUserPromotionError
from pindesk.users.last_admin import lock_user_unless_last_admin


def is_verified(user: User) -> bool:
    return user.email_verified and user.mobile_verified


async def lock_user_for_update(
    session: AsyncSession, *, user_id: UUID, update: UserAccessUpdate
) -> User:
    if update.role == UserRole.EMPLOYEE or update.status == UserStatus.DISABLED:
        return await lock_user_unless_last_admin(session, user_id=user_id)
    users = await lock_users(session, condition=User.id == user_id)
    if not users:
        raise NotFoundError(f"user_id={user_id} does not exist")
    return users[0]


async def disable_user(
    session: AsyncSession, *, user: User, settings: OrganizationSettings, now: datetime
) -> None:
    user.status = UserStatus.DISABLED
    await delete_user_sessions(session, user_id=user.id)
    await cancel_bookings(
        session,
        condition=Booking.user_id == user.id,
        reason=CancellationReason.USER_DISABLED,
        settings=settings,
        now=now,
    )


async def update_user_access(
    session: AsyncSession,
    *,
    user_id: UUID,
    update: UserAccessUpdate,
    settings: OrganizationSettings,
    now: datetime,
) -> User:
    user = await lock_user_for_update(session, user_id=user_id, update=update)
    # Anyone can register with a colleague's address; only verification proves who they are.
    if update.role == UserRole.ADMIN and not is_verified(user):
        raise UnverifiedUserPromotionError(f"user_id={user_id} has not finished verification")
    if update.role:
        user.role = update.role
    if update.status == UserStatus.DISABLED:
        await disable_user(session, user=user, settings=settings, now=now)
    if update.status == UserStatus.ACTIVE:
        user.status = UserStatus.ACTIVE if is_verified(user) else UserStatus.PENDING
    return user
