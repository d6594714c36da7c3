import pytest
from sqlalchemy import select, true

from pindesk.bookings.deactivation import cancel_bookings
from pindesk.models import BookingStatus, CancellationReason, DeskDayLock
from pindesk.organization.settings import load_settings
from tests.defaults import TODAY, TOMORROW, parse_local_time


@pytest.fixture
def cancel_all_bookings(database, clock):
    return lambda: database.run(
        cancel_bookings,
        condition=true(),
        reason=CancellationReason.LOCATION_CLOSED,
        note="Burst pipe",
        settings=database.run(load_settings),
        now=clock.now(),
    )


def test_desk_day_lock_keeps_only_the_active_bookings(
    database, desk, create_booking, cancel_all_bookings
):
    checked_in = create_booking(desk=desk, end="12:00", status=BookingStatus.CHECKED_IN)
    create_booking(desk=desk, start="12:00")

    cancel_all_bookings()

    assert database.scalar(select(DeskDayLock.booking_ids)) == [checked_in.id]


def test_job_purges_only_the_empty_desk_day_locks(
    database, desk, create_booking, cancel_all_bookings, run_jobs
):
    checked_in = create_booking(desk=desk, status=BookingStatus.CHECKED_IN)
    create_booking(desk=desk, date=TOMORROW)
    cancel_all_bookings()

    run_jobs()

    assert database.scalars(select(DeskDayLock.booking_ids)) == [[checked_in.id]]


def test_ended_booking_is_not_cancelled(clock, desk, create_booking, cancel_all_bookings):
    create_booking(desk=desk, end="12:00")
    clock.freeze(parse_local_time(f"{TODAY} 12:00"))

    assert cancel_all_bookings() == []


def test_each_owner_gets_one_cancellation_email(
    employee, admin, desk, create_booking, cancel_all_bookings, run_jobs, smtp_sink
):
    create_booking(desk=desk, user=employee)
    create_booking(desk=desk, user=employee, date=TOMORROW)
    create_booking(desk=desk, user=admin, date="2027-03-03")

    cancel_all_bookings()
    run_jobs()

    assert [(email.to, email.subject) for email in smtp_sink.messages] == [
        ("erin@example.com", "Cancelled: 2 bookings from Mon 1 March"),
        ("adam@example.com", "Cancelled: Desk A-01 on Wed 3 March"),
    ]


def test_cancellation_email_gives_the_reason(
    desk, create_booking, cancel_all_bookings, run_jobs, smtp_sink
):
    create_booking(desk=desk)

    cancel_all_bookings()
    run_jobs()

    assert "because the office is closed.\nReason: Burst pipe" in smtp_sink.messages[0].text
