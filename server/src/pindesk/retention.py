"""Background jobs that erase personal data once it has served its purpose."""

from datetime import date, datetime, time, timedelta

from sqlalchemy import delete, exists, func, select, update

from pindesk.bookings.conditions import IS_ACTIVE, has_id_in
from pindesk.context import AppContext
from pindesk.models import Booking, EmailLog, OrganizationSettings, User, UserSession, UserStatus
from pindesk.organization.local_time import to_instant, to_local_date
from pindesk.organization.settings import load_settings

UNLINK_BATCH_SIZE = 2000
PENDING_USER_RETENTION = timedelta(days=7)
EMAIL_LOG_RETENTION = timedelta(days=90)


def get_first_retained_date(settings: OrganizationSettings, *, now: datetime) -> date | None:
    """Return the earliest booking date that stays linked, or None if retention is off."""
    if settings.retention_days is None:
        return None
    return to_local_date(now, timezone=settings.timezone) - timedelta(days=settings.retention_days)


async def unlink_expired_bookings(context: AppContext) -> bool:
    """Unlink one batch of bookings from their users. Reports read none of the erased columns."""
    async with context.session_factory.begin() as session:
        settings = await load_settings(session)
        first_retained_date = get_first_retained_date(settings, now=context.clock.now())
        if first_retained_date is None:
            return False
        result = await session.scalars(
            select(Booking.id)
            .where(Booking.user_id.is_not(None), Booking.date < first_retained_date, ~IS_ACTIVE)
            .limit(UNLINK_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        booking_ids = result.all()
        await session.execute(
            update(Booking)
            .where(has_id_in(booking_ids))
            .values(
                user_id=None,
                # Both ids are shared with the group's later bookings, which still have a user.
                group_id=func.gen_random_uuid(),
                confirmation_email_id=None,
                # Free text, which may name the user.
                cancellation_note=None,
            )
        )
    return len(booking_ids) == UNLINK_BATCH_SIZE


async def purge_abandoned_registrations(context: AppContext) -> None:
    cutoff = context.clock.now() - PENDING_USER_RETENTION
    has_recent_session = exists().where(
        UserSession.user_id == User.id, UserSession.last_used_at > cutoff
    )
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(User).where(
                User.status == UserStatus.PENDING, User.created_at <= cutoff, ~has_recent_session
            )
        )


async def purge_old_emails(context: AppContext) -> None:
    now = context.clock.now()
    cutoff = now - EMAIL_LOG_RETENTION
    async with context.session_factory.begin() as session:
        settings = await load_settings(session)
        first_retained_date = get_first_retained_date(settings, now=now)
        if first_retained_date is not None:
            # An email names its recipient and their bookings, so it must not outlast the link.
            retention_start = to_instant(first_retained_date, time.min, timezone=settings.timezone)
            cutoff = max(cutoff, retention_start)
        await session.execute(
            delete(EmailLog).where(EmailLog.created_at < cutoff, EmailLog.next_attempt_at.is_(None))
        )
