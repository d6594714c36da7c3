import datetime as dt
from uuid import UUID, uuid4

from pydantic import Field

from pindesk.error_responses import ErrorCode
from pindesk.locations.qr_tokens import ScannedQrToken
from pindesk.models import Amenity
from pindesk.schemas import Schema, TimeOfDay


class ScanOfferRequest(Schema):
    qr_token: ScannedQrToken


class ScanBookingRequest(ScanOfferRequest):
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
