import datetime as dt

import pytest

from tests.bookings.api import get_error, get_refusal, get_statuses, post_booking, post_bookings
from tests.defaults import TODAY, parse_local_time


@pytest.mark.parametrize(
    ("start", "end", "expected_code"),
    [
        ("07:00", "09:00", "outsideBookingHours"),
        ("17:00", "18:15", "outsideBookingHours"),
        ("09:00", "09:15", "bookingTooShort"),
        ("09:10", "10:00", "invalidTimeStep"),
        ("09:00", "10:05", "invalidTimeStep"),
        ("10:00", "10:00", "endNotAfterStart"),
        ("9am", "10:00", "validationFailed"),
        ("09:00:30", "10:00", "validationFailed"),
    ],
)
def test_bad_time_window_fails_the_request(employee_client, desk, start, end, expected_code):
    response = post_bookings(employee_client, desks=[desk], start=start, end=end)

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(("start", "end"), [("08:00", "18:00"), ("17:30", "18:00")])
def test_window_on_the_limits_is_accepted(employee_client, desk, start, end):
    assert post_booking(employee_client, desk=desk, start=start, end=end)["status"] == 201


def test_booking_cannot_cross_midnight(employee_client, desk, update_settings):
    update_settings(open_time=dt.time(0), close_time=dt.time(23, 45))

    response = post_bookings(employee_client, desks=[desk], start="23:00", end="01:00")

    assert get_error(response) == (422, "endNotAfterStart")


@pytest.mark.parametrize(
    ("date", "expected_code"),
    [
        ("2027-02-26", "dateOutOfRange"),
        ("0001-01-01", "dateOutOfRange"),
        ("9999-12-31", "dateOutOfRange"),
        ("2027-03-06", "weekdayNotBookable"),
    ],
)
def test_unbookable_date_fails_its_pair(employee_client, desk, date, expected_code):
    assert get_refusal(post_booking(employee_client, desk=desk, date=date)) == (422, expected_code)


@pytest.mark.parametrize("local_time", ["00:05", "23:55"])
def test_horizon_ends_on_the_same_date_all_day(employee_client, desk, clock, local_time):
    clock.freeze(parse_local_time(f"{TODAY} {local_time}"))

    response = post_bookings(employee_client, desks=[desk], dates=["2027-03-15", "2027-03-16"])

    assert get_statuses(response) == [201, 422]


def test_start_at_the_current_time_is_refused(employee_client, desk, clock):
    clock.freeze(parse_local_time(f"{TODAY} 09:00"))

    result = post_booking(employee_client, desk=desk, start="09:00")

    assert get_refusal(result) == (422, "startInPast")


def test_today_is_the_organizations_date_when_utc_is_a_day_ahead(
    employee_client, desk, clock, update_settings
):
    update_settings(timezone="America/Los_Angeles")
    clock.freeze(parse_local_time(f"{TODAY} 17:00", "America/Los_Angeles"))

    booking = post_booking(employee_client, desk=desk, start="17:15", end="18:00")["booking"]

    assert (booking["date"], booking["start"]) == ("2027-03-01", "17:15")


def test_wall_clock_start_is_kept_across_daylight_saving(employee_client, desk, clock):
    clock.freeze(parse_local_time("2027-03-22 10:00"))

    response = post_bookings(employee_client, desks=[desk], dates=["2027-03-26", "2027-03-29"])

    bookings = [result["booking"] for result in response.json()["results"]]
    assert [(booking["start"], booking["checkInOpensAt"]) for booking in bookings] == [
        ("09:00", "2027-03-26T07:45:00Z"),
        ("09:00", "2027-03-29T06:45:00Z"),
    ]


def test_check_in_window_closes_at_the_end_at_the_latest(employee_client, desk, update_settings):
    update_settings(check_in_after_min=60)

    booking = post_booking(employee_client, desk=desk, start="09:00", end="09:30")["booking"]

    assert booking["checkInClosesAt"] == "2027-03-01T08:30:00Z"
