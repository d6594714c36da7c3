from datetime import time
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from pindesk.organization.schemas import BookingRules
from pindesk.organization.time_steps import TIME_STEP_MINUTES
from pindesk.schemas import MAX_EMAIL_LENGTH, Name, Schema, TimeOfDay, normalize_email


def normalize_domain(value: str) -> str:
    """Normalize `value` as part of an address, so that it equals a registering user's domain."""
    try:
        address = normalize_email(f"user@{value.removeprefix('@')}")
    except PydanticCustomError as error:
        raise PydanticCustomError("invalid_domain", "value is not an email domain") from error
    return address.removeprefix("user@")


def validate_time_step(value: time) -> time:
    if value.minute % TIME_STEP_MINUTES:
        raise PydanticCustomError("invalid_time_step", "value is not on a 15-minute step")
    return value


SORTED_AND_DISTINCT = AfterValidator(lambda values: sorted(set(values)))

Domain = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_domain),
]
Domains = Annotated[list[Domain], Field(max_length=100), SORTED_AND_DISTINCT]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]
IsoWeekdays = Annotated[list[IsoWeekday], Field(min_length=1, max_length=7), SORTED_AND_DISTINCT]
SlotTime = Annotated[TimeOfDay, AfterValidator(validate_time_step)]


class AdminSettings(BookingRules):
    allowed_domains: list[str]
    retention_days: int | None = Field(
        description="Bookings older than this are unlinked from their users. Null keeps them."
    )


class SettingsUpdate(Schema):
    """An omitted or null field is unchanged, except that a null `retentionDays` turns it off."""

    allowed_domains: Domains | None = None
    open_time: SlotTime | None = None
    close_time: SlotTime | None = None
    bookable_weekdays: IsoWeekdays | None = None
    horizon_days: int | None = Field(default=None, ge=1, le=365)
    max_desks_per_booking: int | None = Field(default=None, ge=1, le=50)
    min_booking_minutes: int | None = Field(
        default=None, ge=15, le=720, multiple_of=TIME_STEP_MINUTES
    )
    check_in_before_min: int | None = Field(default=None, ge=0, le=240)
    check_in_after_min: int | None = Field(default=None, ge=5, le=240)
    timezone: Name | None = None
    retention_days: int | None = Field(default=None, ge=30, le=3650)
