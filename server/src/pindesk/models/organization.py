from datetime import time

from sqlalchemy import CheckConstraint, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base


class OrganizationSettings(Base):
    """A single row, which the first migration inserts with these defaults."""

    __tablename__ = "organization_settings"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    allowed_domains: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    open_time: Mapped[time] = mapped_column(server_default="08:00")
    close_time: Mapped[time] = mapped_column(server_default="18:00")
    # ISO weekdays: Monday is 1.
    bookable_weekdays: Mapped[list[int]] = mapped_column(
        ARRAY(Integer), server_default="{1,2,3,4,5}"
    )
    horizon_days: Mapped[int] = mapped_column(server_default="14")
    max_desks_per_booking: Mapped[int] = mapped_column(server_default="5")
    min_booking_minutes: Mapped[int] = mapped_column(server_default="30")
    check_in_before_min: Mapped[int] = mapped_column(server_default="15")
    check_in_after_min: Mapped[int] = mapped_column(server_default="30")
    timezone: Mapped[str] = mapped_column(server_default="UTC")
    # NULL keeps bookings linked to their users indefinitely.
    retention_days: Mapped[int | None]
