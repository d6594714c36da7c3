from typing import Literal
from uuid import UUID

from pydantic import Field

from pindesk.models import UserRole, UserStatus
from pindesk.pagination import Cursor
from pindesk.schemas import Schema, SearchText


class UserSummary(Schema):
    id: UUID
    name: str
    email: str
    role: UserRole
    status: UserStatus


class UserQuery(Schema):
    search: SearchText = Field(default="", description="Words of the name or the email address.")
    role: UserRole | None = None
    status: UserStatus | None = None
    cursor: Cursor = None


class UserPage(Schema):
    items: list[UserSummary]
    next_cursor: str | None
    total_count: int = Field(description="The number of items on all pages.")


class UserAccessUpdate(Schema):
    role: UserRole | None = None
    status: Literal[UserStatus.ACTIVE, UserStatus.DISABLED] | None = Field(
        default=None, description="An unverified user who is enabled becomes pending, not active."
    )
