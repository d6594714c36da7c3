from datetime import datetime
from uuid import UUID

from pydantic import Field

from pindesk.auth.field_types import Password
from pindesk.models import UserRole, UserStatus
from pindesk.schemas import Schema


class User(Schema):
    id: UUID
    name: str
    email: str
    mobile: str
    email_verified: bool
    mobile_verified: bool
    role: UserRole
    status: UserStatus
    visible_to_colleagues: bool | None = Field(description="Null until the user has answered.")
    created_at: datetime


class AccountDeletionRequest(Schema):
    password: Password
