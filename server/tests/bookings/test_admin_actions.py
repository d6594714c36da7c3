from uuid import uuid4

import pytest

from pindesk.models import BookingStatus
from tests.bookings.api import get_desk_availability, get_error
from tests.defaults import TODAY, parse_local_time

CANCELLATION = {"reason": "Desk needed for repairs"}


def post_cancellation(client, booking):
    return client.post(f"/admin/bookings/{booking.id}/cancel", json=CANCELLATION)


def post_check_in(client, booking):
    return client.post(f"/admin/bookings/{booking.id}/checkin")


@pytest.mark.parametrize("post_action", [post_cancellation, post_check_in])
def test_employee_is_forbidden_even_for_their_own_booking(employee_client, booking, post_action):
    assert post_action(employee_client, booking).status_code == 403


@pytest.mark.parametrize("action", ["cancel", "checkin"])
def test_unknown_booking_is_not_found(admin_client, action):
    response = admin_client.post(f"/admin/bookings/{uuid4()}/{action}", json=CANCELLATION)

    assert response.status_code == 404


def test_cancellation_frees_the_desk(admin_client, desk, booking):
    post_cancellation(admin_client, booking)

    assert get_desk_availability(admin_client, desk=desk)["state"] == "free"


def test_cancellation_needs_a_reason(admin_client, booking):
    response = admin_client.post(f"/admin/bookings/{booking.id}/cancel", json={"reason": " "})

    assert response.json()["fields"] == {"reason": "stringTooShort"}


def test_owner_gets_one_email_with_the_reason_despite_a_retry(
    admin_client, booking, run_jobs, smtp_sink
):
    post_cancellation(admin_client, booking)
    post_cancellation(admin_client, booking).raise_for_status()
    run_jobs()

    [email] = smtp_sink.messages
    assert "by a workplace administrator.\nReason: Desk needed for repairs" in email.text


def test_checked_in_booking_cannot_be_cancelled(admin_client, desk, create_booking):
    booking = create_booking(desk=desk, status=BookingStatus.CHECKED_IN)

    assert get_error(post_cancellation(admin_client, booking)) == (409, "bookingNotCancellable")


def test_check_in_needs_no_desk_code(admin_client, booking, clock):
    clock.freeze(parse_local_time(f"{TODAY} 08:50"))

    assert post_check_in(admin_client, booking).json()["status"] == "checkedIn"


def test_check_in_emails_the_owner(admin_client, booking, clock, run_jobs, smtp_sink):
    clock.freeze(parse_local_time(f"{TODAY} 08:50"))

    post_check_in(admin_client, booking)
    run_jobs()

    assert [email.to for email in smtp_sink.messages] == ["erin@example.com"]


@pytest.mark.parametrize(
    ("time", "expected_code"), [("08:44", "checkInTooEarly"), ("09:31", "checkInTooLate")]
)
def test_check_in_window_applies_to_admins(admin_client, booking, clock, time, expected_code):
    clock.freeze(parse_local_time(f"{TODAY} {time}"))

    assert get_error(post_check_in(admin_client, booking)) == (409, expected_code)
