from functools import partial
from uuid import uuid4

import pytest

from pindesk.models import BookingStatus
from tests.bookings.api import get_error, post_scan_check_in
from tests.defaults import TODAY, TOMORROW, parse_local_time


@pytest.fixture
def create_own_booking(create_booking, employee):
    return partial(create_booking, user=employee)


@pytest.fixture
def scan_desk(employee_client, desk, clock):
    """Scan desk A-01, and return the refusal and the booking's desk, start and status."""

    def scan(local_time):
        clock.freeze(parse_local_time(f"{TODAY} {local_time}"))
        result = post_scan_check_in(employee_client, qr_token=desk.qr_token).json()
        booking = result["booking"]
        return result["refusal"], booking and "{deskLabel} {start} {status}".format(**booking)

    return scan


def test_scan_checks_in_the_booking_of_the_desk(scan_desk, desk, create_own_booking):
    create_own_booking(desk=desk)

    assert scan_desk("08:50") == (None, "A-01 09:00 checkedIn")


def test_scan_selects_its_desk_among_a_group(scan_desk, desk, create_desk, create_own_booking):
    group_id = uuid4()
    for group_desk in (create_desk(), desk, create_desk()):
        create_own_booking(desk=group_desk, group_id=group_id)

    assert scan_desk("08:50") == (None, "A-01 09:00 checkedIn")


def test_repeated_scan_succeeds(scan_desk, desk, create_own_booking):
    create_own_booking(desk=desk)
    scan_desk("08:50")

    assert scan_desk("11:00") == (None, "A-01 09:00 checkedIn")


def test_scan_checks_in_the_second_of_two_adjacent_bookings(scan_desk, desk, create_own_booking):
    create_own_booking(desk=desk, end="12:00", status=BookingStatus.CHECKED_IN)
    create_own_booking(desk=desk, start="12:00")

    assert scan_desk("11:50") == (None, "A-01 12:00 checkedIn")


def test_window_can_open_on_the_day_before(scan_desk, desk, create_own_booking):
    create_own_booking(desk=desk, date=TOMORROW, start="00:00")

    assert scan_desk("23:50") == (None, "A-01 00:00 checkedIn")


@pytest.mark.parametrize("status", [BookingStatus.BOOKED, BookingStatus.CHECKED_IN])
def test_wrong_desk_returns_the_current_booking(scan_desk, create_desk, create_own_booking, status):
    create_own_booking(desk=create_desk(), status=status)

    assert scan_desk("08:50") == ("wrongDesk", f"A-02 09:00 {status}")


def test_wrong_desk_is_reported_before_too_early(scan_desk, desk, create_desk, create_own_booking):
    create_own_booking(desk=create_desk(), end="13:00")
    create_own_booking(desk=desk, start="13:00")

    assert scan_desk("08:50") == ("wrongDesk", "A-02 09:00 booked")


@pytest.mark.parametrize(
    ("local_time", "code"), [("08:44", "checkInTooEarly"), ("09:31", "checkInTooLate")]
)
def test_scan_outside_the_window_is_refused(scan_desk, desk, create_own_booking, local_time, code):
    create_own_booking(desk=desk)

    assert scan_desk(local_time) == (code, "A-01 09:00 booked")


def test_no_show_is_too_late(scan_desk, desk, create_own_booking):
    create_own_booking(desk=desk, status=BookingStatus.NO_SHOW)

    assert scan_desk("10:00") == ("checkInTooLate", "A-01 09:00 noShow")


@pytest.mark.parametrize(
    "fields",
    [
        {"date": TOMORROW},
        {"status": BookingStatus.CANCELLED},
        {"start": "08:00", "end": "08:45", "status": BookingStatus.NO_SHOW},
    ],
)
def test_booking_that_is_not_current_is_ignored(scan_desk, desk, create_own_booking, fields):
    create_own_booking(desk=desk, **fields)

    assert scan_desk("08:50") == ("noBooking", None)


def test_booking_of_another_user_is_ignored(scan_desk, desk, create_booking):
    create_booking(desk=desk)

    assert scan_desk("08:50") == ("noBooking", None)


def test_code_of_an_archived_desk_is_unknown(employee_client, create_desk, clock):
    desk = create_desk(archived_at=clock.now())

    response = post_scan_check_in(employee_client, qr_token=desk.qr_token)

    assert get_error(response) == (422, "unknownDeskCode")
