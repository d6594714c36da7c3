from http import HTTPStatus

from pindesk.errors import (
    ApiError,
    ConflictError,
    ForbiddenError,
    UnauthenticatedError,
    ValidationFailedError,
)


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalidCredentials"


class AccountDisabledError(ForbiddenError):
    code = "accountDisabled"


class WrongPasswordError(ValidationFailedError):
    """Not a 401, which would make the app end its session."""

    code = "wrongPassword"


class DomainNotAllowedError(ValidationFailedError):
    code = "domainNotAllowed"
    field = "email"


class EmailTakenError(ConflictError):
    code = "emailTaken"
    field = "email"


class AlreadyVerifiedError(ConflictError):
    code = "alreadyVerified"


class WrongOtpError(ValidationFailedError):
    code = "wrongOtp"
    field = "code"


class OtpExpiredError(ValidationFailedError):
    code = "otpExpired"
    field = "code"


class OtpAttemptsExceededError(ValidationFailedError):
    code = "otpAttemptsExceeded"
    field = "code"


class SmsNotSentError(ApiError):
    """Not a 5xx, which the app reports as an outage of Pindesk itself."""

    status_code = HTTPStatus.FAILED_DEPENDENCY
    code = "smsNotSent"


class InvalidLinkError(ValidationFailedError):
    code = "linkInvalid"


class ExpiredLinkError(InvalidLinkError):
    code = "linkExpired"


class UsedLinkError(InvalidLinkError):
    code = "linkUsed"


class LinkUserMismatchError(ForbiddenError):
    code = "linkUserMismatch"
