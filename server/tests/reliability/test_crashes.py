"""The server gets SIGKILL in the middle of its work."""

import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from pindesk.models import EmailLog
from tests.auth.api import post_reset_request
from tests.bookings.api import list_own_bookings, post_bookings
from tests.concurrency import wait_until

RECIPIENTS = [f"{name}@example.com" for name in ("ann", "ben", "cho", "dev", "eva")]


@pytest.fixture
def crash_after_two_pairs(start_server, block_booking):
    server = start_server()
    with block_booking(server):
        server.kill()


def list_desk_labels(email):
    return re.findall(r"A-\d\d", email.text)


def test_job_confirms_the_pairs_committed_before_a_crash(
    crash_after_two_pairs, clock, run_jobs, smtp_sink
):
    clock.advance(timedelta(minutes=1))

    run_jobs()

    assert [list_desk_labels(email) for email in smtp_sink.messages] == [["A-01", "A-02"]]


def test_retry_after_a_crash_completes_the_group_with_one_email(
    crash_after_two_pairs, employee_client, three_desk_request, run_jobs, smtp_sink
):
    post_bookings(employee_client, **three_desk_request)
    run_jobs()

    assert len(list_own_bookings(employee_client)) == 3
    assert [list_desk_labels(email) for email in smtp_sink.messages] == [["A-01", "A-02", "A-03"]]


def test_restart_resumes_a_mail_batch_at_the_interrupted_email(
    blocking_smtp_sink, start_server, client, create_user, database
):
    for recipient in RECIPIENTS:
        post_reset_request(client, create_user(email=recipient).email)
    blocking_smtp_sink.blocked_index = 2
    server = start_server()
    wait_until(lambda: blocking_smtp_sink.is_blocking)

    server.kill()
    start_server()
    wait_until(lambda: set(database.scalars(select(EmailLog.status))) == {"sent"})

    emails = blocking_smtp_sink.messages
    assert [email.to[:3] for email in emails] == ["ann", "ben", "cho", "cho", "dev", "eva"]
    assert emails[2].message["Message-ID"] == emails[3].message["Message-ID"]
