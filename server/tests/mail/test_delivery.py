from datetime import timedelta

import pytest
from sqlalchemy import select, update

from pindesk.jobs import JobRunner
from pindesk.models import EmailLog
from tests.bookings.api import list_own_bookings, post_booking
from tests.concurrency import run_concurrently
from tests.defaults import TOMORROW


@pytest.fixture
def queue_confirmation(create_client, create_user, create_desk, database):
    def queue(recipient="ann@example.com", secret=None):
        post_booking(create_client(create_user(email=recipient)), desk=create_desk(), date=TOMORROW)
        database.execute(update(EmailLog).filter_by(recipient=recipient).values(secret=secret))

    return queue


@pytest.fixture
def run_jobs_after(clock, run_jobs, database):
    """Advance the clock, run the jobs and return the only EmailLog."""

    def run(**duration):
        clock.advance(timedelta(**duration))
        run_jobs()
        return database.scalar(select(EmailLog))

    return run


def test_sent_email_is_logged(queue_confirmation, run_jobs_after, clock):
    queue_confirmation()

    email_log = run_jobs_after(seconds=1)

    assert (email_log.status, email_log.sent_at) == ("sent", clock.now())


def test_failed_email_is_logged_and_keeps_the_booking(
    employee_client, desk, smtp_sink, run_jobs_after
):
    smtp_sink.is_failing = True
    post_booking(employee_client, desk=desk)

    assert run_jobs_after(seconds=1).status == "failed"
    assert len(list_own_bookings(employee_client)) == 1


def test_email_is_attempted_four_times_with_backoff(queue_confirmation, smtp_sink, run_jobs_after):
    smtp_sink.is_failing = True
    queue_confirmation()

    delays = [0, 29, 1, 299, 1, 1799, 1, 7200]
    attempt_counts = [run_jobs_after(seconds=delay).attempt_count for delay in delays]

    assert attempt_counts == [1, 1, 2, 2, 3, 3, 4, 4]


def test_retry_delivers_once_the_server_recovers(queue_confirmation, smtp_sink, run_jobs_after):
    smtp_sink.is_failing = True
    queue_confirmation()
    run_jobs_after(seconds=0)
    smtp_sink.is_failing = False

    run_jobs_after(seconds=30)

    assert [email.to for email in smtp_sink.messages] == ["ann@example.com"]


def test_email_with_a_link_is_sent_first(queue_confirmation, run_jobs, smtp_sink):
    queue_confirmation("first@example.com")
    queue_confirmation("link@example.com", secret="token")

    run_jobs()

    assert [email.to for email in smtp_sink.messages] == ["link@example.com", "first@example.com"]


def test_secret_is_erased_once_sent(queue_confirmation, run_jobs_after):
    queue_confirmation(secret="token")

    assert run_jobs_after(seconds=1).secret is None


def test_secret_is_kept_until_the_final_failure(queue_confirmation, smtp_sink, run_jobs_after):
    smtp_sink.is_failing = True
    queue_confirmation(secret="token")

    secrets = [run_jobs_after(minutes=30).secret for _ in range(4)]

    assert secrets == ["token", "token", "token", None]


def test_two_job_runners_send_each_email_once(app, portal, queue_confirmation, smtp_sink):
    for number in range(6):
        queue_confirmation(f"recipient{number}@example.com")

    def run_new_runner():
        portal.call(JobRunner(app.state.context).run_all)

    run_concurrently(run_new_runner, run_new_runner)

    assert len(smtp_sink.messages) == 6
