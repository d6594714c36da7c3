import pytest

from pindesk.models import BookingStatus
from tests.bookings.api import get_error, post_booking
from tests.defaults import TODAY, TOMORROW, parse_local_time


@pytest.fixture
def booking(employee, desk, create_booking, clock):
    clock.freeze(parse_local_time(f"{TODAY} 12:10"))
    return create_booking(desk=desk, user=employee, status=BookingStatus.CHECKED_IN)


def post_release(client, booking):
    return client.post(f"/bookings/{booking.id}/release")


def test_release_completes_the_booking_now_and_keeps_its_times(employee_client, booking):
    body = post_release(employee_client, booking).json()

    assert (body["status"], body["releasedAt"]) == ("completed", "2027-03-01T11:10:00Z")
    assert (body["start"], body["end"]) == ("09:00", "17:00")


def test_released_desk_can_be_booked_by_others(employee_client, admin_client, desk, booking):
    post_release(employee_client, booking)

    assert post_booking(admin_client, desk=desk, start="12:15")["status"] == 201


def test_repeated_release_keeps_the_first_time(employee_client, booking, clock):
    post_release(employee_client, booking)
    clock.freeze(parse_local_time(f"{TODAY} 12:11"))

    assert post_release(employee_client, booking).json()["releasedAt"] == "2027-03-01T11:10:00Z"


def test_release_needs_a_check_in(employee_client, employee, desk, create_booking):
    booking = create_booking(desk=desk, user=employee, date=TOMORROW)

    assert get_error(post_release(employee_client, booking)) == (409, "notCheckedIn")


def test_ended_booking_cannot_be_released(employee_client, booking, clock):
    clock.freeze(parse_local_time(f"{TODAY} 17:00"))

    assert get_error(post_release(employee_client, booking)) == (409, "bookingNotChangeable")


def test_another_users_booking_cannot_be_released(admin_client, booking):
    assert post_release(admin_client, booking).status_code == 404
