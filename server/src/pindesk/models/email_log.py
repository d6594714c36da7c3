from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base, UuidPrimaryKey, create_enum_type


class EmailType(StrEnum):
    """The action behind an email. One action can have several templates."""

    REGISTER = "register"
    RESET = "reset"
    ACCOUNT_CHANGED = "accountChanged"
    BOOKED = "booked"
    CANCELLED = "cancelled"
    CHECKED_IN = "checkedIn"
    NO_SHOW = "noShow"
    RESCHEDULED = "rescheduled"
    TRANSFERRED = "transferred"


class EmailStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class EmailLog(Base):
    """The outbox. A row has finally failed when it is `failed` and has no `next_attempt_at`."""

    __tablename__ = "email_logs"

    id: Mapped[UuidPrimaryKey]
    # The order of queueing, which equal timestamps would leave open.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # NULL after the account is deleted; the row is then purged once no attempt is left.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    booking_group_id: Mapped[UUID | None]
    type: Mapped[EmailType] = mapped_column(create_enum_type(EmailType))
    recipient: Mapped[str]
    template: Mapped[str]
    context: Mapped[dict[str, object]] = mapped_column(JSONB)
    calendar: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    # Erased once the email is sent or has finally failed.
    secret: Mapped[str | None]
    status: Mapped[EmailStatus] = mapped_column(
        create_enum_type(EmailStatus), default=EmailStatus.QUEUED
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    next_attempt_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]


Index(
    "ix_email_logs_pending",
    EmailLog.secret.is_(None),
    EmailLog.sequence_number,
    postgresql_where=EmailLog.next_attempt_at.is_not(None),
)
