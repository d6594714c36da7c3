"""The denominators of the rates: which desks were available on which dates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import Date, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.models import Desk, Floor, Location, LocationClosure
from pindesk.reports.filters import build_scope_conditions
from pindesk.reports.schemas import ReportQuery


@dataclass
class AvailableDesk:
    dates: frozenset[date]
    id: UUID
    label: str
    x: float
    y: float
    enabled: bool
    floor_id: UUID
    floor_name: str
    location_name: str


async def list_available_desks(
    session: AsyncSession, *, query: ReportQuery, bookable_dates: Sequence[date], timezone: str
) -> list[AvailableDesk]:
    """Return the desks that were available on at least one of `bookable_dates`, in name order."""
    closures = await session.scalars(
        select(LocationClosure).where(LocationClosure.date.in_(bookable_dates))
    )
    closed_days = {(closure.location_id, closure.date) for closure in closures}

    # Desks are added a floor at a time, so thousands of them share a few argument tuples.
    @cache
    def get_open_dates(location_id: UUID, first_date: date, last_date: date) -> frozenset[date]:
        return frozenset(
            day
            for day in bookable_dates
            if first_date <= day <= last_date and (location_id, day) not in closed_days
        )

    creation_date = func.timezone(timezone, Desk.created_at).cast(Date)
    archival_date = func.timezone(timezone, Desk.archived_at).cast(Date)
    rows = await session.execute(
        select(Location.id, creation_date, func.coalesce(archival_date, query.end_date))
        .add_columns(Desk.id, Desk.label, Desk.x, Desk.y, Desk.enabled)
        .add_columns(Floor.id, Floor.name, Location.name)
        .join_from(Desk, Floor)
        .join(Location)
        .where(*build_scope_conditions(query, location_id=Location.id, floor_id=Floor.id))
        .order_by(Location.name, Floor.order, Desk.label)
    )
    desks = [
        AvailableDesk(get_open_dates(location_id, first_date, last_date), *desk_columns)
        for location_id, first_date, last_date, *desk_columns in rows
    ]
    return [desk for desk in desks if desk.dates]
