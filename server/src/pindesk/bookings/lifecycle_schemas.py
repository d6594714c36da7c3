from pydantic import Field

from pindesk.bookings.schemas import Booking
from pindesk.error_responses import ErrorCode
from pindesk.locations.qr_tokens import ScannedQrToken
from pindesk.schemas import Schema


class CheckInRequest(Schema):
    qr_token: ScannedQrToken


class CheckInResult(Schema):
    booking: Booking | None = Field(
        description="The booking that is now checked in, or that `refusal` is about."
    )
    refusal: ErrorCode | None = Field(description="Null if the caller is checked in.")
