import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import any_, column, func, select, table, update

from pindesk.models import Booking, Desk, DeskDayLock, User, UserStatus
from tests.bookings.api import get_refusal, post_booking, post_bookings
from tests.concurrency import run_concurrently

MAX_POLL_COUNT = 1000
POLL_INTERVAL_SECONDS = 0.01


def book_concurrently(clients_and_desks, **arguments):
    requests = [
        partial(post_booking, client, desk=desk, **arguments) for client, desk in clients_and_desks
    ]
    return sorted(result["status"] for result in run_concurrently(*requests))


async def wait_until_blocking_another_query(session):
    blocking_pids = func.pg_blocking_pids(table("pg_locks", column("pid")).c.pid)
    statement = select(func.bool_or(func.pg_backend_pid() == any_(blocking_pids)))
    for _ in range(MAX_POLL_COUNT):
        if await session.scalar(statement):
            return
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError("no query waits for a lock of this session")


@pytest.fixture
def commit_during_request(database):
    """Execute `statement`, and commit it once `send_request` waits for its row lock."""

    async def interleave(session, *, statement, start_request):
        await session.execute(statement)
        future = start_request()
        await wait_until_blocking_another_query(session)
        return future

    def commit(statement, send_request):
        with ThreadPoolExecutor() as executor:
            start_request = partial(executor.submit, send_request)
            return database.run(
                interleave, statement=statement, start_request=start_request
            ).result()

    return commit


def test_acceptance_check_7_exactly_one_of_two_simultaneous_bookings_succeeds(
    employee_client, admin_client, desk
):
    assert book_concurrently([(employee_client, desk), (admin_client, desk)]) == [201, 409]


def test_ten_users_on_a_desk_day_without_a_lock_row_give_one_booking_and_one_email(
    create_client, create_user, desk, run_jobs, smtp_sink
):
    statuses = book_concurrently([(create_client(create_user()), desk) for _ in range(10)])
    run_jobs()

    assert statuses == [201] + [409] * 9
    assert len(smtp_sink.messages) == 1


def test_one_user_gets_one_of_two_desks_requested_at_once(employee_client, create_desk):
    assert book_concurrently([(employee_client, create_desk()) for _ in range(2)]) == [201, 409]


def test_simultaneous_retries_give_one_booking_and_one_email(
    employee_client, desk, database, run_jobs, smtp_sink
):
    statuses = book_concurrently([(employee_client, desk)] * 4, group_id=uuid4())
    run_jobs()

    assert statuses == [201] * 4
    assert len(database.scalar(select(DeskDayLock.booking_ids))) == 1
    assert len(smtp_sink.messages) == 1


def test_simultaneous_requests_cannot_exceed_the_desk_cap(
    employee_client, create_desk, update_settings, database
):
    update_settings(max_desks_per_booking=2)
    send_request = partial(post_bookings, employee_client, group_id=uuid4())

    run_concurrently(*[partial(send_request, desks=[create_desk()]) for _ in range(5)])

    assert database.scalar(select(func.count(Booking.id))) == 2


def test_desk_disabled_while_it_is_being_booked_is_refused(
    employee_client, desk, commit_during_request
):
    result = commit_during_request(
        update(Desk).values(enabled=False), lambda: post_booking(employee_client, desk=desk)
    )

    assert get_refusal(result) == (409, "deskDisabled")


def test_user_disabled_while_booking_is_unauthenticated(
    employee_client, desk, commit_during_request
):
    response = commit_during_request(
        update(User).values(status=UserStatus.DISABLED),
        lambda: post_bookings(employee_client, desks=[desk]),
    )

    assert response.status_code == 401
