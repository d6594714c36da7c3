from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.tokens import generate_token, hash_token
from pindesk.errors import UnauthenticatedError
from pindesk.models import OrganizationSettings, User, UserSession, UserStatus

SESSION_LIFETIME = timedelta(days=30)
LAST_USE_WRITE_INTERVAL = timedelta(minutes=10)

# Most routes need the settings row, and joining it here saves each of them a round trip.
SELECT_AUTHENTICATION = (
    select(UserSession.id, UserSession.last_used_at, User, OrganizationSettings)
    .join_from(UserSession, User)
    .join(OrganizationSettings, true())
    .where(UserSession.token_hash == bindparam("token_hash"), User.status != UserStatus.DISABLED)
)


@dataclass(frozen=True)
class Authentication:
    session_id: UUID
    user: User
    settings: OrganizationSettings


def create_user_session(session: AsyncSession, *, user_id: UUID, now: datetime) -> str:
    """Return the new session's bearer token, of which only the hash is stored."""
    token = generate_token()
    session.add(
        UserSession(token_hash=hash_token(token), user_id=user_id, created_at=now, last_used_at=now)
    )
    return token


async def authenticate_token(session: AsyncSession, *, token: str, now: datetime) -> Authentication:
    result = await session.execute(SELECT_AUTHENTICATION, {"token_hash": hash_token(token)})
    row = result.one_or_none()
    if row is None or now - row.last_used_at >= SESSION_LIFETIME:
        raise UnauthenticatedError("the bearer token is unknown or expired")
    session_id, last_used_at, user, settings = row
    if now - last_used_at >= LAST_USE_WRITE_INTERVAL:
        await session.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
        )
        # Release the row lock before the route takes locks of its own.
        await session.commit()
    return Authentication(session_id, user, settings)


async def delete_user_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def delete_user_sessions(
    session: AsyncSession, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(
            UserSession.user_id == user_id, UserSession.id != except_session_id
        )
    )
