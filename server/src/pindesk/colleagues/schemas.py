import datetime as dt
from uuid import UUID

from pydantic import Field

from pindesk.pagination import Cursor
from pindesk.schemas import Schema, SearchText, TimeOfDay


class VisibilityRequest(Schema):
    visible_to_colleagues: bool


class ColleagueQuery(Schema):
    search: SearchText = Field(default="", description="Words of a name, in any case or order.")
    cursor: Cursor = None


class ColleagueBookingQuery(ColleagueQuery):
    date: dt.date
    location_id: UUID


class Colleague(Schema):
    id: UUID
    name: str
    is_favorite: bool


class ColleaguePage(Schema):
    items: list[Colleague]
    next_cursor: str | None


class ColleagueBooking(Schema):
    desk_id: UUID
    desk_label: str
    desk_x: float
    desk_y: float
    floor_id: UUID
    floor_name: str
    start: TimeOfDay
    end: TimeOfDay


class ColleagueWithBookings(Colleague):
    bookings: list[ColleagueBooking] = Field(description="At least one, earliest first.")


class ColleagueBookingPage(Schema):
    items: list[ColleagueWithBookings]
    next_cursor: str | None
    total_count: int = Field(description="The matching colleagues on all pages.")
