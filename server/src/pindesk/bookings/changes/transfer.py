from dataclasses import replace
from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings import errors, rules, slots
from pindesk.bookings.emails import BookingEmail, queue_booking_emails
from pindesk.bookings.locks import lock_own_booking, lock_users
from pindesk.bookings.visibility import get_visible_colleague
from pindesk.models import Booking, BookingStatus, EmailType, OrganizationSettings, User

SENDER_EMAIL = BookingEmail(EmailType.TRANSFERRED, "transfer_sent", calendar_method="CANCEL")
RECIPIENT_EMAIL = BookingEmail(
    EmailType.TRANSFERRED, "transfer_received", calendar_method="PUBLISH"
)


def validate_transfer(*, booking: Booking, slot: slots.Slot, state: slots.SlotState) -> None:
    if booking.status == BookingStatus.CHECKED_IN:
        raise errors.AlreadyCheckedInError(f"booking_id={booking.id} cannot be transferred")
    if state.has_user_overlap:
        raise errors.ColleagueAlreadyBookedError(
            f"colleague_id={slot.user_id} has an overlapping booking"
        )
    slots.validate_slot_state(slot=slot, state=state)


async def transfer_booking(
    session: AsyncSession,
    *,
    booking_id: UUID,
    user: User,
    colleague_id: UUID,
    settings: OrganizationSettings,
    now: datetime,
) -> None:
    """Make a booking the colleague's own, in a new group so that their overlap rule applies.

    A repeat succeeds and sends no second email.
    """
    await lock_users(session, condition=User.id.in_([user.id, colleague_id]))
    colleague = await get_visible_colleague(session, user_id=user.id, colleague_id=colleague_id)
    owner_id = await session.scalar(select(Booking.user_id).where(Booking.id == booking_id))
    if owner_id == colleague_id:
        return
    current_slot = await slots.load_own_slot(session, booking_id=booking_id, user_id=user.id)
    slot = replace(current_slot, user_id=colleague_id, group_id=uuid4())
    state = await slots.lock_slot(session, slot=slot)
    booking = await lock_own_booking(session, booking_id=booking_id, user_id=user.id)
    rules.validate_changeable(booking=booking, settings=settings, now=now)
    validate_transfer(booking=booking, slot=slot, state=state)

    queue_email_to_owner = partial(
        queue_booking_emails,
        session,
        booking_ids=[booking_id],
        context={
            "sender_name": user.name,
            "recipient_name": colleague.name,
            "check_in_after_min": settings.check_in_after_min,
        },
        settings=settings,
        now=now,
    )
    booking.calendar_sequence += 1
    await queue_email_to_owner(email=SENDER_EMAIL)
    booking.user_id = slot.user_id
    booking.group_id = slot.group_id
    [email_log] = await queue_email_to_owner(email=RECIPIENT_EMAIL)
    booking.confirmation_email_id = email_log.id
