import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base, UuidPrimaryKey


class Location(Base):
    __tablename__ = "locations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    city: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[dt.datetime]
    archived_at: Mapped[dt.datetime | None]


class LocationClosure(Base):
    __tablename__ = "location_closures"
    __table_args__ = (UniqueConstraint("location_id", "date"),)

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    date: Mapped[dt.date]
    reason: Mapped[str]


class Floor(Base):
    __tablename__ = "floors"

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"), index=True)
    name: Mapped[str]
    order: Mapped[int]
    # The plan columns are NULL until a plan is uploaded. The hash is the content's SHA-256.
    plan_hash: Mapped[str | None]
    plan_width: Mapped[int | None]
    plan_height: Mapped[int | None]
    created_at: Mapped[dt.datetime]
    archived_at: Mapped[dt.datetime | None]


class PlanImage(Base):
    __tablename__ = "plan_images"

    floor_id: Mapped[UUID] = mapped_column(ForeignKey("floors.id"), primary_key=True)
    media_type: Mapped[str]
    content: Mapped[bytes]
    thumbnail: Mapped[bytes]
