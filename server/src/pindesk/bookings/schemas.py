import datetime as dt
from uuid import UUID

from pindesk.models import BookingStatus, CancellationReason
from pindesk.schemas import Schema, TimeOfDay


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
