import datetime as dt
import re
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from pindesk.bookings.schemas import Booking
from pindesk.error_responses import ErrorCode
from pindesk.models import Amenity
from pindesk.schemas import SINGLE_LINE, Schema, TimeOfDay

# The capacity of a QR code, so that any foreign code is reported as unknown, not as invalid.
MAX_SCANNED_LENGTH = 7089
# Phone keyboards can replace a typed hyphen with a dash from U+2010 to U+2015.
SEPARATOR_PATTERN = re.compile(r"[\s\u2010-\u2015-]")


def normalize_qr_token(value: str) -> str:
    return SEPARATOR_PATTERN.sub("", value).upper()


ScannedQrToken = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_SCANNED_LENGTH),
    AfterValidator(normalize_qr_token),
    SINGLE_LINE,
]


class CheckInRequest(Schema):
    qr_token: ScannedQrToken


class CheckInResult(Schema):
    booking: Booking | None = Field(
        description="The booking that is now checked in, or that `refusal` is about."
    )
    refusal: ErrorCode | None = Field(description="Null if the caller is checked in.")


class ScanBookingRequest(CheckInRequest):
    group_id: UUID = Field(default_factory=uuid4, description="Send the same id again to retry.")


class OfferedDesk(Schema):
    id: UUID
    label: str
    x: float
    y: float
    amenities: list[Amenity]


class DeskOffer(Schema):
    desk: OfferedDesk
    date: dt.date
    start: TimeOfDay
    end: TimeOfDay


class ScanOffer(Schema):
    """Has either `offer` or `refusal`."""

    desk_label: str
    floor_id: UUID
    floor_name: str
    location_id: UUID
    location_name: str
    offer: DeskOffer | None
    refusal: ErrorCode | None
    nearest_offer: DeskOffer | None = Field(
        description="The nearest free desk on the floor, if the scanned one is taken or disabled."
    )
