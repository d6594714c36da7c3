from collections import Counter
from functools import partial

from sqlalchemy import select

from pindesk.models import Booking
from tests.bookings.api import get_statuses, post_bookings
from tests.concurrency import run_concurrently

USERS_PER_SERVER = 50
ROUND_COUNT = 20


def race_for_slot(clients, *, desk, date, hour):
    """Return how often each status occurred: the pair's, or that of a failed request."""
    slot = {"desks": [desk], "dates": [date], "start": f"{hour:02}:00", "end": f"{hour:02}:30"}
    responses = run_concurrently(*(partial(post_bookings, client, **slot) for client in clients))
    return Counter(
        get_statuses(response)[0] if response.is_success else response.status_code
        for response in responses
    )


def test_each_race_of_100_users_across_two_processes_has_one_winner(
    start_server, future_dates, create_user, create_session_headers, desk, database
):
    clients = [
        server.create_client(create_session_headers(create_user()))
        for server in (start_server(), start_server())
        for _ in range(USERS_PER_SERVER)
    ]
    # A date's first round has no DeskDayLock row yet; its later rounds do.
    slots = [(date, hour) for hour in range(8, 18) for date in future_dates][:ROUND_COUNT]

    outcomes = [race_for_slot(clients, desk=desk, date=date, hour=hour) for date, hour in slots]

    assert outcomes == [{201: 1, 409: 99}] * 20
    assert len(database.scalars(select(Booking.id))) == 20
