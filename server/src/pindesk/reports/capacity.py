"""The denominators of the rates: which desks were available on which dates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from sqlalchemy import Date, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.models import Desk, Floor, Location, LocationClosure
from pindesk.reports.filters import build_floor_conditions
from pindesk.reports.schemas import ReportQuery


@dataclass
class ReportDesk:
    id: UUID
    label: str
    x: float
    y: float
    enabled: bool
    floor_name: str
    location_id: UUID
    location_name: str
    first_date: date
    last_date: date


@dataclass(frozen=True)
class CapacityGroup:
    """Desks that were available on the same dates."""

    desks: list[ReportDesk]
    dates: list[date]


async def list_report_desks(
    session: AsyncSession, *, query: ReportQuery, timezone: str
) -> list[ReportDesk]:
    creation_date = func.timezone(timezone, Desk.created_at).cast(Date)
    archival_date = func.timezone(timezone, Desk.archived_at).cast(Date)
    result = await session.execute(
        select(Desk.id, Desk.label, Desk.x, Desk.y, Desk.enabled, Floor.location_id)
        .add_columns(
            Floor.name.label("floor_name"),
            Location.name.label("location_name"),
            creation_date.label("first_date"),
            func.coalesce(archival_date, query.end_date).label("last_date"),
        )
        .join_from(Desk, Floor)
        .join(Location)
        .where(*build_floor_conditions(query))
    )
    return [ReportDesk(**row) for row in result.mappings()]


async def list_capacity_groups(
    session: AsyncSession, *, query: ReportQuery, bookable_dates: Sequence[date], timezone: str
) -> list[CapacityGroup]:
    """Group the desks that were available on at least one of `bookable_dates`."""
    desks = await list_report_desks(session, query=query, timezone=timezone)
    closures = await session.scalars(
        select(LocationClosure).where(LocationClosure.date.in_(bookable_dates))
    )
    closed_days = {(closure.location_id, closure.date) for closure in closures}

    get_group_key = attrgetter("location_id", "first_date", "last_date")
    desks.sort(key=get_group_key)
    groups = []
    for (location_id, first_date, last_date), group_desks in groupby(desks, key=get_group_key):
        dates = [
            day
            for day in bookable_dates
            if first_date <= day <= last_date and (location_id, day) not in closed_days
        ]
        if dates:
            groups.append(CapacityGroup(list(group_desks), dates))
    return groups
