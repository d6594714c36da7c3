"""The history of `bookable_weekdays`, so that changing the setting changes no past report."""

from collections.abc import Iterable
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.models import OrganizationSettings, WeekdayChange
from pindesk.organization.local_time import to_local_date


async def record_weekday_change(
    session: AsyncSession, *, settings: OrganizationSettings, now: datetime
) -> None:
    """Call this before `settings.bookable_weekdays` is assigned its new value."""
    statement = insert(WeekdayChange).values(
        date=to_local_date(now, timezone=settings.timezone),
        previous_weekdays=settings.bookable_weekdays,
    )
    # Only a date's first change replaces the weekdays that applied to earlier dates.
    await session.execute(statement.on_conflict_do_nothing())


async def filter_bookable_dates(
    session: AsyncSession, *, dates: Iterable[date], settings: OrganizationSettings
) -> list[date]:
    """Return the `dates` whose weekday was bookable at the time."""
    changes = (await session.scalars(select(WeekdayChange).order_by(WeekdayChange.date))).all()

    def get_weekdays(day: date) -> list[int]:
        for change in changes:
            if day < change.date:
                return change.previous_weekdays
        return settings.bookable_weekdays

    return [day for day in dates if day.isoweekday() in get_weekdays(day)]
