from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base, UuidPrimaryKey, create_enum_type


class Amenity(StrEnum):
    MONITOR = "monitor"
    DUAL_MONITOR = "dualMonitor"
    STANDING_DESK = "standingDesk"
    DOCKING_STATION = "dockingStation"
    WINDOW = "window"
    QUIET_ZONE = "quietZone"
    ACCESSIBLE = "accessible"


class Desk(Base):
    """Archiving a floor or a location archives its desks too."""

    __tablename__ = "desks"

    id: Mapped[UuidPrimaryKey]
    floor_id: Mapped[UUID] = mapped_column(ForeignKey("floors.id"), index=True)
    label: Mapped[str]
    # Fractions of the plan's width and height, from its top left corner.
    x: Mapped[float]
    y: Mapped[float]
    qr_token: Mapped[str] = mapped_column(unique=True)
    enabled: Mapped[bool] = mapped_column(default=True)
    amenities: Mapped[list[Amenity]] = mapped_column(
        ARRAY(create_enum_type(Amenity, native=False), dimensions=1), default=list
    )
    created_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]


Index(
    "uq_desks_floor_id_label",
    Desk.floor_id,
    func.lower(Desk.label),
    unique=True,
    postgresql_where=Desk.archived_at.is_(None),
)
