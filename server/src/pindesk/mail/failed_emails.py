"""Emails that have no delivery attempt left. Their content is never returned."""

from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, Field
from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.mail.outbox import HAS_FINALLY_FAILED
from pindesk.models import EmailLog, EmailType
from pindesk.pagination import PAGE_SIZE, decode_cursor, split_page
from pindesk.schemas import Schema


class FailedEmail(Schema):
    id: UUID
    recipient: str
    type: EmailType
    attempt_count: int
    last_error: str | None
    created_at: datetime


class FailedEmailPage(Schema):
    items: list[FailedEmail]
    next_cursor: str | None
    total_count: int = Field(description="The number of items on all pages.")


class FailedEmailSortKey(Schema):
    # An offset can put a valid local time outside the range that converts to UTC.
    created_at: AwareDatetime = Field(
        gt=datetime.min.replace(tzinfo=UTC), lt=datetime.max.replace(tzinfo=UTC)
    )
    id: UUID


async def get_failed_email_page(session: AsyncSession, *, cursor: str | None) -> FailedEmailPage:
    statement = (
        select(EmailLog)
        .where(HAS_FINALLY_FAILED)
        .order_by(EmailLog.created_at.desc(), EmailLog.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        key = decode_cursor(cursor, key_class=FailedEmailSortKey)
        row_key = tuple_(EmailLog.created_at, EmailLog.id)
        statement = statement.where(row_key < (key.created_at, key.id))
    emails = [FailedEmail.model_validate(row) for row in await session.scalars(statement)]
    items, next_cursor = split_page(emails, key_class=FailedEmailSortKey)
    total_count = await session.scalar(select(func.count()).where(HAS_FINALLY_FAILED))
    return FailedEmailPage(items=items, next_cursor=next_cursor, total_count=total_count)
