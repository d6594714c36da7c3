from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.mail.outbox import queue_email
from pindesk.models import EmailType, User, UserStatus


def activate_user_if_verified(session: AsyncSession, *, user: User, now: datetime) -> None:
    """`user` must be locked, or two concurrent verifications would each miss the other."""
    if user.status == UserStatus.PENDING and user.email_verified and user.mobile_verified:
        user.status = UserStatus.ACTIVE
        queue_email(
            session, user=user, email_type=EmailType.REGISTER, template="account_activated", now=now
        )
