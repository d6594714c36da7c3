from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.errors import AccountDisabledError, InvalidCredentialsError, WrongPasswordError
from pindesk.auth.passwords import verify_password
from pindesk.auth.rate_limits import (
    MAX_USES_PER_IP_ADDRESS,
    RateLimit,
    consume_rate_limit,
    refund_rate_limit,
    validate_rate_limit,
)
from pindesk.models import User, UserStatus

FAILED_PASSWORD_LIMIT = RateLimit("failedPassword", max_count=10, window=timedelta(minutes=15))
FAILED_SIGN_IN_LIMIT_PER_IP_ADDRESS = RateLimit(
    "failedSignInPerIpAddress",
    max_count=MAX_USES_PER_IP_ADDRESS,
    window=FAILED_PASSWORD_LIMIT.window,
)


async def find_user_by_credentials(
    session: AsyncSession, *, email: str, password: str, now: datetime
) -> User | None:
    """Return the user, locked, or None after counting a failure against `email`.

    Commits the session, so call it before any write.
    """
    # The attempt is counted first, so that concurrent guesses cannot exceed the limit.
    event_id = await consume_rate_limit(
        session, limit=FAILED_PASSWORD_LIMIT, subject=email, now=now
    )
    password_hash = await session.scalar(select(User.password_hash).where(User.email == email))
    # The commit also returns the connection to the pool while the password is hashed.
    await session.commit()
    if not await verify_password(password=password, password_hash=password_hash):
        return None
    await refund_rate_limit(session, event_id=event_id)
    await session.commit()
    # The hash is compared again because a reset can commit while the password is hashed.
    return await session.scalar(
        select(User)
        .where(User.email == email, User.password_hash == password_hash)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def authenticate_credentials(
    session: AsyncSession, *, email: str, password: str, ip_address: str, now: datetime
) -> User:
    limit = FAILED_SIGN_IN_LIMIT_PER_IP_ADDRESS
    await validate_rate_limit(session, limit=limit, subject=ip_address, now=now)
    user = await find_user_by_credentials(session, email=email, password=password, now=now)
    if user is None:
        await consume_rate_limit(session, limit=limit, subject=ip_address, now=now)
        # The error would otherwise roll the count back.
        await session.commit()
        raise InvalidCredentialsError("email and password match no account")
    if user.status == UserStatus.DISABLED:
        raise AccountDisabledError(f"user_id={user.id} is disabled")
    return user


async def confirm_password(
    session: AsyncSession, *, user: User, password: str, field: str = "password", now: datetime
) -> None:
    """Lock `user` if `password` is theirs, or report it as wrong at the request's `field`.

    Commits the session, so call it before any write.
    """
    owner = await find_user_by_credentials(session, email=user.email, password=password, now=now)
    if owner is None or owner.id != user.id:
        raise WrongPasswordError(
            f"{field} does not match user_id={user.id}", fields={field: WrongPasswordError.code}
        )
