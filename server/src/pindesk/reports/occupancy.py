"""Computes the occupancy report. docs/insights.md defines each figure."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from heapq import nlargest, nsmallest
from operator import attrgetter

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.models import OrganizationSettings
from pindesk.organization.local_time import to_local_date
from pindesk.organization.weekday_history import filter_bookable_dates
from pindesk.reports.capacity import CapacityGroup, list_capacity_groups
from pindesk.reports.filters import list_dates
from pindesk.reports.schemas import DeskOccupancy, OccupancyReport, ReportQuery, WeekdayOccupancy
from pindesk.reports.usage import Usage, aggregate_usage

RANKED_DESK_COUNT = 5


def compute_rate(count: int, total: int) -> float | None:
    return count / total if total else None


def list_weekday_occupancy(groups: Sequence[CapacityGroup], usage: Usage) -> list[WeekdayOccupancy]:
    available_desk_days: Counter[int] = Counter()
    for group in groups:
        for day in group.dates:
            available_desk_days[day.isoweekday()] += len(group.desks)
    return [
        WeekdayOccupancy(
            weekday=weekday, occupied_rate=usage.occupied_desk_days_by_weekday[weekday] / total
        )
        for weekday, total in sorted(available_desk_days.items())
    ]


def list_desk_occupancy(groups: Sequence[CapacityGroup], usage: Usage) -> list[DeskOccupancy]:
    """Return the desks in name order, which breaks ties in the rankings."""
    desks = [
        DeskOccupancy(
            **vars(desk),
            available_day_count=len(group.dates),
            occupied_day_count=usage.occupied_days_by_desk[desk.id],
            occupied_rate=usage.occupied_days_by_desk[desk.id] / len(group.dates),
        )
        for group in groups
        for desk in group.desks
    ]
    return sorted(desks, key=attrgetter("location_name", "floor_name", "label"))


def build_report(
    groups: Sequence[CapacityGroup], usage: Usage, *, includes_floor_desks: bool
) -> OccupancyReport:
    desks = list_desk_occupancy(groups, usage)
    available_desk_days = sum(desk.available_day_count for desk in desks)
    occupied_desk_days = usage.occupied_days_by_desk.total()
    # Nobody can book a disabled desk, so those would otherwise fill the least used ranking.
    enabled_ids = {desk.id for group in groups for desk in group.desks if desk.enabled}
    enabled_desks = [desk for desk in desks if desk.id in enabled_ids]
    get_rate = attrgetter("occupied_rate")
    return OccupancyReport(
        desk_count=len(desks),
        open_day_count=len({day for group in groups for day in group.dates}),
        available_desk_days=available_desk_days,
        booked_desk_days=usage.booked_desk_days,
        occupied_desk_days=occupied_desk_days,
        check_in_count=usage.check_in_count,
        no_show_count=usage.no_show_count,
        booked_rate=compute_rate(usage.booked_desk_days, available_desk_days),
        occupied_rate=compute_rate(occupied_desk_days, available_desk_days),
        no_show_rate=compute_rate(usage.no_show_count, usage.no_show_count + usage.check_in_count),
        weekdays=list_weekday_occupancy(groups, usage),
        most_used_desks=nlargest(RANKED_DESK_COUNT, desks, key=get_rate),
        least_used_desks=nsmallest(RANKED_DESK_COUNT, enabled_desks, key=get_rate),
        floor_desks=desks if includes_floor_desks else [],
    )


async def compute_occupancy_report(
    session: AsyncSession, *, query: ReportQuery, settings: OrganizationSettings, now: datetime
) -> OccupancyReport:
    today = to_local_date(now, timezone=settings.timezone)
    elapsed_dates = list_dates(query.start_date, min(query.end_date, today))
    bookable_dates = await filter_bookable_dates(session, dates=elapsed_dates, settings=settings)
    groups = await list_capacity_groups(
        session, query=query, bookable_dates=bookable_dates, timezone=settings.timezone
    )
    usage = await aggregate_usage(session, query=query, bookable_dates=bookable_dates)
    return build_report(groups, usage, includes_floor_desks=query.floor_id is not None)
