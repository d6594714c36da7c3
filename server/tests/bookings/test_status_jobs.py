import pytest

from pindesk.bookings.status_jobs import mark_no_shows
from pindesk.models import BookingStatus
from tests.bookings.api import (
    get_booking_status,
    get_error,
    list_own_bookings,
    post_booking,
    post_check_in,
)
from tests.concurrency import run_concurrently
from tests.defaults import TIMEZONE, TODAY, parse_local_time


@pytest.fixture
def run_jobs_at(clock, run_jobs):
    def run(local_time, timezone=TIMEZONE):
        clock.freeze(parse_local_time(f"{TODAY} {local_time}", timezone))
        run_jobs()

    return run


@pytest.mark.parametrize(
    ("local_time", "status"), [("09:30:00", "booked"), ("09:30:01", "noShow"), ("18:00", "noShow")]
)
def test_acceptance_check_10_missed_check_in_becomes_no_show(
    employee_client, booking, run_jobs_at, local_time, status
):
    run_jobs_at(local_time)

    assert get_booking_status(employee_client, booking=booking) == status


@pytest.mark.usefixtures("booking")
def test_acceptance_check_10_slot_is_free_for_others(admin_client, desk, run_jobs_at):
    run_jobs_at("09:31")

    assert post_booking(admin_client, desk=desk, start="09:45")["status"] == 201


def test_short_booking_becomes_no_show_after_its_end(
    employee_client, employee, desk, create_booking, run_jobs_at
):
    booking = create_booking(desk=desk, user=employee, start="09:00", end="09:15")

    run_jobs_at("09:16")

    assert get_booking_status(employee_client, booking=booking) == "noShow"


def test_scan_refused_while_jobs_are_stopped_ends_as_no_show(
    employee_client, desk, booking, clock, run_jobs
):
    clock.freeze(parse_local_time(f"{TODAY} 09:31"))

    response = post_check_in(employee_client, booking=booking, qr_token=desk.qr_token)
    run_jobs()

    assert get_error(response) == (409, "checkInTooLate")
    assert get_booking_status(employee_client, booking=booking) == "noShow"


@pytest.mark.usefixtures("booking")
def test_concurrent_jobs_send_one_no_show_email(app, portal, clock, run_jobs, smtp_sink):
    clock.freeze(parse_local_time(f"{TODAY} 09:31"))

    run_concurrently(*[lambda: portal.call(mark_no_shows, app.state.context)] * 4)
    run_jobs()

    assert [email.subject for email in smtp_sink.messages] == [
        "Missed check-in: Desk A-01 on Mon 1 March"
    ]


@pytest.mark.parametrize(
    ("local_time", "segment", "status"),
    [
        ("11:53", "upcoming", "checkedIn"),
        ("16:59", "upcoming", "checkedIn"),
        ("17:00", "past", "completed"),
    ],
)
def test_checked_in_booking_completes_at_its_local_end(
    employee_client,
    employee,
    desk,
    create_booking,
    update_settings,
    run_jobs_at,
    local_time,
    segment,
    status,
):
    update_settings(timezone="America/Chicago")
    create_booking(desk=desk, user=employee, status=BookingStatus.CHECKED_IN)

    run_jobs_at(local_time, "America/Chicago")

    assert [item["status"] for item in list_own_bookings(employee_client, segment)] == [status]
