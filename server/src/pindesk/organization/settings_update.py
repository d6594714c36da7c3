from datetime import datetime
from zoneinfo import available_timezones

from sqlalchemy import column, select, table
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.models import OrganizationSettings
from pindesk.organization import errors
from pindesk.organization.admin_schemas import SettingsUpdate
from pindesk.organization.time_steps import to_minute_of_day
from pindesk.organization.weekday_history import record_weekday_change

# PostgreSQL reads a name without a region, such as CET, as a fixed offset with no summer time.
PYTHON_TIMEZONES = {name for name in available_timezones() if "/" in name} | {"UTC"}
DATABASE_TIMEZONES = table("pg_timezone_names", column("name"))


async def validate_timezone(session: AsyncSession, *, timezone: str) -> None:
    """Both Python and PostgreSQL convert booking times, each with its own timezone database."""
    statement = select(DATABASE_TIMEZONES).where(DATABASE_TIMEZONES.c.name == timezone)
    if timezone not in PYTHON_TIMEZONES or await session.scalar(statement) is None:
        raise errors.UnknownTimezoneError("timezone is not UTC or a known Region/City name")


def validate_booking_hours(settings: OrganizationSettings) -> None:
    hours = f"open_time={settings.open_time:%H:%M}, close_time={settings.close_time:%H:%M}"
    open_minutes = to_minute_of_day(settings.close_time) - to_minute_of_day(settings.open_time)
    if open_minutes <= 0:
        raise errors.CloseNotAfterOpenError(f"{hours}: close_time is not after open_time")
    if open_minutes < settings.min_booking_minutes:
        raise errors.MinBookingExceedsHoursError(
            f"{hours}: shorter than min_booking_minutes={settings.min_booking_minutes}"
        )


async def apply_settings_update(
    session: AsyncSession, *, settings: OrganizationSettings, update: SettingsUpdate, now: datetime
) -> None:
    if update.timezone is not None:
        await validate_timezone(session, timezone=update.timezone)
    # Without the lock, two valid updates could combine into invalid hours.
    await session.refresh(settings, with_for_update=True)
    if update.bookable_weekdays not in (None, settings.bookable_weekdays):
        await record_weekday_change(session, settings=settings, now=now)
    for name, value in update.model_dump(exclude_none=True).items():
        setattr(settings, name, value)
    if "retention_days" in update.model_fields_set:
        settings.retention_days = update.retention_days
    validate_booking_hours(settings)
