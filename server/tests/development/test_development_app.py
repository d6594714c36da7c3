import pytest
from fastapi.testclient import TestClient

from dev.app import create_development_app
from pindesk.app import create_api
from pindesk.models import Booking
from tests.auth.api import post_reset_request
from tests.bookings.api import post_booking
from tests.defaults import TOMORROW


@pytest.fixture
def app(start_app, config, smtp_sink):
    return start_app(create_development_app(config, smtp_sink))


@pytest.fixture
def loopback_client(create_client):
    return create_client(ip_address="127.0.0.1")


def test_clock_route_freezes_the_server_time(loopback_client, employee_client):
    loopback_client.put("/dev/clock", json={"now": "2027-03-02T10:00:00+01:00"})

    assert employee_client.get("/settings").json()["serverTime"] == "2027-03-02T09:00:00Z"


def test_moving_the_clock_back_clears_the_rate_limits(loopback_client):
    loopback_client.put("/dev/clock", json={"now": "2027-03-22T06:00:00Z"})
    post_reset_request(loopback_client)

    loopback_client.put("/dev/clock", json={"now": "2027-03-01T06:00:00Z"})

    assert post_reset_request(loopback_client).status_code == 204


def test_jobs_route_delivers_email_to_the_message_list(loopback_client, employee_client, desk):
    loopback_client.put("/dev/clock", json={"now": "2027-03-01T06:00:00Z"})
    post_booking(employee_client, desk=desk, date=TOMORROW)

    loopback_client.post("/dev/jobs")

    [message] = loopback_client.get("/dev/messages").json()
    assert (message["channel"], message["to"]) == ("email", "erin@example.com")


def test_only_sample_colleagues_are_checked_in_when_the_clock_moves(
    loopback_client, employee, create_user, create_desk, create_booking, database
):
    bookings = [
        create_booking(desk=create_desk(), user=user)
        for user in (create_user(password_hash=None), employee)
    ]

    loopback_client.put("/dev/clock", json={"now": "2027-03-01T10:00:00+01:00"})
    loopback_client.post("/dev/jobs")

    assert [database.get(Booking, item.id).status for item in bookings] == ["checkedIn", "noShow"]


def test_other_clients_are_forbidden(create_client):
    remote_client = create_client(ip_address="192.0.2.1")

    assert remote_client.get("/dev/messages").status_code == 403


def test_production_app_has_no_development_routes():
    assert TestClient(create_api()).get("/dev/messages").status_code == 404
