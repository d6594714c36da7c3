"""A request that waited for the SMTP server would fail or time out, so no test measures time."""

from sqlalchemy import select

from dev.smtp_sink import SmtpSink
from pindesk.models import EmailLog
from tests.auth.api import post_reset_request
from tests.bookings.api import get_statuses, post_bookings
from tests.concurrency import wait_until


def test_booking_succeeds_while_the_smtp_server_is_down(
    start_server, three_desk_request, employee, create_session_headers, database
):
    with SmtpSink().listen() as sink:
        server = start_server(SMTP_PORT=str(sink.port))
    client = server.create_client(create_session_headers(employee))

    response = post_bookings(client, **three_desk_request)

    assert get_statuses(response) == [201, 201, 201]
    wait_until(lambda: database.scalars(select(EmailLog.status)) == ["failed"])


def test_booking_ends_before_a_hanging_delivery_does(
    blocking_smtp_sink, start_server, three_desk_request, employee, create_session_headers, database
):
    client = start_server().create_client(create_session_headers(employee))
    post_reset_request(client)
    wait_until(lambda: blocking_smtp_sink.is_blocking)

    response = post_bookings(client, **three_desk_request)

    assert get_statuses(response) == [201, 201, 201]
    assert database.scalars(select(EmailLog.status)) == ["queued", "queued"]
