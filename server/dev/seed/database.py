"""Fills an empty database with a working office."""

from datetime import UTC, datetime, timedelta
from random import Random

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_check_ins import check_in_sample_colleagues
from dev.seed.attendance import DeskAssignment, assign_colleague, generate_attendance
from dev.seed.bookings import TIMEZONE, seed_bookings
from dev.seed.locations import seed_locations
from dev.seed.users import build_account_user, build_colleagues, load_accounts
from pindesk.config import DatabaseConfig
from pindesk.database import create_engine, create_session_factory
from pindesk.models import Desk, Floor, User
from pindesk.organization.local_time import to_local_date
from pindesk.organization.settings import load_settings

HISTORY_DAYS = 12 * 7
RANDOM_SEED = 1


def build_assignments(
    desks_by_floor: dict[Floor, list[Desk]], *, created_at: datetime, random: Random
) -> list[DeskAssignment]:
    """Give the first desks to the test accounts, and each other desk to a new colleague."""
    desks = [(floor, desk) for floor, floor_desks in desks_by_floor.items() for desk in floor_desks]
    assignments = []
    for account in load_accounts():
        user = build_account_user(account, created_at=created_at)
        floor, desk = desks.pop(0)
        assignments.append(
            DeskAssignment(user, floor, desk, attendance_factor=1, books_in_advance=False)
        )
    colleagues = build_colleagues(count=len(desks), created_at=created_at, random=random)
    for colleague, (floor, desk) in zip(colleagues, desks, strict=True):
        assignments.append(assign_colleague(colleague, floor=floor, desk=desk, random=random))
    return assignments


async def seed_database(session: AsyncSession, *, now: datetime) -> None:
    random = Random(RANDOM_SEED)
    settings = await load_settings(session)
    settings.timezone = TIMEZONE
    settings.allowed_domains = ["example.com"]

    created_at = now - timedelta(days=HISTORY_DAYS + 1)
    desks_by_floor = await seed_locations(session, created_at=created_at)
    assignments = build_assignments(desks_by_floor, created_at=created_at, random=random)
    session.add_all(assignment.user for assignment in assignments)
    await session.flush()

    today = to_local_date(now, timezone=TIMEZONE)
    offsets = range(-HISTORY_DAYS, settings.horizon_days + 1)
    dates = [today + timedelta(days=offset) for offset in offsets]
    attendance = generate_attendance(assignments, dates=dates, today=today, random=random)
    await seed_bookings(session, attendance=attendance, now=now, random=random)
    # Without statistics on the new rows, queries are slow until autovacuum has run.
    await session.execute(text("ANALYZE"))


async def prepare_sample_data(config: DatabaseConfig) -> None:
    """Seed the database if it has no users, and catch up on the check-ins since the last run."""
    now = datetime.now(UTC)
    engine = create_engine(config)
    async with create_session_factory(engine).begin() as session:
        if await session.scalar(select(User.id).limit(1)) is None:
            await seed_database(session, now=now)
        await check_in_sample_colleagues(session, now=now)
    await engine.dispose()
