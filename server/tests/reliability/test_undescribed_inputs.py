"""Extreme inputs that the OpenAPI file cannot lead a generator to."""

import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest


@pytest.mark.parametrize("report", ["occupancy", "bookings"])
@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31"])
def test_report_accepts_the_first_and_last_dates(admin_client, desk, report, date):
    response = admin_client.get(
        f"/admin/reports/{report}", params={"startDate": date, "endDate": date}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("path", "sort_key"),
    [
        ("/admin/emails/failed", {"createdAt": "0001-01-01T00:00:00+23:00"}),
        ("/admin/emails/failed", {"createdAt": "9999-12-31T23:00:00-23:00"}),
        ("/admin/users", {"name": "a\x00b"}),
        ("/bookings/mine", {"date": "9999-12-31", "start": "09:00", "deskLabel": "\ud800"}),
    ],
)
def test_cursor_with_an_unstorable_value_is_invalid(admin_client, path, sort_key):
    cursor = urlsafe_b64encode(json.dumps(sort_key | {"id": str(uuid4())}).encode()).decode()

    assert admin_client.get(path, params={"cursor": cursor}).json()["fields"] == {
        "cursor": "invalidCursor"
    }


@pytest.mark.parametrize("path", ["/verify-email", "/reset-password"])
def test_link_page_refuses_undecodable_text(client, path):
    form = "token=%00%ED%A0%80%FF&password=password1%00&confirmation=password1%00"
    headers = {"Content-Type": "application/x-www-form-urlencoded"}

    assert client.get(f"{path}?{form}").is_client_error
    assert client.post(path, content=form, headers=headers).is_client_error


@pytest.mark.parametrize("path", ["/verify-email", "/reset-password"])
def test_link_page_refuses_a_lone_surrogate(client, path):
    fields = {"token": "+2AA-", "password": "password1", "confirmation": "password1"}
    files = {name: (None, value) for name, value in fields.items()}
    headers = {"Content-Type": "multipart/form-data; charset=utf-7; boundary=part"}

    assert client.post(path, files=files, headers=headers).is_client_error


def test_binary_bearer_token_is_unauthenticated(client):
    assert client.get("/me", headers={b"Authorization": b"Bearer \xff\xfe"}).status_code == 401
