"""The backup and restore commands of docs/operations.md."""

import asyncio
import subprocess

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from pindesk.app import create_app
from pindesk.config import DatabaseConfig
from pindesk.database import create_engine
from pindesk.models import Base
from tests.bookings.api import post_booking
from tests.defaults import TOMORROW


async def read_rows_by_table(database_url):
    engine = create_engine(DatabaseConfig(database_url=database_url))
    async with engine.connect() as connection:
        rows_by_table = {
            name: (await connection.execute(select(table).order_by(*table.primary_key))).all()
            for name, table in Base.metadata.tables.items()
        }
    await engine.dispose()
    return rows_by_table


@pytest.fixture
def rows_in_every_table(
    admin_client, pending_client, plan_hash, desk, create_booking, create_closure, create_user
):
    colleague = create_user(visible_to_colleagues=True)
    create_booking(desk=desk, user=colleague)
    create_closure(date="2027-03-10")
    admin_client.put(f"/me/favorite-desks/{desk.id}")
    admin_client.put(f"/me/favorite-colleagues/{colleague.id}")
    admin_client.patch("/admin/settings", json={"bookableWeekdays": [1, 2, 3]})


@pytest.fixture
def restored_database_url(rows_in_every_table, database_url, empty_database_url, tmp_path):
    dump_path = tmp_path / "pindesk.dump"
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, database_url], check=True)
    subprocess.run(
        [
            "pg_restore",
            "--no-owner",
            "--single-transaction",
            "--dbname",
            empty_database_url,
            dump_path,
        ],
        check=True,
    )
    return empty_database_url


@pytest.fixture
def restored_client(employee_client, restored_database_url, config, clock, sms_sender):
    """A client of the restored database, with a session from before the backup."""
    restored_config = config.model_copy(update={"database_url": restored_database_url})
    app = create_app(restored_config, clock, sms_sender)
    with TestClient(app, headers=employee_client.headers) as client:
        yield client


def test_restore_brings_back_every_row(database_url, restored_database_url):
    expected_rows = asyncio.run(read_rows_by_table(database_url))

    assert [name for name, rows in expected_rows.items() if not rows] == []
    assert asyncio.run(read_rows_by_table(restored_database_url)) == expected_rows


def test_restored_database_serves_the_same_plan(restored_client, employee_client, plan_hash):
    response = restored_client.get(f"/plans/{plan_hash}")

    assert response.status_code == 200
    assert response.content == employee_client.get(f"/plans/{plan_hash}").content


def test_restored_database_takes_a_booking(restored_client, desk):
    assert post_booking(restored_client, desk=desk, date=TOMORROW)["status"] == 201
