from datetime import timedelta

from sqlalchemy import delete

from pindesk.auth.sessions import SESSION_LIFETIME
from pindesk.context import AppContext
from pindesk.models import LinkToken, OtpSession, RateLimitEvent, UserSession

# Until then, an old link or code is reported as expired or used, not as unknown.
EXPIRED_SECRET_RETENTION = timedelta(days=30)


async def purge_expired_credentials(context: AppContext) -> None:
    now = context.clock.now()
    statements = [
        delete(UserSession).where(UserSession.last_used_at <= now - SESSION_LIFETIME),
        delete(LinkToken).where(LinkToken.expires_at <= now - EXPIRED_SECRET_RETENTION),
        delete(OtpSession).where(OtpSession.expires_at <= now - EXPIRED_SECRET_RETENTION),
        delete(RateLimitEvent).where(RateLimitEvent.expires_at <= now),
    ]
    for statement in statements:
        async with context.session_factory.begin() as session:
            await session.execute(statement)
