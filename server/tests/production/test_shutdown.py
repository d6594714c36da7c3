from sqlalchemy import select

from pindesk.models import EmailLog
from tests.auth.api import post_reset_request
from tests.bookings.api import get_statuses
from tests.concurrency import TIMEOUT_SECONDS, wait_until


def test_shutdown_finishes_the_request_in_progress(start_server, block_booking):
    server = start_server(worker_count=2)

    with block_booking(server) as response_future:
        server.process.terminate()
        server.wait_for_log("Waiting for connections to close")

    assert get_statuses(response_future.result()) == [201, 201, 201]
    assert server.process.wait(TIMEOUT_SECONDS) == 0


def test_shutdown_finishes_the_email_in_progress(
    blocking_smtp_sink, start_server, database, employee
):
    server = start_server()
    post_reset_request(server.create_client())
    wait_until(lambda: blocking_smtp_sink.is_blocking)

    server.process.terminate()
    server.wait_for_log("Waiting for application shutdown")
    blocking_smtp_sink.unblock()
    server.process.wait(TIMEOUT_SECONDS)

    assert database.scalars(select(EmailLog.status)) == ["sent"]
