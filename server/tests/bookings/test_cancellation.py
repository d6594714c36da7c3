import pytest

from pindesk.models import BookingStatus
from tests.bookings.api import get_desk_availability, get_error, post_booking, post_cancel
from tests.concurrency import run_concurrently
from tests.defaults import TODAY, parse_local_time


def test_acceptance_check_8_status_becomes_cancelled(employee_client, booking):
    body = post_cancel(employee_client, booking=booking).json()

    assert (body["status"], body["cancellationReason"]) == ("cancelled", "userRequest")


def test_acceptance_check_8_desk_is_free_for_others(employee_client, admin_client, desk, booking):
    post_cancel(employee_client, booking=booking)

    assert get_desk_availability(admin_client, desk=desk)["state"] == "free"
    assert post_booking(admin_client, desk=desk)["status"] == 201


def test_acceptance_check_8_user_is_emailed(employee_client, booking, run_jobs, smtp_sink):
    post_cancel(employee_client, booking=booking)
    run_jobs()

    assert [email.subject for email in smtp_sink.messages] == [
        "Cancelled: Desk A-01 on Mon 1 March"
    ]


def test_concurrent_repeats_succeed_with_one_email(employee_client, booking, run_jobs, smtp_sink):
    responses = run_concurrently(*[lambda: post_cancel(employee_client, booking=booking)] * 3)
    run_jobs()

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert len(smtp_sink.messages) == 1


@pytest.mark.parametrize(
    "status", [BookingStatus.CHECKED_IN, BookingStatus.NO_SHOW, BookingStatus.COMPLETED]
)
def test_only_booked_status_is_cancellable(employee_client, employee, desk, create_booking, status):
    booking = create_booking(desk=desk, user=employee, status=status)

    response = post_cancel(employee_client, booking=booking)

    assert get_error(response) == (409, "bookingNotCancellable")


@pytest.mark.parametrize(("local_time", "status_code"), [("16:59", 200), ("17:00", 409)])
def test_booking_is_cancellable_until_its_end(
    employee_client, booking, clock, local_time, status_code
):
    clock.freeze(parse_local_time(f"{TODAY} {local_time}"))

    assert post_cancel(employee_client, booking=booking).status_code == status_code


def test_booking_of_another_user_is_not_found(admin_client, booking):
    assert get_error(post_cancel(admin_client, booking=booking)) == (404, "notFound")
