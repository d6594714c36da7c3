"""Usage: python -m dev.e2e.create_template DATABASE_URL ISO_INSTANT

Creates the database that Playwright copies for each test, seeded as of ISO_INSTANT.
"""

import asyncio
import sys
from datetime import datetime

from sqlalchemy import text

from dev.databases import create_database_if_missing
from dev.seed.database import seed_database
from pindesk.config import DatabaseConfig
from pindesk.database import create_engine, create_session_factory
from pindesk.migration import migrate_database


async def seed_template(config: DatabaseConfig, *, now: datetime) -> None:
    engine = create_engine(config)
    async with create_session_factory(engine).begin() as session:
        await seed_database(session, now=now)
        # A copy is dropped before autovacuum collects its planner statistics.
        await session.execute(text("ANALYZE"))
    await engine.dispose()


def create_template(database_url: str, instant: str) -> None:
    config = DatabaseConfig(database_url=database_url)
    asyncio.run(create_database_if_missing(database_url))
    migrate_database(config)
    asyncio.run(seed_template(config, now=datetime.fromisoformat(instant)))


if __name__ == "__main__":
    create_template(*sys.argv[1:])
