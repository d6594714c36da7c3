import pytest

from pindesk.models import BookingStatus
from tests.bookings.api import get_error, list_own_bookings
from tests.defaults import TOMORROW


@pytest.mark.parametrize(
    ("segment", "expected_statuses"),
    [
        ("upcoming", {"booked", "checkedIn"}),
        ("past", {"completed", "noShow"}),
        ("cancelled", {"cancelled"}),
    ],
)
def test_segment_holds_its_statuses(
    employee_client, employee, create_desk, create_booking, segment, expected_statuses
):
    for status in BookingStatus:
        create_booking(desk=create_desk(), user=employee, status=status)

    bookings = list_own_bookings(employee_client, segment)

    assert {booking["status"] for booking in bookings} == expected_statuses


def test_upcoming_bookings_come_earliest_first(employee_client, employee, desk, create_booking):
    create_booking(desk=desk, user=employee, date=TOMORROW)
    create_booking(desk=desk, user=employee)

    bookings = list_own_bookings(employee_client)

    assert [booking["date"] for booking in bookings] == ["2027-03-01", "2027-03-02"]


def test_other_users_bookings_are_not_listed(employee_client, desk, create_booking):
    create_booking(desk=desk)

    assert list_own_bookings(employee_client) == []


@pytest.mark.parametrize(
    ("segment", "status", "expected_labels"),
    [
        ("upcoming", BookingStatus.BOOKED, ["A-51", "A-52"]),
        ("past", BookingStatus.COMPLETED, ["A-02", "A-01"]),
    ],
)
def test_cursor_continues_after_the_first_fifty(
    employee_client, employee, create_desk, create_booking, segment, status, expected_labels
):
    for _ in range(52):
        create_booking(desk=create_desk(), user=employee, status=status)
    cursor = employee_client.get("/bookings/mine", params={"segment": segment}).json()["nextCursor"]

    page = employee_client.get(
        "/bookings/mine", params={"segment": segment, "cursor": cursor}
    ).json()

    assert [booking["deskLabel"] for booking in page["items"]] == expected_labels
    assert page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "e30=", "é"])
def test_malformed_cursor_is_rejected(employee_client, cursor):
    response = employee_client.get("/bookings/mine", params={"cursor": cursor})

    assert response.json()["fields"] == {"cursor": "invalidCursor"}


def test_booking_carries_its_labels(employee_client, employee, desk, create_booking):
    booking = create_booking(desk=desk, user=employee)

    body = employee_client.get(f"/bookings/{booking.id}").json()

    labels = [body["deskLabel"], body["floorName"], body["locationName"], body["city"]]
    assert labels == ["A-01", "Floor 1", "Spree House", "Berlin"]


def test_another_users_booking_is_not_found(employee_client, desk, create_booking):
    booking = create_booking(desk=desk)

    assert get_error(employee_client.get(f"/bookings/{booking.id}")) == (404, "notFound")
