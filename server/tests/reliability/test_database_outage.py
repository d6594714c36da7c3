"""Only connections to this test run's own database are dropped or refused."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy import make_url, text

from dev.databases import execute_maintenance_command, get_database_name
from tests.auth.api import post_reset_request
from tests.bookings.api import get_error, get_statuses, post_bookings
from tests.concurrency import wait_until
from tests.defaults import SERVER_POOL_SIZE

LOAD_THREAD_COUNT = 8
LOAD_REQUEST_COUNT = 200
COUNT_SERVER_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = 'server'"
)


def drop_connections(database_url):
    """Terminate the server process's connections, and wait until they are gone."""
    command = (
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        f" WHERE datname = '{get_database_name(database_url)}' AND application_name = 'server'"
    )
    asyncio.run(execute_maintenance_command(database_url, command))


@contextmanager
def refuse_connections(database_url):
    command = f'ALTER DATABASE "{get_database_name(database_url)}" ALLOW_CONNECTIONS'
    asyncio.run(execute_maintenance_command(database_url, f"{command} false"))
    try:
        drop_connections(database_url)
        yield
    finally:
        asyncio.run(execute_maintenance_command(database_url, f"{command} true"))


@pytest.fixture
def server(start_server, database, database_url, clock):
    clock.unfreeze()
    url = make_url(database_url).update_query_dict({"application_name": "server"})
    server = start_server(DATABASE_URL=url.render_as_string(hide_password=False))
    # A connection that is still being opened could escape `drop_connections`.
    wait_until(lambda: database.scalar(COUNT_SERVER_CONNECTIONS) == SERVER_POOL_SIZE)
    return server


@pytest.fixture
def employee_client(server, employee, create_session_headers):
    return server.create_client(create_session_headers(employee))


def test_outage_gives_503(employee_client, database_url):
    with refuse_connections(database_url):
        errors = [get_error(employee_client.get(path)) for path in ("/me", "/me", "/health")]

    assert errors == [(503, "serviceUnavailable")] * 3


def test_requests_and_jobs_recover_after_an_outage(
    server, employee_client, database_url, smtp_sink
):
    with refuse_connections(database_url):
        server.wait_for_log("Job deliver_next_email failed")

    response = post_reset_request(employee_client)

    assert response.status_code == 204
    wait_until(lambda: len(smtp_sink.messages) == 1)


def test_booking_that_loses_its_connection_can_be_retried(
    server, employee_client, block_booking, three_desk_request, database_url
):
    with block_booking(server) as response_future:
        drop_connections(database_url)

    assert get_error(response_future.result()) == (503, "serviceUnavailable")
    assert get_statuses(post_bookings(employee_client, **three_desk_request)) == [201, 201, 201]


def test_connections_dropped_under_load_give_no_500(server, employee_client, database_url):
    with ThreadPoolExecutor(LOAD_THREAD_COUNT) as executor:
        futures = [
            executor.submit(employee_client.get, "/bookings/mine")
            for _ in range(LOAD_REQUEST_COUNT)
        ]
        while not futures[-1].done():
            drop_connections(database_url)

    assert {future.result().status_code for future in futures} <= {200, 503}


def test_unanswered_statement_gives_503(start_server, database):
    server = start_server(DATABASE_TIMEOUT_SECONDS="1")

    with database.hold_locks(text("LOCK TABLE users")):
        response = post_reset_request(server.create_client())

    assert get_error(response) == (503, "serviceUnavailable")
