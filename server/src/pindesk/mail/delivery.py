"""The job that sends the outbox. Delivery is at least once."""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlalchemy import select

from pindesk.context import AppContext
from pindesk.mail.rendering import build_message
from pindesk.mail.smtp import send_message
from pindesk.models import EmailLog, EmailStatus

logger = logging.getLogger(__name__)

RETRY_DELAYS = (timedelta(seconds=30), timedelta(minutes=5), timedelta(minutes=30))


def record_success(email_log: EmailLog, *, now: datetime) -> None:
    email_log.status = EmailStatus.SENT
    email_log.sent_at = now
    email_log.next_attempt_at = None
    email_log.secret = None


def record_failure(email_log: EmailLog, *, error: Exception, now: datetime) -> None:
    email_log.status = EmailStatus.FAILED
    email_log.last_error = f"{type(error).__name__}: {error}"
    if email_log.attempt_count <= len(RETRY_DELAYS):
        email_log.next_attempt_at = now + RETRY_DELAYS[email_log.attempt_count - 1]
        return
    email_log.next_attempt_at = None
    email_log.secret = None


async def deliver_email(context: AppContext, email_log: EmailLog) -> None:
    email_log.attempt_count += 1
    try:
        message = await asyncio.to_thread(build_message, email_log, config=context.config)
        await send_message(message, config=context.config)
    except Exception as error:
        # Any error counts as an attempt, so that one bad email cannot block the outbox.
        record_failure(email_log, error=error, now=context.clock.now())
        logger.warning(
            "Delivery failed: email_id=%s attempt=%d error=%s",
            email_log.id,
            email_log.attempt_count,
            type(error).__name__,
        )
    else:
        record_success(email_log, now=context.clock.now())


async def deliver_next_email(context: AppContext) -> bool:
    """Send the oldest due email, links first, and return whether there was one."""
    # A first attempt is always due, even if the clock of the process that queued it is ahead.
    is_due = (EmailLog.attempt_count == 0) | (EmailLog.next_attempt_at <= context.clock.now())
    # The row stays locked while it is sent: other processes skip it, and a crash unlocks it.
    statement = (
        select(EmailLog)
        .where(EmailLog.next_attempt_at.is_not(None), is_due)
        .order_by(EmailLog.secret.is_(None), EmailLog.sequence_number)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        email_log = await session.scalar(statement)
        if email_log is None:
            return False
        await deliver_email(context, email_log)
        return True
