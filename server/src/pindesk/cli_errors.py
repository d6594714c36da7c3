"""Turns the failures that an operator can fix into messages without a traceback."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from alembic.util import CommandError, DatabaseNotAtHead
from asyncpg import UndefinedTableError
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError

from pindesk.config import Config, DatabaseConfig
from pindesk.error_responses import CONNECTION_ERRORS
from pindesk.errors import ApiError


def format_error_detail(detail: ErrorDetails, *, is_environment: bool) -> str:
    if not detail["loc"]:
        return detail["msg"]
    field = str(detail["loc"][0])
    name = field.upper() if is_environment else f"--{field}"
    return f"{name}: {detail['msg']}"


def format_validation_error(error: ValidationError) -> str:
    is_environment = error.title in (Config.__name__, DatabaseConfig.__name__)
    return "\n".join(
        format_error_detail(detail, is_environment=is_environment) for detail in error.errors()
    )


def format_database_error(error: BaseException) -> str:
    if isinstance(error, UndefinedTableError):
        return "The database has no schema. Run `pindesk migrate` first."
    return f"Cannot use the database at DATABASE_URL: {error!r}"


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        sys.exit(format_validation_error(error))
    except ApiError as error:
        sys.exit(error.message)
    except DatabaseNotAtHead:
        sys.exit("The database schema is out of date. Run `pindesk migrate` first.")
    except CommandError as error:
        sys.exit(f"The database schema belongs to another version of Pindesk: {error}")
    except DBAPIError as error:
        sys.exit(format_database_error(error.driver_exception))
    except CONNECTION_ERRORS as error:
        sys.exit(format_database_error(error))
