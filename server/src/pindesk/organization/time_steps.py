"""The grid that booking hours and bookings lie on."""

from datetime import time

TIME_STEP_MINUTES = 15
MINUTES_PER_HOUR = 60


def to_minute_of_day(value: time) -> int:
    return value.hour * MINUTES_PER_HOUR + value.minute
