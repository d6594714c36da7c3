"""The worked example of docs/administration.md."""

import pytest

from pindesk.models import BookingStatus
from tests.defaults import parse_local_time
from tests.reports.api import FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, get_report


@pytest.fixture
def report(admin_client, create_desk, create_booking, create_closure):
    first = create_desk(label="A-01")
    second = create_desk(label="A-02")
    third = create_desk(label="A-03", created_at=parse_local_time(f"{WEDNESDAY} 08:00"))
    create_closure(date=FRIDAY)
    create_booking(desk=first, date=MONDAY, end="12:00")
    create_booking(desk=first, date=MONDAY, start="13:00")
    create_booking(desk=first, date=TUESDAY)
    create_booking(desk=first, date=WEDNESDAY)
    create_booking(desk=second, date=MONDAY, status=BookingStatus.NO_SHOW)
    create_booking(desk=second, date=TUESDAY, status=BookingStatus.NO_SHOW)
    create_booking(desk=second, date=TUESDAY, start="10:00")
    create_booking(desk=second, date=THURSDAY, status=BookingStatus.CANCELLED)
    create_booking(desk=third, date=WEDNESDAY)
    return get_report(admin_client)


def test_capacity_counts_each_desk_on_its_open_days(report):
    assert (report["deskCount"], report["openDayCount"], report["availableDeskDays"]) == (3, 4, 10)


def test_booked_rate_counts_desk_days_with_an_uncancelled_booking(report):
    assert (report["bookedDeskDays"], report["bookedRate"]) == (6, 0.6)


def test_occupied_rate_counts_desk_days_with_a_check_in(report):
    assert (report["occupiedDeskDays"], report["occupiedRate"]) == (5, 0.5)


def test_no_show_rate_counts_bookings(report):
    assert (report["noShowCount"], report["checkInCount"], report["noShowRate"]) == (2, 6, 0.25)


def test_each_open_weekday_has_its_occupied_rate(report):
    rates = {entry["weekday"]: entry["occupiedRate"] for entry in report["weekdays"]}

    assert rates == {1: 0.5, 2: 1, 3: 2 / 3, 4: 0}


def test_most_used_desks_are_ranked_by_occupied_rate(report):
    ranking = [(desk["label"], desk["occupiedRate"]) for desk in report["mostUsedDesks"]]

    assert ranking == [("A-01", 0.75), ("A-03", 0.5), ("A-02", 0.25)]


def test_least_used_desks_start_with_the_lowest_rate(report):
    assert [desk["label"] for desk in report["leastUsedDesks"]] == ["A-02", "A-03", "A-01"]
