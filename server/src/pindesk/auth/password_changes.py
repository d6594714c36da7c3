"""Resetting a forgotten password and updating a known one."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.links import (
    consume_link_token,
    create_link_token,
    delete_unused_link_tokens,
    get_link_user,
)
from pindesk.auth.passwords import hash_password
from pindesk.auth.rate_limits import (
    MAX_USES_PER_IP_ADDRESS,
    clear_rate_limit,
    consume_rate_limits,
    create_hourly_limit,
    create_resend_limit,
)
from pindesk.auth.sessions import Authentication, delete_user_sessions
from pindesk.auth.sign_in import FAILED_PASSWORD_LIMIT, confirm_password
from pindesk.mail.outbox import queue_email
from pindesk.models import EmailType, LinkPurpose, User, UserStatus

PURPOSE = LinkPurpose.PASSWORD_RESET
RESET_LIMIT_PER_IP_ADDRESS = create_hourly_limit("resetPerIpAddress", MAX_USES_PER_IP_ADDRESS)


async def request_password_reset(
    session: AsyncSession, *, email: str, ip_address: str, now: datetime
) -> None:
    limits = {
        create_resend_limit("resetResend"): email,
        create_hourly_limit("resetPerAddress"): email,
        RESET_LIMIT_PER_IP_ADDRESS: ip_address,
    }
    # An unknown email is limited too, so that a 429 does not reveal an account.
    await consume_rate_limits(session, limits=limits, now=now)
    user = await session.scalar(select(User).where(User.email == email))
    if user is None or not user.email_verified or user.status == UserStatus.DISABLED:
        return
    queue_email(
        session,
        user=user,
        email_type=EmailType.RESET,
        template="password_reset",
        secret=create_link_token(session, user_id=user.id, purpose=PURPOSE, now=now),
        now=now,
    )


async def confirm_password_reset(
    session: AsyncSession, *, token: str, password: str, now: datetime
) -> None:
    # An unusable token costs no hash, and the commit frees the connection during the hash.
    await get_link_user(session, token=token, purpose=PURPOSE, now=now)
    await session.commit()
    password_hash = await hash_password(password)
    user = await consume_link_token(session, token=token, purpose=PURPOSE, now=now)
    user.password_hash = password_hash
    await delete_user_sessions(session, user_id=user.id)
    await clear_rate_limit(session, limit=FAILED_PASSWORD_LIMIT, subject=user.email)
    queue_email(
        session, user=user, email_type=EmailType.RESET, template="password_changed", now=now
    )


async def update_password(
    session: AsyncSession,
    *,
    authentication: Authentication,
    current_password: str,
    new_password: str,
    now: datetime,
) -> None:
    user = authentication.user
    # Return the connection to the pool while the password is hashed.
    await session.commit()
    password_hash = await hash_password(new_password)
    await confirm_password(
        session, user=user, password=current_password, field="currentPassword", now=now
    )
    user.password_hash = password_hash
    await delete_user_sessions(
        session, user_id=user.id, except_session_id=authentication.session_id
    )
    await delete_unused_link_tokens(session, user_id=user.id)
    queue_email(
        session,
        user=user,
        email_type=EmailType.ACCOUNT_CHANGED,
        template="password_changed",
        now=now,
    )
