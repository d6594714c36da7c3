from datetime import date

from pydantic import Field

from pindesk.schemas import Note, Schema


class ClosurePeriod(Schema):
    start_date: date
    end_date: date = Field(description="Inclusive. Equal to startDate for a single day.")


class ClosureRequest(ClosurePeriod):
    reason: Note


class ClosureImpact(Schema):
    booking_count: int = Field(description="How many bookings the closure cancels.")
