from enum import StrEnum

from pydantic import Field

from pindesk.auth.field_types import MobileNumber, NewPassword, OtpCode, Password, Token
from pindesk.schemas import EmailAddress, Name, Schema
from pindesk.users.schemas import User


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
