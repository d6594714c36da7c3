"""Turns the failures that an operator can fix into messages without a traceback."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import ProgrammingError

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


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        sys.exit(format_validation_error(error))
    except ApiError as error:
        sys.exit(error.message)
    except ProgrammingError as error:
        sys.exit(
            f"The database refused a statement: {error.orig}\nHas `pindesk migrate` succeeded?"
        )
    except CONNECTION_ERRORS as error:
        sys.exit(f"Cannot connect to the database at DATABASE_URL: {error!r}")
