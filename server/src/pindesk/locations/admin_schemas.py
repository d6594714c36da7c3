"""Bodies of the administrators' routes. An update leaves an omitted or null field unchanged."""

from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from pindesk.locations.count_limits import MAX_FLOORS_PER_LOCATION
from pindesk.locations.schemas import Floor, LocationClosure
from pindesk.models import Amenity
from pindesk.schemas import SINGLE_LINE, Name, Schema

MAX_DESK_LABEL_LENGTH = 30
MAX_DESKS_PER_BATCH = 100


def normalize_amenities(amenities: list[Amenity]) -> list[Amenity]:
    return [amenity for amenity in Amenity if amenity in amenities]


DeskLabel = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DESK_LABEL_LENGTH),
    SINGLE_LINE,
]
ClientGeneratedId = Annotated[
    UUID,
    Field(default_factory=uuid4, description="A request that repeats an id adds no second record."),
]
PlanFraction = Annotated[float, Field(ge=0, le=1)]
Amenities = Annotated[
    list[Amenity], Field(max_length=len(Amenity)), AfterValidator(normalize_amenities)
]


class AdminFloor(Floor):
    desk_count: int = Field(description="Includes the disabled desks.")
    disabled_desk_count: int


class AdminLocation(Schema):
    id: UUID
    name: str
    city: str
    active: bool
    floors: list[AdminFloor]
    closures: list[LocationClosure] = Field(description="From today on, in date order.")


class LocationCreate(Schema):
    id: ClientGeneratedId
    name: Name
    city: Name


class LocationUpdate(Schema):
    name: Name | None = None
    city: Name | None = None
    active: bool | None = None


class FloorCreate(Schema):
    id: ClientGeneratedId
    name: Name


class FloorUpdate(Schema):
    name: Name | None = None
    order: int | None = Field(
        default=None,
        ge=0,
        le=MAX_FLOORS_PER_LOCATION,
        description="The floor's new index. The other floors shift around it.",
    )


class AdminDesk(Schema):
    id: UUID
    floor_id: UUID
    label: str
    x: float
    y: float
    qr_token: str
    enabled: bool
    amenities: list[Amenity]


class DeskCreate(Schema):
    id: ClientGeneratedId
    label: DeskLabel
    x: PlanFraction
    y: PlanFraction
    amenities: Amenities = Field(default_factory=list)


class DeskBatchCreate(Schema):
    desks: list[DeskCreate] = Field(min_length=1, max_length=MAX_DESKS_PER_BATCH)


class DeskBatchDelete(Schema):
    desk_ids: list[UUID] = Field(min_length=1, max_length=MAX_DESKS_PER_BATCH)


class DeskUpdate(Schema):
    label: DeskLabel | None = None
    x: PlanFraction | None = None
    y: PlanFraction | None = None
    enabled: bool | None = None
    amenities: Amenities | None = None


class DeskBookingCount(Schema):
    cancellable_count: int = Field(description="How many bookings disabling the desk cancels.")
