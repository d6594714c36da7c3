import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from pindesk.bookings.schemas import MAX_DATES_PER_REQUEST
from pindesk.models import Amenity
from pindesk.schemas import Schema, TimeOfDay


class AvailabilityQuery(Schema):
    dates: list[dt.date] = Field(min_length=1, max_length=MAX_DATES_PER_REQUEST)
    start: TimeOfDay | None = Field(default=None, description="Defaults to openTime.")
    end: TimeOfDay | None = Field(default=None, description="Defaults to closeTime.")


class DeskState(StrEnum):
    FREE = "free"
    BOOKED = "booked"
    MINE = "mine"
    DISABLED = "disabled"


class TimeRange(Schema):
    start: str = Field(examples=["09:00"])
    end: str = Field(examples=["17:00"])


class DeskAvailability(Schema):
    id: UUID
    label: str
    x: float
    y: float
    amenities: list[Amenity]
    state: DeskState
    booked_ranges: list[TimeRange] = Field(
        description="The distinct booked hours on the dates, inside the time window or not."
    )
    booking_id: UUID | None = Field(description="The caller's earliest booking in the selection.")
    colleague_names: list[str] = Field(
        description="Who else has booked the desk in the selection, if they have opted in."
    )


class FloorAvailability(Schema):
    desks: list[DeskAvailability]
    dates_with_free_desks: list[dt.date] = Field(
        description="The requested dates on which some desk is free for the whole time window."
    )
