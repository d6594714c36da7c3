import asyncio

from alembic import context
from sqlalchemy import Connection

from pindesk.config import DatabaseConfig
from pindesk.database import create_engine
from pindesk.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(context.config.attributes.get("database_config") or DatabaseConfig())
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
