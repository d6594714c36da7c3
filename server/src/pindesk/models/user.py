from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base, UuidPrimaryKey, create_enum_type


class UserRole(StrEnum):
    EMPLOYEE = "employee"
    ADMIN = "admin"


class UserStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    DISABLED = "disabled"


class User(Base):
    """Deleting a user deletes their credentials and favourites, and unlinks their bookings."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    mobile: Mapped[str]
    # NULL matches no password.
    password_hash: Mapped[str | None]
    email_verified: Mapped[bool] = mapped_column(default=False)
    mobile_verified: Mapped[bool] = mapped_column(default=False)
    role: Mapped[UserRole] = mapped_column(create_enum_type(UserRole), default=UserRole.EMPLOYEE)
    status: Mapped[UserStatus] = mapped_column(
        create_enum_type(UserStatus), default=UserStatus.PENDING
    )
    # NULL until the user has answered, so that the app asks once.
    visible_to_colleagues: Mapped[bool | None]
    created_at: Mapped[datetime]
