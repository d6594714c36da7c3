"""Computes the occupancy report. docs/administration.md defines each figure."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from functools import partial
from heapq import nlargest, nsmallest

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.date_ranges import list_dates
from pindesk.models import OrganizationSettings
from pindesk.organization.local_time import to_local_date
from pindesk.organization.weekday_history import filter_bookable_dates
from pindesk.reports.capacity import AvailableDesk, list_available_desks
from pindesk.reports.schemas import DeskOccupancy, OccupancyReport, ReportQuery, WeekdayOccupancy
from pindesk.reports.usage import Usage, aggregate_usage

RANKED_DESK_COUNT = 5


def compute_rate(count: int, total: int) -> float | None:
    return count / total if total else None


def list_weekday_occupancy(desks: Sequence[AvailableDesk], usage: Usage) -> list[WeekdayOccupancy]:
    available_desk_days: Counter[int] = Counter()
    for dates, desk_count in Counter(desk.dates for desk in desks).items():
        for day in dates:
            available_desk_days[day.isoweekday()] += desk_count
    return [
        WeekdayOccupancy(
            weekday=weekday, occupied_rate=usage.occupied_desk_days_by_weekday[weekday] / total
        )
        for weekday, total in sorted(available_desk_days.items())
    ]


def compute_desk_rate(desk: AvailableDesk, usage: Usage) -> float:
    return usage.occupied_days_by_desk[desk.id] / len(desk.dates)


def list_desk_occupancy(desks: Sequence[AvailableDesk], usage: Usage) -> list[DeskOccupancy]:
    return [
        DeskOccupancy(
            **vars(desk),
            available_day_count=len(desk.dates),
            occupied_day_count=usage.occupied_days_by_desk[desk.id],
            occupied_rate=compute_desk_rate(desk, usage),
        )
        for desk in desks
    ]


def build_report(
    desks: Sequence[AvailableDesk], usage: Usage, *, includes_floor_desks: bool
) -> OccupancyReport:
    available_desk_days = sum(len(desk.dates) for desk in desks)
    occupied_desk_days = usage.occupied_days_by_desk.total()
    date_sets = {desk.dates for desk in desks}
    get_rate = partial(compute_desk_rate, usage=usage)
    most_used_desks = nlargest(RANKED_DESK_COUNT, desks, key=get_rate)
    # Nobody can book a disabled desk, so those would otherwise fill the least used ranking.
    enabled_desks = [desk for desk in desks if desk.enabled]
    least_used_desks = nsmallest(RANKED_DESK_COUNT, enabled_desks, key=get_rate)
    return OccupancyReport(
        desk_count=len(desks),
        open_day_count=len({day for dates in date_sets for day in dates}),
        available_desk_days=available_desk_days,
        booked_desk_days=usage.booked_desk_days,
        occupied_desk_days=occupied_desk_days,
        check_in_count=usage.check_in_count,
        no_show_count=usage.no_show_count,
        booked_rate=compute_rate(usage.booked_desk_days, available_desk_days),
        occupied_rate=compute_rate(occupied_desk_days, available_desk_days),
        no_show_rate=compute_rate(usage.no_show_count, usage.no_show_count + usage.check_in_count),
        weekdays=list_weekday_occupancy(desks, usage),
        most_used_desks=list_desk_occupancy(most_used_desks, usage),
        least_used_desks=list_desk_occupancy(least_used_desks, usage),
        floor_desks=list_desk_occupancy(desks, usage) if includes_floor_desks else [],
    )


async def compute_occupancy_report(
    session: AsyncSession, *, query: ReportQuery, settings: OrganizationSettings, now: datetime
) -> OccupancyReport:
    today = to_local_date(now, timezone=settings.timezone)
    elapsed_dates = list_dates(query.start_date, min(query.end_date, today))
    bookable_dates = await filter_bookable_dates(session, dates=elapsed_dates, settings=settings)
    desks = await list_available_desks(
        session, query=query, bookable_dates=bookable_dates, timezone=settings.timezone
    )
    usage = await aggregate_usage(session, query=query, bookable_dates=bookable_dates)
    return build_report(desks, usage, includes_floor_desks=query.floor_id is not None)
