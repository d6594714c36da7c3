"""The base API error and the errors that belong to no domain.

A domain declares its own subclasses in its `errors.py`. Their codes reach the OpenAPI file's
`ErrorCode` enum without registration.
"""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    """An error response. `message` is for logs; the app turns `code` into the user's words."""

    status_code: ClassVar[HTTPStatus] = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ClassVar[str] = "internalError"
    # The camelCase request field at fault, reported as `fields: {field: code}`.
    field: ClassVar[str | None] = None

    def __init__(
        self,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        count: int | None = None,
        attempts_left: int | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.fields = {self.field: self.code} if self.field else fields
        self.count = count
        self.attempts_left = attempts_left
        self.retry_after_seconds = retry_after_seconds

    @classmethod
    def collect_codes(cls) -> set[str]:
        """Return the codes of this class and of all its imported descendants."""
        return {cls.code}.union(*(subclass.collect_codes() for subclass in cls.__subclasses__()))


class BadRequestError(ApiError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "badRequest"


class UnauthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "notFound"


class MethodNotAllowedError(ApiError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED
    code = "methodNotAllowed"


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payloadTooLarge"


class ValidationFailedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validationFailed"


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rateLimited"


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "serviceUnavailable"
