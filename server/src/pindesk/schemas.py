"""The base class and field types of request and response bodies."""

import re
import unicodedata
from datetime import time
from typing import Annotated

from email_validator import SPECIAL_USE_DOMAIN_NAMES, EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
CONTROL_AND_LINE_BREAK_CATEGORIES = {"Cc", "Zl", "Zp"}
MAX_EMAIL_LENGTH = 254
MAX_NAME_LENGTH = 100
MAX_NOTE_LENGTH = 200

# The validator rejects these by default, but intranet and staging mail servers deliver to them.
SPECIAL_USE_DOMAIN_NAMES.remove("local")
SPECIAL_USE_DOMAIN_NAMES.remove("test")


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        # Inputs include passwords and tokens, which must stay out of logged errors.
        hide_input_in_errors=True,
    )


def parse_time_of_day(value: object) -> time:
    if isinstance(value, time):
        return value
    if not isinstance(value, str) or not re.fullmatch(TIME_OF_DAY_PATTERN, value):
        raise PydanticCustomError("invalid_time", "value is not a time in HH:mm format")
    return time.fromisoformat(value)


def format_time_of_day(value: time) -> str:
    return value.isoformat("minutes")


def reject_control_characters(value: str) -> str:
    """PostgreSQL cannot store NUL, and a line break is not valid in an email header."""
    if any(unicodedata.category(char) in CONTROL_AND_LINE_BREAK_CATEGORIES for char in value):
        raise PydanticCustomError("invalid_characters", "value contains a control character")
    return value


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "value is not an email address") from error


TimeOfDay = Annotated[
    time,
    BeforeValidator(parse_time_of_day),
    PlainSerializer(format_time_of_day, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_OF_DAY_PATTERN, "examples": ["09:00"]}),
]

# Pydantic itself rejects lone surrogates in any string that has StringConstraints.
SINGLE_LINE = AfterValidator(reject_control_characters)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    SINGLE_LINE,
]
Note = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NOTE_LENGTH),
    SINGLE_LINE,
]
SearchText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), SINGLE_LINE
]
EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
]
