"""The date range, location and floor that a report or an export covers."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from pindesk.date_ranges import count_days
from pindesk.errors import NotFoundError
from pindesk.models import Floor, Location
from pindesk.reports.errors import DateRangeReversedError, DateRangeTooLongError
from pindesk.reports.schemas import ReportQuery

MAX_RANGE_DAYS = 366


def validate_date_range(query: ReportQuery) -> None:
    if query.end_date < query.start_date:
        raise DateRangeReversedError(
            f"end_date={query.end_date} is before start_date={query.start_date}"
        )
    day_count = count_days(query.start_date, query.end_date)
    if day_count > MAX_RANGE_DAYS:
        raise DateRangeTooLongError(f"day_count={day_count} exceeds {MAX_RANGE_DAYS}")


async def validate_scope(session: AsyncSession, *, query: ReportQuery) -> None:
    if query.location_id and not await session.get(Location, query.location_id):
        raise NotFoundError(f"location_id={query.location_id} does not exist")
    if query.floor_id and not await session.get(Floor, query.floor_id):
        raise NotFoundError(f"floor_id={query.floor_id} does not exist")


def build_scope_conditions(
    query: ReportQuery, *, location_id: Mapped[UUID], floor_id: Mapped[UUID]
) -> list[ColumnElement[bool]]:
    """Archived locations and floors match too, because their history still counts."""
    conditions = []
    if query.location_id is not None:
        conditions.append(location_id == query.location_id)
    if query.floor_id is not None:
        conditions.append(floor_id == query.floor_id)
    return conditions
