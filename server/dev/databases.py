"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

from pindesk.config import DatabaseConfig
from pindesk.database import CONNECT_TIMEOUT_SECONDS
from pindesk.migration import migrate_database

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/pindesk"
MAINTENANCE_DATABASE_NAME = "postgres"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def execute_maintenance_command(database_url: str, command: str) -> None:
    connection = await asyncpg.connect(
        replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    )
    try:
        await connection.execute(command)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        command = f'CREATE DATABASE "{get_database_name(database_url)}"'
        await execute_maintenance_command(database_url, command)
    else:
        await connection.close()


@contextmanager
def create_temporary_database(*, migrate: bool = True) -> Iterator[str]:
    """Yield the URL of a new database with a unique name, and drop it afterwards."""
    base_url = get_database_url()
    name = f"{get_database_name(base_url)}_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(base_url, name)
    asyncio.run(create_database_if_missing(database_url))
    try:
        if migrate:
            migrate_database(DatabaseConfig(database_url=database_url))
        yield database_url
    finally:
        asyncio.run(execute_maintenance_command(base_url, f'DROP DATABASE "{name}" WITH (FORCE)'))
