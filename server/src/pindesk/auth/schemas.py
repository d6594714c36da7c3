from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from pindesk.auth.field_types import MobileNumber, NewPassword, OtpCode, Password, Token
from pindesk.models import UserRole, UserStatus
from pindesk.schemas import EmailAddress, Name, Schema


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


class SignInRequest(Schema):
    email: EmailAddress
    password: Password


class SessionResponse(Schema):
    token: str
    user: User


class RegistrationRequest(Schema):
    name: Name
    email: EmailAddress
    mobile: MobileNumber
    password: NewPassword


class OtpRequest(Schema):
    code: OtpCode


class MobileRequest(Schema):
    mobile: MobileNumber


class EmailRequest(Schema):
    email: EmailAddress


class EmailVerificationRequest(Schema):
    token: Token
    password: Password | None = Field(
        default=None, description="Required unless the request has the same user's session."
    )


class OtpState(StrEnum):
    VALID = "valid"
    EXPIRED = "expired"
    ATTEMPTS_EXCEEDED = "attemptsExceeded"
    NOT_SENT = "notSent"


class VerificationStatus(Schema):
    otp_state: OtpState
    sms_resend_after_seconds: int
    email_resend_after_seconds: int


class PasswordResetRequest(Schema):
    token: Token
    password: NewPassword


class PasswordUpdateRequest(Schema):
    current_password: Password
    new_password: NewPassword
