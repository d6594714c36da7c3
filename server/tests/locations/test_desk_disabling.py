from functools import partial

from sqlalchemy import select

from pindesk.models import Booking, BookingStatus
from tests.bookings.api import post_booking, post_bookings
from tests.concurrency import run_concurrently
from tests.defaults import TOMORROW
from tests.locations.admin_api import patch_desk

WEEKDAY_DATES = [f"2027-03-0{day}" for day in range(1, 6)]


def test_disabling_cancels_the_upcoming_bookings(admin_client, database, desk, create_booking):
    create_booking(desk=desk)

    patch_desk(admin_client, desk=desk, enabled=False)

    assert database.scalars(select(Booking.status)) == ["cancelled"]


def test_disabling_keeps_a_checked_in_booking(admin_client, database, desk, create_booking):
    create_booking(desk=desk, status=BookingStatus.CHECKED_IN)

    patch_desk(admin_client, desk=desk, enabled=False)

    assert database.scalars(select(Booking.status)) == ["checkedIn"]


def test_disabling_sends_each_user_one_email_with_the_reason(
    admin_client, employee, desk, create_booking, run_jobs, smtp_sink
):
    create_booking(desk=desk, user=employee)
    create_booking(desk=desk, user=employee, date=TOMORROW)

    patch_desk(admin_client, desk=desk, enabled=False)
    run_jobs()

    [email] = smtp_sink.messages
    assert "because the desk has been disabled" in email.text


def test_booking_count_is_what_disabling_cancels(admin_client, desk, create_desk, create_booking):
    create_booking(desk=desk, status=BookingStatus.CHECKED_IN)
    create_booking(desk=desk, date=TOMORROW)
    create_booking(desk=create_desk())

    response = admin_client.get(f"/admin/desks/{desk.id}/booking-count")

    assert response.json() == {"cancellableCount": 1}


def test_enabled_desk_is_bookable_again(admin_client, employee_client, create_desk):
    desk = create_desk(enabled=False)

    patch_desk(admin_client, desk=desk, enabled=True)

    assert post_booking(employee_client, desk=desk)["status"] == 201


def test_desk_disabled_while_being_booked_keeps_no_booked_row(
    admin_client, employee_client, database, create_desk
):
    for desk in [create_desk() for _ in range(10)]:
        run_concurrently(
            partial(post_bookings, employee_client, desks=[desk], dates=WEEKDAY_DATES),
            partial(patch_desk, admin_client, desk=desk, enabled=False),
        )

    assert "booked" not in database.scalars(select(Booking.status))
