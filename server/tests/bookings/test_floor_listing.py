from uuid import uuid4

import pytest

from pindesk.models import BookingStatus
from tests.defaults import TODAY, TOMORROW


@pytest.fixture
def get_page(admin_client, floor):
    url = f"/admin/floors/{floor.id}/bookings"
    return lambda **query: admin_client.get(url, params={"date": TODAY, **query}).json()


def get_rows(page):
    return [(booking["deskLabel"], booking["userName"]) for booking in page["items"]]


def test_employee_cannot_list_a_floors_bookings(employee_client, floor):
    response = employee_client.get(f"/admin/floors/{floor.id}/bookings", params={"date": TODAY})

    assert response.status_code == 403


def test_unknown_floor_is_not_found(admin_client):
    response = admin_client.get(f"/admin/floors/{uuid4()}/bookings", params={"date": TODAY})

    assert response.status_code == 404


def test_bookings_are_listed_by_desk_with_their_owners(
    admin, employee, create_desk, create_booking, get_page
):
    create_booking(desk=create_desk(label="B-01"), user=admin)
    create_booking(desk=create_desk(label="A-01"), user=employee)

    assert get_rows(get_page()) == [("A-01", "Erin Meyer"), ("B-01", "Adam Novak")]


def test_other_dates_other_floors_and_cancellations_are_left_out(
    desk, create_floor, create_desk, create_booking, get_page
):
    create_booking(desk=desk, date=TOMORROW)
    create_booking(desk=create_desk(floor=create_floor()))
    create_booking(desk=desk, status=BookingStatus.CANCELLED)

    assert get_rows(get_page()) == []


def test_unlinked_booking_is_listed_without_a_name(desk, create_booking, get_page):
    create_booking(desk=desk, user_id=None, status=BookingStatus.COMPLETED)

    assert get_rows(get_page()) == [("A-01", None)]


@pytest.mark.parametrize("search", ["meyer", "a-01"])
def test_search_matches_owner_or_desk(employee, create_desk, create_booking, get_page, search):
    create_booking(desk=create_desk(), user=employee)
    create_booking(desk=create_desk())

    assert get_rows(get_page(search=search)) == [("A-01", "Erin Meyer")]


def test_attendance_counts_the_whole_day_whatever_the_search(create_desk, create_booking, get_page):
    for status in BookingStatus:
        create_booking(desk=create_desk(), status=status)

    attendance = get_page(search="A-01")["attendance"]

    assert attendance == {"expectedCount": 1, "checkedInCount": 2, "noShowCount": 1}


def test_second_page_continues_after_the_first(employee, create_desk, create_booking, get_page):
    for _ in range(51):
        create_booking(desk=create_desk(), user=employee)

    second_page = get_page(cursor=get_page()["nextCursor"])

    assert get_rows(second_page) == [("A-51", "Erin Meyer")]
