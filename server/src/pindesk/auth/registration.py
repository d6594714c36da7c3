from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.email_verification import queue_verification_email
from pindesk.auth.errors import (
    AlreadyVerifiedError,
    DomainNotAllowedError,
    EmailTakenError,
    SmsNotSentError,
)
from pindesk.auth.links import delete_unused_link_tokens
from pindesk.auth.locks import lock_key, lock_user
from pindesk.auth.otp_delivery import send_otp
from pindesk.auth.passwords import hash_password
from pindesk.auth.schemas import RegistrationRequest
from pindesk.auth.sessions import create_user_session
from pindesk.context import AppContext
from pindesk.models import User, UserStatus
from pindesk.organization.settings import load_settings


async def validate_email_domain(session: AsyncSession, *, email: str) -> None:
    settings = await load_settings(session)
    domain = email.rpartition("@")[2]
    if domain not in map(str.lower, settings.allowed_domains):
        raise DomainNotAllowedError(f"domain={domain} is not in allowedDomains")


async def reserve_email(session: AsyncSession, *, email: str) -> None:
    """Keep `email` free until the commit, deleting a pending account that never verified it."""
    await lock_key(session, key=email)
    owner = await session.scalar(select(User).where(User.email == email).with_for_update())
    if owner is None:
        return
    if owner.status != UserStatus.PENDING or owner.email_verified:
        raise EmailTakenError("email belongs to an existing account")
    await session.delete(owner)
    await session.flush()


async def create_pending_user(
    session: AsyncSession, *, details: RegistrationRequest, now: datetime
) -> User:
    user = User(
        name=details.name,
        email=details.email,
        mobile=details.mobile,
        password_hash=await hash_password(details.password),
        created_at=now,
    )
    await reserve_email(session, email=details.email)
    session.add(user)
    await session.flush()
    return user


async def register_user(
    session: AsyncSession, *, details: RegistrationRequest, context: AppContext, now: datetime
) -> tuple[User, str]:
    """Return the pending user and the token of their session."""
    await validate_email_domain(session, email=details.email)
    # Return the connection to the pool while the password is hashed.
    await session.commit()
    user = await create_pending_user(session, details=details, now=now)
    token = create_user_session(session, user_id=user.id, now=now)
    await queue_verification_email(session, user=user, now=now)
    # The account is kept, and its verification status reports the failure.
    with suppress(SmsNotSentError):
        await send_otp(session, user=user, context=context, now=now)
    return user, token


async def replace_pending_mobile(
    session: AsyncSession, *, user: User, mobile: str, context: AppContext, now: datetime
) -> None:
    if user.status != UserStatus.PENDING:
        raise AlreadyVerifiedError(f"user_id={user.id} has status={user.status}")
    user.mobile = mobile
    user.mobile_verified = False
    with suppress(SmsNotSentError):
        await send_otp(session, user=user, context=context, now=now)


async def replace_pending_email(
    session: AsyncSession, *, user_id: UUID, email: str, now: datetime
) -> User:
    # As in a registration, the email's lock comes first. Both users follow, in key order.
    await lock_key(session, key=email)
    is_affected = (User.id == user_id) | (User.email == email)
    await session.execute(select(User.id).where(is_affected).order_by(User.id).with_for_update())
    user = await lock_user(session, user_id=user_id)
    if user.email_verified:
        raise AlreadyVerifiedError(f"the email of user_id={user.id} is verified")
    if email != user.email:
        await validate_email_domain(session, email=email)
        await reserve_email(session, email=email)
        await delete_unused_link_tokens(session, user_id=user.id)
        user.email = email
    await queue_verification_email(session, user=user, now=now)
    return user
