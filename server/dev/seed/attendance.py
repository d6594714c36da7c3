"""Decides who sits where on each day of the sample data."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from random import Random

from pindesk.models import Amenity, Desk, Floor, User

ATTENDANCE_BY_WEEKDAY = {1: 0.5, 2: 0.78, 3: 0.74, 4: 0.66, 5: 0.3}
POPULARITY_RANGE = (0.15, 1.1)
WINDOW_POPULARITY_BONUS = 0.2
# Leaves some desks free on every day of the horizon, so that a whole week can be booked.
ADVANCE_BOOKER_RATE = 0.7


@dataclass(frozen=True)
class DeskAssignment:
    """A user and the desk that they usually book."""

    user: User
    floor: Floor
    desk: Desk
    attendance_factor: float
    books_in_advance: bool


def assign_colleague(user: User, *, floor: Floor, desk: Desk, random: Random) -> DeskAssignment:
    bonus = WINDOW_POPULARITY_BONUS if Amenity.WINDOW in desk.amenities else 0
    return DeskAssignment(
        user,
        floor,
        desk,
        attendance_factor=random.triangular(*POPULARITY_RANGE, mode=1) + bonus,
        books_in_advance=random.random() < ADVANCE_BOOKER_RATE,
    )


def generate_attendance(
    assignments: Sequence[DeskAssignment], *, dates: Sequence[date], today: date, random: Random
) -> Iterator[tuple[date, DeskAssignment]]:
    for booking_date in dates:
        weekday_rate = ATTENDANCE_BY_WEEKDAY.get(booking_date.isoweekday(), 0)
        for assignment in assignments:
            if booking_date >= today and not assignment.books_in_advance:
                continue
            if random.random() < weekday_rate * assignment.attendance_factor:
                yield booking_date, assignment
