"""What `pindesk serve` logs, whom it trusts, and how it runs its workers."""

import os
import re
import signal

import pytest
from sqlalchemy import text

from tests.auth.api import post_code, post_registration, post_reset_request
from tests.concurrency import wait_until
from tests.defaults import PASSWORD

# The client chose the first address, and the proxy appended the second.
FORWARDED_HEADERS = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}


@pytest.fixture
def failing_outbox(database):
    database.execute(text("ALTER TABLE email_logs ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    database.execute(text("ALTER TABLE email_logs DROP CONSTRAINT always_fails"))


def test_registration_logs_no_secret(start_server, smtp_sink, sms_gateway):
    server = start_server(SMS_GATEWAY_URL=f"{sms_gateway.url}?key=gateway-key")
    session_token = post_registration(server.create_client()).json()["token"]
    client = server.create_client({"Authorization": f"Bearer {session_token}"})
    [(_, sms)] = sms_gateway.requests
    code = re.search(r"\d{6}", sms["text"]).group()
    wait_until(lambda: smtp_sink.messages)
    link_token = re.search(r"\?token=(\S+)", smtp_sink.messages[0].text).group(1)

    post_code(client, code)
    client.get("/verify-email", params={"token": link_token})
    client.post("/verify-email", data={"token": link_token, "password": PASSWORD})
    server.wait_for_log("method=POST path=/verify-email status=200")

    secrets = {PASSWORD, session_token, code, link_token, "gateway-key", "gateway-token"}
    assert secrets & set(re.findall(r"[\w-]+", server.read_log())) == set()


def test_database_error_is_logged_by_request_id_without_its_row(
    failing_outbox, start_server, employee
):
    server = start_server()

    post_reset_request(server.create_client({"X-Request-ID": "request-1"}))
    server.wait_for_log("request_id=request-1 Request failed")

    assert set(re.findall("DETAIL: .*", server.read_log())) == {"DETAIL: [redacted]"}


def test_forwarded_address_is_ignored_by_default(start_server):
    server = start_server()

    server.create_client(FORWARDED_HEADERS).get("/health")
    server.stop()

    assert "client=127.0.0.1 method=GET path=/health status=200" in server.read_log()


def test_trusted_proxy_names_the_client(start_server):
    server = start_server(TRUSTED_PROXIES="192.0.2.0/24, 127.0.0.1")

    server.create_client(FORWARDED_HEADERS).get("/health")
    server.stop()

    assert "client=203.0.113.7 method=GET path=/health status=200" in server.read_log()


def test_killed_worker_is_replaced(start_server):
    server = start_server(worker_count=2)
    worker_pid = re.search(r"Started server process \[(\d+)\]", server.read_log()).group(1)

    os.kill(int(worker_pid), signal.SIGKILL)
    server.wait_for_log("Application startup complete", count=3)

    assert server.create_client().get("/health").status_code == 200
