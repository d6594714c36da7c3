from collections.abc import Mapping
from datetime import datetime
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.context import AppContext
from pindesk.mail.calendar import CalendarData
from pindesk.models import EmailLog, EmailStatus, EmailType, User

HAS_FINALLY_FAILED = (EmailLog.status == EmailStatus.FAILED) & EmailLog.next_attempt_at.is_(None)


def queue_email(
    session: AsyncSession,
    *,
    user: User,
    email_type: EmailType,
    template: str,
    context: Mapping[str, object] | None = None,
    secret: str | None = None,
    calendar: CalendarData | None = None,
    booking_group_id: UUID | None = None,
    now: datetime,
) -> EmailLog:
    """Add an email to the outbox. It is sent only if the caller's transaction commits.

    `template` names a file of `mail/templates/emails`, which receives `context`, the user's `name`,
    `public_url` and `secret`. A link token goes in `secret`, never in `context`: such an email is
    sent first, and the secret is erased afterwards.
    """
    email_log = EmailLog(
        id=uuid4(),
        user_id=user.id,
        booking_group_id=booking_group_id,
        type=email_type,
        recipient=user.email,
        template=template,
        context=to_jsonable_python({"name": user.name, **(context or {})}, by_alias=False),
        calendar=to_jsonable_python(calendar),
        secret=secret,
        created_at=now,
        next_attempt_at=now,
    )
    session.add(email_log)
    return email_log


async def purge_emails_of_deleted_users(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(EmailLog).where(EmailLog.user_id.is_(None), EmailLog.next_attempt_at.is_(None))
        )
