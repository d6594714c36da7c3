import logging
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from pindesk.request_log import RequestLogMiddleware


@pytest.fixture
def client(app, portal, caplog):
    caplog.set_level(logging.INFO, logger="pindesk")
    client = TestClient(RequestLogMiddleware(app), raise_server_exceptions=False)
    client.portal = portal
    return client


def test_response_repeats_the_request_id(client):
    request_id = "0b9f1c52-7a34-4d1e-9c55-3f2a8e6d7b10"

    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert response.headers["X-Request-ID"] == request_id


def test_request_without_an_id_gets_one(client):
    assert UUID(client.get("/health").headers["X-Request-ID"]).version == 4


@pytest.mark.parametrize(
    "request_id", [b"", b"a status=200", b"a" * 65, b"\x1b[2J", b"caf\xc3\xa9"]
)
def test_invalid_request_id_is_replaced(client, request_id):
    response = client.get("/health", headers={b"X-Request-ID": request_id})

    assert UUID(response.headers["X-Request-ID"]).version == 4


def test_unhandled_exception_keeps_the_request_id(client, clock, monkeypatch):
    monkeypatch.setattr(clock, "now", lambda: 1 / 0)

    response = client.get("/me", headers={"X-Request-ID": "request-1"})

    assert (response.status_code, response.headers["X-Request-ID"]) == (500, "request-1")


def test_line_break_in_a_path_is_escaped(client, caplog):
    client.get("/bookings/first%0Asecond")

    assert "path=/bookings/first%0Asecond status=401" in caplog.text


def test_link_with_an_escaped_question_mark_is_logged_without_its_path(client, caplog):
    client.get("/reset-password%3Ftoken=link-token")

    assert "path=- status=404" in caplog.text
