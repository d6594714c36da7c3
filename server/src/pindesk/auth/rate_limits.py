"""Sliding-window rate limits, kept in PostgreSQL so that all server processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.locks import lock_key
from pindesk.auth.tokens import hash_token
from pindesk.errors import RateLimitedError
from pindesk.models import RateLimitEvent

RESEND_INTERVAL = timedelta(seconds=60)
MAX_MESSAGES_PER_HOUR = 5
# High, because a whole office can share one IP address.
MAX_USES_PER_IP_ADDRESS = 500


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def hash_key(self, subject: str) -> str:
        """Subjects such as email addresses are personal data, so only a hash is stored."""
        return hash_token(f"{self.name}:{subject}")


SubjectsByLimit = dict[RateLimit, str]


def create_resend_limit(name: str) -> RateLimit:
    return RateLimit(name, max_count=1, window=RESEND_INTERVAL)


def create_hourly_limit(name: str, max_count: int = MAX_MESSAGES_PER_HOUR) -> RateLimit:
    return RateLimit(name, max_count=max_count, window=timedelta(hours=1))


async def get_retry_after_seconds(
    session: AsyncSession, *, limit: RateLimit, subject: str, now: datetime
) -> int:
    """Return the seconds until `limit` allows `subject` another use; 0 if it does now."""
    blocked_until = await session.scalar(
        select(RateLimitEvent.expires_at)
        .where(RateLimitEvent.key_hash == limit.hash_key(subject), RateLimitEvent.expires_at > now)
        .order_by(RateLimitEvent.expires_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    return math.ceil((blocked_until - now).total_seconds()) if blocked_until else 0


async def validate_rate_limit(
    session: AsyncSession, *, limit: RateLimit, subject: str, now: datetime
) -> None:
    retry_after = await get_retry_after_seconds(session, limit=limit, subject=subject, now=now)
    if retry_after:
        raise RateLimitedError(
            f"limit={limit.name} allows {limit.max_count} per {limit.window}",
            retry_after_seconds=retry_after,
        )


async def consume_rate_limit(
    session: AsyncSession, *, limit: RateLimit, subject: str, now: datetime
) -> UUID:
    """Record one use and return its event id, or raise `RateLimitedError`.

    The use counts only if the caller's transaction commits.
    """
    key_hash = limit.hash_key(subject)
    # Without the lock, concurrent requests would all see the same count.
    await lock_key(session, key=key_hash)
    await validate_rate_limit(session, limit=limit, subject=subject, now=now)
    event = RateLimitEvent(id=uuid4(), key_hash=key_hash, expires_at=now + limit.window)
    session.add(event)
    return event.id


async def get_longest_retry_after_seconds(
    session: AsyncSession, *, limits: SubjectsByLimit, now: datetime
) -> int:
    return max(
        [
            await get_retry_after_seconds(session, limit=limit, subject=subject, now=now)
            for limit, subject in limits.items()
        ]
    )


async def consume_rate_limits(
    session: AsyncSession, *, limits: SubjectsByLimit, now: datetime
) -> None:
    """Record one use of each limit. A refusal reports the time until all of them allow one."""
    retry_after = await get_longest_retry_after_seconds(session, limits=limits, now=now)
    if retry_after:
        raise RateLimitedError(
            f"one of limits={[limit.name for limit in limits]} is exhausted",
            retry_after_seconds=retry_after,
        )
    for limit, subject in limits.items():
        await consume_rate_limit(session, limit=limit, subject=subject, now=now)


async def refund_rate_limit(session: AsyncSession, *, event_id: UUID) -> None:
    await session.execute(delete(RateLimitEvent).where(RateLimitEvent.id == event_id))


async def clear_rate_limit(session: AsyncSession, *, limit: RateLimit, subject: str) -> None:
    key_hash = limit.hash_key(subject)
    await session.execute(delete(RateLimitEvent).where(RateLimitEvent.key_hash == key_hash))
