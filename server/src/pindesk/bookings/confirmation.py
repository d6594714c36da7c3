"""One confirmation email per booking group, although each pair commits on its own."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.conditions import IS_ACTIVE
from pindesk.bookings.emails import BookingEmail, queue_booking_emails
from pindesk.context import AppContext
from pindesk.models import Booking, EmailType, OrganizationSettings, User
from pindesk.organization.settings import load_settings

CONFIRMATION_EMAIL = BookingEmail(EmailType.BOOKED, "booking_confirmed", calendar_method="PUBLISH")
CONFIRMATION_TIMEOUT = timedelta(minutes=1)

IS_UNCONFIRMED = IS_ACTIVE & Booking.confirmation_email_id.is_(None)

LOCK_UNCONFIRMED_BOOKINGS = (
    select(Booking.id)
    .where(
        Booking.user_id == bindparam("user_id"),
        Booking.group_id == bindparam("group_id"),
        IS_UNCONFIRMED,
    )
    .order_by(Booking.id)
    .with_for_update()
)
MARK_BOOKINGS_CONFIRMED = (
    update(Booking)
    .where(Booking.id == any_(bindparam("booking_ids")))
    .values(confirmation_email_id=bindparam("email_id"))
    .execution_options(synchronize_session=False)
)


async def queue_confirmation(
    session: AsyncSession,
    *,
    user_id: UUID,
    group_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> None:
    """Queue one email for the group's active bookings that no email has confirmed yet."""
    group_key = {"user_id": user_id, "group_id": group_id}
    booking_ids = (await session.scalars(LOCK_UNCONFIRMED_BOOKINGS, group_key)).all()
    if not booking_ids:
        return
    [email_log] = await queue_booking_emails(
        session,
        email=CONFIRMATION_EMAIL,
        booking_ids=booking_ids,
        context={"check_in_after_min": settings.check_in_after_min},
        settings=settings,
        now=now,
    )
    await session.execute(
        MARK_BOOKINGS_CONFIRMED, {"booking_ids": booking_ids, "email_id": email_log.id}
    )


async def queue_overdue_confirmations(context: AppContext) -> None:
    """Confirm the bookings of a request whose process died before it queued the email."""
    now = context.clock.now()
    async with context.session_factory() as session:
        settings = await load_settings(session)
        groups = await session.execute(
            select(User.id, Booking.group_id)
            .join_from(Booking, User)
            .where(IS_UNCONFIRMED, Booking.created_at <= now - CONFIRMATION_TIMEOUT)
            .distinct()
        )
        for user_id, group_id in groups:
            await queue_confirmation(
                session, user_id=user_id, group_id=group_id, settings=settings, now=now
            )
            await session.commit()
