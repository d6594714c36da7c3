import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from pindesk.error_responses import ErrorResponse
from pindesk.models import BookingStatus, CancellationReason
from pindesk.schemas import Schema, TimeOfDay

MAX_DESK_IDS_PER_REQUEST = 200
MAX_DATES_PER_REQUEST = 400


class Booking(Schema):
    id: UUID
    user_id: UUID | None
    desk_id: UUID
    floor_id: UUID
    location_id: UUID
    group_id: UUID
    date: dt.date
    start: TimeOfDay
    end: TimeOfDay
    status: BookingStatus
    created_at: dt.datetime
    checked_in_at: dt.datetime | None
    released_at: dt.datetime | None
    cancelled_at: dt.datetime | None
    cancellation_reason: CancellationReason | None
    cancellation_note: str | None
    desk_label: str
    desk_x: float
    desk_y: float
    floor_name: str
    location_name: str
    city: str
    check_in_opens_at: dt.datetime
    check_in_closes_at: dt.datetime


class BookingRequest(Schema):
    group_id: UUID = Field(
        default_factory=uuid4, description="Send the same id again to retry or to add to a group."
    )
    desk_ids: list[UUID] = Field(min_length=1, max_length=MAX_DESK_IDS_PER_REQUEST)
    dates: list[dt.date] = Field(min_length=1, max_length=MAX_DATES_PER_REQUEST)
    start: TimeOfDay
    end: TimeOfDay


class BookingResult(Schema):
    desk_id: UUID
    date: dt.date
    status: int = Field(description="201 with `booking`, or 409 or 422 with `error`.")
    booking: Booking | None = None
    error: ErrorResponse | None = None


class BookingGroup(Schema):
    group_id: UUID
    results: list[BookingResult]


class BookingSegment(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    CANCELLED = "cancelled"


class BookingPage(Schema):
    items: list[Booking]
    next_cursor: str | None
