from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.activation import activate_user_if_verified
from pindesk.auth.errors import AlreadyVerifiedError, LinkUserMismatchError
from pindesk.auth.links import consume_link_token, create_link_token, get_link_user
from pindesk.auth.rate_limits import (
    SubjectsByLimit,
    consume_rate_limits,
    create_hourly_limit,
    create_resend_limit,
)
from pindesk.auth.sign_in import confirm_password
from pindesk.mail.outbox import queue_email
from pindesk.models import EmailType, LinkPurpose, User

PURPOSE = LinkPurpose.EMAIL_VERIFICATION


def build_email_limits(user: User) -> SubjectsByLimit:
    return {
        create_resend_limit("verificationResend"): f"{user.id}:{user.email}",
        create_hourly_limit("verificationPerAddress"): user.email,
        create_hourly_limit("verificationPerUser"): str(user.id),
    }


async def queue_verification_email(session: AsyncSession, *, user: User, now: datetime) -> None:
    if user.email_verified:
        raise AlreadyVerifiedError(f"the email of user_id={user.id} is verified")
    await consume_rate_limits(session, limits=build_email_limits(user), now=now)
    queue_email(
        session,
        user=user,
        email_type=EmailType.REGISTER,
        template="email_verification",
        secret=create_link_token(session, user_id=user.id, purpose=PURPOSE, now=now),
        now=now,
    )


async def mark_email_verified(session: AsyncSession, *, token: str, now: datetime) -> User:
    """The caller must first prove that the registrant is present.

    With the token alone, the owner of an address could verify a stranger's registration of it.
    """
    user = await consume_link_token(session, token=token, purpose=PURPOSE, now=now)
    user.email_verified = True
    activate_user_if_verified(session, user=user, now=now)
    return user


async def verify_email_with_session(
    session: AsyncSession, *, token: str, user_id: UUID, now: datetime
) -> User:
    owner = await get_link_user(session, token=token, purpose=PURPOSE, now=now)
    if owner.id != user_id:
        raise LinkUserMismatchError(f"token does not belong to user_id={user_id}")
    return await mark_email_verified(session, token=token, now=now)


async def verify_email_with_password(
    session: AsyncSession, *, token: str, password: str, now: datetime
) -> User:
    owner = await get_link_user(session, token=token, purpose=PURPOSE, now=now)
    await confirm_password(session, user=owner, password=password, now=now)
    return await mark_email_verified(session, token=token, now=now)
