from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.sign_in import confirm_password
from pindesk.bookings.deactivation import cancel_bookings, release_bookings
from pindesk.bookings.locks import lock_bookings
from pindesk.mail.outbox import queue_email
from pindesk.models import Booking, CancellationReason, EmailType, OrganizationSettings, User
from pindesk.users.last_admin import lock_user_unless_last_admin


async def delete_account(
    session: AsyncSession,
    *,
    user: User,
    password: str,
    settings: OrganizationSettings,
    now: datetime,
) -> None:
    await confirm_password(session, user=user, password=password, now=now)
    # Release the user's lock, so that it and the administrators' are taken in key order.
    await session.commit()
    await lock_user_unless_last_admin(session, user_id=user.id)
    is_own = Booking.user_id == user.id
    # Release, cancellation and deletion each update some bookings, out of key order.
    await lock_bookings(session, condition=is_own)
    await release_bookings(session, condition=is_own, now=now)
    await cancel_bookings(
        session,
        condition=is_own,
        reason=CancellationReason.USER_DELETED,
        settings=settings,
        now=now,
    )
    queue_email(
        session,
        user=user,
        email_type=EmailType.ACCOUNT_CHANGED,
        template="account_deleted",
        now=now,
    )
    await session.execute(delete(User).where(User.id == user.id))
