import datetime as dt
from uuid import UUID

from pydantic import Field

from pindesk.schemas import Schema


class ReportQuery(Schema):
    start_date: dt.date
    end_date: dt.date = Field(description="Inclusive.")
    location_id: UUID | None = None
    floor_id: UUID | None = None


class WeekdayOccupancy(Schema):
    weekday: int = Field(description="ISO weekday: Monday is 1.")
    occupied_rate: float


class DeskOccupancy(Schema):
    id: UUID
    label: str
    floor_id: UUID
    floor_name: str
    location_name: str
    x: float
    y: float
    available_day_count: int
    occupied_day_count: int
    occupied_rate: float


class OccupancyReport(Schema):
    """Rates are fractions from 0 to 1, and null if their denominator is 0."""

    desk_count: int
    open_day_count: int
    available_desk_days: int
    booked_desk_days: int
    occupied_desk_days: int
    check_in_count: int
    no_show_count: int
    booked_rate: float | None
    occupied_rate: float | None
    no_show_rate: float | None
    weekdays: list[WeekdayOccupancy]
    most_used_desks: list[DeskOccupancy]
    least_used_desks: list[DeskOccupancy]
    floor_desks: list[DeskOccupancy] = Field(
        description="Every desk, for the heat map. Empty unless the query has a floorId."
    )
