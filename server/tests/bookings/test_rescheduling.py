import pytest
from sqlalchemy import select

from pindesk.models import BookingStatus, DeskDayLock
from tests.bookings.api import get_error, list_own_bookings, post_booking
from tests.concurrency import run_concurrently
from tests.defaults import TODAY, parse_local_time


@pytest.fixture
def booking(employee, desk, create_booking):
    return create_booking(desk=desk, user=employee, start="09:00", end="13:00")


@pytest.fixture
def checked_in_booking(employee, desk, create_booking, clock):
    clock.freeze(parse_local_time(f"{TODAY} 11:00"))
    return create_booking(desk=desk, user=employee, end="13:00", status=BookingStatus.CHECKED_IN)


def post_reschedule(client, booking, *, start="09:00", end="13:00"):
    return client.post(f"/bookings/{booking.id}/reschedule", json={"start": start, "end": end})


def test_later_start_moves_the_check_in_deadline(employee_client, booking, clock):
    clock.freeze(parse_local_time(f"{TODAY} 09:20"))

    body = post_reschedule(employee_client, booking, start="10:00").json()

    assert body["checkInClosesAt"] == "2027-03-01T09:30:00Z"


def test_checked_in_booking_can_be_extended(employee_client, checked_in_booking):
    body = post_reschedule(employee_client, checked_in_booking, end="18:00").json()

    assert (body["status"], body["end"]) == ("checkedIn", "18:00")


def test_checked_in_booking_keeps_its_start(employee_client, checked_in_booking):
    response = post_reschedule(employee_client, checked_in_booking, start="12:00")

    assert get_error(response) == (409, "alreadyCheckedIn")


def test_end_cannot_move_into_the_past(employee_client, checked_in_booking):
    response = post_reschedule(employee_client, checked_in_booking, end="11:00")

    assert get_error(response) == (422, "endInPast")


def test_start_cannot_move_into_the_past(employee_client, booking, clock):
    clock.freeze(parse_local_time(f"{TODAY} 09:20"))

    response = post_reschedule(employee_client, booking, start="09:15")

    assert get_error(response) == (422, "startInPast")


def test_booking_hours_apply(employee_client, booking):
    response = post_reschedule(employee_client, booking, end="19:00")

    assert get_error(response) == (422, "outsideBookingHours")


def test_conflict_keeps_the_old_booking(employee_client, booking, desk, create_booking):
    create_booking(desk=desk, start="14:00")

    response = post_reschedule(employee_client, booking, end="15:00")

    assert get_error(response) == (409, "deskAlreadyBooked")
    assert [item["end"] for item in list_own_bookings(employee_client)] == ["13:00"]


def test_extension_cannot_overlap_the_users_other_desk(
    employee_client, employee, booking, create_desk, create_booking
):
    create_booking(desk=create_desk(), user=employee, start="13:00")

    response = post_reschedule(employee_client, booking, end="14:00")

    assert get_error(response) == (409, "userAlreadyBooked")


def test_missed_check_in_cannot_be_rescheduled_before_the_job_runs(employee_client, booking, clock):
    clock.freeze(parse_local_time(f"{TODAY} 09:31"))

    response = post_reschedule(employee_client, booking, start="10:00")

    assert get_error(response) == (409, "bookingNotChangeable")


def test_repeat_sends_one_email(employee_client, booking, run_jobs, smtp_sink):
    post_reschedule(employee_client, booking, end="15:00")
    post_reschedule(employee_client, booking, end="15:00")
    run_jobs()

    assert [email.subject for email in smtp_sink.messages] == [
        "Time changed: Desk A-01 on Mon 1 March"
    ]


def test_desk_day_lock_lists_the_booking_once(employee_client, booking, database):
    post_reschedule(employee_client, booking, end="15:00")

    assert database.scalar(select(DeskDayLock.booking_ids)) == [booking.id]


def test_extension_and_new_booking_cannot_both_win(employee_client, admin_client, booking, desk):
    statuses = run_concurrently(
        lambda: post_reschedule(employee_client, booking, end="15:00").status_code,
        lambda: post_booking(admin_client, desk=desk, start="14:00")["status"],
    )

    assert statuses in ([200, 409], [409, 201])


def test_another_users_booking_cannot_be_rescheduled(admin_client, booking):
    assert post_reschedule(admin_client, booking, end="15:00").status_code == 404
