"""Converts every exception to the one error body, `ErrorResponse`."""

import logging
from http import HTTPStatus

from asyncpg import InterfaceError, InternalClientError, PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ConfigDict, Field, RootModel
from pydantic.alias_generators import to_camel
from pydantic.config import JsonDict
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pindesk import errors
from pindesk.errors import ApiError
from pindesk.schemas import Schema

logger = logging.getLogger(__name__)

# SQLAlchemy wraps the driver's errors in DBAPIError, except while it sets up a new connection.
CONNECTION_ERRORS = (OSError, PoolTimeoutError, PostgresError, InterfaceError, InternalClientError)

ERROR_CLASSES_BY_STATUS: dict[int, type[ApiError]] = {
    HTTPStatus.NOT_FOUND: errors.NotFoundError,
    HTTPStatus.METHOD_NOT_ALLOWED: errors.MethodNotAllowedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: errors.PayloadTooLargeError,
}


def add_error_codes(json_schema: JsonDict) -> None:
    json_schema["enum"] = [*sorted(ApiError.collect_codes())]


class ErrorCode(RootModel[str]):
    model_config = ConfigDict(json_schema_extra=add_error_codes)


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = Field(
        default=None, description="A machine code for each invalid request field."
    )
    count: int | None = Field(default=None, description="How many records block the action.")
    attempts_left: int | None = None
    retry_after_seconds: int | None = None


def convert_validation_error(error: RequestValidationError) -> ApiError:
    fields: dict[str, str] = {}
    messages: dict[str, str] = {}
    for detail in error.errors():
        # A location such as ("body", "dates", 0) belongs to the field "dates".
        field = next(part for part in reversed(detail["loc"]) if isinstance(part, str))
        fields.setdefault(field, to_camel(detail["type"]))
        messages.setdefault(field, f"{field}: {detail['msg']}")
    return errors.ValidationFailedError("; ".join(messages.values()), fields=fields)


def is_database_unavailable(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        # A refused connection attempt has no statement.
        return error.connection_invalidated or error.statement is None
    return isinstance(error, CONNECTION_ERRORS)


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, HTTPException):
        return ERROR_CLASSES_BY_STATUS.get(error.status_code, errors.BadRequestError)(error.detail)
    logger.error("Request failed", exc_info=error)
    if is_database_unavailable(error):
        return errors.ServiceUnavailableError("the database is unavailable")
    return ApiError("unexpected database error")


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error).model_dump(by_alias=True, exclude_none=True)
    response = JSONResponse(body, status_code=error.status_code)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    response = build_error_response(convert_exception(exception))
    if isinstance(exception, HTTPException) and exception.headers:
        response.headers.update(exception.headers)
    return response


async def handle_unexpected_exception(_request: Request, _exception: Exception) -> JSONResponse:
    """Starlette raises the exception again after this handler, and Uvicorn logs it."""
    return build_error_response(ApiError("unexpected server error"))


def register_error_handler(app: FastAPI) -> None:
    expected_classes = (ApiError, RequestValidationError, HTTPException, DBAPIError)
    for exception_class in (*expected_classes, *CONNECTION_ERRORS):
        app.add_exception_handler(exception_class, handle_exception)
    app.add_exception_handler(Exception, handle_unexpected_exception)
