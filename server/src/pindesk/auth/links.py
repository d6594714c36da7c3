"""The single-use tokens of emailed links."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.errors import ExpiredLinkError, InvalidLinkError, UsedLinkError
from pindesk.auth.locks import lock_user
from pindesk.auth.tokens import generate_token, hash_token
from pindesk.models import LinkPurpose, LinkToken, User, UserStatus

LINK_LIFETIMES = {
    LinkPurpose.EMAIL_VERIFICATION: timedelta(hours=24),
    LinkPurpose.PASSWORD_RESET: timedelta(hours=1),
}


def create_link_token(
    session: AsyncSession, *, user_id: UUID, purpose: LinkPurpose, now: datetime
) -> str:
    """Return the new token, of which only the hash is stored. Earlier tokens stay valid."""
    token = generate_token()
    session.add(
        LinkToken(
            token_hash=hash_token(token),
            user_id=user_id,
            purpose=purpose,
            created_at=now,
            expires_at=now + LINK_LIFETIMES[purpose],
        )
    )
    return token


async def get_link_user(
    session: AsyncSession, *, token: str, purpose: LinkPurpose, now: datetime
) -> User:
    """Return the owner of a usable `token` without using it, or raise `InvalidLinkError`."""
    result = await session.execute(
        select(User, LinkToken.used_at, LinkToken.expires_at)
        .join(LinkToken)
        .where(LinkToken.token_hash == hash_token(token), LinkToken.purpose == purpose)
        .where(User.status != UserStatus.DISABLED)
    )
    row = result.one_or_none()
    if row is None:
        raise InvalidLinkError(f"token is unknown for purpose={purpose}")
    user, used_at, expires_at = row
    if used_at is not None:
        raise UsedLinkError(f"token was used at {used_at}")
    if now >= expires_at:
        raise ExpiredLinkError(f"token expired at {expires_at}")
    return user


async def consume_link_token(
    session: AsyncSession, *, token: str, purpose: LinkPurpose, now: datetime
) -> User:
    """Lock and return the owner of `token`, and mark all their tokens for `purpose` as used."""
    user = await get_link_user(session, token=token, purpose=purpose, now=now)
    await lock_user(session, user_id=user.id)
    # A concurrent request can use or delete the token before the lock is granted.
    await get_link_user(session, token=token, purpose=purpose, now=now)
    await session.execute(
        update(LinkToken)
        .where(LinkToken.user_id == user.id, LinkToken.purpose == purpose)
        .values(used_at=now)
    )
    return user


async def delete_unused_link_tokens(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        delete(LinkToken).where(LinkToken.user_id == user_id, LinkToken.used_at.is_(None))
    )
