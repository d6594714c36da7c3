import datetime as dt
from uuid import UUID

from pydantic import Field

from pindesk.schemas import Schema


class Floor(Schema):
    """The plan fields are null until a plan is uploaded. The URLs are relative to the API."""

    id: UUID
    location_id: UUID
    name: str
    order: int
    plan_image_url: str | None
    plan_thumbnail_url: str | None
    plan_width: int | None
    plan_height: int | None


class LocationClosure(Schema):
    id: UUID
    date: dt.date
    reason: str


class Location(Schema):
    id: UUID
    name: str
    city: str
    active: bool
    floors: list[Floor]
    closures: list[LocationClosure] = Field(description="From today on, in date order.")
