import datetime as dt

from pydantic import Field

from pindesk.bookings.schemas import Booking
from pindesk.pagination import Cursor
from pindesk.schemas import Note, Schema, SearchText


class FloorBooking(Booking):
    user_name: str | None = Field(description="Null once the booking is unlinked from its user.")
    user_email: str | None


class FloorBookingQuery(Schema):
    date: dt.date
    search: SearchText = Field(default="", description="Words of the owner's name or desk label.")
    cursor: Cursor = None


class FloorAttendance(Schema):
    """The counts for the whole floor and date, whatever the search."""

    expected_count: int
    checked_in_count: int = Field(description="Includes completed bookings.")
    no_show_count: int


class FloorBookingPage(Schema):
    items: list[FloorBooking]
    next_cursor: str | None
    attendance: FloorAttendance


class AdminCancellationRequest(Schema):
    reason: Note
