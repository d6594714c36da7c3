"""One confirmation email per booking group, although each pair commits on its own."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import schemas
from pindesk.bookings.conditions import IS_ACTIVE
from pindesk.bookings.emails import BookingEmail, BookingSummary, queue_booking_email
from pindesk.bookings.queries import SELECT_BOOKING_DETAILS, build_booking_response
from pindesk.context import AppContext
from pindesk.models import Booking, EmailType, OrganizationSettings, User
from pindesk.organization.settings import load_settings

CONFIRMATION_EMAIL = BookingEmail(EmailType.BOOKED, "booking_confirmed", calendar_method="PUBLISH")
CONFIRMATION_TIMEOUT = timedelta(minutes=1)

IS_UNCONFIRMED = IS_ACTIVE & Booking.confirmation_email_id.is_(None)

# SQLAlchemy would add a parameter that is named after a column to the UPDATE's SET clause.
_locked_bookings = (
    SELECT_BOOKING_DETAILS.add_columns(IS_UNCONFIRMED.label("was_unconfirmed"))
    .where(Booking.user_id == bindparam("owner_id"))
    .where(Booking.group_id == bindparam("booking_group_id"))
    .order_by(Booking.id)
    .with_for_update(of=Booking)
    .cte("locked_bookings")
)
_mark_confirmed = (
    update(Booking)
    .where(Booking.id == _locked_bookings.c.id, _locked_bookings.c.was_unconfirmed)
    .values(confirmation_email_id=bindparam("email_id"))
)
LOCK_AND_CONFIRM_GROUP = select(_locked_bookings).add_cte(_mark_confirmed.cte())


async def confirm_group(
    session: AsyncSession,
    *,
    user: User,
    group_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> list[schemas.Booking]:
    """Queue one email for the group's unconfirmed bookings, and return all of its bookings."""
    email_id = uuid4()
    connection = await session.connection()
    result = await connection.execute(
        LOCK_AND_CONFIRM_GROUP,
        {"owner_id": user.id, "booking_group_id": group_id, "email_id": email_id},
    )
    rows = result.mappings().all()
    unconfirmed = [BookingSummary(**row) for row in rows if row["was_unconfirmed"]]
    if unconfirmed:
        email_log = queue_booking_email(
            session,
            email=CONFIRMATION_EMAIL,
            user=user,
            bookings=unconfirmed,
            context={"check_in_after_min": settings.check_in_after_min},
            timezone=settings.timezone,
            now=now,
        )
        email_log.id = email_id
    return [build_booking_response(row, settings=settings) for row in rows]


async def queue_overdue_confirmations(context: AppContext) -> None:
    """Confirm the bookings of a request whose process died before it queued the email."""
    now = context.clock.now()
    async with context.session_factory() as session:
        settings = await load_settings(session)
        groups = await session.execute(
            select(User, Booking.group_id)
            .join_from(Booking, User)
            .where(IS_UNCONFIRMED, Booking.created_at <= now - CONFIRMATION_TIMEOUT)
            .distinct()
        )
        for user, group_id in groups:
            await confirm_group(session, user=user, group_id=group_id, settings=settings, now=now)
            await session.commit()
