from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base, UuidPrimaryKey, create_enum_type


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    token_hash: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class LinkPurpose(StrEnum):
    EMAIL_VERIFICATION = "emailVerification"
    PASSWORD_RESET = "passwordReset"


class LinkToken(Base):
    __tablename__ = "link_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[LinkPurpose] = mapped_column(create_enum_type(LinkPurpose))
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class OtpSession(Base):
    __tablename__ = "otp_sessions"

    request_id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    mobile: Mapped[str]
    code_hash: Mapped[str]
    attempts: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class RateLimitEvent(Base):
    """One use of a rate limit, which counts against it until `expires_at`."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[UuidPrimaryKey]
    key_hash: Mapped[str]
    expires_at: Mapped[datetime]
