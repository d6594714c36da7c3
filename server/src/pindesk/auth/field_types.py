"""The validated field types of account requests."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_MOBILE_LENGTH = 40
MAX_TOKEN_LENGTH = 200
OTP_LENGTH = 6


def require_letter_and_digit(password: str) -> str:
    if not (any(map(str.isalpha, password)) and any(map(str.isdecimal, password))):
        raise PydanticCustomError("weak_password", "value needs at least one letter and one digit")
    return password


def normalize_mobile(value: str) -> str:
    """Convert a number as people type it, such as "+44 (0)7700 900-123", to E.164."""
    if "+" not in value:
        raise PydanticCustomError(
            "missing_country_code", "value must start with + and a country code"
        )
    invalid_error = PydanticCustomError("invalid_mobile", "value is not a possible phone number")
    try:
        number = phonenumbers.parse(value)
    except phonenumbers.NumberParseException as error:
        raise invalid_error from error
    result = phonenumbers.is_possible_number_with_reason(number)
    # The parser reads letters as keypad digits or as an extension.
    if result != phonenumbers.ValidationResult.IS_POSSIBLE or any(map(str.isalpha, value)):
        raise invalid_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(require_letter_and_digit),
]
MobileNumber = Annotated[
    str, StringConstraints(max_length=MAX_MOBILE_LENGTH), AfterValidator(normalize_mobile)
]
OtpCode = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=f"^[0-9]{{{OTP_LENGTH}}}$")
]
Token = Annotated[str, StringConstraints(max_length=MAX_TOKEN_LENGTH)]
