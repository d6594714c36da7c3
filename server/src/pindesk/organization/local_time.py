"""Conversions between instants and the organisation's wall clock."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def to_local_datetime(instant: datetime, *, timezone: str) -> datetime:
    return instant.astimezone(ZoneInfo(timezone))


def to_local_date(instant: datetime, *, timezone: str) -> date:
    return to_local_datetime(instant, timezone=timezone).date()


def to_instant(local_date: date, local_time: time, *, timezone: str) -> datetime:
    return datetime.combine(local_date, local_time, ZoneInfo(timezone)).astimezone(UTC)
