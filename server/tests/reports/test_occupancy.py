from uuid import uuid4

import pytest

from pindesk.models import BookingStatus
from tests.defaults import TODAY, TOMORROW, parse_local_time
from tests.reports.api import (
    MONDAY,
    SATURDAY,
    THURSDAY,
    TUESDAY,
    get_report,
    request_export,
    request_report,
)


@pytest.fixture
def other_location_desk(create_location, create_floor, create_desk):
    return create_desk(floor=create_floor(location=create_location(name="Isar House")))


def test_location_filter_leaves_out_other_locations(
    admin_client, location, desk, other_location_desk, create_booking
):
    create_booking(desk=desk)
    create_booking(desk=other_location_desk)

    report = get_report(admin_client, locationId=str(location.id))

    assert (report["bookedDeskDays"], report["availableDeskDays"]) == (1, 5)


def test_floor_filter_returns_that_floors_desks_for_the_heat_map(
    admin_client, floor, create_floor, create_desk, create_booking
):
    create_booking(desk=create_desk(x=0.25, y=0.75))
    create_booking(desk=create_desk(floor=create_floor()))

    desks = get_report(admin_client, floorId=str(floor.id))["floorDesks"]

    assert [(desk["x"], desk["y"], desk["occupiedRate"]) for desk in desks] == [(0.25, 0.75, 0.2)]


def test_closure_applies_to_its_own_location_only(
    admin_client, desk, other_location_desk, create_closure, create_booking
):
    create_closure(date=MONDAY)
    create_booking(desk=other_location_desk)

    report = get_report(admin_client)

    assert (report["bookedDeskDays"], report["availableDeskDays"]) == (1, 9)


def test_booking_on_a_closed_day_is_left_out(admin_client, desk, create_closure, create_booking):
    create_booking(desk=desk)
    create_closure(date=MONDAY)

    assert get_report(admin_client)["bookedDeskDays"] == 0


def test_booking_on_an_unbookable_weekday_is_left_out(admin_client, desk, create_booking):
    create_booking(desk=desk, date=SATURDAY)

    assert get_report(admin_client)["bookedDeskDays"] == 0


def test_archived_desk_counts_through_its_archival_date(admin_client, create_desk):
    create_desk(archived_at=parse_local_time(f"{TUESDAY} 18:00"))

    assert get_report(admin_client)["availableDeskDays"] == 2


def test_creation_date_follows_the_organisation_timezone(admin_client, create_desk):
    create_desk(created_at=parse_local_time(f"{THURSDAY} 00:30"))

    assert get_report(admin_client)["availableDeskDays"] == 2


def test_dates_after_today_are_left_out(admin_client, desk, create_booking):
    create_booking(desk=desk, date=TOMORROW, status=BookingStatus.BOOKED)

    report = get_report(admin_client, startDate=TODAY, endDate=TOMORROW)

    assert (report["bookedDeskDays"], report["availableDeskDays"]) == (0, 1)


@pytest.mark.parametrize(
    ("status", "expected_rates"),
    [(BookingStatus.BOOKED, (1, 0, None)), (BookingStatus.CHECKED_IN, (1, 1, 0))],
)
def test_active_booking_counts_as_it_stands(
    admin_client, desk, create_booking, status, expected_rates
):
    create_booking(desk=desk, date=TODAY, status=status)

    report = get_report(admin_client, startDate=TODAY, endDate=TODAY)

    assert (report["bookedRate"], report["occupiedRate"], report["noShowRate"]) == expected_rates


def test_range_without_an_open_day_has_no_rates(admin_client, desk):
    report = get_report(admin_client, startDate=SATURDAY)

    assert (report["bookedRate"], report["occupiedRate"], report["weekdays"]) == (None, None, [])


def test_ranking_lists_five_desks_with_ties_in_label_order(admin_client, create_desk):
    for label in "FEDCBA":
        create_desk(label=label)

    desks = get_report(admin_client)["leastUsedDesks"]

    assert [desk["label"] for desk in desks] == ["A", "B", "C", "D", "E"]


@pytest.mark.parametrize("send_request", [request_report, request_export])
class TestBothRoutes:
    def test_employee_is_forbidden(self, employee_client, send_request):
        assert send_request(employee_client).status_code == 403

    @pytest.mark.parametrize("parameter", ["locationId", "floorId"])
    def test_unknown_id_is_not_found(self, admin_client, send_request, parameter):
        assert send_request(admin_client, **{parameter: str(uuid4())}).status_code == 404

    def test_reversed_range_is_rejected(self, admin_client, send_request):
        response = send_request(admin_client, startDate=TUESDAY, endDate=MONDAY)

        assert (response.status_code, response.json()["code"]) == (422, "dateRangeReversed")

    def test_range_of_366_days_is_accepted(self, admin_client, send_request):
        assert send_request(admin_client, startDate="2026-02-28").status_code == 200

    def test_range_of_367_days_is_rejected(self, admin_client, send_request):
        response = send_request(admin_client, startDate="2026-02-27")

        assert (response.status_code, response.json()["code"]) == (422, "dateRangeTooLong")

    @pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31"])
    def test_extreme_date_is_accepted(self, admin_client, desk, send_request, date):
        assert send_request(admin_client, startDate=date, endDate=date).status_code == 200
