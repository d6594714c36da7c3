from datetime import datetime

from pydantic import Field

from pindesk.schemas import Schema, TimeOfDay


class BookingRules(Schema):
    open_time: TimeOfDay
    close_time: TimeOfDay
    bookable_weekdays: list[int] = Field(description="ISO weekdays: Monday is 1.")
    horizon_days: int
    max_desks_per_booking: int
    min_booking_minutes: int
    check_in_before_min: int
    check_in_after_min: int
    timezone: str


class Settings(BookingRules):
    server_time: datetime
