import pytest
from sqlalchemy import text

from pindesk import jobs
from tests.concurrency import wait_until

LOCK_OUTBOX = text("LOCK TABLE email_logs")


@pytest.fixture
def running_jobs(app, config, portal, database):
    config.background_jobs_enabled = True
    with portal.wrap_async_context_manager(app.state.job_runner.run_in_background()):
        yield


@pytest.fixture
def short_stall_timeout(monkeypatch):
    monkeypatch.setattr(jobs, "STALL_TIMEOUT_SECONDS", 0)


def get_job_status(client):
    return client.get("/health").json()["jobs"]


def test_running_jobs_are_healthy(client, running_jobs):
    assert client.get("/health").json() == {"database": "ok", "jobs": "ok", "stalledJobs": []}


def test_blocked_job_is_stalled_until_it_runs_again(
    client, database, running_jobs, short_stall_timeout
):
    with database.hold_locks(LOCK_OUTBOX):
        wait_until(lambda: "deliver_next_email" in client.get("/health").json()["stalledJobs"])
        assert get_job_status(client) == "stalled"

    wait_until(lambda: get_job_status(client) == "ok")


def test_disabled_jobs_are_not_reported_as_stalled(client):
    assert get_job_status(client) == "disabled"
